import { Platform } from 'react-native';
import * as Iap from 'react-native-iap';
import { PLANS, PRODUCT_IDS } from '../../constants/membership';
import { planOf, type Plan } from '../membership/entitlement';
import type { StoreEvent, StoreFront, StorePurchase } from '../membership/storeFront';

const isApple = () => Platform.OS === 'ios';

/** Connecting again is safe, and mends a connection that the store has dropped. */
async function connect() {
  if (!(await Iap.initConnection())) throw new Error('This device cannot make purchases.');
}

async function productsOf(plans: readonly Plan[]) {
  await connect();
  const products = await Iap.fetchProducts({ skus: plans.map((plan) => PRODUCT_IDS[plan]), type: 'all' });
  // Google Play answers an id that it does not know with a product that has no price.
  return (products ?? []).filter((product) => product.displayPrice && product.price);
}

/** Google Play sells a subscription through an offer. The base plan's has one price, where a trial's has more. */
const basePlanOf = (product?: Iap.Product | Iap.ProductSubscription) =>
  product?.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);

function ours(purchase: Iap.Purchase): StorePurchase[] {
  const plan = planOf(purchase.productId);
  if (plan && purchase.purchaseState === 'pending') return ['pending'];
  if (!plan || !purchase.purchaseToken) return [];
  const finish = () => Iap.finishTransaction({ purchase, isConsumable: false });
  return [{ plan, token: purchase.purchaseToken, finish }];
}

function eventOf(code?: Iap.ErrorCode): StoreEvent | undefined {
  if (code === Iap.ErrorCode.UserCancelled) return undefined;
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) return 'pending';
  return code === Iap.ErrorCode.AlreadyOwned || code === Iap.ErrorCode.DuplicatePurchase ? 'alreadyOwned' : 'failed';
}

const isUnacknowledged = (purchase: Iap.Purchase) => !(purchase as Iap.PurchaseAndroid).isAcknowledgedAndroid;

/** The App Store or Google Play. */
export const openStoreFront = (): StoreFront => ({
  name: isApple() ? 'apple' : 'google',

  listen(listener) {
    const updates = Iap.purchaseUpdatedListener((purchase) => ours(purchase).forEach(listener));
    const errors = Iap.purchaseErrorListener(({ code }) => {
      const event = eventOf(code);
      // The library also reports a failed connection here, when nobody is buying anything.
      if (event && code !== Iap.ErrorCode.InitConnection) listener(event);
    });
    return () => [updates, errors].forEach((subscription) => subscription.remove());
  },

  async prices() {
    const products = await productsOf(PLANS);
    const priceOf = (product: (typeof products)[number]) => (basePlanOf(product) ?? product).displayPrice;
    return Object.fromEntries(products.map((product) => [planOf(product.id), priceOf(product)]));
  },

  async buy(plan, userId) {
    const sku = PRODUCT_IDS[plan];
    const [product] = await productsOf([plan]);
    const apple = { sku, appAccountToken: userId };
    const google = { skus: [sku], obfuscatedAccountId: userId };
    if (plan === 'lifetime') return void (await Iap.requestPurchase({ type: 'in-app', request: { apple, google } }));
    const offerToken = basePlanOf(product)?.offerTokenAndroid;
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    await Iap.requestPurchase({ type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } });
  },

  async unfinished() {
    await connect();
    const purchases = isApple()
      ? await Iap.getPendingTransactionsIOS()
      : (await Iap.getAvailablePurchases()).filter(isUnacknowledged);
    return purchases.flatMap(ours);
  },

  async owned() {
    await connect();
    return (await Iap.getAvailablePurchases()).flatMap(ours);
  },
});
