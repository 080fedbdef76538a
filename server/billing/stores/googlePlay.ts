import { androidpublisher, auth, type androidpublisher_v3 as Play } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { PRODUCT_IDS } from '../../../src/constants/membership';
import { planOf } from '../../../src/lib/membership/entitlement';
import { bearerToken } from '../../http/adminGuard';
import type { GoogleSettings } from './settings';
import { badNotification, badReceipt, fetchFromStore, kindOf, notOurProduct, type Purchase, type Store } from './store';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const TOKEN = /^\w[\w.-]*$/;
/** A token that is malformed, another app's, or long expired. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_SUBSCRIPTION = 1;

/** A cancelled subscription runs to the end of its paid time. Any other state gives no access. */
const SUBSCRIPTION_STATUSES: Record<string, Purchase['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};
const PRODUCT_STATUSES: Purchase['status'][] = ['active', 'expired', 'pending'];

const about = z.object({ purchaseToken: z.string().regex(TOKEN) });
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: about.optional(),
  oneTimeProductNotification: about.optional(),
  voidedPurchaseNotification: about.extend({ productType: z.number() }).optional(),
});

function subscriptionOf(answer: Play.Schema$SubscriptionPurchaseV2): Purchase {
  const endOf = (item: Play.Schema$SubscriptionPurchaseLineItem) => Date.parse(item.expiryTime ?? '') || 0;
  // While a change of plan waits for the next renewal, both plans are listed.
  const item = answer.lineItems?.toSorted((a, b) => endOf(b) - endOf(a))[0];
  const plan = planOf(item?.productId);
  if (!item || !plan || plan === 'lifetime') throw notOurProduct();
  const status = SUBSCRIPTION_STATUSES[answer.subscriptionState ?? ''] ?? 'expired';
  // A change of plan that was never paid for also names the old subscription, which goes on.
  const replaced = status !== 'expired' && answer.linkedPurchaseToken;
  return {
    plan,
    status,
    expiresAt: new Date(endOf(item)).toISOString(),
    renews: !!item.autoRenewingPlan?.autoRenewEnabled,
    buyerId: answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    replaces: replaced ? `subscription ${replaced}` : undefined,
  };
}

function lifetimeOf(answer: Play.Schema$ProductPurchase): Purchase {
  if (answer.productId && answer.productId !== PRODUCT_IDS.lifetime) throw notOurProduct();
  const status = PRODUCT_STATUSES[answer.purchaseState ?? -1] ?? 'expired';
  return {
    plan: 'lifetime',
    status: status === 'active' && answer.refundableQuantity === 0 ? 'expired' : status,
    renews: false,
    buyerId: answer.obfuscatedExternalAccountId ?? undefined,
  };
}

function referenceIn(body: unknown, packageName: string): string | undefined {
  const data = Buffer.from(pushSchema.parse(body).message.data, 'base64');
  const notification = notificationSchema.parse(JSON.parse(data.toString()));
  if (notification.packageName !== packageName) return undefined;
  const { subscriptionNotification: subscription, voidedPurchaseNotification: voided } = notification;
  const token = (subscription ?? voided ?? notification.oneTimeProductNotification)?.purchaseToken;
  return (
    token && `${subscription || voided?.productType === VOIDED_SUBSCRIPTION ? 'subscription' : 'product'} ${token}`
  );
}

export function googlePlay(settings: GoogleSettings): Store {
  const { GOOGLE_PLAY_KEY_FILE: key, GOOGLE_PLAY_PACKAGE: packageName } = settings;
  const transporterOptions = { fetchImplementation: fetchFromStore };
  const account = new auth.JWT({ email: key.client_email, key: key.private_key, scopes: SCOPE, transporterOptions });
  const { purchases } = androidpublisher({ version: 'v3', auth: account, retry: false });

  return {
    async readReceipt(receipt, plan) {
      if (!TOKEN.test(receipt)) throw badReceipt('it is not a purchase token');
      return `${kindOf(plan)} ${receipt}`;
    },

    async readNotification(request) {
      const { certs } = await account.getFederatedSignonCertsAsync();
      const sender = await account
        .verifySignedJwtWithCertsAsync(bearerToken(request) ?? '', certs, settings.GOOGLE_PLAY_PUSH_AUDIENCE, ISSUERS)
        .then((ticket) => ticket.getPayload())
        .catch(() => undefined);
      if (!sender?.email_verified || sender.email !== settings.GOOGLE_PLAY_PUSH_ACCOUNT) throw badNotification();
      return referenceIn(request.body, packageName);
    },

    async lookUp(reference) {
      const [kind, token] = reference.split(' ');
      // Asked for apart, as Google also answers 400 to a wrong key of ours, and that is no fault of the purchase.
      await account.getAccessToken();
      try {
        return kind === 'subscription'
          ? subscriptionOf((await purchases.subscriptionsv2.get({ packageName, token })).data)
          : lifetimeOf((await purchases.products.get({ packageName, productId: PRODUCT_IDS.lifetime, token })).data);
      } catch (error) {
        const isUnknown = UNKNOWN_TOKEN_STATUSES.includes((error as { status: number }).status);
        throw isUnknown ? badReceipt('Google Play does not know it as a purchase in this app') : error;
      }
    },
  };
}
