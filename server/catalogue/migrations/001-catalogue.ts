import type { Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';

/** The tables of release 0.1.0. SQLite takes `bytea`, PostgreSQL's name for a blob, as well as its own. */
export const firstMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('scores')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('title', 'text', (column) => column.notNull())
      .addColumn('composer', 'text', (column) => column.notNull())
      .addColumn('arranger', 'text')
      .addColumn('category', 'text', (column) => column.notNull())
      .addColumn('difficulty', 'integer', (column) => column.notNull())
      .addColumn('licence', 'text', (column) => column.notNull())
      .addColumn('source', 'text')
      .addColumn('page_count', 'integer', (column) => column.notNull())
      .addColumn('duration_sec', 'integer', (column) => column.notNull())
      .addColumn('base_bpm', 'integer', (column) => column.notNull())
      .addColumn('time_signature', 'text', (column) => column.notNull())
      .addColumn('cover_url', 'text', (column) => column.notNull())
      .addColumn('published_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('score_contents')
      .addColumn('score_id', 'text', (column) => column.primaryKey().references('scores.id').onDelete('cascade'))
      .addColumn('original', 'text', (column) => column.notNull())
      .addColumn('file_name', 'text', (column) => column.notNull())
      .addColumn('chosen_bpm', 'double precision')
      .addColumn('document_hash', 'text', (column) => column.notNull())
      .addColumn('document', 'bytea', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('score_media')
      .addColumn('score_id', 'text', (column) => column.notNull().references('scores.id').onDelete('cascade'))
      .addColumn('name', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('score_media_key', ['score_id', 'name'])
      .execute();
    await db.schema.createIndex('score_media_by_name').on('score_media').column('name').execute();
    await db.schema
      .createTable('loose_media')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    await db.schema
      .createTable('milestones')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
  },
};
