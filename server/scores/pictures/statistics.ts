import type { Point } from './image';

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: number[]) => sum(values) / values.length;
export const median = (values: number[]) => Float64Array.from(values).sort()[values.length >> 1] ?? NaN;

/** From `from` up to and including `to`. */
export const steps = (from: number, to: number, step = 1) =>
  Array.from({ length: Math.floor((to - from) / step + 1e-6) + 1 }, (_, index) => from + index * step);

/** The first of the highest scoring. `items` must not be empty. */
export function bestOf<T>(items: T[], score: (item: T) => number): T {
  const scores = items.map(score);
  return items[scores.reduce((best, value, index) => (value > (scores[best] as number) ? index : best), 0)] as T;
}

/** Least squares: the line `y + slope * x`. */
export function fitLine(points: Point[]): { y: number; slope: number } {
  const [meanX, meanY] = [mean(points.map(({ x }) => x)), mean(points.map(({ y }) => y))];
  const spread = sum(points.map(({ x }) => (x - meanX) ** 2));
  const slope = spread && sum(points.map(({ x, y }) => (x - meanX) * (y - meanY))) / spread;
  return { y: meanY - slope * meanX, slope };
}
