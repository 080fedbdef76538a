/** The operator's command: copies the database and the media, while the server runs, into a new DATA_DIR. */
import { program } from 'commander';
import { count } from '../../src/constants/strings/common';
import { SUBJECTS } from '../app';
import { fromCallersFolder, readSettings, SetupError } from '../settings';
import { holdsData, newBackupFolder, writeBackup } from '../storage/backup';
import { runOnStorage } from './run';

const HELP = `
The backup is a whole DATA_DIR. "npm run restore" puts it back.

Example:
  npm run backup -- /mnt/backups/piano-monday`;

async function backUp(given?: string) {
  const settings = readSettings();
  const { dataDir, databaseUrl } = settings;
  if (!(await holdsData(settings))) {
    throw new SetupError(`${databaseUrl ? 'DATABASE_URL' : `DATA_DIR ${dataDir}`} holds nothing to back up.`);
  }
  const folder = given ? fromCallersFolder(given) : newBackupFolder(dataDir);
  const { names, missing } = await writeBackup(settings, folder, SUBJECTS);

  console.log(`Backed up the database and ${count(names.size - missing.length, 'file')} to ${folder}`);
  if (missing[0]) {
    throw new SetupError(
      `It lacks ${count(missing.length, 'file')} that the media store no longer has, such as ${missing[0]}.`,
    );
  }
}

void runOnStorage(
  program
    .name('npm run backup --')
    .description('Backs up the catalogue and the accounts. It is safe while the server runs and people write.')
    .argument('[folder]', 'a new or empty folder; by default DATA_DIR-backups/TIME, beside DATA_DIR')
    .addHelpText('after', HELP)
    .action(backUp),
);
