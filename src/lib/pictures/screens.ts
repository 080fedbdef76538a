/** Fills screens with a score made of pictures: whole pages on a tablet, and line after line otherwise. */
import { USUAL_NOTE_SIZE } from '../../constants/reading';
import { isSideways, type Size } from '../reading/format';
import type { Box } from '../score/schema';
import { aspectOf, lineBlocks, pageBlocks, pageFit, type Block, type Tile } from './blocks';
import type { Line } from './lines';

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

/** In points, around each column. */
const MARGIN = 4;
/** On a phone on its side, lines may shrink this far so that two fit. */
const LEAST_PAIR_SCALE = 0.82;
/** Between lines, as a share of their height. */
const WIDEST_GAP = 0.25;

const heightOf = (blocks: readonly Block[]) => blocks.reduce((sum, { height }) => sum + height, 0);
const roomIn = ({ width, height }: Size, columns: number): Size => ({
  width: Math.max(1, width / columns - 2 * MARGIN),
  height: Math.max(1, height - 2 * MARGIN),
});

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

/** For a block that goes on from the one above it on the page, the points that they share. */
function overlapOf(above: Block | undefined, below: Block | undefined): number | undefined {
  const [upper, lower] = [above?.tiles.at(-1), below?.tiles[0]];
  if (!upper || !lower || upper.line.page !== lower.line.page) return undefined;
  const shared = upper.box.y + upper.box.h - lower.box.y;
  const isAligned = upper.box.x === lower.box.x && upper.box.w === lower.box.w && upper.width === lower.width;
  return isAligned && shared >= 0 && upper.line !== lower.line ? (shared * lower.height) / lower.box.h : undefined;
}

/** Lines that touch on the page stay as printed, so that a slur which lies in both shows once. */
function slotsIn(blocks: readonly Block[], column: number, room: Size): Slot[] {
  const scale = Math.min(1, room.height / heightOf(blocks));
  const used = heightOf(blocks) * scale;
  const gap = Math.min(room.height - used, used * WIDEST_GAP) / blocks.length;
  const left = column * (room.width + 2 * MARGIN) + MARGIN;
  let y = MARGIN + gap / 2;
  return blocks.flatMap((block, index) => {
    const blockTop = y;
    const overlap = overlapOf(block, blocks[index + 1]);
    y += block.height * scale + (overlap === undefined ? gap : -overlap * scale);
    return block.tiles.map((tile) => {
      const [w, h] = [tile.width * scale, tile.height * scale];
      return { tile, column, drawn: { x: left + (room.width - w) / 2, y: blockTop + tile.top * scale, w, h } };
    });
  });
}

/** In written order. Every part of every line is on exactly one screen. */
export function layOutScreens(lines: readonly Line[], { size, isTablet, noteSize }: PictureFormat): Slot[][] {
  const zoom = noteSize / USUAL_NOTE_SIZE;
  const areUpright = lines.filter((line) => aspectOf(line) > 1).length * 2 >= lines.length;
  const usualColumns = isTablet && isSideways(size) && areUpright ? 2 : 1;
  const usualRoom = roomIn(size, usualColumns);
  const showsPages = isTablet && zoom <= 1;
  const columns = showsPages ? usualColumns : 1;
  const room = roomIn(size, columns);

  const blocks = showsPages
    ? pageBlocks(lines, room)
    : lines.flatMap((line) =>
        lineBlocks(line, room, isTablet ? pageFit(line, usualRoom) : room.width / line.box.w, zoom),
      );

  const screens: Slot[][] = [];
  packColumns(blocks, room, !isTablet && isSideways(size) && zoom === 1).forEach((column, index) => {
    (screens[Math.floor(index / columns)] ??= []).push(...slotsIn(column, index % columns, room));
  });
  return screens;
}
