/** The operator's command: copies a DATA_DIR into PostgreSQL, an object store or both. */
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { SUBJECTS } from '../app';
import { readSettings, SetupError } from '../settings';
import { copyMedia, copyRows, mediaNamesIn, tablesOf } from '../storage/copy';
import { objectStore } from '../storage/objectStore';
import { databaseIn, openStorage } from '../storage/storage';
import { migrationsOf } from '../storage/subjectData';
import { runOnStorage } from './run';

async function moveData() {
  const { dataDir, databaseUrl, bucket } = readSettings();
  if (!databaseUrl && !bucket)
    throw new SetupError('Set DATABASE_URL, the S3_ settings or both to say where the data go.');
  if (!existsSync(databaseIn(dataDir))) throw new SetupError(`DATA_DIR ${dataDir} holds no catalogue.`);
  const from = await openStorage({ dataDir }, SUBJECTS);
  const to = databaseUrl ? await openStorage({ dataDir, databaseUrl }, SUBJECTS) : undefined;

  if (bucket) {
    const names = await mediaNamesIn(from.db, SUBJECTS);
    const missing = await copyMedia(names, from.media, objectStore(bucket));
    if (missing[0]) throw new SetupError(`${missing.length} files are missing from DATA_DIR, such as ${missing[0]}.`);
    console.log(`Copied ${names.size} files to ${bucket.url}.`);
  }
  if (to) {
    const rows = await copyRows(from.db, to.db, await tablesOf(migrationsOf(SUBJECTS)));
    console.log(`Copied ${rows} rows to PostgreSQL.`);
  }
  console.log('Start the server with the same settings. Nothing was deleted from DATA_DIR.');
  await Promise.all([from.db.destroy(), to?.db.destroy()]);
}

void runOnStorage(
  program
    .name('npm run move-data')
    .description(
      'Copies the catalogue and the accounts in DATA_DIR to DATABASE_URL and S3_BUCKET. Stop the server first.',
    )
    .action(moveData),
);
