/** The operator's command: copies the database and the media, while the server runs, into a new DATA_DIR. */
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { program } from 'commander';
import { sql } from 'kysely';
import { count } from '../../src/constants/strings/common';
import { SUBJECTS } from '../app';
import { timeNow } from '../time';
import { fromCallersFolder, readSettings, SetupError } from '../settings';
import { copyMedia, copyStorage } from '../storage/copy';
import { connectStorage, type StorageSettings } from '../storage/storage';
import { migrationsOf } from '../storage/subjectData';

const HELP = `
The backup is a whole DATA_DIR. To restore it, stop the server, and start it with DATA_DIR set to a copy of the backup.

Example:
  npm run backup -- /mnt/backups/piano-monday`;

const databaseIn = (dataDir: string) => join(dataDir, 'catalogue.sqlite');

async function copyInto(dataDir: string, settings: StorageSettings) {
  const from = connectStorage(settings);
  // SQLite copies one moment of itself, whichever release wrote it, and holds up no writer.
  if (!settings.databaseUrl) await sql`vacuum into ${databaseIn(dataDir)}`.execute(from.db);
  const to = connectStorage({ dataDir });
  if (settings.databaseUrl) await to.migrate(migrationsOf(SUBJECTS));
  const copied = await (settings.databaseUrl
    ? copyStorage(from, to, SUBJECTS)
    : copyMedia(to.db, from.media, to.media, SUBJECTS));
  await Promise.all([from.db.destroy(), to.db.destroy()]);
  return copied;
}

async function backUp(given?: string) {
  const settings = readSettings();
  const folder = given ? fromCallersFolder(given) : join(settings.dataDir, 'backups', timeNow().replaceAll(':', '-'));
  if (!settings.databaseUrl && !existsSync(databaseIn(settings.dataDir))) {
    throw new SetupError(`DATA_DIR ${settings.dataDir} holds nothing to back up.`);
  }
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new SetupError(`${folder} is not empty. Name a new folder.`);

  // Named only when it is whole, so that one which was cut short is never taken for a backup.
  mkdirSync(dirname(folder), { recursive: true });
  const draft = mkdtempSync(`${folder}.unfinished-`);
  process.on('exit', () => rmSync(draft, { recursive: true, force: true }));
  const { files, missing } = await copyInto(draft, settings);
  renameSync(draft, folder);

  console.log(`Backed up the database and ${count(files, 'file')} to ${folder}`);
  if (missing[0])
    throw new SetupError(
      `It lacks ${count(missing.length, 'file')} that the media store no longer has, such as ${missing[0]}.`,
    );
}

program
  .name('npm run backup --')
  .description('Backs up the catalogue and the accounts. It is safe while the server runs and people write.')
  .argument('[folder]', 'a new or empty folder; by default DATA_DIR/backups/TIME')
  .addHelpText('after', HELP)
  .showHelpAfterError()
  .action(backUp)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
