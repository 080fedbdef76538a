/** Where the signs of a clef and key signature stand, in staff spaces from the start of the line. */
import { modulo } from '../numbers';
import type { StaffPlace } from '../score/schema';

export const SIGNATURE = { staffStart: 2.2, clef: 2.7, key: 5.9, accidental: 1, end: 0.3 };
/** Before a line that has only its measure number. */
const NUMBER_WIDTH = 3.5;

/** The note that each clef names, in steps of the scale from C. */
const CLEF_NOTE = { G: 4, F: 3, C: 0 };
const SHARPS = [3, 0, 4, 1, 5, 2, 6];
const FLATS = [...SHARPS].reverse();

export function headerWidth(staves: readonly StaffPlace[]): number {
  if (staves.length === 0) return NUMBER_WIDTH;
  const most = Math.max(...staves.map(({ fifths }) => Math.abs(fifths)));
  return SIGNATURE.key + most * SIGNATURE.accidental + SIGNATURE.end;
}

/** The place of each sharp or flat, in steps above the staff's bottom line. */
export function keySteps({ clef, line, fifths }: Pick<StaffPlace, 'clef' | 'line' | 'fifths'>): number[] {
  const stepOf = (note: number, lowest: number) => lowest + modulo(note - CLEF_NOTE[clef] + 2 * (line - 1) - lowest, 7);
  // A signature keeps within an octave: flats from an F up, sharps from an A up, or an F where that is too high.
  const [f, a] = [stepOf(3, -1), stepOf(5, 0)];
  const lowest = fifths < 0 || a > 3 ? f : a;
  return (fifths < 0 ? FLATS : SHARPS).slice(0, Math.abs(fifths)).map((note) => stepOf(note, lowest));
}
