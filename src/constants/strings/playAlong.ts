import { count } from './common';

export const PLAY_ALONG = {
  countIn: 'Counting in',
  playLitKeys: 'Play the lit keys',
  hits: 'Hits',
  misses: 'Misses',
  tally: (hits: number, misses: number) => `${count(hits, 'hit')}, ${count(misses, 'miss', 'misses')}`,
  accuracy: 'Accuracy',
  finished: 'You reached the end',
  flawless: 'Not one wrong key',
  again: 'Play again',
};
