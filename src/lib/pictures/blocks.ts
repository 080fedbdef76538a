/** Sizes a score's lines for a column. A line is cut and never shrunk for its width, so larger notes stay larger. */
import type { Size } from '../reading/format';
import type { Box } from '../score/schema';
import { cutAcross, cutDown } from './cuts';
import type { Line } from './lines';

/** A part of a line, with its size and its place down its block in points. */
export interface Tile extends Size {
  line: Line;
  /** Roughly the share of the line that earlier tiles hold. */
  part: number;
  endsLine: boolean;
  /** In fractions of the page. */
  box: Box;
  top: number;
}

/** Tiles that stay together on screen. */
export interface Block extends Size {
  tiles: Tile[];
}

/** Notes this much smaller than asked for are better than a system cut in two. */
const NEAR_ENOUGH = 0.9;
/** A system may shrink this far so that its title or text stays on its screen. */
const LEAST_SCALE_WITH_TEXT = 0.8;

export const aspectOf = ({ picture }: Line) => picture.height / picture.width;

/** The width at which the line's whole page fits. */
export const pageFit = (line: Line, room: Size) => Math.min(room.width, room.height / aspectOf(line));

const sizeOf = (line: Line, box: Box, pageWidth: number): Size => ({
  width: box.w * pageWidth,
  height: box.h * pageWidth * aspectOf(line),
});

/** Each page as one block. Its lines are widened to meet each other, so that they show all of it. */
export function pageBlocks(lines: readonly Line[], room: Size): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const [before, after] = [lines[line.index - 1], lines[line.index + 1]];
    const width = pageFit(line, room);
    const height = width * aspectOf(line);
    const y = before?.page === line.page ? line.box.y : 0;
    const bottom = after?.page === line.page ? Math.max(line.box.y + line.box.h, after.box.y) : 1;
    const box = { x: 0, y, w: 1, h: bottom - y };
    if (before?.page !== line.page) blocks.push({ width, height, tiles: [] });
    blocks.at(-1)?.tiles.push({ line, box, part: 0, endsLine: true, top: y * height, ...sizeOf(line, box, width) });
  }
  return blocks;
}

/** Boxes that go one under the other, and the width at which their page is drawn. */
interface Stack {
  boxes: Box[];
  pageWidth: number;
}

/** Nothing says where its staves are, so it grows only until it fills the width. */
function wholePageStacks(line: Line, room: Size, usualWidth: number, zoom: number): Stack[] {
  const whole = pageFit(line, room);
  const pageWidth = zoom > 1 ? whole + (room.width - whole) * (zoom - 1) : Math.min(whole, usualWidth * zoom);
  return cutDown(line.box, room.height / (pageWidth * aspectOf(line))).map((box) => ({ boxes: [box], pageWidth }));
}

function systemStacks(line: Line, room: Size, usualWidth: number, zoom: number): Stack[] {
  const widestFor = (boxes: readonly Box[]) => room.height / aspectOf(line) / boxes.reduce((sum, { h }) => sum + h, 0);
  const staysTogether = widestFor(line.parts) >= usualWidth * LEAST_SCALE_WITH_TEXT;
  return (staysTogether ? [line.parts] : line.parts.map((box) => [box])).flatMap((boxes) => {
    const [wanted, uncut] = [Math.min(usualWidth * zoom, widestFor(boxes)), room.width / line.box.w];
    const pageWidth = wanted * NEAR_ENOUGH <= uncut ? Math.min(wanted, uncut) : wanted;
    return cutAcross(line.box, line.barlines, room.width / pageWidth).map((across) => ({
      boxes: boxes.map((box) => ({ ...box, ...across })),
      pageWidth,
    }));
  });
}

/** `usualWidth` is the width of the line's page at a `zoom` of 1. */
export function lineBlocks(line: Line, room: Size, usualWidth: number, zoom: number): Block[] {
  const stacks = (line.picture.isWhole ? wholePageStacks : systemStacks)(line, room, usualWidth, zoom);
  const count = stacks.flatMap(({ boxes }) => boxes).length;
  let made = 0;
  return stacks.map(({ boxes, pageWidth }) => {
    const block: Block = { width: 0, height: 0, tiles: [] };
    for (const box of boxes) {
      const size = sizeOf(line, box, pageWidth);
      block.tiles.push({ line, box, part: made / count, endsLine: ++made === count, top: block.height, ...size });
      block.width = size.width;
      block.height += size.height;
    }
    return block;
  });
}
