/** Verovio puts a second voice's rest beyond the first voice's notes, however far outside the staff those are. */
import { overlapX, overlapY, union } from '../drawing';
import { SPACE } from '../formats';
import { moveInk, within, type Ink } from './ink';

/** From the staff. A rest that is nearer is left where it is. */
const FAR = SPACE;

/** Moves such a rest to the middle of its staff, or as near to that as there is room. */
export function gatherRests(ink: Ink[]): void {
  const staffLines = ink.filter(({ group }) => group.kind === 'staff');
  for (const [rest, parts] of Map.groupBy(ink, ({ group }) => within(group, 'rest'))) {
    // One with a ledger line or a beam belongs where it is.
    if (!rest || within(rest, 'beam') || parts.some(({ mark }) => mark.kind === 'shape' && !mark.isFilled)) continue;
    const extent = union(parts);
    if (staffLines.some((line) => overlapY(extent, line) > -FAR)) continue;
    const staff = union(staffLines.filter(({ group }) => group === within(rest, 'staff')));
    const others = ink.filter(
      (other) => other.group.kind !== 'staff' && !parts.includes(other) && overlapX(extent, other) > 0,
    );
    const spaces = Math.round((staff.top + staff.bottom - extent.top - extent.bottom) / 2 / SPACE);
    for (let step = spaces; Math.abs(step) > 1; step -= Math.sign(spaces)) {
      const there = { ...extent, top: extent.top + step * SPACE, bottom: extent.bottom + step * SPACE };
      if (others.some((other) => overlapY(there, other) > -SPACE / 4)) continue;
      for (const part of parts) moveInk(part, 0, step * SPACE);
      break;
    }
  }
}
