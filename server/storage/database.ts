import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { SetupError } from '../settings';

/** Each subject adds its tables with `declare module`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Database = Kysely<Tables>;
export type Migrations = Record<string, Migration>;

/** A database, with what SQLite and PostgreSQL each do in a way of their own. */
export interface Engine {
  db: Database;
  /** Runs one piece of work at a time, over all processes. The work must use the `db` that it is given. */
  exclusively<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs queries that all see the database as it was at one moment. */
  snapshot<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  migrate(migrations: Migrations): Promise<void>;
}

const newerRelease = () =>
  new SetupError('The database was written by a newer release. Use that release, or another database.');

/** Those of `all` that a database has been through. */
export async function migrationsRunOn(db: Database, all: Migrations): Promise<Migrations> {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  if (rows.some(({ name }) => !all[name])) throw newerRelease();
  return Object.fromEntries(Object.entries(all).filter(([name]) => rows.some((row) => row.name === name)));
}

export async function migrateToLatest(db: Database, migrations: Migrations) {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) throw newerRelease();
  if (error) throw error;
}
