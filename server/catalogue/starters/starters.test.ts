import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  correct,
  getJson,
  listedTitles,
  published,
  purge,
  scratchFolders,
  withdraw,
} from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { RELEASED_ID, releasedFolder } from '../../../tests/support/releasedData';
import { launchServer, startServer } from '../../../tests/support/server';
import { freePorts } from '../../../tests/support/services';
import { expectSoon, until } from '../../../tests/support/wait';

const folderWith = scratchFolders();
let server;
afterEach(() => server.stop());

const entry = (file, more) => ({ file: `${file}.xml`, category: 'etude', difficulty: 1, licence: 'CC0', ...more });
const fileOf = (title, measures = 1) => plainScore({ title, measures });
const byTitle = async () =>
  Object.fromEntries((await getJson(server, '/scores')).items.map((score) => [score.title, score]));

test("a later start brings new starters and corrections, and leaves the editor's work alone", async () => {
  const names = ['edited', 'withdrawn', 'purged'];
  const starterDir = folderWith({
    ...Object.fromEntries(names.map((name) => [`${name}.xml`, fileOf(name)])),
    'bad.xml': '',
    'catalogue.json': JSON.stringify(names.map((name) => entry(name))),
  });
  const options = { starterDir, dataDir: folderWith() };
  server = await startServer(options);
  const { edited, withdrawn, purged } = await byTitle();
  expect(edited).toMatchObject({ category: 'etude', difficulty: 1, licence: 'CC0' });
  await expectSoon(server.output).toMatch(/bad.xml was left out/);
  await correct(server, edited.id, { difficulty: 4 });
  await withdraw(server, withdrawn.id);
  await purge(server, purged.id);
  await server.stop();

  const manifest = [...names, 'new'].map((name) => entry(name, { difficulty: 2, popularity: 50 }));
  writeFileSync(join(starterDir, 'catalogue.json'), JSON.stringify(manifest));
  for (const name of [...names, 'new']) writeFileSync(join(starterDir, `${name}.xml`), fileOf(name, 2));
  server = await startServer(options);
  await until(
    async () => (await server.query('select * from starters')).length === 4 && /bad.xml/.test(server.output()),
  );
  await until(async () => (await byTitle()).edited.popularity);
  await expectSoon(() => listedTitles(server)).toEqual(['new', 'edited']);
  await expectSoon(async () => (await byTitle()).edited).toMatchObject({
    id: edited.id,
    difficulty: 4,
    durationSec: 4,
  });
});

test('a folder of 0.1.0 gains starters and details, but not what was withdrawn or what the editor changed', async () => {
  const dataDir = releasedFolder(folderWith, "insert into milestones values ('starters-begun'), ('starters-done')");
  const shipped = { title: 'Étude in C', composer: 'Anonymous', difficulty: 2, licence: 'CC0 1.0', bpm: 90 };
  const now = { title: 'Étude in C major', difficulty: 3, opus: 'Op. 1' };
  const starterDir = folderWith({
    'released-0.1.0.json': JSON.stringify([
      entry('etude', { id: RELEASED_ID, ...shipped }),
      entry('withdrawn', { id: 'erased' }),
    ]),
    'catalogue.json': JSON.stringify([entry('etude', { ...shipped, ...now }), entry('withdrawn'), entry('new')]),
    'etude.xml': fileOf('corrected', 3),
    'withdrawn.xml': fileOf('withdrawn'),
    'new.xml': fileOf('new'),
  });
  server = await startServer({ dataDir, starterDir });
  await until(async () => (await server.query("select * from starters where hash <> ''")).length === 3);
  await expectSoon(() => listedTitles(server)).toEqual(['Étude in C major', 'new']);
  const kept = { difficulty: 1, source: 'Written for this test' };
  expect(await getJson(server, `/scores/${RELEASED_ID}`)).toMatchObject({ ...now, ...kept, playOrder: [1, 2, 3] });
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
  const files = { 'a.xml': plainScore({ title: 'Short' }), 'b.xml': plainScore({ title: 'Long', measures: 120 }) };
  const options = { starterDir: folderWith(files), dataDir: folderWith(), env: { PORT: String(await freePorts(1)) } };
  const first = { origin: `http://127.0.0.1:${options.env.PORT}` };
  server = launchServer(options);
  server.started.catch(() => {});
  await until(async () => (await listedTitles(first).catch(() => [])).length > 0);
  expect((await fetch(`${first.origin}/health`)).status).toBe(503);
  await server.kill();

  server = await startServer(options);
  expect((await fetch(`${server.origin}/health`)).status).toBe(200);
  expect(await listedTitles(server)).toEqual(['Long', 'Short']);
});
