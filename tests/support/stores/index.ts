/**
 * Both stores on loopback, for a server that preloads `redirectStores`. They agree with our reading of the vendors'
 * libraries, which is no proof that the real stores do.
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DAY_MS, PRODUCT_IDS } from '../../../src/constants/membership';
import { appleStandIn } from './apple';
import { googleStandIn } from './google';

export async function startStores(folder, now = Date.now) {
  const purchases = new Map();
  const stores = {
    apple: appleStandIn(folder, purchases),
    google: googleStandIn(folder, purchases),
    /** Awaited between making an answer and sending it. It may hang, or give a status to send in its place. */
    trouble: undefined,
    requests: 0,
    env: {},
    /** The test changes the purchase as time goes on. */
    sell(store, plan, details = {}) {
      const expiresAt = plan === 'lifetime' ? undefined : now() + (plan === 'yearly' ? 365 : 30) * DAY_MS;
      const purchase = {
        id: stores[store].newId(),
        productId: PRODUCT_IDS[plan],
        state: 'active',
        expiresAt,
        ...details,
      };
      purchases.set(purchase.id, purchase);
      return purchase;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };

  const server = createServer(async (request, response) => {
    stores.requests++;
    const [path] = request.url.split('?');
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const store = path.includes('apple.com/') ? stores.apple : stores.google;
    const [status, body] = store.answer({ path, token, body: await text(request) });
    const failure = await stores.trouble?.();
    response
      .writeHead(failure ?? status, { 'content-type': 'application/json' })
      .end(JSON.stringify(failure ? {} : body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stores.env = {
    STORES_ORIGIN: `http://127.0.0.1:${server.address().port}`,
    ...stores.apple.env,
    ...stores.google.env,
  };
  return stores;
}
