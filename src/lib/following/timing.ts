/** When the next onset is due. Densities are per millisecond of the pianist's clock. */
import { clamp } from '../numbers';

/** A running estimate of the tempo. */
export interface Pace {
  /** The pianist's milliseconds to one of the score's. */
  ratio: number;
  /** How much recent playing it rests on. */
  basisMs: number;
}

export const UNKNOWN_PACE: Pace = { ratio: 1, basisMs: 0 };

/** Added to both sides before gaps are compared, as fingers are no more exact in short gaps than in long ones. */
const JITTER_MS = 60;
/** Of the logarithm of a gap over the expected gap. */
const SPREAD = 0.32;
const SPREAD_AT_FIRST = 0.6;
/** The tempo forgets what is about this old. */
const MEMORY_MS = 1500;
/** One gap counts as at most this many times longer or shorter than expected. */
const MOST_CHANGE = 2;
/** How much a surprising gap, which may start a new tempo, makes it forget. */
const SURPRISE = 2.5;
/** A long note says little about the tempo that follows it. */
const LONGEST_COUNTED_MS = 500;
const RATIOS = { least: 0.1, most: 12 };
const CHORD_SPREAD_MS = 30;
const ORNAMENT_GAP_MS = 90;
/** The share of an ornament's notes that may come at any time. */
const SLOW_ORNAMENTS = 0.05;
/** A silence becomes a stop between these lengths, and counts for little where the score asks for it. */
const STOP = { fromMs: 500, fullMs: 1500, share: 0.005, whenWritten: 0.03 };

/** For a gap of which nothing is known: even on a logarithmic scale. */
const anyGap = (ms: number) => 0.22 / (ms + JITTER_MS);

/** For the gap between two notes of one chord, which may be rolled or fumbled. */
const chordGap = (ms: number) => (1.9 * CHORD_SPREAD_MS ** 2) / (ms + CHORD_SPREAD_MS) ** 3 + 0.05 * anyGap(ms);

/** For the gap between two notes of an ornament, with those of the other hand among them. */
const ornamentGap = (ms: number) =>
  0.5 / ORNAMENT_GAP_MS / (1 + (ms / (1.5 * ORNAMENT_GAP_MS)) ** 4) + SLOW_ORNAMENTS * anyGap(ms);

/** For the silence of a pianist who stops, weighted by how often they do. The score asks for `dueMs` of it. */
function stopGap(ms: number, dueMs: number): number {
  const long = clamp((ms - STOP.fromMs) / (STOP.fullMs - STOP.fromMs), 0, 1);
  const unwritten = clamp((ms / (dueMs + JITTER_MS) - 1.5) / 1.5, STOP.whenWritten, 1);
  return STOP.share * anyGap(ms) * long * long * unwritten;
}

/** How well each cause explains the gap since the last onset, against `usual`, its density in any piano music. */
export function gapOdds(ms: number, dueMs: number) {
  const [chord, any] = [chordGap(ms), anyGap(ms)];
  const usual = 0.45 * chord + 0.55 * any;
  return {
    usual,
    chord: chord / usual,
    any: any / usual,
    ornament: ornamentGap(ms) / usual,
    stop: stopGap(ms, dueMs) / usual,
  };
}

export type GapOdds = ReturnType<typeof gapOdds>;

/** For the time from one chord to another that is written `gapMs` later: Student's t with 3 degrees of freedom. */
export function writtenGap(ms: number, gapMs: number, { ratio, basisMs }: Pace): number {
  const spread = SPREAD + (SPREAD_AT_FIRST * 100) / (100 + basisMs);
  const error = Math.log((ms + JITTER_MS) / (gapMs * ratio + JITTER_MS)) / spread;
  const tail = 1 + (error * error) / 3;
  return 0.3676 / (spread * tail * tail * (ms + JITTER_MS));
}

/** The estimate once a written `gapMs` has taken `ms`. */
export function paceAfter({ ratio, basisMs }: Pace, ms: number, gapMs: number): Pace {
  const expectedMs = gapMs * ratio;
  const change = basisMs < MEMORY_MS / 3 ? 2 * MOST_CHANGE : MOST_CHANGE;
  const takenMs = Math.min(Math.max(ms, expectedMs / change - JITTER_MS), expectedMs * change + JITTER_MS);
  const countedMs = Math.min(takenMs, LONGEST_COUNTED_MS);
  const surprise = Math.log((takenMs + JITTER_MS) / (expectedMs + JITTER_MS)) ** 2;
  const keptMs = (basisMs * MEMORY_MS) / (MEMORY_MS + countedMs) / (1 + SURPRISE * surprise) + JITTER_MS;
  const share = takenMs > 0 ? countedMs / takenMs : 1;
  const next = (keptMs + countedMs) / (keptMs / ratio + gapMs * share);
  return { ratio: Math.min(RATIOS.most, Math.max(RATIOS.least, next)), basisMs: keptMs - JITTER_MS + countedMs };
}
