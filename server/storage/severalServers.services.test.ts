/** Two processes on one PostgreSQL database and one SeaweedFS bucket. */
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { signInMember } from '../../tests/support/accounts';
import {
  correct,
  expectImages,
  expectRefusal,
  getJson,
  listedTitles,
  published,
  purge,
  scratchFolders,
  withdraw,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { expectSoon, until } from '../../tests/support/wait';

const folderWith = scratchFolders();
let options;
let first;
let second;

/** Lies between the first server and the store. While it is shut, pictures pass and PDFs wait. */
let gate;
const relay = createServer(async (incoming, reply) => {
  if (gate && incoming.method === 'PUT' && incoming.url.endsWith('.pdf')) {
    gate.isReached = true;
    await gate.promise;
  }
  const { method, headers, url } = incoming;
  const onward = request(second.storage.S3_ENDPOINT + url, { method, headers }, (answer) =>
    answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
  );
  incoming.pipe(onward.on('error', () => reply.destroy()));
});

const startFirst = async () =>
  (first = await startServer({ ...options, env: { S3_ENDPOINT: `http://127.0.0.1:${relay.address().port}` } }));

/** Resolves once the first server has written some of the score's files, and committed nothing. */
async function publishHalfWay(title) {
  const before = await second.storedMedia();
  gate = Promise.withResolvers();
  const upload = first.publish('a.xml', plainScore({ title })).catch((error) => error);
  await until(async () => gate.isReached && (await second.storedMedia()).length > before.length);
  return { upload, before };
}

const isWaitingForLock = async () =>
  (
    await second.query(
      `select pid from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
    )
  ).length > 0;

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  options = { dataDir: folderWith() };
  const together = { ...options, starterDir: folderWith({ 'a.xml': plainScore({ title: 'Starter' }) }) };
  [first, second] = await Promise.all([startServer(together), startServer(together)]);
  await first.stop();
  await startFirst();
}, 180_000);
afterEach(() => (gate = undefined));
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  relay.close().closeAllConnections();
});

test('servers that start together on an empty database publish each starter once', async () => {
  expect(second.storage.DATABASE_URL).toMatch(/^postgres/);
  await expectSoon(() => listedTitles(second)).toEqual(['Starter']);
});

test('what is done on one shows on the other', async () => {
  const score = await published(first, 'a.xml', plainScore({ title: 'Shared' }));
  expect(score).toMatchObject(await getJson(second, `/scores/${score.id}`));
  await expectImages(second, score);

  await correct(first, score.id, { tags: 'barcarolle', vip: true });
  await until(async () => (await listedTitles(second, 'q=barcarolle')).length === 1);
  await expectRefusal(fetch(second.origin + score.pageImageUrls[0]), 404, /nothing/);
  const member = await signInMember(first);
  const headers = { authorization: `Bearer ${member.token}` };
  expect((await fetch(`${second.origin}/scores/${score.id}/pdf`, { headers })).status).toBe(200);

  for (const [takeOut, id] of [
    [withdraw, score.id],
    [purge, (await getJson(second, '/scores?q=starter')).items[0].id],
  ]) {
    await takeOut(first, id);
    await until(async () => (await getJson(second, `/scores?ids=${id}`)).total === 0);
  }
});

test('one file sent to both is one score, and corrections on both are both kept', async () => {
  const scores = await Promise.all(
    [first, second].map((server) => published(server, 'a.xml', plainScore({ title: 'Twice' }))),
  );
  expect(scores.map(({ created }) => created).sort()).toEqual([false, true]);
  const { id } = scores[0];
  await Promise.all([correct(first, id, { title: 'Once' }), correct(second, id, { composer: 'Field' })]);
  await until(async () => (await listedTitles(first, 'q=once+field')).length === 1);
});

test("a sweep leaves the other's uncommitted pages", async () => {
  const { id } = await published(second, 'a.xml', plainScore({ title: 'Swept' }));
  const { upload } = await publishHalfWay('Slow');
  const purged = purge(second, id);
  await until(isWaitingForLock);
  gate.resolve();
  const [receipt] = await Promise.all([(await upload).json(), purged]);
  for (const layout of ['phone', 'page'])
    await expectImages(second, await getJson(second, `/scores/${receipt.id}?layout=${layout}`));
});

test('a server that loses the database half-way commits nothing, and carries on', async () => {
  const { upload } = await publishHalfWay('Cut off');
  await second.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
  );
  gate.resolve();
  await expectRefusal(upload, 500, /log has the cause/);
  expect(await listedTitles(second, 'q=cut+off')).toEqual([]);
  await expectImages(second, await published(first, 'a.xml', plainScore({ title: 'Cut off' })));
});

test('a server killed half-way leaves no score, no lock and, after a sweep, no files', async () => {
  const { before } = await publishHalfWay('Killed');
  await first.kill();
  gate = undefined;
  const { id } = await published(second, 'a.xml', plainScore({ title: 'Survivor' }));
  await purge(second, id);
  expect(await listedTitles(second, 'q=killed')).toEqual([]);
  expect(await second.storedMedia()).toEqual(before);
});
