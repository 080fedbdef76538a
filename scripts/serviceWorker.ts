/** The browser build's service worker. It keeps the app and the piano, so that both start with no network. */
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

const PAGE_TIMEOUT_SEC = 3;

void self.skipWaiting();
clientsClaim();

// The page comes from the network while there is one, so a new release shows at the next load.
const serverIsDown = {
  async fetchDidSucceed({ response }: { response: Response }) {
    if (response.status >= 500) throw new Error(response.statusText);
    return response;
  },
};
const plugins = [serverIsDown, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })];
registerRoute(new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds: PAGE_TIMEOUT_SEC, plugins })));

precacheAndRoute(APP_FILES);
// The piano's further layers are kept as they are used.
registerRoute(({ url }) => url.pathname.startsWith('/assets/'), new CacheFirst({ cacheName: 'assets' }));
