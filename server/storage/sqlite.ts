import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import pLimit from 'p-limit';
import { SetupError } from '../settings';
import { migrateToLatest, type Engine, type Tables } from './database';

export function openSqlite(file: string, options?: Sqlite.Options): Sqlite.Database {
  // better-sqlite3 is built for Node-API 10, and crashes without a word on anything older.
  if (Number(process.versions.napi) < 10)
    throw new SetupError('This Node is too old for the database. Use 22.14 or later, or 24.');
  return new Sqlite(file, options);
}

/** For one process at a time. */
export function sqliteEngine(file: string): Engine {
  const sqlite = openSqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });
  const queue = pLimit(1);

  return {
    db,
    exclusively: (work) => queue(work, db),
    snapshot: (work) => db.transaction().execute(work),
    // Kysely opens no transaction for SQLite's migrations, so a kill could leave half of one.
    async migrate(migrations) {
      sqlite.exec('BEGIN');
      await migrateToLatest(db, migrations);
      sqlite.exec('COMMIT');
    },
  };
}
