/**
 * Keeps users' files in step with the database. A file has its row before it is written, and the row loses its score
 * when that or its user is deleted. So whenever a process dies, a sweep finds what is left. No name is used twice, and
 * so no lock is needed, which a large upload would hold for long.
 */
import { randomBytes } from 'node:crypto';
import pLimit from 'p-limit';
import type { Database } from '../../storage/database';
import { forEachFile } from '../../storage/mediaStore';
import type { Storage } from '../../storage/storage';
import { timeIn, timeNow } from '../../time';

export type Files = Map<string, Uint8Array | Blob>;

/** Files that are not committed by then count as left by a process that died. */
const WRITING_MS = 15 * 60_000;
/** A replaced file stays this long, for readers who have its score open and for a backup under way. */
const RETIRED_MS = 24 * 60 * 60_000;
const SWEPT_AT_ONCE = 500;

export const newFileName = (extension: string) => `${randomBytes(16).toString('hex')}.${extension}`;

/** Gives written files to a score, in the transaction that starts to use them. */
export async function claimFiles(trx: Database, scoreId: string, names: string[]) {
  if (names.length === 0) return;
  const { numUpdatedRows } = await trx
    .updateTable('user_score_files')
    .set({ score_id: scoreId, writing_until: '' })
    .where('name', 'in', names)
    .where('writing_until', '>', timeIn(WRITING_MS / 10))
    .executeTakeFirst();
  if (Number(numUpdatedRows) < names.length) throw new Error('Files took too long to be written.');
}

/** Those retired before go at once, so that repeated edits cannot fill the store. */
export async function retireFiles(trx: Database, scoreId: string, names: string[]) {
  const own = trx.updateTable('user_score_files').where('score_id', '=', scoreId);
  await own.set({ score_id: null }).where('retired_at', 'is not', null).execute();
  if (names.length > 0) await own.set({ retired_at: timeNow() }).where('name', 'in', names).execute();
}

export class UserFiles {
  private readonly sweeps = pLimit(1);

  constructor(private readonly storage: Storage) {}

  /** Writes the files, then runs `commit`. Any that it does not claim are erased. */
  async write<Result>(files: Files, commit: () => Promise<Result>): Promise<Result> {
    if (files.size === 0) return commit();
    const { db, media } = this.storage;
    const names = [...files.keys()];
    const rows = names.map((name) => ({ name, writing_until: timeIn(WRITING_MS) }));
    await db.insertInto('user_score_files').values(rows).execute();
    try {
      await forEachFile(files, ([name, bytes]) => media.put(name, bytes));
      return await commit();
    } finally {
      const { numUpdatedRows } = await db
        .updateTable('user_score_files')
        .set({ writing_until: '' })
        .where('name', 'in', names)
        .where('score_id', 'is', null)
        .executeTakeFirst();
      if (numUpdatedRows > 0) await this.sweep().catch(console.error);
    }
  }

  /** For the start of the only process: nothing is being written. */
  async abandonWrites() {
    const unclaimed = this.storage.db.updateTable('user_score_files').where('score_id', 'is', null);
    await unclaimed.set({ writing_until: '' }).execute();
  }

  /** Erases the files that no score has. */
  sweep(): Promise<void> {
    const { db, media } = this.storage;
    return this.sweeps(async () => {
      await db
        .updateTable('user_score_files')
        .set({ score_id: null })
        .where('retired_at', '<', timeIn(-RETIRED_MS))
        .execute();
      const unused = db
        .selectFrom('user_score_files')
        .select('name')
        .where('score_id', 'is', null)
        .where('writing_until', '<', timeNow())
        .limit(SWEPT_AT_ONCE);
      for (;;) {
        const names = (await unused.execute()).map(({ name }) => name);
        if (names.length === 0) return;
        await forEachFile(names, media.remove);
        await db.deleteFrom('user_score_files').where('name', 'in', names).execute();
      }
    });
  }
}
