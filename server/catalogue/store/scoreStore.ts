import pLimit from 'p-limit';
import type { ScoreSummary } from '../../../src/lib/score/schema';
import type { Database, Milestone } from '../../storage/database';
import type { MediaStore } from '../../storage/mediaStore';
import { toRow, toSummary } from './scoreRows';

/** All that is stored for one score. */
export interface Edition {
  summary: ScoreSummary;
  /** Gzipped JSON. */
  document: Uint8Array;
  documentHash: string;
  /** Pages, cover and original, by name. */
  media: Map<string, Uint8Array>;
  original: string;
  fileName: string;
  chosenBpm?: number;
}

/**
 * Keeps the database and the media in step. A file is listed as loose before it is written and when its score lets go
 * of it, so whenever the process dies, the next sweep finds what is left over.
 */
export class ScoreStore {
  /** Scores can share a file, so a sweep must not run between another score's writing and its commit. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly db: Database,
    readonly media: MediaStore,
  ) {}

  async summaries(): Promise<ScoreSummary[]> {
    return (await this.db.selectFrom('scores').selectAll().execute()).map(toSummary);
  }

  document(id: string) {
    return this.contents(id).select(['document as gzipped', 'document_hash as hash']).executeTakeFirst();
  }

  upload(id: string) {
    return this.contents(id)
      .select(['original', 'file_name as fileName', 'chosen_bpm as chosenBpm'])
      .executeTakeFirst();
  }

  save(edition: Edition): Promise<void> {
    const { id } = edition.summary;
    const names = [...edition.media.keys()];
    return this.thenSweep(async () => {
      await markLoose(this.db, names);
      for (const [name, bytes] of edition.media) await this.media.put(name, bytes);
      await this.db.transaction().execute(async (db) => {
        const row = toRow(edition.summary);
        await releaseContents(db, id);
        await db
          .insertInto('scores')
          .values(row)
          .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
          .execute();
        await db
          .insertInto('score_contents')
          .values({
            score_id: id,
            original: edition.original,
            file_name: edition.fileName,
            chosen_bpm: edition.chosenBpm ?? null,
            document_hash: edition.documentHash,
            document: edition.document,
          })
          .execute();
        await db
          .insertInto('score_media')
          .values(names.map((name) => ({ score_id: id, name })))
          .execute();
      });
    });
  }

  remove(id: string): Promise<void> {
    return this.thenSweep(() =>
      this.db.transaction().execute(async (db) => {
        await releaseContents(db, id);
        await db.deleteFrom('scores').where('id', '=', id).execute();
      }),
    );
  }

  /** Deletes the loose media that no score uses. A failure only leaves them for the next sweep. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      const orphans = await this.db
        .selectFrom('loose_media')
        .leftJoin('score_media', 'score_media.name', 'loose_media.name')
        .where('score_media.name', 'is', null)
        .select('loose_media.name')
        .execute();
      for (const { name } of orphans) await this.media.remove(name);
      await this.db.deleteFrom('loose_media').execute();
    }).catch((error) => console.error('Unused media could not be deleted:', error));
  }

  async hasReached(name: Milestone): Promise<boolean> {
    return Boolean(await this.db.selectFrom('milestones').select('name').where('name', '=', name).executeTakeFirst());
  }

  async reach(name: Milestone): Promise<void> {
    await this.db
      .insertInto('milestones')
      .values({ name })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  close(): Promise<void> {
    return this.inTurn(() => this.db.destroy());
  }

  private contents(id: string) {
    return this.db.selectFrom('score_contents').where('score_id', '=', id);
  }

  private thenSweep(change: () => Promise<void>): Promise<void> {
    return this.inTurn(change).finally(() => this.sweep());
  }
}

async function markLoose(db: Database, names: string[]) {
  if (names.length === 0) return;
  await db
    .insertInto('loose_media')
    .values(names.map((name) => ({ name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function releaseContents(db: Database, id: string) {
  const released = await db.deleteFrom('score_media').where('score_id', '=', id).returning('name').execute();
  await markLoose(
    db,
    released.map(({ name }) => name),
  );
  await db.deleteFrom('score_contents').where('score_id', '=', id).execute();
}
