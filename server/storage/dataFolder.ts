import { randomBytes } from 'node:crypto';
import { appendFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../settings';
import { openSqlite } from './sqlite';

const RESERVE_BYTES = 4 * 2 ** 20;

/** Referenced for the life of the process, as garbage collection would close a connection and free its lock. */
const heldLocks: Sqlite.Database[] = [];

/** SQLite's file lock is freed by the system however the process ends, so it is never stale. */
export function claimFolder(dataDir: string) {
  const connection = openSqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(`Another server is already using DATA_DIR ${dataDir}.`);
  }
  heldLocks.push(connection);
}

/** SQLite needs room even to delete a row, so a file holds some for the day that the disk is full. */
export class DiskReserve {
  private readonly file: string;

  constructor(dataDir: string) {
    this.file = join(dataDir, 'reserve');
  }

  /** Takes back as much as there is room for. The bytes are random, so that no file system packs them away. */
  fill() {
    const missing = RESERVE_BYTES - (statSync(this.file, { throwIfNoEntry: false })?.size ?? 0);
    try {
      if (missing > 0) appendFileSync(this.file, randomBytes(missing));
    } catch {
      // The disk is full, and what was written stays in reserve.
    }
  }

  /** Gives the room to work that SQLite fails. Its error is not always SQLITE_FULL, as a failed rollback hides that. */
  async spendOn<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError)) throw error;
      rmSync(this.file, { force: true });
      return work();
    }
  }
}
