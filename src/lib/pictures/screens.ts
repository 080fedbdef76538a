/** Fills screens with a score made of pictures: whole pages on a tablet, and line after line otherwise. */
import { USUAL_NOTE_SIZE } from '../../constants/reading';
import { isSideways, type Size } from '../reading/format';
import type { Box } from '../score/schema';
import type { Line } from './lines';
import { aspectOf, cutAcross, cutDown, tileOf, type Tile } from './tiles';

/** A tile, and where it is drawn: in points from the viewport's top left corner. */
export interface Slot {
  tile: Tile;
  column: number;
  drawn: Box;
}

export interface PictureFormat {
  size: Size;
  isTablet: boolean;
  noteSize: number;
}

/** Tiles that stay together, each `top` points down the block. */
interface Block extends Size {
  tiles: { tile: Tile; top: number }[];
}

/** In points, around each column. */
const MARGIN = 4;
/** Notes this much smaller than asked for are better than a system cut in two. */
const NEAR_ENOUGH = 0.9;
/** On a phone on its side, lines may shrink this far so that two fit. */
const LEAST_PAIR_SCALE = 0.82;
/** Between lines, as a share of their height. */
const WIDEST_GAP = 0.25;

const heightOf = (blocks: readonly Block[]) => blocks.reduce((sum, { height }) => sum + height, 0);
const pageFit = (line: Line, room: Size) => Math.min(room.width, room.height / aspectOf(line));
const roomIn = ({ width, height }: Size, columns: number): Size => ({
  width: Math.max(1, width / columns - 2 * MARGIN),
  height: Math.max(1, height - 2 * MARGIN),
});

/** Each page as one block. Its lines are widened to meet each other, so that they show all of it. */
function pageBlocks(lines: readonly Line[], room: Size): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const [before, after] = [lines[line.index - 1], lines[line.index + 1]];
    const width = pageFit(line, room);
    const height = width * aspectOf(line);
    const top = before?.page === line.page ? line.box.y : 0;
    const bottom = after?.page === line.page ? Math.max(line.box.y + line.box.h, after.box.y) : 1;
    if (before?.page !== line.page) blocks.push({ width, height, tiles: [] });
    blocks
      .at(-1)
      ?.tiles.push({ tile: tileOf(line, { x: 0, y: top, w: 1, h: bottom - top }, width), top: top * height });
  }
  return blocks;
}

/** `usualWidth` is the width of the line's page at 100%. */
function lineTiles(line: Line, room: Size, usualWidth: number, zoom: number): Tile[] {
  if (line.picture.isWhole) {
    // Nothing says where its staves are, so it grows only until it fills the width.
    const whole = pageFit(line, room);
    const width = zoom > 1 ? whole + (room.width - whole) * (zoom - 1) : Math.min(whole, usualWidth * zoom);
    return cutDown(line, width, room.height);
  }
  const [wanted, uncut] = [usualWidth * zoom, room.width / line.box.w];
  const tallest = room.height / (line.box.h * aspectOf(line));
  const width = Math.min(wanted, tallest);
  return cutAcross(line, width * NEAR_ENOUGH <= uncut ? Math.min(width, uncut) : width, room.width);
}

function packColumns(blocks: readonly Block[], room: Size, squeezesPairs: boolean): Block[][] {
  const columns: Block[][] = [];
  for (const block of blocks) {
    const column = columns.at(-1) ?? [];
    const joined = [...column, block];
    const isPair = squeezesPairs && joined.length === 2 && joined.every(({ height }) => height < room.height - 1);
    const fits = heightOf(joined) * (isPair ? LEAST_PAIR_SCALE : 1) <= room.height;
    if (column.length > 0 && fits) column.push(block);
    else columns.push([block]);
  }
  return columns;
}

function slotsIn(blocks: readonly Block[], column: number, room: Size): Slot[] {
  const scale = Math.min(1, room.height / heightOf(blocks));
  const used = heightOf(blocks) * scale;
  const gap = Math.min(room.height - used, used * WIDEST_GAP) / blocks.length;
  const left = column * (room.width + 2 * MARGIN) + MARGIN;
  let y = MARGIN + gap / 2;
  return blocks.flatMap((block) => {
    const blockTop = y;
    y += block.height * scale + gap;
    return block.tiles.map(({ tile, top }) => {
      const [w, h] = [tile.width * scale, tile.height * scale];
      return { tile, column, drawn: { x: left + (room.width - w) / 2, y: blockTop + top * scale, w, h } };
    });
  });
}

/** In written order. Every part of every line is on exactly one screen. */
export function layOutScreens(lines: readonly Line[], { size, isTablet, noteSize }: PictureFormat): Slot[][] {
  const zoom = noteSize / USUAL_NOTE_SIZE;
  const areUpright = lines.filter((line) => aspectOf(line) > 1).length * 2 >= lines.length;
  const usualRoom = roomIn(size, isTablet && isSideways(size) && areUpright ? 2 : 1);
  const showsPages = isTablet && zoom <= 1;
  const room = showsPages ? usualRoom : roomIn(size, 1);

  const blocks = showsPages
    ? pageBlocks(lines, room)
    : lines
        .flatMap((line) => lineTiles(line, room, isTablet ? pageFit(line, usualRoom) : room.width / line.box.w, zoom))
        .map((tile) => ({ width: tile.width, height: tile.height, tiles: [{ tile, top: 0 }] }));

  const perScreen = Math.round(size.width / (room.width + 2 * MARGIN)) || 1;
  const screens: Slot[][] = [];
  packColumns(blocks, room, !isTablet && isSideways(size) && zoom === 1).forEach((column, index) => {
    (screens[Math.floor(index / perScreen)] ??= []).push(...slotsIn(column, index % perScreen, room));
  });
  return screens;
}
