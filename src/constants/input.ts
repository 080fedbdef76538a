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
/** The furthest that a keyboard is taken to be transposed. */
export const MOST_SEMITONES = 24;
/** After this much silence, channel 10 may be a piano again. */
export const DRUM_SILENCE_MS = 10_000;

/** From the MIDI Association's Specification for MIDI over Bluetooth Low Energy. */
export const BLE_MIDI = {
  service: '03b80e5a-ede8-4b33-a751-6ce34ec4c700',
  characteristic: '7772e5db-3868-4112-a1a9-f2669d106bf3',
} as const;
export const BLUETOOTH_MS = {
  /** iOS itself would wait for ever. */
  connect: 10_000,
  /** Longer than the 30 seconds that a pairing request stays open. */
  subscribe: 40_000,
  retry: 2000,
  /** The connection outlasts its last listener by this, to carry over to the next piece and past a pairing dialog. */
  keepAlive: 60_000,
} as const;
/** A keyboard that connects and then fails this often in a row is left alone until Retry. */
export const BLUETOOTH_SUBSCRIBE_TRIES = 3;
/** The API level of Android 12. Earlier ones scan for Bluetooth devices only with Location allowed and on. */
export const ANDROID_WITHOUT_LOCATION = 31;
