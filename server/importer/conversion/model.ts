/** A score between LilyPond's rows and MusicXML. Times are quarter notes from its start, and staves count from 1. */
import { element, type XmlElement } from '../../scores/musicxml/xml';
import type { Duration, NoteRow, RowTypes } from '../lilypond/rows';

export interface Head {
  row: NoteRow;
  staff: number;
  tiedFrom?: boolean;
  tiedOn?: boolean;
  notations: XmlElement[];
}

/** The notes on one stem, lowest first, or a rest, which has none. */
export interface Chord {
  at: number;
  /** The same as `at` for a grace note. */
  end: number;
  grace: number;
  duration: Duration;
  staff: number;
  /** The staff of the hand that plays it. */
  owner: number;
  voice: number;
  column?: number;
  heads: Head[];
  hidden?: boolean;
  beam?: number;
  stem?: 'up' | 'down' | 'none';
  tuplet?: RowTypes['tuplet'];
  /** One of the two chords of a tremolo. */
  alternates?: boolean;
  beams: XmlElement[];
  notations: XmlElement[];
}

export interface Measure {
  at: number;
  end: number;
  /** Left out when it continues the bar before. */
  number?: number;
}

/** A direction or a change of attributes, which belongs to a moment and not to a note. */
export interface Sign {
  at: number;
  xml: XmlElement;
  /** On a barline, it goes with the measure that ends there. */
  closes?: boolean;
}

export type Content = XmlElement | false | undefined | Content[];

export const leaf = (name: string, text: string | number, attributes: XmlElement['attributes'] = {}) =>
  element(name, attributes, String(text));

const flatten = (content: Content): XmlElement[] =>
  Array.isArray(content) ? content.flatMap(flatten) : content ? [content] : [];

export const branch = (name: string, content: Content, attributes: XmlElement['attributes'] = {}): XmlElement => ({
  ...element(name, attributes),
  children: flatten(content),
});

export const placementOf = (side: number | undefined) => (side === 1 ? 'above' : side === -1 ? 'below' : undefined);

export function direction(staff: number, side: number, marks: XmlElement[], sound?: XmlElement): XmlElement {
  const types = marks.map((mark) => branch('direction-type', mark));
  return branch('direction', [types, leaf('staff', staff), sound], { placement: placementOf(side) });
}

export const isNote = ({ heads }: Chord) => heads.length > 0;
export const byTime = (a: { at: number; grace: number }, b: typeof a) => a.at - b.at || a.grace - b.grace;
export const keyOf = ({ degree, alter }: NoteRow) =>
  12 * (Math.floor(degree / 7) + 1) + ([0, 2, 4, 5, 7, 9, 11][degree % 7] ?? 0) + alter;
