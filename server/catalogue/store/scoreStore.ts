import type { Database } from '../../storage/database';
import type { Storage } from '../../storage/storage';
import { claimMedia, releaseMedia, sweep, writeLoose } from './looseMedia';
import { idByKey, latestRevision, type ScoreKey } from './scoreQueries';
import { mediaOf, summaryOf, type ScoreRecord } from './scoreRecord';
import { toRow } from './scoreRows';
import type { View } from './tables';

/** Seconds from here fit PostgreSQL's `integer` until 2094. */
const REVISIONS_EPOCH = Date.UTC(2026, 0);

/** The files and documents to store for a new or changed rendition. */
export interface Artifacts {
  files: Map<string, Uint8Array>;
  /** Given, they replace all of the score's. */
  documents?: { view: View; content: Uint8Array }[];
}

export interface Change {
  score: ScoreRecord;
  /** The revision that it builds on. A new score has none. */
  basedOn?: number;
  artifacts?: Artifacts;
  keys: ScoreKey[];
}

/** Every write to the catalogue. They run one at a time over all processes, so revisions commit in their order. */
export class ScoreStore {
  constructor(private readonly storage: Storage) {}

  /** All or nothing. Resolves to false, having stored nothing, if another change came first. */
  async save(change: Change): Promise<boolean> {
    const { exclusively, media, reserve } = this.storage;
    try {
      return await exclusively(async (db) => {
        if (await hasConflict(db, change)) return false;
        if (change.artifacts) await writeLoose(db, media, change.artifacts.files);
        await db.transaction().execute((transaction) => writeScore(transaction, change));
        reserve?.fill();
        return true;
      });
    } catch (error) {
      await this.sweep();
      throw error;
    }
  }

  /** Readers see no difference, so the revision stays. */
  addKeys(id: string, keys: ScoreKey[]): Promise<void> {
    return this.storage.exclusively((db) => writeKeys(db, id, keys));
  }

  setWithdrawn(id: string, isWithdrawn: boolean): Promise<void> {
    return this.evenOnAFullDisk(async (db) => {
      const columns = { withdrawn_at: isWithdrawn ? new Date().toISOString() : null };
      const revision = await noteChange(db, id);
      await db
        .updateTable('scores')
        .set({ ...columns, revision })
        .where('id', '=', id)
        .execute();
    });
  }

  async purge(id: string): Promise<void> {
    await this.evenOnAFullDisk(async (db) => {
      await releaseMedia(db, 'score_id', '=', id);
      await db.deleteFrom('scores').where('id', '=', id).execute();
      await noteChange(db, id);
    });
    await this.sweep();
  }

  /** Deletes the media that no score has. A failure only leaves them for the next sweep. */
  sweep(): Promise<void> {
    return this.storage
      .exclusively((db) => sweep(db, this.storage.media))
      .catch((error) => console.error('Unused media could not be deleted:', error));
  }

  private evenOnAFullDisk(work: (db: Database) => Promise<void>): Promise<void> {
    const { exclusively, reserve } = this.storage;
    const attempt = () => exclusively((db) => db.transaction().execute(work));
    return reserve ? reserve.spendOn(attempt) : attempt();
  }
}

async function hasConflict(db: Database, { score, basedOn, keys }: Change) {
  const current = await db.selectFrom('scores').select('revision').where('id', '=', score.id).executeTakeFirst();
  if (current?.revision !== basedOn) return true;
  const ref = keys.find(({ kind }) => kind === 'ref');
  return Boolean(!current && ref && (await idByKey(db, ref)));
}

/** Revisions keep up with the clock, so a restored backup never gives out again those that devices have cached. */
async function noteChange(db: Database, id: string): Promise<number> {
  const seconds = Math.floor((Date.now() - REVISIONS_EPOCH) / 1000);
  const revision = Math.max((await latestRevision(db)) + 1, seconds);
  await db
    .insertInto('score_changes')
    .values({ score_id: id, revision })
    .onConflict((conflict) => conflict.column('score_id').doUpdateSet({ revision }))
    .execute();
  return revision;
}

/** An `origin` key moves to another score when its path holds other music. Other keys stay with their first score. */
async function writeKeys(db: Database, id: string, keys: ScoreKey[]) {
  for (const key of keys) {
    await db
      .insertInto('score_keys')
      .values({ ...key, score_id: id })
      .onConflict((conflict) =>
        key.kind === 'origin'
          ? conflict.columns(['kind', 'value']).doUpdateSet({ score_id: id })
          : conflict.doNothing(),
      )
      .execute();
  }
}

async function writeScore(db: Database, { score, artifacts, keys }: Change) {
  const { id, choices, rendition } = score;
  const row = {
    ...toRow(summaryOf(score)),
    keywords: rendition.found.keywords ?? null,
    revision: await noteChange(db, id),
  };
  await db
    .insertInto('scores')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  const contents = {
    score_id: id,
    engraver_version: rendition.engraverVersion,
    choices: JSON.stringify(choices),
    edition: JSON.stringify(rendition),
  };
  await db
    .insertInto('score_contents')
    .values(contents)
    .onConflict((conflict) => conflict.column('score_id').doUpdateSet(contents))
    .execute();

  await writeKeys(db, id, keys);
  if (artifacts) await claimMedia(db, id, mediaOf(rendition));
  if (!artifacts?.documents) return;
  await db.deleteFrom('score_documents').where('score_id', '=', id).execute();
  await db
    .insertInto('score_documents')
    .values(artifacts.documents.map((document) => ({ score_id: id, ...document })))
    .execute();
}
