/** The pitched notes of a score, as written. */
import { HIGHEST_KEY, LOWEST_KEY } from '../../../src/constants/piano';
import type { Hand } from '../../../src/lib/score/schema';
import type { Bar } from './bars';
import { MAX_STAVES } from './parts';
import type { Placed } from './placement';
import { child, numberOf, select, textOf, toNumber, type XmlElement } from './xml';

export interface Note extends Placed {
  bar: Bar;
  /** Quarter notes from the score's start. */
  position: number;
  midi: number;
  /** Steps of the scale from C0, as printed. */
  degree: number;
  /** The printed sharps, or flats below 0. */
  alter: number;
  /** The key signature's sharps, or flats below 0. */
  fifths: number;
  voice: string;
  hand: Hand;
  isGrace: boolean;
  isHidden: boolean;
  /** Printed only: an ossia, or a soloist's note. */
  isUnplayed: boolean;
  /** The articulations and ornaments of its whole chord, which files mark on one note. */
  chordMarks: XmlElement[];
}

const STEPS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];
const SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** The place of C, D, E… in the order of sharps. */
const SHARP_ORDER = [1, 3, 5, 0, 2, 4, 6];

export const ACCIDENTALS = new Map([
  ['flat-flat', -2],
  ['flat', -1],
  ['natural', 0],
  ['sharp', 1],
  ['double-sharp', 2],
]);

/** What a key signature does to a degree. */
export const alterInKey = (degree: number, fifths: number) => Math.ceil((fifths - (SHARP_ORDER[degree % 7] ?? 0)) / 7);

/** The MIDI number of the white key at a degree. */
export const naturalAt = (degree: number) => 12 * (Math.floor(degree / 7) + 1) + (SEMITONES[degree % 7] ?? NaN);

export const isOnKeyboard = (midi: number) => midi >= LOWEST_KEY && midi <= HIGHEST_KEY;

/** Each staff's sharps after a `<key>`, which is for all of them unless it has a number. */
function withKey(fifths: number[], key: XmlElement): number[] {
  return Array.from({ length: MAX_STAVES }, (_, staff) => {
    const applies = (toNumber(key.attributes.number) ?? staff + 1) === staff + 1;
    return (applies ? numberOf(key, 'fifths') : undefined) ?? fifths[staff] ?? 0;
  });
}

/** In the file's order. Every note is given to the right hand until hands are assigned. */
export function readNotes(bars: Bar[], warnings: string[]): Note[] {
  const notes: Note[] = [];
  const dropped: string[] = [];
  /** By part and staff. */
  const keys: number[][] = [];
  const transpositions: number[] = [];
  for (const bar of bars) {
    let voice = '1';
    let chordMarks: XmlElement[] = [];
    for (const item of bar.items) {
      const { element, part } = item;
      if (element.name === 'attributes') {
        for (const key of select(element, 'key')) keys[part] = withKey(keys[part] ?? [], key);
        for (const shift of select(element, 'transpose')) {
          transpositions[part] = (numberOf(shift, 'chromatic') ?? 0) + 12 * (numberOf(shift, 'octave-change') ?? 0);
        }
      }
      const pitch = child(element, 'pitch');
      if (!pitch) continue;
      // A chord's later notes may leave their voice out.
      voice = textOf(element, 'voice') || (child(element, 'chord') ? voice : '1');
      if (!child(element, 'chord')) chordMarks = [];
      if (child(element, 'notations'))
        chordMarks.push(...notationsOf(item, 'articulations'), ...notationsOf(item, 'ornaments'));
      const step = STEPS.indexOf(textOf(pitch, 'step').toUpperCase());
      const degree = step < 0 ? NaN : step + 7 * (numberOf(pitch, 'octave') ?? NaN);
      const alter = Math.round(numberOf(pitch, 'alter') ?? 0);
      const midi = Math.round(naturalAt(degree) + alter + (transpositions[part] ?? 0));
      if (!isOnKeyboard(midi)) {
        dropped.push(bar.label);
        continue;
      }
      notes.push({
        ...item,
        bar,
        position: bar.start + item.beat,
        midi,
        degree,
        alter,
        fifths: keys[part]?.[item.staff] ?? 0,
        voice,
        hand: 'right',
        chordMarks,
        isUnplayed: false,
        isGrace: item.length === 0,
        isHidden: element.attributes['print-object'] === 'no' || textOf(element, 'notehead') === 'none',
      });
    }
  }
  if (dropped.length > 0) {
    const count = dropped.length === 1 ? '1 note is' : `${dropped.length} notes are`;
    warnings.push(`${count} outside the piano's 88 keys and will not sound, the first in measure ${dropped[0]}.`);
  }
  return notes;
}

/** The marks inside one kind of notation, such as "articulations". */
export const notationsOf = ({ element }: Placed, kind: string) =>
  select(element, 'notations', kind).flatMap(({ children }) => children);
