export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The remainder that is never negative. */
export function modulo(value: number, period: number): number {
  return value - Math.floor(value / period) * period;
}

/** The index of the first item that passes, or the length. Items that pass must follow all that fail. */
export function firstIndex<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}
