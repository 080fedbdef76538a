/** The metronome of a score made of pictures, which has no tempo of its own. */
export const CLICK_BPM = { min: 20, max: 240, step: 2 } as const;
/** With one beat, none is accented. */
export const BEATS_IN_BAR = { min: 1, max: 12 } as const;
export const USUAL_CLICK = { bpm: 80, beats: 4 };

/** How far the untouched page is enlarged by a tap, and by a pinch at most. */
export const ORIGINAL_ZOOM = { tap: 2.5, max: 6 } as const;

/** The strip under the music in full screen, which holds the page number. */
export const FOOTER_HEIGHT = 20;
