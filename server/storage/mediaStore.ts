import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** How many files to write or delete at a time. */
export const FILES_AT_ONCE = 8;

/** Files named after their content, so a name never changes its meaning. */
export interface MediaStore {
  /** Resolves once the whole file would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  remove(name: string): Promise<void>;
}

/** Makes the folder's new names survive a power cut. */
export async function syncFolder(path: string) {
  if (process.platform === 'win32') return; // Windows cannot sync a folder.
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function folderMediaStore(root: string): MediaStore {
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  const draftOf = (name: string) => `${pathOf(name)}.part`;

  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      if (await mkdir(folder, { recursive: true })) await Promise.all([root, dirname(root)].map(syncFolder));
      await writeFile(draftOf(name), bytes, { flush: true });
      await rename(draftOf(name), pathOf(name));
      await syncFolder(folder);
    },
    get: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    async remove(name) {
      await rm(draftOf(name), { force: true });
      await rm(pathOf(name), { force: true });
    },
  };
}

/** For a file that the database says is there. */
export async function readStored(media: MediaStore, name: string): Promise<Buffer> {
  const bytes = await media.get(name);
  if (!bytes) throw new Error(`${name} is missing from the media store.`);
  return bytes;
}
