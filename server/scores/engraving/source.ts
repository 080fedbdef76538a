/** The tidied score, and the MusicXML that Verovio is given for it. */
import { element, select, serializeXml, type XmlElement } from '../musicxml/xml';
import type { Line } from './lineBreaks';
import { directionOf, holding } from './markup';
import { splitMeasure } from './splitMeasure';

export interface SourcePart {
  staves: number;
  measures: XmlElement[];
}

const BRACE =
  '<part-group type="start"><group-symbol>brace</group-symbol><group-barline>yes</group-barline></part-group>';
const LINES = ['octave-shift', 'wedge', 'pedal', 'dashes', 'bracket'];

export const measureId = (index: number) => `measure-${index}`;

export function toMusicXml(parts: SourcePart[]): string {
  const entries = parts.map((_, part) => `<score-part id="P${part}"><part-name/></score-part>`).join('');
  const isSplit = parts.length > 1 && parts.every(({ staves }) => staves === 1);
  const list = isSplit ? `${BRACE}${entries}<part-group type="stop"/>` : entries;
  const body = parts.map(({ measures }, part) =>
    serializeXml({ ...element('part', { id: `P${part}` }), children: measures }),
  );
  return `<score-partwise version="4.0"><part-list>${list}</part-list>${body.join('')}</score-partwise>`;
}

/** Starts a new page, which is a system, at each line. */
export function withLines(parts: SourcePart[], lines: Line[]): SourcePart[] {
  const starts = Map.groupBy(lines.slice(1), ({ measure }) => measure);
  return parts.map((part) => ({
    ...part,
    measures: part.measures.flatMap((measure, index) => {
      const beats = starts.get(index)?.map(({ beat }) => beat) ?? [];
      const cuts = beats.filter((beat) => beat > 0);
      return (cuts.length > 0 ? splitMeasure(measure, cuts) : [measure]).map((piece, at) =>
        at > 0 || beats[0] === 0
          ? { ...piece, children: [element('print', { 'new-page': 'yes' }), ...piece.children] }
          : piece,
      );
    }),
  }));
}

/** Stops for the octave lines, hairpins and endings that run on past these measures. Verovio would leave them out. */
function stopsAfter(measures: XmlElement[]): XmlElement[] {
  const open = new Map<string, XmlElement>();
  const track = ({ name, attributes }: XmlElement, wrap: (stop: XmlElement) => XmlElement) => {
    const key = name === 'ending' ? name : `${name} ${attributes.number}`;
    if (/stop|discontinue/.test(attributes.type ?? '')) open.delete(key);
    else if (!open.has(key)) open.set(key, wrap(element(name, { ...attributes, type: 'stop' })));
  };
  for (const item of measures.flatMap(({ children }) => children)) {
    for (const ending of select(item, 'ending')) track(ending, (stop) => holding('barline', stop));
    for (const mark of select(item, 'direction-type').flatMap(({ children }) => children)) {
      const isLine = LINES.includes(mark.name) && (mark.name !== 'pedal' || mark.attributes.line === 'yes');
      if (isLine) track(mark, (stop) => directionOf(stop, ...select(item, 'staff')));
    }
  }
  return [...open.values()];
}

/** The first `count` measures, as a score of their own. */
export function opening(parts: SourcePart[], count: number): SourcePart[] {
  return parts.map((part) => {
    const measures = part.measures.slice(0, count);
    const stops = stopsAfter(measures);
    const closed = measures.slice(-1).map((last) => ({ ...last, children: [...last.children, ...stops] }));
    return { ...part, measures: [...measures.slice(0, -1), ...closed] };
  });
}
