export const INPUT_SOURCES = ['screen', 'microphone', 'midi'] as const;

/** The microphone delivers its sound in pieces of about this length. */
export const CHUNK_MS = 10;
/** The level meter's slots, the decibels of full scale that they span, and how fast it falls. */
export const METER = { slots: 12, lowestDb: -66, highestDb: -6, fallDbPerSec: 40 } as const;
/** A microphone tells of no release, so a key that it heard shows as down for this long. */
export const HEARD_KEY_MS = 180;

/** The lowest key of each usual size of MIDI keyboard. */
export const LOWEST_KEY_OF = { 25: 48, 32: 53, 37: 48, 49: 36, 61: 36, 76: 28, 88: 21 } as const;
export type KeyboardSize = keyof typeof LOWEST_KEY_OF;
export const KEYBOARD_SIZES = Object.keys(LOWEST_KEY_OF).map(Number) as KeyboardSize[];
