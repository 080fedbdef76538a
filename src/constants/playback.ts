export const TEMPO_PCT = { min: 40, max: 200, step: 5, original: 100 } as const;
export const DEFAULT_METRONOME_VOLUME = 0.7;
/** A speed ramp adds this much to the tempo at each lap. */
export const RAMP_STEP_PCT = 5;
export const SOUND_DELAY_MS = { max: 500, step: 10 } as const;
/** The summary offers this many weak passages to loop, each of this many measures at most. */
export const WEAK_PASSAGES = { count: 3, measures: 4 } as const;

/** The lane of falling notes, in points. */
export const LANE = {
  /** It is on by default up to this difficulty. */
  upToDifficulty: 2,
  /** The length of a piece's short notes, within the limits of points for a millisecond. */
  usualNote: 18,
  scale: { min: 0.025, max: 0.1 },
  /** A lower lane draws its notes shorter, down to a share of that length. */
  fullHeight: 100,
  leastShrink: 0.4,
} as const;

// Times below are on the audio clock, whatever the tempo.

/** How far ahead sound is scheduled, and so how long the JS thread may stall unheard. */
export const LOOKAHEAD_MS = 300;
export const PUMP_INTERVAL_MS = 40;
/** Gives the audio thread time to start the first note on its exact sample. */
export const START_DELAY_MS = 30;
/** After a stall, sounds later than this are dropped instead of played in a heap. */
export const STALE_MS = 200;
/** Two ticks closer than this are heard as one. */
export const SAME_TICK_MS = 25;
/** Seeks closer together than this wait before they schedule sound again. */
export const RESTART_INTERVAL_MS = 150;

/** Play-along: the keys of a chord must all come within this time. */
export const CHORD_WINDOW_MS = 1500;
/** Keys count as on time from this long before their note until this long after it. */
export const EARLY_MS = 400;
export const LATE_MS = 90;
export const WRONG_FLASH_MS = 500;
/** The summary calls a chord early or late beyond this, and calls a hold of a beat a stop once it is this long. */
export const ON_TIME_MS = 180;
export const STOP_MS = 600;
export const FOLLOW_ME = {
  /** It pauses after this long without a note. */
  idleMs: 30_000,
  /** A step back that is this short, and comes this soon, is the follower wavering and not the pianist. */
  waverMs: 600,
  /** The keys of one chord come within this time. */
  chordMs: 150,
} as const;
/** How likely a key that the microphone heard must be to start the music, and to be shown and recorded. */
export const HEARD_KEY = { starts: 0.97, counts: 0.5 } as const;
/** Two taps within this time are a double tap. */
export const DOUBLE_TAP_MS = 400;
/** How long the app remembers its own sounds after they end. */
export const SOUND_LOG_MS = 3000;

/** In score time: a key goes dark this long before it is struck again, so that the eye sees two notes. */
export const RESTRIKE_GAP_MS = 45;
/** In score time: a held note with less than this left is not struck again when the music resumes. */
export const LEAST_HELD_MS = 60;
/** In score time: the server rounds to the millisecond, so times this close are the same. */
export const ROUNDING_MS = 2;
