/** Finds measures in a play order, where a repeated measure stands once for each pass. */
import type { Measure } from '../score/schema';

/** Measure numbers, inclusive. */
export interface Loop {
  from: number;
  to: number;
  /** The step of the played order to start from, which tells one pass or ending from another. */
  step?: number;
}

/** Joins ascending numbers into runs: neighbours, or whatever `joins` allows. */
export function joinRuns(numbers: readonly number[], joins = (run: Loop, next: number) => next === run.to + 1): Loop[] {
  const runs: Loop[] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run && joins(run, number)) run.to = number;
    else runs.push({ from: number, to: number });
  }
  return runs;
}

/** For each step, how many times the order has turned back before it. */
function passesOf(order: readonly number[]): number[] {
  let pass = 0;
  return order.map((number, step) => (number <= (order[step - 1] ?? 0) ? ++pass : pass));
}

/**
 * The step at which to play measure `target`, coming from `currentStep`: on the same pass when both lie in one
 * repeat, else the first time that it is played. For a measure that is never played, the next one that is.
 */
export function stepForMeasure(
  measures: readonly Measure[],
  order: readonly number[],
  currentStep: number,
  target: number,
): number {
  const passes = passesOf(order);
  const stepsOf = (number?: number) => order.flatMap((other, step) => (other === number ? [step] : []));
  const candidates = stepsOf(target);
  const current = order[currentStep] ?? 1;

  const sharedPasses = stepsOf(current).filter((step) => candidates.some((other) => passes[other] === passes[step]));
  const inOneRepeat = sharedPasses.length > 1 || measures[current - 1]?.voltaPasses !== undefined;
  const onThisPass = inOneRepeat ? candidates.find((step) => passes[step] === passes[currentStep]) : undefined;
  const following = order.findIndex((number) => number > target);
  return onThisPass ?? candidates[0] ?? (following < 0 ? order.length - 1 : following);
}

/** One measure of a lap, and the step of the whole piece that it stands for. */
export interface LapStep {
  number: number;
  step: number;
}

/** The play order from the loop's first measure to its last, never leaving the loop. */
function firstLap(order: readonly number[], { from, to }: Loop): LapStep[] {
  const first = order.indexOf(from);
  const last = first < 0 ? -1 : order.indexOf(to, first);
  const stretch = order.map((number, step) => ({ number, step })).slice(first, last + 1);
  // A repeat that begins before the loop is not taken: the lap starts on its last pass.
  const lastOutside = stretch.map(({ number }) => number < from).lastIndexOf(true);
  const start = stretch.findIndex(({ number }, index) => number === from && index > lastOutside);
  return stretch.slice(Math.max(0, start)).filter(({ number }) => number >= from && number <= to);
}

/** The played order from the loop's own step, if that leads forwards from its first measure to its last. */
function lapFromStep(order: readonly number[], { from, to, step }: Loop): LapStep[] | undefined {
  if (step === undefined || order[step] !== from) return undefined;
  const lap = order.slice(step, order.indexOf(to, step) + 1).map((number, index) => ({ number, step: step + index }));
  const ascends = lap.every(({ number }, index) => number > (lap[index - 1]?.number ?? 0));
  return lap.length > 0 && ascends ? lap : undefined;
}

/** One lap of a loop that is set at `currentStep`, on the same pass of a repeat if that plays the same measures. */
export function lapOf(
  measures: readonly Measure[],
  order: readonly number[],
  currentStep: number,
  loop: Loop,
): LapStep[] {
  const exact = lapFromStep(order, loop);
  if (exact) return exact;
  const stepFor = (number: number) => stepForMeasure(measures, order, currentStep, number);
  const lap = firstLap(order, loop);
  if (lap.length === 0) {
    return measures.slice(loop.from - 1, loop.to).map(({ number }) => ({ number, step: stepFor(number) }));
  }
  const start = stepFor(loop.from);
  const onThisPass = lap.map(({ number }, index) => ({ number, step: start + index }));
  return onThisPass.every(({ number, step }) => order[step] === number) ? onThisPass : lap;
}
