import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import pLimit from 'p-limit';

/** How many files to write or delete at a time. */
export const FILES_AT_ONCE = 8;

/** A name never changes its meaning. */
export interface MediaStore {
  /** Resolves once the whole file would survive a power cut. A Blob is not read into memory. */
  put(name: string, bytes: Uint8Array | Blob): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** For a file that is too large to hold in memory. */
  stream(name: string): Promise<Readable | undefined>;
  remove(name: string): Promise<void>;
}

/** Makes the folder's new names survive a power cut. */
export async function syncFolder(path: string) {
  if (process.platform === 'win32') return; // Windows cannot sync a folder.
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function folderMediaStore(root: string): MediaStore {
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  const draftOf = (name: string) => `${pathOf(name)}.part`;

  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      if (await mkdir(folder, { recursive: true })) await Promise.all([root, dirname(root)].map(syncFolder));
      await writeFile(draftOf(name), bytes instanceof Blob ? bytes.stream() : bytes, { flush: true });
      await rename(draftOf(name), pathOf(name));
      await syncFolder(folder);
    },
    get: (name) => readFile(pathOf(name)).catch(unlessMissing),
    stream: (name) => open(pathOf(name)).then((file) => file.createReadStream(), unlessMissing),
    async remove(name) {
      await rm(draftOf(name), { force: true });
      await rm(pathOf(name), { force: true });
    },
  };
}

/** Waits for every call even if one fails, so that none outlives its caller. Those not yet begun are skipped. */
export async function forEachFile<File>(files: Iterable<File>, call: (file: File) => Promise<void>) {
  const failures: unknown[] = [];
  await pLimit(FILES_AT_ONCE).map(files, async (file) => {
    if (failures.length === 0) await call(file).catch((error) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}

/** For a file that the database says is there. */
export async function readStored(media: MediaStore, name: string): Promise<Buffer> {
  const bytes = await media.get(name);
  if (!bytes) throw new Error(`${name} is missing from the media store.`);
  return bytes;
}
