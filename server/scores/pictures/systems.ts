/** Groups staves into systems by what joins them: the line or brace at their left, and barlines. */
import { valueAt, type Plane } from './image';
import { middleAt, spaceOf, type Staff } from './staves';
import { bestOf, mean } from './statistics';

export interface System {
  staves: Staff[];
  /** Its top and bottom lines. */
  top: number;
  bottom: number;
  /** The x of each barline between the system's two ends. */
  barlines: number[];
}

const INKED = 40;

/** The share of the rows from `top` to `bottom` that have ink between `left` and `right`. */
function coverage(ink: Plane, left: number, right: number, top: number, bottom: number): number {
  let [rows, inked] = [0, 0];
  for (let y = top; y <= bottom; y++, rows++) {
    let x = left;
    while (x <= right && valueAt(ink, x, y) < INKED) x++;
    if (x <= right) inked++;
  }
  return rows && inked / rows;
}

/** The x of each straight line from the top of `upper` to the bottom of `lower`. */
function linesThrough(ink: Plane, upper: Staff, lower: Staff): number[] {
  const { space } = upper;
  const reach = Math.max(1, Math.round(space / 7));
  const between = (upper.bottom + lower.top) / 2;
  const lines: number[][] = [];
  for (let x = Math.max(upper.left, lower.left) - space; x < Math.min(upper.right, lower.right) + space; x++) {
    if (coverage(ink, x - reach, x + reach, between - 2, between + 2) < 0.5) continue;
    const [top, bottom] = [middleAt(upper, x) - 2 * space, middleAt(lower, x) + 2 * lower.space];
    if (coverage(ink, x - reach, x + reach, top, bottom) < 0.95) continue;
    const last = lines.at(-1);
    if (last && x - (last.at(-1) as number) < 1.5 * space) last.push(x);
    else lines.push([x]);
  }
  return lines.map(mean);
}

/** From 0 to 1: how much of the gap between two staves is bridged at their left end. */
function bridge(ink: Plane, upper: Staff, lower: Staff): number {
  const { space } = upper;
  const bridgeAt = (x: number) => {
    const [top, bottom] = [middleAt(upper, x) + 2.3 * space, middleAt(lower, x) - 2.3 * lower.space];
    return coverage(ink, x - 2 * space, x + 0.7 * space, top, bottom);
  };
  return Math.max(bridgeAt(upper.left), bridgeAt(lower.left));
}

/** Whether a frame, or a book's fold, runs down past all the staves where their own line would be. */
function isFramed(ink: Plane, staves: Staff[]): boolean {
  const [first, last] = [staves[0], staves.at(-1)];
  if (!first || !last) return false;
  const { space, left } = last;
  const isCovered = (top: number) => coverage(ink, left - 2 * space, left + space, top, top + 3 * space) > 0.96;
  return isCovered(first.top - 4 * space) && isCovered(last.bottom + space);
}

const lengthOf = ({ left, right }: Staff) => right - left;

export function findSystems(ink: Plane, staves: Staff[]): System[] {
  const hasFrame = isFramed(ink, staves);
  const gaps = staves.slice(1).map((lower, index) => {
    const upper = staves[index] as Staff;
    const lines = linesThrough(ink, upper, lower);
    const bridged = hasFrame ? 0 : bridge(ink, upper, lower);
    return { lines, bridged, size: lower.top - upper.bottom, isJoined: bridged > 0.96 || lines.length >= 2 };
  });

  // A staff left alone among systems has a worn line at its left, or is an ossia.
  const usualSpace = spaceOf(staves);
  const longest = Math.max(...staves.map(lengthOf));
  staves.forEach((staff, index) => {
    const beside = [gaps[index - 1], gaps[index]].filter((gap) => gap !== undefined);
    if (beside.length === 0 || beside.some(({ isJoined }) => isJoined)) return;
    const [firmest, nearest] = [bestOf(beside, ({ bridged }) => bridged), bestOf(beside, ({ size }) => -size)];
    const isOssia = staff.space < 0.88 * usualSpace || (lengthOf(staff) < longest / 2 && nearest.size < 6 * usualSpace);
    if (firmest.bridged > (firmest.lines.length > 0 ? 0.4 : 0.7)) firmest.isJoined = true;
    else if (isOssia && gaps.some(({ isJoined }) => isJoined)) nearest.isJoined = true;
  });

  const systems: System[] = [];
  staves.forEach((staff, index) => {
    const gap = gaps[index - 1];
    if (!gap?.isJoined) return systems.push({ staves: [staff], top: staff.top, bottom: staff.bottom, barlines: [] });
    const system = systems.at(-1) as System;
    const inner = gap.lines.filter((x) => x > staff.left + 4 * staff.space && x < staff.right - 4 * staff.space);
    system.staves.push(staff);
    system.bottom = staff.bottom;
    if (inner.length > system.barlines.length) system.barlines = inner;
  });
  return systems;
}
