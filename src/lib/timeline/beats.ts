/** Where a metronome ticks. */
import { modulo } from '../numbers';
import type { Measure, Metre } from '../score/schema';
import { beatAtMs, msAtBeat } from '../score/tempo';

export interface Tick {
  atMs: number;
  accent: boolean;
  /** Part of a count-in, which can sound while the metronome is off. */
  counts?: boolean;
}

/** Ticks that lead up to a moment, and how long before that moment they begin. */
export interface CountIn {
  ticks: Tick[];
  lengthMs: number;
}

export const NO_COUNT_IN: CountIn = { ticks: [], lengthMs: 0 };

/** In ticks. Files round their durations, and the server rounds times to the millisecond. */
const TOLERANCE = 0.02;

/** Compound metres tick in dotted beats. */
function pulseOf({ beats, beatType }: Metre) {
  const grouped = beats > 3 && beats % 3 === 0 ? 3 : 1;
  return { quarters: (4 / beatType) * grouped, perBar: beats / grouped };
}

/** The beat of the measure at which this metre's bars are counted from. */
function barStart(measure: Measure, metre: Metre): number {
  return metre.beat === 0 ? -measure.barOffset : metre.beat;
}

/** The whole numbers from `from` up to but not including `to`. */
function countBetween(from: number, to: number): number[] {
  const first = Math.ceil(from - TOLERANCE);
  return Array.from({ length: Math.max(0, Math.ceil(to - TOLERANCE) - first) }, (_, index) => first + index);
}

/** The ticks of a measure that is played from `startMs`. */
export function ticksOf(measure: Measure, startMs: number): Tick[] {
  return measure.metres.flatMap((metre, index) => {
    const { quarters, perBar } = pulseOf(metre);
    const origin = barStart(measure, metre);
    const until = measure.metres[index + 1]?.beat ?? measure.quarters;
    return countBetween((metre.beat - origin) / quarters, (until - origin) / quarters).map((count) => ({
      atMs: startMs + Math.round(msAtBeat(measure.tempos, origin + count * quarters)),
      accent: count % perBar === 0,
    }));
  });
}

/** The beat's length, the beats in a bar, and the beats of the bar gone by, `offsetMs` into a measure. */
export function pulseAt(measure: Measure, offsetMs: number) {
  const { tempos, metres } = measure;
  const reached = ({ beat }: { beat: number }) => msAtBeat(tempos, beat) <= offsetMs + 1;
  const metre = metres.filter(reached).at(-1) ?? metres[0];
  const { beat, bpm } = beatAtMs(tempos, offsetMs);
  const { quarters, perBar } = pulseOf(metre);
  const gone = modulo((beat - barStart(measure, metre)) / quarters + TOLERANCE, perBar) - TOLERANCE;
  return { beatMs: quarters * (60_000 / bpm), perBar, gone };
}

export type Pulse = ReturnType<typeof pulseAt>;

function countFrom(from: number, { beatMs, perBar, gone }: Pulse, endMs: number): CountIn {
  const ticks = countBetween(from, gone).map((count) => ({
    atMs: endMs - (gone - count) * beatMs,
    accent: modulo(count, perBar) === 0,
    counts: true,
  }));
  return { ticks, lengthMs: (gone - from) * beatMs };
}

/** Counts from beat 1 up to the entry, with a whole bar first when that would be too short to give the tempo. */
export function entryCountIn(pulse: Pulse, entryMs: number): CountIn {
  return countFrom(pulse.gone > 1 + TOLERANCE ? 0 : -pulse.perBar, pulse, entryMs);
}

/** Counts exactly one bar, from the held beat round to the same beat. */
export function oneBarCountIn(pulse: Pulse, entryMs: number): CountIn {
  return countFrom(pulse.gone - pulse.perBar, pulse, entryMs);
}
