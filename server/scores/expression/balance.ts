/** Works out how far the tune must be brought out to be heard over the rest, from how the piano's notes die away. */
import { gainOf } from '../../../src/lib/audio/loudness';
import { trebleDb } from '../../../src/lib/audio/samples';
import { clamp, firstIndex } from '../../../src/lib/numbers';
import type { NoteEvent } from '../../../src/lib/score/schema';
import type { TimedBar } from '../musicxml/clock';
import type { Span } from './curve';

/**
 * In decibels: how much louder the tune should sound, and the limits of the contrast in touch that may get it there.
 */
const LEAD_DB = 5;
const CONTRAST_DB = { least: 2, most: 16 };
/** The contrast is averaged over this many measures on each side, so that it never jumps. */
const SMOOTHING_BARS = 3;
/** A note's decay, fitted to the piano's samples: a fast part, which is faster in the treble, and a weak slow part. */
const DECAY = { middleCMs: 330, halvesEveryKeys: 36, lingering: 0.03, lingeringMs: 2500, longestMs: 8000 };

function energyWithin({ midi, velocity, startMs, durMs, soundMs = durMs }: NoteEvent, { fromMs, toMs }: Span): number {
  const [from, to] = [Math.max(0, fromMs - startMs), Math.min(soundMs, toMs - startMs)];
  if (to <= from) return 0;
  const decayed = (ms: number) => ms * (Math.exp(-from / ms) - Math.exp(-to / ms));
  const promptMs = DECAY.middleCMs * 2 ** ((60 - midi) / DECAY.halvesEveryKeys);
  const power = gainOf(velocity) ** 2 * 10 ** (trebleDb(midi) / 10);
  return power * (decayed(promptMs) + DECAY.lingering * decayed(DECAY.lingeringMs));
}

/** Decibels between the tune's touch and the accompaniment's, by measure index. `events` go by start. */
export function contrastByBar(bars: TimedBar[], events: NoteEvent[], tune: Set<NoteEvent>): number[] {
  const needed = bars.map(({ startMs, durMs }) => {
    const reach = [startMs - DECAY.longestMs, startMs + durMs];
    const near = events.slice(...reach.map((ms) => firstIndex(events, (event) => event.startMs >= ms)));
    const sung = near.filter((event) => tune.has(event) && event.startMs + event.durMs > startMs);
    const span = {
      fromMs: Math.max(startMs, sung[0]?.startMs ?? Infinity),
      toMs: Math.min(
        startMs + durMs,
        sung.reduce((end, event) => Math.max(end, event.startMs + event.durMs), 0),
      ),
    };
    const energyOf = (inTune: boolean) =>
      near.reduce((sum, event) => sum + (tune.has(event) === inTune ? energyWithin(event, span) : 0), 0);
    const [own, others] = [energyOf(true), energyOf(false)];
    return own > 0 && others > 0
      ? clamp(LEAD_DB + 10 * Math.log10(others / own), CONTRAST_DB.least, CONTRAST_DB.most)
      : undefined;
  });

  const meanOf = (values: (number | undefined)[]) => {
    const known = values.filter((value) => value !== undefined);
    return known.length > 0 ? known.reduce((sum, value) => sum + value) / known.length : undefined;
  };
  const overall = meanOf(needed) ?? 0;
  return needed.map(
    (_, index) => meanOf(needed.slice(Math.max(0, index - SMOOTHING_BARS), index + SMOOTHING_BARS + 1)) ?? overall,
  );
}
