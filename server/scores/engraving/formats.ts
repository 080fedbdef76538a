/** The page of each layout, in the units of Verovio's SVG. A staff of the normal size is 720 high. */
import type { Layout } from '../../../src/lib/score/schema';

export interface Format {
  width: number;
  height: number;
  /** Around the music. The left one has room for the brace, and `firstTop` for the heading. */
  margin: { left: number; right: number; top: number; firstTop: number; bottom: number };
  pixelWidth: number;
  /** The staff sizes that a score may be set in, as shares of the normal one, largest first. */
  sizes: number[];
  /** A smaller size is tried only while systems hold fewer measures than this, on average. */
  measuresPerSystem: number;
  /** One system may shrink to this share of its score's size, to take one more measure. */
  squeeze: number;
  /** Verovio's natural spacing is the tightest that reads well. Systems are planned this much looser. */
  looseness: number;
  /** `least` is an aim, which systems of three staves may miss. */
  systemsPerPage: { least: number; most: number };
}

/** Between two lines of a staff. */
export const SPACE = 180;
/** No system may be smaller than this share of the normal size. */
export const SMALLEST_SIZE = 0.75;

export const FORMATS: Record<Layout, Format> = {
  phone: {
    width: 12_000,
    height: 16_600,
    margin: { left: 420, right: 240, top: 200, firstTop: 200, bottom: 160 },
    // Three pixels to a point on a phone 390 points wide.
    pixelWidth: 1170,
    sizes: [1, 0.93, 0.86],
    measuresPerSystem: 3,
    squeeze: 0.9,
    looseness: 1,
    systemsPerPage: { least: 1, most: Infinity },
  },
  // As wide as A4 and as tall as Letter, 210 × 279 mm. The normal staff is 6.5 mm.
  page: {
    width: 23_400,
    height: 31_090,
    margin: { left: 1_650, right: 1_350, top: 1_550, firstTop: 3_800, bottom: 1_600 },
    // Two pixels to a point on a tablet 820 points wide.
    pixelWidth: 1640,
    sizes: [1, 0.94, 0.88],
    measuresPerSystem: 4,
    squeeze: 0.97,
    looseness: 1.1,
    systemsPerPage: { least: 5, most: 6 },
  },
};

export const lineWidth = ({ width, margin }: Format) => width - margin.left - margin.right;

export const pixelSize = ({ width, height, pixelWidth }: Format) => ({
  width: pixelWidth,
  height: Math.round((pixelWidth * height) / width),
});
