/**
 * The score view: a score cut into tiles to suit the room on screen. Tiles are systems stacked in columns or,
 * where two systems do not fit, measures along one line. Either way they take places on a single track, and none is
 * longer than half of it, so the next one can always be shown beside the one being read.
 */
import { firstIndex } from '../numbers';
import type { Layout, ScoreDocument } from '../score/schema';
import type { Format, Size } from './format';
import { cutSystem, systemsOf, type SystemSlice, type Fragment } from './systems';

export interface Tile extends SystemSlice, Size {
  index: number;
  /** Its extent along the track, in points. */
  length: number;
  /** On the first tile of a page or system that should stay together, the length of the whole group. */
  groupLength?: number;
}

export interface Viewport {
  sheet: ScoreDocument;
  size: Size;
  /** Whether the track runs from left to right, and not down the columns. */
  isOneLine: boolean;
  columns: number;
  /** The length of one column, or of the line. */
  room: number;
  /** The width that a column's systems fill. */
  systemWidth: number;
  tiles: Tile[];
}

/** A tile, and which of its fragments. */
export interface Spot {
  tile: Tile;
  fragment: Fragment;
}

/** Music may shrink this far so that a page fits whole. */
const LEAST_PAGE_SCALE = 0.86;
/** Whole pages must fill this much of a column, or systems run on from page to page. Printed pages stay pages. */
const LEAST_PAGE_FILL: Record<Layout, number> = { page: 0, phone: 0.75 };
/** Most systems may shrink this far so that two fit. A phone's systems have too few measures to be read in one line. */
const LEAST_STACKED_SCALE: Record<Layout, number> = { page: 0.9, phone: 0.7 };

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function byPage(systems: readonly SystemSlice[]): SystemSlice[][] {
  const pages: SystemSlice[][] = [];
  for (const system of systems) (pages[system.page] ??= []).push(system);
  return pages.filter(Boolean);
}

/** `groups` stay together on screen. `page` is the size at which a page is drawn, unless a slice is too large. */
function tilesOf(groups: SystemSlice[][], page: Size, most: Size, lengthOf: (size: Size) => number): Tile[] {
  let index = 0;
  return groups.flatMap((group) => {
    const tiles = group.map((slice): Tile => {
      const [width, height] = [slice.box.w * page.width, slice.box.h * page.height];
      const shrink = Math.min(1, most.width / width, most.height / height);
      const size = { width: width * shrink, height: height * shrink };
      return { ...slice, ...size, index: index++, length: lengthOf(size) };
    });
    if (tiles[0]) tiles[0].groupLength = sum(tiles.map(({ length }) => length));
    return tiles;
  });
}

/** A page's size in points when its systems have the format's width. */
function pageSizeIn(
  { pageSize }: ScoreDocument,
  systems: SystemSlice[],
  width: number,
  { columns, scale }: Format,
): Size {
  const drawn = ((width / columns) * scale) / (systems[0]?.box.w ?? 1);
  return { width: drawn, height: (drawn * pageSize.height) / pageSize.width };
}

/** The height in points that most of a score's systems keep within, in a viewport of this width. */
export function systemHeight(sheet: ScoreDocument, width: number, format: Format): number {
  const systems = systemsOf(sheet.measures);
  const heights = systems.map(({ box }) => box.h).sort((a, b) => a - b);
  return (heights[Math.floor(heights.length * 0.75)] ?? 0) * pageSizeIn(sheet, systems, width, format).height;
}

export function layOutViewport(sheet: ScoreDocument, size: Size, format: Format): Viewport {
  const { layout, columns, scale } = format;
  const systems = systemsOf(sheet.measures);
  const columnWidth = size.width / columns;
  const page = pageSizeIn(sheet, systems, size.width, format);
  const tallest = (size.height * columns) / 2;

  if (columns === 1 && systemHeight(sheet, size.width, format) * LEAST_STACKED_SCALE[layout] > tallest) {
    const measures = systems.map((system) => cutSystem(system, 0));
    const most = { width: Infinity, height: size.height };
    const tiles = tilesOf(measures, page, most, ({ width }) => Math.min(width, size.width / 2));
    return { sheet, size, isOneLine: true, columns, room: size.width, systemWidth: size.width, tiles };
  }

  const pages = byPage(systems);
  const pageFill =
    (Math.max(...pages.map((onPage) => sum(onPage.map(({ box }) => box.h)))) * page.height) / size.height;
  const showsPages = scale <= 1 && pageFill >= LEAST_PAGE_FILL[layout] && pageFill * LEAST_PAGE_SCALE <= 1;
  const shrink = showsPages ? Math.min(1, 1 / pageFill) : 1;
  const lines = scale > 1 ? systems.flatMap((system) => cutSystem(system, columnWidth / page.width)) : systems;
  const most = { width: columnWidth, height: tallest };
  const shrunk = { width: page.width * shrink, height: page.height * shrink };
  const tiles = tilesOf(showsPages ? pages : [lines], shrunk, most, ({ height }) => height);
  const systemWidth = columnWidth * Math.min(1, scale * shrink);
  return { sheet, size, isOneLine: false, columns, room: size.height, systemWidth, tiles };
}

/** Where the music is `beat` quarter notes into a measure. */
export function spotAt({ tiles }: Viewport, number: number, beat = 0): Spot {
  const isLater = (fragment?: Fragment) =>
    !!fragment &&
    (fragment.measure.number > number || (fragment.measure.number === number && fragment.beat > Math.max(0, beat)));
  const lastReached = <T>(items: readonly T[], later: (item: T) => boolean) =>
    items[Math.max(0, firstIndex(items, later) - 1)] as T;
  const tile = lastReached(tiles, ({ fragments }) => isLater(fragments[0]));
  return { tile, fragment: lastReached(tile.fragments, isLater) };
}

/** A measure's spots in order, from the one at `beat` on. */
export function spotsOf(viewport: Viewport, number: number, beat = 0): Spot[] {
  const first = spotAt(viewport, number, beat);
  const later = first.fragment.measure.continuations?.filter((part) => part.beat > first.fragment.beat) ?? [];
  return [first, ...later.map((part) => spotAt(viewport, number, part.beat))];
}
