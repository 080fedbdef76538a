/** Which parts of the keyboard to show, so that a run of chords can be played. Lengths are in white keys. */
import { LOWEST_KEY } from '../../constants/piano';
import { clamp } from '../numbers';
import { KEYS, WHITE_KEYS } from './keys';
import type { Side } from './lights';

export interface Stretch {
  left: number;
  span: number;
}

/** The hand that plays a key, and from when to when it is written to be down. */
export interface ChordKey {
  hand: Side;
  atMs: number;
  endMs: number;
}

/** Keys that are struck together, by MIDI number. */
export type KeyChord = ReadonlyMap<number, ChordKey>;

/** The space for keys: one stretch or two, and the span of each. */
export interface Room {
  count: 1 | 2;
  span: number;
}

/** The chords that one view can serve, and their keys in ascending order. */
export interface Run {
  chords: KeyChord[];
  keys: number[];
}

/** A black key is shown with both its neighbours. */
const EDGES = KEYS.map(({ left, width }) => [Math.floor(left), Math.ceil(left + width)] as const);
const leftOf = (midi: number) => EDGES[midi - LOWEST_KEY]?.[0] ?? 0;
const rightOf = (midi: number) => EDGES[midi - LOWEST_KEY]?.[1] ?? 0;

/** The whole white keys from the lowest of these to the highest. `keys` must hold one at least. */
export function stretchOf(keys: readonly number[]): Stretch {
  const left = leftOf(Math.min(...keys));
  return { left, span: rightOf(Math.max(...keys)) - left };
}

export const centreOf = ({ left, span }: Stretch) => left + span / 2;

export function shows(stretches: readonly Stretch[], midi: number): boolean {
  return stretches.some(({ left, span }) => leftOf(midi) >= left - 1e-6 && rightOf(midi) <= left + span + 1e-6);
}

/** The lowest and the highest place for a border with the first `split` keys below it, and room on either side. */
function borders(keys: readonly number[], split: number, span: number) {
  const [below, above] = [keys[split - 1], keys[split]];
  return {
    lowest: Math.max(Math.ceil(span), below ? rightOf(below) : 0),
    highest: Math.min(Math.floor(WHITE_KEYS - span), above ? leftOf(above) : WHITE_KEYS),
  };
}

function fitsOne(keys: readonly number[], from: number, to: number, span: number): boolean {
  return from === to || rightOf(keys[to - 1] as number) - leftOf(keys[from] as number) <= span;
}

/** The ways to share ascending keys between two stretches that do not overlap, as the number in the lower one. */
function splitsOf(keys: readonly number[], span: number): number[] {
  const splits = [];
  for (let split = 0; split <= keys.length && fitsOne(keys, 0, split, span); split++) {
    if (!fitsOne(keys, split, keys.length, span)) continue;
    const { lowest, highest } = borders(keys, split, span);
    if (lowest <= highest) splits.push(split);
  }
  return splits;
}

/** As many chords from `index` on as the room can show at once. A `cyclic` list goes round, once at most. */
export function longestRun(chords: readonly KeyChord[], index: number, cyclic: boolean, { count, span }: Room): Run {
  const run: Run = { chords: [], keys: [] };
  for (let at = index; at < chords.length + (cyclic ? index : 0); at++) {
    const chord = chords[at % chords.length] as KeyChord;
    let { keys } = run;
    for (const midi of chord.keys()) if (!keys.includes(midi)) keys = [...keys, midi];
    if (keys !== run.keys) {
      keys.sort((a, b) => a - b);
      if (count === 1 ? !fitsOne(keys, 0, keys.length, span) : splitsOf(keys, span).length === 0) break;
      run.keys = keys;
    }
    run.chords.push(chord);
  }
  return run;
}

export const fits = (chord: KeyChord, room: Room) => longestRun([chord], 0, false, room).chords.length > 0;

/** A stretch about the middle of these keys, starting on a whole key where it can. */
function around(keys: readonly number[], span: number): Stretch {
  const own = stretchOf(keys);
  const left = clamp(Math.round(centreOf(own) - span / 2), own.left + own.span - span, own.left);
  return { left: clamp(left, 0, WHITE_KEYS - span), span };
}

/** The cost of a border just below `firstHigh`: 3 for each hand's chord that it cuts, 1 for each on the wrong side. */
function splitCost(chords: readonly KeyChord[], firstHigh: number): number {
  let faults = 0;
  for (const chord of chords) {
    for (const side of ['left', 'right']) {
      const own = [...chord].filter(([, { hand }]) => hand === side);
      const astray = own.filter(([midi]) => midi < firstHigh === (side === 'right')).length;
      if (astray > 0) faults += astray < own.length ? 3 : 1;
    }
  }
  return faults;
}

/** The stretches that show a run, the lower one first. The run must come from `longestRun`, and not be empty. */
export function stretchesFor({ chords, keys }: Run, { count, span }: Room): Stretch[] {
  if (count === 1) return [around(keys, span)];
  const rated = splitsOf(keys, span).map((split) => ({ split, faults: splitCost(chords, keys[split] ?? Infinity) }));
  const { split } = rated.reduce((best, other) => (other.faults < best.faults ? other : best));
  const { lowest, highest } = borders(keys, split, span);
  const lowEnd = split > 0 ? around(keys.slice(0, split), span).left + span : undefined;
  const highStart = split < keys.length ? around(keys.slice(split), span).left : undefined;
  const border = clamp(Math.round(((lowEnd ?? highStart ?? 0) + (highStart ?? lowEnd ?? 0)) / 2), lowest, highest);
  return [
    { left: Math.min(lowEnd ?? border, border) - span, span },
    { left: Math.max(highStart ?? border, border), span },
  ];
}
