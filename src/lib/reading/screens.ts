/** Fills screens with tiles. */
import { firstIndex } from '../numbers';
import { sum, type Tile } from './tiles';
import type { Viewport } from './viewport';

/** A tile's place in the viewport's track, which runs through one column after another. In points. */
export interface Slot {
  tile: Tile;
  start: number;
  length: number;
}

/** Tolerance for comparing lengths. */
export const HAIR = 0.01;
/** Between systems, as a share of their height. */
const WIDEST_GAP = 0.4;
/** Measures in a line may be drawn this much wider than they are tall before it shows. */
const MOST_STRETCH = 1.12;

export const endOf = ({ start, length }: Slot) => start + length;
export const columnAt = ({ room }: Viewport, position: number) => Math.floor((position + HAIR) / room);

/** The tiles from `from` up to `until` that fit in `room`. */
function take({ tiles, isOneLine }: Viewport, from: number, until: number, room: number): Tile[] {
  const taken: Tile[] = [];
  let spare = room + HAIR;
  for (let index = from; index < until; index++) {
    const tile = tiles[index] as Tile;
    const { length, groupLength } = tile;
    // A system joins a line only whole. A page starts a new column, unless that would leave one system by itself.
    const startsAfresh = groupLength && (isOneLine ? taken.length > 0 && groupLength > spare : taken.length > 1);
    if (startsAfresh || length > spare) break;
    taken.push(tile);
    spare -= length;
  }
  return taken;
}

function endToEnd(tiles: Tile[], from: number, gap: number, lengthOf: (tile: Tile) => number): Slot[] {
  let end = from - gap;
  return tiles.map((tile) => {
    const slot = { tile, start: end + gap, length: lengthOf(tile) };
    end = endOf(slot);
    return slot;
  });
}

function alongLine(viewport: Viewport, tiles: Tile[], start: number, room: number): Slot[] {
  const fill = room / sum(tiles.map(({ length }) => length));
  const stretch = fill <= MOST_STRETCH ** 2 ? Math.min(fill, MOST_STRETCH) : 1;
  return endToEnd(tiles, start, 0, ({ length }) => Math.min(length * stretch, viewport.room / 2));
}

function downColumn(viewport: Viewport, tiles: Tile[], start: number, room: number): Slot[] {
  const used = sum(tiles.map(({ length }) => length));
  const gap = Math.min(room - used, used * WIDEST_GAP) / tiles.length;
  const slots = endToEnd(tiles, start + gap / 2, gap, ({ length }) => length);
  // The last system leaves room above it for the one that comes next.
  const last = slots.at(-1);
  const next = last && viewport.tiles[last.tile.index + 1];
  if (last && next && slots.length > 1 && viewport.columns === 1) last.start = Math.max(last.start, next.length);
  return slots;
}

/** Lays out tiles from index `from`, from `start` to the end of the track. */
export function fillScreen(viewport: Viewport, from: number, start = 0, until = viewport.tiles.length): Slot[] {
  const slots: Slot[] = [];
  for (let column = columnAt(viewport, start); column < viewport.columns; column++) {
    const top = Math.max(start, column * viewport.room);
    const room = (column + 1) * viewport.room - top;
    const tiles = take(viewport, from + slots.length, until, room);
    slots.push(...(viewport.isOneLine ? alongLine : downColumn)(viewport, tiles, top, room));
  }
  return slots;
}

const written = new WeakMap<Viewport, Slot[][]>();

/** The screens that turning by hand goes through. No tile is on two of them. */
export function screensOf(viewport: Viewport): Slot[][] {
  const known = written.get(viewport);
  if (known) return known;
  const screens: Slot[][] = [];
  for (let from = 0; from < viewport.tiles.length; from += screens.at(-1)?.length ?? 0) {
    screens.push(fillScreen(viewport, from));
  }
  written.set(viewport, screens);
  return screens;
}

export function screenWith(viewport: Viewport, { index }: Tile): Slot[] {
  const screens = screensOf(viewport);
  return screens[firstIndex(screens, ([first]) => !first || first.tile.index > index) - 1] ?? [];
}
