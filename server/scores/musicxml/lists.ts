import { firstIndex } from '../../../src/lib/numbers';

/** The index of the last item at or before `position` in a list sorted by position, or -1. */
export function lastAtOrBefore<T>(items: readonly T[], position: number, positionOf: (item: T) => number): number {
  return firstIndex(items, (item) => positionOf(item) > position) - 1;
}

export function groupBy<T>(items: readonly T[], keyOf: (item: T, index: number) => unknown): T[][] {
  return [...Map.groupBy(items, keyOf).values()];
}
