import type { Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import type { Kind } from '../../src/lib/library/schema';
import type { SubjectData } from '../storage/subjectData';

declare module '../storage/database' {
  interface Tables {
    /** One row for each user who has written. */
    libraries: { user_id: string; revision: number; records: number };
    /** `value` and `lineage` are JSON. A removed record stays with no value, so that the removal can win and travel. */
    library_records: {
      user_id: string;
      kind: Kind;
      id: string;
      value: string | null;
      lineage: string;
      revision: number;
    };
  }
}

const libraryMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('libraries')
      .addColumn('user_id', 'text', (column) => column.primaryKey().references('users.id').onDelete('cascade'))
      .addColumn('revision', 'bigint', (column) => column.notNull())
      .addColumn('records', 'integer', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('library_records')
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('value', 'text')
      .addColumn('lineage', 'text', (column) => column.notNull())
      .addColumn('revision', 'bigint', (column) => column.notNull())
      .addPrimaryKeyConstraint('library_records_key', ['user_id', 'kind', 'id'])
      .execute();
    await db.schema
      .createIndex('library_records_by_revision')
      .on('library_records')
      .columns(['user_id', 'revision'])
      .execute();
  },
};

export const libraryData: SubjectData = { migrations: { '004-library': libraryMigration } };
