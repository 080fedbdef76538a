/** A row's key and its new text, or null to delete it. */
export type Edit = readonly [key: string, text: string | null];

/** Rows of text on the device. A write touches only the rows that it names, so it never depends on a read. */
export interface RowStorage {
  read(): Promise<Edit[]>;
  /** One transaction. Of two edits to one row, the later counts. */
  write(edits: readonly Edit[]): Promise<void>;
  /** Reports what another tab has written. */
  watch(listener: (edits: readonly Edit[]) => void): void;
  /** Deletes the whole storage, also on a full disk. Reads and writes fail after that, in every tab. */
  erase(): Promise<void>;
}

/** The JSON in a row. Undefined if the row is missing or damaged. */
export function parseRow(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
