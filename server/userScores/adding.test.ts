import { once } from 'node:events';
import { request } from 'node:http';
import { grantVip } from '../../tests/support/accounts';
import { startServer } from '../../tests/support/server';
import { blockPdf, blockPhoto, newOwner, scratchFiles } from '../../tests/support/userScores';
import { expectSoon } from '../../tests/support/wait';
import { nodeRequire } from '../scores/nodeRequire';

const MB = 2 ** 20;

let server, ann, photo;
beforeAll(async () => {
  server = await startServer();
  [ann, photo] = [await newOwner(server), await blockPhoto(1)];
});
afterAll(() => server.stop());

/** An upload whose body the test writes by hand, and need not end. */
function openUpload(user, headers = {}) {
  const upload = request(`${server.origin}/my-scores`, {
    method: 'POST',
    headers: { ...user.headers, 'content-type': 'multipart/form-data; boundary=b', ...headers },
  });
  upload.on('error', () => {});
  const startFile = () =>
    upload.write('\r\n--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  startFile();
  return {
    upload,
    startFile,
    status: new Promise((resolve) => upload.on('response', (reply) => resolve(reply.statusCode))),
  };
}

test.each([
  ['an empty file', async () => ({ 'a.pdf': '' }), 422, /empty/],
  ['a damaged PDF', async () => ({ 'a.pdf': (await blockPdf(1)).subarray(0, 200) }), 422, /damaged/],
  ['601 pages', async () => ({ 'a.pdf': await blockPdf(601) }), 413, /limit is 600/],
  ['MIDI', async () => ({ 'a.mid': 'MThd\0\0\0\x06' }), 415, /MuseScore/],
  ['XML that is no score', async () => ({ 'a.xml': '<recipe/>' }), 415, /MusicXML/],
  ['a PDF among photos', async () => ({ 'a.jpg': photo, 'b.pdf': await blockPdf(1) }), 422, /Add b.pdf by itself/],
  ['text among photos', async () => ({ 'a.jpg': photo, 'b.txt': 'words' }), 415, /^b.txt: /],
  ['no file', async () => ({}), 400, /file is required/],
  [
    '601 photos',
    async () => Object.fromEntries(Array.from({ length: 601 }, (_, at) => [`${at}.jpg`, 'x'])),
    413,
    /600 photos/,
  ],
])('%s is refused with the cause, and nothing is kept', async (_name, files, status, message) => {
  expect(await ann.send(await files(), { title: 'A' })).toMatchObject({
    status,
    error: { message: expect.stringMatching(message) },
  });
  expect([(await ann.list()).items, await server.storedMedia(), scratchFiles(server)]).toEqual([[], [], []]);
});

test('a body that is no form, or has an unknown field, is refused', async () => {
  expect((await ann.call('POST', '/my-scores', { file: 'a' })).status).toBe(415);
  expect((await ann.send({ 'a.jpg': photo }, { name: 'A' })).error.message).toBe('There is no field named "name".');
});

test('a form that ends in the middle of its file is refused', async () => {
  const { upload, status } = openUpload(ann);
  upload.end(photo);
  expect(await status).toBe(400);
});

test('more than 100 MB is refused before its end, whether it is declared, one file or several', async () => {
  const declared = openUpload(ann, { 'content-length': 500 * MB });
  expect(await declared.status).toBe(413);
  declared.upload.destroy();
  for (const megabytesEach of [102, 51]) {
    const { upload, startFile, status } = openUpload(ann);
    for (let sent = 1; sent <= 102; sent++) {
      upload.write(Buffer.alloc(MB));
      if (sent === megabytesEach) startFile();
    }
    expect(await status).toBe(413);
    upload.destroy();
  }
  expect(scratchFiles(server)).toEqual([]);
});

test('uploads that are cut leave nothing and hold up no later one, also those cut while they wait', async () => {
  const uploads = Array.from({ length: 20 }, () => openUpload(ann).upload);
  for (const upload of uploads) upload.write(Buffer.alloc(1000));
  await expectSoon(() => scratchFiles(server)).toHaveLength(8);
  await Promise.all(uploads.map((upload) => once(upload.destroy(), 'close').catch(() => {})));
  await expectSoon(() => scratchFiles(server)).toEqual([]);
  expect((await ann.send({ 'a.jpg': photo })).status).toBe(201);
  expect(server.output()).not.toMatch(/Error/);
});

test('an upload that is sent again, even at the same time, is one score', async () => {
  const bob = await newOwner(server);
  const before = await server.storedMedia();
  const send = () => bob.send({ 'a.jpg': photo }, { uploadId: 'first' });
  const answers = [...(await Promise.all([send(), send(), send()])), await send()];
  const { items } = await bob.list();
  expect(items).toMatchObject([{ uploadId: 'first' }]);
  expect(answers.map(({ id }) => id)).toEqual(Array(4).fill(items[0].id));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  // The original, the untouched page, the cleaned one and its thumbnail.
  expect(await server.storedMedia()).toHaveLength(before.length + 4);
});

test.each([
  ['Für Elise (Übung) 月光.JPG', 'Für Elise (Übung) 月光', 'Für Elise (Übung) 月光.JPG'],
  ['Fu\u0308r_Elise.jpg', 'Für Elise', 'Für_Elise.jpg'],
  [encodeURIComponent('Étude 3/4.jpg'), 'Étude 3-4', 'Étude 3-4.jpg'],
  ['100% Bach; <b>.jpg', '100% Bach; <b>', '100% Bach; <b>.jpg'],
  ['C:\\Scans\\Op. 9 No. 2.jpg', 'Op. 9 No. 2', 'Op. 9 No. 2.jpg'],
  ['Say "when".jpg', 'Say "when"', 'Say "when".jpg'],
])('the file name %s stays text', async (sent, title, name) => {
  const score = await ann.add({ [sent]: photo });
  expect(score).toMatchObject({ title, originals: [{ name }] });
  const { headers } = await ann.get(score.originals[0].url);
  expect(nodeRequire('content-disposition').parse(headers.get('content-disposition'))).toMatchObject({
    type: 'attachment',
    parameters: { filename: name },
  });
});

test('a free account holds 20 scores however they race, a member more, and a lapse only stops adding', async () => {
  const cay = await newOwner(server);
  const send = (uploadId = '') => cay.send({ 'a.jpg': photo }, { uploadId });
  const { id } = await send('first');
  const refused = (await Promise.all(Array.from({ length: 23 }, () => send()))).filter(({ status }) => status !== 201);
  expect(refused).toMatchObject(Array(4).fill({ status: 409, error: { code: 'too_many_scores' } }));
  expect(await cay.list()).toMatchObject({
    used: { scores: 20, bytes: 20 * photo.length },
    limit: { scores: 20, bytes: 200 * MB },
  });
  expect(await send('first')).toEqual({ status: 200, id });
  expect((await cay.call('POST', `/my-scores/${id}/pieces`, { from: 1, to: 1 })).status).toBe(409);

  await grantVip(server, cay.email);
  expect((await send()).status).toBe(201);
  expect((await cay.list()).limit).toEqual({ scores: 2000, bytes: 5120 * MB });

  await server.query("update purchases set plan = 'monthly', expires_at = '2020-01-01T00:00:00.000Z'");
  expect((await send()).error.message).toMatch(/at most 20 scores/);
  expect((await cay.list()).items).toHaveLength(21);
  for (const path of [`/scores/${id}`, `/my-scores/${id}/original`]) {
    expect((await cay.call('GET', path)).status).toBe(200);
  }
  expect((await cay.call('PATCH', `/my-scores/${id}`, { title: 'Still mine' })).body.title).toBe('Still mine');
});

test('a free account holds 200 MB however uploads race, and a file may have all of its 100 MB', async () => {
  const dee = await newOwner(server);
  const large = Buffer.concat([photo], 100 * MB);
  const answers = await Promise.all([1, 2, 3].map(() => dee.send({ 'a.jpg': large })));
  expect(answers.map(({ error }) => error?.code).sort()).toEqual(['storage_full', undefined, undefined]);
  const { id } = answers.find(({ status }) => status === 201);
  expect((await dee.bytes(`/my-scores/${id}/original`)).equals(large)).toBe(true);
  await dee.call('DELETE', `/my-scores/${id}`);
  expect((await dee.send({ 'a.jpg': photo })).status).toBe(201);
});
