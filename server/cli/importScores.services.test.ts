import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders } from '../../tests/support/catalogue';
import { lilyPondFile, pianoScore, writeEditions } from '../../tests/support/editions';
import { startServer, type TestServer } from '../../tests/support/server';
import { PROJECT_ROOT } from '../settings';
import { listScores } from './adminClient';

const ly = String.raw;
const plain = (notes: string) => pianoScore(notes, 'c1');

const FILES = {
  'suite.ly': lilyPondFile(plain('c4 d e f'), plain('g4 f e d')),
  'broken.ly': lilyPondFile(plain(ly`c2 \noSuchThing d2`)),
  'forgiven.ly': `\\version "2.24.99"\n${plain('e2 f')}`,
  'transposed.ly': lilyPondFile(plain(ly`\transposition bes c2 d`)),
  'crowded.ly': lilyPondFile(plain(ly`<es e f>2 <es e f>`)),
  'quintet.ly': lilyPondFile(ly`\score { << ${ly`\new Staff { c'1 } `.repeat(5)} >> }`),
};
const PIECES = [
  { id: 'first', title: 'Suite: Prelude', file: 'suite.ly', set: 'Suite', setPosition: 1, opus: 'Op. 1', bpm: 88 },
  { id: 'second', title: 'Suite: Air', file: 'suite.ly', score: 2, popularity: 90, vip: true, tags: ['air'] },
  { id: 'forgiven', title: 'Forgiven', file: 'forgiven.ly', harmless: [{ error: 'too old', because: 'It is not' }] },
  ...['broken', 'transposed', 'crowded', 'quintet', 'absent'].map((id) => ({ id, title: id, file: `${id}.ly` })),
  { id: 'wordy', title: 'wordy', file: 'suite.ly', opus: 'Op. 2 '.repeat(50) },
].map((piece) => ({ ...piece, folder: 'music' }));

const scratch = scratchFolders();
let server: TestServer;
let host: string;
let editions: string;

beforeAll(async () => {
  host = scratch();
  const repository = join(host, 'someone', 'scores');
  mkdirSync(join(repository, 'music'), { recursive: true });
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com', '-c', 'commit.gpgsign=false'];
  const git = (...args: string[]) => String(execFileSync('git', [...identity, ...args], { cwd: repository })).trim();
  function commit(files: Record<string, string>) {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(repository, 'music', name), text);
    git('add', '.');
    git('commit', '--quiet', '--message=Scores');
    return git('rev-parse', 'HEAD');
  }
  git('init', '--quiet');
  const pinned = commit(FILES);
  commit({ 'suite.ly': 'Written after the pinned commit, and never run.' });
  editions = writeEditions(scratch(), PIECES, { 'someone/scores': pinned });
  server = await startServer();
});
afterAll(() => server.stop());

function importScores(args: string[], settings = {}) {
  const env = {
    ...process.env,
    ADMIN_TOKEN: server.token,
    // The local repository stands in for GitHub, and git may use no network.
    GIT_ALLOW_PROTOCOL: 'file',
    GIT_CONFIG_COUNT: '1',
    GIT_CONFIG_KEY_0: `url.file://${host}/.insteadOf`,
    GIT_CONFIG_VALUE_0: 'https://github.com/',
    ...settings,
  };
  const command = ['--import', 'tsx', 'server/cli/importScores.ts', '--editions', editions, '--server', server.origin];
  return new Promise<{ output: string; code: unknown }>((resolve) => {
    execFile(process.execPath, [...command, ...args], { cwd: PROJECT_ROOT, env }, (error, stdout, stderr) =>
      resolve({ output: stdout + stderr, code: error?.code ?? 0 }),
    );
  });
}

const published = () => listScores({ address: server.origin, token: server.token });

test('publishes what passes the gate, gives a cause for the rest, and goes on from where it was', async () => {
  const cache = scratch();
  const some = await importScores(['--cache', cache, '--only', 'composer AIR']);
  expect(some).toEqual({ code: 0, output: expect.stringContaining('1 published, 0 refreshed, 0 rejected.') });

  const { output, code } = await importScores(['--cache', cache]);
  expect(output).toContain('2 published, 1 refreshed, 6 rejected.');
  expect(output).toMatch(/rejected broken.*\n +LilyPond error: .*noSuchThing/);
  expect(output).toMatch(/rejected transposed.*\n +differs from MIDI: .*measure 1/);
  expect(output).toMatch(/rejected crowded.*\n +geometry: .*measure 1/);
  expect(output).toMatch(/rejected quintet.*\n +not convertible: .*5 staves/);
  expect(output).toMatch(/rejected absent.*\n +source unavailable: .*absent.ly/);
  expect(output).toMatch(/rejected wordy.*\n +refused by the server: opus/);
  expect(output).toContain('Rejected, geometry: 1\n    crowded, by Test Composer');
  expect(code).toBe(1);

  const scores = await published();
  expect(scores.map(({ ref }) => ref).sort()).toEqual(['editions/first', 'editions/forgiven', 'editions/second']);
  expect(scores.find(({ ref }) => ref === 'editions/first')).toMatchObject({
    ...{ title: 'Suite: Prelude', set: 'Suite', setPosition: 1, opus: 'Op. 1', baseBpm: 88, isVip: false },
    ...{ licence: 'Public domain', typesetter: 'Test Typesetter' },
    sourceUrl: expect.stringMatching(/^https:\/\/github.com\/someone\/scores\/blob\/\w{40}\/music\/suite.ly$/),
  });
  expect(scores.find(({ ref }) => ref === 'editions/second')).toMatchObject({ isVip: true, tags: ['air'] });

  // Neither git nor LilyPond has anything left to do for these.
  rmSync(join(cache, 'git'), { recursive: true });
  const again = await importScores(['--cache', cache, '--only', 'suite']);
  expect(again.output).toContain('0 published, 2 refreshed, 0 rejected.');
  expect(readdirSync(cache)).not.toContain('git');
  expect(await published()).toEqual(scores);
}, 180_000);

test('--from reads copies and fetches nothing', async () => {
  const [from, cache] = [scratch(), scratch()];
  const missing = await importScores(['--cache', cache, '--from', from, '--only', 'prelude']);
  expect(missing).toEqual({ code: 1, output: expect.stringContaining('source unavailable: someone/scores at') });

  execFileSync('git', ['clone', '--quiet', '--bare', join(host, 'someone/scores'), join(from, 'someone+scores/repo')]);
  expect((await importScores(['--cache', cache, '--from', from, '--only', 'prelude'])).code).toBe(0);
  expect(readdirSync(cache)).not.toContain('git');
});

test('says what is missing', async () => {
  const PATH = scratch();
  expect(await importScores([], { PATH })).toEqual({ code: 1, output: expect.stringContaining('Install git') });
  symlinkSync(String(execFileSync('which', ['git'])).trim(), join(PATH, 'git'));
  expect(await importScores([], { PATH })).toEqual({ code: 1, output: expect.stringContaining('Install LilyPond') });
  expect((await importScores(['--only', 'no such piece'])).output).toContain('every word of "no such piece"');
  expect((await importScores([], { ADMIN_TOKEN: 'wrong' })).output).toContain('refused the admin token');
});
