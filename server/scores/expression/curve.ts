/**
 * Builds the rubato curve, which maps strict (written) time to free (played) time. Times are milliseconds in written
 * order.
 */
import { firstIndex } from '../../../src/lib/numbers';
import { toFreeMs, toStrictMs } from '../../../src/lib/score/expression';
import type { Rubato } from '../../../src/lib/score/schema';
import type { WrittenMeasure } from '../musicxml/measures';

export interface Span {
  fromMs: number;
  toMs: number;
}

/** A stretch of music at this many times its strict tempo. */
export interface Pace extends Span {
  speed: number;
}

/** Time added within a span where no note begins. */
export interface Pause extends Span {
  addMs: number;
  /** The note that it lengthens. What a rit. has already added to that note counts. */
  held?: Span;
}

/** Spans may overlap, and their effects then multiply. */
function integrate(paces: Pace[]): Rubato {
  const turns = paces
    .flatMap(({ fromMs, toMs, speed }) => [
      { ms: fromMs, factor: 1 / speed },
      { ms: toMs, factor: speed },
    ])
    .sort((a, b) => a.ms - b.ms);
  const curve: Rubato = [];
  let stretch = 1;
  for (const { ms, factor } of turns) {
    const [strictMs, freeMs] = curve.at(-1) ?? [0, 0];
    if (ms > strictMs) curve.push([ms, freeMs + (ms - strictMs) * stretch]);
    stretch *= factor;
  }
  return curve;
}

export const freeLength = (curve: Rubato, { fromMs, toMs }: Span) => toFreeMs(curve, toMs) - toFreeMs(curve, fromMs);

export function curveOf(paces: Pace[], pauses: Pause[]): Rubato {
  const paced = integrate(paces);
  const holds = pauses.map(({ held, addMs, ...span }): Pace => {
    const gainedMs = held ? freeLength(paced, held) - (held.toMs - held.fromMs) : 0;
    const lengthMs = freeLength(paced, span);
    return { ...span, speed: lengthMs / (lengthMs + Math.max(0, addMs - gainedMs)) };
  });
  return integrate([...paces, ...holds]);
}

/** A measure's part of the curve in whole milliseconds, unless it is strict. */
export function cutCurve(curve: Rubato, { startMs, durMs }: WrittenMeasure): Rubato | undefined {
  const inside = curve.slice(
    firstIndex(curve, ([ms]) => ms > startMs),
    firstIndex(curve, ([ms]) => ms >= startMs + durMs),
  );
  const pointAt = (ms: number): Rubato[number] => [
    ms,
    Math.round(freeLength(curve, { fromMs: startMs, toMs: startMs + ms })),
  ];
  const points = [...inside.map(([ms]) => Math.round(ms - startMs)), durMs]
    .map(pointAt)
    .filter((point, index, all) => point.every((ms, side) => ms > 0 && ms < (all[index + 1]?.[side] ?? Infinity)));
  return points.some(([strictMs, freeMs]) => strictMs !== freeMs) ? points : undefined;
}

export function joinCurves(measures: WrittenMeasure[]): Rubato {
  const curve: Rubato = [];
  for (const { startMs, durMs, rubato = [[durMs, durMs] as const] } of measures) {
    const freeStartMs = curve.at(-1)?.[1] ?? 0;
    if (durMs > 0) for (const [strictMs, freeMs] of rubato) curve.push([startMs + strictMs, freeStartMs + freeMs]);
  }
  return curve;
}

/**
 * The strict time after `startMs` at which `freeMs` have passed. Rounded to 0.1 ms, as a fermata magnifies any error.
 */
export function strictAfter(curve: Rubato, startMs: number, freeMs: number): number {
  return Math.round((toStrictMs(curve, toFreeMs(curve, startMs) + freeMs) - startMs) * 10) / 10;
}
