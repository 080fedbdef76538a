/** Where the server keeps things: SQLite and files in DATA_DIR, unless the settings name PostgreSQL or a bucket. */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError, type Settings } from '../settings';
import type { Engine } from './database';
import { claimFolder, DiskReserve } from './dataFolder';
import { folderMediaStore, type MediaStore } from './mediaStore';
import { objectStore } from './objectStore';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';
import { migrationsOf, type SubjectData } from './subjectData';

export type StorageSettings = Pick<Settings, 'dataDir' | 'databaseUrl' | 'bucket'>;

export interface Storage extends Engine {
  media: MediaStore;
  /** Only a database in DATA_DIR has one. */
  reserve?: DiskReserve;
}

export const databaseIn = (dataDir: string) => join(dataDir, 'catalogue.sqlite');

export const mediaStoreFor = ({ dataDir, bucket }: StorageSettings) =>
  bucket ? objectStore(bucket) : folderMediaStore(join(dataDir, 'media'));

/** Claims nothing and upgrades nothing, so it is safe beside a running server. */
export function connectStorage(settings: StorageSettings): Storage {
  const { dataDir, databaseUrl } = settings;
  const engine = databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(databaseIn(dataDir));
  return { ...engine, media: mediaStoreFor(settings) };
}

/** Turns a failure into a message that names the setting at fault. */
async function opening<Result>(setting: string, step: () => Promise<Result>): Promise<Result> {
  return step().catch((error: NodeJS.ErrnoException) => {
    if (error instanceof SetupError) throw error;
    const cause = error.cause instanceof Error ? error.cause : error;
    throw new SetupError(`${setting} cannot be opened: ${cause.message || error.code}`);
  });
}

/** Makes the storage ready for a server: claimed, up to date and known to answer. */
export async function openStorage(settings: StorageSettings, subjects: SubjectData[]): Promise<Storage> {
  const { dataDir, databaseUrl, bucket } = settings;
  async function upgraded() {
    const storage = connectStorage(settings);
    await storage.migrate(migrationsOf(subjects)).catch(async (error) => {
      await storage.db.destroy();
      throw error;
    });
    return storage;
  }

  if (bucket) await opening(`S3_BUCKET at ${bucket.url}`, () => objectStore(bucket).get('probe'));
  await opening(`DATA_DIR ${dataDir}`, async () => mkdirSync(dataDir, { recursive: true, mode: 0o700 }));
  if (databaseUrl) return opening('DATABASE_URL', upgraded);
  return opening(`DATA_DIR ${dataDir}`, async () => {
    const reserve = new DiskReserve(dataDir);
    claimFolder(dataDir);
    const storage = await reserve.spendOn(upgraded);
    reserve.fill();
    return { ...storage, reserve };
  });
}
