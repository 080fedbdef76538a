import { CODE_MINUTES } from '../account';
import { count } from './common';

export const ACCOUNT = {
  signIn: 'Sign in',
  signOut: 'Sign out',
  intro: 'We mail you a code, so there is no password. If you are new, this makes your account.',
  email: 'Email address',
  emailExample: 'name@example.com',
  badEmail: 'Enter an address such as name@example.com.',
  spaceInEmail: 'An address has no space in it. Check it, and try again.',
  sendCode: 'Send code',
  code: (digits: number) => `${digits}-digit code`,
  badCode: (digits: number) => `Enter the ${digits} digits of the code.`,
  delivered: {
    email: (address: string) => `We sent a code to ${address}. It lasts ${CODE_MINUTES} minutes.`,
    outbox: (address: string) =>
      `This server sends no mail. The code for ${address} is in its terminal, and in the outbox folder of its data.`,
  },
  longCode: (address: string) =>
    `Many codes were asked for ${address} today. Use the long one that we mailed within the last hour.`,
  replaced: 'The earlier code no longer works.',
  newCode: 'New code',
  changeAddress: 'Change address',
  deleted: 'This account was deleted, so its library and downloads were erased from this device.',
  noAnswer: "Can't reach the server. Check your connection, then try again.",
};

export const SIGN_OUT = {
  title: 'Sign out?',
  unsent: (changes: number) => `${count(changes, 'change')} not sent yet`,
  unsentHint:
    'Your other devices will not have this until you sign in here again. It is kept on this device till then.',
  allSent: 'Your changes have now been sent.',
  confirm: 'Sign out',
  keep: 'Stay signed in',
};

export const SIGN_OUT_EVERYWHERE = {
  title: 'Sign out everywhere',
  what: 'This signs you out on every phone, tablet and browser, this one too. Your library and membership stay in your account.',
  confirm: 'Sign out on all devices',
  keep: SIGN_OUT.keep,
};

export const DELETE_ACCOUNT = {
  title: 'Delete account',
  what: (email: string) =>
    `This erases ${email} at once, with its whole library, history and progress, on every device that is signed in. It cannot be undone.`,
  membershipTitle: 'You lose your VIP membership',
  gift: 'It was a gift to this account, and cannot be restored.',
  purchase: 'It ends with this account. To use the purchase on a new one, you need the store account that bought it.',
  subscriptionTitle: 'A subscription goes on',
  subscription:
    'Deleting your account does not cancel a subscription. You must cancel it in the App Store or Google Play, or you will still be charged.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
};
