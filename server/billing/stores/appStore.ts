import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { planOf } from '../../../src/lib/membership/entitlement';
import type { AppleSettings } from './settings';
import { badNotification, badReceipt, fetchFromStore, kindOf, notOurProduct, type Purchase, type Store } from './store';

/** App Review buys in the sandbox. The library's other two environments would accept any signature. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const notificationSchema = z.object({ signedPayload: z.string() });

/** The library's own requests have no time limit. */
class Client extends AppStoreServerAPIClient {
  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
  ) {
    const reply = fetchFromStore(`${this['urlBase']}${path}?${query}`, { method, headers, body: body?.toString() });
    return reply as unknown as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
  }
}

/** A subscription keeps its first transaction's id through every renewal and change of plan. */
function referenceOf({ environment, productId, transactionId, originalTransactionId }: Transaction) {
  const plan = planOf(productId);
  return plan && `${environment} ${kindOf(plan)} ${plan === 'lifetime' ? transactionId : originalTransactionId}`;
}

/** The verifier checks the signature and the app, but passes a transaction that has expired or was refunded. */
function purchaseOf({ productId, expiresDate, revocationDate, appAccountToken }: Transaction): Purchase {
  const plan = planOf(productId);
  if (!plan) throw notOurProduct();
  const end = revocationDate ?? expiresDate;
  return {
    plan,
    status: revocationDate ? 'expired' : 'active',
    expiresAt: end ? new Date(end).toISOString() : undefined,
    renews: false,
    buyerId: appAccountToken?.toLowerCase(),
  };
}

export function appStore(settings: AppleSettings): Store {
  const { APPLE_APP_ID, APPLE_BUNDLE_ID, APPLE_ISSUER_ID, APPLE_KEY_FILE, APPLE_KEY_ID, APPLE_ROOT_CERTIFICATE } =
    settings;
  // Certificates are not checked for revocation, as nothing is granted on a signature without asking Apple too.
  const verifierFor = (environment: Environment) =>
    new SignedDataVerifier([APPLE_ROOT_CERTIFICATE], false, environment, APPLE_BUNDLE_ID, APPLE_APP_ID);

  /** Undefined when no environment's verifier accepts it. */
  async function verified<Content>(read: (verifier: SignedDataVerifier) => Promise<Content>) {
    for (const environment of ENVIRONMENTS) {
      try {
        return await read(verifierFor(environment));
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
  }

  async function subscription(client: Client, verifier: SignedDataVerifier, id: string): Promise<Purchase> {
    const { data = [] } = await client.getAllSubscriptionStatuses(id);
    const last = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === id);
    if (!last) throw new Error(`subscription ${id} is missing from its own statuses`);
    const purchase = purchaseOf(await verifier.verifyAndDecodeTransaction(last.signedTransactionInfo ?? ''));
    const renewal = await verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo ?? '');
    if (purchase.status === 'expired') return purchase;
    const renews = renewal.autoRenewStatus === AutoRenewStatus.ON;
    if (last.status === Status.BILLING_GRACE_PERIOD && renewal.gracePeriodExpiresDate) {
      return {
        ...purchase,
        renews,
        status: 'grace',
        expiresAt: new Date(renewal.gracePeriodExpiresDate).toISOString(),
      };
    }
    return { ...purchase, renews, status: last.status === Status.ACTIVE ? 'active' : 'expired' };
  }

  return {
    async readReceipt(receipt) {
      const transaction = await verified((verifier) => verifier.verifyAndDecodeTransaction(receipt));
      if (!transaction) throw badReceipt('Apple did not sign it for this app');
      const reference = referenceOf(transaction);
      if (!reference) throw notOurProduct();
      return reference;
    },

    async readNotification({ body }) {
      const signed = notificationSchema.safeParse(body).data?.signedPayload ?? '';
      const notification = await verified(async (verifier) => {
        const transaction = (await verifier.verifyAndDecodeNotification(signed)).data?.signedTransactionInfo;
        return { transaction: transaction && (await verifier.verifyAndDecodeTransaction(transaction)) };
      });
      if (!notification) throw badNotification();
      return notification.transaction && referenceOf(notification.transaction);
    },

    async lookUp(reference) {
      const [environment, kind, id] = reference.split(' ') as [Environment, string, string];
      const client = new Client(APPLE_KEY_FILE, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLE_BUNDLE_ID, environment);
      const verifier = verifierFor(environment);
      if (kind === 'subscription') return subscription(client, verifier, id);
      const { signedTransactionInfo = '' } = await client.getTransactionInfo(id);
      return purchaseOf(await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
    },
  };
}
