/** Writes that race the deletion of their account. */
import { once } from 'node:events';
import { request } from 'node:http';
import { PRODUCT_IDS } from '../../src/constants/membership';
import { grantVip, signIn } from '../../tests/support/accounts';
import { published } from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { startServer } from '../../tests/support/server';

let server, scoreId;
beforeAll(async () => {
  server = await startServer({ env: { TEST_STORE: '1' } });
  scoreId = (await published(server, 'a.xml', plainScore())).id;
});
afterAll(() => server.stop());

const CHANGE = { kind: 'collection', id: 'c', value: null, chain: 'c', step: 1, base: 0, madeAt: 0 };
const WRITES = {
  'POST /sync': () => ({ since: 0, sentAt: 0, changes: [CHANGE] }),
  'POST /collections': () => ({ name: 'Recital' }),
  'POST /favorites': () => ({ items: [{ scoreId }] }),
  'POST /sessions': () => ({ ...HISTORY_ENTRY, id: 's', scoreId }),
  'PATCH /me': () => ({ labelStyle: 'solfege' }),
  'POST /playalong/claim': () => ({ id: 'a', timeZone: 'UTC' }),
  'POST /entitlements/verify': () => ({ store: 'test', productId: PRODUCT_IDS.lifetime, receipt: 'receipt' }),
};

test.each(Object.keys(WRITES))('%s gets 401 if the account goes after its token was accepted', async (name) => {
  const [method, path] = name.split(' ');
  const { token, call } = await signIn(server);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(server.origin + path, { method, headers });
  const answered = once(slow, 'response');
  await once(slow, 'continue');
  expect((await call('DELETE', '/me')).status).toBe(204);
  slow.end(JSON.stringify(WRITES[name]()));
  const [reply] = await answered;
  expect(reply.resume().statusCode).toBe(401);
});

test('a deletion amid writes and a gift succeeds, and makes none of them fail', async () => {
  const writeAll = (call) => Object.entries(WRITES).map(([name, body]) => call(...name.split(' '), body()));
  for (let round = 0; round < 10; round++) {
    const { call, email } = await signIn(server);
    const [deletion, gift, ...writes] = await Promise.all([
      call('GET', '/me').then(() => call('DELETE', '/me')),
      call('GET', '/me').then(() => grantVip(server, email)),
      ...writeAll(call),
      ...writeAll(call),
    ]);
    expect(deletion.status).toBe(204);
    expect([200, 404]).toContain(gift.status);
    expect(writes.filter(({ status }) => status >= 500)).toEqual([]);
  }
  expect(await server.query('select * from purchases')).toEqual([]);
});
