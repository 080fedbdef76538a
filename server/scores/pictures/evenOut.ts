/** Separates ink from paper, whatever the paper's colour and light. Ink keeps its shade, so pencil stays grey. */
import { clamp } from '../../../src/lib/numbers';
import { groupBy } from '../musicxml/lists';
import { blankPlane, CELL, histogramOf, quantile, regionsOf, shrink, type Plane } from './image';
import type { ColourImage } from './source';
import { steps } from './statistics';

/** In cells. What is dark over less than twice this is ink, and what is wider is shadow. */
const REACH = 7;
/** Paper darker than this share of the brightest is no shadow: it is a black shape, or the desk. */
const DARKEST_PAPER = 0.4;
/** Contrast with the paper, of 255, that counts as ink even on a page with no grain. */
const LEAST_CONTRAST = 7;
/** Contrast is stretched until the darkest ink is black, but no further than this would be. */
const PALEST_BLACK = 90;
/** A page is artwork if this share of it is darker than this share of its white. */
const ARTWORK = { share: 0.35, brightness: 0.6 };
/** 16 levels of ink look as smooth as 256, in far fewer bytes. */
export const INK_STEP = 17;

/** Red weighs less than it does to the eye, so that red pencil stays dark. */
export function toGrey({ data, width, height, channels }: ColourImage): Plane {
  const grey = blankPlane(width, height);
  const target = grey.data;
  for (let index = 0, at = 0; index < target.length; index++, at += channels) {
    target[index] = ((data[at] as number) + 2 * (data[at + 1] as number) + (data[at + 2] as number)) >> 2;
  }
  return grey;
}

/** The maximum along each row, transposed, so that two calls cover a square. */
function spreadRows({ data, width, height }: Plane, reach: number): Plane {
  const result = blankPlane(height, width);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    let [brightest, place] = [0, -1 - reach];
    for (let x = 0; x < width; x++) {
      const last = x + reach < width ? x + reach : width - 1;
      // The window is searched anew only when its brightest has left it.
      const isStale = place < x - reach;
      if (isStale) brightest = 0;
      for (let at = isStale ? Math.max(0, x - reach) : last; at <= last; at++) {
        const value = row[at] as number;
        if (value < brightest) continue;
        brightest = value;
        place = at;
      }
      result.data[x * height + y] = brightest;
    }
  }
  return result;
}

const dilate = (plane: Plane, reach: number) => spreadRows(spreadRows(plane, reach), reach);

function applyCurve(plane: Plane, curve: Uint8Array): Plane {
  const { data } = plane;
  for (let index = 0; index < data.length; index++) data[index] = curve[data[index] as number] as number;
  return plane;
}

const INVERTED = Uint8Array.from({ length: 256 }, (_, value) => 255 - value);
const invert = (plane: Plane) => applyCurve(plane, INVERTED);

/** In cells. No note or beam lies along this much of a picture's border. */
const LEAST_BORDER = 40;

/** Takes a dark strip along the picture's border for paper. It is the desk or the scanner, too narrow to pass as shadow. */
function absorbBorders({ data: cells, width, height }: Plane, { data: paper }: Plane, darkest: number): void {
  const sides = [
    { start: 0, length: width, along: 1, inwards: width },
    { start: (height - 1) * width, length: width, along: 1, inwards: -width },
    { start: 0, length: height, along: width, inwards: 1 },
    { start: width - 1, length: height, along: width, inwards: -1 },
  ];
  const isDark = (cell: number) => (cells[cell] ?? 255) < darkest;
  for (const { start, length, along, inwards } of sides) {
    const darkPlaces = steps(0, length - 1).filter((place) => isDark(start + place * along));
    for (const run of groupBy(darkPlaces, (place, index) => place - index)) {
      if (run.length < LEAST_BORDER) continue;
      for (const first of run.map((place) => start + place * along)) {
        const depth = steps(1, 2 * REACH + 2).find((step) => !isDark(first + step * inwards)) ?? -1;
        for (let step = 0; step <= depth; step++) paper[first + step * inwards] = 0;
      }
    }
  }
}

/**
 * The paper's brightness in each cell: a morphological closing, which keeps a shadow's edge sharp. It erodes one cell
 * further than it dilates, so that no line is left along that edge.
 */
function findPaper(grey: Plane): { paper: Plane; darkest: number } {
  const cells = shrink(grey);
  const paper = invert(dilate(invert(dilate(cells, REACH)), REACH + 1));
  const brightest = quantile(histogramOf(paper), 0.9);
  const darkest = Math.max(1, brightest * DARKEST_PAPER);
  for (const { cells, left, top, right, bottom } of regionsOf(paper, (value) => value < darkest)) {
    const isAroundPage = left === 0 || top === 0 || right === paper.width || bottom === paper.height;
    if (!isAroundPage) for (const cell of cells) paper.data[cell] = brightest;
  }
  absorbBorders(cells, paper, darkest);
  return { paper, darkest };
}

/** Contrast is stored around this value, so that grain brighter than the paper can be measured too. */
const ZERO = 32;

function contrastOf(grey: Plane): Plane {
  const { paper, darkest } = findPaper(grey);
  const { data, width, height } = grey;
  const contrast = new Uint8Array(width * height);
  const table = new Uint8ClampedArray(256 * 256);
  for (let level = 0; level < 256; level++) {
    const gain = 255 / Math.max(level, darkest);
    for (let value = 0; value < 256; value++) table[(level << 8) | value] = ZERO + (level - value) * gain;
  }
  const levels = paper.data;
  for (let y = 0, index = 0; y < height; y++) {
    for (let cell = Math.floor(y / CELL) * paper.width, rowEnd = index + width; index < rowEnd; cell++) {
      const level = (levels[cell] as number) << 8;
      for (const end = index + CELL; index < end && index < rowEnd; index++)
        contrast[index] = table[level | (data[index] as number)] as number;
    }
  }
  return { width, height, data: contrast };
}

/** From contrast to ink: the paper's grain becomes nothing, and the darkest ink black. */
function toneCurve(contrast: Plane): Uint8Array {
  const histogram = histogramOf(contrast);
  // Most of a page is paper, and ink cannot disturb the bright half of its grain.
  const paper = Math.min(quantile(histogram, 0.45), ZERO + 12);
  const grain = Math.max(0, paper - quantile(histogram, 0.14));
  const white = paper + clamp(3 * grain, LEAST_CONTRAST, 40);
  const black = Math.max(paper + PALEST_BLACK, quantile(histogram.fill(0, 0, white + 20), 0.8));
  return Uint8Array.from(histogram, (_, value) => 255 * clamp((value - white) / (black - white), 0, 1) ** 0.9);
}

export function evenOut(grey: Plane): Plane {
  const contrast = contrastOf(grey);
  return applyCurve(contrast, toneCurve(contrast));
}

/** A picture, or pale words on a dark ground, with its broad shades kept. Undefined for a page that is mostly paper. */
export function asArtwork(grey: Plane): Plane | undefined {
  const histogram = histogramOf(grey);
  const white = Math.max(1, quantile(histogram, 0.998));
  if (quantile(histogram, ARTWORK.share) > ARTWORK.brightness * white) return undefined;
  const curve = Uint8Array.from(histogram, (_, value) => 255 * Math.max(0, 1 - value / white));
  return applyCurve({ ...grey, data: grey.data.slice() }, curve);
}
