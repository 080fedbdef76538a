import type { Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';
import type { Entitlement, Plan, StoreName } from '../../src/lib/membership/entitlement';
import type { SubjectData } from '../storage/subjectData';

declare module '../storage/database' {
  interface Tables {
    /** What each store last said of a purchase, and the editor's gifts. */
    purchases: {
      source: StoreName | 'gift';
      /** What the store knows the purchase by, through all its renewals. A gift's is its user's id. */
      reference: string;
      user_id: string;
      plan: Plan;
      status: Entitlement['status'];
      expires_at: string | null;
      renews: number;
      asked_at: string;
      /** Null when the purchase is over for good, or has no store to ask. */
      ask_again_at: string | null;
    };
    play_along_claims: { user_id: string; id: string; day: string; time_zone: string; claimed_at: string };
  }
}

const billingMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('purchases')
      .addColumn('source', 'text', (column) => column.notNull())
      .addColumn('reference', 'text', (column) => column.notNull())
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('plan', 'text', (column) => column.notNull())
      .addColumn('status', 'text', (column) => column.notNull())
      .addColumn('expires_at', 'text')
      .addColumn('renews', 'integer', (column) => column.notNull())
      .addColumn('asked_at', 'text', (column) => column.notNull())
      .addColumn('ask_again_at', 'text')
      .addPrimaryKeyConstraint('purchases_key', ['source', 'reference'])
      .execute();
    await db.schema.createIndex('purchases_by_user').on('purchases').column('user_id').execute();
    await db.schema
      .createTable('play_along_claims')
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('day', 'text', (column) => column.notNull())
      .addColumn('time_zone', 'text', (column) => column.notNull())
      .addColumn('claimed_at', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('play_along_claims_key', ['user_id', 'id'])
      .execute();
  },
};

export const billingData: SubjectData = { migrations: { '005-billing': billingMigration } };
