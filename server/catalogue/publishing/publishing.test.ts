import { once } from 'node:events';
import { request } from 'node:http';
import AdmZip from 'adm-zip';
import {
  asEditor,
  correct,
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  purge,
  restore,
  withdraw,
} from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { startServer } from '../../../tests/support/server';
import { listScores, sendScore } from '../../cli/adminClient';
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
    for (const bytes of [
      `\ufeff${file}`,
      file.replaceAll('\n', '\r\n'),
      Buffer.from(`\ufeff${file.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
      archive.toBuffer(),
    ]) {
      expect(await published(server, 'B.XML', bytes)).toMatchObject({ id, created: false, pageImageUrls });
    }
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
    expect(reply.headers.get('content-disposition')).toMatch(/^attachment; .*filename\*=UTF-8''%C3%A9.xml$/);
  });
});

describe('a correction', () => {
  const unchanged = ({ id, publishedAt, tracks }) => ({ id, publishedAt, tracks });

  test('of the file keeps the id and the details, and the old file does not come back', async () => {
    const [wrong, right] = [4, 5].map((measures) => plainScore({ title: 'Corrected', measures }));
    const before = await published(server, 'a.xml', wrong, { source: 'Urtext' });
    expect(await (await correct(server, before.id, { file: right })).json()).toMatchObject({
      id: before.id,
      created: false,
    });

    const rerun = await published(server, 'a.xml', wrong);
    expect(rerun).toMatchObject({ ...unchanged(before), source: 'Urtext', kept: ['file'] });
    expect(rerun.measures).toHaveLength(5);
    expect(await listedTitles(server, 'q=corrected')).toEqual(['Corrected']);
    expect(await (await asEditor(server, `/admin/scores/${before.id}/original`)).text()).toBe(right);
    await expectImages(server, rerun);
    // Someone may have the old rendition open.
    await expectImages(server, before);

    await expectRefusal(correct(server, before.id, { file: '%PDF', title: 'Lost' }), 415, /PDF/);
    expect(rerun).toMatchObject(await getJson(server, `/scores/${before.id}`));
  });

  test('of details stores nothing new, unless they are printed on the page', async () => {
    const before = await published(server, 'a.xml', plainScore({ title: 'Detailed' }));
    const printed = async () => (await getJson(server, `/scores/${before.id}?layout=page`)).pageImageUrls;
    const [media, pages] = [await server.storedMedia(), await printed()];
    const details = { difficulty: 5, set: 'Book I', setPosition: 2, note: 'Slowly.', popularity: 9, key: 'C major' };
    await correct(server, before.id, { ...details, tags: ' lullaby,,calm , calm' });
    expect(await getJson(server, `/scores/${before.id}`)).toMatchObject({ ...details, tags: ['lullaby', 'calm'] });
    expect(await server.storedMedia()).toEqual(media);

    await correct(server, before.id, { title: 'Renamed', set: '' });
    const after = await getJson(server, `/scores/${before.id}`);
    expect(after).toMatchObject({ ...unchanged(before), title: 'Renamed', pageImageUrls: before.pageImageUrls });
    expect([after.set, after.revision === before.revision]).toEqual([undefined, false]);
    expect(await printed()).not.toEqual(pages);
  });

  test('is not lost to another made at the same time', async () => {
    const { id } = await published(server, 'a.xml', plainScore({ title: 'Contested' }));
    const changes = [{ composer: 'Field' }, { difficulty: 1 }, { tags: 'night' }];
    await Promise.all(changes.map((change) => correct(server, id, change)));
    expect(await getJson(server, `/scores/${id}`)).toMatchObject({ composer: 'Field', difficulty: 1, tags: ['night'] });
  });
});

test('an import knows its score by its own name, and gives way to the editor', async () => {
  const sent = { ref: 'editions/one', unlessEdited: 'all', composer: 'Hummel' };
  const { id } = await published(server, 'a.xml', plainScore({ title: 'Imported' }), sent);
  await correct(server, id, { difficulty: 1 });
  const better = plainScore({ title: 'Imported', measures: 2 });
  const again = await published(server, 'b.xml', better, { ...sent, difficulty: 4, category: 'etude' });
  expect(again).toMatchObject({ id, difficulty: 1, category: 'etude', kept: ['difficulty'], playOrder: [1, 2] });
  expect(await published(server, 'b.xml', better, { ...sent, category: 'etude' })).toMatchObject({
    revision: again.revision,
  });

  await withdraw(server, id);
  const target = { address: server.origin, token: server.token };
  const details = { ...sent, category: 'famous', difficulty: 1, licence: 'Test only' };
  expect(await sendScore(target, undefined, details)).toMatchObject({ id, withdrawn: true });
  const listed = { id, ref: sent.ref, category: 'famous', withdrawnAt: expect.any(String) };
  expect(await listScores(target)).toContainEqual(expect.objectContaining(listed));
  await expect(sendScore(target, undefined, { ...details, ref: 'new' })).rejects.toMatchObject({ code: 'bad_field' });
});

test('a withdrawn score is kept whole and stays out until it is restored', async () => {
  const file = plainScore({ title: 'Withdrawn' });
  const score = await published(server, 'a.xml', file);
  await expectImages(server, score);
  expect((await withdraw(server, score.id)).status).toBe(204);
  const rerun = await server.publish('a.xml', file);
  expect([rerun.status, (await rerun.json()).withdrawn]).toEqual([200, true]);
  expect(await listedTitles(server, 'q=withdrawn')).toEqual([]);
  for (const path of ['', '/preview', '/pdf'])
    await expectRefusal(fetch(`${server.origin}/scores/${score.id}${path}`), 404, /no score/);
  await expectRefusal(fetch(server.origin + score.pageImageUrls[0]), 404, /nothing/);
  await expectRefusal(withdraw(server, score.id), 404, /no score/);

  expect((await restore(server, score.id)).status).toBe(204);
  expect(score).toMatchObject({ ...(await getJson(server, `/scores/${score.id}`)), revision: score.revision });
  await expectImages(server, score);

  await withdraw(server, score.id);
  expect(await published(server, 'a.xml', file, { overwrite: 'true' })).toMatchObject({
    withdrawn: false,
    title: 'Withdrawn',
  });
});

test('purging erases a score with all its media, but not the pages of its twin', async () => {
  const before = await server.storedMedia();
  const twin = (title) => published(server, 'a.xml', plainScore({ title, measures: 7 }));
  const [first, second] = await Promise.all([twin('Castor'), twin('Pollux')]);
  await correct(server, first.id, { composer: 'Rameau' });

  expect((await purge(server, first.id)).status).toBe(204);
  await expectRefusal(restore(server, first.id), 404, /no score/);
  await expectImages(server, second);
  await withdraw(server, second.id);
  await purge(server, second.id);
  expect(await server.storedMedia()).toEqual(before);
});

describe('refusals', () => {
  let total;
  beforeAll(async () => ({ total } = await getJson(server, '/scores')));
  afterEach(async () => expect(await getJson(server, '/scores')).toMatchObject({ total }));

  test.each([
    ['POST', '/admin/scores'],
    ['GET', '/admin/scores'],
    ['PUT', '/admin/scores/any'],
    ['DELETE', '/admin/scores/any'],
    ['POST', '/admin/scores/any/restore'],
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
    [{ vip: 'maybe' }, /^vip must be true or false/],
    [{ sourceUrl: 'javascript:alert(1)' }, /^sourceUrl must be an http/],
    [{ popularity: 101 }, /^popularity must/],
    [{ tags: 'x'.repeat(41) }, /^tags must be at most 40/],
    [{ unlessEdited: 'colour' }, /^unlessEdited may list only/],
    [{ onlyIfNew: 'title' }, /^onlyIfNew may list only/],
    [{ license: 'MIT' }, /no field named "license"/],
  ])('%j names the field', (fields, message) =>
    expectRefusal(server.publish('a.xml', plainScore(), fields), 400, message),
  );

  test.each(['unknown', '%00'])('the id %s is no score', async (id) => {
    for (const call of [withdraw, purge, restore]) await expectRefusal(call(server, id), 404, /no score/);
    await expectRefusal(correct(server, id, { title: 'Any' }), 404, /no score/);
    await expectRefusal(asEditor(server, `/admin/scores/${id}/original`), 404, /no score/);
  });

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
