import { WEAK_PASSAGES } from '../../constants/playback';
import type { Chord } from '../timeline/chords';
import type { Loop } from '../timeline/passes';

export interface Tally {
  hits: number;
  misses: number;
}

/** A `stop` kept the music waiting for a beat or more. */
export type Timing = 'onTime' | 'early' | 'late' | 'stop';

/** A finished chord, with its timing, or a wrong key. */
export interface Verdict extends Tally {
  measure: number;
  timing?: Timing;
}

/** How a play-along went. */
export interface Result extends Tally {
  /** How many chords were played with each timing. */
  timing: Record<Timing, number>;
  /** Whether no measure was left out. */
  whole: boolean;
  played: Loop[];
  weakMeasures: number[];
  /** The weakest runs of measures, the worst first. */
  weakPassages: Loop[];
}

/** In whole percent, rounded down so that 100 means all. The result must have a hit. */
export const accuracyOf = ({ hits, misses }: Tally) => Math.floor((100 * hits) / (hits + misses));

export function inTimeOf({ timing: { onTime, early, late, stop } }: Result): number {
  return Math.floor((100 * onTime) / (onTime + early + late + stop));
}

type Marks = Tally & Record<Timing, number>;

const noMarks = (): Marks => ({ hits: 0, misses: 0, onTime: 0, early: 0, late: 0, stop: 0 });

/** Wrong keys and stops. A measure that was mostly out of time counts as one more. */
function faultsOf({ misses, stop, early, late, onTime }: Marks): number {
  return misses + stop + Number(early + late > Math.max(1, onTime));
}

/** Joins ascending measure numbers into runs, across the gaps that `joins` allows. */
function runsOf(numbers: readonly number[], joins: (run: Loop, next: number) => boolean): Loop[] {
  const runs: Loop[] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run && joins(run, number)) run.to = number;
    else runs.push({ from: number, to: number });
  }
  return runs;
}

/** The marks of one try, measure by measure. */
export class Scorecard {
  readonly total = noMarks();
  private readonly byMeasure = new Map<number, Marks>();

  add({ measure, hits, misses, timing }: Verdict): void {
    const own = this.byMeasure.get(measure) ?? noMarks();
    this.byMeasure.set(measure, own);
    for (const marks of [own, this.total]) {
      marks.hits += hits;
      marks.misses += misses;
      if (timing) marks[timing]++;
    }
  }

  /** `chords` are all that there were to play. */
  result(chords: readonly Chord[]): Result {
    const { hits, misses, ...timing } = this.total;
    const measures = [...this.byMeasure].sort(([a], [b]) => a - b);
    const where = (passes: (marks: Marks) => boolean) =>
      measures.filter(([, marks]) => passes(marks)).map(([number]) => number);
    const played = where((marks) => marks.hits > 0);
    const skipped = [...new Set(chords.map((chord) => chord.measure))].filter((number) => !played.includes(number));
    const weakMeasures = where((marks) => faultsOf(marks) > 0);
    const faultsIn = ({ from, to }: Loop) =>
      measures.reduce((sum, [number, marks]) => sum + (number >= from && number <= to ? faultsOf(marks) : 0), 0);
    return {
      hits,
      misses,
      timing,
      whole: skipped.length === 0,
      played: runsOf(played, (run, next) => !skipped.some((number) => number > run.to && number < next)),
      weakMeasures,
      weakPassages: runsOf(weakMeasures, (run, next) => next <= run.to + 2 && next < run.from + WEAK_PASSAGES.measures)
        .sort((a, b) => faultsIn(b) - faultsIn(a))
        .slice(0, WEAK_PASSAGES.count),
    };
  }
}
