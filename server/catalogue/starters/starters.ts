/** Gives a catalogue the scores in STARTER_DIR, and later their corrections. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, relative, sep } from 'node:path';
import pLimit from 'p-limit';
import { Refusal } from '../../refusal';
import { SetupError } from '../../settings';
import type { Database } from '../../storage/database';
import { DEFAULT_DETAILS, FIELDS, REQUIRED_FIELDS } from '../publishing/details';
import type { Publisher } from '../publishing/publisher';
import { findScoreFiles, type ScoreFile } from '../publishing/scoreFiles';
import { idByKey, latestRevision } from '../store/scoreQueries';
import { adoptStarters } from '../migrations/adoptStarters';
import { givenStarters, hasReached, noteStarter, reach, starterRef } from './records';

/**
 * `filling` until every starter has been tried once, then `following` their changes. `none` if an editor published
 * first.
 */
export async function starterStage(db: Database): Promise<'filling' | 'following' | 'none'> {
  const anyScore = await db.selectFrom('scores').select('id').limit(1).executeTakeFirst();
  const isUsed = anyScore !== undefined || (await latestRevision(db)) > 0;
  const isDone = await hasReached(db, 'starters-done');
  if (await hasReached(db, 'starters-begun')) return isDone ? 'following' : 'filling';
  return isUsed || isDone ? 'none' : 'filling';
}

async function readStarter(folder: string, { path, details }: ScoreFile) {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new SetupError(`STARTER_DIR: ${error.message}`);
  });
  const ref = starterRef(relative(folder, path).replaceAll(sep, '/'));
  const hash = createHash('sha256')
    .update(bytes)
    .update(JSON.stringify(details ?? {}))
    .digest('hex');
  return { ref, hash, details, upload: { bytes, fileName: basename(path) } };
}

type Starter = Awaited<ReturnType<typeof readStarter>>;

/**
 * Publishes the starters that are new or have changed, the best known first. The editor's changes, withdrawals and
 * purges stand. What one start leaves out, or is stopped before, the next tries again.
 */
export async function publishStarters(db: Database, publisher: Publisher, folder: string, atOnce: number) {
  const { files, faults } = findScoreFiles([folder]);
  if (faults[0]) throw new SetupError(`STARTER_DIR: ${faults[0].path}: ${faults[0].message}`);
  if (files.length === 0) return;
  const starters = await pLimit(1).map(files, (file) => readStarter(folder, file));
  await reach(db, 'starters-begun');
  await adoptStarters(
    db,
    publisher.store,
    folder,
    starters.map(({ ref }) => ref),
  );

  const given = await givenStarters(db);
  async function publish({ ref, hash, details, upload }: Starter) {
    const isPurged = given.has(ref) && !(await idByKey(db, { kind: 'ref', value: ref }));
    const precedence = { unlessEdited: FIELDS, onlyIfNew: details ? [] : [...REQUIRED_FIELDS] };
    try {
      if (!isPurged) await publisher.publish({ ref, upload, details: details ?? DEFAULT_DETAILS, ...precedence });
      await noteStarter(db, ref, hash);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(`Starter score ${upload.fileName} was left out: ${error.message}`);
    }
  }

  const popularity = ({ details }: Starter) => details?.popularity ?? 0;
  const due = starters.filter(({ ref, hash }) => given.get(ref) !== hash).sort((a, b) => popularity(b) - popularity(a));
  if (due.length > 0) console.log(`Publishing ${due.length} starter scores.`);
  await pLimit(atOnce).map(due, publish);
  await reach(db, 'starters-done');
}
