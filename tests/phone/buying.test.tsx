/** Buying on the phone's code paths: the real server, stand-ins for both stores and for react-native-iap. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { ErrorCode, finishTransaction, requestPurchase, store as phoneStore } from 'react-native-iap';
import Share from 'react-native-share';
import { PRODUCT_IDS } from '../../src/constants/membership';
import { Account } from '../../src/lib/account/account';
import { secretStorage } from '../../src/lib/adapters/secretStorage';
import { openStoreFront } from '../../src/lib/adapters/storeFront';
import { createApiClient } from '../../src/lib/api/client';
import { Purchases } from '../../src/lib/membership/purchases';
import { newEmail, outboxCode } from '../support/accounts';
import { published, scratchFolders } from '../support/catalogue';
import { phoneUnderTest, press, tap, type } from '../support/phoneApp';
import { A_SECTION_REPEAT } from '../support/pieces';
import { preload } from '../support/preload';
import { startStores } from '../support/stores';

const PRICES = { monthly: '4,49 €', yearly: '27,99 €', lifetime: '74,99 €' };
const folder = scratchFolders()();
let stores;

const phone = phoneUnderTest(async () => {
  stores = await startStores(folder);
  return { env: { ...stores.env, ...preload('redirectStores') } };
});
afterAll(() => stores.stop());
beforeEach(() => {
  jest.clearAllMocks();
  SecureStore.items.clear();
  stores.trouble = undefined;
});

const offer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
});

/** Fills the phone's store, in which every purchase then succeeds. Google Play lists a trial before the base plan. */
function stock(store, state = 'active') {
  phoneStore.purchases = [];
  phoneStore.products = Object.entries(PRICES).map(([plan, displayPrice]) => {
    const product = { id: PRODUCT_IDS[plan], type: plan === 'lifetime' ? 'in-app' : 'subs', displayPrice, price: 1 };
    const subscriptionOffers = [offer('trial', 'Free', displayPrice), offer(`base-${plan}`, displayPrice)];
    return store === 'google' && plan !== 'lifetime'
      ? { ...product, displayPrice: 'Free', subscriptionOffers }
      : product;
  });
  phoneStore.onRequest = ({ request: { apple, google } }) => {
    const [productId, buyerId] =
      store === 'apple' ? [apple.sku, apple.appAccountToken] : [google.skus[0], google.obfuscatedAccountId];
    const sold = stores.sell(store, productId.replace('vip_', ''), { buyerId, state });
    const purchaseState = state === 'pending' ? 'pending' : 'purchased';
    phoneStore.deliver({ id: sold.id, productId, purchaseState, purchaseToken: stores[store].receipt(sold), sold });
  };
}

test('acceptance check 11: buying the monthly plan shows the badge and enables Save PDF, with no restart', async () => {
  await published(phone.server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Repeat' });
  const email = newEmail();
  stock('google');
  await phone.launch();
  await press(/^Repeat,/);
  await tap('open-save-pdf');
  await screen.findByText(/^Renews automatically at 4,49 € a month .* Google Play/);
  await tap('buy');
  await type('sign-in-email', email);
  await tap('send-code');
  await screen.findByTestId('sign-in-code');
  await type('sign-in-code', outboxCode(phone.server, email));
  await tap('confirm-code');
  await screen.findByRole('button', { name: 'Subscribe', disabled: false });
  await tap('buy');
  await screen.findByTestId('member-badge');

  const { token, user } = JSON.parse(SecureStore.items.get('account.1'));
  const subscriptionOffers = [{ sku: 'vip_monthly', offerToken: 'base-monthly' }];
  expect(requestPurchase.mock.calls).toMatchObject([
    [
      {
        type: 'subs',
        request: { google: { skus: ['vip_monthly'], subscriptionOffers, obfuscatedAccountId: user.id } },
      },
    ],
  ]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await tap('upgrade-continue');
  await tap('open-save-pdf');
  await tap('save-pdf');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
});

describe.each([
  ['android', 'google'],
  ['ios', 'apple'],
])('on %s', (os, store) => {
  let account, purchases, stop;

  const plan = () => account.getState().login.entitlement.plan;
  const notice = () => purchases.getState().notice;
  const settled = () => waitFor(() => expect(purchases.getState().busy).toBe(false));
  const buy = (chosen) => purchases.buy(chosen).then(settled);

  async function signIn() {
    const email = newEmail();
    await account.sendCode(email);
    await account.signIn(email, outboxCode(phone.server, email));
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', os);
    stock(store);
    const api = createApiClient(phone.server.origin);
    account = new Account(api, secretStorage);
    purchases = new Purchases(api, account, openStoreFront());
    stop = purchases.start();
    await signIn();
  });
  afterEach(() => stop());

  test("the prices are the store's, and a store with no products offers a retry", async () => {
    await purchases.loadOffer();
    expect(purchases.getState().offer).toEqual(PRICES);
    phoneStore.products = [];
    await purchases.loadOffer();
    expect(purchases.getState().offer).toBe('unreachable');
  });

  test.each(['yearly', 'lifetime'])('%s is verified, then finished and not consumed', async (chosen) => {
    await buy(chosen);
    expect(requestPurchase.mock.calls[0][0].type).toBe(chosen === 'lifetime' ? 'in-app' : 'subs');
    expect([plan(), notice()]).toEqual([chosen, undefined]);
    expect(finishTransaction.mock.calls).toEqual([[{ purchase: phoneStore.purchases[0], isConsumable: false }]]);
  });

  test.each([
    [ErrorCode.UserCancelled, undefined],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.NetworkError, 'failed'],
  ])('%s grants nothing, and its notice is %s', async (code, expected) => {
    phoneStore.onRequest = () => phoneStore.fail(code);
    await buy('monthly');
    expect([plan(), notice()]).toEqual(['none', expected]);
  });

  test('a pending purchase says so, and unlocks when it is paid', async () => {
    stock(store, 'pending');
    await buy('monthly');
    expect([plan(), notice(), finishTransaction.mock.calls]).toEqual(['none', 'pending', []]);
    const purchase = phoneStore.purchases.pop();
    purchase.sold.state = 'active';
    phoneStore.deliver({ ...purchase, purchaseState: 'purchased' });
    await settled();
    expect([plan(), notice()]).toEqual(['monthly', undefined]);
  });

  test('a failed verification leaves the purchase unfinished, and is retried until it works', async () => {
    stores.trouble = () => 503;
    await buy('monthly');
    expect([plan(), notice(), finishTransaction.mock.calls]).toEqual(['none', 'unverified', []]);
    stores.trouble = undefined;
    await purchases.retryUnfinished();
    await purchases.retryUnfinished();
    expect([plan(), notice(), finishTransaction.mock.calls.length]).toEqual(['monthly', undefined, 1]);
  });

  test("restoring finds nothing, or another account's purchase, or that of a deleted account", async () => {
    await purchases.restore();
    expect(notice()).toBe('nothingToRestore');
    await buy('lifetime');
    const { token } = account.getState().login;
    await signIn();
    await purchases.restore();
    expect([plan(), notice()]).toEqual(['none', 'inUse']);

    await fetch(`${phone.server.origin}/me`, { method: 'DELETE', headers: { authorization: `Bearer ${token}` } });
    phoneStore.onRequest = () => phoneStore.fail(ErrorCode.AlreadyOwned);
    await buy('lifetime');
    expect([plan(), notice()]).toEqual(['lifetime', 'restored']);
  });
});
