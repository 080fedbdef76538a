/** The states that a follower moves through: the chords of the played order, and the ways from each to the next. */
import type { KeyRange } from '../keyboard/noteInput';
import { firstIndex } from '../numbers';
import { inRange } from '../timeline/chords';
import type { PlayedNote } from '../timeline/playedNotes';
import { plays, stepOf, type Hands, type Timeline } from '../timeline/timeline';

/** The written notes of both hands that start together. */
export interface ScoreChord {
  index: number;
  atMs: number;
  step: number;
  /** Written measure, and quarter notes into it. */
  measure: number;
  beat: number;
  /** One note for each key. */
  notes: PlayedNote[];
  keys: number[];
  /** The keys that each choice of hands plays: bit `i` stands for `keys[i]`. */
  masks: Record<Hands, number>;
  /** For each choice of hands, the optional notes from their last chord, which may be this one, to their next. */
  optional: Record<Hands, OptionalNotes>;
}

/** Graces, ornaments, hidden notes and notes beyond the keyboard. */
export interface OptionalNotes {
  keys: number[];
  /** Where the last of them starts. */
  lastMs: number;
}

/** A way forward from a chord. */
export interface Edge {
  to: ScoreChord;
  /** At 100% tempo. */
  gapMs: number;
  /** What the hands in use leave out on the way. */
  skippedNotes: number;
  skippedChords: number;
  /** Below 1 where it leaves the played order, at a repeat or an ending. */
  prior: number;
}

export const HANDS = ['both', 'right', 'left'] as const;

const NONE: OptionalNotes = { keys: [], lastMs: 0 };
/** A mask holds this many. No two hands play more. */
const MAX_KEYS = 30;
const SKIPPED_CHORDS = 3;
/** A quick run can lose more chords than that, within this time. */
const QUICK_RUN = { chords: 8, ms: 600 };
/** How far ahead a chord of the other hand alone can still be reached. */
const OTHER_HAND_CHORDS = 3;
const REPEAT_SKIPPED = 0.3;
const REPEAT_ADDED = 0.03;

export function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest; rest &= rest - 1) count++;
  return count;
}

function readChords({ notes, steps }: Timeline, range: KeyRange | undefined): ScoreChord[] {
  const chords: ScoreChord[] = [];
  const optional: PlayedNote[] = [];
  let chord: ScoreChord | undefined;
  for (const note of notes) {
    const { atMs, step, beat, midi, hand } = note;
    if (!note.awaited || !inRange(range, note)) {
      optional.push(note);
      continue;
    }
    if (chord?.atMs !== atMs) {
      const measure = steps[step]?.measure.number ?? 1;
      const masks = { both: 0, right: 0, left: 0 };
      chord = {
        index: chords.length,
        atMs,
        step,
        measure,
        beat,
        notes: [],
        keys: [],
        masks,
        optional: { both: NONE, right: NONE, left: NONE },
      };
      chords.push(chord);
    }
    let at = chord.keys.indexOf(midi);
    if (at < 0) {
      if (chord.keys.length === MAX_KEYS) continue;
      at = chord.keys.push(midi) - 1;
      chord.notes.push(note);
    }
    chord.masks.both |= 1 << at;
    chord.masks[hand] |= 1 << at;
  }

  for (const hands of HANDS)
    addOptional(
      chords,
      optional.filter((note) => plays(hands, note)),
      hands,
    );
  return chords;
}

function addOptional(chords: readonly ScoreChord[], notes: readonly PlayedNote[], hands: Hands): void {
  const own = chords.filter(({ masks }) => masks[hands] !== 0);
  const add = (chord: ScoreChord | undefined, { midi, atMs }: PlayedNote, isOver: boolean) => {
    if (!chord) return;
    if (chord.optional[hands] === NONE) chord.optional[hands] = { keys: [], lastMs: chord.atMs };
    const optional = chord.optional[hands];
    if (!optional.keys.includes(midi)) optional.keys.push(midi);
    if (isOver) optional.lastMs = atMs;
  };
  // An optional note may come before the beat or on it, so it also belongs to the chord that it leads to.
  let next = 0;
  for (const note of notes) {
    while ((own[next]?.atMs ?? Infinity) <= note.atMs) next++;
    add(own[next - 1], note, true);
    add(own[next], note, false);
  }
  let last = NONE;
  for (const { masks, optional } of chords) last = optional[hands] = masks[hands] === 0 ? last : optional[hands];
}

export class ChordGraph {
  readonly chords: readonly ScoreChord[];
  private readonly stepsOfMeasure = new Map<number, number[]>();
  private readonly edges: Record<Hands, Map<ScoreChord, Edge[]>> = {
    both: new Map(),
    right: new Map(),
    left: new Map(),
  };

  /** Notes beyond `range` are optional. */
  constructor(
    readonly timeline: Timeline,
    range?: KeyRange,
  ) {
    this.chords = readChords(timeline, range);
    for (const { measure, index } of timeline.steps) {
      const passes = this.stepsOfMeasure.get(measure.number);
      if (passes) passes.push(index);
      else this.stepsOfMeasure.set(measure.number, [index]);
    }
  }

  /** The index of the first chord at or after a position. */
  indexAt(positionMs: number): number {
    return firstIndex(this.chords, ({ atMs }) => atMs >= positionMs);
  }

  /** The steps that play a written measure. */
  passesOf(measure: number): readonly number[] {
    return this.stepsOfMeasure.get(measure) ?? [];
  }

  /** The edge to the next chord that these hands play in the played order. */
  nextFrom(chord: ScoreChord, hands: Hands): Edge | undefined {
    return this.edgesFrom(chord, hands).find(({ to, prior }) => prior === 1 && to.masks[hands] !== 0);
  }

  edgesFrom(chord: ScoreChord, hands: Hands): readonly Edge[] {
    let edges = this.edges[hands].get(chord);
    if (!edges) {
      edges = [];
      const start = { to: chord, gapMs: 0, skippedNotes: 0, skippedChords: 0, prior: 1 };
      this.walk(chord.step, chord.index + 1, -chord.atMs, start, hands, edges);
      this.edges[hands].set(chord, edges);
    }
    return edges;
  }

  /** Adds the edges into the rest of a step and beyond. `offsetMs` turns a position there into a gap. */
  private walk(firstStep: number, firstChord: number, offsetMs: number, sofar: Edge, hands: Hands, edges: Edge[]) {
    const { chords, timeline } = this;
    const { prior } = sofar;
    let { skippedNotes, skippedChords } = sofar;
    const branches: (() => void)[] = [];
    let index = firstChord;
    let passed = 0;
    steps: for (let step = firstStep, left = timeline.steps.length; left >= 0; left--) {
      for (let to = chords[index]; to && to.step <= step; to = chords[++index]) {
        const gapMs = to.atMs + offsetMs;
        if (skippedChords > (gapMs < QUICK_RUN.ms ? QUICK_RUN.chords : SKIPPED_CHORDS)) break steps;
        const count = countBits(to.masks[hands]);
        if (count > 0 || passed++ < OTHER_HAND_CHORDS) edges.push({ to, gapMs, skippedNotes, skippedChords, prior });
        skippedNotes += count;
        if (count > 0) skippedChords++;
      }

      const endGapMs = stepOf(timeline, step).endMs + offsetMs;
      for (const other of prior === 1 ? this.otherWaysOn(step) : []) {
        const { startMs } = stepOf(timeline, other);
        const turned = { ...sofar, skippedNotes, skippedChords, prior: other > step ? REPEAT_SKIPPED : REPEAT_ADDED };
        branches.push(() => this.walk(other, this.indexAt(startMs), endGapMs - startMs, turned, hands, edges));
      }
      if (++step < timeline.steps.length) continue;
      if (!timeline.cyclic) break;
      [step, index] = [0, 0];
      offsetMs += timeline.durationMs;
    }
    for (const branch of branches) branch();
  }

  /** The steps that follow this step's measure on its other passes, where they lead to another measure. */
  private otherWaysOn(step: number): number[] {
    const { steps } = this.timeline;
    const passes = this.passesOf(stepOf(this.timeline, step).measure.number);
    if (passes.length < 2) return [];
    const seen = new Set([steps[step + 1]?.measure.number, undefined]);
    const laterFirst = [...passes.filter((other) => other > step), ...passes.filter((other) => other < step).reverse()];
    return laterFirst.flatMap((other) => {
      const measure = steps[other + 1]?.measure.number;
      if (seen.has(measure)) return [];
      seen.add(measure);
      return [other + 1];
    });
  }
}
