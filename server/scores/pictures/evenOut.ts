/** Separates ink from paper, whatever the paper's colour and light. Ink keeps its shade, so pencil stays grey. */
import { clamp } from '../../../src/lib/numbers';
import { groupBy } from '../musicxml/lists';
import { blankPlane, CELL, quantile, regionsOf, shrink, type Plane } from './image';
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
    let [brightest, place] = [0, -Infinity];
    for (let x = 0; x < width; x++) {
      const last = Math.min(width - 1, x + reach);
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

function invert(plane: Plane): Plane {
  const { data } = plane;
  for (let index = 0; index < data.length; index++) data[index] = 255 - (data[index] as number);
  return plane;
}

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
function findPaper(grey: Plane, isMusic: boolean): { paper: Plane; darkest: number } {
  const cells = shrink(grey);
  const paper = invert(dilate(invert(dilate(cells, REACH)), REACH + 1));
  const histogram = new Uint32Array(256);
  for (const value of paper.data) (histogram[value] as number)++;
  const brightest = quantile(histogram, 0.9);
  const darkest = Math.max(1, brightest * DARKEST_PAPER);
  if (!isMusic) return { paper: { ...paper, data: paper.data.fill(Math.max(brightest, 160)) }, darkest };

  for (const { cells, left, top, right, bottom } of regionsOf(paper, (value) => value < darkest)) {
    const isAroundPage = left === 0 || top === 0 || right === paper.width || bottom === paper.height;
    if (!isAroundPage) for (const cell of cells) paper.data[cell] = brightest;
  }
  absorbBorders(cells, paper, darkest);
  return { paper, darkest };
}

/** Contrast is stored around this value, so that grain brighter than the paper can be measured too. */
const ZERO = 32;

function contrastOf(grey: Plane, isMusic: boolean): Plane {
  const { paper, darkest } = findPaper(grey, isMusic);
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
      for (const end = Math.min(rowEnd, index + CELL); index < end; index++)
        contrast[index] = table[level | (data[index] as number)] as number;
    }
  }
  return { width, height, data: contrast };
}

/** From contrast to ink: the paper's grain becomes nothing, and the darkest ink black. */
function toneCurve({ data }: Plane): Uint8Array {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < data.length; index += 7) (histogram[data[index] as number] as number)++;
  // Most of a page is paper, and ink cannot disturb the bright half of its grain.
  const paper = Math.min(quantile(histogram, 0.45), ZERO + 12);
  const grain = Math.max(0, paper - quantile(histogram, 0.14));
  const white = paper + clamp(3 * grain, LEAST_CONTRAST, 40);
  const black = Math.max(paper + PALEST_BLACK, quantile(histogram.fill(0, 0, white + 20), 0.8));
  return Uint8Array.from(histogram, (_, value) => 255 * clamp((value - white) / (black - white), 0, 1) ** 0.9);
}

/** A page that is not music may be a cover or a picture, whose broad shades are kept. */
export function evenOut(grey: Plane, isMusic: boolean): Plane {
  const ink = contrastOf(grey, isMusic);
  const curve = toneCurve(ink);
  const { data } = ink;
  for (let index = 0; index < data.length; index++) data[index] = curve[data[index] as number] as number;
  return ink;
}
