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
export const BLACK_LENGTH = 0.56;
const BLACK_WIDTH = 0.62;

const NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
/** Black keys sit off the line between their neighbours, fanned out within each group. */
const BLACK_SHIFTS: Record<string, number> = { 'C♯': -0.08, 'D♯': 0.08, 'F♯': -0.1, 'G♯': 0, 'A♯': 0.1 };

const SOLFEGE: Record<string, string> = { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' };

export type NameStyle = 'letter' | 'solfege';

export function noteName(midi: number, flat = false, style: NameStyle = 'letter'): string {
  const sharp = NAMES[midi % 12] ?? '';
  const name = flat && sharp.endsWith('♯') ? `${noteName(midi + 1)}♭` : sharp;
  return style === 'solfege' ? name.replace(/^./, (letter) => SOLFEGE[letter] ?? letter) : name;
}

/** Middle C is "C4", or "Do4". */
export function keyName(midi: number, flat = false, style: NameStyle = 'letter'): string {
  return `${noteName(midi, flat, style)}${Math.floor(midi / 12) - 1}`;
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

export const keyOf = (midi: number) => KEYS[midi - LOWEST_KEY] as Key;

/** A black key is widened about its middle. */
export function widened(key: Key, leastWidth: number): Key {
  const width = Math.max(key.width, Math.min(1, leastWidth));
  return { ...key, left: key.left - (width - key.width) / 2, width };
}

/** The key under a point, if any. `depth` runs from 0 at the back of the keys to 1 at the front. */
export function keyAt(x: number, depth: number, keys = KEYS): Key | undefined {
  if (depth < 0 || depth > 1) return undefined;
  const under = keys.filter((key) => x >= key.left && x < key.left + key.width);
  return under.find((key) => key.black && depth < BLACK_LENGTH) ?? under.find((key) => !key.black);
}
