/** What a learner knows of a drill's notes, and which to ask next. */
import * as z from 'zod';
import { NOTE_WEIGHTS, QUESTIONS, WAIT_SEC, WIDENING } from '../../constants/learn';
import { isSameNote, midiOf, type Note } from './notes';

const BEST_STREAK = NOTE_WEIGHTS.length - 2;

/** For each note in play, in the drill's order: its right answers running, or -1 after a miss. */
export type Streaks = readonly number[];

const FIRST_STREAKS: Streaks = Array(WIDENING.first).fill(0);

const setting = ({ min, max, step, initial }: typeof QUESTIONS) =>
  z.number().min(min).max(max).multipleOf(step).catch(initial);

/** What each drill keeps. */
export const drillMemorySchema = z
  .object({
    questions: setting(QUESTIONS),
    waitSec: setting(WAIT_SEC),
    streaks: z.array(z.int().min(-1).max(BEST_STREAK)).min(WIDENING.first).readonly().catch(FIRST_STREAKS),
  })
  .prefault({} as never);

export type DrillMemory = z.infer<typeof drillMemorySchema>;

/** The later settings, every note that either has reached, and each note's better streak. */
export function mergeDrillMemory(earlier: DrillMemory, later: DrillMemory): DrillMemory {
  const length = Math.max(earlier.streaks.length, later.streaks.length);
  const best = (at: number) => Math.max(earlier.streaks[at] ?? -1, later.streaks[at] ?? -1);
  return { ...later, streaks: Array.from({ length }, (_, at) => best(at)) };
}

/** Saved streaks with only what a run has just changed in its own, as another device may have gone further meanwhile. */
export function withRun(saved: Streaks, before: Streaks, after: Streaks): Streaks {
  const length = Math.max(saved.length, after.length);
  const isAnswered = (at: number) => before[at] !== undefined && before[at] !== after[at];
  return Array.from({ length }, (_, at) => (isAnswered(at) ? after[at] : (saved[at] ?? after[at])) ?? 0);
}

export function afterAnswer(streaks: Streaks, index: number, right: boolean, noteCount: number): Streaks {
  const next = streaks.map((streak, at) => (at !== index ? streak : right ? Math.min(BEST_STREAK, streak + 1) : -1));
  const mastered = next.every((streak) => streak >= WIDENING.streak);
  return mastered ? [...next, ...Array(WIDENING.more).fill(0)].slice(0, noteCount) : next;
}

/** The index of the next note. `chance` is from 0 up to 1. The last note never comes again at once, in any octave. */
export function pickNote(notes: readonly Note[], streaks: Streaks, last: Note | undefined, chance: number): number {
  const weights = notes
    .slice(0, streaks.length)
    .map((note, at) =>
      last && isSameNote(midiOf(note), midiOf(last)) ? 0 : (NOTE_WEIGHTS[(streaks[at] ?? 0) + 1] ?? 0),
    );
  let left = chance * weights.reduce((sum, weight) => sum + weight);
  return Math.max(
    0,
    weights.findIndex((weight) => (left -= weight) < 0),
  );
}
