import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { getJson, listedTitles, published, scratchFolders, withdraw } from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { launchServer, startServer } from '../../../tests/support/server';

const folderWith = scratchFolders();
let server;
afterEach(() => server.stop());

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

test('starter scores are published as the manifest says, and stay withdrawn', async () => {
  const manifest = [{ file: 'a.musicxml', title: 'Named', category: 'etude', difficulty: 1, licence: 'CC0' }];
  const starterDir = folderWith({
    'a.musicxml': plainScore(),
    'bad.xml': '',
    'catalogue.json': JSON.stringify(manifest),
  });
  const options = { starterDir, dataDir: folderWith() };
  server = await startServer(options);
  const { items } = await getJson(server, '/scores');
  expect(items).toMatchObject([{ title: 'Named', category: 'etude', difficulty: 1, licence: 'CC0' }]);
  expect(server.output()).toMatch(/bad.xml was left out/);

  await withdraw(server, items[0].id);
  await server.stop();
  server = await startServer(options);
  expect(await listedTitles(server)).toEqual([]);
});

test('a catalogue that an editor has begun gets none', async () => {
  const dataDir = folderWith();
  server = await startServer({ dataDir });
  await published(server, 'a.xml', plainScore({ title: 'Mine' }));
  await server.stop();
  server = await startServer({ dataDir, starterDir: folderWith({ 'a.xml': plainScore() }) });
  expect(await listedTitles(server)).toEqual(['Mine']);
});

test('a first start is not healthy half-way, and if killed there is finished by the next', async () => {
  const files = { 'a.xml': plainScore({ title: 'Short' }), 'b.xml': plainScore({ title: 'Long', measures: 500 }) };
  const options = { starterDir: folderWith(files), dataDir: folderWith(), env: { PORT: await freePort() } };
  const first = { origin: `http://127.0.0.1:${options.env.PORT}` };
  server = launchServer(options);
  server.started.catch(() => {});
  while ((await listedTitles(first).catch(() => [])).length === 0) await sleep(10);
  expect((await fetch(`${first.origin}/health`)).status).toBe(503);
  await server.kill();

  server = await startServer(options);
  expect((await fetch(`${server.origin}/health`)).status).toBe(200);
  expect(await listedTitles(server)).toEqual(['Long', 'Short']);
});
