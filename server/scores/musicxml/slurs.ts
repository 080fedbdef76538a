import { groupBy } from './lists';
import type { Note } from './notes';
import { select } from './xml';

/** The notes of one voice from a slur's first chord to its last, in order of time. */
export type Slur = Note[];

/** A slur that ends in another voice, or never, is left out. */
export function readSlurs(notes: Note[]): Slur[] {
  const slurs: Slur[] = [];
  for (const voice of groupBy(notes, ({ part, voice, hand }) => `${part} ${voice} ${hand}`)) {
    const chords = groupBy(
      voice.toSorted((a, b) => a.position - b.position),
      ({ position, isGrace }) => `${position} ${isGrace}`,
    );
    const open = new Map<string, number>();
    chords.forEach((chord, index) => {
      const signs = chord.flatMap(({ element }) => select(element, 'notations', 'slur'));
      const numbersOf = (type: string) =>
        signs.flatMap(({ attributes }) => (attributes.type === type ? (attributes.number ?? '1') : []));
      for (const number of numbersOf('stop')) {
        const from = open.get(number);
        if (from !== undefined) slurs.push(chords.slice(from, index + 1).flat());
        open.delete(number);
      }
      for (const number of numbersOf('start')) open.set(number, index);
    });
  }
  return slurs;
}
