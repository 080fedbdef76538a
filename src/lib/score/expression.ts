/** Reads the expression that the server worked out. Free time is strict time bent by each measure's `rubato`. */
import { ORNAMENT_TOUCH } from '../../constants/piano';
import { firstIndex } from '../numbers';
import type { Measure, NoteEvent, Rubato, ScoreDocument } from './schema';

function interpolate(points: Rubato, ms: number, from: 0 | 1, to: 0 | 1): number {
  if (ms <= 0) return ms;
  const index = firstIndex(points, (point) => point[from] >= ms);
  const [before = [0, 0] as const, after] = [points[index - 1], points[index]];
  const slope = after ? (after[to] - before[to]) / (after[from] - before[from]) : 1;
  return before[to] + (ms - before[from]) * slope;
}

/** From strict to free milliseconds after the curve's start. Time outside the curve runs on unbent. */
export const toFreeMs = (rubato: Rubato, strictMs: number) => interpolate(rubato, strictMs, 0, 1);

export const toStrictMs = (rubato: Rubato, freeMs: number) => interpolate(rubato, freeMs, 1, 0);

function touched(event: NoteEvent): NoteEvent {
  return { ...event, velocity: event.touch ?? event.velocity, soundMs: event.touchMs ?? event.soundMs };
}

/** A note at its place in a roll, and the run that takes over from it. */
function freed(event: NoteEvent, measures: readonly Measure[]): NoteEvent[] {
  const { rollMs = 0, run = [], strictOnly, trackId, durMs, soundMs = durMs } = event;
  if (strictOnly) return [];
  if (rollMs === 0 && run.length === 0) return [event];
  const lengthAfterRoll = (ms: number) => Math.max(0, ms - rollMs);
  const own = {
    ...event,
    startMs: event.startMs + rollMs,
    durMs: lengthAfterRoll(durMs),
    soundMs: lengthAfterRoll(run[0]?.[1] ?? soundMs),
  };
  const velocity = Math.round(event.velocity * ORNAMENT_TOUCH);
  const added = run.flatMap(([midi, afterMs, length]): NoteEvent[] => {
    const startMs = event.startMs + afterMs;
    const measure = measures[firstIndex(measures, (other) => other.startMs + other.durMs > startMs)];
    if (!measure) return [];
    const beat = ((startMs - measure.startMs) / measure.durMs) * measure.quarters;
    return [{ trackId, midi, velocity, measure: measure.number, beat, startMs, durMs: length, kind: 'ornament' }];
  });
  return [own, ...added];
}

/**
 * The score with a pianist's touch. For free time it also gains its rolls, trills and glissandi.
 * All times stay strict, and may be fractions: the player bends them with `toFreeMs`.
 */
export function withExpression<T extends ScoreDocument>(score: T, isFreeTime: boolean): T {
  const measures = score.measures.map((measure) => ({
    ...measure,
    tiedOver: measure.tiedOver?.map((tie) => ({ ...tie, velocity: tie.touch ?? tie.velocity })),
  }));
  const events = score.events.map(touched);
  return { ...score, measures, events: isFreeTime ? events.flatMap((event) => freed(event, measures)) : events };
}
