/** Cuts a part of a page that is too wide or too tall for the screen. All lengths are fractions of the page. */
import type { Box } from '../score/schema';

/** Both sides of a cut show the barline. */
const PAST_BARLINE = 0.004;
/** Of a piece: what is shown twice where a cut has to go through a measure, or through a page of unknown systems. */
const OVERLAP = { across: 0.12, down: 0.5 };
/** Of the widest piece: a barline nearer to its start than this is no place to cut. */
const LEAST_FILL = 0.3;
const ROUNDING = 1e-9;

/** From left to right, in pieces that are as even as the barlines allow. */
export function cutAcross(box: Box, barlines: readonly number[], widest: number): Pick<Box, 'x' | 'w'>[] {
  const end = box.x + box.w;
  const pieces = [];
  let { x } = box;
  while (end - x > widest + ROUNDING) {
    const piecesLeft = Math.ceil((end - x) / widest);
    const even = x + (end - x) / piecesLeft;
    const usable = barlines.filter((at) => at - x >= widest * LEAST_FILL && at + PAST_BARLINE - x <= widest);
    const addsNoPiece = usable.filter((at) => end - at + PAST_BARLINE <= widest * (piecesLeft - 1));
    const [barline = usable.at(-1)] = addsNoPiece.sort((a, b) => Math.abs(a - even) - Math.abs(b - even));
    const overlap = barline === undefined ? (widest * OVERLAP.across) / 2 : PAST_BARLINE;
    const cut = Math.min(barline ?? even + overlap, x + widest - overlap, end - overlap);
    pieces.push({ x, w: cut + overlap - x });
    x = cut - overlap;
  }
  return [...pieces, { x, w: end - x }];
}

/** From top to bottom. The pieces overlap so far that a system of up to half their height is whole in one of them. */
export function cutDown(box: Box, tallest: number): Box[] {
  const h = Math.min(box.h, tallest);
  const steps = Math.ceil((box.h - h) / (h * (1 - OVERLAP.down)) - ROUNDING);
  return Array.from({ length: steps + 1 }, (_, step) => ({
    ...box,
    y: box.y + ((box.h - h) * step) / (steps || 1),
    h,
  }));
}
