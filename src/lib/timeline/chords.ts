import type { KeyRange } from '../keyboard/noteInput';
import type { PlayedNote } from './playedNotes';
import { plays, stepOf, type Hands, type Timeline } from './timeline';

/** The keys that play-along awaits together. A pitch that two voices share is one key. */
export interface Chord {
  atMs: number;
  /** The timeline's step, and the number of its measure. */
  step: number;
  measure: number;
  keys: Map<number, PlayedNote>;
  /** Keys that may be played around this chord without a miss: graces, ornaments, hidden and tied-over notes. */
  optional: Set<number>;
}

export function inRange(range: KeyRange | undefined, { midi }: PlayedNote): boolean {
  return !range || (midi >= range.lowest && midi <= range.highest);
}

/** Notes beyond `range` are not awaited. */
export function chordsOf(timeline: Timeline, hands: Hands, range?: KeyRange): Chord[] {
  const notes = timeline.notes.filter((note) => plays(hands, note));
  const isAwaited = (note: PlayedNote) => note.awaited && inRange(range, note);
  const chords: Chord[] = [];
  for (const note of notes.filter(isAwaited)) {
    if (chords.at(-1)?.atMs !== note.atMs) {
      const measure = stepOf(timeline, note.step).measure.number;
      chords.push({ atMs: note.atMs, step: note.step, measure, keys: new Map(), optional: new Set() });
    }
    chords.at(-1)?.keys.set(note.midi, note);
  }

  // An optional note belongs to the chord that it sounds over and to the one that it leads to.
  let next = 0;
  for (const note of notes) {
    if (isAwaited(note)) continue;
    while ((chords[next]?.atMs ?? Infinity) <= note.atMs) next++;
    const ledTo = timeline.cyclic ? next % chords.length : next;
    for (const index of [next - 1, ledTo]) chords[index]?.optional.add(note.midi);
  }
  return chords;
}
