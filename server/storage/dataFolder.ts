import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../settings';
import { openDatabase, type Database } from './database';
import { folderMediaStore } from './mediaStore';
import { ScoreStore } from '../catalogue/store/scoreStore';

/** Referenced for the life of the process, as garbage collection would close a connection and free its lock. */
const heldLocks: Sqlite.Database[] = [];

/** SQLite's file lock is freed by the system however the process ends, so it is never stale. */
function lock(dataDir: string) {
  const connection = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  connection.pragma('journal_mode = MEMORY');
  connection.exec('BEGIN EXCLUSIVE');
  heldLocks.push(connection);
}

/** Claims the folder for this process and brings it up to date. */
export async function openDataFolder(dataDir: string): Promise<{ db: Database; store: ScoreStore }> {
  // better-sqlite3 is built for Node-API 10, and crashes without a word on anything older.
  if (Number(process.versions.napi) < 10)
    throw new SetupError('This Node is too old for the database. Use 22.14 or later, or 24.');
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    lock(dataDir);
    const db = await openDatabase(join(dataDir, 'catalogue.sqlite'));
    const store = new ScoreStore(db, folderMediaStore(join(dataDir, 'media')));
    await store.sweep();
    return { db, store };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'SQLITE_BUSY') throw new SetupError(`Another server is already using DATA_DIR ${dataDir}.`);
    throw code ? new SetupError(`DATA_DIR ${dataDir} cannot be opened: ${message}`) : error;
  }
}
