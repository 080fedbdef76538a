import { cpSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { caller, signInMember } from '../../tests/support/accounts';
import { expectImages, getJson, published, scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { A_SECTION_REPEAT } from '../../tests/support/pieces';
import { startServer } from '../../tests/support/server';

const newFolder = scratchFolders();
const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

const start = async (options) => servers[servers.push(await startServer(options)) - 1];
const backUp = (env, ...args) => runCommand('backup', args, env);
const ON_DISK = { DATABASE_URL: '', S3_ENDPOINT: '', S3_BUCKET: '' };

test('a backup made while people write restores the scores, the accounts and all that was saved before it', async () => {
  const server = await start();
  const score = await published(server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Repeat' });
  const ann = await signInMember(server);
  await ann.call('PUT', `/favorites/${score.id}`);

  let [written, isDone] = [0, false];
  const write = async () =>
    expect((await ann.call('POST', '/collections', { name: `No. ${++written}` })).status).toBe(201);
  await write();
  const folder = join(newFolder(), 'new', 'backup');
  const backup = backUp({ DATA_DIR: server.dataDir, ...server.storage }, folder).finally(() => (isDone = true));
  while (!isDone) await write().then(() => new Promise((resolve) => setTimeout(resolve, 20)));
  expect(await backup).toEqual([0, expect.stringMatching(/^Backed up the database and \d+ files/)]);
  expect(statSync(folder).mode & 0o777).toBe(0o700);

  const restored = await start({ dataDir: folder });
  const call = caller(restored, ann.token);
  expect((await call('GET', '/me')).body).toEqual((await ann.call('GET', '/me')).body);
  expect((await call('GET', '/favorites')).body.items).toMatchObject([{ scoreId: score.id }]);
  await expectImages(restored, await getJson(restored, `/scores/${score.id}`));
  const numbers = (await call('GET', '/collections')).body.items.map(({ name }) => Number(name.slice(4)));
  expect(numbers.length).toBeGreaterThan(1);
  expect(numbers.sort((a, b) => a - b)).toEqual(numbers.map((_number, index) => index + 1));
  expect((await call('POST', '/collections', { name: 'After' })).status).toBe(201);
});

test('a folder written by 0.1.0 can be backed up before its upgrade, and a lost file is reported', async () => {
  const DATA_DIR = join(newFolder(), 'data');
  cpSync(join(__dirname, '../../tests/fixtures/data-0.1.0'), DATA_DIR, { recursive: true });
  rmSync(join(DATA_DIR, 'media', '40'), { recursive: true });
  expect(await backUp({ DATA_DIR, ...ON_DISK })).toEqual([1, expect.stringMatching(/and 2 files[^]*It lacks 1 file/)]);
  const [name] = readdirSync(`${DATA_DIR}-backups`);
  expect(readdirSync(join(`${DATA_DIR}-backups`, name))).toEqual(['catalogue.sqlite', 'media']);
});

test('nothing is overwritten, and a failure leaves no half backup', async () => {
  const broken = newFolder({ 'catalogue.sqlite': 'not a database, though long enough to be read as one' });
  const [full, target] = [newFolder({ 'notes.txt': 'mine' }), newFolder()];
  expect(
    await Promise.all([
      backUp({ DATA_DIR: newFolder(), ...ON_DISK }),
      backUp({ DATA_DIR: broken, ...ON_DISK }, full),
      backUp({ DATA_DIR: broken, ...ON_DISK }, join(target, 'backup')),
    ]),
  ).toEqual([/nothing to back up/, /is not empty/, /not a database/].map((words) => [1, expect.stringMatching(words)]));
  expect([readdirSync(full), readdirSync(target)]).toEqual([['notes.txt'], []]);
});
