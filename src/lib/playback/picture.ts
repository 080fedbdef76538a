/** What the Player shows at one moment of the music. */
import type { Hand } from '../score/schema';
import { beatAtMs } from '../score/tempo';
import type { PlayedNote } from '../timeline/playedNotes';
import {
  inLap,
  isBetweenLaps,
  plays,
  stepAfter,
  stepAt,
  type Hands,
  type Step,
  type Timeline,
} from '../timeline/timeline';

/** `next` keys are awaited, but it is too early to play them. */
export type DueLight = Hand | `${Hand}Next`;

export interface Picture {
  step: Step;
  nextStep: Step;
  /** The beat of the chosen hands' latest notes in this measure. */
  cursorBeat: number | undefined;
  /** The beat of the latest notes of either hand in this measure, or the one that the music was moved to since. */
  beat: number;
}

/** `fromMs` is where the music was last moved to. The rest between two laps shows the measure that comes next. */
export function pictureAt(timeline: Timeline, positionMs: number, fromMs: number, hands: Hands): Picture {
  const resting = isBetweenLaps(timeline, positionMs);
  const step = stepAt(timeline, resting ? 0 : positionMs);
  const ms = resting ? -1 : inLap(timeline, positionMs);
  const movedIntoStepMs = ms - step.startMs - (positionMs - fromMs);
  // Half a millisecond makes up for the rounding of a beat's time.
  let beat = movedIntoStepMs > 0.5 ? beatAtMs(step.measure.tempos, Math.round(movedIntoStepMs) + 0.5).beat : 0;
  let cursor: PlayedNote | undefined;
  for (const note of step.notes) {
    if (note.atMs > ms) break;
    if (!note.awaited || note.step !== step.index) continue;
    beat = Math.max(beat, note.beat);
    if (plays(hands, note)) cursor = note;
  }
  return { step, nextStep: stepAfter(timeline, step), cursorBeat: cursor?.beat, beat };
}

export function dueLights(notes: readonly PlayedNote[], open: boolean): Readonly<Record<number, DueLight>> {
  return Object.fromEntries(notes.map(({ midi, hand }) => [midi, open ? hand : `${hand}Next`]));
}
