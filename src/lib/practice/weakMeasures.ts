import { firstIndex } from '../numbers';
import type { Chord } from '../timeline/chords';
import type { Hands } from '../timeline/timeline';
import { count, noCounts, type Counts } from './scorecard';
import type { Verdict } from './verdict';

/** By measure number, the hands whose latest playing of it went badly. */
export type WeakHands = Readonly<Record<number, Hands>>;

/** One playing of one measure. */
interface Visit {
  lap: number;
  chords: readonly Chord[];
  counts: Counts;
}

const union = (a: Hands | undefined, b: Hands): Hands => (a === undefined || a === b ? b : 'both');

function without(weak: Hands | undefined, played: Hands): Hands | undefined {
  if (played === 'both' || played === weak) return undefined;
  return weak === 'both' ? (played === 'left' ? 'right' : 'left') : weak;
}

function handsOf(chords: readonly Chord[]): Hands {
  return chords.flatMap(({ keys }) => [...keys.values()].map(({ hand }): Hands => hand)).reduce(union);
}

function chordsOfStep(chords: readonly Chord[], step: number): readonly Chord[] {
  const firstOf = (wanted: number) => firstIndex(chords, (chord) => chord.step >= wanted);
  return chords.slice(firstOf(step), firstOf(step + 1));
}

/** Keeps each measure's latest result. Only a whole, clean playing mends a measure, and only for the hands played. */
export class WeakMeasures {
  /** In ascending order. */
  numbers: readonly number[];
  private visit?: Visit;
  /** A clean pass of a repeat does not make up for a bad one in the same lap. */
  private readonly weakInLap = new Set<number>();

  constructor(public hands: WeakHands) {
    this.numbers = Object.keys(hands).map(Number);
  }

  /** `chords` are all that the chosen `hands` have to play. Returns the faults of this playing of the measure so far. */
  add(verdict: Verdict, chord: Chord, chords: readonly Chord[], hands: Hands): number {
    const visit = this.visitOf(verdict.lap, chord, chords);
    count(visit.counts, verdict);
    const { misses, onTime, early, late, stop } = visit.counts;
    const isWhole = visit.counts.chords >= visit.chords.length;
    const faults = misses + stop + Number(isWhole && early + late > Math.max(1, onTime));

    const { measure } = chord;
    if (faults > 0) {
      this.weakInLap.add(measure);
      this.set(measure, union(this.hands[measure], handsOf(visit.chords)));
    } else if (isWhole && !this.weakInLap.has(measure)) this.set(measure, without(this.hands[measure], hands));
    return faults;
  }

  private visitOf(lap: number, chord: Chord, chords: readonly Chord[]): Visit {
    if (this.visit?.lap !== lap) this.weakInLap.clear();
    else if (this.visit.chords.includes(chord)) return this.visit;
    return (this.visit = { lap, chords: chordsOfStep(chords, chord.step), counts: noCounts() });
  }

  private set(measure: number, weak: Hands | undefined): void {
    if (weak === this.hands[measure]) return;
    const others = Object.entries(this.hands).filter(([number]) => Number(number) !== measure);
    this.hands = Object.fromEntries(weak ? [...others, [measure, weak]] : others);
    this.numbers = Object.keys(this.hands).map(Number);
  }
}
