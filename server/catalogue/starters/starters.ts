import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Catalogue } from '../catalogue';
import { DEFAULT_DETAILS } from '../publishing/details';
import { findScoreFiles, type ScoreFile } from '../publishing/scoreFiles';
import { Refusal } from '../../refusal';
import { SetupError } from '../../settings';

/** Fills an empty catalogue, once. What a start leaves out, or is stopped before, the next one tries again. */
export async function publishStarters(catalogue: Catalogue, folder: string) {
  const { store, index } = catalogue;
  if (await store.hasReached('starters-done')) return;
  if (index.size > 0 && !(await store.hasReached('starters-begun'))) return;

  const { files, faults } = findScoreFiles([folder]);
  if (faults[0]) throw new SetupError(`STARTER_DIR: ${faults[0].path}: ${faults[0].message}`);
  if (files.length === 0) return;

  async function publish({ path, details = DEFAULT_DETAILS }: ScoreFile) {
    const bytes = await readFile(path).catch((error: Error) => {
      throw new SetupError(`STARTER_DIR: ${error.message}`);
    });
    try {
      await catalogue.publishIfNew({ bytes, fileName: basename(path), details });
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(`Starter score ${basename(path)} was left out: ${error.message}`);
      return false;
    }
  }

  console.log(`Publishing ${files.length} starter scores.`);
  await store.reach('starters-begun');
  const outcomes = await Promise.all(files.map(publish));
  if (outcomes.every(Boolean)) await store.reach('starters-done');
}
