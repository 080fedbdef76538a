import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { Edit, RowStorage } from '../device/rowStorage';

const CREATE = 'CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, text TEXT NOT NULL) WITHOUT ROWID';
// The edits go over as one JSON object, as each statement costs three calls to the native side.
const PUT = 'INSERT OR REPLACE INTO entries SELECT key, value FROM json_each(?) WHERE value IS NOT NULL';
const DELETE = 'DELETE FROM entries WHERE key IN (SELECT key FROM json_each(?) WHERE value IS NULL)';

/**
 * A SQLite file for each space, so that erasing one needs no free space and Android can back up the guest's alone.
 * The default rollback journal keeps all that is committed in that one file.
 */
export function openRowStorage(space: string): RowStorage {
  const name = `library-${space}.db`;
  // A transaction takes in every statement that runs on its connection meanwhile.
  const inTurn = pLimit(1);
  let connection: SQLiteDatabase | undefined;
  let isErased = false;

  const withDatabase = <T>(task: (database: SQLiteDatabase) => Promise<T>) =>
    inTurn(async () => {
      if (isErased) throw new Error(`${name} has been erased.`);
      return task((connection ??= await openDatabaseAsync(name)));
    });

  return {
    // The first write makes the table, so that reading works on a full disk.
    read: () =>
      withDatabase(async (database) => {
        if (!(await database.getFirstAsync('SELECT name FROM sqlite_master'))) return [];
        const rows = await database.getAllAsync<{ key: string; text: string }>('SELECT key, text FROM entries');
        return rows.map(({ key, text }): Edit => [key, text]);
      }),
    write: (edits) =>
      withDatabase((database) =>
        database.withTransactionAsync(async () => {
          const json = JSON.stringify(Object.fromEntries(edits));
          await database.execAsync(CREATE);
          await database.runAsync(PUT, json);
          await database.runAsync(DELETE, json);
        }),
      ),
    watch: () => undefined,
    // Deleting fails for a file that is open, and for one that is not there.
    erase: () =>
      inTurn(async () => {
        isErased = true;
        await (connection ?? (await openDatabaseAsync(name))).closeAsync();
        connection = undefined;
        await deleteDatabaseAsync(name);
      }),
  };
}
