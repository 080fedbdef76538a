import { DEFAULT_METRONOME_VOLUME, ROUNDING_MS, SAME_TICK_MS, STALE_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import type { CountIn, Tick } from '../timeline/beats';
import { Cursor } from '../timeline/cursor';
import type { Timeline } from '../timeline/timeline';

/** What the metronome follows. */
export interface TickSource {
  readonly timeline: Timeline;
  readonly horizonMs: number;
  clockAt(positionMs: number): number;
}

/** Schedules the ticks of a timeline. It keeps count while off, so it can be switched on at any moment. */
export class Metronome {
  volume = DEFAULT_METRONOME_VOLUME;
  /** Sounds count-ins even while off. */
  alwaysCountsIn = false;

  private on = false;
  private cursor?: Cursor<Tick>;
  private pending: { voice: Voice; clockMs: number }[] = [];

  constructor(
    private readonly output: AudioOutput,
    private readonly source: TickSource,
  ) {}

  get enabled(): boolean {
    return this.on;
  }

  set enabled(on: boolean) {
    if (this.on && !on) this.cancelPending();
    this.on = on;
  }

  start(fromMs: number, countIn: CountIn): void {
    const { timeline } = this.source;
    this.cancelPending();
    this.cursor = new Cursor(timeline, timeline.ticks, fromMs - ROUNDING_MS, countIn.ticks);
  }

  stop(): void {
    this.cancelPending();
    this.cursor = undefined;
  }

  /** The tick on a held note still sounds, as it is the one that the player is aiming at. */
  pump(): void {
    const now = this.output.now();
    const { horizonMs } = this.source;
    this.pending = this.pending.filter((tick) => tick.clockMs > now - SAME_TICK_MS);
    this.cursor?.take(
      (atMs) => atMs <= horizonMs + ROUNDING_MS,
      ({ item, atMs }) => {
        const dueMs = this.source.clockAt(atMs);
        const sounds = this.on || (this.alwaysCountsIn && item.counts);
        if (!sounds || dueMs < now - STALE_MS) return;
        const clockMs = Math.max(now, dueMs);
        // A count that starts afresh must not double a tick that has just sounded.
        if (this.pending.some((tick) => clockMs - tick.clockMs < SAME_TICK_MS)) return;
        this.pending.push({ voice: this.output.tick(item.accent, this.volume, clockMs), clockMs });
      },
    );
  }

  private cancelPending(): void {
    const now = this.output.now();
    for (const tick of this.pending) if (tick.clockMs > now) tick.voice.release(now);
    this.pending = this.pending.filter((tick) => tick.clockMs <= now);
  }
}
