import { KEYBOARD_SIZES, LOWEST_KEY_OF, type KeyboardSize } from '../../constants/input';
import type { KeyRange } from '../keyboard/noteInput';

/** Families whose name is followed by the number of keys. Elsewhere, as in "Kawai CA49", a number is only a model. */
const NUMBERED =
  'keystation|keyrig|oxygen|axiom|launchkey|flkey|impulse|keylab|keystep|microkey2?|lpk|mpk ?2?|apc key|impact [gl]x|' +
  'panorama [pt]|komplete kontrol [ams]|kontrol s|irig keys|xkey|carbon|graphite|umx|alesis [qv][ix]?';
const SIZE_IN_NAME = new RegExp(`\\b(?:${NUMBERED})(?:[ -]|mini|pro|air|essential)*(\\d\\d)(?![\\d:])`, 'i');
/** Models that come in one size, where the name gives none. */
const MODELS: [RegExp, KeyboardSize][] = [
  [/\b(mpk ?mini plus|reface|keystep pro)/i, 37],
  [/\bkeystep/i, 32],
  [/\b(mpk ?mini|launchkey mini|flkey mini|minilab|microlab|nanokey)/i, 25],
];

function sizeOf(name: string): KeyboardSize {
  const number = Number(SIZE_IN_NAME.exec(name)?.[1]);
  return KEYBOARD_SIZES.find((size) => size === number) ?? MODELS.find(([model]) => model.test(name))?.[1] ?? 88;
}

/** MIDI does not tell a keyboard's size. This is the largest of these, and any unknown one has 88 keys. */
export function sizeByName(names: readonly string[]): KeyboardSize {
  const sizes = names.map(sizeOf);
  return KEYBOARD_SIZES.findLast((size) => sizes.includes(size)) ?? 88;
}

/** `octaves` is how far its octave buttons have shifted it. */
export function rangeOf(size: KeyboardSize, octaves: number): KeyRange {
  const lowest = LOWEST_KEY_OF[size] + 12 * octaves;
  return { lowest, highest: lowest + size - 1 };
}

/** The octave buttons' setting after this key. A key beyond the range shows that they have been pressed. */
export function shiftToHold(midi: number, size: KeyboardSize, octaves: number): number {
  const { lowest, highest } = rangeOf(size, octaves);
  return octaves + Math.ceil(Math.max(0, midi - highest) / 12) - Math.ceil(Math.max(0, lowest - midi) / 12);
}
