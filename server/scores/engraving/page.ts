/** The page, in the units of Verovio's SVG. A staff is 720 high. */
export const PAGE_WIDTH = 12_000;
export const PAGE_HEIGHT = 16_600;
export const MARGIN = { left: 420, right: 240, top: 200, bottom: 160 };

/** SVG units to one of those that Verovio's options use. */
export const SVG_UNITS = 10;

/** Three pixels to a point on a phone 390 points wide. */
export const PAGE_PIXELS = { width: 1170, height: Math.round((1170 * PAGE_HEIGHT) / PAGE_WIDTH) };
