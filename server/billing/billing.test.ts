import { randomUUID } from 'node:crypto';
import { DAY_MS, PRODUCT_IDS } from '../../src/constants/membership';
import { caller, grantVip, signIn, signInMember } from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { preload, serverClock } from '../../tests/support/preload';
import { startServer } from '../../tests/support/server';
import { expectSoon } from '../../tests/support/wait';

const newFolder = scratchFolders();
const clock = serverClock(newFolder());
let server, ann;

beforeAll(async () => {
  server = await startServer({ env: { ...clock.env, ...preload('clock') } });
});
beforeEach(async () => {
  ann = await signIn(server);
});
afterAll(() => server.stop());

const entitlementOf = async (user) => (await user.call('GET', '/me')).body.entitlement;
const verify = (user, store) =>
  user.call('POST', '/entitlements/verify', { store, productId: PRODUCT_IDS.monthly, receipt: 'anything' });

describe('the play-along limit', () => {
  const claim = (timeZone = 'Europe/Vienna', id = randomUUID(), user = ann) =>
    user.call('POST', '/playalong/claim', { id, timeZone });
  const remaining = async (timeZone = 'Europe/Vienna') =>
    (await ann.call('GET', `/playalong?timeZone=${timeZone}`)).body.remaining;
  const useUp = async (timeZone) => {
    for (const left of [2, 1, 0]) expect((await claim(timeZone)).body).toEqual({ remaining: left });
  };

  test('five claims at once grant three', async () => {
    expect(await remaining()).toBe(3);
    const zones = ['Europe/Vienna', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'UTC', 'Asia/Tokyo'];
    const replies = await Promise.all(zones.map((zone) => claim(zone)));
    expect(replies.map(({ body }) => body.remaining ?? body.error.code).sort()).toEqual([
      0,
      1,
      2,
      'play_along_limit',
      'play_along_limit',
    ]);
    expect(replies.filter(({ status }) => status === 403)).toHaveLength(2);
    expect(await remaining()).toBe(0);
  });

  test('the same id counts once, also when none is left, and only for its user', async () => {
    await Promise.all([claim('UTC', 'visit'), claim('UTC', 'visit')]);
    expect(await remaining()).toBe(2);
    await Promise.all([claim(), claim()]);
    expect(await claim('UTC', 'visit')).toMatchObject({ status: 200, body: { remaining: 0 } });
    expect((await claim('UTC', 'visit', await signIn(server))).body).toEqual({ remaining: 2 });
  });

  test('the day ends at local midnight, and naming another time zone does not end it sooner', async () => {
    clock.advanceTo('2040-06-01T21:50:00Z');
    ann = await signIn(server);
    await useUp('Europe/Vienna');
    expect((await claim('Asia/Tokyo')).status).toBe(403);
    clock.advanceTo('2040-06-01T22:00:01Z');
    await useUp('Europe/Vienna');
    clock.advanceTo('2040-06-02T22:00:01Z');
    expect(await remaining('America/Denver')).toBe(0);
    expect(await remaining('Europe/Vienna')).toBe(3);
  });

  test('a piece counts once a day, also when none is left, and again the next day', async () => {
    const play = async (scoreId) => {
      const { body } = await ann.call('POST', '/playalong/claim', { scoreId, timeZone: 'Europe/Vienna' });
      return body.remaining ?? body.error.code;
    };
    clock.advanceTo('2040-06-10T21:50:00Z');
    ann = await signIn(server);
    const answers = [];
    for (const scoreId of 'aabcda') answers.push(await play(scoreId));
    expect(answers).toEqual([2, 2, 1, 0, 'play_along_limit', 0]);
    expect((await ann.call('GET', '/playalong?timeZone=Asia/Tokyo')).body.scoreIds.sort()).toEqual(['a', 'b', 'c']);
    clock.advanceTo('2040-06-10T22:00:01Z');
    expect(await play('a')).toBe(2);
  });

  test('a member has no limit', async () => {
    ann = await signInMember(server);
    for (let times = 0; times < 4; times++) expect((await claim()).body).toEqual({ remaining: null });
  });

  test.each([
    [{ id: 'a', timeZone: 'Mars/Olympus' }, /timeZone must name a time zone/],
    [{ timeZone: 'UTC' }, /id must be/],
    [{ scoreId: 'a b', timeZone: 'UTC' }, /scoreId must be/],
    [[], /must be a JSON object/],
  ])('%j is refused and uses nothing', async (body, message) => {
    expect(await ann.call('POST', '/playalong/claim', body)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringMatching(message) } },
    });
    expect(await remaining()).toBe(3);
  });
});

describe('gifts', () => {
  const grant = (email) => runCommand('grantVip', [email, '--server', server.origin], { ADMIN_TOKEN: server.token });

  test('a gift runs out by itself, is replaced by the next, and can be taken back', async () => {
    expect((await grantVip(server, ` ${ann.email.toUpperCase()}`, 'monthly')).body).toMatchObject({
      plan: 'monthly',
      status: 'active',
      renews: false,
    });
    clock.advance(30 * DAY_MS);
    expect((await entitlementOf(ann)).status).toBe('active');
    clock.advance(2 * DAY_MS);
    expect(await entitlementOf(ann)).toMatchObject({ plan: 'monthly', status: 'expired' });
    expect((await grantVip(server, ann.email, 'yearly', '2099-01-01T01:00:00+01:00')).body.expiresAt).toBe(
      '2099-01-01T00:00:00.000Z',
    );
    expect((await grantVip(server, ann.email, 'none')).body).toEqual({
      userId: ann.user.id,
      plan: 'none',
      status: 'expired',
      renews: false,
    });
  });

  test.each([
    ['weekly', undefined, /plan must be one of/],
    ['monthly', 'soon', /expiresAt must be a time/],
    ['lifetime', '2099-01-01', /cannot go with lifetime/],
  ])('the plan %s until %s is refused', async (plan, expiresAt, message) => {
    expect((await grantVip(server, ann.email, plan, expiresAt)).body.error.message).toMatch(message);
  });

  test('npm run grant-vip gives a membership, and names an address that has no account', async () => {
    expect(await Promise.all([grant(ann.email), grant('nobody@example.com')])).toEqual([
      [0, `${ann.email} is a VIP member: lifetime, with no end.\n`],
      [1, 'nobody@example.com has no account. They must sign in once first.\n'],
    ]);
    expect(await entitlementOf(ann)).toMatchObject({ plan: 'lifetime', status: 'active', source: 'gift' });
  });
});

describe('setting up the stores', () => {
  test('with none set up, nothing is granted', async () => {
    expect((await caller(server)('GET', '/stores')).body).toEqual({ items: [] });
    for (const store of ['apple', 'google', 'test'])
      expect((await verify(ann, store)).body.error.code).toBe('store_not_configured');
    expect((await entitlementOf(ann)).plan).toBe('none');
  });

  test('what the test store gave counts only while TEST_STORE is on', async () => {
    const dataDir = newFolder();
    const testing = await startServer({ dataDir, env: { TEST_STORE: '1' } });
    const bob = await signIn(testing);
    const bought = await verify(bob, 'test').finally(testing.stop);
    expect(bought.body).toMatchObject({ plan: 'monthly', status: 'active', source: 'test' });
    await expectSoon(testing.output).toMatch('TEST_STORE is on');

    const real = await startServer({ dataDir });
    expect((await entitlementOf({ call: caller(real, bob.token) }).finally(real.stop)).plan).toBe('none');
  });

  test('half of the settings of a store stop the server, which names the rest', async () => {
    await expect(startServer({ env: { APPLE_KEY_FILE: 'package.json' } })).rejects.toThrow(
      /APPLE_ISSUER_ID is required[^]*APPLE_KEY_FILE must be the path of an in-app purchase key/,
    );
  });
});
