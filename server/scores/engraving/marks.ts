/** Moves the words and dynamics that Verovio leaves off the page. */
import { union } from './drawing';
import { moveInk, type Group, type Ink } from './ink';

const TEXT_MARKS = ['dir', 'tempo', 'dynam', 'harm', 'reh', 'repeatMark', 'mNum'];
/** How far past the ends of the staff text may reach. */
const OVERHANG = { left: 280, right: 100 };

function markOf(group: Group | undefined): Group | undefined {
  return !group || TEXT_MARKS.includes(group.kind) ? group : markOf(group.parent);
}

/** Slides text back between the margins, and shrinks what is wider than they are apart. */
function keepOnPage(mark: Ink[], width: number): void {
  const { left, right, bottom } = union(mark);
  const [start, end] = [-OVERHANG.left, width + OVERHANG.right];
  if (left >= start && right <= end) return;
  const scale = Math.min(1, (end - start) / (right - left));
  const newLeft = Math.max(start, Math.min(left, end - (right - left) * scale));
  for (const ink of mark) moveInk(ink, newLeft - left * scale, bottom * (1 - scale), scale);
}

export function placeMarks(ink: Ink[], width: number): Ink[] {
  for (const [mark, parts] of Map.groupBy(ink, ({ group }) => markOf(group))) if (mark) keepOnPage(parts, width);
  return ink;
}
