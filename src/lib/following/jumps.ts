/** Where a pianist may start again, and how likely each place is. A look-up costs the same in a score of any length. */
import { firstIndex } from '../numbers';
import { stepOf } from '../timeline/timeline';
import type { ChordGraph, ScoreChord } from './chordGraph';

/** Chord indices, inclusive. */
export interface ChordRange {
  first: number;
  last: number;
}

export type Offer = (chord: ScoreChord, prior: number) => void;

export const MEASURES_BACK = 8;
const MEASURES_AHEAD = 2;
/** How many of the places that have a key, or a pair of keys, are tried. */
const NEAREST = 16;
/** How the kinds of jump are weighted. */
const SHARES = { measureStart: 0.45, nearby: 0.35, beginning: 0.01, anywhere: 0.25 };
/** How much likelier a place is for also explaining the onset before. */
const PAIR_GAIN = 10;
/** How likely a start is to be for the hand that enters later. */
const ONE_HAND = 0.3;

const pairOf = (before: number, key: number) => (before + 1) * 128 + key;

export class Jumps {
  /** Chord indices in order, by key and by pair of keys. A pair is a hand's top key and a key that follows it. */
  private readonly places = new Map<number, number[]>();

  constructor(private readonly graph: ChordGraph) {
    const tops = { right: -1, left: -1 };
    for (const { index, notes } of graph.chords) {
      for (const { midi } of notes) {
        this.add(midi, index);
        if (tops.right >= 0) this.add(pairOf(tops.right, midi), index);
        if (tops.left >= 0 && tops.left !== tops.right) this.add(pairOf(tops.left, midi), index);
      }
      // A chord's notes rise.
      for (const { hand, midi } of notes) tops[hand] = midi;
    }
  }

  /** The beginning, the starts of the measures around `from`, and the nearest chords with one of the keys. */
  near(from: ScoreChord, keys: readonly number[], offer: Offer): void {
    const { chords, timeline } = this.graph;
    this.startAt(chords[0] as ScoreChord, SHARES.beginning, offer);
    const last = Math.min(timeline.steps.length - 1, from.step + MEASURES_AHEAD);
    for (let step = Math.max(0, from.step - MEASURES_BACK); step <= last; step++) {
      const chord = chords[this.graph.indexAt(stepOf(timeline, step).startMs)];
      const back = from.step - step;
      // Any of the last four measures is about as likely, and each before them half as likely again.
      const share = back < 0 ? 0.03 : 0.2 * 0.95 ** back * 0.5 ** Math.max(0, back - 3);
      if (chord?.step === step) this.startAt(chord, SHARES.measureStart * share, offer);
    }
    for (const key of keys) {
      this.nearest(key, from.index, (chord) => {
        const distance = Math.abs(chord.index - from.index);
        offer(chord, (SHARES.nearby * 4) / (8 + distance) ** 2);
      });
    }
  }

  /** Places all over the piece where one of `keys` follows one of `before`. Of two alike, the nearer ahead is likelier. */
  anywhere(from: ScoreChord, before: readonly number[], keys: readonly number[], offer: Offer): void {
    const count = this.graph.chords.length;
    const each = (chord: ScoreChord) => {
      const ahead = (chord.index - from.index) / count;
      offer(chord, ((SHARES.anywhere * PAIR_GAIN) / count) * 0.25 ** (ahead < 0 ? -1.5 * ahead : ahead));
    };
    for (const earlier of before) for (const key of keys) this.nearest(pairOf(earlier, key), from.index, each);
  }

  /** Places in a range that the pianist has pointed to, most of all its start. */
  within({ first, last }: ChordRange, before: readonly number[], keys: readonly number[], offer: Offer): void {
    const { chords } = this.graph;
    const each = (gain: number) => (chord: ScoreChord) => {
      const opensMeasure = chords[chord.index - 1]?.step !== chord.step;
      if (chord.index <= last) offer(chord, ((opensMeasure ? 1 : 0.25) * gain) / (last - first + 4));
    };
    this.startAt(chords[first] as ScoreChord, 0.5, offer);
    for (const key of keys) {
      this.nearest(key, first, each(1), 0);
      for (const earlier of before) this.nearest(pairOf(earlier, key), first, each(PAIR_GAIN), 0);
    }
  }

  /** One hand alone starts with its own first chord from there. */
  private startAt(chord: ScoreChord, prior: number, offer: Offer): void {
    offer(chord, prior);
    if (chord.masks.right !== 0 && chord.masks.left !== 0) return;
    const entry = this.graph.nextFrom(chord, chord.masks.right === 0 ? 'right' : 'left');
    if (entry) offer(entry.to, prior * ONE_HAND);
  }

  private add(entry: number, index: number): void {
    const listed = this.places.get(entry);
    if (listed) listed.push(index);
    else this.places.set(entry, [index]);
  }

  private nearest(entry: number, index: number, visit: (chord: ScoreChord) => void, behind = NEAREST / 2): void {
    const listed = this.places.get(entry) ?? [];
    const at = firstIndex(listed, (other) => other >= index);
    const from = behind > 0 ? Math.max(0, Math.min(at - behind, listed.length - NEAREST)) : at;
    for (const found of listed.slice(from, from + NEAREST)) visit(this.graph.chords[found] as ScoreChord);
  }
}
