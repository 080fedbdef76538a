/** Widths of a white key, in points. */
export const KEY_WIDTH = {
  /** No key is narrower, and an awaited black key is drawn this wide. */
  least: 24,
  /** The keyboard opens with one of these. */
  opening: [24, 27, 30, 34, 40, 48],
  /** The limit of zooming in. */
  largest: 72,
  /** Narrower keys, as in a guide, have no room for a name. */
  named: 16,
} as const;
export const ZOOM_FACTOR = 1.3;

/** In points: the strip of felt behind a row of keys, and the gap between two stretches side by side. */
export const FELT = 4;
export const STRETCH_GAP = 8;
/** From this width on, two stretches lie side by side instead of in rows. */
export const LEAST_UNSTACKED_WIDTH = 540;
/** The keys' height when they only show what to play on a real piano. */
export const GUIDE_HEIGHT = 56;

/** How long a key sounds when a screen reader plays it. */
export const TAPPED_KEY_MS = 400;
