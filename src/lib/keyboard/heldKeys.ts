/** Which keys are still down, as written, when each chord is struck. */
import { ROUNDING_MS } from '../../constants/playback';
import type { KeyChord } from './stretches';

const cache = new WeakMap<readonly KeyChord[], number[][]>();

/** For each chord, the keys of earlier chords that are held through it. */
export function heldKeys(chords: readonly KeyChord[]): readonly (readonly number[])[] {
  const known = cache.get(chords);
  if (known) return known;
  const endOf = new Map<number, number>();
  const held = chords.map((chord) => {
    const [{ atMs } = { atMs: 0 }] = chord.values();
    for (const [midi, endMs] of endOf) if (chord.has(midi) || endMs <= atMs + ROUNDING_MS) endOf.delete(midi);
    const keys = [...endOf.keys()];
    for (const [midi, { endMs }] of chord) endOf.set(midi, endMs);
    return keys;
  });
  cache.set(chords, held);
  return held;
}

/** The chord at `index`, and those after it up to the next moment when every finger is lifted. */
export function untilLifted(chords: readonly KeyChord[], index: number): readonly KeyChord[] {
  const held = heldKeys(chords);
  let end = index + 1;
  while (held[end]?.length) end++;
  return chords.slice(index, end);
}
