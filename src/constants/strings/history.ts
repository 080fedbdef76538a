import { count } from './common';

export const HISTORY = {
  today: 'Today',
  yesterday: 'Yesterday',
  modes: { listen: 'Listened', playAlong: 'Played along', follow: 'Follow me' },
  hands: { both: 'Both hands', right: 'Right hand', left: 'Left hand' },
  tempo: (slowest: number, fastest: number) => `Tempo\u00a0${slowest === fastest ? '' : `${slowest}–`}${fastest}%`,
  accuracy: (percent: number) => `Accuracy\u00a0${percent}%`,
  tally: (hits: number, misses: number) => `${count(hits, 'hit')}, ${count(misses, 'miss', 'misses')}`,
  length: (seconds: number) => (seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`),
};
