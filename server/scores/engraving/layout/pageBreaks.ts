/** Stacks systems on pages. */
import { lineWidth, type Format } from '../formats';
import type { System } from '../ink/system';

export interface PlacedSystem {
  system: System;
  /** Its size, as a share of the normal one. */
  scale: number;
  y: number;
  height: number;
}

/** Between the outermost ink of two systems. */
export const MIN_GAP = 200;
/** Shares of the page's height. The last page may be far from full, and is spread less. */
const MAX_GAP = 0.078;
const LAST_GAP = 0.042;
/** How far a score's size is lowered to fill its pages, at the least and at the most. */
const FILLING = { step: 0.95, smallest: 0.82 };

const heightOf = (systems: PlacedSystem[]) => systems.reduce((sum, { height }) => sum + height + MIN_GAP, -MIN_GAP);

const topOf = (page: number, { margin }: Format) => (page === 0 ? margin.firstTop : margin.top);
const roomOn = (page: number, format: Format) => format.height - topOf(page, format) - format.margin.bottom;

/** `size` is the score's own. A system that is wider or taller than the page at that size is scaled down. */
export function stackSystems(systems: System[], size: number, format: Format): PlacedSystem[][] {
  const { most } = format.systemsPerPage;
  const fits = (page: PlacedSystem[], index: number) => page.length <= most && heightOf(page) <= roomOn(index, format);

  const pages: PlacedSystem[][] = [];
  for (const system of systems) {
    const tall = system.bottom - system.top;
    const scale = Math.min(size, lineWidth(format) / system.width, roomOn(pages.length, format) / tall);
    const placed = { system, scale, y: 0, height: tall * scale };
    const page = pages.at(-1);
    if (page && fits([...page, placed], pages.length - 1)) page.push(placed);
    else pages.push([placed]);
  }
  // If the last page would hold one system alone, another is moved to it from the page before.
  const [before, last] = pages.slice(-2);
  if (before?.length === most && last?.length === 1 && fits([...before.slice(-1), ...last], 1)) {
    last.unshift(...before.splice(-1));
  }

  pages.forEach((page, index) => {
    const widest = (index === pages.length - 1 ? LAST_GAP : MAX_GAP) * format.height;
    const gap = Math.min(widest, MIN_GAP + (roomOn(index, format) - heightOf(page)) / page.length);
    let y = topOf(index, format) + (gap - MIN_GAP) / 2;
    for (const placed of page) {
      placed.y = y;
      y += placed.height + gap;
    }
  });
  return pages;
}

/** The indices of pages with too few systems. The last one may be short, but should not hold one alone. */
export function shortPages(pages: PlacedSystem[][], { systemsPerPage: { least } }: Format): number[] {
  const needed = (index: number) => (index < pages.length - 1 ? least : Math.min(least, index + 1, 2));
  return pages.flatMap((page, index) => (page.length < needed(index) ? index : []));
}

/** The size at which the short pages would take one more system. Unchanged if at most one page in six is short. */
export function sizeToFill(pages: PlacedSystem[][], size: number, format: Format): number {
  const short = shortPages(pages, format);
  if (short.length * 6 <= pages.length || size <= FILLING.smallest) return size;
  const shares = short.map((index) => {
    const next = pages[index + 1]?.slice(0, 1) ?? [];
    return roomOn(index, format) / heightOf([...(pages[index] ?? []), ...next]);
  });
  // The new size changes the line breaks and so the heights, so shrink a little more than these need.
  return Math.max(FILLING.smallest, size * Math.min(FILLING.step, Math.min(...shares) * 0.98));
}
