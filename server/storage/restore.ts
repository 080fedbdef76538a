/** Puts a backup in place of a stopped server's data. Until the last step, that data is only read. */
import {
  appendFileSync,
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { SetupError } from '../settings';
import { holdsData, writeBackup, writeFolder } from './backup';
import { copyMedia, mediaNamesIn, replaceRows, tablesOf } from './copy';
import type { Database } from './database';
import { claimFolder } from './dataFolder';
import { FILES_AT_ONCE, syncFolder } from './mediaStore';
import { connectStorage, databaseIn, mediaStoreFor, openStorage, type StorageSettings } from './storage';
import { migrationsOf, type SubjectData } from './subjectData';

export interface Restore<Carried> {
  backup: string;
  /** Where to back up the data that is replaced. */
  keepIn: string;
  /** The DATA_DIR or backup to carry over from. By default, it is the data that is replaced. */
  newer?: string;
  /** Changes the restored data before it goes in. `newer` is an empty database if none could be read. */
  carryOver(newer: Database, restored: Database): Promise<Carried>;
}

const isDamage = (error: unknown) => error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** The latest writes of a server that was killed are in the log beside its database. */
function copyDatabase(fromDir: string, toDir: string) {
  for (const file of [databaseIn(fromDir), `${databaseIn(fromDir)}-wal`].filter(existsSync)) {
    copyFileSync(file, join(toDir, basename(file)));
    chmodSync(join(toDir, basename(file)), 0o600);
  }
}

/** Works on an upgraded copy, in `dataDir`, of a folder's database. With no folder, it is an empty one. */
async function withCopy<Result>(
  folder: string | undefined,
  dataDir: string,
  subjects: SubjectData[],
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  mkdirSync(dataDir);
  if (folder) copyDatabase(folder, dataDir);
  const { db, migrate } = connectStorage({ dataDir });
  try {
    await migrate(migrationsOf(subjects));
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function requireStopped(settings: StorageSettings) {
  if (!settings.databaseUrl) return claimFolder(settings.dataDir);
  const { db } = connectStorage(settings);
  // A running server asks for changes twice a second, so it always holds a connection.
  const others = sql`select from pg_stat_activity where datname = current_database() and usename = current_user
    and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  const { rows } = await others.execute(db).finally(() => db.destroy());
  if (rows.length > 0) throw new SetupError('The database is in use. Stop every server first.');
}

/** Resolves to the media files that the backup of the present data holds. A damaged database is kept as it is. */
async function keepPresentData(settings: StorageSettings, folder: string, subjects: SubjectData[]) {
  try {
    return (await writeBackup(settings, folder, subjects)).names;
  } catch (error) {
    if (!isDamage(error)) throw error;
    await writeFolder(folder, async (draft) => copyDatabase(settings.dataDir, draft));
    return new Set<string>();
  }
}

async function swapDatabase(fromDir: string, toDir: string) {
  for (const log of ['-wal', '-shm']) rmSync(databaseIn(toDir) + log, { force: true });
  renameSync(databaseIn(fromDir), databaseIn(toDir));
  await syncFolder(toDir);
}

async function loadIntoPostgres(fromDir: string, settings: StorageSettings, subjects: SubjectData[]) {
  const from = connectStorage({ dataDir: fromDir });
  const to = await openStorage(settings, subjects);
  await replaceRows(from.db, to.db, await tablesOf(migrationsOf(subjects)));
  await Promise.all([from.db.destroy(), to.db.destroy()]);
}

export async function restoreBackup<Carried>(
  settings: StorageSettings,
  subjects: SubjectData[],
  { backup, keepIn, newer, carryOver }: Restore<Carried>,
) {
  const { dataDir, databaseUrl } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  await requireStopped(settings);
  const hadData = await holdsData(settings);
  // In DATA_DIR, so that the restored database can be renamed into place.
  const scratch = join(dataDir, 'restore.unfinished');
  rmSync(scratch, { recursive: true, force: true });
  mkdirSync(scratch, { mode: 0o700 });
  const journal = join(dataDir, 'restore.files');
  const staged = join(scratch, 'restored');

  async function carryInto(restored: Database) {
    const carryFrom = (folder: string | undefined, name: string) =>
      withCopy(folder, join(scratch, name), subjects, (db) =>
        restored.transaction().execute((trx) => carryOver(db, trx)),
      );
    const source = newer ?? (hadData ? keepIn : undefined);
    try {
      if (source) return { carried: await carryFrom(source, 'newer'), wasNewerRead: true };
    } catch (error) {
      if (!isDamage(error)) throw error;
    }
    return { carried: await carryFrom(undefined, 'empty'), wasNewerRead: false };
  }

  try {
    const { names, replaced, ...outcome } = await withCopy(backup, staged, subjects, async (restored) => {
      const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(restored);
      if (rows[0]?.quick_check !== 'ok') throw new SetupError(`The backup in ${backup} is damaged.`);
      const replaced = hadData ? await keepPresentData(settings, keepIn, subjects) : [];
      return { ...(await carryInto(restored)), replaced, names: await mediaNamesIn(restored, subjects) };
    }).catch((error) => {
      throw isDamage(error) ? new SetupError(`The backup in ${backup} is damaged.`) : error;
    });

    // If this run is killed, the next one still finds the files that neither database names by then.
    appendFileSync(journal, `\n${[...replaced, ...names].join('\n')}`, { flush: true, mode: 0o600 });

    // A file never changes under its name, so adding these does no harm to the present data.
    const media = mediaStoreFor(settings);
    const lacking = await copyMedia(names, mediaStoreFor({ dataDir: backup }), media);
    await (databaseUrl ? loadIntoPostgres(staged, settings, subjects) : swapDatabase(staged, dataDir));

    // No row names these now, so no sweep would ever find them.
    const unused = readFileSync(journal, 'utf8')
      .split('\n')
      .filter((name) => name && !names.has(name));
    await pLimit(FILES_AT_ONCE).map(new Set(unused), media.remove);
    rmSync(journal);
    const missing = [];
    for (const name of lacking) if (!(await media.get(name))) missing.push(name);
    return { ...outcome, hadData, files: names.size - missing.length, missing };
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}
