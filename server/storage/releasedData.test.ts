/** The fixture is a DATA_DIR as release 0.1.0 wrote it. Never regenerate it: every later release must open it. */
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { performanceSchema, sheetSchema } from '../../src/lib/score/schema';
import {
  asEditor,
  expectImages,
  getJson,
  published,
  scratchFolders,
  storedMedia,
  withdraw,
} from '../../tests/support/catalogue';
import { startServer } from '../../tests/support/server';

const id = '93f66d59-d942-887c-854b-d3b36880428e';
const summary = {
  id,
  title: 'Étude in C',
  composer: 'Anonymous',
  arranger: 'Unknown',
  category: 'etude',
  difficulty: 1,
  licence: 'CC0 1.0',
  source: 'Written for this test',
  baseBpm: 90,
};

const folderWith = scratchFolders();
let server;
beforeEach(async () => {
  const dataDir = folderWith();
  cpSync(join(__dirname, '../../tests/fixtures/data-0.1.0'), dataDir, { recursive: true });
  server = await startServer({ dataDir });
});
afterEach(() => server.stop());

test('its score is found, shown and playable', async () => {
  expect((await getJson(server, '/scores?q=etude')).items).toMatchObject([summary]);
  const document = await getJson(server, `/scores/${id}`);
  expect(sheetSchema.parse(document)).toMatchObject(summary);
  const { playOrder, events } = performanceSchema.parse(document);
  expect([playOrder, events.length]).toEqual([[1, 2], 12]);
  await expectImages(server, document);
});

test('its original is engraved again under the same id and details, and can be withdrawn', async () => {
  const original = await (await asEditor(server, `/admin/scores/${id}/original`)).bytes();
  const again = await published(server, 'a.xml', original, { onlyIfNew: 'category,difficulty,licence' });
  expect(again).toMatchObject({ ...summary, created: false });
  await withdraw(server, id);
  expect(storedMedia(server.dataDir)).toEqual([]);
});
