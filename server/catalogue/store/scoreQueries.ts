/** Reads scores from the database. */
import type { Database, Tables } from '../../storage/database';
import type { ScoreRecord } from './scoreRecord';
import type { View } from './tables';

export type ScoreKey = Omit<Tables['score_keys'], 'score_id'>;

export interface StoredScore extends ScoreRecord {
  revision: number;
  isWithdrawn: boolean;
}

const withContents = (db: Database, id: string) =>
  db.selectFrom('scores').innerJoin('score_contents', 'score_contents.score_id', 'id').where('id', '=', id);

export async function findScore(db: Database, id: string): Promise<StoredScore | undefined> {
  const row = await withContents(db, id)
    .select(['published_at', 'withdrawn_at', 'revision', 'choices', 'edition'])
    .executeTakeFirst();
  return (
    row && {
      id,
      publishedAt: row.published_at,
      choices: JSON.parse(row.choices),
      rendition: JSON.parse(row.edition),
      revision: row.revision,
      isWithdrawn: row.withdrawn_at !== null,
    }
  );
}

export async function idByKey(db: Database, key: ScoreKey): Promise<string | undefined> {
  const query = db.selectFrom('score_keys').select('score_id');
  return (await query.where((where) => where.and(key)).executeTakeFirst())?.score_id;
}

/** One query, so that the details, the pages and the content are of one revision. */
export const readDocument = (db: Database, id: string, view: View) =>
  withContents(db, id)
    .innerJoin('score_documents', 'score_documents.score_id', 'id')
    .where('view', '=', view)
    .selectAll('scores')
    .select(['edition as rendition', 'content'])
    .executeTakeFirst();

/** Only pictures from 0.1.0 can have more than one owner. */
export const ownersOf = (db: Database, name: string) =>
  db.selectFrom('score_media').select(['score_id as id', 'is_sample as isSample']).where('name', '=', name).execute();

export async function latestRevision(db: Database): Promise<number> {
  const query = db.selectFrom('score_changes').select(({ fn }) => fn.max('revision').as('latest'));
  return (await query.executeTakeFirst())?.latest ?? 0;
}

/** A purged score comes with all of its own columns null. */
export const changesSince = (db: Database, revision: number) =>
  db
    .selectFrom('score_changes')
    .leftJoin('scores', 'id', 'score_id')
    .where('score_changes.revision', '>', revision)
    .selectAll('scores')
    .select(['score_id as changed_id', 'score_changes.revision as change'])
    .orderBy('score_changes.revision')
    .execute();

export const allScores = (db: Database) => db.selectFrom('scores').selectAll().execute();

export const allRefs = (db: Database) =>
  db.selectFrom('score_keys').select(['score_id as id', 'value as ref']).where('kind', '=', 'ref').execute();

/** In random order, so that servers which share the work seldom pick the same score. */
export async function idsEngravedBefore(db: Database, version: number): Promise<string[]> {
  const query = db.selectFrom('score_contents').select('score_id').where('engraver_version', '<', version);
  return (await query.orderBy(({ fn }) => fn('random')).execute()).map((row) => row.score_id);
}
