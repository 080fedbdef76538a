/** Where a piano string's partials lie. */

export const hertzOf = (midi: number) => 440 * 2 ** ((midi - 69) / 12);
export const midiAt = (hertz: number) => 69 + 12 * Math.log2(hertz / 440);

/** The first eight partials, in semitones above their key. */
export const PARTIALS = [0, 12, 19, 24, 28, 31, 34, 36];
