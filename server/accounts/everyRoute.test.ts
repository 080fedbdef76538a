/** Walks the running server's own table of routes, so a new route is held to these rules without being listed. */
import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '../../src/constants/membership';
import { caller, newClient, outboxCode, signIn } from '../../tests/support/accounts';
import { note } from '../../tests/support/musicxml';
import { at120 } from '../../tests/support/pieces';
import { preload } from '../../tests/support/preload';
import { startServer } from '../../tests/support/server';

/** What a guest may call. Each holds nothing of any user's, or checks a proof of its own. */
const OPEN = new Set([
  'POST /auth/code',
  'POST /auth/signin',
  'POST /score-lookup',
  'POST /stores/apple/notifications',
  'POST /stores/google/notifications',
  ...['/health', '/stores', '/composers', '/sets', '/scores', '/scores/:id', '/scores/:id/preview', '/media/:name'].map(
    (path) => `GET ${path}`,
  ),
]);
/** These refuse a guest as they do any user who is not a member. */
const FOR_MEMBERS = ['/scores/:id/pdf', '/vip-media/:name'];
const SCREEN = /^GET \/(\*|search|score\/|play\/|learn|library|me\/|browse\/|$)/;

let server, routes, ann, scoreId, collectionId, annsRecord, vipPage;

beforeAll(async () => {
  server = await startServer({ env: { TEST_STORE: '1', ...preload('routeTable') } });
  routes = [...server.output().matchAll(/^ROUTE (\w+) (.+)$/gm)].map(([, method, pattern]) => ({ method, pattern }));
  const long = at120(Array(10).fill(note('C4')));
  scoreId = (await (await server.publish('a.musicxml', long, { title: 'Long', composer: 'Test', vip: 'true' })).json())
    .id;

  ann = await signIn(server);
  const time = new Date().toISOString();
  annsRecord = {
    ...{ id: randomUUID(), scoreId, mode: 'listen', track: 'both', tempoPct: 100, startedAt: time, durationSec: 9 },
    ...{ notesHit: 0, notesMissed: 0, drill: 'bass', questions: 10, correct: 9, waitSec: 1, finishedAt: time },
  };
  collectionId = (await ann.call('POST', '/collections', { name: 'Secret recital' })).body.id;
  for (const call of [
    ['PUT', `/collections/${collectionId}/items/${scoreId}`],
    ['PUT', `/favorites/${scoreId}`],
    ['POST', '/sessions', annsRecord],
    ['POST', '/quiz-results', annsRecord],
    ['PATCH', '/me', { labelStyle: 'solfege' }],
    ['POST', '/playalong/claim', { id: annsRecord.id, timeZone: 'UTC' }],
    ['POST', '/entitlements/verify', { store: 'test', productId: PRODUCT_IDS.lifetime, receipt: 'receipt' }],
  ]) {
    expect([call, (await ann.call(...call)).status < 300]).toEqual([call, true]);
  }
  vipPage = (await ann.call('GET', `/scores/${scoreId}`)).body.pageImageUrls[0].split('/').at(-1);
});
afterAll(() => server.stop());

const nameOf = ({ method, pattern }) => `${method.replace('HEAD', 'GET')} ${pattern}`;
const isOpen = (route) => OPEN.has(nameOf(route)) || SCREEN.test(nameOf(route));
const isForMembers = ({ pattern }) => FOR_MEMBERS.includes(pattern);
const isAdmin = ({ pattern }) => pattern.startsWith('/admin/');

/** Calls a route with Ann's ids wherever an id may go, and with a body that most routes take. */
function visit(call, { method, pattern }) {
  const path = pattern
    .replace(/(?<=^\/collections\/):id/, collectionId)
    .replace(':name', vipPage)
    .replace(/:\w+|\*/g, scoreId);
  const change = {
    kind: 'collection',
    id: collectionId,
    value: null,
    chain: 'bob',
    step: 1,
    base: 0,
    madeAt: Date.now(),
  };
  const body = {
    ...{ ...annsRecord, userId: ann.user.id, name: 'Taken over', items: [], timeZone: 'UTC', tempoPct: 50, correct: 1 },
    ...{
      since: 0,
      sentAt: Date.now(),
      changes: [change],
      store: 'test',
      productId: PRODUCT_IDS.lifetime,
      receipt: 'receipt',
    },
  };
  const sent = pattern === '/me' ? { labelStyle: 'letter' } : body;
  return call(method, `${path}?timeZone=UTC&userId=${ann.user.id}`, /GET|HEAD/.test(method) ? undefined : sent);
}

/** The routes among these that answer with another status. */
async function notRefused(call, chosen, status = 401) {
  const replies = await Promise.all(chosen.map((route) => visit(call, route)));
  return chosen.filter((_route, index) => replies[index].status !== status).map(nameOf);
}

const allThatAnnSees = () =>
  Promise.all(
    routes
      .filter((route) => route.method === 'GET' && !isOpen(route))
      .map(async (route) => (await visit(ann.call, route)).body),
  );

test('the table has the routes of every subject', () => {
  expect(routes.map(nameOf)).toEqual(
    expect.arrayContaining(['GET /scores', 'DELETE /me', 'POST /sync', 'PUT /admin/entitlements']),
  );
});

test('no token, a made-up one and one that has ended get nothing but the open routes', async () => {
  const gone = await signIn(server);
  await gone.call('POST', '/auth/signout');
  const closed = routes.filter((route) => !isOpen(route) && !isForMembers(route));
  for (const call of [caller(server), caller(server, 'made-up'), gone.call]) {
    expect(await notRefused(call, closed)).toEqual([]);
    expect(await notRefused(call, routes.filter(isForMembers), 403)).toEqual([]);
  }
});

test("a user's token opens no admin route, and the admin token no user's route", async () => {
  expect(await notRefused(ann.call, routes.filter(isAdmin))).toEqual([]);
  const usersRoutes = routes.filter((route) => !isOpen(route) && !isAdmin(route) && !isForMembers(route));
  expect(await notRefused(caller(server, server.token), usersRoutes)).toEqual([]);
});

test("another user's token neither reads nor changes anything of Ann's", async () => {
  const before = await allThatAnnSees();
  const secrets = [
    ann.user.id,
    ann.email,
    'Secret recital',
    'solfege',
    'lifetime',
    '"tempoPct":100',
    '"correct":9',
    'addedAt',
  ];
  for (const secret of secrets) expect(JSON.stringify(before)).toContain(secret);

  let bob = await signIn(server);
  for (const route of routes) {
    const { status, body } = await visit(bob.call, route);
    const leaks = secrets.filter((secret) => JSON.stringify(body).includes(secret));
    expect({ route, leaks, failed: status === 500 }).toEqual({ route, leaks: [], failed: false });
    // Bob starts afresh once he has data of his own, or has ended his token.
    if (status < 300 && !/GET|HEAD/.test(route.method)) bob = await signIn(server);
  }
  expect(await allThatAnnSees()).toEqual(before);
});

test('the database holds no token or code, and nothing of an account that was deleted', async () => {
  const listing = server.storage.DATABASE_URL
    ? "select tablename as name from pg_tables where schemaname = 'public'"
    : "select name from sqlite_master where type = 'table'";
  const tables = await server.query(listing);
  const everything = async () =>
    JSON.stringify(await Promise.all(tables.map(({ name }) => server.query(`select * from ${name}`))));
  await newClient(server)('POST', '/auth/code', { email: ann.email });
  const personal = [ann.user.id, ann.email, 'Secret recital'];
  const secrets = [ann.token, `"${outboxCode(server, ann.email)}"`];

  const before = await everything();
  expect([...personal, ...secrets].filter((text) => before.includes(text))).toEqual(personal);
  expect((await ann.call('DELETE', '/me')).status).toBe(204);
  const after = await everything();
  expect(personal.filter((text) => after.includes(text))).toEqual([]);
});
