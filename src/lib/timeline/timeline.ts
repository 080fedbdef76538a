/** A score unfolded into played time: milliseconds at 100% tempo. */
import { clamp, firstIndex, modulo } from '../numbers';
import { withExpression } from '../score/expression';
import type { Hand, Measure, Rubato, ScoreDocument } from '../score/schema';
import { oneBarCountIn, pulseAt, ticksOf, type Pulse, type Tick } from './beats';
import { playedNotes, type Placement, type PlayedNote } from './playedNotes';

export type Hands = Hand | 'both';

/** Without expression; with a pianist's touch in strict time; or with touch and in free time. */
export type Rendering = 'plain' | 'strict' | 'free';

export interface Step extends Placement {
  index: number;
  /** The notes that are lit at any time in this step, in order of time. */
  notes: PlayedNote[];
}

export interface Timeline {
  steps: Step[];
  notes: PlayedNote[];
  ticks: Tick[];
  durationMs: number;
  /** A loop: positions past the end fall in the next lap. */
  cyclic: boolean;
  /** How free time bends the positions, which are always strict. Empty in strict time. */
  rubato: Rubato;
}

export function plays(hands: Hands, note: PlayedNote): boolean {
  return hands === 'both' || hands === note.hand;
}

/** The measures' own curves, end to end. A loop has no last pass, so it never eases into the end. */
function rubatoOf(steps: readonly Step[], cyclic: boolean): Rubato {
  const lastPasses = new Map(steps.map((step) => [step.measure, step]));
  let freeMs = 0;
  return steps.flatMap((step) => {
    const { rubato, closingRubato, durMs } = step.measure;
    const closes = !cyclic && lastPasses.get(step.measure) === step;
    const own: Rubato = (closes ? closingRubato : undefined) ?? rubato ?? (durMs > 0 ? [[durMs, durMs]] : []);
    const points = own.map(([strict, free]): [number, number] => [step.startMs + strict, freeMs + free]);
    freeMs = points.at(-1)?.[1] ?? freeMs;
    return points;
  });
}

/** `order` holds measure numbers that the score has, one at least. */
export function buildTimeline(
  written: ScoreDocument,
  order: readonly number[],
  rendering: Rendering,
  cyclic = false,
): Timeline {
  const score = rendering === 'plain' ? written : withExpression(written, rendering === 'free');
  let durationMs = 0;
  const steps = order.map((number, index): Step => {
    const measure = written.measures[number - 1] as Measure;
    const startMs = durationMs;
    durationMs += measure.durMs;
    return { measure, index, startMs, endMs: durationMs, notes: [] };
  });

  const notes = playedNotes(score, steps);
  for (const note of notes) {
    const first = firstIndex(steps, (step) => step.endMs > note.atMs);
    for (let index = first; (steps[index]?.startMs ?? Infinity) < note.endMs; index++) steps[index]?.notes.push(note);
  }
  const ticks = steps.flatMap((step) => ticksOf(step.measure, step.startMs));
  const rubato = rendering === 'free' ? rubatoOf(steps, cyclic) : [];
  return { steps, notes, ticks, durationMs, cyclic: cyclic && durationMs > 0, rubato };
}

/** A loop with a bar's rest at its end, which counts the next lap in. */
export function withRest(loop: Timeline): Timeline {
  const pulse = pulseOn(loop, 0);
  const durationMs = loop.durationMs + Math.round(pulse.perBar * pulse.beatMs);
  return { ...loop, durationMs, ticks: [...loop.ticks, ...oneBarCountIn(pulse, durationMs).ticks] };
}

const wholeTimelines = new WeakMap<ScoreDocument, Partial<Record<Rendering, Timeline>>>();

/** The whole piece. It is built once for each document, so it can be made ahead of the Player. */
export function wholeTimeline(score: ScoreDocument, rendering: Rendering = 'free'): Timeline {
  const built = wholeTimelines.get(score) ?? {};
  wholeTimelines.set(score, built);
  return (built[rendering] ??= buildTimeline(score, score.playOrder, rendering));
}

/** The numbers of the measures that it plays, each once and ascending. */
export function measuresOn({ steps }: Timeline): number[] {
  return [...new Set(steps.map((step) => step.measure.number))].sort((a, b) => a - b);
}

/** A position with the finished laps of a loop taken off. */
export function inLap(timeline: Timeline, positionMs: number): number {
  return timeline.cyclic ? modulo(positionMs, timeline.durationMs) : positionMs;
}

/** The step with this index, or the nearest that there is. */
export function stepOf({ steps }: Timeline, index: number): Step {
  return steps[clamp(index, 0, steps.length - 1)] as Step;
}

export function stepAt(timeline: Timeline, positionMs: number): Step {
  const ms = inLap(timeline, positionMs);
  return stepOf(
    timeline,
    firstIndex(timeline.steps, (step) => step.endMs > ms),
  );
}

/** Whether a position falls in the rest between two laps. */
export function isBetweenLaps(timeline: Timeline, positionMs: number): boolean {
  return timeline.cyclic && inLap(timeline, positionMs) >= stepAt(timeline, positionMs).endMs;
}

/** The notes whose keys are down at a position, in order of time. */
export function notesAt(timeline: Timeline, positionMs: number): PlayedNote[] {
  const ms = inLap(timeline, positionMs);
  return stepAt(timeline, positionMs).notes.filter((note) => note.atMs <= ms && ms < note.endMs);
}

export function stepAfter(timeline: Timeline, step: Step): Step {
  return stepOf(timeline, timeline.cyclic ? (step.index + 1) % timeline.steps.length : step.index + 1);
}

export function pulseOn(timeline: Timeline, positionMs: number): Pulse {
  const step = stepAt(timeline, positionMs);
  return pulseAt(step.measure, inLap(timeline, positionMs) - step.startMs);
}
