/** Under `npm run test:services`, the tests that do not say `local` restore into PostgreSQL and an object store. */
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { caller, signIn } from '../../tests/support/accounts';
import { backendFor } from '../../tests/support/backend';
import { expectImages, getJson, listedTitles, published, purge, scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { plainScore } from '../../tests/support/plainScore';
import { preload } from '../../tests/support/preload';
import { fixture } from '../../tests/support/releasedAnswers';
import { RELEASED_ID } from '../../tests/support/releasedData';
import { startServer } from '../../tests/support/server';

const newFolder = scratchFolders();
const newDataDir = () => join(newFolder(), 'data');
const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

const start = async (options) => servers[servers.push(await startServer(options)) - 1];
const settingsFor = (dataDir, local) => ({ DATA_DIR: dataDir, ...backendFor(dataDir, local).storage });
const restore = (env, ...args) => runCommand('restore', args, env);
const says = (code, words) => [code, expect.stringMatching(words)];
const statusFor = async (server, { token }) => (await caller(server, token)('GET', '/me')).status;
const emailsIn = async (server) => (await server.query('select email from users')).map(({ email }) => email).sort();
const collectionsOf = async (server, { token }) =>
  (await caller(server, token)('GET', '/collections')).body.items.map(({ name }) => name);

/** After the backup, the editor purges the score, Ann signs out on her tablet and adds to her library, and Bob leaves. */
const backup = join(newFolder(), 'monday');
const replaced = join(newFolder(), 'friday');
const dataDir = newDataDir();
let first, score, media, ann, annsTablet, bob, whileRunning;

beforeAll(async () => {
  first = await start({ dataDir });
  score = await published(first, 'a.xml', plainScore({ title: 'Purged by mistake' }));
  [ann, annsTablet] = [await signIn(first, 'ann@example.com'), await signIn(first, 'ann@example.com')];
  bob = await signIn(first, 'bob@example.com');
  for (const user of [ann, bob]) await user.call('POST', '/collections', { name: 'Before' });
  expect(await runCommand('backup', [backup], settingsFor(dataDir))).toEqual(says(0, /^Backed up/));
  media = await first.storedMedia();

  await purge(first, score.id);
  await published(first, 'b.xml', plainScore({ title: 'Published later' }));
  await ann.call('POST', '/collections', { name: 'After' });
  await annsTablet.call('POST', '/auth/signout');
  await bob.call('DELETE', '/me');
  await runCommand('backup', [replaced], settingsFor(dataDir));
  whileRunning = await restore(settingsFor(dataDir), backup);
  await first.kill();
}, 180_000);

test('a running server is left alone', () => {
  expect(whileRunning).toEqual(says(1, /Another server is already using|Stop every server/));
});

test('the backup comes back without the deleted account or the ended sign-in, and what it replaced is kept', async () => {
  const before = readFileSync(join(backup, 'catalogue.sqlite'));
  expect(await restore(settingsFor(dataDir), backup)).toEqual(says(0, /Left out 1 deleted account and \d+ ended/));
  expect(readFileSync(join(backup, 'catalogue.sqlite')).equals(before)).toBe(true);
  expect(readdirSync(dataDir).join()).not.toMatch(/unfinished/);

  const server = await start({ dataDir });
  expect(await listedTitles(server)).toEqual(['Purged by mistake']);
  await expectImages(server, score);
  expect(await server.storedMedia()).toEqual(media);
  expect(await collectionsOf(server, ann)).toEqual(['Before']);
  expect([await statusFor(server, annsTablet), await statusFor(server, bob)]).toEqual([401, 401]);
  expect(await emailsIn(server)).toEqual([ann.email]);
  expect(await server.query('select distinct user_id from library_records')).toEqual([{ user_id: ann.user.id }]);
  await server.stop();

  const [kept] = readdirSync(`${dataDir}-backups`);
  expect(await restore(settingsFor(dataDir), join(`${dataDir}-backups`, kept))).toEqual(says(0, /^Restored/));
  const undone = await start({ dataDir });
  expect((await collectionsOf(undone, ann)).sort()).toEqual(['After', 'Before']);
  const [later] = (await getJson(undone, '/scores')).items;
  expect(later.title).toBe('Published later');
  await expectImages(undone, await getJson(undone, `/scores/${later.id}`));
  await undone.stop();
}, 180_000);

test('after a plain copy is put back, no change to the catalogue takes a version that devices have seen', async () => {
  const versions = [];
  for (const title of ['Lost with the disk', 'Corrected']) {
    const copy = newDataDir();
    cpSync(backup, copy, { recursive: true });
    const server = await start({ dataDir: copy, local: true });
    const { revision } = await published(server, 'c.xml', plainScore({ title }));
    versions.push([revision, (await caller(server)('POST', '/score-lookup', { ids: [] })).body.version]);
    await server.stop();
    await setTimeout(1000);
  }
  for (const at of [0, 1]) expect(versions[1][at]).not.toBe(versions[0][at]);
}, 120_000);

test.each(['before', 'after'])(
  'a restore that is killed %s the database is replaced leaves nothing behind once it is run again',
  async (moment) => {
    const present = newDataDir();
    cpSync(replaced, present, { recursive: true });
    const env = settingsFor(present, true);
    const [, output] = await restore({ ...env, ...preload('killAtSwap'), KILL_AT: moment }, backup);
    expect(output).toBe('');
    expect(await restore(env, backup)).toEqual(says(0, /^Restored/));
    expect(readdirSync(present).join()).not.toMatch(/restore/);
    const { storedMedia, query } = backendFor(present, true);
    expect([await storedMedia(), await query('select email from users')]).toEqual([media, [{ email: ann.email }]]);
  },
  120_000,
);

test('onto a new machine, everyone must sign in again, and finds their library', async () => {
  const elsewhere = newDataDir();
  expect(await restore(settingsFor(elsewhere), backup)).toEqual(says(0, /Everyone must sign in again/));
  const server = await start({ dataDir: elsewhere });
  for (const user of [ann, annsTablet, bob]) expect(await statusFor(server, user)).toBe(401);
  expect(await collectionsOf(server, await signIn(server, ann.email))).toEqual(['Before']);
  await expectImages(server, score);
});

test('a server that was started empty in the meantime is no proof that anyone was deleted', async () => {
  const elsewhere = newDataDir();
  const empty = await start({ dataDir: elsewhere });
  await signIn(empty, 'carol@example.com');
  await empty.stop();
  expect(await restore(settingsFor(elsewhere), backup)).toEqual(says(0, /Left out 0 deleted accounts/));
  expect(await emailsIn(empty)).toEqual([ann.email, bob.email]);
});

test('a damaged database is set aside, and the deletions come from the folder that is named', async () => {
  const [newer, keep] = [newFolder(), newFolder()];
  await runCommand('backup', [newer], settingsFor(dataDir));
  const junk = 'not a database, though long enough to be read as one';
  const [damaged, alsoDamaged] = [newFolder({ 'catalogue.sqlite': junk }), newFolder({ 'catalogue.sqlite': junk })];
  expect(
    await Promise.all([
      restore(settingsFor(damaged, true), backup, '--keep', keep, '--newer', newer),
      restore(settingsFor(alsoDamaged, true), backup, '--keep', newFolder()),
    ]),
  ).toEqual([says(0, /Left out 1 deleted account/), says(0, /Everyone must sign in again/)]);
  expect(readFileSync(join(keep, 'catalogue.sqlite'), 'utf8')).toBe(junk);
  const server = await start({ dataDir: damaged });
  expect([await emailsIn(server), await statusFor(server, ann)]).toEqual([[ann.email], 200]);
});

test('a backup of 0.1.0 is upgraded on its way in, and a file that it has lost is reported', async () => {
  const [old, elsewhere] = [newFolder(), newDataDir()];
  cpSync(fixture('data-0.1.0'), old, { recursive: true });
  rmSync(join(old, 'media', '40'), { recursive: true });
  expect(await restore(settingsFor(elsewhere), old)).toEqual(says(1, /and 2 files[^]*The backup lacks 1 file/));
  expect(await backendFor(elsewhere).query('select id from scores')).toEqual([{ id: RELEASED_ID }]);
});

test('what is not a sound backup is refused, and the data stays as it is', async () => {
  const [present, torn] = [newDataDir(), newFolder()];
  for (const folder of [present, torn]) cpSync(backup, folder, { recursive: true });
  const bytes = readFileSync(join(backup, 'catalogue.sqlite'));
  writeFileSync(join(torn, 'catalogue.sqlite'), Buffer.from(bytes).fill(7, bytes.length / 2));
  const env = settingsFor(present, true);

  expect(await restore(env, newFolder())).toEqual(says(1, /is not a backup/));
  expect(await restore(env, present)).toEqual(says(1, /is the backup itself/));
  expect(await restore(env, torn)).toEqual(says(1, /is damaged/));
  expect(await restore(env, backup, '--keep', torn)).toEqual(says(1, /is not empty/));
  expect(readFileSync(join(present, 'catalogue.sqlite')).equals(bytes)).toBe(true);
});
