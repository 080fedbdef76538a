/** The sizes of notes that a reader can choose, in percent of the usual one. */
export const NOTE_SIZES = [80, 100, 125, 150, 175, 200] as const;
export const USUAL_NOTE_SIZE = 100;

/** A staff space as a share of the page's height, for an engraving that does not give it. */
export const USUAL_SPACE = { phone: 0.0105, page: 0.0058 };

/** The next measure is always on screen, and the one after it where there is room. */
export const MEASURES_AHEAD = 2;

/** A screen whose shorter side has this many points is a tablet's. */
export const TABLET_SIDE = 600;
/** Narrower than this, a screen on its side is laid out as an upright one. */
export const LEAST_SIDEWAYS_WIDTH = 540;

/** In full screen, this share of the width at each side turns the page. */
export const EDGE_SHARE = 0.3;
export const FULL_SCREEN_HINT_MS = 3000;
