/** The App Store Server API, after the types and error codes of Apple's library. */
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from '../../../app.json';
import { appleSigner, readJwt } from './signing';

const APP_ID = 1234567890;
const OUR_APP = expo.ios.bundleIdentifier;
const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };

export function appleStandIn(folder, purchases) {
  const [apple, forger] = [appleSigner(), appleSigner()];
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(join(folder, 'key.p8'), apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(join(folder, 'root.cer'), apple.root);

  const environmentOf = (purchase) => purchase.environment ?? 'Production';
  const transactionOf = (purchase, signer = apple) =>
    signer.sign({
      bundleId: purchase.app ?? OUR_APP,
      environment: environmentOf(purchase),
      productId: purchase.productId,
      originalTransactionId: purchase.id,
      transactionId: purchase.expiresAt ? `${purchase.id}${purchase.expiresAt}` : purchase.id,
      appAccountToken: purchase.buyerId,
      // In grace, Apple keeps the old date here and gives the new one with the renewal.
      expiresDate: purchase.state === 'grace' ? purchase.paidUntil : purchase.expiresAt,
      revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
    });

  const lastTransactionOf = (purchase) => ({
    originalTransactionId: purchase.id,
    status: STATUSES[purchase.state],
    signedTransactionInfo: transactionOf(purchase),
    signedRenewalInfo: apple.sign({
      environment: environmentOf(purchase),
      autoRenewStatus: ['active', 'grace', 'onHold'].includes(purchase.state) ? 1 : 0,
      gracePeriodExpiresDate: purchase.state === 'grace' ? purchase.expiresAt : undefined,
    }),
  });

  return {
    env: {
      APPLE_APP_ID: String(APP_ID),
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: join(folder, 'key.p8'),
      APPLE_ROOT_CERTIFICATE: join(folder, 'root.cer'),
    },
    newId: () => String(randomInt(2 ** 40)),
    receipt: (purchase, { forged = false } = {}) => transactionOf(purchase, forged ? forger : apple),

    notification(purchase, { forged = false } = {}) {
      const signer = forged ? forger : apple;
      const data = {
        bundleId: purchase.app ?? OUR_APP,
        appAppleId: APP_ID,
        environment: environmentOf(purchase),
        signedTransactionInfo: transactionOf(purchase, signer),
      };
      const notificationType = { active: 'DID_RENEW', refunded: 'REFUND' }[purchase.state] ?? 'EXPIRED';
      return { body: { signedPayload: signer.sign({ notificationType, version: '2.0', data }) } };
    },

    answer({ path, token }) {
      const [, host, kind, id] = /^\/(.+)\/inApps\/v1\/(subscriptions|transactions)\/(\d+)$/.exec(path) ?? [];
      if (readJwt(token, apiKey.publicKey)?.bid !== OUR_APP) return [401, {}];
      const purchase = purchases.get(id);
      const environment = host.includes('sandbox') ? 'Sandbox' : 'Production';
      if (!purchase || environmentOf(purchase) !== environment) return [404, { errorCode: 4040010 }];
      if (kind === 'transactions') return [200, { signedTransactionInfo: transactionOf(purchase) }];
      return [200, { environment, bundleId: OUR_APP, data: [{ lastTransactions: [lastTransactionOf(purchase)] }] }];
    },
  };
}
