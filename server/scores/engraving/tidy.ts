/** Rewrites a score for a phone's page. Fonts, colours, layout and whatever points outside the file are left behind. */
import type { Notation } from '../musicxml/readScore';
import { element, removeChildren, serializeXml, walk, type XmlElement } from '../musicxml/xml';
import { tidyNotes } from './tidyNotes';
import { tidyOctaves } from './tidyOctaves';
import { tidyPedal } from './tidyPedal';
import { tidyText } from './tidyText';
import { retime } from './retime';

const DROPPED_ELEMENTS = new Set([
  ...['image', 'link', 'bookmark', 'instrument'],
  ...['print', 'part-symbol', 'staff-size'],
  // It would merge measures, each of which needs a box.
  'multiple-rest',
]);
const DROPPED_ATTRIBUTES =
  /^(id|color|width|use-symbols|font-(family|size)|(default|relative)-[xy]|bezier-.*|xlink:.*|xml:.*)$/;
const BRACE =
  '<part-group type="start"><group-symbol>brace</group-symbol><group-barline>yes</group-barline></part-group>';

export const measureId = (index: number) => `measure-${index}`;

function tidyElement(part: XmlElement): void {
  for (const key in part.attributes) if (DROPPED_ATTRIBUTES.test(key)) part.attributes[key] = undefined;
  removeChildren(part, ({ name }) => DROPPED_ELEMENTS.has(name));
}

/** Changes the tree, and returns the MusicXML to engrave. Measures carry `measureId`, and notes their `noteIds`. */
export function tidyScore(notation: Notation, noteIds: Map<XmlElement, string>, warnings: string[]): string {
  const { parts, bars } = notation;
  const body = parts.map(({ measures }, part) => ({
    ...element('part', { id: `P${part}` }),
    children: bars.map(({ index }) => measures[index] ?? element('measure')),
  }));
  tidyNotes(notation);
  tidyText(notation, warnings);
  retime(notation);
  tidyPedal(notation);
  tidyOctaves(notation);
  for (const { children: measures } of body) {
    measures.forEach((measure, index) => {
      walk(measure, tidyElement);
      measure.attributes = { id: measureId(index), number: bars[index]?.label };
    });
  }
  for (const [note, id] of noteIds) note.attributes.id = id;

  const entries = body.map(({ attributes }) => `<score-part id="${attributes.id}"><part-name/></score-part>`).join('');
  const isSplit = parts.length > 1 && parts.every(({ staves }) => staves === 1);
  const list = isSplit ? `${BRACE}${entries}<part-group type="stop"/>` : entries;
  return `<score-partwise version="4.0"><part-list>${list}</part-list>${body.map(serializeXml).join('')}</score-partwise>`;
}
