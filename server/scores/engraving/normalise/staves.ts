/**
 * The clefs and keys of each staff. Verovio puts a clef in the wrong place when a voice crosses staves, and gives
 * every staff the first one's change of key. So those are taken out of the MusicXML here, and put into the MEI.
 */
import { lastAtOrBefore } from '../../musicxml/lists';
import { SAME_MOMENT, type Placed } from '../../musicxml/placement';
import type { Notation } from '../../musicxml/readScore';
import { element, numberOf, removeChildren, select, textOf, toNumber, type XmlElement } from '../../musicxml/xml';

export interface Clef {
  /** Quarter notes from the score's start. */
  position: number;
  shape: 'G' | 'F' | 'C';
  line: number;
  /** How many octaves higher it sounds. */
  octaves: number;
}

export interface Staff {
  /** In order, the first at the start. */
  clefs: Clef[];
  /** Sharps, or flats below 0, by measure index. */
  keys: number[];
}

/** The line that each sign usually sits on, and the note there, in steps of the scale from C0. */
const SIGNS = { G: { line: 2, degree: 32 }, F: { line: 4, degree: 24 }, C: { line: 3, degree: 28 } };

/** Counts through all parts, from 0. */
export const staffIndex = ({ parts }: Pick<Notation, 'parts'>, { part, staff }: Pick<Placed, 'part' | 'staff'>) =>
  parts.slice(0, part).reduce((sum, { staves }) => sum + staves, staff);

export const clefAt = ({ clefs }: Staff, position: number) =>
  clefs[
    Math.max(
      0,
      lastAtOrBefore(clefs, position + SAME_MOMENT, (clef) => clef.position),
    )
  ] as Clef;

/** Steps above the staff's bottom line. */
export const stepOf = (degree: number, { shape, line, octaves }: Clef) =>
  degree - SIGNS[shape].degree - 7 * octaves + 2 * (line - 1);

function readClef(clef: XmlElement, position: number): Clef[] {
  const shape = textOf(clef, 'sign');
  if (shape !== 'G' && shape !== 'F' && shape !== 'C') return [];
  const [line = SIGNS[shape].line, octaves = 0] = [numberOf(clef, 'line'), numberOf(clef, 'clef-octave-change')];
  return [{ position, shape, line, octaves }];
}

/** Of the clefs at one moment the last counts, and one that changes nothing is dropped. */
function changesIn(clefs: Clef[]): Clef[] {
  const sorted = clefs.toSorted((a, b) => a.position - b.position);
  return sorted
    .filter(({ position }, index) => (sorted[index + 1]?.position ?? Infinity) > position + SAME_MOMENT)
    .filter((clef, index, all) => !all[index - 1] || stepOf(0, clef) !== stepOf(0, all[index - 1] as Clef));
}

export function takeStaves(notation: Notation): Staff[] {
  const { parts, bars } = notation;
  const staves = parts.flatMap((part) =>
    Array.from({ length: part.staves }, (_, staff): Staff => {
      const shape = staff > 0 && staff === part.staves - 1 ? 'F' : 'G';
      return { clefs: [{ position: 0, shape, line: SIGNS[shape].line, octaves: 0 }], keys: [] };
    }),
  );
  for (const { items, start, index, quarters } of bars) {
    for (const { keys } of staves) keys[index] ??= keys[index - 1] ?? 0;
    for (const { element: attributes, part, beat } of items.filter((item) => item.element.name === 'attributes')) {
      const own = staves.slice(staffIndex(notation, { part, staff: 0 })).slice(0, parts[part]?.staves);
      for (const clef of select(attributes, 'clef')) {
        own[(toNumber(clef.attributes.number) ?? 1) - 1]?.clefs.push(
          ...readClef(clef, start + Math.min(beat, quarters)),
        );
      }
      for (const key of select(attributes, 'key')) {
        const only = toNumber(key.attributes.number);
        const measure = index + (beat > quarters - SAME_MOMENT ? 1 : 0);
        for (const { keys } of only ? own.slice(only - 1, only) : own) keys[measure] = numberOf(key, 'fifths') ?? 0;
      }
      removeChildren(attributes, ({ name }) => name === 'clef' || name === 'key');
    }
  }
  return staves.map(({ clefs, keys }) => ({ clefs: changesIn(clefs), keys }));
}

export function clefMei({ shape, line, octaves }: Clef): XmlElement {
  const shift = octaves !== 0 && {
    dis: String(7 * Math.abs(octaves) + 1),
    'dis.place': octaves > 0 ? 'above' : 'below',
  };
  return element('clef', { shape, line: String(line), ...shift });
}

export const keyMei = (fifths: number) =>
  element('keySig', { sig: fifths === 0 ? '0' : `${Math.min(7, Math.abs(fifths))}${fifths > 0 ? 's' : 'f'}` });
