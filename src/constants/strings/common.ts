export const APP_NAME = 'Piano Sheet Music';

export const count = (amount: number, one: string, many = `${one}s`) => `${amount} ${amount === 1 ? one : many}`;

export const COMMON = {
  back: 'Back',
  retry: 'Retry',
  done: 'Done',
  loading: 'Loading',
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
};
