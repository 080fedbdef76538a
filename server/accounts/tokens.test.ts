import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '../../src/constants/membership';
import savedBy020 from '../../tests/fixtures/saved-state-0.2.0/storage.json';
import { caller, newClient, outboxCode, signIn } from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { preload, serverClock } from '../../tests/support/preload';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
const clock = serverClock(folderWith());
let server;

beforeAll(async () => {
  server = await startServer({ env: { ...clock.env, ...preload('clock') } });
});
afterAll(() => server.stop());

const answerTo = async ({ call }) => (await call('GET', '/me')).body.error?.code ?? 'ok';
const answersTo = (...devices) => Promise.all(devices.map(answerTo));

test('a token expires after 90 days without use, and each use starts them again', async () => {
  const used = await signIn(server);
  const idle = await signIn(server, used.email);
  clock.advance(90 * DAY_MS);
  expect(await answerTo(used)).toBe('ok');
  clock.advance(DAY_MS);
  expect(await answersTo(used, idle)).toEqual(['ok', 'unauthorized']);
  clock.advance(90 * DAY_MS);
  expect(await answerTo(used)).toBe('ok');
});

test("0.2.0's tokens work after the upgrade, however late that is", async () => {
  const dataDir = folderWith();
  cpSync(join(__dirname, '../../tests/fixtures/data-0.2.0'), dataDir, { recursive: true });
  clock.advance(400 * DAY_MS);
  const upgraded = await startServer({ dataDir, env: { ...clock.env, ...preload('clock') } });
  const { token } = JSON.parse(savedBy020.secureStore['account.1']);
  expect(await answerTo({ call: caller(upgraded, token) }).finally(upgraded.stop)).toBe('ok');
});

test("a token's use is not written on every request", async () => {
  const ann = await signIn(server);
  const lastUse = () => server.query(`select used_at from tokens where user_id = '${ann.user.id}'`);
  const before = await lastUse();
  clock.advance(DAY_MS / 4);
  await answerTo(ann);
  expect(await lastUse()).toEqual(before);
});

test("signing out everywhere ends all of one user's tokens, and no one else's", async () => {
  const [phone, bob] = [await signIn(server), await signIn(server)];
  const tablet = await signIn(server, phone.email);
  expect((await phone.call('POST', '/auth/signout-all')).status).toBe(204);
  expect(await answersTo(phone, tablet, bob)).toEqual(['unauthorized', 'unauthorized', 'ok']);
  expect((await signIn(server, phone.email)).user.id).toBe(phone.user.id);
});

test('every token that a deleted account had is told so, and no other', async () => {
  const expired = await signIn(server);
  clock.advance(91 * DAY_MS);
  const [signedOut, phone] = [await signIn(server, expired.email), await signIn(server, expired.email)];
  await signedOut.call('POST', '/auth/signout');
  const unknown = { call: caller(server, 'made-up') };
  expect(await answersTo(expired, signedOut, unknown)).toEqual(Array(3).fill('unauthorized'));
  await phone.call('DELETE', '/me');
  expect(await answersTo(expired, signedOut, phone, unknown)).toEqual([
    ...Array(3).fill('account_deleted'),
    'unauthorized',
  ]);
});

test('signing in says which of the accounts that a device knows were deleted', async () => {
  const [ann, bob] = [await signIn(server), await signIn(server)];
  await ann.call('DELETE', '/me');
  const { email } = ann;
  const device = newClient(server);
  await device('POST', '/auth/code', { email });
  const knownUserIds = [ann.user.id, bob.user.id, 'lost-in-a-restore'];
  const { body } = await device('POST', '/auth/signin', { email, code: outboxCode(server, email), knownUserIds });
  expect(body.deletedUserIds).toEqual([ann.user.id]);
});
