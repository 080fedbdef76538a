/** Finds score files on disk, with what their folders' manifests say of them. */
import { existsSync, readdirSync, readFileSync, realpathSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { z } from 'zod';
import { orRequired, parseFields } from '../../fields';
import { detailsSchema, type Details } from './details';

const MANIFEST = 'catalogue.json';
const SCORE_FILE = /\.(musicxml|xml|mxl)$/i;

const entrySchema = z.strictObject(
  { ...detailsSchema.shape, file: z.string(orRequired('must be text')) },
  'must be an object',
);

export interface ScoreFile {
  path: string;
  /** From a manifest, if one lists the file. */
  details?: Details;
}

/** A path that could not be looked into. A folder with a faulty manifest is left out whole. */
export interface Fault {
  path: string;
  message: string;
}

/** macOS may store an accent apart from its letter where a manifest has them joined. */
const keyOf = (path: string) => path.normalize();

function readManifest(folder: string): ScoreFile[] {
  const manifest = join(folder, MANIFEST);
  if (!existsSync(manifest)) return [];
  let place = MANIFEST;
  try {
    const entries: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(manifest)));
    if (!Array.isArray(entries)) throw new Error('It must hold an array.');
    return entries.map((entry, at) => {
      place = `${MANIFEST}, entry ${at + 1}`;
      const { file, ...details } = parseFields(entrySchema, entry, 'bad_manifest');
      return { path: resolve(folder, file), details };
    });
  } catch (error) {
    throw new Error(`${place}: ${(error as Error).message}`, { cause: error });
  }
}

/** Each file once. A folder gives all the scores under it and all that its manifests list, even if those are missing. */
export function findScoreFiles(paths: string[]): { files: ScoreFile[]; faults: Fault[] } {
  const files = new Map<string, ScoreFile>();
  const faults: Fault[] = [];
  const visited = new Set<string>();

  const add = ({ path, details }: ScoreFile) =>
    files.set(keyOf(path), { path, details: details ?? files.get(keyOf(path))?.details });

  function addFolder(folder: string) {
    if (visited.has(realpathSync(folder))) return;
    visited.add(realpathSync(folder));
    readManifest(folder).forEach(add);
    for (const name of readdirSync(folder).sort()) {
      if (name.startsWith('.')) continue;
      attempt(join(folder, name), (path) => {
        if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) addFolder(path);
        else if (SCORE_FILE.test(name)) add({ path });
      });
    }
  }

  function addGiven(path: string) {
    if (!existsSync(path)) throw new Error('There is no such file or folder.');
    if (statSync(path).isDirectory()) return addFolder(path);
    add({ path, details: readManifest(dirname(path)).find((entry) => keyOf(entry.path) === keyOf(path))?.details });
  }

  function attempt(path: string, step: (path: string) => void) {
    try {
      step(path);
    } catch (error) {
      faults.push({ path, message: (error as Error).message });
    }
  }

  for (const path of paths) attempt(path, addGiven);
  return { files: [...files.values()], faults };
}
