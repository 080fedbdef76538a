import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { brotliCompressSync } from 'node:zlib';
import { performanceSchema, scoreListSchema, sheetSchema } from '../../src/lib/score/schema';
import {
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  scratchFolders,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
let server;
let elise;
let air;
const request = (path, headers) => fetch(server.origin + path, { headers });

beforeAll(async () => {
  const WEB_DIR = folderWith({
    'index.html': '<p>app</p>',
    'assets/app-1a.js': 'plain',
    'assets/app-1a.js.br': brotliCompressSync('packed'),
  });
  server = await startServer({ env: { WEB_DIR } });
  elise = await published(server, 'a.xml', plainScore({ title: 'Für Elise', composer: 'Beethoven' }), {
    set: 'Album',
    setPosition: 1,
  });
  const study = {
    category: 'etude',
    difficulty: 1,
    composer: 'Beethoven',
    set: 'Album',
    setPosition: 2,
    tags: 'scales',
  };
  await published(server, 'b.xml', plainScore({ title: 'Study' }), study);
  air = await published(server, 'c.xml', plainScore({ title: 'Air', measures: 1 }));
});
afterAll(() => server.stop());

describe('the list', () => {
  test('holds summaries and nothing more, compressed', async () => {
    const reply = await request('/scores', { 'accept-encoding': 'gzip' });
    const list = await reply.json();
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    expect(list).toEqual(scoreListSchema.parse(list));
    expect(list).toMatchObject({ total: 3, page: 1, size: 20 });
  });

  test.each([
    ['q=&category=&difficulty=&page=&size=', ['Study', 'Air', 'Für Elise']],
    ['q=+', ['Study', 'Air', 'Für Elise']],
    ['q=fur+beethovn', ['Für Elise']],
    ['q=%25', []],
    ['category=etude', ['Study']],
    ['category=Etude+', ['Study']],
    ['difficulty=3&size=1&page=2', ['Für Elise']],
    ['page=9', []],
    ['composer=Beethoven', ['Study', 'Für Elise']],
    ['set=Album', ['Für Elise', 'Study']],
    ['tag=scales', ['Study']],
    ['q=easy+beethoven', ['Study']],
  ])('answers %s', async (query, expected) => {
    expect(await listedTitles(server, query)).toEqual(expected);
  });

  test('gives the published scores among some ids, in their order', async () => {
    expect(await listedTitles(server, `ids=${elise.id},gone,${air.id}`)).toEqual(['Für Elise', 'Air']);
    await expectRefusal(request(`/scores?ids=${[...Array(101).keys()]}`), 400, /^ids must list at most 100/);
  });

  test('says when it is a guess', async () => {
    expect((await getJson(server, '/scores?q=beethoven')).guess).toBeUndefined();
    expect(await getJson(server, '/scores?q=stdy')).toMatchObject({ guess: true, total: 1 });
  });

  test('has composers and sets', async () => {
    const coverUrl = expect.stringMatching(/^\/media\//);
    expect((await getJson(server, '/composers')).items).toEqual([
      { name: 'Beethoven', count: 2, coverUrl },
      { name: 'Unknown', count: 1, coverUrl },
    ]);
    expect((await getJson(server, '/sets')).items).toEqual([
      { name: 'Album', composer: 'Beethoven', count: 2, coverUrl },
    ]);
    expect(await getJson(server, '/sets?composer=Unknown')).toEqual({ items: [] });
  });

  test.each([
    'vip=maybe',
    'page=0',
    'page=1e3',
    'size=101',
    'difficulty=2.5',
    'category=jazz',
    'q=a&q=b',
    `q=${'a'.repeat(61)}`,
  ])('refuses %s by name', (query) =>
    expectRefusal(request(`/scores?${query}`), 400, new RegExp(`^${query.split('=')[0]} must`)),
  );
});

describe('a score document', () => {
  test('follows the schema', async () => {
    const document = await getJson(server, `/scores/${elise.id}`);
    expect(document).toEqual({ ...sheetSchema.parse(document), ...performanceSchema.parse(document) });
    expect(document.events).toHaveLength(24);
  });

  test('comes in the layout asked for, with the same music', async () => {
    const page = await getJson(server, `/scores/${elise.id}?layout=page`);
    const timing = ({ events }) => events.map(({ midi, startMs }) => [midi, startMs]);
    expect([elise.layout, page.layout, timing(page)]).toEqual(['phone', 'page', timing(elise)]);
    expect(page.pageSize).not.toEqual(elise.pageSize);
    await expectImages(server, page);
    await expectRefusal(request(`/scores/${elise.id}?layout=scroll`), 400, /^layout must be phone or page/);
  });

  test('is gzipped only for a client that takes gzip', async () => {
    const path = `/scores/${elise.id}`;
    expect((await request(path, { 'accept-encoding': 'br, gzip' })).headers.get('content-encoding')).toBe('gzip');
    for (const headers of [{}, { 'accept-encoding': 'br' }, { 'accept-encoding': 'gzip;q=0' }]) {
      const [reply] = await once(get(server.origin + path, { headers }), 'response');
      expect(JSON.parse(await text(reply)).title).toBe('Für Elise');
    }
  });

  test('is revalidated, and never stale after an update', async () => {
    const path = `/scores/${elise.id}`;
    const { headers } = await request(path);
    const cached = { 'if-none-match': headers.get('etag') };
    expect(headers.get('cache-control')).toBe('no-cache');
    expect((await request(path, cached)).status).toBe(304);
    await published(server, 'a.xml', plainScore({ title: 'Für Elise', composer: 'Beethoven' }), { source: 'Nohl' });
    expect((await (await request(path, cached)).json()).source).toBe('Nohl');
  });
});

test('images are cached for good, and nothing else in the store is served', async () => {
  const { headers } = await request(elise.pageImageUrls[0]);
  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('cache-control')).toContain('immutable');
  for (const kind of ['.original', '.pdf', '.sheets']) {
    const name = (await server.storedMedia()).find((name) => name.endsWith(kind));
    expect(name).toBeDefined();
    for (const path of ['media', 'vip-media']) await expectRefusal(request(`/${path}/${name}`), 404, /nothing/);
  }
});

test.each(['/', '/search', '/score/abc', '/play/abc?x=1', '/learn', '/library'])(
  '%s is the app, uncached',
  async (path) => {
    const reply = await request(path);
    expect([await reply.text(), reply.headers.get('cache-control')]).toEqual(['<p>app</p>', 'no-cache']);
  },
);

test('/me is the app for a browser, and a call for the app', async () => {
  const reply = await request('/me', { accept: 'text/html,*/*' });
  expect(await reply.text()).toBe('<p>app</p>');
  expect(reply.headers.get('vary')).toMatch(/accept(,|$)/);
  expect((await request('/me', { accept: 'application/json' })).status).toBe(401);
});

test('a hashed file comes from its compressed twin and is cached for good', async () => {
  const reply = await request('/assets/app-1a.js', { 'accept-encoding': 'br' });
  expect(await reply.text()).toBe('packed');
  expect(reply.headers.get('cache-control')).toContain('immutable');
});

test.each([
  ['/scores/unknown', 404, /no score/],
  ['/nowhere', 404, /nothing/],
  ['/assets/', 404, /nothing/],
  ['/assets/gone.js', 404, /nothing/],
  ['/media/..%2Fcatalogue.sqlite', 404, /nothing/],
  ['/scores/%zz', 400, /not a valid url/],
])('%s gets a JSON error', (path, status, message) => expectRefusal(request(path), status, message));

test('so does a request that Node itself refuses', () =>
  expectRefusal(request('/scores', { cookie: 'a'.repeat(20_000) }), 431, /overflow/));
