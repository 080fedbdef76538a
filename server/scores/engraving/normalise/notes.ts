/** Mends the notation that Verovio would draw wrongly, or lose notes over. */
import { groupBy } from '../../musicxml/lists';
import { ACCIDENTALS, alterInKey, type Note } from '../../musicxml/notes';
import type { Notation } from '../../musicxml/readScore';
import { hasTie, type Chain } from '../../musicxml/ties';
import { child, element, removeChildren, select, textOf, type XmlElement } from '../../musicxml/xml';
import { notationsFor, removeNotations } from './markup';

/** A chord's beams and tuplet belong on its first note alone, and an unprinted note shows no marks. */
function removeStrayMarks(note: XmlElement): void {
  if (child(note, 'chord')) {
    removeChildren(note, ({ name }) => name === 'beam');
    removeNotations(note, ({ name }) => name === 'tuplet');
  }
  if (note.attributes['print-object'] !== 'no') return;
  removeNotations(note, ({ name }) => ['articulations', 'technical', 'arpeggiate'].includes(name));
  // A printed trill's line may end on it.
  for (const ornaments of select(note, 'notations', 'ornaments'))
    removeChildren(ornaments, ({ name }) => name !== 'wavy-line');
  for (const tuplet of select(note, 'notations', 'tuplet'))
    Object.assign(tuplet.attributes, { bracket: 'no', 'show-number': 'none' });
}

/** Some files mark every note of a chord, which would stack the marks. */
function removeRepeatedArticulations(notes: Note[]): void {
  for (const { element: note, chordMarks } of notes) {
    for (const articulations of select(note, 'notations', 'articulations')) {
      removeChildren(articulations, (mark) => chordMarks.find(({ name }) => name === mark.name) !== mark);
    }
  }
}

/** Verovio needs both ends of a tie, and would join loose ends however far apart. So it gets the ties that are played. */
function matchTies(chains: Chain[]): void {
  for (const { notes, isCarriedIn } of chains) {
    notes.forEach(({ element: note }, index) => {
      const ends = { stop: index > 0 || isCarriedIn, start: index < notes.length - 1 };
      for (const [type, isTied] of Object.entries(ends)) {
        const isEnd = ({ name, attributes }: XmlElement) => name === 'tied' && attributes.type === type;
        if (!isTied) removeNotations(note, isEnd);
        if (!isTied || select(note, 'notations', 'tied').some(isEnd)) continue;
        notationsFor(note).children.unshift(element('tied', { type }));
      }
    });
  }
}

/** Verovio prints only the accidentals that a file spells out, and some files leave them all to the reader. */
function addAccidentals(notes: Note[]): void {
  if (notes.some((note) => textOf(note.element, 'accidental'))) return;
  for (const sameLine of groupBy(notes, ({ bar, part, staff, degree }) => `${bar.index} ${part} ${staff} ${degree}`)) {
    let current: number | undefined;
    for (const note of sameLine.sort((a, b) => a.beat - b.beat)) {
      if (note.isHidden || hasTie(note, 'stop')) continue;
      const sign = [...ACCIDENTALS].find(([, alter]) => alter === note.alter)?.[0];
      const isNeeded = note.alter !== (current ?? alterInKey(note.degree, note.fifths));
      if (sign && isNeeded) note.element.children.push(element('accidental', {}, sign));
      current = note.alter;
    }
  }
}

export function normaliseNotes({ bars, notes, chains }: Notation): void {
  for (const { items } of bars)
    for (const item of items) if (item.element.name === 'note') removeStrayMarks(item.element);
  removeRepeatedArticulations(notes);
  matchTies(chains);
  addAccidentals(notes);
}
