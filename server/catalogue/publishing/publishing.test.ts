import { once } from 'node:events';
import { request } from 'node:http';
import AdmZip from 'adm-zip';
import {
  asEditor,
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  storedMedia,
  withdraw,
} from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { startServer } from '../../../tests/support/server';
import { MAX_UPLOAD_BYTES } from '../../limits';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const post = (body, headers) => asEditor(server, '/admin/scores', { method: 'POST', body, headers });

/** The status of an upload that sends its start and never ends. */
async function statusOfUnfinished(headers, start) {
  const upload = request(`${server.origin}/admin/scores`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=b', ...headers },
  });
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.xml"\r\n\r\n');
  upload.write(start);
  const [reply] = await once(upload, 'response');
  upload.on('error', () => {}).destroy();
  return reply.statusCode;
}

describe('details', () => {
  test('come from the file unless the form gives them', async () => {
    const file = plainScore({ title: 'In the file', composer: 'Clara Schumann' });
    const score = await published(server, 'a.xml', file, { title: ' <b>Romanze</b>\n№ 2 ', bpm: 60 });
    expect(score).toMatchObject({ title: '<b>Romanze</b> № 2', composer: 'Clara Schumann', baseBpm: 60 });
    expect(await listedTitles(server, 'q=romanze')).toEqual([score.title]);
    await expectImages(server, score);
  });

  test('fall back on the file name and "Unknown", with warnings', async () => {
    const score = await published(server, 'Rêverie_no.2.MusicXML', plainScore());
    expect(score).toMatchObject({ title: 'Rêverie no.2', composer: 'Unknown' });
    expect(score.warnings.join()).toMatch(/no title.*No composer/);
  });

  test('are kept when left out or only guessed, and reset when empty', async () => {
    const file = plainScore({ title: 'Original name' });
    const chosen = { title: 'Chosen', category: 'etude', difficulty: 1, licence: 'CC0', source: 'Urtext' };
    const { publishedAt } = await published(server, 'a.xml', file, { ...chosen, bpm: 90 });

    const rerun = await published(server, 'a.xml', file, { difficulty: 2, onlyIfNew: 'category,licence' });
    expect(rerun).toMatchObject({ ...chosen, difficulty: 2, baseBpm: 90, publishedAt });

    const reset = await published(server, 'a.xml', file, { title: '', source: '', bpm: '' });
    expect([reset.title, reset.source, reset.baseBpm]).toEqual(['Original name', undefined, 120]);
    expect(await listedTitles(server, 'q=chosen')).toEqual([]);
  });
});

describe('the same file', () => {
  test('keeps its id however it is saved', async () => {
    const file = plainScore({ title: 'Träumerei' });
    const archive = new AdmZip();
    archive.addFile('score.xml', Buffer.from(file));
    const { id, pageImageUrls } = await published(server, 'a.xml', file);
    const mediaCount = storedMedia(server.dataDir).length;
    for (const bytes of [
      `\ufeff${file}`,
      file.replaceAll('\n', '\r\n'),
      Buffer.from(`\ufeff${file.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
      archive.toBuffer(),
    ]) {
      expect(await published(server, 'B.XML', bytes)).toMatchObject({ id, created: false, pageImageUrls });
    }
    expect(storedMedia(server.dataDir)).toHaveLength(mediaCount);
  });

  test('is one score when sent several times at once', async () => {
    const scores = await Promise.all([1, 2, 3].map(() => published(server, 'a.xml', plainScore({ title: 'Thrice' }))));
    expect(scores.filter(({ created }) => created)).toHaveLength(1);
    expect(await listedTitles(server, 'q=thrice')).toEqual(['Thrice']);
  });

  test('can be fetched back by an editor', async () => {
    const file = plainScore({ title: 'Kept' });
    const reply = await asEditor(server, `/admin/scores/${(await published(server, 'é.xml', file)).id}/original`);
    expect(await reply.text()).toBe(file);
    expect(decodeURIComponent(reply.headers.get('content-disposition'))).toBe("attachment; filename*=UTF-8''é.xml");
  });
});

test('withdrawing deletes a score and its media, but not the pages that another shares', async () => {
  const before = storedMedia(server.dataDir);
  const twin = (title) => published(server, 'a.xml', plainScore({ title, measures: 7 }));
  const [first, second] = [await twin('Castor'), await twin('Pollux')];
  expect(first.pageImageUrls).toEqual(second.pageImageUrls);

  expect((await withdraw(server, first.id)).status).toBe(204);
  expect(await listedTitles(server, 'q=castor')).toEqual([]);
  await expectRefusal(fetch(`${server.origin}/scores/${first.id}`), 404, /no score/);
  await expectRefusal(withdraw(server, first.id), 404, /no score/);
  await expectImages(server, second);

  const [third] = await Promise.all([twin('Leda'), withdraw(server, second.id)]);
  await expectImages(server, third);
  await withdraw(server, third.id);
  expect(storedMedia(server.dataDir).sort()).toEqual(before.sort());
});

describe('refusals', () => {
  let total;
  beforeAll(async () => ({ total } = await getJson(server, '/scores')));
  afterEach(async () => expect(await getJson(server, '/scores')).toMatchObject({ total }));

  test.each([
    ['POST', '/admin/scores'],
    ['DELETE', '/admin/scores/any'],
    ['GET', '/admin/scores/any/original'],
  ])('%s %s needs the token', async (method, path) => {
    await expectRefusal(fetch(server.origin + path, { method }), 401, /Send the admin token/);
    await expectRefusal(asEditor({ ...server, token: `${server.token}x` }, path, { method }), 401, /wrong/);
  });

  test('a wrong token or too large a file is refused before the upload ends', async () => {
    const authorization = `Bearer ${server.token}`;
    expect(await statusOfUnfinished({}, 'x')).toBe(401);
    expect(await statusOfUnfinished({ authorization, 'content-length': 2 ** 30 }, 'x')).toBe(413);
    expect(await statusOfUnfinished({ authorization }, Buffer.alloc(MAX_UPLOAD_BYTES + 1000))).toBe(413);
  });

  test('the size limit is exact', async () => {
    await expectRefusal(server.publish('a.xml', Buffer.alloc(MAX_UPLOAD_BYTES + 1)), 413, /20 MB/);
    await expectRefusal(server.publish('a.xml', Buffer.alloc(MAX_UPLOAD_BYTES, '%PDF')), 415, /PDF/);
  });

  test.each([
    [{ category: undefined }, /^category is required/],
    [{ category: 'jazz' }, /^category must be one of/],
    [{ difficulty: 6 }, /^difficulty must/],
    [{ licence: ' ' }, /^licence must not be empty/],
    [{ bpm: 'fast' }, /^bpm must/],
    [{ title: 'x'.repeat(201) }, /^title must be at most 200/],
    [{ onlyIfNew: 'title' }, /^onlyIfNew may list only/],
    [{ license: 'MIT' }, /no field named "license"/],
  ])('%j names the field', (fields, message) =>
    expectRefusal(server.publish('a.xml', plainScore(), fields), 400, message),
  );

  test("the reader's refusal comes through with its cause", () =>
    expectRefusal(server.publish('a.xml', '%PDF-1.7'), 415, /PDF/));

  test('a body that is not a whole form with a file', async () => {
    await expectRefusal(post(new FormData()), 400, /file is required/);
    await expectRefusal(post('{}', { 'content-type': 'application/json' }), 415, /multipart/);
    await expectRefusal(post(plainScore(), { 'content-type': 'application/xml' }), 415, /multipart/);
    const cut = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.xml"\r\n\r\n<score';
    await expectRefusal(post(cut, { 'content-type': 'multipart/form-data; boundary=b' }), 400, /could not be read/);
  });
});
