/** The 88 keys and their places. Lengths are in white keys, from the left end. */
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';

export interface Key {
  midi: number;
  black: boolean;
  left: number;
  width: number;
}

export const WHITE_KEYS = 52;
/** A black key's length, as a share of a white key's. */
export const BLACK_LENGTH = 0.6;
const BLACK_WIDTH = 0.62;

const NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
/** Black keys sit off the line between their neighbours, fanned out within each group. */
const BLACK_SHIFTS: Record<string, number> = { 'C♯': -0.08, 'D♯': 0.08, 'F♯': -0.1, 'G♯': 0, 'A♯': 0.1 };

export function noteName(midi: number, flat = false): string {
  const name = NAMES[midi % 12] ?? '';
  return flat && name.endsWith('♯') ? `${noteName(midi + 1)}♭` : name;
}

/** Middle C is "C4". */
export function keyName(midi: number, flat = false): string {
  return `${noteName(midi, flat)}${Math.floor(midi / 12) - 1}`;
}

function layOut(): Key[] {
  const keys: Key[] = [];
  let whites = 0;
  for (let midi = LOWEST_KEY; midi <= HIGHEST_KEY; midi++) {
    const shift = BLACK_SHIFTS[noteName(midi)];
    if (shift === undefined) keys.push({ midi, black: false, left: whites++, width: 1 });
    else keys.push({ midi, black: true, left: whites + shift - BLACK_WIDTH / 2, width: BLACK_WIDTH });
  }
  return keys;
}

export const KEYS: readonly Key[] = layOut();

/** The key under a point. `depth` runs from 0 at the back of the keys to 1 at the front. */
export function keyAt(x: number, depth: number): Key | undefined {
  const under = KEYS.filter((key) => x >= key.left && x < key.left + key.width);
  return under.find((key) => key.black && depth < BLACK_LENGTH) ?? under.find((key) => !key.black);
}
