/** The operator's command: copies a DATA_DIR into PostgreSQL, an object store or both. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { SUBJECTS } from '../app';
import { readSettings, SetupError } from '../settings';
import { copyMedia, copyRows } from '../storage/copy';
import { objectStore } from '../storage/objectStore';
import { openStorage } from '../storage/storage';

async function moveData() {
  const { dataDir, databaseUrl, bucket } = readSettings();
  if (!databaseUrl && !bucket)
    throw new SetupError('Set DATABASE_URL, the S3_ settings or both to say where the data go.');
  if (!existsSync(join(dataDir, 'catalogue.sqlite'))) throw new SetupError(`DATA_DIR ${dataDir} holds no catalogue.`);
  const from = await openStorage({ dataDir }, SUBJECTS);
  const to = databaseUrl ? await openStorage({ dataDir, databaseUrl }, SUBJECTS) : undefined;

  if (bucket) {
    const { files, missing } = await copyMedia(from.db, from.media, objectStore(bucket), SUBJECTS);
    if (missing[0]) throw new SetupError(`${missing.length} files are missing from DATA_DIR, such as ${missing[0]}.`);
    console.log(`Copied ${files} files to ${bucket.url}.`);
  }
  if (to) console.log(`Copied ${await copyRows(from.db, to.db, SUBJECTS)} rows to PostgreSQL.`);
  console.log('Start the server with the same settings. Nothing was deleted from DATA_DIR.');
  await Promise.all([from.db.destroy(), to?.db.destroy()]);
}

program
  .name('npm run move-data')
  .description(
    'Copies the catalogue and the accounts in DATA_DIR to DATABASE_URL and S3_BUCKET. Stop the server first.',
  )
  .action(moveData)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message);
    process.exit(1);
  });
