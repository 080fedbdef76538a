import { WEAK_PASSAGES } from '../../constants/playback';
import type { Chord } from '../timeline/chords';
import { joinRuns, type Loop } from '../timeline/passes';

export interface Tally {
  hits: number;
  misses: number;
}

/** A `stop` kept the music waiting for a beat or more. */
export type Timing = 'onTime' | 'early' | 'late' | 'stop';

/** A finished chord, with its timing, or a wrong key. */
export interface Verdict extends Tally {
  /** For a wrong key, the nearest in time. There is none where the chosen hands only rest. */
  chord: Chord | undefined;
  lap: number;
  timing?: Timing;
  /** A key to flash red. */
  wrongKey?: number;
}

/** A stretch of the played order that went badly. As a loop it plays exactly its `measures`. */
export interface WeakPassage extends Loop {
  measures: number[];
}

/** How a try went. */
export interface Result extends Tally {
  /** How many chords were played with each timing. */
  timing: Record<Timing, number>;
  /** Whether no measure was left out. */
  whole: boolean;
  played: Loop[];
  weakMeasures: number[];
  /** The worst first. */
  weakPassages: WeakPassage[];
}

/** In whole percent, rounded down so that 100 means all. The result must have a hit. */
export const accuracyOf = ({ hits, misses }: Tally) => Math.floor((100 * hits) / (hits + misses));

export function inTimeOf({ timing: { onTime, early, late, stop } }: Result): number {
  return Math.floor((100 * onTime) / (onTime + early + late + stop));
}

export type Counts = Tally & Record<Timing, number>;

export const noCounts = (): Counts => ({ hits: 0, misses: 0, onTime: 0, early: 0, late: 0, stop: 0 });

export function count(counts: Counts, { hits, misses, timing }: Verdict): void {
  counts.hits += hits;
  counts.misses += misses;
  if (timing) counts[timing]++;
}

/** A step of the whole piece's played order, and the faults of its latest weak playing. */
interface WeakStep {
  step: number;
  measure: number;
  faults: number;
}

/** A passage bridges one good measure, and never spans a jump back. */
function weakPassagesOf(weakSteps: readonly WeakStep[], order: readonly number[]): WeakPassage[] {
  const faultsAt = new Map(weakSteps.map(({ step, faults }) => [step, faults]));
  const ascends = (from: number, to: number) =>
    order.slice(from, to).every((number, index) => number < (order[from + index + 1] ?? 0));
  const candidates = joinRuns(
    weakSteps.filter(({ step, measure }) => order[step] === measure).map(({ step }) => step),
    (run, next) => next <= run.to + 2 && next < run.from + WEAK_PASSAGES.measures && ascends(run.to, next),
  ).map(({ from, to }) => {
    const measures = order.slice(from, to + 1);
    const faults = measures.reduce((sum, _, index) => sum + (faultsAt.get(from + index) ?? 0), 0);
    return { step: from, measures, faults };
  });

  // Another pass of a repeat may have gone wrong in the same measures.
  const distinct: typeof candidates = [];
  for (const candidate of candidates.sort((a, b) => b.measures.length - a.measures.length)) {
    const wider = distinct.find(({ measures }) => candidate.measures.every((number) => measures.includes(number)));
    if (wider) wider.faults += candidate.faults;
    else distinct.push(candidate);
  }
  return distinct
    .sort((a, b) => b.faults - a.faults || a.step - b.step)
    .slice(0, WEAK_PASSAGES.count)
    .map(({ step, measures }) => ({ from: Math.min(...measures), to: Math.max(...measures), step, measures }));
}

/** The figures of one try. */
export class Scorecard {
  readonly total = noCounts();
  private readonly played = new Set<number>();
  private readonly weakSteps = new Map<number, WeakStep>();

  add(verdict: Verdict): void {
    count(this.total, verdict);
    if (verdict.chord && verdict.timing) this.played.add(verdict.chord.measure);
  }

  setWeak(weakStep: WeakStep): void {
    this.weakSteps.set(weakStep.step, weakStep);
  }

  setMended(measure: number): void {
    for (const weakStep of this.weakSteps.values()) {
      if (weakStep.measure === measure) this.weakSteps.delete(weakStep.step);
    }
  }

  /** `chords` are all that there were to play, and `order` is the whole piece's. */
  result(chords: readonly Chord[], order: readonly number[]): Result {
    const { hits, misses, ...timing } = this.total;
    const ascending = (numbers: Iterable<number>) => [...new Set(numbers)].sort((a, b) => a - b);
    const skipped = ascending(chords.map((chord) => chord.measure)).filter((number) => !this.played.has(number));
    const weakSteps = [...this.weakSteps.values()].sort((a, b) => a.step - b.step);
    return {
      hits,
      misses,
      timing,
      whole: skipped.length === 0,
      played: joinRuns(ascending(this.played), (run, next) => !skipped.some((gap) => gap > run.to && gap < next)),
      weakMeasures: ascending(weakSteps.map(({ measure }) => measure)),
      weakPassages: weakPassagesOf(weakSteps, order),
    };
  }
}
