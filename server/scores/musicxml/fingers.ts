import { groupBy } from './lists';
import type { Note } from './notes';
import { select } from './xml';

/** The fingers printed at a note. Of a change of finger, such as "4-5", the first strikes the key. */
function printedAt({ element }: Note): number[] {
  return select(element, 'notations', 'technical', 'fingering')
    .filter(({ attributes }) => attributes.substitution !== 'yes' && attributes.alternate !== 'yes')
    .flatMap(({ text }) => text.split('\n'))
    .flatMap((line) => (/^\W*[1-5]/.test(line) ? Number(/[1-5]/.exec(line)?.[0]) : []));
}

/** Files often hang a chord's whole stack of fingers on one note. A hand's fingers then lie in their natural order. */
export function readFingers(notes: Note[]): Map<Note, number> {
  const fingers = new Map<Note, number>();
  let count = 0;
  for (const chord of groupBy(notes, ({ element }) => (select(element, 'chord').length > 0 ? count : ++count))) {
    const printed = chord.map(printedAt);
    const stack = printed.flat().sort();
    const isStacked = stack.length === chord.length && printed.some((own) => own.length > 1);
    const fromThumb = chord.toSorted((a, b) => (a.hand === 'right' ? a.midi - b.midi : b.midi - a.midi));
    chord.forEach((note, index) => {
      const finger = isStacked ? stack[fromThumb.indexOf(note)] : printed[index]?.[0];
      if (finger) fingers.set(note, finger);
    });
  }
  return fingers;
}
