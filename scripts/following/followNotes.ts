import { Follower, type Position, type Strike } from '../../src/lib/following/follower';
import { judge } from '../../src/lib/following/judge';
import type { Timeline } from '../../src/lib/timeline/timeline';

/** What `npm run follow` prints. */
export interface Followed {
  positions: [atMs: number, measure: number, beat: number][];
  wrong: [atMs: number, midi: number][];
}

/** Adds a position if it differs from the last. */
export function record(positions: Followed['positions'], atMs: number, { measure, beat }: Position): void {
  const [, lastMeasure, lastBeat] = positions.at(-1) ?? [];
  if (measure !== lastMeasure || beat !== lastBeat) positions.push([Math.round(atMs), measure, beat]);
}

export function followNotes(timeline: Timeline, notes: readonly Strike[]): Followed {
  const follower = new Follower(timeline);
  const positions: Followed['positions'] = [];
  record(positions, 0, follower.position);
  for (const { midi, atMs } of notes) record(positions, atMs, follower.play(midi, atMs));
  const wrong = judge(follower).played.filter(({ verdict }) => verdict === 'wrong');
  return { positions, wrong: wrong.map(({ atMs, midi }) => [atMs, midi]) };
}
