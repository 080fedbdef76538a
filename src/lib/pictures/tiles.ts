/** Cuts lines into tiles that fit a column. A tile is never shrunk for its width, so larger notes stay larger. */
import type { Size } from '../reading/format';
import type { Box } from '../score/schema';
import type { Line } from './lines';

export interface Tile extends Size {
  line: Line;
  /** The share of the line that earlier tiles hold. */
  part: number;
  /** In fractions of the page. */
  box: Box;
}

/** Of the page's width: both sides of a cut show the barline. */
const PAST_BARLINE = 0.004;
/** Of a tile: what is shown twice where a cut has to go through a measure, or through a page of unknown systems. */
const OVERLAP = { across: 0.12, down: 0.5 };
/** Of a tile's most width: a barline nearer to its start than this is no place to cut. */
const LEAST_FILL = 0.3;

export const aspectOf = ({ picture }: Line) => picture.height / picture.width;

/** `pageWidth` is the width in points at which the whole page would be drawn. */
export function tileOf(line: Line, box: Box, pageWidth: number, part = 0): Tile {
  return { line, part, box, width: box.w * pageWidth, height: box.h * pageWidth * aspectOf(line) };
}

/** From left to right, in parts that are as even as the barlines allow. */
export function cutAcross(line: Line, pageWidth: number, room: number): Tile[] {
  const { box, barlines } = line;
  const [widest, end] = [room / pageWidth, box.x + box.w];
  const tiles: Tile[] = [];
  const add = (from: number, to: number) =>
    tiles.push(tileOf(line, { ...box, x: from, w: to - from }, pageWidth, (from - box.x) / box.w));

  let x = box.x;
  while (end - x > widest + 1e-9) {
    const partsLeft = Math.ceil((end - x) / widest);
    const even = x + (end - x) / partsLeft;
    const usable = barlines.filter((at) => at - x >= widest * LEAST_FILL && at + PAST_BARLINE - x <= widest);
    const addsNoPart = usable.filter((at) => end - at + PAST_BARLINE <= widest * (partsLeft - 1));
    const [barline = usable.at(-1)] = addsNoPart.sort((a, b) => Math.abs(a - even) - Math.abs(b - even));
    const overlap = barline === undefined ? (widest * OVERLAP.across) / 2 : PAST_BARLINE;
    const cut = barline ?? Math.min(even + overlap, x + widest - overlap);
    add(x, cut + overlap);
    x = cut - overlap;
  }
  add(x, end);
  return tiles;
}

/** From top to bottom. The parts overlap so far that a system of up to half their height is whole in one of them. */
export function cutDown(line: Line, pageWidth: number, room: number): Tile[] {
  const { box } = line;
  const h = Math.min(box.h, room / (pageWidth * aspectOf(line)));
  const steps = Math.ceil((box.h - h) / (h * (1 - OVERLAP.down)) - 1e-9);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const above = steps > 0 ? ((box.h - h) * step) / steps : 0;
    return tileOf(line, { ...box, y: box.y + above, h }, pageWidth, above / box.h);
  });
}
