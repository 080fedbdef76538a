export const DAY_MS = 24 * 60 * 60 * 1000;

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;

/** The same ids are set up in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = { monthly: 'vip_monthly', yearly: 'vip_yearly', lifetime: 'vip_lifetime' } as const;

export const FREE_SESSIONS_PER_DAY = 3;

/** How long the last entitlement that the server gave holds without it. */
export const OFFLINE_MEMBERSHIP_MS = 7 * DAY_MS;
