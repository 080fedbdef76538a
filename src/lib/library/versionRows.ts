import { parseRow, type Edit } from '../device/rowStorage';
import type { Version } from './schema';

/** Rows that each hold a version of a record. A newer version has a new key, so two tabs may write in any order. */
export class VersionRows<T extends Version> {
  readonly rows = new Map<string, T>();
  /** Keys of rows that could not be understood. */
  readonly damaged = new Set<string>();
  private readonly byId = new Map<string, T[]>();

  constructor(
    private readonly read: (json: unknown) => T | undefined,
    private readonly keyOf: (version: T) => string,
    private readonly compare: (a: T, b: T) => number,
  ) {}

  /** One record's versions, oldest first. */
  of(id: string): readonly T[] {
    return this.byId.get(id) ?? [];
  }

  put(version: T): Edit {
    return [this.keyOf(version), JSON.stringify(version)];
  }

  remove(version: T): Edit {
    return [this.keyOf(version), null];
  }

  /** Returns the id of the record that the row belongs to. */
  apply(key: string, text: string | null): string | undefined {
    const old = this.rows.get(key);
    if (old) {
      const others = this.of(old.id).filter((each) => each !== old);
      if (others.length > 0) this.byId.set(old.id, others);
      else this.byId.delete(old.id);
      this.rows.delete(key);
    }
    this.damaged.delete(key);
    if (text === null) return old?.id;
    const version = this.read(parseRow(text));
    if (!version) {
      this.damaged.add(key);
      return old?.id;
    }
    const others = this.byId.get(version.id);
    this.rows.set(key, version);
    this.byId.set(version.id, others ? [...others, version].sort(this.compare) : [version]);
    return version.id;
  }
}
