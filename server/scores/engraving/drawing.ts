/** A page as a list of black graphics, from which both its picture and its PDF are drawn. */
import type { FontName } from './text/fonts';

export type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

export interface Shape {
  kind: 'shape';
  /** SVG path data. */
  path: string;
  strokeWidth: number;
  isFilled: boolean;
  isRound?: boolean;
  dashes?: number[];
}

/** A note head, clef or other glyph, whose outline is kept once for the whole score. */
export interface Sign {
  kind: 'sign';
  code: string;
  matrix: Matrix;
}

/** Text in one font and direction, from its baseline's left end. */
export interface TextRun {
  kind: 'text';
  text: string;
  font: FontName;
  size: number;
  x: number;
  y: number;
}

export type Graphic = Shape | Sign | TextRun;

/** Graphics that are scaled and placed together, such as a system. */
export interface Block {
  x: number;
  y: number;
  scale: number;
  /** Stored sheets hold them under this name. */
  marks: Graphic[];
}

export interface Drawing {
  /** The path of each sign, by code, in absolute M, L, C, Q and Z commands. */
  outlines: Record<string, string>;
  pages: Block[][];
}

export interface Extent {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function union(extents: Iterable<Extent>): Extent {
  const all = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { left, right, top, bottom } of extents) {
    all.left = Math.min(all.left, left);
    all.right = Math.max(all.right, right);
    all.top = Math.min(all.top, top);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

/** How far two extents reach into each other, across and down. Below 0, that is the gap between them. */
export const overlapX = (a: Extent, b: Extent) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Extent, b: Extent) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
