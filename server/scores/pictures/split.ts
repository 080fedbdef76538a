/** Splits a sheet that holds two pages side by side. */
import { inverse, project, type Matrix } from '../../../src/lib/pictures/matrix';
import { moveCrossings, type Crossing } from './crossings';
import { blankPlane, valueAt, type Plane } from './image';
import { chain, framed, turning } from './projection';
import { bestOf, steps, sum } from './statistics';
import { findTilt, spaceOf } from './staves';

export interface Leaf {
  /** As large as the sheet, and blank where the other page is. */
  ink: Plane;
  crossings: Crossing[];
}

/** Where the fold may be, as shares of the sheet's width. */
const FOLD_RANGE = [0.38, 0.62] as const;
/** The least distance between the staves of two pages, in spaces. */
const LEAST_GUTTER = 4;

function findFold({ ink, crossings }: Leaf, level: Matrix, width: number, height: number): number | undefined {
  const space = spaceOf(crossings);
  const xs = moveCrossings(crossings, level).map(({ x }) => x);
  const toSource = inverse(level);
  const inkDown = (x: number) => {
    let inked = 0;
    for (let y = 0; y < height; y++) {
      const source = project(toSource, { x, y });
      if (valueAt(ink, source.x, source.y) > 50) inked++;
    }
    return inked;
  };
  const gutter = steps(FOLD_RANGE[0] * width, FOLD_RANGE[1] * width, space / 2)
    .filter((x) => xs.filter((other) => Math.abs(other - x) < (LEAST_GUTTER * space) / 2).length < 3)
    .map((x) => ({ x, inked: inkDown(x) }));
  if (gutter.length === 0) return undefined;

  const inkNear = (x: number) => sum(gutter.filter((other) => Math.abs(other.x - x) < space).map(({ inked }) => inked));
  const fold = bestOf(gutter, ({ x }) => -inkNear(x) - Math.abs(x - width / 2) / (10 * space));
  // The edges of a photographed book cross the fold. Beside a page without music, nothing may, as it could be a title.
  const onLeft = xs.filter((x) => x < fold.x).length / xs.length;
  const isClear = onLeft > 0.05 && onLeft < 0.95 ? fold.inked < 0.025 * height : inkNear(fold.x) === 0;
  return isClear ? fold.x : undefined;
}

/** The pages from left to right, once the sheet is turned by `turn`. */
export function splitSheet(sheet: Leaf, turn: Matrix): Leaf[] {
  const { ink, crossings } = sheet;
  const turned = framed(turn, ink).size;
  if (crossings.length === 0 || turned.width < turned.height) return [sheet];
  const { matrix, size } = framed(chain(turn, turning(-findTilt(moveCrossings(crossings, turn)))), ink);
  const fold = findFold(sheet, matrix, size.width, size.height);
  if (fold === undefined) return [sheet];

  const [a, b, c] = matrix;
  const sideOf = (x: number, y: number) => (a * x + b * y + c < fold ? 0 : 1);
  const leafOn = (side: number) => ({
    ink: blankPlane(ink.width, ink.height),
    crossings: crossings.filter(({ x, y }) => sideOf(x, y) === side),
  });
  const leaves: [Leaf, Leaf] = [leafOn(0), leafOn(1)];
  for (let y = 0, index = 0; y < ink.height; y++) {
    for (let x = 0; x < ink.width; x++, index++) {
      if (ink.data[index]) leaves[sideOf(x, y)].ink.data[index] = ink.data[index] as number;
    }
  }
  return leaves;
}
