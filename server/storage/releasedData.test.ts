import { performanceSchema, sheetSchema } from '../../src/lib/score/schema';
import { asEditor, expectImages, getJson, published, purge, scratchFolders } from '../../tests/support/catalogue';
import { RELEASED_ID as id, releasedFolder } from '../../tests/support/releasedData';
import { startServer } from '../../tests/support/server';
import { until } from '../../tests/support/wait';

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
let dataDir;
let server;
beforeAll(async () => {
  dataDir = releasedFolder(folderWith);
  server = await startServer({ dataDir });
});
afterAll(() => server.stop());

test('its score is found, shown and playable', async () => {
  expect((await getJson(server, '/scores?q=etude')).items).toMatchObject([summary]);
  const document = await getJson(server, `/scores/${id}`);
  expect(sheetSchema.parse(document)).toMatchObject(summary);
  const { playOrder, events } = performanceSchema.parse(document);
  expect([playOrder, events.length]).toEqual([[1, 2], 12]);
  await expectImages(server, document);
});

test('it gains the page layout and a preview, though killed meanwhile, and keeps its details', async () => {
  await until(() => server.output().includes('older renditions'));
  await server.kill();
  server = await startServer({ dataDir });
  const old = await getJson(server, `/scores/${id}?layout=page`);
  await until(async () => (await getJson(server, `/scores/${id}`)).printPageCount);

  for (const path of ['?layout=page', '/preview?layout=page']) {
    const document = await getJson(server, `/scores/${id}${path}`);
    expect(document).toMatchObject({ ...summary, layout: 'page', publishedAt: '2027-01-05T02:48:19.986Z' });
    await expectImages(server, document);
  }
  await expectImages(server, old);
});

test('its original is known again, and it can be purged', async () => {
  const original = await (await asEditor(server, `/admin/scores/${id}/original`)).bytes();
  const again = await published(server, 'a.xml', original, { onlyIfNew: 'category,difficulty,licence' });
  expect(again).toMatchObject({ ...summary, created: false });
  await purge(server, id);
  expect(await server.storedMedia()).toEqual([]);
});
