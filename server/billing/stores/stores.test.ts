import { DAY_MS, PRODUCT_IDS } from '../../../src/constants/membership';
import { caller, signIn } from '../../../tests/support/accounts';
import { scratchFolders } from '../../../tests/support/catalogue';
import { preload, serverClock } from '../../../tests/support/preload';
import { startServer } from '../../../tests/support/server';
import { startStores } from '../../../tests/support/stores';

const folder = scratchFolders()();
const clock = serverClock(folder);
let stores, server, ann;

beforeAll(async () => {
  stores = await startStores(folder, clock.now);
  server = await startServer({ env: { ...stores.env, ...clock.env, ...preload('clock', 'redirectStores') } });
});
beforeEach(async () => {
  stores.trouble = undefined;
  ann = await signIn(server);
});
afterAll(() => Promise.all([server.stop(), stores.stop()]));

const NONE = { plan: 'none', status: 'expired' };
const iso = (time) => new Date(time).toISOString();
const refusal = (status, code) => ({ status, body: { error: { code } } });
const entitlementOf = async (user = ann) => (await user.call('GET', '/me')).body.entitlement;

function shop(store) {
  const verify = (
    purchase,
    { user = ann, receipt = stores[store].receipt(purchase), productId = purchase.productId } = {},
  ) => user.call('POST', '/entitlements/verify', { store, productId, receipt });
  const send = ({ token, body }) => caller(server, token)('POST', `/stores/${store}/notifications`, body);
  const sell = (plan, details) => stores.sell(store, plan, { buyerId: ann.user.id, ...details });
  return {
    verify,
    send,
    sell,
    async buy(plan, details) {
      const purchase = sell(plan, details);
      expect((await verify(purchase)).body.status).toBe('active');
      return purchase;
    },
    async change(purchase, changes) {
      expect((await send(stores[store].notification(Object.assign(purchase, changes)))).status).toBe(200);
    },
  };
}

describe.each(['apple', 'google'])('%s', (store) => {
  const { verify, send, sell, buy, change } = shop(store);

  test.each(['monthly', 'yearly', 'lifetime'])('a %s purchase unlocks at once', async (plan) => {
    const purchase = sell(plan);
    const expiresAt = purchase.expiresAt && iso(purchase.expiresAt);
    const expected = {
      userId: ann.user.id,
      plan,
      status: 'active',
      expiresAt,
      renews: plan !== 'lifetime',
      source: store,
    };
    expect((await verify(purchase)).body).toEqual(expected);
    expect(await entitlementOf()).toEqual(expected);
  });

  test('the plan is the one that the store sold, whatever the app claims', async () => {
    expect((await verify(sell('monthly'), { productId: PRODUCT_IDS.yearly })).body.plan).toBe('monthly');
    await verify(sell('monthly'), { productId: PRODUCT_IDS.lifetime });
    expect((await entitlementOf()).plan).toBe('monthly');
  });

  test('notifications carry a subscription through renewal, grace, recovery, cancelling and its end', async () => {
    const purchase = await buy('monthly');
    const [second, grace, third] = [30, 36, 60].map((days) => purchase.expiresAt + days * DAY_MS);
    await change(purchase, { expiresAt: second });
    expect(await entitlementOf()).toMatchObject({ status: 'active', expiresAt: iso(second), renews: true });
    await change(purchase, { state: 'grace', paidUntil: second, expiresAt: grace });
    expect(await entitlementOf()).toMatchObject({ status: 'grace', expiresAt: iso(grace) });
    await change(purchase, { state: 'onHold' });
    expect((await entitlementOf()).status).toBe('expired');
    await change(purchase, { state: 'cancelled', expiresAt: third });
    expect(await entitlementOf()).toMatchObject({ status: 'active', expiresAt: iso(third), renews: false });
    await change(purchase, { state: 'expired' });
    expect(await entitlementOf()).toMatchObject({ plan: 'monthly', status: 'expired' });
  });

  test('an expired receipt grants nothing', async () => {
    const { body } = await verify(sell('monthly', { state: 'expired', expiresAt: clock.now() - DAY_MS }));
    expect(body.status).toBe('expired');
  });

  test.each(['monthly', 'lifetime'])('a refunded %s plan ends, and no replay brings it back', async (plan) => {
    const purchase = await buy(plan);
    const [receipt, oldNews] = [stores[store].receipt(purchase), stores[store].notification(purchase)];
    await change(purchase, { state: 'refunded' });
    expect((await entitlementOf()).status).toBe('expired');
    await send(oldNews);
    expect((await verify(purchase, { receipt })).body.status).toBe('expired');
    await ann.call('DELETE', '/me');
    expect((await verify(purchase, { receipt, user: await signIn(server) })).body.status).toBe('expired');
  });

  test('a notice of expiry that arrives after the renewal changes nothing', async () => {
    const purchase = await buy('monthly');
    const late = stores[store].notification({ ...purchase, state: 'expired' });
    await change(purchase, { expiresAt: purchase.expiresAt + 30 * DAY_MS });
    await send(late);
    expect(await entitlementOf()).toMatchObject({ status: 'active', expiresAt: iso(purchase.expiresAt) });
  });

  test('a slow answer from before a refund does not undo it', async () => {
    const purchase = await buy('lifetime');
    const [asked, released] = [Promise.withResolvers(), Promise.withResolvers()];
    stores.trouble = () => {
      stores.trouble = undefined;
      asked.resolve();
      return released.promise;
    };
    const slow = verify(purchase);
    await asked.promise;
    clock.advance(10);
    await change(purchase, { state: 'refunded' });
    released.resolve();
    expect((await slow).body.status).toBe('expired');
  });

  test('a purchase that the app never sent reaches its buyer by notification', async () => {
    await change(sell('yearly'), {});
    expect(await entitlementOf()).toMatchObject({ plan: 'yearly', status: 'active' });
  });

  test("a forged receipt, another app's and another product's grant nothing", async () => {
    const real = sell('monthly');
    for (const reply of [
      await verify(real, { receipt: stores[store].receipt(real, { forged: true }) }),
      await verify(real, { receipt: '../../not a receipt' }),
      await verify(sell('monthly', { app: 'com.example.other' })),
      await verify(sell('monthly', { productId: 'coins' }), { productId: PRODUCT_IDS.monthly }),
    ]) {
      expect(reply).toMatchObject(refusal(422, 'bad_receipt'));
    }
    expect(await entitlementOf()).toMatchObject(NONE);
  });

  test("a forged notification is refused, and another app's grants nothing", async () => {
    expect(await send(stores[store].notification(sell('monthly'), { forged: true }))).toMatchObject(
      refusal(401, 'bad_notification'),
    );
    expect(await send({ body: {} })).toMatchObject(refusal(401, 'bad_notification'));
    await send(stores[store].notification(sell('monthly', { app: 'com.example.other' })));
    expect(await entitlementOf()).toMatchObject(NONE);
  });

  test('a purchase has one account at a time, and is restored after that one is deleted', async () => {
    const purchase = sell('yearly');
    const [bob, cy] = [await signIn(server), await signIn(server)];
    expect(await verify(purchase, { user: bob })).toMatchObject(refusal(409, 'purchase_in_use'));
    expect((await entitlementOf()).status).toBe('active');

    await ann.call('DELETE', '/me');
    const replies = await Promise.all([bob, cy].map((user) => verify(purchase, { user })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([(await entitlementOf(bob)).plan, (await entitlementOf(cy)).plan].sort()).toEqual(['none', 'yearly']);
  });

  test('with no notification, asking again finds a renewal and a refund', async () => {
    const purchase = await buy('monthly');
    const asked = stores.requests;
    await entitlementOf();
    expect(stores.requests).toBe(asked);

    purchase.expiresAt += 30 * DAY_MS;
    clock.advance(31 * DAY_MS);
    expect(await entitlementOf()).toMatchObject({ status: 'active', expiresAt: iso(purchase.expiresAt) });
    purchase.state = 'refunded';
    clock.advance(DAY_MS);
    expect((await entitlementOf()).status).toBe('expired');
  });

  test('while the store is down, members stay, and receipts and notifications are to be sent again', async () => {
    const purchase = await buy('monthly');
    const bob = await signIn(server);
    const bobs = sell('monthly', { buyerId: bob.user.id });
    stores.trouble = () => 500;
    clock.advance(2 * DAY_MS);
    expect((await entitlementOf()).status).toBe('active');
    expect(await verify(bobs, { user: bob })).toMatchObject(refusal(503, 'store_unavailable'));
    expect(await send(stores[store].notification(purchase))).toMatchObject(refusal(503, 'store_unavailable'));
    stores.trouble = undefined;
    expect((await verify(bobs, { user: bob })).body.status).toBe('active');
  });
});

test('stores that hang are given up on, and a member is still served', async () => {
  const [apple, google] = [shop('apple'), shop('google')];
  await apple.buy('monthly');
  clock.advance(2 * DAY_MS);
  stores.trouble = () => new Promise(() => undefined);
  const [entitlement, ...replies] = await Promise.all([
    entitlementOf(),
    ...[apple, google].map(({ verify, sell }) => verify(sell('lifetime'))),
  ]);
  expect(entitlement).toMatchObject({ plan: 'monthly', status: 'active' });
  expect(replies).toMatchObject([refusal(503, 'store_unavailable'), refusal(503, 'store_unavailable')]);
});

describe('apple alone', () => {
  const { verify, sell, buy, change } = shop('apple');

  test("App Review's sandbox is accepted, and Xcode's unsigned environments are not", async () => {
    for (const environment of ['Xcode', 'LocalTesting']) {
      expect(await verify(sell('monthly', { environment }))).toMatchObject(refusal(422, 'bad_receipt'));
    }
    await buy('monthly', { environment: 'Sandbox' });
  });

  test('a change of plan keeps the subscription', async () => {
    await change(await buy('yearly'), { productId: PRODUCT_IDS.monthly, expiresAt: clock.now() + 30 * DAY_MS });
    expect(await entitlementOf()).toMatchObject({ plan: 'monthly', status: 'active' });
  });

  test('subscribing again from another account moves the subscription to it', async () => {
    const purchase = await buy('monthly');
    const bob = await signIn(server);
    expect((await verify(Object.assign(purchase, { buyerId: bob.user.id }), { user: bob })).body.status).toBe('active');
    expect(await entitlementOf()).toMatchObject(NONE);
  });
});

describe('google alone', () => {
  const { verify, send, sell, buy, change } = shop('google');

  test.each(['monthly', 'lifetime'])('a pending %s purchase unlocks when it is paid', async (plan) => {
    const purchase = sell(plan, { state: 'pending' });
    expect(await verify(purchase)).toMatchObject(refusal(402, 'purchase_pending'));
    expect(await entitlementOf()).toMatchObject(NONE);
    await change(purchase, { state: 'active' });
    expect(await entitlementOf()).toMatchObject({ plan, status: 'active' });
  });

  test('a change of plan ends the old token for good, and one that is abandoned does not', async () => {
    const old = await buy('yearly');
    await change(sell('monthly', { replaces: old.id, buyerId: undefined }), { state: 'abandoned' });
    expect(await entitlementOf()).toMatchObject({ plan: 'yearly', status: 'active' });
    await change(sell('monthly', { replaces: old.id, buyerId: undefined }), {});
    expect((await verify(old)).body).toMatchObject({ plan: 'monthly', status: 'active' });
  });

  test.each([{ email: 'other@project.example' }, { aud: 'https://other.example' }, { email_verified: false }])(
    'a push that Google signed with %j is refused',
    async (sender) => {
      expect((await send(stores.google.notification(sell('monthly'), { sender }))).status).toBe(401);
    },
  );
});
