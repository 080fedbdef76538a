export const DAY_MS = 24 * 60 * 60 * 1000;

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;

/** The same ids are set up in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = { monthly: 'vip_monthly', yearly: 'vip_yearly', lifetime: 'vip_lifetime' } as const;

export const FREE_SESSIONS_PER_DAY = 3;

/** Earlier days' sessions are kept too, for a clock that is set back to them. */
export const KEPT_SESSIONS = 30;

/** How long the last entitlement that the server gave holds without it. */
export const OFFLINE_MEMBERSHIP_MS = 7 * DAY_MS;

/** Play waits this long for the server's count, and then the device's applies. */
export const CLAIM_WAIT_MS = 3000;

export const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export const TEST_STORE_PRICES = { monthly: '$4.99', yearly: '$29.99', lifetime: '$79.99' };

/** The App Store asks for links to both beside a subscription's price. They are set when the app is built. */
export const LEGAL_PAGES = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
};
