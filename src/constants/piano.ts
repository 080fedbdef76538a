/** MIDI numbers of the 88 keys. */
export const LOWEST_KEY = 21;
export const HIGHEST_KEY = 108;

/** The piano is sampled every third semitone from its lowest key. */
export const SAMPLE_INTERVAL = 3;
/** More than this crackles on cheap phones. */
export const MAX_VOICES = 32;
/** The dampers' time constant. */
export const DAMPING_MS = 45;
/** Once the dampers have taken a note 20 dB down, it dies away more slowly, as in a small room. */
export const ROOM = { afterMs: 100, decayMs: 100 } as const;
/** How long a released note takes to fall silent. */
export const RELEASE_MS = 420;
export const METRONOME_SOUNDS = ['click', 'wood', 'beep'] as const;
export type MetronomeSound = (typeof METRONOME_SOUNDS)[number];
/** The notes that an ornament adds have this share of the written one's velocity. */
export const ORNAMENT_TOUCH = 0.85;
export const TOUCH_VELOCITY = 88;

export const OPEN_AUDIO_AFTER_MS = 400;
