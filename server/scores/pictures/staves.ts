/** From crossings to staves. */
import { firstIndex } from '../../../src/lib/numbers';
import { SCAN_STEP, type Crossing } from './crossings';
import { valueAt, type Plane } from './image';
import { bestOf, fitLine, mean, median, steps } from './statistics';

/** A staff's middle line is `y + slope * x`. */
export interface StaffLine {
  y: number;
  slope: number;
  space: number;
  /** From left to right. */
  crossings: Crossing[];
}

export interface Staff extends StaffLine {
  left: number;
  right: number;
  /** The highest point of the top line and the lowest of the bottom line, as a page may curve. */
  top: number;
  bottom: number;
}

const DEGREE = Math.PI / 180;
/** The least length of clear staff, in spaces, that is taken for one. */
const LEAST_LENGTH = 5;

export const spaceOf = (items: { space: number }[]) => median(items.map(({ space }) => space));

/** How many crossings lie on each line of this slope. Lines are `bin` apart, from `start`. */
function countAlong(crossings: Crossing[], slope: number, bin: number) {
  let [start, end] = [Infinity, -Infinity];
  for (const { x, y } of crossings) {
    const height = y - slope * x;
    if (height < start) start = height;
    if (height > end) end = height;
  }
  const counts = new Float32Array(Math.floor((end - start) / bin) + 2);
  for (const { x, y } of crossings) {
    const place = (y - slope * x - start) / bin;
    const index = place | 0;
    (counts[index] as number) += 1 - (place - index);
    (counts[index + 1] as number) += place - index;
  }
  return { start, counts };
}

/** The angle at which most crossings line up, in radians, within 45° of level. */
export function findTilt(crossings: Crossing[]): number {
  const space = spaceOf(crossings);
  const sharpness = (angle: number) =>
    countAlong(crossings, Math.tan(angle), space / Math.cos(angle)).counts.reduce((sum, count) => sum + count ** 2, 0);
  return bestOf(steps(-45 * DEGREE, 45 * DEGREE, DEGREE / 2), sharpness);
}

/** Takes the fullest line again and again. `crossings` must be within a few degrees of level. */
export function findStaffLines(crossings: Crossing[]): StaffLine[] {
  const lines: StaffLine[] = [];
  const usual = spaceOf(crossings);
  let rest = crossings.filter(({ space }) => space > 0.55 * usual && space < 1.6 * usual);
  while (rest.length > 0) {
    const candidates = steps(-0.08, 0.08, 0.008).map((slope) => {
      const { start, counts } = countAlong(rest, slope, usual / 2);
      const peak = counts.indexOf(Math.max(...counts));
      return { slope, y: start + (peak * usual) / 2, count: counts[peak] as number };
    });
    const best = bestOf(candidates, ({ count }) => count);
    const near = (line: { y: number; slope: number }, reach: number) => (crossing: Crossing) =>
      Math.abs(crossing.y - line.y - line.slope * crossing.x) <= reach;
    const core = rest.filter(near(best, 0.6 * usual));
    if (core.length * SCAN_STEP < LEAST_LENGTH * usual) break;
    const line = fitLine(core);
    const space = spaceOf(core);
    const own = rest.filter(near(line, 2.5 * usual)).filter((crossing) => Math.abs(crossing.space / space - 1) < 0.15);
    const [isInStaff, isOnPeak] = [near(line, 5 * space), near(best, 0.6 * usual)];
    rest = rest.filter((crossing) => !isInStaff(crossing) && !isOnPeak(crossing));
    if (own.length * SCAN_STEP < LEAST_LENGTH * usual) continue;
    lines.push({ ...line, space, crossings: own.sort((a, b) => a.x - b.x) });
  }
  return lines;
}

/** The height of the middle line at `x`, from the crossings nearest to it. */
export function middleAt({ crossings }: StaffLine, x: number): number {
  const after = firstIndex(crossings, (crossing) => crossing.x >= x);
  const start = Math.max(0, Math.min(after - 4, crossings.length - 9));
  return median(crossings.slice(start, start + 9).map(({ y }) => y));
}

/** How many of the five lines have ink at `x`. */
function linesAt(ink: Plane, x: number, middle: number, space: number): number {
  const reach = Math.max(1, Math.round(space / 5));
  let count = 0;
  for (let line = -2; line <= 2; line++) {
    let darkest = 0;
    for (let y = -reach; y <= reach; y++) darkest = Math.max(darkest, valueAt(ink, x, middle + line * space + y));
    if (darkest > 25) count++;
  }
  return count;
}

/** Follows the lines outwards, through clefs and chords that hid them from the scan, and around a page's curve. */
function followToEnd(ink: Plane, from: number, line: StaffLine, direction: 1 | -1): number {
  const { space } = line;
  let middle = middleAt(line, from);
  let end = from;
  for (let x = from; Math.abs(x - end) < 0.6 * space; x += direction) {
    const onLines = (y: number) => [-2, -1, 0, 1, 2].reduce((sum, at) => sum + valueAt(ink, x, y + at * space), 0);
    middle += 0.15 * Math.sign(onLines(middle + 1) - onLines(middle - 1));
    if (linesAt(ink, x, middle, space) >= 4) end = x;
  }
  return end;
}

/** The staves of a straightened page, from top to bottom. */
export function findStaves(ink: Plane, crossings: Crossing[]): Staff[] {
  const staves = findStaffLines(crossings).map((line): Staff => {
    const { space } = line;
    // A stray crossing may lie in the words beside a staff, so the outermost are not trusted.
    const left = followToEnd(ink, (line.crossings[2] as Crossing).x, line, -1);
    const right = followToEnd(ink, (line.crossings.at(-3) as Crossing).x, line, 1);
    const heights = steps(left, right, 4 * space).map((x) => middleAt(line, x));
    return { ...line, left, right, top: Math.min(...heights) - 2 * space, bottom: Math.max(...heights) + 2 * space };
  });
  const isUnbroken = (staff: Staff) => {
    const counts = steps(staff.left, staff.right, staff.space).map((x) =>
      linesAt(ink, x, middleAt(staff, x), staff.space),
    );
    return staff.right - staff.left > 10 * staff.space && mean(counts.map((count) => Number(count >= 4))) > 0.6;
  };
  return staves.filter(isUnbroken).sort((a, b) => a.top - b.top);
}
