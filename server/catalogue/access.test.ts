import { signIn, signInMember } from '../../tests/support/accounts';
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
import { RELEASED_ID, releasedFolder } from '../../tests/support/releasedData';
import { startServer } from '../../tests/support/server';

const LAYOUTS = ['phone', 'page'];
const folderWith = scratchFolders();
let server;
let member;
let outsiders;
let vip;
let free;

const ask = (path, { token } = {}, headers = {}) =>
  fetch(server.origin + path, { headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers } });
const documentFor = async (user, id, layout) => (await ask(`/scores/${id}?layout=${layout}`, user)).json();

describe('a VIP score', () => {
  beforeAll(async () => {
    server = await startServer();
    member = await signInMember(server);
    outsiders = [{}, { token: 'forged' }, await signIn(server)];
    vip = await published(server, 'a.xml', plainScore({ title: 'Gated / "Nocturne"', measures: 30 }), { vip: 'true' });
    free = await published(server, 'b.xml', plainScore({ title: 'Open', measures: 12 }));
  });
  afterAll(() => server.stop());

  test('is listed for anyone, with its cover', async () => {
    const { items } = await getJson(server, '/scores?vip=true');
    expect(items).toMatchObject([{ id: vip.id, isVip: true, printPageCount: expect.any(Number) }]);
    await expectImages(server, { ...items[0], pageImageUrls: [] });
    expect(await listedTitles(server, 'vip=false')).toEqual(['Open']);
  });

  test.each(LAYOUTS)('gives anyone eight measures in the %s layout', async (layout) => {
    const preview = await getJson(server, `/scores/${vip.id}/preview?layout=${layout}`);
    expect(preview).toMatchObject({ layout, isPreview: true, playOrder: [1, 2, 3, 4, 5, 6, 7, 8] });
    expect([preview.measures.length, preview.events.length]).toEqual([8, 48]);
    await expectImages(server, preview);
  });

  test.each(LAYOUTS)('gives its %s document, pages and PDF to members only, and to no shared cache', async (layout) => {
    const { measures, pageImageUrls } = await documentFor(member, vip.id, layout);
    expect(measures).toHaveLength(30);
    for (const path of [`/scores/${vip.id}?layout=${layout}`, `/scores/${vip.id}/pdf`, ...pageImageUrls]) {
      const { status, headers } = await ask(path, member);
      expect([status, headers.get('cache-control')]).toEqual([200, 'private, no-cache']);
      const cached = { 'if-none-match': headers.get('etag') };
      expect((await ask(path, member, cached)).status).toBe(304);
      for (const outsider of outsiders) await expectRefusal(ask(path, outsider, cached), 403, /VIP members/);
    }
    for (const url of pageImageUrls) await expectRefusal(ask(url.replace('vip-', ''), member), 404, /nothing/);
  });

  test('counts the pages of each document apart', async () => {
    const paths = ['', '?layout=page', '/preview'].map((path) => `/scores/${vip.id}${path}`);
    const documents = await Promise.all(paths.map(async (path) => (await ask(path, member)).json()));
    const counts = documents.map(({ pageImageUrls }) => pageImageUrls.length);
    expect(documents.map(({ pageCount }) => pageCount)).toEqual(counts);
    expect(counts[0]).toBeGreaterThan(counts[2]);
  });

  test('is not the only kind whose PDF is for members', async () => {
    await expectRefusal(ask(`/scores/${free.id}/pdf`, outsiders[2]), 403, /PDFs are for VIP members/);
    const reply = await ask(`/scores/${free.id}/pdf`, member);
    expect([reply.headers.get('content-type'), (await reply.text()).slice(0, 5)]).toEqual(['application/pdf', '%PDF-']);
  });

  test('that was free no longer answers at any address that it had', async () => {
    const pagesOf = async () =>
      (await Promise.all(LAYOUTS.map((layout) => documentFor({}, free.id, layout)))).flatMap(
        (document) => document.pageImageUrls,
      );
    const replaced = await pagesOf();
    await correct(server, free.id, { title: 'Open no more' });
    const addresses = [...replaced, ...(await pagesOf())];
    await expectImages(server, { ...free, pageImageUrls: addresses });

    await correct(server, free.id, { vip: true });
    await expectRefusal(ask(`/scores/${free.id}`), 403, /VIP members/);
    for (const url of addresses) await expectRefusal(ask(url), 404, /nothing/);

    await correct(server, free.id, { vip: false });
    await expectImages(server, await documentFor({}, free.id, 'phone'));
  });
});

test('a picture that two scores of 0.1.0 share is public only while one of them is free', async () => {
  const twin = ['scores', 'score_contents', 'score_media'].map(
    (table) => `create temp table copy as select * from ${table};
      update copy set ${table === 'scores' ? 'id' : 'score_id'} = 'twin';
      insert into ${table} select * from copy; drop table copy;`,
  );
  server = await startServer({ dataDir: releasedFolder(folderWith, twin.join('')) });
  try {
    const [shared] = await server.query(
      "select name from score_media where score_id = 'twin' and is_sample = 0 and name like '%.webp' order by rowid",
    );
    await correct(server, RELEASED_ID, { vip: true });
    expect((await ask(`/media/${shared.name}`)).status).toBe(200);
    await correct(server, 'twin', { vip: true });
    await expectRefusal(ask(`/media/${shared.name}`), 404, /nothing/);
    await expectRefusal(ask(`/vip-media/${shared.name}`), 403, /VIP members/);
  } finally {
    await server.stop();
  }
});
