/** Gives slices of the page their sizes on screen. */
import type { ScoreDocument } from '../score/schema';
import type { Size } from './format';
import type { SystemSlice } from './systems';

export interface Tile extends SystemSlice, Size {
  index: number;
  /** Its extent along the track, in points. */
  length: number;
  /** On the first tile of a page or system that should stay together, the length of the whole group. */
  groupLength?: number;
}

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** A slice, and the width in points at which its whole page is drawn. */
export type Sized = SystemSlice & { pageWidth: number };

export const aspectOf = ({ pageSize }: ScoreDocument) => pageSize.height / pageSize.width;

/** Scales a slice down, if it must, to keep within `most`. */
export function sized(sheet: ScoreDocument, slice: SystemSlice, pageWidth: number, most: Size): Sized {
  const { w, h } = slice.box;
  return { ...slice, pageWidth: Math.min(pageWidth, most.width / w, most.height / h / aspectOf(sheet)) };
}

/** Each group stays together on screen. */
export function tilesOf(sheet: ScoreDocument, groups: Sized[][], lengthOf = ({ height }: Size) => height): Tile[] {
  let index = 0;
  return groups.flatMap((group) => {
    const tiles = group.map(({ pageWidth, ...slice }): Tile => {
      const size = { width: slice.box.w * pageWidth, height: slice.box.h * pageWidth * aspectOf(sheet) };
      return { ...slice, ...size, index: index++, length: lengthOf(size) };
    });
    if (tiles[0]) tiles[0].groupLength = sum(tiles.map(({ length }) => length));
    return tiles;
  });
}
