/** Stacks systems on pages. */
import { lineWidth, type Format } from './formats';
import type { System } from './system';

export interface PlacedSystem {
  system: System;
  /** Its size, as a share of the normal one. */
  scale: number;
  y: number;
  height: number;
}

/** Between the outermost marks of two systems. */
export const MIN_GAP = 200;
/** Shares of the page's height. The last page may be far from full, and is spread less. */
const MAX_GAP = 0.078;
const LAST_GAP = 0.042;

const heightOf = (systems: PlacedSystem[]) => systems.reduce((sum, { height }) => sum + height + MIN_GAP, -MIN_GAP);

/** `size` is the score's own. A system that is wider or taller than the page at that size is scaled down. */
export function stackSystems(systems: System[], size: number, format: Format): PlacedSystem[][] {
  const { margin, systemsPerPage } = format;
  const topOf = (page: number) => (page === 0 ? margin.firstTop : margin.top);
  const roomOn = (page: number) => format.height - topOf(page) - margin.bottom;
  const fits = (page: PlacedSystem[], index: number) =>
    page.length <= systemsPerPage && heightOf(page) <= roomOn(index);

  const pages: PlacedSystem[][] = [];
  for (const system of systems) {
    const tall = system.bottom - system.top;
    const scale = Math.min(size, lineWidth(format) / system.width, roomOn(pages.length) / tall);
    const placed = { system, scale, y: 0, height: tall * scale };
    const page = pages.at(-1);
    if (page && fits([...page, placed], pages.length - 1)) page.push(placed);
    else pages.push([placed]);
  }
  // A full page gives a system to a last one that would hold only one.
  const [before, last] = pages.slice(-2);
  if (before?.length === systemsPerPage && last?.length === 1 && fits([...before.slice(-1), ...last], 1)) {
    last.unshift(...before.splice(-1));
  }

  pages.forEach((page, index) => {
    const widest = (index === pages.length - 1 ? LAST_GAP : MAX_GAP) * format.height;
    const gap = Math.min(widest, MIN_GAP + (roomOn(index) - heightOf(page)) / page.length);
    let y = topOf(index) + (gap - MIN_GAP) / 2;
    for (const placed of page) {
      placed.y = y;
      y += placed.height + gap;
    }
  });
  return pages;
}
