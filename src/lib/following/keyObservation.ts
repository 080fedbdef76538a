/** The observation model for single keys. */
import type { Hands } from '../timeline/timeline';
import { countBits, type ScoreChord } from './chordGraph';
import type { Hypothesis, Observation } from './observation';

/** How often an input gives each kind of note, as shares of all its notes. */
export interface KeyRates {
  /** A neighbour in a written note's place. */
  slip: number;
  /** Any other note that is not in the score. */
  wrong: number;
  /** A key of the chord, once more. */
  restruck: number;
  /** A key beside one that was played. */
  brushed: number;
  /** With one hand in use, a note written for the other. Pianists share the staves out in their own way. */
  otherHand: number;
  /** That 0, 1, 2 and so on written notes in a row are left out. The last stands for any more. */
  omitted: readonly number[];
  /** A further factor for each whole chord among them. */
  chordOmitted: number;
  /** The input fails to report some notes, so the judge calls none missed. */
  losesNotes: boolean;
}

export const MIDI_RATES: KeyRates = {
  slip: 0.02,
  wrong: 0.02,
  restruck: 0.01,
  brushed: 0.005,
  otherHand: 0.1,
  omitted: [1, 0.06, 0.015, 0.006, 0.003, 0.0015, 0.0008, 0.0004, 0.0002, 0.0001],
  chordOmitted: 0.5,
  losesNotes: false,
};

/** A key of unrelated music is one of about this many. */
const LIKELY_KEYS = 16;
/** Where an ornament is written, the shares of its own notes and of those beside them. */
const ORNAMENT = 0.9;
const BESIDE_ORNAMENT = 0.03;
/** How much likelier a wrong note is straight after others. */
const FUMBLING = 0.25;
/** Within its written time, a trill that has begun is as predictable as any written notes. */
const TRILL = { ms: 300, stretch: 1.3, gain: 2 };
const LATE = { chords: 6, ms: 500, share: 0.5 };

function hasNeighbour(keys: readonly number[], mask: number, key: number): boolean {
  for (let at = 0; at < keys.length; at++) {
    const distance = (keys[at] as number) - key;
    if (distance <= 2 && distance >= -2 && mask & (1 << at)) return true;
  }
  return false;
}

export class KeyObservation implements Observation {
  readonly keys: readonly number[];

  /** `lastStruckMs` is when this key was struck before. */
  constructor(
    private readonly chords: readonly ScoreChord[],
    private readonly rates: KeyRates,
    private readonly key: number,
    readonly atMs: number,
    readonly probability: number,
    private readonly lastStruckMs: number,
  ) {
    this.keys = [key];
  }

  begins(chord: ScoreChord, hands: Hands): number {
    return this.among(chord, chord.masks[hands], chord.masks.both);
  }

  continues(hypothesis: Hypothesis): number {
    const { chord, hands, heard } = hypothesis;
    const own = this.among(chord, chord.masks[hands] & ~heard, chord.masks.both & ~heard);
    return own > 1 ? own : Math.max(own, this.late(hypothesis));
  }

  adorns({ chord, hands, enteredMs, pace }: Hypothesis): number {
    const { keys, lastMs } = chord.optional[hands];
    if (keys.length === 0) return 0;
    if (!keys.includes(this.key)) return hasNeighbour(keys, -1, this.key) ? LIKELY_KEYS * BESIDE_ORNAMENT : 0;
    const isTrilling = this.atMs - this.lastStruckMs < TRILL.ms;
    const isDue = this.atMs - enteredMs < (lastMs - chord.atMs) * pace.ratio * TRILL.stretch;
    return LIKELY_KEYS * ORNAMENT * (isTrilling && isDue ? TRILL.gain : 1 / Math.max(2, keys.length));
  }

  adds({ chord, heard, fumbling }: Hypothesis): number {
    const { key, rates } = this;
    const isBeside = hasNeighbour(chord.keys, heard, key);
    const share = chord.keys.includes(key) ? rates.restruck : isBeside ? rates.brushed : 0;
    return rates.wrong + FUMBLING * fumbling + share * LIKELY_KEYS;
  }

  omits(notes: number, chords: number): number {
    const { omitted, chordOmitted } = this.rates;
    return (omitted[Math.min(notes, omitted.length - 1)] ?? 1) * chordOmitted ** chords;
  }

  /** The ratio for being one of the `due` keys of a chord, one of its other `open` keys, or a slip. */
  private among({ keys }: ScoreChord, due: number, open: number): number {
    const at = keys.indexOf(this.key);
    const bit = at < 0 ? 0 : 1 << at;
    if (bit & due) return LIKELY_KEYS / countBits(due);
    if (bit & open) return LIKELY_KEYS * this.rates.otherHand;
    return hasNeighbour(keys, due, this.key) ? (LIKELY_KEYS * this.rates.slip) / 4 / countBits(due) : 0;
  }

  /** A note of a chord that the other hand has already left. It makes up for having been counted as left out. */
  private late({ chord, hands, enteredMs, pace }: Hypothesis): number {
    for (let back = 1; back <= LATE.chords; back++) {
      const earlier = this.chords[chord.index - back];
      if (!earlier) break;
      const agoMs = (chord.atMs - earlier.atMs) * pace.ratio;
      if (back > 1 && agoMs > LATE.ms) break;
      const at = earlier.keys.indexOf(this.key);
      if (at < 0) continue;
      if (this.lastStruckMs > enteredMs - 1.5 * agoMs - 50) break;
      return (LIKELY_KEYS * LATE.share * (earlier.masks[hands] & (1 << at) ? 1 : this.rates.otherHand)) / back;
    }
    return 0;
  }
}
