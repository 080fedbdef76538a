import { count } from './common';

export const PLAY_ALONG = {
  countIn: 'Counting in',
  playLitKeys: 'Play the lit keys',
  startAnywhere: 'Play from anywhere',
  following: 'Following you',
  lost: 'Lost your place. Play on, or turn to it.',
  playTogether: 'Play them together',
  handRests: (hands: 'left' | 'right' | 'both', looping: boolean) =>
    `${hands === 'both' ? 'Both hands rest' : `The ${hands} hand rests`} in this ${looping ? 'loop' : 'piece'}`,
  hits: 'Hits',
  misses: 'Misses',
  tally: (hits: number, misses: number) => `${count(hits, 'hit')}, ${count(misses, 'miss', 'misses')}`,
  accuracy: 'Accuracy',
  inTime: 'In time',
  finished: 'You reached the end',
  flawless: 'Not one wrong key',
  /** From the printed numbers of a run's first and last measure. */
  measures: (runs: readonly (readonly [string, string])[]) => {
    const names = runs.map(([from, to]) => (from === to ? from : `${from}–${to}`));
    return `${runs.length === 1 && runs[0]?.[0] === runs[0]?.[1] ? 'measure' : 'measures'} ${names.join(', ')}`;
  },
  played: (measures: string) => `You played ${measures}.`,
  playedNothing: 'There was nothing for you to play.',
  timing: ({ early, late, stop }: Record<'early' | 'late' | 'stop', number>) => {
    const faults = [stop && count(stop, 'stop'), early && `${early} early`, late && `${late} late`].filter(Boolean);
    return faults.length > 0 ? `Timing: ${faults.join(', ')}.` : 'You kept time throughout.';
  },
  weak: 'Worth another go',
  loop: (measures: string) => `Loop ${measures}`,
  again: 'Play again',
};
