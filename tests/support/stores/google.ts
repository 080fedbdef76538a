/** The Google Play Developer API, its token service and Pub/Sub's pushes, after the types of Google's library. */
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from '../../../app.json';
import { readJwt, signJwt } from './signing';

const OUR_APP = expo.android.package;
const PUSH = { email: 'push@project.example', aud: 'https://piano.example/stores/google/notifications' };
const ACCESS_TOKEN = 'access-token';
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
  abandoned: 'PENDING_PURCHASE_CANCELED',
};

const failure = (code, message) => [code, { error: { code, message } }];

const subscriptionOf = ({ state, productId, expiresAt, buyerId, replaces }) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
  linkedPurchaseToken: replaces,
  externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
  lineItems: [
    {
      productId,
      expiryTime: state === 'pending' ? undefined : new Date(expiresAt).toISOString(),
      autoRenewingPlan: ['active', 'grace', 'onHold'].includes(state) ? { autoRenewEnabled: true } : {},
    },
  ],
});

const productOf = ({ state, buyerId }) => ({
  purchaseState: { active: 0, pending: 2 }[state] ?? 1,
  obfuscatedExternalAccountId: buyerId,
});

export function googleStandIn(folder, purchases) {
  const [account, google] = [0, 1].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const private_key = account.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(join(folder, 'account.json'), JSON.stringify({ client_email: 'server@project.example', private_key }));

  function purchaseAt(path) {
    const [, app, productId, token] =
      /applications\/(.+)\/purchases\/(?:subscriptionsv2|products\/(.+))\/tokens\/(.+)$/.exec(path);
    const purchase = purchases.get(token);
    if (!purchase || (purchase.app ?? OUR_APP) !== app) return failure(400, 'Invalid Value');
    if (!productId && purchase.expiresAt) return [200, subscriptionOf(purchase)];
    return productId === purchase.productId ? [200, productOf(purchase)] : failure(400, 'Invalid Value');
  }

  return {
    env: {
      GOOGLE_PLAY_KEY_FILE: join(folder, 'account.json'),
      GOOGLE_PLAY_PUSH_ACCOUNT: PUSH.email,
      GOOGLE_PLAY_PUSH_AUDIENCE: PUSH.aud,
    },
    newId: () => `token.${randomBytes(24).toString('base64url')}`,
    receipt: (purchase, { forged = false } = {}) => (forged ? `${purchase.id}x` : purchase.id),

    notification({ id: purchaseToken, app = OUR_APP, state, expiresAt }, { forged = false, sender = {} } = {}) {
      const iat = Math.floor(Date.now() / 1000);
      const claims = {
        iss: 'https://accounts.google.com',
        email_verified: true,
        iat,
        exp: iat + 3600,
        ...PUSH,
        ...sender,
      };
      const event =
        state === 'refunded'
          ? { voidedPurchaseNotification: { purchaseToken, productType: expiresAt ? 1 : 2 } }
          : { [expiresAt ? 'subscriptionNotification' : 'oneTimeProductNotification']: { purchaseToken } };
      const data = Buffer.from(JSON.stringify({ version: '1.0', packageName: app, ...event })).toString('base64');
      const token = signJwt({ alg: 'RS256', kid: 'google' }, claims, (forged ? account : google).privateKey);
      return { token, body: { message: { data } } };
    },

    answer({ path, token, body }) {
      if (path.endsWith('/certs')) return [200, { google: google.publicKey.export({ type: 'spki', format: 'pem' }) }];
      if (path.endsWith('/token')) {
        const isOurs = readJwt(new URLSearchParams(body).get('assertion'), account.publicKey);
        return isOurs ? [200, { access_token: ACCESS_TOKEN, expires_in: 3600 }] : [400, { error: 'invalid_grant' }];
      }
      return token === ACCESS_TOKEN ? purchaseAt(path) : failure(401, 'Invalid Credentials');
    },
  };
}
