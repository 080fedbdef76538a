import { openDB, type IDBPDatabase } from 'idb';
import { afterPrefix, type Stored, type TakeStorage } from '../takes/takeStorage';

const ENTRIES = 'entries';
let connection: IDBPDatabase<{ entries: { key: string; value: Stored } }> | undefined;

const database = async () =>
  (connection ??= await openDB('takes', 1, {
    upgrade: (created) => void created.createObjectStore(ENTRIES),
    terminated: () => (connection = undefined),
  }));

const rangeOf = (prefix: string) => IDBKeyRange.bound(prefix, afterPrefix(prefix));

export const takeStorage: TakeStorage = {
  async read(prefix) {
    const { store, done } = (await database()).transaction(ENTRIES);
    const [keys, values] = await Promise.all([store.getAllKeys(rangeOf(prefix)), store.getAll(rangeOf(prefix)), done]);
    return keys.map((key, at) => [key, values[at] as Stored]);
  },
  async write(entries, removed = []) {
    const { store, done } = (await database()).transaction(ENTRIES, 'readwrite');
    await Promise.all([
      done,
      ...removed.map(async (prefix) => store.delete(rangeOf(prefix))),
      ...entries.map(async ([key, value]) => store.put(value, key)),
    ]);
  },
};
