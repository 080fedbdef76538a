import { sql, type Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import type { SubjectData } from '../storage/subjectData';

declare module '../storage/database' {
  interface Tables {
    /** One row for each user who has written. `records` and `bytes` count what is there, `removed` the rest. */
    libraries: { user_id: string; revision: number; records: number; removed: number; bytes: number };
    /** `checkpoints` is a JSON list of revisions. */
    library_devices: { user_id: string; id: string; checkpoints: string; used_at: number };
    /** `value` and `lineage` are JSON. A removed record stays with no value, so that the removal can win and travel. */
    library_records: {
      user_id: string;
      kind: string;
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

/** Until this, `records` counted removed records too. */
const checkpointsMigration: Migration = {
  async up(db: Kysely<unknown>) {
    for (const name of ['removed', 'bytes']) {
      await db.schema
        .alterTable('libraries')
        .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
    }
    await sql`
      update libraries set (records, removed, bytes) = (
        select count(value), count(*) - count(value), coalesce(sum(length(value)), 0)
        from library_records where library_records.user_id = libraries.user_id
      )`.execute(db);
    await db.schema
      .createTable('library_devices')
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('checkpoints', 'text', (column) => column.notNull())
      .addColumn('used_at', 'bigint', (column) => column.notNull())
      .addPrimaryKeyConstraint('library_devices_key', ['user_id', 'id'])
      .execute();
  },
};

export const libraryData: SubjectData = {
  migrations: { '004-library': libraryMigration, '007-library-checkpoints': checkpointsMigration },
};
