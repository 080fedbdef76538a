/** How much of a score its preview holds. The server cuts by these rules, and a lesson carries progress over by them. */
import type { Measure } from './schema';

const PREVIEW_MEASURES = 8;

/** How many written measures a preview has. A pickup does not count. */
export const previewLength = (measures: readonly Pick<Measure, 'barOffset'>[]) =>
  Math.min(measures.length, PREVIEW_MEASURES + (measures[0]?.barOffset ? 1 : 0));

/** Repeats within the opening are taken, until its last measure is first played or the music leaves it. */
export function openingOrder(playOrder: number[], count: number): number[] {
  const end = playOrder.findIndex((number) => number >= count);
  return end < 0 ? playOrder : playOrder.slice(0, playOrder[end] === count ? end + 1 : end);
}
