import { openDB, unwrap, type IDBPDatabase } from 'idb';
import type { Edit, RowStorage } from '../device/rowStorage';

const ROWS = 'rows';
const ERASED = 'erased';

/** IndexedDB, as localStorage holds about 5 MB and has no transaction between tabs. */
export function openRowStorage(space: string): RowStorage {
  const name = `library:${space}`;
  const otherTabs = new BroadcastChannel(name);
  // A tab on 0.2.0 takes every message on the other channel for edits.
  const erasures = new BroadcastChannel(`${name}:${ERASED}`);
  let connection: IDBPDatabase | undefined;
  let isErased = false;

  async function database() {
    return (connection ??= await openDB(name, 1, {
      upgrade: (created) => void created.createObjectStore(ROWS),
      terminated: () => (connection = undefined),
    }));
  }

  async function transaction<Mode extends IDBTransactionMode>(mode: Mode) {
    const opened = await database();
    if (isErased) throw new Error(`${name} has been erased.`);
    return opened.transaction(ROWS, mode);
  }

  // Each tab clears the rows after its own last write. Deleting the database would wait for every tab to close it.
  async function clear() {
    isErased = true;
    await (await database()).clear(ROWS);
  }
  erasures.addEventListener('message', () => void clear());

  return {
    async read() {
      const { store, done } = await transaction('readonly');
      const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll(), done]);
      return keys.map((key, at) => [String(key), String(texts[at])]);
    },
    async write(edits) {
      const writing = await transaction('readwrite');
      // A promise for each request would cost more than the request, and a failed one aborts the transaction anyway.
      const store = unwrap(writing.store);
      try {
        for (const [key, text] of edits) void (text === null ? store.delete(key) : store.put(text, key));
      } catch {
        writing.abort();
      }
      await writing.done;
      otherTabs.postMessage(edits);
    },
    watch: (listener) => otherTabs.addEventListener('message', (event) => listener(event.data as Edit[])),
    erase() {
      erasures.postMessage(ERASED);
      return clear();
    },
  };
}
