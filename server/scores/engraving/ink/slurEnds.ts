/** Where a slur that crosses staves is broken over systems, Verovio can draw a near-vertical stub. */
import { SPACE } from '../formats';
import type { Ink } from './ink';
import { extentOfPoints, numbersIn, pointsOf } from './paths';

const THICKNESS = SPACE / 3;

/** Lays such stubs flat, from the note that they belong to. */
export function flattenStubs(ink: Ink[], width: number): void {
  const firstHead = ink.reduce((x, { group, left }) => (group.kind === 'notehead' ? Math.min(x, left) : x), Infinity);
  for (const stub of ink) {
    const { mark, group } = stub;
    if (group.kind !== 'slur' || mark.kind !== 'shape') continue;
    const [left = 0, leftY = 0, , firstBend = 0, , secondBend = 0, right = 0, rightY = 0] = numbersIn(mark.path);
    const length = right - left;
    const y = left < firstHead ? rightY : right > width - SPACE ? leftY : undefined;
    if (y === undefined || Math.abs(rightY - leftY) < Math.max(length, 4 * SPACE)) continue;
    const bulge = Math.sign(firstBend + secondBend - leftY - rightY) * Math.min(SPACE, length / 4);
    const arch = (rise: number, from: number, to: number) =>
      `C${from + (to - from) / 4} ${y + rise} ${to - (to - from) / 4} ${y + rise} ${to} ${y}`;
    mark.path = `M${left} ${y}${arch(bulge, left, right)}${arch(bulge - Math.sign(bulge) * THICKNESS, right, left)}`;
    Object.assign(stub, extentOfPoints(pointsOf(mark.path), mark.strokeWidth));
  }
}
