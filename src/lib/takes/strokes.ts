/** A take's key events as notes. */
import { PEDAL, UNRELEASED_MS } from '../../constants/takes';
import { firstIndex } from '../numbers';
import type { KeyEvent } from './take';

export interface Span {
  atMs: number;
  endMs: number;
}

export interface Stroke extends Span {
  midi: number;
  velocity: number;
}

export interface Strokes {
  keys: Stroke[];
  /** While the sustain pedal was down. */
  pedals: Span[];
}

/** Each list is in order of time. Everything that went down comes up, and a key does before it is struck again. */
export function strokesOf(events: readonly KeyEvent[]): Strokes {
  const strokes: Strokes = { keys: [], pedals: [] };
  const held = new Map<number, Span>();
  const lastMs = events.at(-1)?.[0] ?? 0;
  for (const [atMs, midi, velocity] of events) {
    const before = held.get(midi);
    if (before && midi === PEDAL && velocity > 0) continue;
    if (before) before.endMs = velocity === 0 ? atMs : Math.min(atMs, before.endMs);
    held.delete(midi);
    if (velocity === 0) continue;
    const stroke = { midi, velocity, atMs, endMs: (midi === PEDAL ? lastMs : atMs) + UNRELEASED_MS };
    held.set(midi, stroke);
    (midi === PEDAL ? strokes.pedals : strokes.keys).push(stroke);
  }
  return strokes;
}

/** When a note's damper falls: at its release, or when the pedal that holds it comes up. */
export function dampedAt({ endMs }: Stroke, pedals: readonly Span[]): number {
  const pedal = pedals[firstIndex(pedals, (span) => span.endMs > endMs)];
  return pedal && pedal.atMs <= endMs ? pedal.endMs : endMs;
}
