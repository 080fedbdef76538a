/** Rewrites a score for our own pages. Fonts, colours, layout and whatever points outside the file are left behind. */
import type { Notation } from '../musicxml/readScore';
import { element, removeChildren, walk, type XmlElement } from '../musicxml/xml';
import { tidyNotes } from './tidyNotes';
import { tidyOctaves } from './tidyOctaves';
import { tidyPedal } from './tidyPedal';
import { tidyText } from './tidyText';
import { retime } from './retime';
import { measureId, type SourcePart } from './source';

const DROPPED_ELEMENTS = new Set([
  ...['image', 'link', 'bookmark', 'instrument'],
  ...['print', 'part-symbol', 'staff-size'],
  // It would merge measures, each of which needs a box.
  'multiple-rest',
]);
const DROPPED_ATTRIBUTES =
  /^(id|color|width|use-symbols|font-(family|size)|(default|relative)-[xy]|bezier-.*|xlink:.*|xml:.*)$/;

function tidyElement(part: XmlElement): void {
  for (const key in part.attributes) if (DROPPED_ATTRIBUTES.test(key)) part.attributes[key] = undefined;
  removeChildren(part, ({ name }) => DROPPED_ELEMENTS.has(name));
}

/** Changes the tree, and gives each measure and note an id. */
export function tidyScore(notation: Notation, warnings: string[]): SourcePart[] {
  const { parts, bars, notes } = notation;
  tidyNotes(notation);
  tidyText(notation, warnings);
  retime(notation);
  tidyPedal(notation);
  tidyOctaves(notation);
  const tidied = parts.map(({ staves, measures }) => ({
    staves,
    measures: bars.map(({ index, label }) => {
      const measure = measures[index] ?? element('measure');
      walk(measure, tidyElement);
      return { ...measure, attributes: { id: measureId(index), number: label } };
    }),
  }));
  notes.forEach(({ element: note }, index) => (note.attributes.id = `note-${index}`));
  return tidied;
}
