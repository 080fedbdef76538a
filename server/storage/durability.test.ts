import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  scratchFolders,
  until,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
let dataDir;
let server;
const start = async (options) => (server = await startServer({ dataDir, ...options }));
beforeEach(() => (dataDir = folderWith()));
afterEach(() => server.stop());

test('a score that got its 201 survives kill -9', async () => {
  await start();
  const score = await published(server, 'a.xml', plainScore({ title: 'Kept' }));
  await server.kill();
  await start();
  expect(await listedTitles(server, 'q=kept')).toEqual(['Kept']);
  expect(score).toMatchObject(await getJson(server, `/scores/${score.id}`));
  await expectImages(server, score);
});

test('kill -9 while media are being written leaves all of the score or nothing of it', async () => {
  await start();
  const file = plainScore({ title: 'Cut short', measures: 40 });
  const upload = server.publish('a.xml', file).catch(() => {});
  while ((await server.storedMedia()).length === 0) await nextTurn();
  await server.kill();
  await upload;

  await start();
  const [listed] = (await getJson(server, '/scores')).items;
  if (listed) await expectImages(server, await getJson(server, `/scores/${listed.id}`));
  else await until(async () => (await server.storedMedia()).length === 0);
  await expectImages(server, await published(server, 'a.xml', file));
});

test('a publish that cannot write its media lists nothing, and can be sent again', async () => {
  await start({ local: true });
  writeFileSync(join(dataDir, 'media'), 'a file where the folder should be');
  await expectRefusal(server.publish('a.xml', plainScore()), 500, /log has the cause/);
  expect(await listedTitles(server)).toEqual([]);
  rmSync(join(dataDir, 'media'));
  await expectImages(server, await published(server, 'a.xml', plainScore()));
});

test('a data folder from a newer release is refused', async () => {
  await start();
  await server.stop();
  await server.query(`insert into kysely_migration values ('999-later', '${new Date().toISOString()}')`);
  await expect(startServer({ dataDir })).rejects.toThrow(/written by a newer release/);
});
