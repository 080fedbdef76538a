/** Assigns each note to the hand of its voice's home staff, also where the voice crosses to the other staff. */
import type { Hand } from '../../../src/lib/score/schema';
import { groupBy } from './lists';
import type { Note } from './notes';
import type { Part } from './parts';
import { homeStaves } from './voices';

const MIDDLE_C = 60;

function handByRange(notes: Note[]): Hand {
  return notes.filter(({ midi }) => midi < MIDDLE_C).length > notes.length * 0.6 ? 'left' : 'right';
}

/**
 * Of the staves in use, the top one is the right hand's and the bottom one the left's. Any other staff names no hand.
 */
function outerHand(staff: number, inUse: number[]): Hand | undefined {
  if (inUse.length < 2) return undefined;
  return staff === Math.min(...inUse) ? 'right' : staff === Math.max(...inUse) ? 'left' : undefined;
}

/** Takes the notes that are played, so empty staves and ossias do not count. */
export function assignHands(parts: Part[], notes: Note[]): void {
  const stavesAbove = (part: number) => parts.slice(0, part).reduce((sum, { staves }) => sum + staves, 0);
  const homes = new Map(
    groupBy(notes, ({ part }) => part)
      .flatMap((own) => [...homeStaves(own)])
      .map(([note, staff]) => [note, stavesAbove(note.part) + staff]),
  );
  const byHome = (among: Note[]) => Map.groupBy(among, (note) => homes.get(note) ?? 0);

  const staves = byHome(notes);
  const fullest = [...staves].sort(([, a], [, b]) => b.length - a.length).map(([staff]) => staff);
  const mainStaves = stavesAbove(parts.length) === 2 ? [0, 1] : fullest.slice(0, 2);
  const usualHands = new Map(
    [...staves].map(([staff, own]) => [staff, outerHand(staff, mainStaves) ?? handByRange(own)]),
  );

  for (const bar of groupBy(notes, (note) => note.bar)) {
    const inUse = byHome(bar);
    for (const [staff, own] of inUse) {
      const hand = outerHand(staff, [...inUse.keys()]) ?? (inUse.size > 1 ? handByRange(own) : usualHands.get(staff));
      for (const note of own) note.hand = hand ?? 'right';
    }
  }
}
