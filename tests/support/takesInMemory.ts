import type { Stored, TakeStorage } from '../../src/lib/takes/takeStorage';
import { TakeStore } from '../../src/lib/takes/takeStore';

/** Set `isFull` to make writes fail. `reads` holds every prefix that was read. */
export function memoryStorage(rows = new Map<string, Stored>()) {
  const storage: TakeStorage & { rows: typeof rows; isFull: boolean; reads: string[] } = {
    rows,
    isFull: false,
    reads: [],
    async read(prefix) {
      storage.reads.push(prefix);
      return [...rows].filter(([key]) => key.startsWith(prefix)).sort(([a], [b]) => (a < b ? -1 : 1));
    },
    async write(entries, removed = []) {
      if (storage.isFull) throw new Error('The disk is full.');
      for (const key of rows.keys()) if (removed.some((prefix) => key.startsWith(prefix))) rows.delete(key);
      for (const [key, value] of entries) rows.set(key, value);
    },
  };
  return storage;
}

export const storeOn = (storage: TakeStorage) => new TakeStore({ storage, removeSharedFiles: async () => undefined });
