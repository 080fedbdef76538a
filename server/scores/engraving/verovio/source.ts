/** The normalised score, and the MusicXML that Verovio is given for it. */
import type { Part } from '../../musicxml/parts';
import type { Notation } from '../../musicxml/readScore';
import { element, select, serializeXml, type XmlElement } from '../../musicxml/xml';
import { directionOf, holding, marksOf } from '../normalise/markup';
import type { Segment } from '../layout/segments';
import type { Staff } from '../normalise/staves';
import { writeSegment } from './writeSegment';

export interface Source extends Pick<Notation, 'parts' | 'bars' | 'notes'> {
  staves: Staff[];
  /** Each note's steps above the bottom line of its staff, by id. */
  steps: Map<string | undefined, number>;
  /** How many columns to the right of its moment a note's chord is set, by id. Filled while engraving. */
  delays: Map<string | undefined, number>;
}

const BRACE =
  '<part-group type="start"><group-symbol>brace</group-symbol><group-barline>yes</group-barline></part-group>';
const LINES = ['octave-shift', 'wedge', 'pedal', 'dashes', 'bracket'];

export function toMusicXml({ parts }: Source, segments: Segment[]): string {
  const keyboard = parts.filter(({ isSoloist }) => !isSoloist);
  const isSplit = keyboard.length > 1 && keyboard.every(({ staves }) => staves === 1);
  const entries = parts.map((part, index) => {
    const [opens, closes] = [isSplit && part === keyboard[0], isSplit && part === keyboard.at(-1)];
    return `${opens ? BRACE : ''}<score-part id="P${index}"><part-name/></score-part>${closes ? '<part-group type="stop"/>' : ''}`;
  });
  const list = entries.join('');
  const body = parts.map(({ measures }, part) => {
    const written = segments.map((segment) => writeSegment(measures[segment.bar.index] ?? element('measure'), segment));
    return serializeXml({ ...element('part', { id: `P${part}` }), children: written });
  });
  return `<score-partwise version="4.0"><part-list>${list}</part-list>${body.join('')}</score-partwise>`;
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
    for (const mark of marksOf(item)) {
      const isLine = LINES.includes(mark.name) && (mark.name !== 'pedal' || mark.attributes.line === 'yes');
      if (isLine) track(mark, (stop) => directionOf(stop, ...select(item, 'staff')));
    }
  }
  return [...open.values()];
}

function shortened(part: Part, count: number): Part {
  const measures = part.measures.slice(0, count);
  const stops = stopsAfter(measures);
  const closed = measures.slice(-1).map((last) => ({ ...last, children: [...last.children, ...stops] }));
  return { ...part, measures: [...measures.slice(0, -1), ...closed] };
}

/** The first `count` measures, as a score of their own. */
export const opening = (source: Source, count: number): Source => ({
  ...source,
  delays: new Map(),
  parts: source.parts.map((part) => shortened(part, count)),
  bars: source.bars.slice(0, count),
  notes: source.notes.filter(({ bar }) => bar.index < count),
});
