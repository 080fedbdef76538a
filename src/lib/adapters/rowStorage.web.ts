import { openDB, type IDBPDatabase } from 'idb';
import type { Edit, RowStorage } from '../device/rowStorage';

const ROWS = 'rows';

/** IndexedDB, as localStorage holds about 5 MB and has no transaction between tabs. */
export function openRowStorage(space: string): RowStorage {
  const name = `library:${space}`;
  const otherTabs = new BroadcastChannel(name);
  let connection: IDBPDatabase | undefined;

  async function transaction<Mode extends IDBTransactionMode>(mode: Mode) {
    connection ??= await openDB(name, 1, {
      upgrade: (database) => void database.createObjectStore(ROWS),
      terminated: () => (connection = undefined),
    });
    return connection.transaction(ROWS, mode);
  }

  return {
    async read() {
      const { store, done } = await transaction('readonly');
      const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll(), done]);
      return keys.map((key, at) => [String(key), String(texts[at])]);
    },
    async write(edits) {
      const { store, done } = await transaction('readwrite');
      await Promise.all([
        done,
        ...edits.map(([key, text]) => (text === null ? store.delete(key) : store.put(text, key))),
      ]);
      otherTabs.postMessage(edits);
    },
    watch: (listener) => otherTabs.addEventListener('message', (event) => listener(event.data as Edit[])),
  };
}
