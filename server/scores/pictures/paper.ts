/** Finds how bright the bare paper is at each place of a picture. */
import { groupBy } from '../musicxml/lists';
import { applyCurve, blankPlane, histogramOf, quantile, regionsOf, shrink, type Plane } from './image';
import { steps } from './statistics';

/** In cells. What is dark over less than twice this is ink, and what is wider is shadow. */
const REACH = 7;
/** Paper darker than this share of the brightest is no shadow: it is a black shape, or the desk. */
const DARKEST_PAPER = 0.4;

/** The maximum along each row, transposed, so that two calls cover a square. */
function spreadRows({ data, width, height }: Plane, reach: number): Plane {
  const result = blankPlane(height, width);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    let [brightest, place] = [0, -1 - reach];
    for (let x = 0; x < width; x++) {
      const last = x + reach < width ? x + reach : width - 1;
      // The window is searched anew only when its brightest has left it.
      const isStale = place < x - reach;
      if (isStale) brightest = 0;
      for (let at = isStale ? Math.max(0, x - reach) : last; at <= last; at++) {
        const value = row[at] as number;
        if (value < brightest) continue;
        brightest = value;
        place = at;
      }
      result.data[x * height + y] = brightest;
    }
  }
  return result;
}

const dilate = (plane: Plane, reach: number) => spreadRows(spreadRows(plane, reach), reach);

const INVERTED = Uint8Array.from({ length: 256 }, (_, value) => 255 - value);
const invert = (plane: Plane) => applyCurve(plane, INVERTED);

/** In cells. No note or beam lies along this much of a picture's border. */
const LEAST_BORDER = 40;

/** Takes a dark strip along the picture's border for paper. It is the desk or the scanner, too narrow to pass as shadow. */
function absorbBorders({ data: cells, width, height }: Plane, { data: paper }: Plane, darkest: number): void {
  const sides = [
    { start: 0, length: width, along: 1, inwards: width },
    { start: (height - 1) * width, length: width, along: 1, inwards: -width },
    { start: 0, length: height, along: width, inwards: 1 },
    { start: width - 1, length: height, along: width, inwards: -1 },
  ];
  const isDark = (cell: number) => (cells[cell] ?? 255) < darkest;
  for (const { start, length, along, inwards } of sides) {
    const darkPlaces = steps(0, length - 1).filter((place) => isDark(start + place * along));
    for (const run of groupBy(darkPlaces, (place, index) => place - index)) {
      if (run.length < LEAST_BORDER) continue;
      for (const first of run.map((place) => start + place * along)) {
        const depth = steps(1, 2 * REACH + 2).find((step) => !isDark(first + step * inwards)) ?? -1;
        for (let step = 0; step <= depth; step++) paper[first + step * inwards] = 0;
      }
    }
  }
}

/**
 * The paper's brightness in each cell: a morphological closing, which keeps a shadow's edge sharp. It erodes one cell
 * further than it dilates, so that no line is left along that edge.
 */
export function findPaper(grey: Plane): { paper: Plane; darkest: number } {
  const cells = shrink(grey);
  const paper = invert(dilate(invert(dilate(cells, REACH)), REACH + 1));
  const brightest = quantile(histogramOf(paper), 0.9);
  const darkest = Math.max(1, brightest * DARKEST_PAPER);
  for (const { cells, left, top, right, bottom } of regionsOf(paper, (value) => value < darkest)) {
    const isAroundPage = left === 0 || top === 0 || right === paper.width || bottom === paper.height;
    if (!isAroundPage) for (const cell of cells) paper.data[cell] = brightest;
  }
  absorbBorders(cells, paper, darkest);
  return { paper, darkest };
}
