/** Slowing down and hurrying: where words ask for it, and at the very end. */
import { clamp } from '../../../src/lib/numbers';
import { barLength, closesSection } from '../musicxml/bars';
import type { TimedBar } from '../musicxml/clock';
import { byMoment, type Direction } from '../musicxml/directions';
import { lastAtOrBefore } from '../musicxml/lists';
import { SAME_MOMENT } from '../musicxml/placement';
import { readTempoWords } from '../musicxml/tempoWords';
import type { Pace, Span } from './curve';
import type { Music } from './music';

/**
 * A rit. or accel. lasts to a tempo mark or section's end within this many measures; twice as many for "poco a poco".
 */
const REACH_BARS = 4;
const SPEED = { least: 0.5, most: 1.5 };
const STEP_MS = 250;
const MAX_STEPS = 32;
/** The last notes before the final one slow down over this long, to this speed. */
const CLOSING = { ms: 2500, speed: 0.78 };

function ramp({ fromMs, toMs }: Span, from: number, to: number): Pace[] {
  const steps = toMs > fromMs ? clamp(Math.round((toMs - fromMs) / STEP_MS), 1, MAX_STEPS) : 0;
  const msAt = (step: number) => Math.round(fromMs + ((toMs - fromMs) * step) / steps);
  return Array.from({ length: steps }, (_, step) => ({
    fromMs: msAt(step),
    toMs: msAt(step + 1),
    speed: from + ((to - from) * (step + 1)) / steps,
  }));
}

/** Where the strict tempo changes, and by how many times. */
function tempoSteps(bars: TimedBar[]) {
  const tempos = bars.flatMap(({ start, tempos }) => tempos.map(({ beat, bpm }) => ({ position: start + beat, bpm })));
  return tempos
    .map(({ position, bpm }, index) => ({ position, ratio: bpm / (tempos[index - 1]?.bpm ?? bpm) }))
    .filter(({ ratio }) => ratio !== 1);
}

/** Files often spell a fermata or a last slowing out in tempo numbers. */
export function slowsWithin(bars: TimedBar[]): (from: number, to: number, ratio: number) => boolean {
  const steps = tempoSteps(bars);
  return (from, to, ratio) => {
    const [first = 0, end] = [from, to].map(
      (place) => lastAtOrBefore(steps, place - SAME_MOMENT, (step) => step.position) + 1,
    );
    return steps.slice(first, end).some((step) => step.ratio < ratio);
  };
}

const hasDashes = ({ marks }: Direction, type: string) =>
  marks.some(({ name, attributes }) => name === 'dashes' && attributes.type === type);

export function gradualChanges({ clock: { bars, msAt }, directions }: Music): Pace[] {
  const marks = byMoment(directions)
    .map((moment) => ({
      moment,
      position: moment[0].position,
      said: moment.flatMap(({ words }) => readTempoWords(words)),
    }))
    .filter(({ said }) => said.length > 0);
  const steps = tempoSteps(bars);
  const sectionEnds = bars
    .filter((bar) => closesSection(bar) || bar === bars.at(-1))
    .map((bar) => bar.start + bar.quarters);
  const dashEnds = directions.filter((direction) => hasDashes(direction, 'stop')).map(({ position }) => position);
  const paces: Pace[] = [];

  marks.forEach(({ moment, position, said }, index) => {
    const factor = said.find((word) => word.kind === 'gradual')?.factor;
    const bar = bars[lastAtOrBefore(bars, position + SAME_MOMENT, ({ start }) => start)];
    if (!factor || !bar) return;
    const after = (places: number[]) => places.find((place) => place > position + SAME_MOMENT) ?? Infinity;
    const length = barLength(bar.metres[0]);
    const isLong = moment.some(({ words }) => /poco a poco|al fine|peu à peu|gradual/i.test(words));
    const dashed = moment.some((direction) => hasDashes(direction, 'start')) ? after(dashEnds) : Infinity;
    const reach = dashed < Infinity ? dashed : position + REACH_BARS * length * (isLong ? 2 : 1);

    const step = steps.find((other) => other.position > position - (said.length > 1 ? -1 : 1) * SAME_MOMENT);
    const limit = Math.min(marks[index + 1]?.position ?? Infinity, after(sectionEnds));
    const isSpelledOut = step && step.position < Math.min(limit, reach) - SAME_MOMENT && step.ratio < 1 === factor < 1;
    if (isSpelledOut) return;
    const goal = Math.min(limit, dashed, after(steps.map((other) => other.position)));
    // With no tempo mark or section's end that near, it lasts to a barline at least half a measure away.
    const barEnd = bar.start + bar.quarters;
    const own = isLong ? reach : barEnd + (barEnd - position < length / 2 ? length : 0);
    const span = { fromMs: msAt(position), toMs: msAt(goal <= reach + SAME_MOMENT ? goal : own) };

    const last = paces.at(-1);
    const from = last?.toMs === span.fromMs && said.every(({ kind }) => kind === 'gradual') ? last.speed : 1;
    paces.push(...ramp(span, from, clamp(from < 1 === factor < 1 ? from * factor : factor, SPEED.least, SPEED.most)));
  });
  return paces;
}

/** A closing ritardando over the two measures that are played last, unless the score already slows down there. */
export function closingEase({ clock: { bars }, strikes, playOrder }: Music, gradual: Pace[]): Pace[] {
  const [last, before] = [-1, -2].map((step) => bars[(playOrder.at(step) ?? 0) - 1]);
  if (!last) return [];
  const endMs = last.startMs + last.durMs;
  const finalMs = strikes.findLast(({ chain }) => chain.notes[0].bar.index === last.index)?.event.startMs ?? 0;
  const closeMs = Math.max(last.startMs, finalMs);
  const isSlowed = gradual.some(({ fromMs, toMs, speed }) => speed < 1 && fromMs <= closeMs && toMs >= closeMs);
  if (isSlowed || slowsWithin(bars)(last.start - (before?.quarters ?? 0), last.start + last.quarters, 1)) return [];

  // The measure before may be written elsewhere, as before a second ending.
  const leadMs = before && before !== last ? clamp(CLOSING.ms - (closeMs - last.startMs), 0, before.durMs) : 0;
  const ownMs = Math.min(CLOSING.ms, closeMs - last.startMs);
  const atBarline = 1 + (CLOSING.speed - 1) * (leadMs / (leadMs + ownMs || 1));
  const beforeEndMs = before ? before.startMs + before.durMs : 0;
  return [
    ...ramp({ fromMs: beforeEndMs - leadMs, toMs: beforeEndMs }, 1, atBarline),
    ...ramp({ fromMs: closeMs - ownMs, toMs: closeMs }, atBarline, CLOSING.speed),
    { fromMs: closeMs, toMs: endMs, speed: CLOSING.speed },
  ];
}
