import type { Loop } from './passes';
import type { Picture } from './picture';
import type { Hands } from './timeline';

export interface Tally {
  hits: number;
  misses: number;
}

/** Everything that the Player's views read. */
export interface PlayerState extends Picture, Tally {
  playing: boolean;
  /** The step of the whole piece, also while looping. */
  progress: number;
  /** Goes up whenever the music is started, stopped or moved. */
  moves: number;
  tempoPct: number;
  hands: Hands;
  loop: Loop | undefined;
  metronome: boolean;
  metronomeVolume: number;
  playAlong: boolean;
  countingIn: boolean;
  waiting: boolean;
  keysDown: readonly number[];
  wrongKeys: readonly number[];
  /** Set when a play-along reaches the end. */
  summary: Tally | undefined;
}

function sameEntries(a: object, b: object): boolean {
  const entries = Object.entries(a);
  return entries.length === Object.keys(b).length && entries.every(([key, value]) => Reflect.get(b, key) === value);
}

/** Keeps the old objects wherever nothing changed, so that views can compare by identity. */
export function reconcile(old: PlayerState, fresh: PlayerState): PlayerState {
  const kept = <T extends object>(before: T, after: T) => (sameEntries(before, after) ? before : after);
  const next = {
    ...fresh,
    due: kept(old.due, fresh.due),
    keysDown: kept(old.keysDown, fresh.keysDown),
    wrongKeys: kept(old.wrongKeys, fresh.wrongKeys),
  };
  return sameEntries(old, next) ? old : next;
}
