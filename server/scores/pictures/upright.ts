/** Tells a page from the same page upside down. */
import { valueAt, type Plane } from './image';
import { middleAt, type Staff } from './staves';
import { steps, sum } from './statistics';

/** The ink between the lines, from 0 to 1, in the three spaces that a clef would take at this end. */
function inkAtEnd(ink: Plane, staff: Staff, end: number, inwards: 1 | -1): number {
  const { space } = staff;
  const middle = middleAt(staff, end);
  const columns = steps(0.9 * space, 3.3 * space).map((offset) => {
    const values = steps(-2.5, 2.5).map((place) => valueAt(ink, end + inwards * offset, middle + place * space) / 255);
    return Math.min(1.5, sum(values)) / 1.5;
  });
  return sum(columns) / columns.length;
}

/** Above 0 for a staff that is the right way up: it starts with a clef, and ends with the room after its last note. */
export const uprightness = (ink: Plane, staff: Staff) =>
  inkAtEnd(ink, staff, staff.left, 1) - inkAtEnd(ink, staff, staff.right, -1);
