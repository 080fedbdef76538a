import { clamp } from '../numbers';

const NOTES_KEPT = 9;
const NOTES_TO_TRUST = 4;
/** A note that is further out is more likely the next key on a piano that is out the other way. */
const MOST_CENTS = 50;
/** A wrong guess would keep the right notes out, so it lapses when none has been heard for this long. */
const LAPSE_MS = 8000;

/** How far the piano is out of tune, by the last notes that were heard. */
export class Tuning {
  private notes: number[] = [];
  private lastMs = -Infinity;

  add(cents: number, atMs: number): void {
    if (Math.abs(cents) > MOST_CENTS) return;
    this.notes = [...this.notes, cents].slice(-NOTES_KEPT);
    this.lastMs = atMs;
  }

  at(nowMs: number): { cents: number; trust: number } {
    if (nowMs - this.lastMs > LAPSE_MS) this.notes = [];
    const sorted = [...this.notes].sort((a, b) => a - b);
    return { cents: sorted[sorted.length >> 1] ?? 0, trust: clamp((sorted.length - 1) / (NOTES_TO_TRUST - 1), 0, 1) };
  }
}
