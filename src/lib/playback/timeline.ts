/** A score unfolded into played time: milliseconds at 100% tempo. */
import { clamp, firstIndex, modulo } from '../numbers';
import type { Hand, Measure, ScoreDocument } from '../score/schema';
import { pulseAt, ticksOf, type Pulse, type Tick } from './beats';
import { playedNotes, type Placement, type PlayedNote } from './playedNotes';

export type Hands = Hand | 'both';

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
}

export function plays(hands: Hands, note: PlayedNote): boolean {
  return hands === 'both' || hands === note.hand;
}

/** `order` holds measure numbers that the score has, one at least. */
export function buildTimeline(score: ScoreDocument, order: readonly number[], cyclic = false): Timeline {
  let durationMs = 0;
  const steps = order.map((number, index): Step => {
    const measure = score.measures[number - 1] as Measure;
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
  return { steps, notes, ticks, durationMs, cyclic: cyclic && durationMs > 0 };
}

const wholeTimelines = new WeakMap<ScoreDocument, Timeline>();

/** The whole piece. It is built once for each document, so it can be made ahead of the Player. */
export function wholeTimeline(score: ScoreDocument): Timeline {
  const timeline = wholeTimelines.get(score) ?? buildTimeline(score, score.playOrder);
  wholeTimelines.set(score, timeline);
  return timeline;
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

export function stepAfter(timeline: Timeline, step: Step): Step {
  return stepOf(timeline, timeline.cyclic ? (step.index + 1) % timeline.steps.length : step.index + 1);
}

export function pulseOn(timeline: Timeline, positionMs: number): Pulse {
  const step = stepAt(timeline, positionMs);
  return pulseAt(step.measure, inLap(timeline, positionMs) - step.startMs);
}
