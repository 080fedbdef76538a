/**
 * The score view: a score cut into tiles to suit the room on screen. Tiles are systems stacked in columns or,
 * where two systems do not fit, measures along one line. Either way they take places on a single track, and none is
 * longer than half of it, so the next one can always be shown beside the one being read.
 */
import { LEAST_SIDEWAYS_WIDTH, USUAL_SPACE } from '../../constants/reading';
import { firstIndex } from '../numbers';
import type { Layout, ScoreDocument } from '../score/schema';
import { atUsualSize, isShortPiece, zoomed, type Format, type Size } from './format';
import { linesOf } from './lines';
import { measuresOf, systemsOf, type SystemSlice, type Fragment } from './systems';
import { aspectOf, sized, sum, tilesOf, type Sized, type Tile } from './tiles';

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
/** Measures in a line may be drawn this much narrower than they are tall before it shows. */
export const LEAST_STRETCH = 0.8;
/** In staff spaces. Notes grow no further than leaves a line this long, for its clef, its key and some music. */
const SHORTEST_LINE = 26;
/** A room this many times as wide as it is high takes two large lines side by side. */
const WIDE_ROOM = 1.6;
/** A short piece takes the first of these at which it shows whole. */
const SHORT_PIECE_ZOOMS = [1.75, 1.65, 1.55, 1.45, 1.35, 1.25];

/** A score's systems, in the room that there is for them. */
interface Setting {
  sheet: ScoreDocument;
  systems: SystemSlice[];
  size: Size;
}

const pageWidthOf = (systems: SystemSlice[], width: number, { columns, scale }: Format) =>
  ((width / columns) * scale) / (systems[0]?.box.w ?? 1);

/** The height in points that most of a score's systems keep within. */
function usualHeight(sheet: ScoreDocument, systems: SystemSlice[], width: number, format: Format): number {
  const heights = systems.map(({ box }) => box.h).sort((a, b) => a - b);
  return (heights[Math.floor(heights.length * 0.75)] ?? 0) * pageWidthOf(systems, width, format) * aspectOf(sheet);
}

/** The room that one system needs. Upright, more of it for larger notes could stack two at a smaller size. */
export function systemHeight(sheet: ScoreDocument, width: number, format: Format): number {
  const isUsual = width < LEAST_SIDEWAYS_WIDTH && format.zoom > 1;
  return usualHeight(sheet, systemsOf(sheet.measures), width, isUsual ? atUsualSize(format) : format);
}

/** Above 1, two systems do not fit above each other. */
const excessHeight = ({ sheet, systems, size }: Setting, format: Format) =>
  (usualHeight(sheet, systems, size.width, format) * LEAST_STACKED_SCALE[format.layout]) / (size.height / 2);

const fitsOnlyOne = (setting: Setting, format: Format) => format.columns === 1 && excessHeight(setting, format) > 1;

function inOneLine({ sheet, systems, size }: Setting, format: Format): Viewport {
  const pageWidth = pageWidthOf(systems, size.width, format);
  const most = { width: Infinity, height: size.height };
  const groups = systems.map((system) => measuresOf(system).map((slice) => sized(sheet, slice, pageWidth, most)));
  const tiles = tilesOf(sheet, groups, ({ width }) => Math.min(width, size.width / 2));
  return { sheet, size, isOneLine: true, columns: 1, room: size.width, systemWidth: size.width, tiles };
}

function inColumns({ sheet, size }: Setting, columns: number, groups: Sized[][]): Viewport {
  const tiles = tilesOf(sheet, groups);
  const systemWidth = tiles.reduce((widest, { width }) => Math.max(widest, width), 0);
  return { sheet, size, isOneLine: false, columns, room: size.height, systemWidth, tiles };
}

const mostIn = ({ width, height }: Size, columns: number) => ({
  width: width / columns,
  height: (height * columns) / 2,
});

function inSystems(setting: Setting, format: Format): Viewport {
  const { sheet, systems, size } = setting;
  const { layout, columns } = format;
  const pageWidth = pageWidthOf(systems, size.width, format);
  const pages: SystemSlice[][] = [];
  for (const system of systems) (pages[system.page] ??= []).push(system);
  const tallestPage = Math.max(...pages.flatMap((page) => sum(page.map(({ box }) => box.h))));
  const pageFill = (tallestPage * pageWidth * aspectOf(sheet)) / size.height;
  const showsPages = pageFill >= LEAST_PAGE_FILL[layout] && pageFill * LEAST_PAGE_SCALE <= 1;
  const shrink = showsPages ? Math.min(1, 1 / pageFill) : 1;

  // At the usual size a measure may have only half of one line, and a smaller size must not show it larger.
  const widestMeasure = fitsOnlyOne(setting, atUsualSize(format)) ? size.width / 2 / LEAST_STRETCH : Infinity;
  const fit = (system: SystemSlice) => {
    const limit = widestMeasure / Math.max(...measuresOf(system).map(({ box }) => box.w));
    return sized(sheet, system, Math.min(pageWidth * shrink, limit), mostIn(size, columns));
  };
  const groups = (showsPages ? pages.filter(Boolean) : [systems]).map((group) => group.map(fit));
  return inColumns(setting, columns, groups);
}

/** Every limit here is the same at each note size, so a larger size never shows a measure smaller. */
function sizedLines({ sheet, size }: Setting, system: SystemSlice, wanted: number, columns: number): Sized[] {
  const most = mostIn(size, columns);
  const space = (system.fragments[0]?.space ?? USUAL_SPACE[sheet.layout]) * aspectOf(sheet);
  const largest = Math.min(wanted, most.width / SHORTEST_LINE / space);
  const { pageWidth } = sized(sheet, system, largest, { ...most, width: Infinity });
  return linesOf(system, most.width / pageWidth, space).map((line) => sized(sheet, line, pageWidth, most));
}

function inLines(setting: Setting, format: Format, columns: number): Viewport {
  const { systems, size } = setting;
  const wanted = pageWidthOf(systems, size.width, format);
  return inColumns(setting, columns, [systems.flatMap((system) => sizedLines(setting, system, wanted, columns))]);
}

/** Whether no line is smaller in two columns than it last was in one. A run of grace notes cannot be cut, and may be. */
function suitsTwoColumns(setting: Setting, format: Format): boolean {
  const { systems, size } = setting;
  const lastInOne = pageWidthOf(systems, size.width, format) / excessHeight(setting, format);
  const sizesOf = (system: SystemSlice, columns: number) =>
    sizedLines(setting, system, lastInOne, columns).map(({ pageWidth }) => pageWidth);
  return systems.every((system) => Math.min(...sizesOf(system, 2)) >= Math.max(...sizesOf(system, 1)) - 1);
}

/** Takes over from one line of measures. What cannot be cut keeps the height that it had there, and is drawn narrower. */
function sideBySide(setting: Setting, format: Format): Viewport {
  const { sheet, systems, size } = setting;
  const usual = pageWidthOf(systems, size.width, atUsualSize(format));
  const viewport = inLines(setting, format, 2);
  for (const tile of viewport.tiles) {
    const pageWidth = Math.min(usual, size.width / 2 / LEAST_STRETCH / (tile.box.w - (tile.header?.w ?? 0)));
    const height = Math.min(size.height, tile.box.h * pageWidth * aspectOf(sheet));
    tile.height = tile.length = Math.max(tile.height, height);
  }
  return viewport;
}

function layOut(setting: Setting, format: Format): Viewport {
  if (format.zoom <= 1) return (fitsOnlyOne(setting, format) ? inOneLine : inSystems)(setting, format);
  const { systems, size } = setting;
  // An older engraving does not say where a measure may be cut, so half of the width could be too little.
  const hasBreaks = systems[0]?.fragments[0]?.staves !== undefined;
  if (fitsOnlyOne(setting, atUsualSize(format))) return (hasBreaks ? sideBySide : inOneLine)(setting, format);
  const isWide = hasBreaks && size.width > WIDE_ROOM * size.height;
  const takesTwo = isWide && fitsOnlyOne(setting, format) && suitsTwoColumns(setting, format);
  return inLines(setting, format, takesTwo ? 2 : format.columns);
}

function showsWhole({ isOneLine, columns, room, tiles }: Viewport): boolean {
  return !isOneLine && tiles.length <= columns * Math.floor(room / Math.max(...tiles.map(({ length }) => length)));
}

export function layOutViewport(sheet: ScoreDocument, size: Size, format: Format): Viewport {
  const setting = { sheet, systems: systemsOf(sheet.measures), size };
  if (!format.isTablet || !isShortPiece(sheet)) return layOut(setting, format);

  const inOneColumn = (base: Format) => ({ ...base, columns: 1 });
  const enlargements = [
    ...(format.columns > 1 ? [inOneColumn] : []),
    ...SHORT_PIECE_ZOOMS.map((by) => (base: Format) => zoomed(base, by)),
  ];
  const enlarge = enlargements.find((each) => {
    const viewport = layOut(setting, each(atUsualSize(format)));
    const isCutBlind = viewport.tiles.some(({ header }) => header?.staves.length === 0);
    return showsWhole(viewport) && !isCutBlind;
  });
  return layOut(setting, enlarge?.(format) ?? format);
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
  const spot = spotAt(viewport, number, beat);
  const { endBeat } = spot.fragment;
  return endBeat === undefined ? [spot] : [spot, ...spotsOf(viewport, number, endBeat)];
}
