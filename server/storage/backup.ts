/** A backup is a whole DATA_DIR, whichever storage it was taken from, in the schema of the release that wrote the data. */
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { SetupError } from '../settings';
import { timeNow } from '../time';
import { copyMedia, copyRows, mediaNamesIn, tablesOf } from './copy';
import { migrationsRunOn, type Database } from './database';
import { syncFolder, type MediaStore } from './mediaStore';
import { connectStorage, databaseIn, mediaStoreFor, type StorageSettings } from './storage';
import { migrationsOf, type SubjectData } from './subjectData';

export interface Backup {
  /** Every file that its database names. */
  names: Set<string>;
  /** Those of them that the media store had lost. */
  missing: string[];
}

/** Beside DATA_DIR and not in it, so that deleting or replacing that folder spares its backups. */
export const newBackupFolder = (dataDir: string, suffix = '') =>
  join(`${dataDir}-backups`, timeNow().replaceAll(':', '-') + suffix);

/** Fills a draft and names it only when it is whole, so that one which was cut short is never taken for a backup. */
export async function writeFolder<Result>(folder: string, fill: (draft: string) => Promise<Result>): Promise<Result> {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new SetupError(`${folder} is not empty. Name a new folder.`);
  }
  mkdirSync(dirname(folder), { recursive: true });
  const draft = mkdtempSync(`${folder}.unfinished-`);
  try {
    const result = await fill(draft);
    renameSync(draft, folder);
    await syncFolder(dirname(folder));
    return result;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

async function copyPostgres(from: Database, dataDir: string, subjects: SubjectData[]) {
  const migrations = await migrationsRunOn(from, migrationsOf(subjects));
  const to = connectStorage({ dataDir });
  try {
    await to.migrate(migrations);
    // A write-ahead log would hold a second copy of every row until the one transaction ends.
    await sql`pragma journal_mode = delete`.execute(to.db);
    await copyRows(from, to.db, await tablesOf(migrations));
  } finally {
    await to.db.destroy();
  }
}

async function copyFiles(from: MediaStore, dataDir: string, subjects: SubjectData[]): Promise<Backup> {
  const { db, media } = connectStorage({ dataDir });
  const names = await mediaNamesIn(db, subjects).finally(() => db.destroy());
  return { names, missing: await copyMedia(names, from, media) };
}

/** Copies one moment of the database, then the files which that moment names. It holds up no writer. */
export const writeBackup = (settings: StorageSettings, folder: string, subjects: SubjectData[]) =>
  writeFolder(folder, async (draft) => {
    const { db, snapshot } = connectStorage(settings);
    const copying = settings.databaseUrl
      ? snapshot((moment) => copyPostgres(moment, draft, subjects))
      : sql`vacuum into ${databaseIn(draft)}`.execute(db);
    await copying.finally(() => db.destroy());
    return copyFiles(mediaStoreFor(settings), draft, subjects);
  });

/** Whether any server has ever started on this storage. */
export async function holdsData(settings: StorageSettings): Promise<boolean> {
  if (!settings.databaseUrl) return existsSync(databaseIn(settings.dataDir));
  const { db } = connectStorage(settings);
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true }).finally(() => db.destroy());
  return tables.some(({ name }) => name === 'kysely_migration');
}
