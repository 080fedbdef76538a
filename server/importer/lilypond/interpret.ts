/** Runs LilyPond on one source, and keeps the result so that it never has to run on it again. */
import { createHash } from 'node:crypto';
import { existsSync, globSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { run } from '../programs';
import { Rejection } from '../rejection';
import type { ReadSource, Source, SourceFiles } from '../repositories';
import { writeUpgraded } from './upgrade';

export interface Interpretation {
  /** What engraver.scm wrote. */
  rows: string;
  /** Base64, by the printed score's number from 1. */
  midi: Record<string, string>;
  errors: string[];
}

/** Raise it after a change to what LilyPond is given or writes, so that kept results are made again. */
const DUMP_VERSION = 1;
/** The longest edition takes seconds. */
const TIME_LIMIT_MS = 5 * 60_000;
/** A score can run code, so it sees none of the editor's settings. */
const ENVIRONMENT = {
  PATH: process.env.PATH,
  LANG: 'C.UTF-8',
  DUMP_CODE: __dirname,
  GC_INITIAL_HEAP_SIZE: '200M',
  // Debian's build does not find its own compiled Scheme, and then takes six times as long to start.
  GUILE_LOAD_COMPILED_PATH: globSync('/usr/lib/*/lilypond/2.24.*/ccache').join(':'),
};
const ERROR_LINE = /^(?:.+:\d+(?::\d+)?: )?(?:fatal )?error: (?!failed files).*|^ERROR: .*/gm;

export async function interpret(files: SourceFiles, root: string, timeout = TIME_LIMIT_MS): Promise<Interpretation> {
  if (!files.has(root)) throw new Rejection('source unavailable', `There is no ${root} at the pinned commit.`);
  const work = await mkdtemp(join(tmpdir(), 'import-scores-'));
  try {
    await writeUpgraded(files, root, join(work, 'source'));
    const args = ['--loglevel=ERROR', `-dinclude-settings=${join(__dirname, 'dump.ily')}`, `./${basename(root)}`];
    const env = { ...ENVIRONMENT, HOME: work, DUMP_DIR: work } as Partial<NodeJS.ProcessEnv> as NodeJS.ProcessEnv;
    const cwd = dirname(join(work, 'source', root));
    const errors = await run('lilypond', args, { cwd, env, timeout, killSignal: 'SIGKILL', maxBuffer: Infinity }).then(
      ({ stderr }) => stderr.match(ERROR_LINE) ?? [],
      ({ killed, signal, stderr }: { killed: boolean; signal?: string; stderr: string }) => {
        if (killed) throw new Rejection('time limit', `LilyPond was stopped after ${timeout / 1000} s.`);
        if (signal) throw new Rejection('LilyPond error', `LilyPond ended with ${signal}.`);
        return stderr.match(ERROR_LINE) ?? [stderr.trim().split('\n').at(-1) ?? ''];
      },
    );
    const midi: Interpretation['midi'] = {};
    for (const name of await readdir(work)) {
      if (name.endsWith('.midi')) midi[basename(name, '.midi')] = await readFile(join(work, name), 'base64');
    }
    const rows = await readFile(join(work, 'rows'), 'utf8');
    return { rows, midi, errors: [...new Set(errors.map((line) => line.replaceAll(`${cwd}/`, '')))] };
  } finally {
    await rm(work, { recursive: true, force: true });
  }
}

function cachePath({ repository, commit, folder, file }: Source, cache: string): string {
  const name = createHash('sha256').update([DUMP_VERSION, repository, commit, folder, file].join('\n')).digest('hex');
  return join(cache, 'lilypond', `${name}.json.gz`);
}

async function interpretOnce(source: Source, read: ReadSource, path: string): Promise<Interpretation> {
  if (existsSync(path)) return JSON.parse(String(gunzipSync(await readFile(path)))) as Interpretation;
  const interpretation = await interpret(await read(source), source.file);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.${process.pid}`, gzipSync(JSON.stringify(interpretation)));
  await rename(`${path}.${process.pid}`, path);
  return interpretation;
}

export type Interpret = (source: Source) => Promise<Interpretation>;

/** The movements of one source share its run, or its failure. */
export function createInterpreter(read: ReadSource, cache: string): Interpret {
  const runs = new Map<string, Promise<Interpretation>>();
  return async (source) => {
    const path = cachePath(source, cache);
    const running = runs.get(path) ?? interpretOnce(source, read, path);
    runs.set(path, running);
    const interpretation = await running;
    runs.delete(path);
    return interpretation;
  };
}
