/** Stacks systems on pages. */
import { MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './page';
import type { System } from './system';

export interface PlacedSystem {
  system: System;
  /** Below 1 for a system that was engraved wider than the page, or is taller. */
  scale: number;
  y: number;
  height: number;
}

const ROOM = PAGE_HEIGHT - MARGIN.top - MARGIN.bottom;
/** Between the outermost marks of two systems. */
export const MIN_GAP = 200;
const MAX_GAP = 1_300;
/** On the last page, which may be far from full. */
const LAST_GAP = 700;

const heightOf = (systems: PlacedSystem[]) => systems.reduce((sum, { height }) => sum + height, 0);

export function layOutPages(systems: System[]): PlacedSystem[][] {
  const pages: PlacedSystem[][] = [];
  for (const system of systems) {
    const scale = Math.min(PAGE_WIDTH / system.width, ROOM / (system.bottom - system.top));
    const placed = { system, scale, y: 0, height: (system.bottom - system.top) * scale };
    const page = pages.at(-1);
    if (page && heightOf(page) + page.length * MIN_GAP + placed.height <= ROOM) page.push(placed);
    else pages.push([placed]);
  }
  for (const page of pages) {
    const spare = ROOM - heightOf(page) - (page.length - 1) * MIN_GAP;
    const gap = Math.min(page === pages.at(-1) ? LAST_GAP : MAX_GAP, MIN_GAP + spare / page.length);
    let y = MARGIN.top + (gap - MIN_GAP) / 2;
    for (const placed of page) {
      placed.y = y;
      y += placed.height + gap;
    }
  }
  return pages;
}

export function pageSvg(page: PlacedSystem[]): string {
  const glyphs = new Map(page.flatMap(({ system }) => [...system.glyphs]));
  const drawings = page.map(
    ({ system, scale, y }) =>
      `<g transform="translate(0 ${y - system.top * scale}) scale(${scale})">${system.drawing}</g>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}">` +
    `<defs>${[...glyphs.values()].join('')}</defs>${drawings.join('')}</svg>`
  );
}
