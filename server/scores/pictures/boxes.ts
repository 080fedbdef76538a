/** Shares out all the ink of a page among its systems. */
import { CELL, type Box } from './image';
import { MARGIN, type Band, type InkMap } from './inkMap';
import { spaceOf } from './staves';
import { bestOf, steps } from './statistics';
import type { System } from './systems';

/** In spaces from a system: words that reach past `far` are a part of their own, cut off between `near` and there. */
const APART = { near: 5, far: 14 };

/** The row of the gap that is furthest from ink, so that words and pedal signs stay with the nearer system. */
function emptiestRow({ musicRows }: InkMap, gap: Band): number {
  const [first, last] = [Math.floor(gap.top / CELL), Math.floor(gap.bottom / CELL)];
  if (last <= first) return (gap.top + gap.bottom) / 2;
  const candidates = steps(first, last);
  const crowding = (row: number) =>
    candidates.reduce((total, other) => total + Math.sqrt(musicRows[other] ?? 0) / (1 + Math.abs(other - row)) ** 2, 0);
  return (bestOf(candidates, (row) => -crowding(row)) + 0.5) * CELL;
}

/** Where two systems part. A sign across the cut is given whole to the nearer one, so the two may overlap. */
function part(map: InkMap, gap: Band, space: number): { upperEnd: number; lowerStart: number } {
  const cut = emptiestRow(map, gap);
  let [upperEnd, lowerStart] = [cut, cut];
  const cutsMusic = Boolean(map.musicRows[Math.floor(cut / CELL)]);
  for (const { top, bottom, left, right } of map.shapes) {
    if (top >= cut || bottom <= cut) continue;
    const joinsBoth = top <= gap.top && bottom >= gap.bottom;
    const isRuleInMargin = !cutsMusic && (joinsBoth || bottom - top > 4 * (right - left));
    if (isRuleInMargin) continue;
    if (joinsBoth) {
      upperEnd = Math.max(upperEnd, cut + 1.5 * space);
      lowerStart = Math.min(lowerStart, cut - 1.5 * space);
    } else if (top - gap.top < gap.bottom - bottom) upperEnd = Math.max(upperEnd, bottom);
    else lowerStart = Math.min(lowerStart, top);
  }
  return {
    upperEnd: Math.max(cut, Math.min(upperEnd, gap.bottom - space / 2)),
    lowerStart: Math.min(cut, Math.max(lowerStart, gap.top + space / 2)),
  };
}

const inkedRows = ({ rows }: InkMap, { top, bottom }: Band) =>
  steps(Math.floor(top / CELL), Math.ceil(bottom / CELL) - 1).filter((row) => rows[row]);

/** Drops the blank rows at both ends. */
function tighten(map: InkMap, { top, bottom }: Band): Band {
  const inked = inkedRows(map, { top, bottom });
  return {
    top: Math.max(top, (inked[0] ?? 0) * CELL - MARGIN),
    bottom: Math.min(bottom, ((inked.at(-1) ?? Infinity) + 1) * CELL + MARGIN),
  };
}

/** A band of the page for each system. Every row of `page` that has ink is in one. */
export function systemBands(map: InkMap, systems: System[], page: Box): Band[] {
  const partings = systems
    .slice(1)
    .map(({ top, staves }, index) =>
      part(map, { top: (systems[index] as System).bottom, bottom: top }, spaceOf(staves)),
    );
  return systems.map((_, index) =>
    tighten(map, {
      top: partings[index - 1]?.lowerStart ?? page.y,
      bottom: partings[index]?.upperEnd ?? page.y + page.height,
    }),
  );
}

/** Cuts a band at each run of blank rows that is taller than `gap`. */
function splitAtBlanks(map: InkMap, band: Band, gap: number): Band[] {
  const inked = inkedRows(map, band);
  const starts = inked.filter((row, index) => (row - (inked[index - 1] ?? -Infinity)) * CELL > gap);
  const cuts = starts.map((row, index) => (index === 0 ? band.top : row * CELL - MARGIN));
  return cuts.map((top, index) => tighten(map, { top, bottom: cuts[index + 1] ?? band.bottom }));
}

/** The band in pieces for a short screen: a heading, the music, a paragraph, a distant page number. */
export function partsOf(map: InkMap, { staves, top, bottom }: System, band: Band): Band[] {
  const space = spaceOf(staves);
  const [near, far] = [APART.near * space, APART.far * space];
  const above = top - band.top > far ? part(map, { top: top - far, bottom: top - near }, space) : undefined;
  const below = band.bottom - bottom > far ? part(map, { top: bottom + near, bottom: bottom + far }, space) : undefined;
  return [
    ...(above ? splitAtBlanks(map, { top: band.top, bottom: above.upperEnd }, far) : []),
    tighten(map, { top: above?.lowerStart ?? band.top, bottom: below?.upperEnd ?? band.bottom }),
    ...(below ? splitAtBlanks(map, { top: below.lowerStart, bottom: band.bottom }, far) : []),
  ];
}
