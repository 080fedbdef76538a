/** Where played notes lie on the page, from the places of the written ones. */
import { keyOf } from '../keyboard/keys';
import type { NoteEvent } from './schema';

const DEGREE_OF_WHITE_KEY = [0, 0, 1, 1, 2, 3, 3, 4, 4, 5, 5, 6];

type Spelling = Pick<NoteEvent, 'midi' | 'flat' | 'alter'>;

/** Steps of the scale from C-1, which is what a note's height on a staff counts. */
function degreeOf({ midi, flat, alter }: Spelling): number {
  const white = midi - (alter ?? (keyOf(midi)?.black ? (flat ? -1 : 1) : 0));
  return 7 * Math.floor(white / 12) + (DEGREE_OF_WHITE_KEY[white % 12] ?? 0);
}

/**
 * The height at which a note would be printed on the staff of a written one, under the same clef and octave line.
 * Undefined in an engraving that gives no heights.
 */
export function heightBeside(written: NoteEvent, note: Spelling, space: number | undefined): number | undefined {
  if (written.y === undefined || space === undefined) return undefined;
  return written.y - ((degreeOf(note) - degreeOf(written)) * space) / 2;
}
