/** Reads users' scores. Whatever a request can reach is asked for by its owner and its id together. */
import { z } from 'zod';
import type { UserScore } from '../../../src/lib/userScores/schema';
import type { View } from '../../scores/rendition/rendition';
import type { Database } from '../../storage/database';
import type { StoredPage, UserScoreRecord } from './record';

/** PostgreSQL fails on some text, such as a zero byte, where it should find nothing. */
const isId = (id: string) => z.uuid().safeParse(id).success;

const ownedBy = (db: Database, userId: string) => db.selectFrom('user_scores').where('user_id', '=', userId);

export async function findScore(db: Database, userId: string, id: string) {
  const query = ownedBy(db, userId).select(['record', 'listing', 'work_left']).where('id', '=', id);
  const row = isId(id) ? await query.executeTakeFirst() : undefined;
  if (!row) return undefined;
  const record: UserScoreRecord = JSON.parse(row.record);
  return { record, listing: JSON.parse(row.listing) as UserScore, workLeft: row.work_left };
}

export type FoundScore = NonNullable<Awaited<ReturnType<typeof findScore>>>;

/** Newest first. With `ids`, only those. */
export async function listScores(db: Database, userId: string, ids?: string[]): Promise<UserScore[]> {
  const all = ownedBy(db, userId).select('listing').orderBy('created_at', 'desc').orderBy('id');
  const wanted = ids && [...new Set(ids)].filter(isId);
  if (wanted?.length === 0) return [];
  const rows = await (wanted ? all.where('id', 'in', wanted) : all).execute();
  return rows.map(({ listing }) => JSON.parse(listing));
}

export async function deletedIds(db: Database, userId: string): Promise<string[]> {
  const query = db.selectFrom('deleted_user_scores').select('id').where('user_id', '=', userId).orderBy('id');
  return (await query.execute()).map(({ id }) => id);
}

export async function idOfUpload(db: Database, userId: string, uploadId?: string) {
  if (!uploadId) return undefined;
  return (await ownedBy(db, userId).select('id').where('upload_id', '=', uploadId).executeTakeFirst())?.id;
}

export const usageOf = (db: Database, userId: string) =>
  ownedBy(db, userId)
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('scores'),
      fn.coalesce(fn.sum<number>('bytes'), lit(0)).as('bytes'),
    ])
    .executeTakeFirstOrThrow();

export async function ownsFile(db: Database, userId: string, id: string, name: string): Promise<boolean> {
  const query = ownedBy(db, userId)
    .innerJoin('user_score_files', 'score_id', 'id')
    .select('name')
    .where('id', '=', id)
    .where('name', '=', name);
  return isId(id) && !!(await query.executeTakeFirst());
}

export async function pagesOf(db: Database, { id }: UserScoreRecord): Promise<StoredPage[]> {
  const query = db.selectFrom('user_score_pages').select('content').where('score_id', '=', id).orderBy('source_page');
  return (await query.execute()).map(({ content }) => JSON.parse(content));
}

/** With the record of the same moment, as the content tells where notes lie on that record's pages. */
export async function contentOf(db: Database, { id }: UserScoreRecord, view: View) {
  const row = await db
    .selectFrom('user_score_documents')
    .innerJoin('user_scores', 'id', 'score_id')
    .select(['content', 'record'])
    .where('score_id', '=', id)
    .where('view', '=', view)
    .executeTakeFirst();
  return row && { content: row.content, record: JSON.parse(row.record) as UserScoreRecord };
}
