/** Separates ink from paper, whatever the paper's colour and light. Ink keeps its shade, so pencil stays grey. */
import { clamp } from '../../../src/lib/numbers';
import { applyCurve, blankPlane, CELL, histogramOf, quantile, type Plane } from './image';
import { findPaper } from './paper';
import type { ColourImage } from './source';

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
