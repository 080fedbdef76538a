/** The editor's command: sends score files to a running server. */
import { relative } from 'node:path';
import { program } from 'commander';
import pLimit from 'p-limit';
import { CATEGORIES } from '../../src/constants/catalogue';
import { parseFields, tidy } from '../fields';
import { DEFAULT_DETAILS, detailsSchema, REQUIRED_FIELDS, type Details } from '../catalogue/publishing/details';
import { findScoreFiles, type ScoreFile } from '../catalogue/publishing/scoreFiles';
import { fromCallersFolder, SetupError } from '../settings';
import { findTarget, sendScore } from './adminClient';
import { startProgress } from './progress';

const FILES_AT_ONCE = 3;

const HELP = `
Options override a folder's catalogue.json, which overrides what the file says.
The token is ADMIN_TOKEN, or for a server on this machine the one kept in DATA_DIR.

Example:
  npm run publish-scores -- ~/scores --category etude --difficulty 2 --licence "CC0 1.0"`;

const shown = (path: string) => relative(fromCallersFolder('.'), path) || '.';

async function publishScores(paths: string[], { server, ...options }: Record<string, string | undefined>) {
  const flags = parseFields(detailsSchema.partial(), options, 'bad_option');
  const { files, faults } = findScoreFiles(paths.map(fromCallersFolder));
  if (files.length + faults.length === 0) throw new SetupError('No .musicxml, .xml or .mxl file was found.');
  if (flags.title && files.length > 1) throw new SetupError(`--title is for one file, and ${files.length} were found.`);
  const target = findTarget(server);

  const guessedFor = (details?: Details) => REQUIRED_FIELDS.filter((field) => !details && !flags[field]);
  const guesses = [...new Set(files.flatMap((file) => guessedFor(file.details)))];
  if (guesses.length > 0) {
    const values = guesses.map((field) => `${field} ${JSON.stringify(DEFAULT_DETAILS[field])}`);
    console.log(`New scores that no catalogue.json describes get ${values.join(', ')}. See --help to choose.`);
  }

  const progress = startProgress(files.length + faults.length);
  const counts = { published: 0, updated: 0, failed: 0 };
  let halt: SetupError | undefined;

  function report(outcome: keyof typeof counts, path: string, notes: string[]) {
    counts[outcome]++;
    progress.report(outcome, shown(path), notes);
  }

  async function send({ path, details }: ScoreFile) {
    if (halt) return;
    try {
      const fields = { ...DEFAULT_DETAILS, ...details, ...flags, onlyIfNew: guessedFor(details).join() };
      const { id, created, warnings } = await sendScore(target, path, fields);
      report(created ? 'published' : 'updated', path, [`id: ${id}`, ...warnings.map((text) => `warning: ${text}`)]);
    } catch (error) {
      if (error instanceof SetupError) halt = error;
      else report('failed', path, [(error as Error).message]);
    }
  }

  for (const { path, message } of faults) report('failed', path, [message]);
  await pLimit(FILES_AT_ONCE).map(files, send);
  progress.stop();

  const { published, updated, failed } = counts;
  const unsent = files.length + faults.length - published - updated - failed;
  console.log(`${published} published, ${updated} updated, ${failed} failed${unsent ? `, ${unsent} not sent` : ''}.`);
  if (halt) throw halt;
  if (failed > 0) process.exitCode = 1;
}

program
  .name('npm run publish-scores --')
  .description('Publishes MusicXML scores to a running catalogue server. Sending a file again updates its score.')
  .argument('<path...>', '.musicxml, .xml or .mxl files, or folders to search for them')
  .option('--category <name>', CATEGORIES.join(', '))
  .option('--difficulty <1-5>', '1 is the easiest')
  .option('--licence <text>', 'the terms on which the scores may be shown')
  .option('--source <text>', 'where the scores came from')
  .option('--title <text>', 'for a single file')
  .option('--composer <text>', "in place of the file's")
  .option('--arranger <text>', "in place of the file's")
  .option('--bpm <number>', 'the opening tempo, in quarter notes a minute')
  .option('--server <address>', 'by default from HOST and PORT: http://127.0.0.1:8080')
  .addHelpText('after', HELP)
  .showHelpAfterError()
  .action(publishScores)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message.split('\n').map(tidy).join('\n'));
    process.exitCode = 1;
  });
