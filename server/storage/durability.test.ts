import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  correct,
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  scratchFolders,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { until } from '../../tests/support/wait';

const folderWith = scratchFolders();
let dataDir;
let server;
const start = async (options) => (server = await startServer({ dataDir, ...options }));
beforeEach(() => (dataDir = folderWith()));
afterEach(() => server.stop());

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

test('a score that got its answer survives kill -9, and its replaced files are deleted a day later', async () => {
  await start();
  const { id } = await published(server, 'a.xml', plainScore({ title: 'Before' }));
  const count = (await server.storedMedia()).length;
  await correct(server, id, { title: 'After' });
  expect((await server.storedMedia()).length).toBeGreaterThan(count);
  await server.kill();

  const yesterday = new Date(Date.now() - 25 * 60 * 60 * 1000).toISOString();
  await server.query(`update score_media set retired_at = '${yesterday}' where retired_at is not null`);
  await start();
  expect(await listedTitles(server, 'q=after')).toEqual(['After']);
  await until(async () => (await server.storedMedia()).length === count);
  await expectImages(server, await getJson(server, `/scores/${id}?layout=page`));
});

test('a data folder from a newer release is refused', async () => {
  await start();
  await server.stop();
  await server.query(`insert into kysely_migration values ('999-later', '${new Date().toISOString()}')`);
  await expect(startServer({ dataDir })).rejects.toThrow(/written by a newer release/);
});
