/** The editor's command: sends score files to a running server. */
import { hash } from 'node:crypto';
import { realpath } from 'node:fs/promises';
import { relative } from 'node:path';
import { program } from 'commander';
import pLimit from 'p-limit';
import { CATEGORIES } from '../../src/constants/catalogue';
import { oneLine } from '../../src/lib/text';
import { parseFields } from '../fields';
import { DEFAULT_DETAILS, detailsSchema, REQUIRED_FIELDS, type Details } from '../catalogue/publishing/details';
import type { Receipt } from '../catalogue/publishing/receipt';
import { findScoreFiles, type ScoreFile } from '../catalogue/publishing/scoreFiles';
import { fromCallersFolder, SetupError } from '../settings';
import { correctScore, findTarget, sendScore } from './adminClient';
import { startProgress } from './progress';

const FILES_AT_ONCE = 3;

const HELP = `
Options override a folder's catalogue.json, which overrides what the file says.
A rerun keeps what you have changed or withdrawn since, unless you give --overwrite.
The token is ADMIN_TOKEN, or for a server on this machine the one kept in DATA_DIR.

Example:
  npm run publish-scores -- ~/scores --category etude --difficulty 2 --licence "CC0 1.0"`;

const shown = (path: string) => relative(fromCallersFolder('.'), path) || '.';

interface Options {
  server?: string;
  id?: string;
  overwrite?: boolean;
}

/** A hash of the path, so that the server can match files by path without learning it. */
const originOf = async (path: string) => hash('sha256', (await realpath(path)).normalize());

const notesOn = ({ id, title, composer, withdrawn, kept, replaced, warnings }: Receipt) => [
  `"${title}" by ${composer}`,
  `id: ${id}`,
  ...(withdrawn ? ['It was withdrawn, and stays so. --overwrite publishes it again.'] : []),
  ...(kept.length > 0 ? [`Kept the editor's own ${kept.join(', ')}. --overwrite replaces that.`] : []),
  ...Object.entries(replaced).map(([field, value]) => `Replaced the ${field}, which was ${JSON.stringify(value)}.`),
  ...warnings.map((text) => `warning: ${text}`),
];

async function publishScores(paths: string[], { server, id, overwrite, ...options }: Options) {
  const flags = parseFields(detailsSchema.partial(), options, 'bad_option');
  const { files, faults } = findScoreFiles(paths.map(fromCallersFolder));
  if (files.length + faults.length === 0) throw new SetupError('No .musicxml, .xml or .mxl file was found.');
  const forOneFile = (id && '--id') || (flags.title && '--title');
  if (forOneFile && files.length > 1)
    throw new SetupError(`${forOneFile} is for one file, and ${files.length} were found.`);
  const target = findTarget(server);

  const guessedFor = (details?: Details) => REQUIRED_FIELDS.filter((field) => !details && !flags[field]);
  const guesses = [...new Set(files.flatMap((file) => guessedFor(file.details)))];
  if (guesses.length > 0 && !id) {
    const values = guesses.map((field) => `${field} ${JSON.stringify(DEFAULT_DETAILS[field])}`);
    console.log(`New scores that no catalogue.json describes get ${values.join(', ')}. See --help to choose.`);
  }

  const progress = startProgress(files.length + faults.length);
  const counts = { published: 0, updated: 0, withdrawn: 0, failed: 0 };
  let halt: SetupError | undefined;

  function report(outcome: keyof typeof counts, path: string, notes: string[]) {
    counts[outcome]++;
    progress.report(outcome, shown(path), notes);
  }

  async function submit({ path, details }: ScoreFile) {
    const origin = await originOf(path);
    if (id) return correctScore(target, id, path, { ...flags, origin });
    const unlessEdited = Object.keys(details ?? {}).filter((field) => !(field in flags));
    const precedence = { onlyIfNew: guessedFor(details), unlessEdited, overwrite };
    return sendScore(target, path, { ...DEFAULT_DETAILS, ...details, ...flags, origin, ...precedence });
  }

  async function send(file: ScoreFile) {
    if (halt) return;
    const { path } = file;
    try {
      const receipt = await submit(file);
      report(receipt.withdrawn ? 'withdrawn' : receipt.created ? 'published' : 'updated', path, notesOn(receipt));
    } catch (error) {
      if (error instanceof SetupError) halt = error;
      else report('failed', path, [(error as Error).message]);
    }
  }

  for (const { path, message } of faults) report('failed', path, [message]);
  await pLimit(FILES_AT_ONCE).map(files, send);
  progress.stop();

  const { published, updated, withdrawn, failed } = counts;
  const unsent = files.length + faults.length - published - updated - withdrawn - failed;
  const others = `${withdrawn ? `, ${withdrawn} left withdrawn` : ''}${unsent ? `, ${unsent} not sent` : ''}`;
  console.log(`${published} published, ${updated} updated, ${failed} failed${others}.`);
  if (halt) throw halt;
  if (failed > 0) process.exitCode = 1;
}

program
  .name('npm run publish-scores --')
  .description(
    'Publishes MusicXML scores to a running catalogue server. Sending a file again, corrected or not, updates its score.',
  )
  .argument('<path...>', '.musicxml, .xml or .mxl files, or folders to search for them')
  .option('--category <name>', CATEGORIES.join(', '))
  .option('--difficulty <1-5>', '1 is the easiest')
  .option('--licence <text>', 'the terms on which the scores may be shown')
  .option('--source <text>', 'where the scores came from')
  .option('--source-url <address>', 'a link to that source')
  .option('--typesetter <text>', 'who made the edition')
  .option('--title <text>', 'for a single file')
  .option('--composer <text>', "in place of the file's")
  .option('--arranger <text>', "in place of the file's")
  .option('--opus <text>', "in place of the file's")
  .option('--key <text>', "in place of the file's")
  .option('--tags <list>', 'words to be found by, with commas between them')
  .option('--set <text>', 'the work or book that the scores belong to')
  .option('--set-position <number>', 'the place in that set, from 1')
  .option('--note <text>', 'a sentence for the reader')
  .option('--popularity <0-100>', 'lists lead with the highest')
  .option('--vip', 'for members; others get the preview')
  .option('--no-vip', 'free for all')
  .option('--bpm <number>', 'the opening tempo, in quarter notes a minute')
  .option('--id <id>', 'the score that a single file corrects, if it has also been moved or renamed')
  .option('--overwrite', "replace the editor's later changes, and publish withdrawn scores again")
  .option('--server <address>', 'by default from HOST and PORT: http://127.0.0.1:8080')
  .addHelpText('after', HELP)
  .showHelpAfterError()
  .action(publishScores)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message.split('\n').map(oneLine).join('\n'));
    process.exitCode = 1;
  });
