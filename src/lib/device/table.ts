import type { z } from 'zod';
import type { Edit } from './rowStorage';

/** The rows whose keys begin with one name. `put` and `remove` only describe an edit, for `DeviceStore.write`. */
export class Table<T> {
  readonly rows = new Map<string, T>();
  /** Keys of rows that could not be understood. They stay on the device. */
  readonly damaged = new Set<string>();
  /** Goes up with each edit. */
  version = 0;

  constructor(
    private readonly name: string,
    private readonly schema: z.ZodType<T>,
  ) {}

  /** Throws for a value that could not be read back. */
  put(key: string, value: T): Edit {
    return [`${this.name}/${key}`, JSON.stringify(this.schema.parse(value))];
  }

  remove(key: string): Edit {
    return [`${this.name}/${key}`, null];
  }

  apply(key: string, text: string | null): void {
    this.version++;
    this.damaged.delete(key);
    if (text === null) return void this.rows.delete(key);
    try {
      this.rows.set(key, this.schema.parse(JSON.parse(text)));
    } catch {
      this.damaged.add(key);
    }
  }
}

/** A value worked out from tables, which keeps its identity until one of them changes. */
export function derived<T>(tables: readonly { version: number }[], compute: () => T): () => T {
  let cached: { version: number; value: T } | undefined;
  return () => {
    const version = tables.reduce((sum, table) => sum + table.version, 0);
    if (cached?.version !== version) cached = { version, value: compute() };
    return cached.value;
  };
}
