import type { Hand } from '../score/schema';
import { plays, type Hands, type Timeline } from './timeline';

/** The keys that play-along awaits together. A pitch that two voices share is one key. */
export interface Chord {
  atMs: number;
  keys: Map<number, Hand>;
  /** Keys that may be played around this chord without a miss: graces, ornaments, hidden and tied-over notes. */
  optional: Set<number>;
}

export function chordsOf(timeline: Timeline, hands: Hands): Chord[] {
  const notes = timeline.notes.filter((note) => plays(hands, note));
  const chords: Chord[] = [];
  for (const note of notes) {
    if (!note.awaited) continue;
    if (chords.at(-1)?.atMs !== note.atMs) chords.push({ atMs: note.atMs, keys: new Map(), optional: new Set() });
    chords.at(-1)?.keys.set(note.midi, note.hand);
  }

  // An optional note belongs to the chord that it sounds over and to the one that it leads to.
  let next = 0;
  for (const note of notes) {
    if (note.awaited) continue;
    while ((chords[next]?.atMs ?? Infinity) <= note.atMs) next++;
    const ledTo = timeline.cyclic ? next % chords.length : next;
    for (const index of [next - 1, ledTo]) chords[index]?.optional.add(note.midi);
  }
  return chords;
}
