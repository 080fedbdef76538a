/** The editor's command: brings the open editions into a running server. */
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { program } from 'commander';
import pLimit from 'p-limit';
import { EDITIONS_FOLDER, hasEveryWord, readEditions, refOf, type Edition } from '../importer/editions';
import { DEFAULT_CACHE, importEdition } from '../importer/importEdition';
import { createInterpreter } from '../importer/lilypond/interpret';
import { requirePrograms } from '../importer/programs';
import { Rejection } from '../importer/rejection';
import { GITHUB, openRepositories } from '../importer/repositories';
import { fromCallersFolder, SetupError } from '../settings';
import { findTarget, listScores, sendScore } from './adminClient';
import { startProgress } from './progress';

type Options = Partial<Record<'only' | 'from' | 'server' | 'cache' | 'editions', string>>;

const HELP = `
It needs git, LilyPond 2.24 and a running server. It can be stopped, and goes on from there when run again.

Example:
  npm run import-scores -- --only "chopin nocturne"`;

const nameOf = ({ title, composer }: Edition) => `${title}, by ${composer}`;

function summarise(rejects: Map<Edition, Rejection>): void {
  for (const [cause, pieces] of Map.groupBy(rejects, ([, rejection]) => rejection.cause)) {
    console.log([`Rejected, ${cause}: ${pieces.length}`, ...pieces.map(([edition]) => nameOf(edition))].join('\n    '));
  }
}

async function importScores({ only = '', from, server, ...folders }: Options) {
  await requirePrograms();
  const cache = fromCallersFolder(folders.cache ?? DEFAULT_CACHE);
  const list = readEditions(fromCallersFolder(folders.editions ?? EDITIONS_FOLDER));
  const chosen = list.filter((edition) => hasEveryWord(edition, only));
  if (chosen.length === 0) throw new SetupError(`No piece's title, composer or opus has every word of "${only}".`);

  const target = findTarget(server);
  const known = new Set((await listScores(target)).map(({ ref }) => ref));
  // What is missing comes first. The rest is then sent again in case the list has changed, which costs little.
  chosen.sort((a, b) => Number(known.has(refOf(a))) - Number(known.has(refOf(b))));

  const read = from ? openRepositories(fromCallersFolder(from)) : openRepositories(join(cache, 'git'), GITHUB);
  const interpret = createInterpreter(read, cache);
  const publish = sendScore.bind(null, target);
  const progress = startProgress(chosen.length);
  const counts = { published: 0, refreshed: 0 };
  const rejects = new Map<Edition, Rejection>();
  let halt: Error | undefined;

  await pLimit(availableParallelism()).map(chosen, async (edition) => {
    if (halt) return;
    try {
      const { created } = await importEdition(edition, interpret, publish, cache);
      const outcome = created ? 'published' : 'refreshed';
      counts[outcome]++;
      progress.report(outcome, nameOf(edition), []);
    } catch (error) {
      if (error instanceof SetupError) halt = error;
      else {
        const rejection = error instanceof Rejection ? error : new Rejection('other', (error as Error).message);
        rejects.set(edition, rejection);
        progress.report('rejected', nameOf(edition), [`${rejection.cause}: ${rejection.message}`]);
      }
    }
  });
  progress.stop();

  summarise(rejects);
  const untried = chosen.length - counts.published - counts.refreshed - rejects.size;
  const total = `${counts.published} published, ${counts.refreshed} refreshed, ${rejects.size} rejected`;
  console.log(`${total}${untried ? `, ${untried} not tried` : ''}.`);
  if (halt) throw halt;
  // The gate rejects a few pieces in every full run. That is no failure of the command.
  const mayPassLater = [...rejects.values()].some(({ cause }) => ['source unavailable', 'other'].includes(cause));
  if (mayPassLater || rejects.size === chosen.length) process.exitCode = 1;
}

program
  .name('npm run import-scores --')
  .description('Converts the open editions listed in catalogue/editions/, and publishes them to a running server.')
  .option('--only <text>', 'the pieces whose title, composer or opus has every word')
  .option('--from <folder>', 'git copies as OWNER+NAME/repo, in place of GitHub')
  .option('--server <address>', 'by default from HOST and PORT: http://127.0.0.1:8080')
  .option('--cache <folder>', 'where downloads and conversions are kept; by default .import-cache')
  .option('--editions <folder>', 'another list of pieces, laid out like catalogue/editions')
  .addHelpText('after', HELP)
  .showHelpAfterError()
  .action(importScores)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
