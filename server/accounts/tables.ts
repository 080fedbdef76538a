import type { Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import type { SubjectData } from '../storage/subjectData';
import { signOutsMigration } from './signOutsMigration';

declare module '../storage/database' {
  /** Times are ISO 8601 in UTC, which sorts as text. Whatever refers to `users.id` cascades on delete. */
  interface Tables {
    users: { id: string; email: string; created_at: string };
    tokens: { token_hash: string; user_id: string; created_at: string; used_at: string };
    /** These two outlast their user, so that devices and a restored backup can learn of the end. */
    ended_tokens: { token_hash: string; user_hash: string; ended_at: string };
    deleted_accounts: { user_hash: string; deleted_at: string };
    sign_in_codes: {
      email_hash: string;
      client_hash: string;
      salt: string;
      code_hash: string;
      /** Those of the client that asked for the code, and those of all others together. */
      tries: number;
      others_tries: number;
      expires_at: string;
    };
    request_counts: { key_hash: string; count: number; resets_at: string };
  }
}

const accountsMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('users')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('created_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('tokens')
      .addColumn('token_hash', 'text', (column) => column.primaryKey())
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('created_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema.createIndex('tokens_by_user').on('tokens').column('user_id').execute();
    await db.schema
      .createTable('sign_in_codes')
      .addColumn('email_hash', 'text', (column) => column.primaryKey())
      .addColumn('salt', 'text', (column) => column.notNull())
      .addColumn('code_hash', 'text', (column) => column.notNull())
      .addColumn('tries', 'integer', (column) => column.notNull())
      .addColumn('expires_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('request_counts')
      .addColumn('key_hash', 'text', (column) => column.primaryKey())
      .addColumn('count', 'integer', (column) => column.notNull())
      .addColumn('resets_at', 'text', (column) => column.notNull())
      .execute();
    await db.schema.createIndex('request_counts_by_reset').on('request_counts').column('resets_at').execute();
  },
};

export const accountData: SubjectData = {
  migrations: { '003-accounts': accountsMigration, '006-sign-outs': signOutsMigration },
};
