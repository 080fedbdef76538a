import { firstIndex } from '../numbers';
import { inLap, type Timeline } from './timeline';

interface Timed {
  atMs: number;
}

/** An item and its position, which in a loop includes the laps before it. */
export interface Entry<T> {
  item: T;
  atMs: number;
}

/** Walks a timeline's notes, ticks or chords in order, round and round in a loop. */
export class Cursor<T extends Timed> {
  private index: number;
  private lapMs: number;
  private readonly leadIn: T[];

  /** Starts with `leadIn`, whose times are positions, and goes on with the first item at or after `fromMs`. */
  constructor(
    private readonly timeline: Timeline,
    private readonly items: readonly T[],
    fromMs: number,
    leadIn: readonly T[] = [],
  ) {
    const ms = inLap(timeline, fromMs);
    this.lapMs = Math.round(fromMs - ms);
    this.index = firstIndex(items, (item) => item.atMs >= ms);
    this.leadIn = [...leadIn];
    this.wrap();
  }

  peek(): Entry<T> | undefined {
    const [early] = this.leadIn;
    if (early) return { item: early, atMs: early.atMs };
    const item = this.items[this.index];
    return item && { item, atMs: this.lapMs + item.atMs };
  }

  advance(): void {
    if (this.leadIn.shift()) return;
    this.index++;
    this.wrap();
  }

  /** Hands over each item for as long as its position passes. */
  take(passes: (atMs: number) => boolean, handle: (entry: Entry<T>) => void): void {
    for (let entry = this.peek(); entry && passes(entry.atMs); entry = this.peek()) {
      this.advance();
      handle(entry);
    }
  }

  private wrap(): void {
    if (!this.timeline.cyclic || this.index < this.items.length) return;
    this.index = 0;
    this.lapMs += this.timeline.durationMs;
  }
}
