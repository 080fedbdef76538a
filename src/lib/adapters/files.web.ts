import { openDB, type IDBPDatabase } from 'idb';
import type { FileStore } from '../downloads/fileStore';

type Database = IDBPDatabase<{ files: { key: string; value: Blob } }>;

let opening: Promise<Database> | undefined;
const database = () => (opening ??= openDB('downloads', 1, { upgrade: (db) => void db.createObjectStore('files') }));

const addresses = new Map<string, string>();

async function read(path: string): Promise<Blob> {
  const blob = await (await database()).get('files', path);
  if (!blob) throw new Error(`${path} is missing.`);
  return blob;
}

/** IndexedDB, unlike the Cache API, is there on plain HTTP too. */
export const files: FileStore = {
  async folders() {
    const paths = await (await database()).getAllKeys('files');
    return [...new Set(paths.map((path) => path.slice(0, path.indexOf('/'))))];
  },
  exists: async (path) => (await (await database()).count('files', path)) > 0,
  async write(path, content) {
    await (await database()).put('files', new Blob([content as BlobPart]), path);
  },
  readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
  readText: async (path) => (await read(path)).text(),
  async address(path) {
    const blob = await read(path);
    const address = addresses.get(path) ?? URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },
  removeFile: async (path) => (await database()).delete('files', path),
  async remove(folder) {
    await (await database()).delete('files', IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`));
  },
};
