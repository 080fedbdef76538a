import { PDFDocument } from '@cantoo/pdf-lib';
import { grantVip } from '../../tests/support/accounts';
import sharp from 'sharp';
import { pictureDocumentSchema } from '../../src/lib/score/pictureSchema';
import { userScoreSchema } from '../../src/lib/userScores/schema';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { blockNumber, blockPdf, blockPhoto, newOwner } from '../../tests/support/userScores';

let server, ann, book, pdf;
beforeAll(async () => {
  server = await startServer();
  ann = await newOwner(server);
  pdf = await blockPdf(4);
  await grantVip(server, ann.email);
  book = await ann.add({ 'Grade_5 pieces.pdf': pdf });
});
afterAll(() => server.stop());

/** Which of the made pages a score shows, in order. */
async function shownNumbers(id) {
  const { pages, sourcePages } = await ann.document(id);
  const urls = pages.map(({ sourcePage }) => sourcePages.find((source) => source.sourcePage === sourcePage).url);
  return Promise.all(urls.map(async (url) => blockNumber(await ann.bytes(url))));
}

test('a PDF is listed under its name, and has systems and no measures', async () => {
  expect(userScoreSchema.parse(book)).toMatchObject({ title: 'Grade 5 pieces', composer: '', status: 'ready' });
  expect(book).toMatchObject({ own: 'pictures', pageCount: 4, progress: { done: 4, total: 4 } });
  const sent = await ann.document(book.id, '?layout=page');
  expect([sent.measures, sent.events]).toEqual([undefined, undefined]);
  const { systems, pages, pageImageUrls } = pictureDocumentSchema.parse(sent);
  expect(systems).toEqual([1, 2, 3, 4].map((page) => ({ page, sourcePage: page, box: { x: 0, y: 0, w: 1, h: 1 } })));
  expect(await shownNumbers(book.id)).toEqual([1, 2, 3, 4]);
  for (const url of [book.coverUrl, pageImageUrls[0]]) {
    const { format } = await sharp(await ann.bytes(url)).metadata();
    expect((await ann.get(url)).headers.get('content-type')).toBe(`image/${format}`);
  }
  const { width, height } = pages[0];
  expect(await sharp(await ann.bytes(pageImageUrls[0])).metadata()).toMatchObject({ width, height, hasAlpha: true });
  expect((await ann.bytes(`/my-scores/${book.id}/original`)).equals(pdf)).toBe(true);
});

test('the first page can be read as soon as the upload is answered', async () => {
  const { id } = await ann.send({ 'thick.pdf': await blockPdf(600) });
  expect(await ann.document(id)).toMatchObject({ status: 'working', sourcePageCount: 600 });
  expect((await shownNumbers(id))[0]).toBe(1);
  await ann.call('DELETE', `/my-scores/${id}`);
});

test('photos make one score in the order sent, and each can be taken out', async () => {
  const photos = { 'c.jpg': await blockPhoto(3), 'a.jpg': await blockPhoto(1), 'b.jpg': await blockPhoto(2) };
  const { id, originals, ...score } = await ann.add(photos, { title: 'Lesson', composer: 'Ann' });
  expect(score).toMatchObject({ title: 'Lesson', composer: 'Ann', pageCount: 3 });
  expect(await shownNumbers(id)).toEqual([3, 1, 2]);
  expect(originals.map(({ name, type }) => [name, type])).toEqual(
    Object.keys(photos).map((name) => [name, 'image/jpeg']),
  );
  expect(await Promise.all(originals.map(({ url }) => ann.bytes(url)))).toEqual(Object.values(photos));
  expect((await ann.get(`/my-scores/${id}/original?file=4`)).status).toBe(400);

  const piece = (await ann.call('POST', `/my-scores/${id}/pieces`, { from: 2, to: 3 })).body;
  await ann.call('DELETE', `/my-scores/${id}`);
  expect((await ann.settled(piece.id)).originals.map(({ name }) => name)).toEqual(['a.jpg', 'b.jpg']);
  expect(await shownNumbers(piece.id)).toEqual([1, 2]);
});

test('pages are reordered, turned and dropped, and all come back', async () => {
  const before = await ann.document(book.id);
  const pages = [{ sourcePage: 3 }, { sourcePage: 1, rotate: 90 }];
  const { body } = await ann.call('PATCH', `/my-scores/${book.id}`, { pages });
  expect(body.revision).not.toBe(book.revision);
  await ann.settled(book.id);
  const after = await ann.document(book.id);
  expect(after.pages).toMatchObject(pages);
  expect(after.systems.map(({ page, sourcePage }) => [page, sourcePage]).join(' ')).toBe('1,3 2,1');
  expect([before.pages[0], after.pages[1]].map(({ width, height }) => width > height)).toEqual([false, true]);
  expect(after.sourcePages).toEqual(before.sourcePages);
  const printed = await PDFDocument.load(Uint8Array.from(await ann.bytes(`/scores/${book.id}/pdf`)));
  expect(printed.getPages().map((page) => page.getWidth() > page.getHeight())).toEqual([false, true]);

  await ann.call('PATCH', `/my-scores/${book.id}`, { pages: null });
  expect(await ann.document(book.id)).toEqual({ ...before, revision: expect.any(String) });
});

test('a sheet of two pages is split, and one half can be turned by itself', async () => {
  const music = await ann.add({ 'a.xml': plainScore({ measures: 60 }) });
  const input = await sharp(await ann.bytes((await ann.document(music.id, '?layout=page')).pageImageUrls[0]))
    .resize(1400, 1900, { fit: 'fill' })
    .toBuffer();
  const sheet = sharp({ create: { width: 2800, height: 1900, channels: 3, background: 'white' } });
  const { id } = await ann.add({
    'a.png': await sheet
      .composite([0, 1400].map((left) => ({ input, left, top: 0 })))
      .png()
      .toBuffer(),
  });
  const before = await ann.document(id);
  expect(before.pages).toMatchObject([1, 2].map((half) => ({ sourcePage: 1, half })));
  expect(before.systems.filter(({ page }) => page === 2).length).toBeGreaterThan(3);

  await ann.call('PATCH', `/my-scores/${id}`, { pages: [{ sourcePage: 1, half: 2, rotate: 90 }] });
  await ann.settled(id);
  const { pages, pageImageUrls } = await ann.document(id);
  const [upright, turned] = [before.pages[1], pages[0]];
  const size = { width: upright.height, height: upright.width };
  expect(pages).toMatchObject([{ half: 2, rotate: 90, ...size }]);
  expect(await sharp(await ann.bytes(pageImageUrls[0])).metadata()).toMatchObject({ ...size, hasAlpha: true });
  // A clockwise turn takes the top left corner to the top right.
  const onSource = ({ toSource: m }, x, y) =>
    [0, 3].map((at) => (m[at] * x + m[at + 1] * y + m[at + 2]) / (m[6] * x + m[7] * y + m[8]));
  expect(onSource(turned, 1, 0)).toEqual(onSource(upright, 0, 0).map((value) => expect.closeTo(value)));
});

test.each([
  [{ pages: [] }, /at least one page/],
  [{ pages: [{ sourcePage: 5 }] }, /from 1 to 4/],
  [{ pages: [{ sourcePage: 1 }, { sourcePage: 1 }] }, /none twice/],
  [{ pages: [{ sourcePage: 1, rotate: 45 }] }, /0, 90, 180 or 270/],
  [{ title: 'x'.repeat(201) }, /at most 200/],
  [{ tittle: 'x' }, /no field named "tittle"/],
])('the change %j is refused', async (change, message) => {
  const { status, body } = await ann.call('PATCH', `/my-scores/${book.id}`, change);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(message)]);
});

test('a page range becomes a piece that holds only its pages, and outlives the book', async () => {
  const { id } = await ann.add({ 'book.pdf': pdf }, { composer: 'Czerny' });
  await ann.call('PATCH', `/my-scores/${id}`, { pages: [1, 4, 2].map((sourcePage) => ({ sourcePage })) });
  const cut = (range) => ann.call('POST', `/my-scores/${id}/pieces`, range);
  expect((await cut({ from: 2, to: 4 })).status).toBe(400);
  const { body } = await cut({ from: 2, to: 3, uploadId: 'piece' });
  expect((await cut({ from: 2, to: 3, uploadId: 'piece' })).body).toEqual(body);
  await ann.call('DELETE', `/my-scores/${id}`);

  const piece = await ann.settled(body.id);
  expect(piece).toMatchObject({ title: 'book, pages 2–3', composer: 'Czerny', status: 'ready' });
  expect(await shownNumbers(piece.id)).toEqual([4, 2]);
  expect((await PDFDocument.load(Uint8Array.from(await ann.bytes(piece.originals[0].url)))).getPageCount()).toBe(2);
});

test('one bad photo among several is named, the others can be read, and dropping it clears the failure', async () => {
  const noise = sharp({ create: { width: 400, height: 400, channels: 3, noise: { type: 'gaussian', mean: 200 } } });
  const cut = (await noise.jpeg().toBuffer()).subarray(0, 3000);
  expect(await ann.send({ 'cut.jpg': cut })).toMatchObject({ status: 422, error: { code: 'damaged_file' } });

  const score = await ann.add({ 'a.jpg': await blockPhoto(1), 'cut.jpg': cut, 'c.jpg': await blockPhoto(3) });
  expect(score).toMatchObject({ status: 'failed', isReadable: true });
  expect(score.failure).toEqual({ code: 'damaged_file', message: expect.stringMatching(/^Page 2 .*damaged/) });
  expect(await shownNumbers(score.id)).toEqual([1, 3]);
  const { body } = await ann.call('PATCH', `/my-scores/${score.id}`, { pages: [{ sourcePage: 1 }, { sourcePage: 3 }] });
  expect([body.status, body.failure]).toEqual(['ready', undefined]);
});
