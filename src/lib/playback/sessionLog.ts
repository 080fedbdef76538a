import type { Clock } from '../audio/output';
import type { Tally } from './scorecard';
import { modeOf, type Mode, type Settings } from './settings';
import type { Hands } from './timeline';

/** One unbroken stretch of practice, in one mode and with one choice of hands. */
export interface PracticeSession extends Tally {
  mode: Mode;
  hands: Hands;
  /** The latest tempo, to the whole percent. */
  tempoPct: number;
  durationMs: number;
}

type Running = Tally & { startMs: number };

/** Keeps the figures of the session that is running. */
export class SessionLog {
  private running?: Running;

  constructor(private readonly clock: Clock) {}

  start(settings: Settings): PracticeSession {
    this.running = { startMs: this.clock.now(), hits: 0, misses: 0 };
    return this.describe(this.running, settings);
  }

  count({ hits, misses }: Tally): void {
    if (!this.running) return;
    this.running.hits += hits;
    this.running.misses += misses;
  }

  stop(): void {
    this.running = undefined;
  }

  read(settings: Settings): PracticeSession | undefined {
    return this.running && this.describe(this.running, settings);
  }

  private describe({ startMs, ...tally }: Running, settings: Settings): PracticeSession {
    const durationMs = Math.round(this.clock.now() - startMs);
    return {
      mode: modeOf(settings),
      hands: settings.hands,
      tempoPct: Math.round(settings.tempoPct),
      durationMs,
      ...tally,
    };
  }
}
