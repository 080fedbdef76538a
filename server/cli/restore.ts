/** The operator's command: puts a backup in place of a stopped server's data. */
import { existsSync, realpathSync } from 'node:fs';
import { program } from 'commander';
import { count } from '../../src/constants/strings/common';
import { carryOverEndings } from '../accounts/restore';
import { SUBJECTS } from '../app';
import { fromCallersFolder, readSettings, SetupError } from '../settings';
import { newBackupFolder } from '../storage/backup';
import { restoreBackup } from '../storage/restore';
import { databaseIn } from '../storage/storage';
import { carryOverDeletedScores } from '../userScores/store/restore';
import { runOnStorage } from './run';

const HELP = `
Stop the server, and run this with its settings. The data that is replaced is backed up first. Accounts and
users' scores that were deleted since the backup stay deleted, and those who signed out stay signed out.
Where there is no newer data to tell who did, everyone is signed out.

Example:
  npm run restore -- /mnt/backups/piano-monday`;

function dataFolderAt(given: string): string {
  const folder = fromCallersFolder(given);
  if (!existsSync(databaseIn(folder))) throw new SetupError(`${folder} is not a backup: it has no catalogue.sqlite.`);
  if (/\.unfinished-\w{6}$/.test(folder)) throw new SetupError(`${folder} is a backup that was cut short.`);
  return folder;
}

async function restore(given: string, options: { newer?: string; keep?: string }) {
  const settings = readSettings();
  const { dataDir, databaseUrl } = settings;
  const backup = dataFolderAt(given);
  if (!databaseUrl && existsSync(dataDir) && realpathSync(backup) === realpathSync(dataDir)) {
    throw new SetupError("DATA_DIR is the backup itself. Set it to the server's own folder.");
  }
  const newer = options.newer && dataFolderAt(options.newer);
  const keepIn = options.keep ? fromCallersFolder(options.keep) : newBackupFolder(dataDir, '-before-restore');
  const { hadData, wasNewerRead, carried, files, missing } = await restoreBackup(settings, SUBJECTS, {
    backup,
    keepIn,
    newer,
    async carryOver(from, restored) {
      await carryOverDeletedScores(from, restored);
      return carryOverEndings(from, restored);
    },
  });

  console.log(`Restored the database and ${count(files, 'file')} from ${backup}`);
  if (hadData) console.log(`The data that it replaced is in ${keepIn}`);
  console.log(
    wasNewerRead
      ? `Left out ${count(carried.accounts, 'deleted account')} and ${count(carried.tokens, 'ended sign-in')}.`
      : 'No newer data could be read. Everyone must sign in again, and accounts deleted since the backup are back.',
  );
  if (missing[0]) throw new SetupError(`The backup lacks ${count(missing.length, 'file')}, such as ${missing[0]}.`);
}

void runOnStorage(
  program
    .name('npm run restore --')
    .description("Puts a backup in place of the server's data, in DATA_DIR or in DATABASE_URL and S3_BUCKET.")
    .argument('<folder>', 'the backup, which is only read')
    .option('--newer <folder>', 'the DATA_DIR or backup that knows of later deletions; by default the data replaced')
    .option('--keep <folder>', 'where to back up the data replaced; by default DATA_DIR-backups/TIME-before-restore')
    .addHelpText('after', HELP)
    .action(restore),
);
