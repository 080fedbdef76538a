/** Of each piece, besides the starred ones. */
export const KEPT_TAKES = 20;
/** A try that stops after fewer keys was a stray touch, and pushes no take out. */
export const LEAST_KEYS = 3;
/** The most that a kill can lose. */
export const SAVE_EVERY_MS = 2000;
/** A take of notes opens with this much silence, and a longer silence than `LONGEST_REST_MS` is cut down to it. */
export const LEAD_IN_MS = 400;
export const LONGEST_REST_MS = 10_000;
/** For a key whose release was never told, as by a microphone. */
export const UNRELEASED_MS = 600;

/** Stands for the sustain pedal in a key event. */
export const PEDAL = 0;

export const RECORDING = {
  mostMinutes: 15,
  /** Sound is stored and read in parts of this length. Stored takes depend on it. */
  partSec: 2,
  /** How long it goes on after the piece's end, while the last chord rings. */
  tailMs: 2500,
  /** A replay raises quiet sound towards this peak, by `mostGain` at the most. */
  peak: 0.8,
  mostGain: 10,
} as const;

/** A replay schedules this far ahead, which outlasts a slow page turn or read. */
export const REPLAY_AHEAD_MS = { notes: 500, sound: 3000 } as const;
/** From a tap on Play to the first sound, so that it is never scheduled in the past. */
export const REPLAY_START_MS = 60;
