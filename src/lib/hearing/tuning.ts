const NOTES_KEPT = 9;
const NOTES_TO_TRUST = 3;
/** A wrong guess would keep the right notes out, so it lapses when none has been heard for this long. */
const LAPSE_MS = 12_000;

/** How far the piano is out of tune, by the last notes that were heard. */
export class Tuning {
  private notes: number[] = [];
  private lastMs = -Infinity;

  add(cents: number, atMs: number): void {
    this.notes = [...this.notes, cents].slice(-NOTES_KEPT);
    this.lastMs = atMs;
  }

  at(nowMs: number): { cents: number; trust: number } {
    if (nowMs - this.lastMs > LAPSE_MS) this.notes = [];
    const sorted = [...this.notes].sort((a, b) => a - b);
    return { cents: sorted[sorted.length >> 1] ?? 0, trust: Math.min(1, sorted.length / NOTES_TO_TRUST) };
  }
}
