import { FREE_SESSIONS_PER_DAY } from '../membership';
import { count } from './common';

const STORES = { apple: 'the App Store', google: 'Google Play', test: 'the test store' };
type Store = keyof typeof STORES;

export const MEMBERSHIP = {
  title: 'Membership',
  free: 'Free',
  freeHint: `Free scores, and ${FREE_SESSIONS_PER_DAY} play-along sessions a day, one for each piece.`,
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  forGood: 'Never expires',
  renews: (date: string) => `Renews on ${date}`,
  ends: (date: string) => `Ends on ${date}`,
  ended: 'Your VIP membership has ended.',
  grace: (date: string) => `The store could not take your payment. Update it by ${date} to stay a member.`,
  unconfirmed: 'Go online to confirm your VIP membership. Your downloads are kept.',
  sources: { gift: 'A gift', apple: 'App Store', google: 'Google Play', test: 'Test store' },
  upgrade: 'Upgrade',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  sessionsLeft: (left: number) => `${left === 0 ? 'No sessions' : count(left, 'session')} left today`,
  beforeLesson: (left: number) =>
    left === 0
      ? 'No free sessions left today. You can still listen.'
      : `${count(left, 'free session')} left today, one for each piece.`,
};

export const UPGRADE = {
  title: 'VIP membership',
  reasons: {
    score: 'Hear the rest of this piece with VIP.',
    playAlong: `Today's ${FREE_SESSIONS_PER_DAY} free play-along sessions are used. Their pieces stay open until midnight, and listening is always free.`,
    print: 'Saving and printing come with VIP.',
  },
  benefits: {
    score: 'Every VIP score, to the last measure',
    playAlong: 'Play along as often as you like',
    print: 'Save as PDF, and print any pages',
  },
  plan: 'Plan',
  periods: { monthly: 'a month', yearly: 'a year', lifetime: 'once' },
  subscribe: 'Subscribe',
  buy: 'Buy lifetime',
  signInFirst: 'Sign in to continue',
  backToPlans: 'Back to the plans',
  renewalTerms: (price: string, store: Store) =>
    `Renews automatically at ${price} until you cancel. Cancel in ${STORES[store]} at least 24 hours before a renewal.`,
  lifetimeTerms: 'One payment. Nothing renews.',
  legalPages: { terms: 'Terms of use', privacy: 'Privacy policy' },
  testStore: { title: 'Test store', hint: 'These prices are examples. Nothing is charged.' },
  noStore: {
    title: 'The browser has no store',
    hint: 'Buy VIP in the phone app, then sign in here with the same address.',
  },
  closed: { title: 'VIP is not on sale yet', hint: 'This server is not set up for purchases.' },
  unreachable: { title: "Can't load the prices", hint: 'Check your connection, then try again.' },
  welcome: 'You are a VIP member',
  carryOn: 'Continue',
  notNow: 'Not now',
};

export const PURCHASE_NOTICES = {
  pending: 'Your purchase is pending. VIP unlocks as soon as the store confirms the payment.',
  failed: 'The store could not complete the purchase. Try again.',
  unverified: "We couldn't confirm your purchase yet. Don't buy again: we retry each time you open the app.",
  rejected: 'The store did not confirm this purchase. If you were charged, ask the store for a refund.',
  inUse: 'This purchase belongs to another account. Sign in to that one to use it.',
  restored: 'Your membership is restored.',
  nothingToRestore: 'There is no active purchase to restore.',
  storeUnreachable: "Can't reach the store. Check your connection, then try again.",
};
