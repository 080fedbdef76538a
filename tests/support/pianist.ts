/** Seeded, imperfect pianists. They play a timeline, and say what each note really was. */
import { seeded } from '../../src/lib/random';
import type { PlayedNote } from '../../src/lib/timeline/playedNotes';
import { plays, stepOf, type Hands, type Timeline } from '../../src/lib/timeline/timeline';

export interface Style {
  /** 1 is the written tempo. */
  tempo: number;
  /** How far the tempo swings, as a share of it. */
  rubato: number;
  /** Each note is up to this late, and the left hand drifts up to `driftMs` from the right. */
  spreadMs: number;
  driftMs: number;
  /** The shares of notes that become a neighbour, are left out, or bring a neighbour down with them. */
  wrong: number;
  missed: number;
  added: number;
  /** The share of chords that the pianist looks for, for up to three seconds. */
  hesitation: number;
  /** The share of wrong notes that are put right before going on. */
  corrected: number;
}

const faultless = { wrong: 0, missed: 0, added: 0, hesitation: 0, corrected: 0 };
export const STEADY: Style = { tempo: 1, rubato: 0, spreadMs: 0, driftMs: 0, ...faultless };
export const EXPRESSIVE: Style = { tempo: 1.1, rubato: 0.35, spreadMs: 30, driftMs: 70, ...faultless };
export const AMATEUR: Style = {
  ...EXPRESSIVE,
  tempo: 0.8,
  rubato: 0.2,
  wrong: 0.03,
  missed: 0.03,
  added: 0.01,
  hesitation: 0.01,
};
export const BEGINNER: Style = {
  ...AMATEUR,
  tempo: 0.45,
  spreadMs: 120,
  wrong: 0.07,
  hesitation: 0.08,
  corrected: 0.6,
};

export interface Plan extends Partial<Style> {
  seed?: number;
  hands?: Hands;
  /** The steps to play, in order. By default, all. */
  steps?: readonly number[];
  /** The silence wherever `steps` jumps. */
  stopMs?: number;
  startMs?: number;
}

export interface Keystroke {
  midi: number;
  atMs: number;
  durMs: number;
  velocity: number;
  /** The written note that was meant. */
  note: PlayedNote;
  isWrong: boolean;
}

export interface Played {
  /** In order of time. */
  strokes: Keystroke[];
  /** The written notes for which nothing was played. */
  omitted: PlayedNote[];
}

/** The steps from one to another, inclusive. */
export const stepsBetween = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, at) => from + at);

export function perform(timeline: Timeline, plan: Plan = {}): Played {
  const { seed = 1, hands = 'both', stopMs = 2500, startMs = 1000, ...given } = plan;
  const { steps = stepsBetween(0, timeline.steps.length - 1), ...style } = { ...STEADY, ...given };
  const random = seeded(seed);
  const phase = random() * 7;
  const played: Played = { strokes: [], omitted: [] };
  const notesByStep = Map.groupBy(timeline.notes, ({ step }) => step);
  let [clockMs, positionMs] = [startMs, 0];

  const ratio = () => 1 / (style.tempo * (1 + style.rubato * Math.sin(phase + clockMs / 1300)));
  const moveTo = (ms: number) => ([clockMs, positionMs] = [clockMs + (ms - positionMs) * ratio(), ms]);
  const neighbour = ({ midi }: PlayedNote) => midi + (random() < 0.5 ? -1 : 1) * (random() < 0.5 ? 1 : 2);
  function strike(note: PlayedNote, midi: number) {
    const driftMs = note.hand === 'left' ? style.driftMs * Math.sin(phase + clockMs / 900) : 0;
    const atMs = Math.round(clockMs + driftMs + random() * style.spreadMs);
    const durMs = Math.max(20, Math.round(0.8 * (note.endMs - note.atMs) * ratio()));
    played.strokes.push({ midi, atMs, durMs, velocity: note.velocity, note, isWrong: midi !== note.midi });
  }

  steps.forEach((index, at) => {
    const step = stepOf(timeline, index);
    if (at > 0 && steps[at - 1] !== index - 1) clockMs += stopMs;
    positionMs = step.startMs;
    const notes = (notesByStep.get(index) ?? []).filter((note) => plays(hands, note));
    for (const [atMs, chord] of Map.groupBy(notes, (note) => note.atMs)) {
      moveTo(atMs);
      if (chord.some(({ awaited }) => awaited) && random() < style.hesitation) clockMs += 500 + 2500 * random();
      const toCorrect: PlayedNote[] = [];
      for (const note of chord) {
        const luck = note.awaited ? random() : 1;
        if (luck < style.missed) played.omitted.push(note);
        else if (luck < style.missed + style.wrong) {
          strike(note, neighbour(note));
          if (random() < style.corrected) toCorrect.push(note);
        } else {
          strike(note, note.midi);
          if (luck < style.missed + style.wrong + style.added) strike(note, neighbour(note));
        }
      }
      if (toCorrect.length > 0) clockMs += 400 + 600 * random();
      for (const note of toCorrect) strike(note, note.midi);
    }
    moveTo(step.endMs);
  });
  played.strokes.sort((a, b) => a.atMs - b.atMs);
  return played;
}
