/** Users' files on this machine's disk, where workers can read them: while they arrive, and while they are worked on. */
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../refusal';
import { SetupError } from '../../settings';
import { claimFolder } from '../../storage/dataFolder';
import type { Storage } from '../../storage/storage';

const OWN_PREFIX = 'server-';

export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

function isAbandoned(folder: string): boolean {
  try {
    claimFolder(folder);
    return true;
  } catch (error) {
    if (error instanceof SetupError) return false;
    throw error;
  }
}

/** Each process has a folder of its own in DATA_DIR/scratch, and holds its lock for as long as it lives. */
export class Scratch {
  private readonly root: string;
  private own?: string;
  /** By score. */
  private readonly kept = new Map<string, string>();

  constructor(
    dataDir: string,
    private readonly storage: Storage,
  ) {
    this.root = join(dataDir, 'scratch');
  }

  /** Erases what dead processes have left. */
  async removeAbandoned(): Promise<void> {
    const others = async () =>
      (await readdir(this.root))
        .filter((name) => name.startsWith(OWN_PREFIX))
        .map((name) => join(this.root, name))
        .filter((folder) => folder !== this.own);
    if (!existsSync(this.root) || (await others()).length === 0) return;
    // Under the lock, no folder is between being made and being claimed.
    await this.storage.exclusively(async () => Promise.all((await others()).filter(isAbandoned).map(removeFolder)));
  }

  /** The caller removes it, or has it kept. */
  async newFolder(): Promise<string> {
    if (!this.own) await this.storage.exclusively(() => this.claimOwn());
    return mkdtemp(join(this.own as string, 'files-'));
  }

  /** Fetches a stored file into the folder, unless it is there. Resolves to its path. */
  async fetchInto(folder: string, name: string): Promise<string> {
    const path = join(folder, name);
    if (existsSync(path)) return path;
    const stored = await this.storage.media.stream(name);
    if (!stored) throw new Refusal('file_lost', 'The server has lost the file. Add it again.', 410);
    await pipeline(stored, createWriteStream(`${path}.part`));
    await rename(`${path}.part`, path);
    return path;
  }

  /** Keeps a folder of a score's originals until its work is done, so that no step fetches them again. */
  async keep(id: string, folder: string): Promise<void> {
    if (this.kept.has(id)) await removeFolder(folder);
    else this.kept.set(id, folder);
  }

  async folderOf(id: string): Promise<string> {
    if (!this.kept.has(id)) await this.keep(id, await this.newFolder());
    return this.kept.get(id) as string;
  }

  /** Removes the folders of scores that are finished or deleted. */
  async removeUnneeded(): Promise<void> {
    const kept = [...this.kept];
    if (kept.length === 0) return;
    const due = await this.storage.db
      .selectFrom('user_scores')
      .select('id')
      .where('id', 'in', [...this.kept.keys()])
      .where('work_left', 'is not', null)
      .execute();
    for (const [id, folder] of kept) {
      if (due.some((score) => score.id === id)) continue;
      this.kept.delete(id);
      await removeFolder(folder);
    }
  }

  private async claimOwn() {
    if (this.own) return;
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(join(this.root, OWN_PREFIX));
    claimFolder(folder);
    this.own = folder;
  }
}
