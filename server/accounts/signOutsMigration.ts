import { sql, type Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import { timeNow } from '../time';

export const signOutsMigration: Migration = {
  async up(db: Kysely<unknown>) {
    // Nothing says when an earlier token was last used, so its idle days count from now.
    await db.schema
      .alterTable('tokens')
      .addColumn('used_at', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await sql`update tokens set used_at = ${timeNow()}`.execute(db);

    await db.schema
      .createTable('ended_tokens')
      .addColumn('token_hash', 'text', (column) => column.primaryKey())
      .addColumn('user_hash', 'text', (column) => column.notNull())
      .addColumn('ended_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('deleted_accounts')
      .addColumn('user_hash', 'text', (column) => column.primaryKey())
      .addColumn('deleted_at', 'text', (column) => column.notNull())
      .execute();

    await db.schema
      .createTable('codes')
      .addColumn('email_hash', 'text', (column) => column.notNull())
      .addColumn('client_hash', 'text', (column) => column.notNull())
      .addColumn('salt', 'text', (column) => column.notNull())
      .addColumn('code_hash', 'text', (column) => column.notNull())
      .addColumn('tries', 'integer', (column) => column.notNull())
      .addColumn('others_tries', 'integer', (column) => column.notNull())
      .addColumn('expires_at', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('codes_key', ['email_hash', 'client_hash'])
      .execute();
    await sql`insert into codes select email_hash, '', salt, code_hash, tries, tries, expires_at from sign_in_codes`.execute(
      db,
    );
    await db.schema.dropTable('sign_in_codes').execute();
    await db.schema.alterTable('codes').renameTo('sign_in_codes').execute();
  },
};
