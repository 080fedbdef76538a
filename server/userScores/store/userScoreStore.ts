import type { UserScoreList } from '../../../src/lib/userScores/schema';
import type { Users } from '../../contracts';
import type { MadeRendition } from '../../scores/rendition/makeRendition';
import type { Database } from '../../storage/database';
import type { Storage } from '../../storage/storage';
import { claimFiles, retireFiles, UserFiles, type Files } from './files';
import { derivedColumns } from './listing';
import { findScore, idOfUpload, pagesOf } from './queries';
import { requireRoom } from './quota';
import type { StoredPage, UserScoreRecord } from './record';

export interface Change {
  record?: Partial<UserScoreRecord>;
  /** Added to the score's. */
  pages?: StoredPage[];
  /** They replace the score's. */
  documents?: MadeRendition['artifacts']['documents'];
  /** Files that the score stops using. */
  retired?: string[];
}

async function insertPages(trx: Database, id: string, pages: StoredPage[] = []) {
  if (pages.length === 0) return;
  const rowOf = (page: StoredPage) => ({
    source_page: page.sourcePage,
    rotate: page.rotate,
    content: JSON.stringify(page),
  });
  await trx
    .insertInto('user_score_pages')
    .values(pages.map((page) => ({ score_id: id, ...rowOf(page) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function replaceDocuments(trx: Database, id: string, documents: NonNullable<Change['documents']>) {
  await trx.deleteFrom('user_score_documents').where('score_id', '=', id).execute();
  const rows = documents.map((document) => ({ score_id: id, ...document }));
  await trx.insertInto('user_score_documents').values(rows).execute();
}

/** Every write to users' scores. Each is all or nothing, and holds its user's lock, over all processes. */
export class UserScoreStore {
  readonly files: UserFiles;

  constructor(
    private readonly storage: Storage,
    private readonly users: Users,
  ) {
    this.files = new UserFiles(storage);
  }

  /** Call it as the commit of its originals' write. Resolves to the score's id, or that of the one with its `uploadId`. */
  add(record: UserScoreRecord, pages: StoredPage[], files: Files, limit: UserScoreList['limit']): Promise<string> {
    const { id, userId, uploadId, createdAt, originals } = record;
    const bytes = originals.reduce((sum, original) => sum + original.bytes, 0);
    const row = {
      id,
      user_id: userId,
      upload_id: uploadId,
      created_at: createdAt,
      bytes,
      turn_at: '',
      leased_until: '',
    };
    return this.files.write(files, () =>
      this.users.writeAs(userId, async (trx) => {
        const earlier = await idOfUpload(trx, userId, uploadId);
        if (earlier) return earlier;
        await requireRoom(trx, userId, bytes, limit);
        await trx
          .insertInto('user_scores')
          .values({ ...row, ...derivedColumns(record, pages) })
          .execute();
        await insertPages(trx, id, pages);
        await claimFiles(trx, id, [...originals.map(({ file }) => file), ...files.keys()]);
        return id;
      }),
    );
  }

  /** `decide` gets the record as it is under the lock. Nothing is stored if it declines, or the score is gone. */
  change(
    { id, userId }: UserScoreRecord,
    decide: (current: UserScoreRecord) => Change | undefined,
    files: Files = new Map(),
  ): Promise<void> {
    return this.files.write(files, () =>
      this.storage.db.transaction().execute(async (trx) => {
        const found = (await this.users.lock(trx, userId)) && (await findScore(trx, userId, id));
        const change = found && decide(found.record);
        if (!found || !change) return;
        const record = { ...found.record, ...change.record, revision: found.record.revision + 1 };
        await insertPages(trx, id, change.pages);
        if (change.documents) await replaceDocuments(trx, id, change.documents);
        if (change.retired) await retireFiles(trx, id, change.retired);
        await claimFiles(trx, id, [...files.keys()]);
        const columns = derivedColumns(record, await pagesOf(trx, record));
        await trx.updateTable('user_scores').set(columns).where('id', '=', id).execute();
      }),
    );
  }

  /** Works on a full disk too. Its files are left for the next sweep. */
  async remove({ id, userId }: UserScoreRecord): Promise<void> {
    const { reserve } = this.storage;
    const attempt = () =>
      this.users.writeAs(userId, async (trx) => {
        await trx.deleteFrom('user_scores').where('id', '=', id).execute();
        await trx
          .insertInto('deleted_user_scores')
          .values({ id, user_id: userId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
    await (reserve ? reserve.spendOn(attempt) : attempt());
  }
}
