/** Tells dust and the edges of the paper from ink, so that they do not keep a page from being trimmed. */
import { project, type Matrix } from '../../../src/lib/pictures/matrix';
import { CELL, valueAt, type Plane, type Point, type Region } from './image';
import type { Staff } from './staves';
import { sum } from './statistics';

export interface Scan {
  ink: Plane;
  /** `ink`, shrunk. */
  cells: Plane;
  /** To fractions of the original. */
  toOriginal: Matrix;
  staves: Staff[];
}

/** Within this many spaces of a staff, anything larger than a grain may be music. */
const NEAR_STAFF = 7;
/** Less than a staccato dot. */
const GRAIN = { cells: 4, blackPixels: 6 };
/** In cells: less than the smallest letter. */
const SPECK_SIDE = 3;
/** A region whose darkest cell is paler than this is a stain. The faintest pencil is about twice as dark. */
const STAIN = 12;
/** In cells. */
const EDGE_LINE = { length: 25, thickness: 2.5 };
/** As shares of the original, from its border: the paper's edge lies within the `rim`, and grime also `touches` it. */
const DEPTH = { touches: 0.012, rim: 0.05 };
/** Writing starts at least this many dark strokes for each pixel of its length, and an edge hardly any. */
const WRITING = { strokes: 0.6, ink: 80 };

const cornerOf = (cell: number, { width }: Plane): Point => ({
  x: (cell % width) * CELL,
  y: Math.floor(cell / width) * CELL,
});

const isNear = ({ x, y }: Point, { left, right, top, bottom, space }: Staff) =>
  x > left - 3 * space && x < right + space && Math.max(top - y, y - bottom) < NEAR_STAFF * space;

function isDust({ cells: own, left, top, right, bottom }: Region, { cells, staves }: Scan): boolean {
  const values = own.map((cell) => cells.data[cell] as number);
  if (own.length <= GRAIN.cells && sum(values) * CELL ** 2 <= GRAIN.blackPixels * 255) return true;
  const isSlight = Math.max(right - left, bottom - top) <= SPECK_SIDE || values.every((value) => value < STAIN);
  return isSlight && !staves.some((staff) => isNear({ x: left * CELL, y: top * CELL }, staff));
}

function isWriting({ cells: own, left, top, right, bottom }: Region, { ink, cells }: Scan): boolean {
  const [dx, dy] = right - left >= bottom - top ? [1, 0] : [0, 1];
  let strokes = 0;
  for (const cell of own) {
    const corner = cornerOf(cell, cells);
    for (let y = corner.y; y < corner.y + CELL; y++) {
      for (let x = corner.x; x < corner.x + CELL; x++) {
        if (valueAt(ink, x, y) >= WRITING.ink && valueAt(ink, x - dx, y - dy) < WRITING.ink) strokes++;
      }
    }
  }
  return strokes >= WRITING.strokes * Math.max(right - left, bottom - top) * CELL;
}

/** How far a region reaches in from each side of the original. Undefined if it leaves the rim, or nears the music. */
function depthsOf(region: Region, { cells, toOriginal, staves }: Scan) {
  const bySide = [0, 0, 0, 0];
  let least = Infinity;
  for (const cell of region.cells) {
    const at = cornerOf(cell, cells);
    const { x, y } = project(toOriginal, at);
    const sides = [x, y, 1 - x, 1 - y];
    const depth = Math.min(...sides);
    if (depth > DEPTH.rim || staves.some((staff) => isNear(at, staff))) return undefined;
    const side = sides.indexOf(depth);
    bySide[side] = Math.max(bySide[side] as number, depth);
    least = Math.min(least, depth);
  }
  return { bySide, least };
}

/** The edges of the paper, with the crumbs that lie along or outside them. */
function paperEdges(regions: Region[], scan: Scan): Set<Region> {
  const outer = regions.flatMap((region) => {
    const depths = depthsOf(region, scan);
    return depths ? { region, ...depths } : [];
  });
  const lengthOf = ({ left, top, right, bottom }: Region) => right - left + bottom - top;
  // No writing runs down most of a page, or round its corner.
  const isFrame = (region: Region) => region.bottom - region.top > scan.cells.height / 3;
  const unwritten = outer.filter(({ region }) => isFrame(region) || !isWriting(region, scan));
  const edges = unwritten.filter(({ region, least }) => {
    const isLine = region.cells.length <= EDGE_LINE.thickness * lengthOf(region);
    return lengthOf(region) >= EDGE_LINE.length && (isLine || least <= DEPTH.touches);
  });
  const reachOn = (side: number) => Math.max(0, ...edges.map(({ bySide }) => bySide[side] as number));
  const crumbs = unwritten.filter(({ bySide }) => bySide.every((depth, side) => depth <= 1.1 * reachOn(side)));
  return new Set([...edges, ...crumbs].map(({ region }) => region));
}

export function withoutDirt(regions: Region[], scan: Scan): Region[] {
  const large = regions.filter((region) => !isDust(region, scan));
  const edges = paperEdges(large, scan);
  return large.filter((region) => !edges.has(region));
}
