import type { Chord } from '../timeline/chords';
import type { Cursor, Entry } from '../timeline/cursor';

/**
 * The keys that are neither awaited nor wrong. When a chord was too early or too slow to count, the learner may
 * play it again or go straight on, and neither is a miss.
 */
export class Tolerance {
  /** The chords from the awaited one up to the one that the learner has got to, whether they counted or not. */
  private reached: Entry<Chord>[] = [];
  private readonly triedKeys = new Set<number>();
  /** The last finished chord, if it took more than one attempt: more of its keys may still come. */
  private retried?: Chord;
  private retrying = false;

  /** `ahead` stands at the awaited chord. */
  constructor(private readonly ahead: Cursor<Chord>) {
    this.reachNext();
  }

  allows(midi: number): boolean {
    const inReach = this.reached.some(({ item }) => item.keys.has(midi) || item.optional.has(midi));
    return inReach || (this.retried?.keys.has(midi) ?? false);
  }

  /** `isFirstAttempt` is false for an awaited key that came too early, or had come before. */
  struck(midi: number, isFirstAttempt: boolean): void {
    if (!isFirstAttempt || this.retried?.keys.has(midi)) this.retrying = true;
    const keys = this.ahead.peek()?.item.keys;
    if (!keys?.has(midi) || this.triedKeys.add(midi).size < keys.size) return;
    this.ahead.advance();
    this.reachNext();
  }

  finished({ item, atMs }: Entry<Chord>): void {
    this.retried = this.retrying ? item : undefined;
    this.retrying = false;
    this.reached = this.reached.filter((chord) => chord.atMs > atMs);
  }

  private reachNext(): void {
    const next = this.ahead.peek();
    this.triedKeys.clear();
    if (next) this.reached.push(next);
  }
}
