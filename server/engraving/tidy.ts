/** Rewrites a score for a phone's page. Fonts, colours, layout and whatever points outside the file are left behind. */
import type { Direction } from '../musicxml/directions';
import type { Notation } from '../musicxml/readScore';
import { statedBpm } from '../musicxml/tempoMarks';
import { element, removeChildren, select, serializeXml, walk, type XmlElement } from '../musicxml/xml';

const DROPPED_ELEMENTS = new Set([
  'print',
  'image',
  'link',
  'bookmark',
  'multiple-rest',
  'instrument',
  'part-symbol',
  'staff-size',
]);
const DROPPED_ATTRIBUTES =
  /^(id|color|width|font-(family|size)|(default|relative)-[xy]|bezier-.*|xlink:.*|xml:.*|smufl)$/;

export const measureId = (index: number) => `measure-${index}`;

/** Metronome marks this few measures apart are a ritardando written out for playback. */
const RUN_OF_MARKS = 2;

function dropMarks({ element: direction }: Direction, unwanted: (mark: XmlElement) => boolean): void {
  for (const type of select(direction, 'direction-type')) removeChildren(type, unwanted);
}

function thinTempoMarks(directions: Direction[]): void {
  const tempos = directions.filter((direction) => statedBpm(direction) !== undefined);
  const isWord = (text: string) => /\p{L}{3}/u.test(text);
  let printed: number | undefined;
  tempos.forEach((direction, index) => {
    const isNear = (other?: Direction) => other && Math.abs(other.bar.index - direction.bar.index) <= RUN_OF_MARKS;
    const isInRun = index > 0 && (isNear(tempos[index - 1]) || isNear(tempos[index + 1]));
    const bpm = statedBpm(direction);
    if (isInRun || bpm === printed || /^[\d.]+$/.test(direction.words)) {
      dropMarks(direction, ({ name }) => name === 'metronome' || (name === 'words' && !isWord(direction.words)));
    } else printed = bpm;
  });
}

function tidyElement(part: XmlElement): void {
  for (const key in part.attributes) if (DROPPED_ATTRIBUTES.test(key)) part.attributes[key] = undefined;
  removeChildren(part, ({ name }) => DROPPED_ELEMENTS.has(name));
}

/** Returns the MusicXML to engrave. Measures carry `measureId`, and the given notes their `noteIds`. */
export function tidyScore({ parts, bars, directions }: Notation, noteIds: Map<XmlElement, string>): string {
  thinTempoMarks(directions);
  const body = parts.map(({ measures }, index) => ({ ...element('part', { id: `P${index}` }), children: measures }));
  for (const part of body) for (const measure of part.children) walk(measure, tidyElement);
  for (const { index, label, elements } of bars) {
    for (const measure of elements) measure.attributes = { id: measureId(index), number: label };
  }
  for (const [note, id] of noteIds) note.attributes.id = id;

  const entries = body.map(({ attributes }) => `<score-part id="${attributes.id}"><part-name/></score-part>`).join('');
  const isSplit = parts.length > 1 && parts.every(({ staves }) => staves === 1);
  const brace =
    '<part-group type="start"><group-symbol>brace</group-symbol><group-barline>yes</group-barline></part-group>';
  const list = isSplit ? `${brace}${entries}<part-group type="stop"/>` : entries;
  return `<score-partwise version="4.0"><part-list>${list}</part-list>${body.map(serializeXml).join('')}</score-partwise>`;
}
