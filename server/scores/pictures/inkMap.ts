/** Where a page's ink lies, leaving out dust and the edges of the paper. */
import { CELL, regionsOf, shrink, type Box, type Plane, type Region } from './image';
import { project, type Matrix } from './projection';
import type { Staff } from './staves';
import { bestOf, sum } from './statistics';

export interface Band {
  top: number;
  bottom: number;
}

export interface InkMap {
  /** Connected pieces of ink, in pixels. */
  shapes: (Band & { left: number; right: number })[];
  /** How many cells of each row of cells hold ink. */
  rows: Uint16Array;
}

/** Pixels of paper kept around the ink. */
export const MARGIN = 12;
/** The mean ink of a cell that a faint pencil line crosses. */
const FAINTEST_CELL = 4;
/** Dust is smaller than a staccato dot: it touches few cells, and has less ink than a few black pixels. */
const DUST = { cells: 4, blackPixels: 6 };
/** The paper's edge is a line, in cells, within the `rim` of the original and `clearance` spaces from any staff. */
const EDGE = { rim: 0.04, length: 25, thickness: 3.5, clearance: 7 };

function isDust({ cells }: Region, { data }: Plane): boolean {
  return (
    cells.length <= DUST.cells && sum(cells.map((cell) => data[cell] as number)) * CELL ** 2 <= DUST.blackPixels * 255
  );
}

/** The edges of the paper, with the crumbs that lie along or outside them. */
function paperEdges(regions: Region[], { width }: Plane, toOriginal: Matrix, staves: Staff[]): Set<Region> {
  const inRim = regions.flatMap((region) => {
    const depths = { left: 0, top: 0, right: 0, bottom: 0 };
    for (const cell of region.cells) {
      const at = { x: ((cell % width) + 0.5) * CELL, y: (Math.floor(cell / width) + 0.5) * CELL };
      const { x, y } = project(toOriginal, at);
      const depth = Math.min(x, y, 1 - x, 1 - y);
      const isNear = ({ left, right, top, bottom, space }: Staff) =>
        at.x > left - 3 * space && at.x < right + space && Math.max(top - at.y, at.y - bottom) < EDGE.clearance * space;
      if (depth > EDGE.rim || staves.some(isNear)) return [];
      const side = depth === x ? 'left' : depth === y ? 'top' : depth === 1 - x ? 'right' : 'bottom';
      depths[side] = Math.max(depths[side], depth);
    }
    return { region, depths: Object.values(depths) };
  });
  const edges = inRim.filter(({ region: { cells, left, top, right, bottom } }) => {
    const length = right - left + bottom - top;
    return length >= EDGE.length && (cells.length <= EDGE.thickness * length || length > width / 3);
  });
  const reaches = [0, 1, 2, 3].map((side) => Math.max(0, ...edges.map(({ depths }) => depths[side] as number)));
  const outside = inRim.filter(({ depths }) => depths.every((depth, side) => depth <= (reaches[side] as number) * 1.1));
  return new Set(outside.map(({ region }) => region));
}

/** `toOriginal` gives fractions of the original. */
export function mapInk(ink: Plane, toOriginal: Matrix, staves: Staff[]): InkMap {
  const plane = shrink(ink);
  const found = regionsOf(plane, (value) => value >= FAINTEST_CELL).filter((region) => !isDust(region, plane));
  const edges = paperEdges(found, plane, toOriginal, staves);
  const regions = found.filter((region) => !edges.has(region));
  const rows = new Uint16Array(plane.height);
  for (const { cells } of regions) for (const cell of cells) (rows[Math.floor(cell / plane.width)] as number)++;
  const shapes = regions.map(({ left, top, right, bottom }) => ({
    left: left * CELL,
    top: top * CELL,
    right: right * CELL,
    bottom: bottom * CELL,
  }));
  return { shapes, rows };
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
