/** Finds staves at any tilt: a line drawn down the page crosses a staff as five thin strokes, evenly spaced. */
import { project, type Matrix } from '../../../src/lib/pictures/matrix';
import type { Plane, Point } from './image';

/** A place on a staff's middle line. */
export interface Crossing extends Point {
  /** From one staff line to the next, in pixels. */
  space: number;
}

/** Pixels from one scan line to the next. */
export const SCAN_STEP = 4;
const LEAST_SPACE = 4;
const MOST_SPACE = 70;
/** The faintest staff line, in ink summed over the three pixels of a scan line's width. */
const FAINTEST = 60;

interface Stroke {
  centre: number;
  thickness: number;
}

/** A stroke ends where its ink falls to half its peak, so blurred lines that run together are still told apart. */
function strokesOf(line: Uint16Array): Stroke[] {
  const strokes: Stroke[] = [];
  const inkAt = (at: number) => line[at] as number;
  for (let at = 1; at < line.length; at++) {
    if (inkAt(at) < FAINTEST || inkAt(at) <= inkAt(at - 1)) continue;
    let start = at;
    let peak = 0;
    for (; at < line.length && inkAt(at) * 2 > peak; at++) if (inkAt(at) > peak) peak = inkAt(at);
    while (inkAt(start) * 2 <= peak) start++;
    let sum = 0;
    let moment = 0;
    for (let inside = start; inside < at; inside++) {
      sum += inkAt(inside);
      moment += inkAt(inside) * (inside + 0.5);
    }
    strokes.push({ centre: moment / sum, thickness: sum / peak });
  }
  return strokes;
}

function staffSpaceAt(strokes: Stroke[], first: number): number | undefined {
  const [top, bottom] = [strokes[first], strokes[first + 4]];
  if (!top || !bottom) return undefined;
  const space = (bottom.centre - top.centre) / 4;
  if (space < LEAST_SPACE || space > MOST_SPACE) return undefined;
  let expected = top.centre;
  for (let index = first; index < first + 5; index++) {
    const { centre, thickness } = strokes[index] as Stroke;
    if (thickness > 0.6 * space || Math.abs(centre - expected) > 0.16 * space + 0.3) return undefined;
    expected = centre + space;
  }
  return space;
}

/** With `isSideways` it scans along the rows, and finds staves that run down the page. */
export function findCrossings({ data, width, height }: Plane, isSideways: boolean): Crossing[] {
  const [length, breadth, along, across] = isSideways ? [width, height, 1, width] : [height, width, width, 1];
  const line = new Uint16Array(length);
  const crossings: Crossing[] = [];
  for (let offset = 1; offset < breadth - 1; offset += SCAN_STEP) {
    for (let at = 0, index = offset * across; at < length; at++, index += along) {
      line[at] = (data[index - across] as number) + (data[index] as number) + (data[index + across] as number);
    }
    const strokes = strokesOf(line);
    for (let first = 0; first + 4 < strokes.length; first++) {
      const space = staffSpaceAt(strokes, first);
      // A sixth stroke is a ledger line, tablature or hatching, and leaves the middle line in doubt.
      if (!space || (first > 0 && staffSpaceAt(strokes, first - 1)) || staffSpaceAt(strokes, first + 1)) continue;
      const { centre } = strokes[first + 2] as Stroke;
      crossings.push(isSideways ? { x: centre, y: offset + 0.5, space } : { x: offset + 0.5, y: centre, space });
    }
  }
  return crossings;
}

export const moveCrossings = (crossings: Crossing[], matrix: Matrix): Crossing[] =>
  crossings.map((crossing) => ({ space: crossing.space, ...project(matrix, crossing) }));
