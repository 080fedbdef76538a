import { WEAK_PASSAGES } from '../../constants/playback';
import type { NoteSource } from '../keyboard/noteInput';
import type { Chord } from '../timeline/chords';
import { joinRuns, type Loop } from '../timeline/passes';
import type { Hands } from '../timeline/timeline';
import { NoteResults, type MeasureResult, type NoteResult } from './noteResults';
import { tallyOf, type Tally, type Timing, type Verdict } from './verdict';

/** A stretch of the played order that went badly. As a loop it plays exactly its `measures`. */
export interface WeakPassage extends Loop {
  measures: number[];
}

/** How a try was played. */
export interface Conditions {
  mode: 'playAlong' | 'follow';
  source: NoteSource;
  hands: Hands;
  /** It reached the end, and was not paused or dropped. */
  ended: boolean;
}

/** How a try went. Its hits are its right notes, and its misses the wrong and the missed ones. */
export interface Result extends Tally, Conditions {
  notes: NoteResult[];
  measures: MeasureResult[];
  /** How many chords were played with each timing. Follow me counts only stops. */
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

/** Undefined where no chord was timed against the app's tempo. */
export function inTimeOf({ timing: { onTime, early, late, stop } }: Result): number | undefined {
  if (onTime + early + late === 0) return undefined;
  return Math.floor((100 * onTime) / (onTime + early + late + stop));
}

export type Counts = Tally & Record<Timing | 'chords', number>;

export const noCounts = (): Counts => ({ hits: 0, misses: 0, chords: 0, onTime: 0, early: 0, late: 0, stop: 0 });

export function count(counts: Counts, verdict: Verdict): void {
  const { hits, misses } = tallyOf([verdict]);
  counts.hits += hits;
  counts.misses += misses;
  if (verdict.isFinished) counts.chords++;
  if (verdict.timing) counts[verdict.timing]++;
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
  readonly byNote = new NoteResults();
  private readonly played = new Set<number>();
  private readonly weakSteps = new Map<number, WeakStep>();

  /** `step` is that of the verdict's chord in the whole piece. */
  add(verdict: Verdict, step: number): void {
    const { chord, isFinished } = verdict;
    count(this.total, verdict);
    if (!chord) return;
    this.byNote.add(verdict, chord, step);
    if (isFinished || tallyOf([verdict]).hits > 0) this.played.add(chord.measure);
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
  result(chords: readonly Chord[], order: readonly number[], conditions: Conditions): Result {
    const { hits, misses, onTime, early, late, stop } = this.total;
    const ascending = (numbers: Iterable<number>) => [...new Set(numbers)].sort((a, b) => a - b);
    const skipped = ascending(chords.map((chord) => chord.measure)).filter((number) => !this.played.has(number));
    const weakSteps = [...this.weakSteps.values()].sort((a, b) => a.step - b.step);
    return {
      ...conditions,
      hits,
      misses,
      notes: [...this.byNote.notes],
      measures: this.byNote.measures,
      timing: { onTime, early, late, stop },
      whole: skipped.length === 0,
      played: joinRuns(ascending(this.played), (run, next) => !skipped.some((gap) => gap > run.to && gap < next)),
      weakMeasures: ascending(weakSteps.map(({ measure }) => measure)),
      weakPassages: weakPassagesOf(weakSteps, order),
    };
  }
}
