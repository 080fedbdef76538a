import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';
import { afterPrefix, type Stored, type TakeStorage } from '../takes/takeStorage';
import { keepOutOfBackups } from './files';

/** The first two make a deleted recording leave the file. */
const CREATE = `PRAGMA auto_vacuum = FULL; PRAGMA secure_delete = FAST;
CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value BLOB NOT NULL)`;
const IN_RANGE = 'FROM entries WHERE key >= ? AND key < ?';

let connection: SQLiteDatabase | undefined;

/** In a folder of its own, so that the journal stays out of backups too. Opening makes the folder. */
async function database(): Promise<SQLiteDatabase> {
  if (connection) return connection;
  const folder = `${BlobUtil.fs.dirs.DocumentDir}/takes`;
  const opened = await openDatabaseAsync('takes.db', {}, folder);
  await keepOutOfBackups(folder);
  await opened.execAsync(CREATE);
  return (connection = opened);
}

/** Calls must not overlap: a transaction takes in every statement that runs on its connection meanwhile. */
export const takeStorage: TakeStorage = {
  async read(prefix) {
    const query = `SELECT key, value ${IN_RANGE} ORDER BY key`;
    const opened = await database();
    const rows = await opened.getAllAsync<{ key: string; value: Stored }>(query, prefix, afterPrefix(prefix));
    return rows.map(({ key, value }) => [key, value]);
  },
  async write(entries, removed = []) {
    const opened = await database();
    await opened.withTransactionAsync(async () => {
      for (const prefix of removed) await opened.runAsync(`DELETE ${IN_RANGE}`, prefix, afterPrefix(prefix));
      for (const [key, value] of entries) await opened.runAsync('REPLACE INTO entries VALUES (?, ?)', key, value);
    });
  },
};
