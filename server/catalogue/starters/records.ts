/** What the database remembers of the starter scores. */
import type { Database } from '../../storage/database';
import type { Milestone } from '../store/tables';

export const starterRef = (file: string) => `starter/${file.normalize()}`;

export const hasReached = async (db: Database, name: Milestone) =>
  Boolean(await db.selectFrom('milestones').select('name').where('name', '=', name).executeTakeFirst());

export const reach = (db: Database, name: Milestone) =>
  db
    .insertInto('milestones')
    .values({ name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const givenStarters = async (db: Database) =>
  new Map((await db.selectFrom('starters').selectAll().execute()).map(({ ref, hash }) => [ref, hash]));

export const noteStarter = (db: Database, ref: string, hash: string) =>
  db
    .insertInto('starters')
    .values({ ref, hash })
    .onConflict((conflict) => conflict.column('ref').doUpdateSet({ hash }))
    .execute();
