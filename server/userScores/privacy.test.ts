import { randomUUID } from 'node:crypto';
import { caller, grantVip } from '../../tests/support/accounts';
import { asEditor, getJson, purge } from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { blockPdf, newOwner, scratchFiles } from '../../tests/support/userScores';

const XML = plainScore({ title: 'Secret song' });

let server, ann, bob, pdf, scores, versionBefore;
const lookUp = async (call, ids) => (await call('POST', '/score-lookup', { ids })).body;
const picturesIn = (document) => [...new Set(JSON.stringify(document).match(/\/my-scores\/[\w-]+\/media\/[\w.]+/g))];

beforeAll(async () => {
  server = await startServer();
  [ann, bob, pdf] = [await newOwner(server), await newOwner(server), await blockPdf(2)];
  await grantVip(server, ann.email);
  versionBefore = (await lookUp(bob.call, [])).version;
  scores = [await ann.add({ 'Secret book.pdf': pdf }, { uploadId: 'same' }), await ann.add({ 'a.xml': XML })];
});
afterAll(() => server.stop());

const readingPaths = (id, pictures) => [
  ...['', '?layout=page', '/preview', '/pdf'].map((rest) => `/scores/${id}${rest}`),
  `/my-scores/${id}/original`,
  ...pictures.map((url) => `/my-scores/${id}/media/${url.split('/').at(-1)}`),
];

test('to a guest, another user and the editor, every call answers as for an id that no score has', async () => {
  for (const { id } of scores) {
    const pictures = picturesIn(await ann.document(id));
    const answers = (call, id) =>
      Promise.all(
        [
          ...readingPaths(id, pictures).map((path) => ['GET', path]),
          ['PATCH', `/my-scores/${id}`, { title: 'Taken' }],
          ['POST', `/my-scores/${id}/pieces`, { from: 1, to: 1 }],
          ['DELETE', `/my-scores/${id}`],
          ['PUT', `/favorites/${id}`],
          ['GET', `/admin/scores/${id}/original`],
          ['DELETE', `/admin/scores/${id}?purge=true`],
        ].map(async (request) => {
          const { status, headers, body } = await call(...request);
          return { status, body, headers: { ...Object.fromEntries(headers), date: '' } };
        }),
      );
    for (const call of [caller(server), bob.call, caller(server, server.token)]) {
      const real = await answers(call, id);
      expect(real.filter(({ status }) => status !== 401 && status !== 404)).toEqual([]);
      expect(real).toEqual(await answers(call, randomUUID()));
      expect(await lookUp(call, [id])).toEqual({ version: versionBefore, items: [] });
    }
  }
  expect((await ann.list()).items).toEqual(scores.toReversed());
});

test('no list holds one, and its pictures have no public address', async () => {
  const lists = await Promise.all(['/scores', '/scores?q=secret', '/composers'].map((path) => getJson(server, path)));
  lists.push(await (await asEditor(server, '/admin/scores')).json(), await bob.list());
  expect(lists.flatMap(({ items }) => items)).toEqual([]);
  for (const name of await server.storedMedia()) {
    for (const folder of ['/media', '/vip-media']) expect((await ann.get(`${folder}/${name}`)).status).toBe(404);
  }
});

test('no cache may keep what the owner is sent', async () => {
  for (const { id } of scores) {
    for (const path of ['/my-scores', ...readingPaths(id, picturesIn(await ann.document(id)))]) {
      const { status, headers } = await ann.call('GET', path);
      expect([path, status, headers.get('cache-control')]).toEqual([path, 200, 'private, no-store']);
    }
  }
});

test("the owner's library knows them", async () => {
  const ids = scores.map(({ id }) => id);
  expect((await lookUp(ann.call, ids)).items).toMatchObject([
    { summary: { title: 'Secret book', own: 'pictures' }, withdrawn: false },
    { summary: { title: 'Secret song', own: 'notes' }, withdrawn: false },
  ]);
  const items = ids.map((scoreId) => ({ scoreId }));
  expect((await ann.call('POST', '/favorites', { items })).body.items).toHaveLength(2);
  expect((await bob.call('POST', '/favorites', { items })).body.items).toEqual([]);
  const { id } = (await ann.call('POST', '/collections', { name: 'Recital' })).body;
  expect((await ann.call('PUT', `/collections/${id}/items/${ids[0]}`)).status).toBeLessThan(300);
});

test("the same files are another user's own scores, and deleting those erases their files and no others", async () => {
  const anns = await server.storedMedia();
  const sent = await bob.send({ 'Secret book.pdf': pdf }, { uploadId: 'same' });
  expect(sent.status).toBe(201);
  const bobs = [await bob.settled(sent.id), await bob.add({ 'a.xml': XML })];
  expect(await server.storedMedia()).toHaveLength(anns.length * 2);
  const annsPicture = scores[0].coverUrl.replace(scores[0].id, sent.id);
  expect((await bob.get(annsPicture)).status).toBe(404);

  const { id, created } = await (await server.publish('a.xml', XML)).json();
  expect(created).toBe(true);
  await purge(server, id);

  await bob.call('PATCH', `/my-scores/${bobs[1].id}`, { title: 'Printed again' });
  for (const score of bobs) expect((await bob.call('DELETE', `/my-scores/${score.id}`)).status).toBe(204);
  expect(await server.storedMedia()).toEqual(anns);
  expect((await bob.get(`/scores/${sent.id}`)).status).toBe(404);
});

test('deleting the account erases every file and row', async () => {
  expect((await ann.call('DELETE', '/me')).status).toBe(204);
  expect([await server.storedMedia(), scratchFiles(server)]).toEqual([[], []]);
  for (const table of ['user_scores', 'user_score_pages', 'user_score_documents', 'user_score_files']) {
    expect(await server.query(`select * from ${table}`)).toEqual([]);
  }
});
