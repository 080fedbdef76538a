/** Two processes on one PostgreSQL database, with each request going to either. */
import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '../../src/constants/membership';
import { caller, newClient, newEmail, outboxCode, signIn } from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { startServer } from '../../tests/support/server';

const dataDir = scratchFolders()();
const servers = [];

beforeAll(async () => {
  while (servers.length < 2) servers.push(await startServer({ dataDir, env: { TEST_STORE: '1' } }));
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** Sends that many requests at once, to each server in turn, and resolves to their statuses in order of size. */
async function atOnce(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % 2], index)));
  return replies.map(({ status }) => status).sort();
}

const ask = (server, email) => newClient(server)('POST', '/auth/code', { email });
const enter = (server, email, code) => newClient(server)('POST', '/auth/signin', { email, code });

test('they share the limit on codes', async () => {
  const email = newEmail();
  expect(await atOnce(7, (server) => caller(server)('POST', '/auth/code', { email }))).toEqual([
    200, 200, 200, 200, 200, 429, 429,
  ]);
});

test('a code works once, and allows five tries, between them', async () => {
  const email = newEmail();
  await ask(servers[0], email);
  expect(await atOnce(4, (server) => enter(server, email, outboxCode(server, email)))).toEqual([200, 401, 401, 401]);

  await ask(servers[1], email);
  const code = outboxCode(servers[1], email);
  await atOnce(5, (server) => enter(server, email, code === '000000' ? '000001' : '000000'));
  expect((await enter(servers[0], email, code)).status).toBe(401);
});

test('five claims at once grant three', async () => {
  const { token } = await signIn(servers[0]);
  const claim = (server) => caller(server, token)('POST', '/playalong/claim', { id: randomUUID(), timeZone: 'UTC' });
  expect(await atOnce(5, claim)).toEqual([200, 200, 200, 403, 403]);
});

test('one purchase shown by four accounts at once goes to one', async () => {
  const users = await Promise.all([0, 1, 2, 3].map(() => signIn(servers[0])));
  const receipt = { store: 'test', productId: PRODUCT_IDS.lifetime, receipt: 'shared' };
  const verify = (server, index) => caller(server, users[index].token)('POST', '/entitlements/verify', receipt);
  expect(await atOnce(4, verify)).toEqual([200, 409, 409, 409]);
});

test('an account that one deletes is gone from the other at once', async () => {
  const { token, call } = await signIn(servers[0]);
  const elsewhere = async () => (await caller(servers[1], token)('GET', '/me')).status;
  expect([await elsewhere(), (await call('DELETE', '/me')).status, await elsewhere()]).toEqual([200, 204, 401]);
});
