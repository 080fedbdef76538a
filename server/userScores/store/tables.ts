import type { Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import type { View } from '../../scores/rendition/rendition';
import type { SubjectData } from '../../storage/subjectData';

declare module '../../storage/database' {
  interface Tables {
    user_scores: {
      id: string;
      user_id: string;
      upload_id: string | null;
      created_at: string;
      /** Of the files that were sent. */
      bytes: number;
      /** A `UserScoreRecord` as JSON. The next three columns are worked out from it and the score's pages. */
      record: string;
      /** A `UserScore` as JSON. */
      listing: string;
      /** The last to have worked on it. Null for pictures. */
      engraver_version: number | null;
      /** Null when there is nothing to do. Of one user's scores, the lowest goes first. */
      work_left: number | null;
      /** When its user last had a turn of the workers. */
      turn_at: string;
      /** Until then, one process is working on it. */
      leased_until: string;
    };
    /** `content` is a `StoredPage` as JSON. */
    user_score_pages: { score_id: string; source_page: number; rotate: number; content: string };
    /** The music and its places on the pages as gzipped JSON. */
    user_score_documents: { score_id: string; view: View; content: Uint8Array };
    /** So that a restore does not bring them back, and devices can tell them from scores that a restore lost. */
    deleted_user_scores: { id: string; user_id: string };
    /** A row outlives its score, until its file has been erased. */
    user_score_files: { name: string; score_id: string | null; writing_until: string; retired_at: string | null };
  }
}

const userScoresMigration: Migration = {
  async up({ schema }: Kysely<unknown>) {
    await schema
      .createTable('user_scores')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('upload_id', 'text')
      .addColumn('created_at', 'text', (column) => column.notNull())
      .addColumn('bytes', 'integer', (column) => column.notNull())
      .addColumn('engraver_version', 'integer')
      .addColumn('work_left', 'integer')
      .addColumn('turn_at', 'text', (column) => column.notNull())
      .addColumn('leased_until', 'text', (column) => column.notNull())
      .addColumn('listing', 'text', (column) => column.notNull())
      .addColumn('record', 'text', (column) => column.notNull())
      .addUniqueConstraint('user_scores_upload', ['user_id', 'upload_id'])
      .execute();
    await schema.createIndex('user_scores_by_work').on('user_scores').column('work_left').execute();

    const partOfScore = (table: string) =>
      schema
        .createTable(table)
        .addColumn('score_id', 'text', (column) => column.notNull().references('user_scores.id').onDelete('cascade'));
    await partOfScore('user_score_pages')
      .addColumn('source_page', 'integer', (column) => column.notNull())
      .addColumn('rotate', 'integer', (column) => column.notNull())
      .addColumn('content', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('user_score_pages_key', ['score_id', 'source_page', 'rotate'])
      .execute();
    await partOfScore('user_score_documents')
      .addColumn('view', 'text', (column) => column.notNull())
      .addColumn('content', 'bytea', (column) => column.notNull())
      .addPrimaryKeyConstraint('user_score_documents_key', ['score_id', 'view'])
      .execute();

    await schema
      .createTable('deleted_user_scores')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .execute();
    await schema.createIndex('deleted_user_scores_by_user').on('deleted_user_scores').column('user_id').execute();
    await schema
      .createTable('user_score_files')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('score_id', 'text', (column) => column.references('user_scores.id').onDelete('set null'))
      .addColumn('writing_until', 'text', (column) => column.notNull())
      .addColumn('retired_at', 'text')
      .execute();
    await schema.createIndex('user_score_files_by_score').on('user_score_files').column('score_id').execute();
    await schema.createIndex('user_score_files_by_retirement').on('user_score_files').column('retired_at').execute();
  },
};

export const userScoreData: SubjectData = {
  migrations: { '008-user-scores': userScoresMigration },
  mediaColumns: [{ table: 'user_score_files', column: 'name', ownedBy: 'score_id' }],
};
