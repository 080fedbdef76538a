import { modulo } from '../../numbers';
import { TIMESTAMP_PERIOD } from './packets';

/** A packet that seems later than this shows that the keyboard's clock has jumped. */
const MOST_DELAY_MS = 1000;
/** Lets the keyboard's clock run this much slower than ours. */
const DRIFT = 0.001;
/** A timestamp that has not moved in this long is not a clock's. Some keyboards always send zero. */
const STUCK_MS = 50;

/** Packets arrive in bursts. This gives their messages their own times back, taking the quickest packet as on time. */
export class SenderClock {
  private last?: { timestamp: number; arrivedMs: number; delayMs: number };

  /** How long before its packet arrived each of these timestamps was. */
  agesOf(timestamps: readonly number[], arrivedMs: number): number[] {
    const timestamp = timestamps.at(-1);
    if (timestamp === undefined) return [];
    const delayMs = this.delayOf(timestamp, arrivedMs);
    this.last = { timestamp, arrivedMs, delayMs };
    return timestamps.map((each) => delayMs + modulo(timestamp - each, TIMESTAMP_PERIOD));
  }

  private delayOf(timestamp: number, arrivedMs: number): number {
    const { last } = this;
    if (!last) return 0;
    const elapsedMs = arrivedMs - last.arrivedMs;
    if (timestamp === last.timestamp && last.delayMs + elapsedMs > STUCK_MS) return 0;
    const delayMs = modulo(last.delayMs + elapsedMs - (timestamp - last.timestamp), TIMESTAMP_PERIOD);
    // A packet quicker than any before wraps round to a large delay, and so becomes the new zero too.
    return delayMs > MOST_DELAY_MS ? 0 : Math.max(0, delayMs - DRIFT * elapsedMs);
  }
}
