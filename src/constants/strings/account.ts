import { CODE_DIGITS, CODE_MINUTES } from '../account';

export const ACCOUNT = {
  signIn: 'Sign in',
  signOut: 'Sign out',
  intro: 'We mail you a code, so there is no password. If you are new, this makes your account.',
  email: 'Email address',
  emailExample: 'name@example.com',
  badEmail: 'Enter an address such as name@example.com.',
  sendCode: 'Send code',
  code: `${CODE_DIGITS}-digit code`,
  badCode: `Enter the ${CODE_DIGITS} digits of the code.`,
  delivered: {
    email: (address: string) => `We sent a code to ${address}. It lasts ${CODE_MINUTES} minutes.`,
    outbox: (address: string) =>
      `This server sends no mail. The code for ${address} is in its terminal, and in the outbox folder of its data.`,
  },
  replaced: 'The earlier code no longer works.',
  newCode: 'New code',
  changeAddress: 'Change address',
  deleted: 'This account was deleted, so its library and downloads were erased from this device.',
  noAnswer: "Can't reach the server. Check your connection, then try again.",
};

export const DELETE_ACCOUNT = {
  title: 'Delete account',
  what: (email: string) =>
    `This erases ${email} at once, with its favourites, collections, practice history and quiz results. It cannot be undone.`,
  subscriptionTitle: 'A subscription goes on',
  subscription:
    'Deleting your account does not cancel a subscription. You must cancel it in the App Store or Google Play, or you will still be charged.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
};
