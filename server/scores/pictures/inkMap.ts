/** Where a page's ink lies, leaving out dust and the edges of the paper. */
import type { Matrix } from '../../../src/lib/pictures/matrix';
import { withoutDirt } from './dirt';
import { CELL, regionsOf, shrink, type Box, type Plane } from './image';
import type { Staff } from './staves';
import { bestOf } from './statistics';

export interface Band {
  top: number;
  bottom: number;
}

export interface InkMap {
  /** Connected pieces of ink, in pixels. */
  shapes: (Band & { left: number; right: number })[];
  /** How many cells of each row of cells hold ink. */
  rows: Uint16Array;
  /** The same without the margins, where a frame or the paper's edge would fill every row. */
  musicRows: Uint16Array;
}

/** Pixels of paper kept around the ink. */
export const MARGIN = 12;
/** The mean ink of a cell that a faint pencil line crosses. */
const FAINTEST_CELL = 4;

/** `toOriginal` gives fractions of the original. */
export function mapInk(ink: Plane, toOriginal: Matrix, staves: Staff[]): InkMap {
  const cells = shrink(ink);
  const found = regionsOf(cells, (value) => value >= FAINTEST_CELL);
  const regions = withoutDirt(found, { ink, cells, toOriginal, staves });
  const musicLeft = Math.min(...staves.map(({ left }) => left));
  const musicRight = Math.max(...staves.map(({ right }) => right));
  const [rows, musicRows] = [new Uint16Array(cells.height), new Uint16Array(cells.height)];
  for (const region of regions) {
    for (const cell of region.cells) {
      const [x, row] = [(cell % cells.width) * CELL, Math.floor(cell / cells.width)];
      (rows[row] as number)++;
      if (x >= musicLeft && x <= musicRight) (musicRows[row] as number)++;
    }
  }
  const shapes = regions.map(({ left, top, right, bottom }) => ({
    left: left * CELL,
    top: top * CELL,
    right: right * CELL,
    bottom: bottom * CELL,
  }));
  return { shapes, rows, musicRows };
}

/** Undefined for a blank page. */
export function inkBounds({ shapes }: InkMap, { width, height }: Plane): Box | undefined {
  if (shapes.length === 0) return undefined;
  const x = Math.max(0, bestOf(shapes, ({ left }) => -left).left - MARGIN);
  const y = Math.max(0, bestOf(shapes, ({ top }) => -top).top - MARGIN);
  return {
    x,
    y,
    width: Math.min(width, bestOf(shapes, ({ right }) => right).right + MARGIN) - x,
    height: Math.min(height, bestOf(shapes, ({ bottom }) => bottom).bottom + MARGIN) - y,
  };
}
