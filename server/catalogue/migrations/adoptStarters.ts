/**
 * Release 0.1.0 kept no note of which scores were starters, and erased those that were withdrawn. A record in the
 * starter folder of what it published tells them from new starters, and their details from the editor's.
 */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../../storage/database';
import type { Choices } from '../publishing/choices';
import { findScore } from '../store/scoreQueries';
import type { ScoreStore } from '../store/scoreStore';
import { hasReached, noteStarter, starterRef } from '../starters/records';

const RECORD = 'released-0.1.0.json';
const RELEASED_FIELDS = [
  'title',
  'composer',
  'arranger',
  'category',
  'difficulty',
  'licence',
  'source',
  'bpm',
] as const;

type Released = { file: string; id: string } & Partial<Record<(typeof RELEASED_FIELDS)[number], unknown>>;

function withAuthors(choices: Choices, released: Released): Choices {
  const adopted: Choices = {
    ...choices,
    file: choices.file && { ...choices.file, byEditor: choices.file.value !== released.id },
  };
  for (const field of RELEASED_FIELDS) {
    const [value, original] = [choices[field]?.value ?? null, released[field] ?? null];
    adopted[field] = { value, byEditor: value !== original, earlier: value === original ? [] : [original] };
  }
  return adopted;
}

/** `refs` are those of the folder's files. With no record, each may be one that was withdrawn, so none is added. */
export async function adoptStarters(db: Database, store: ScoreStore, folder: string, refs: string[]) {
  if (!(await hasReached(db, 'starters-unadopted'))) return;
  const record = join(folder, RECORD);
  const released: Released[] | undefined = existsSync(record) ? JSON.parse(readFileSync(record, 'utf8')) : undefined;

  async function adopt(starter: Released): Promise<void> {
    const known = await findScore(db, starter.id);
    if (!known) return;
    const score = { ...known, choices: withAuthors(known.choices, starter) };
    const keys = [{ kind: 'ref' as const, value: starterRef(starter.file) }];
    if (!(await store.save({ score, basedOn: known.revision, keys }))) return adopt(starter);
  }
  for (const starter of released ?? []) await adopt(starter);

  // A withdrawal set this milestone too. Without it, a missing starter is one that 0.1.0 never got to.
  if (await hasReached(db, 'starters-done')) {
    for (const ref of released?.map(({ file }) => starterRef(file)) ?? refs) await noteStarter(db, ref, '');
  }
  await db.deleteFrom('milestones').where('name', '=', 'starters-unadopted').execute();
}
