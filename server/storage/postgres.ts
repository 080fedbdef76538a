import { Kysely, PostgresDialect, sql } from 'kysely';
import pLimit from 'p-limit';
import pg from 'pg';
import { migrateToLatest, type Engine, type Tables } from './database';

const CONNECT_TIMEOUT_MS = 10_000;
/** Any number will do that nothing else in the database locks. */
const ADVISORY_LOCK = 88_000_001;

export function postgresEngine(connectionString: string): Engine {
  // Counts and sums would come as strings, where SQLite gives numbers.
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) pg.types.setTypeParser(type, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  // A lost connection is an error event on it and on the pool, and either would end the process if nobody listened.
  pool.on('connect', (client) => client.on('error', ({ message }) => console.error(`PostgreSQL: ${message}`)));
  pool.on('error', () => {});
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  /** Callers wait here and not on the lock, so that they do not use up the pool's connections. */
  const queue = pLimit(1);

  return {
    db,
    // The lock ends with its connection, so a killed process frees it, and work that has lost it cannot commit.
    exclusively: (work) =>
      queue(() =>
        db.connection().execute(async (connection) => {
          await sql`select pg_advisory_lock(${ADVISORY_LOCK})`.execute(connection);
          return work(connection).finally(() => sql`select pg_advisory_unlock(${ADVISORY_LOCK})`.execute(connection));
        }),
      ),
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    migrate: (migrations) => migrateToLatest(db, migrations),
  };
}
