/** Reads the editions' sources from git, at their pinned commits only. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './programs';
import { Rejection } from './rejection';

/** A root file of LilyPond, and the folder that holds all it includes. */
export interface Source {
  /** OWNER/NAME on GitHub. */
  repository: string;
  commit: string;
  folder: string;
  file: string;
}

/** By path inside the source's folder. */
export type SourceFiles = Map<string, Buffer>;
export type ReadSource = (source: Source) => Promise<SourceFiles>;

export const GITHUB = 'https://github.com';
const FETCH_LIMIT_MS = 30 * 60_000;
/** Regular files only: a link could point anywhere. */
const SOURCE_ENTRY = /^100\d+ blob (\w+)\t(.+\.(?:i?ly|lyi|inc|scm))$/i;

async function git(copy: string, args: string[], input = ''): Promise<Buffer> {
  const env = {
    ...process.env,
    GIT_TERMINAL_PROMPT: '0',
    GIT_NO_LAZY_FETCH: '1',
    GIT_CEILING_DIRECTORIES: join(copy, '..'),
  };
  const options = { env, encoding: 'buffer', maxBuffer: Infinity, timeout: FETCH_LIMIT_MS } as const;
  const running = run('git', ['-C', copy, ...args], options);
  running.child.stdin?.on('error', () => {}).end(input);
  return (await running).stdout;
}

async function fetchCommit(copy: string, address: string, commit: string): Promise<void> {
  if (!existsSync(copy)) await run('git', ['init', '--quiet', '--bare', copy]);
  // The ref is written last, so a download that was cut short is made again.
  const ref = `refs/pinned/${commit}`;
  if ((await git(copy, ['for-each-ref', ref])).length > 0) return;
  await git(copy, ['fetch', '--quiet', '--depth=1', address, `${commit}:${ref}`]);
}

async function readFolder(copy: string, { commit, folder }: Source): Promise<SourceFiles> {
  const listing = await git(copy, ['ls-tree', '-r', '-z', `${commit}:${folder}`]);
  const entries = String(listing)
    .split('\0')
    .map((entry) => SOURCE_ENTRY.exec(entry))
    .filter((entry) => entry !== null);
  let rest = await git(copy, ['cat-file', '--batch'], entries.map(([, id]) => `${id}\n`).join(''));
  const files: SourceFiles = new Map();
  for (const [, , path = ''] of entries) {
    const start = rest.indexOf('\n') + 1;
    const [, type, size] = String(rest.subarray(0, start)).split(' ');
    if (type !== 'blob') throw new Error(`the copy lacks ${path}`);
    files.set(path, rest.subarray(start, start + Number(size)));
    rest = rest.subarray(start + Number(size) + 1);
  }
  return files;
}

/** `folder` holds copies as OWNER+NAME/repo. With a `host` they are fetched into it, each when first needed. */
export function openRepositories(folder: string, host?: string): ReadSource {
  const fetches = new Map<string, Promise<void>>();
  return async (source) => {
    const { repository, commit } = source;
    const copy = join(folder, repository.replace('/', '+'), 'repo');
    if (host && !fetches.has(copy)) fetches.set(copy, fetchCommit(copy, `${host}/${repository}`, commit));
    try {
      await fetches.get(copy);
      return await readFolder(copy, source);
    } catch (error) {
      const { stderr, message } = error as Error & { stderr?: Buffer };
      const reason =
        String(stderr ?? '')
          .trim()
          .split('\n')[0] || message;
      throw new Rejection('source unavailable', `${repository} at ${commit.slice(0, 7)}: ${reason}`);
    }
  };
}
