/**
 * Keeps the media store in step with the database. A file is listed as loose before it is written and when its score
 * stops using it, so whenever a process dies, the next sweep finds what is left over. Writing and sweeping both run
 * under `exclusively`, so no sweep meets files that another process has yet to commit.
 */
import type { Database } from '../../storage/database';
import { forEachFile, type MediaStore } from '../../storage/mediaStore';

/** A replaced file stays this long, for readers who have its score open and for a backup under way. */
const RETIRED_MEDIA_MS = 24 * 60 * 60 * 1000;

export async function writeLoose(db: Database, media: MediaStore, files: Map<string, Uint8Array>) {
  if (files.size === 0) return;
  await db
    .insertInto('loose_media')
    .values([...files.keys()].map((name) => ({ name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await forEachFile(files, ([name, bytes]) => media.put(name, bytes));
}

/** Records these files as the score's, and dates its others as retired. */
export async function claimMedia(db: Database, id: string, samplesByName: Map<string, boolean>) {
  await db
    .updateTable('score_media')
    .set({ retired_at: new Date().toISOString() })
    .where('score_id', '=', id)
    .where('retired_at', 'is', null)
    .execute();
  await db
    .insertInto('score_media')
    .values([...samplesByName].map(([name, is]) => ({ score_id: id, name, is_sample: Number(is), retired_at: null })))
    .onConflict((conflict) => conflict.columns(['score_id', 'name']).doUpdateSet({ retired_at: null }))
    .execute();
  await db
    .deleteFrom('loose_media')
    .where('name', 'in', [...samplesByName.keys()])
    .execute();
}

export async function releaseMedia(db: Database, ...which: ['score_id', '=', string] | ['retired_at', '<', string]) {
  const [column, comparison, value] = which;
  await db
    .insertInto('loose_media')
    .columns(['name'])
    .expression(db.selectFrom('score_media').select('name').distinct().where(column, comparison, value))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('score_media').where(column, comparison, value).execute();
}

export async function sweep(db: Database, media: MediaStore) {
  await releaseMedia(db, 'retired_at', '<', new Date(Date.now() - RETIRED_MEDIA_MS).toISOString());
  const orphans = await db
    .selectFrom('loose_media')
    .leftJoin('score_media', 'score_media.name', 'loose_media.name')
    .where('score_media.name', 'is', null)
    .select('loose_media.name')
    .execute();
  await forEachFile(orphans, ({ name }) => media.remove(name));
  await db.deleteFrom('loose_media').execute();
}
