/** A row's key and its new text, or null to delete it. Neither holds a tab or a line break. */
export type Edit = readonly [key: string, text: string | null];

/** Rows of text on the device. A write touches only the rows that it names, so it never depends on a read. */
export interface RowStorage {
  read(): Promise<Edit[]>;
  /** If it is cut short, no row has been deleted unless all the others have been written. */
  write(edits: readonly Edit[]): Promise<void>;
  /** Reports what another tab has written. */
  watch(listener: (edits: readonly Edit[]) => void): void;
}
