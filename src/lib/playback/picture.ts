/** What the Player shows at one moment of the music. */
import type { Hand } from '../score/schema';
import type { Chord } from './chords';
import type { PlayedNote } from './playedNotes';
import { inLap, plays, stepAfter, stepAt, type Hands, type Step, type Timeline } from './timeline';

/** `next` keys are awaited, but it is too early to play them. */
export type KeyLight = Hand | `${Hand}Next`;
export type KeyLights = Readonly<Record<number, KeyLight>>;

export interface Picture {
  step: Step;
  nextStep: Step;
  /** The latest notes struck in this measure, as a fraction of the page's width. */
  cursorX: number | undefined;
  due: KeyLights;
}

export function pictureAt(timeline: Timeline, positionMs: number, hands: Hands): Picture {
  const step = stepAt(timeline, positionMs);
  const ms = inLap(timeline, positionMs);
  const due: Record<number, KeyLight> = {};
  let cursorX: number | undefined;
  for (const note of step.notes) {
    if (note.atMs > ms) break;
    if (!plays(hands, note)) continue;
    if (ms < note.endMs) due[note.midi] = note.hand;
    if (note.awaited && note.step === step.index) cursorX = note.x ?? cursorX;
  }
  return { step, nextStep: stepAfter(timeline, step), cursorX, due };
}

/** Whether the music at hand writes this key with a flat. */
export function isWrittenFlat({ step, nextStep }: Picture, midi: number): boolean {
  const onKey = (note: PlayedNote) => note.midi === midi;
  return (step.notes.find(onKey) ?? nextStep.notes.find(onKey))?.flat ?? false;
}

export function chordLights(chord: Chord | undefined, open: boolean): KeyLights {
  return Object.fromEntries([...(chord?.keys ?? [])].map(([midi, hand]) => [midi, open ? hand : `${hand}Next`]));
}
