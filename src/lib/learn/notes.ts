/** The notes that the drills ask for, and where each is written. */
import type { Drill } from '../../constants/learn';
import { modulo } from '../numbers';

export type Clef = 'treble' | 'bass';

export interface Note {
  /** Lines and spaces above middle C. */
  degree: number;
  /** 1 for a sharp, -1 for a flat. */
  alter: -1 | 0 | 1;
}

const SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const BOTTOM_LINE = { treble: 2, bass: -10 };
export const TOP_LINE = 8;

export const midiOf = ({ degree, alter }: Note) =>
  60 + 12 * Math.floor(degree / 7) + (SEMITONES[modulo(degree, 7)] as number) + alter;

export const isSameNote = (a: number, b: number) => (a - b) % 12 === 0;

export const clefsOf = (drill: Drill): Clef[] => (drill === 'keyFind' ? ['treble', 'bass'] : [drill]);

export const clefFor = (drill: Drill, { degree }: Note): Clef =>
  drill === 'keyFind' ? (degree < 0 ? 'bass' : 'treble') : drill;

/** 0 is the bottom line of the staff, 1 the space above it, and so on. */
export const placeOf = (clef: Clef, { degree }: Note) => degree - BOTTOM_LINE[clef];

/** The places of the ledger lines that a note needs. */
export function ledgersOf(place: number): number[] {
  const beyond = place < 0 ? -place : place - TOP_LINE;
  const length = Math.max(0, Math.floor(beyond / 2));
  return Array.from({ length }, (_, at) => (place < 0 ? -2 * (at + 1) : TOP_LINE + 2 * (at + 1)));
}

/** In degrees. Each staff reaches its second ledger line, and Key finding stays within four whole octaves. */
const RANGES = { treble: [-2, 14], bass: [-14, 2], keyFind: [-14, 13] } as const;
/** How many degrees further from middle C a note counts as being, for the order of learning. */
const LATER = { offItsStaff: 6, sharpOrFlat: 8, rareSpelling: 6 };
/** F♯, C♯, G♯, B♭ and E♭ are met first. */
const isUsualSpelling = ({ degree, alter }: Note) => (alter > 0 ? [0, 3, 4] : [2, 6]).includes(modulo(degree, 7));

function orderOfLearning(drill: Drill): Note[] {
  const [lowest, highest] = RANGES[drill];
  const naturals = Array.from({ length: highest - lowest + 1 }, (_, at): Note => ({ degree: lowest + at, alter: 0 }));
  const whiteKeys = naturals.map(midiOf);
  const onBlackKey = (note: Note) => [-1, 1].every((by) => whiteKeys.includes(midiOf(note) + by));
  const altered = naturals.flatMap((note) => ([1, -1] as const).map((alter) => ({ ...note, alter })));
  const blackKeys = altered.filter((note) => onBlackKey(note) && !whiteKeys.includes(midiOf(note)));

  function distance(note: Note) {
    const offItsStaff = drill !== 'keyFind' && note.degree * (drill === 'treble' ? 1 : -1) < 0;
    const spelling = note.alter && LATER.sharpOrFlat + (isUsualSpelling(note) ? 0 : LATER.rareSpelling);
    return Math.abs(note.degree) + (offItsStaff ? LATER.offItsStaff : 0) + spelling;
  }
  return [...naturals, ...blackKeys].sort((a, b) => distance(a) - distance(b) || b.degree - a.degree);
}

/** Each drill's notes, nearest middle C first. Saved progress counts along these lists, so only add to their ends. */
export const DRILL_NOTES: Record<Drill, readonly Note[]> = {
  treble: orderOfLearning('treble'),
  bass: orderOfLearning('bass'),
  keyFind: orderOfLearning('keyFind'),
};

/** The note in each drill's picture. */
export const SAMPLE_NOTES: Record<Drill, Note> = {
  treble: { degree: 4, alter: 0 },
  bass: { degree: -4, alter: 0 },
  keyFind: { degree: 0, alter: 0 },
};
