export const APP_NAME = 'Piano Sheet Music';

export const count = (amount: number, one: string, many = `${one}s`) => `${amount} ${amount === 1 ? one : many}`;

export const COMMON = {
  back: 'Back',
  retry: 'Retry',
  done: 'Done',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  loading: 'Loading',
  vip: 'VIP',
  unavailable: 'No longer available',
  pageMissing: "This page didn't load",
  crashed: 'Something went wrong',
  crashedHint: 'Your pieces and your progress are safe.',
  startAgain: 'Try again',
  categories: { etude: 'Etudes', classical: 'Classical', popular: 'Popular', famous: 'Famous works' },
  levelName: (level: number) => ['Beginner', 'Easy', 'Medium', 'Advanced', 'Expert'][level - 1] ?? '',
  level: (level: number) => `Difficulty ${level} of 5`,
};

export const FAILURES = {
  offline: { title: "You're offline", hint: 'Check your connection, then try again.' },
  unreachable: { title: "Can't reach the catalogue", hint: 'You may be offline, or the server may be down.' },
  timeout: { title: 'The catalogue is not answering', hint: 'Your connection may be slow. Try again.' },
  server: { title: 'The catalogue had a problem', hint: 'Try again in a moment.' },
  notFound: { title: 'Score not found', hint: 'It may have been withdrawn from the catalogue.' },
  unauthorized: { title: 'You were signed out', hint: 'Sign in again under Me, or go on as a guest.' },
  forbidden: { title: 'For VIP members', hint: 'Upgrade or restore your purchases under Me.' },
  conflict: { title: 'That was changed elsewhere', hint: 'Try again.' },
  rateLimited: { title: 'Too many tries', hint: 'Wait a few minutes, then try again.' },
  rejected: { title: 'The server refused that', hint: 'An update of the app may help.' },
};
