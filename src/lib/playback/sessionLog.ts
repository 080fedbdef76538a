import type { Clock } from '../audio/output';
import type { Tally } from '../practice/scorecard';
import { modeOf, type Mode, type Settings } from './settings';
import type { Hands } from '../timeline/timeline';

/** One unbroken stretch of practice, in one mode and with one choice of hands. */
export interface PracticeSession extends Tally {
  mode: Mode;
  hands: Hands;
  /** The latest tempo, to the whole percent. */
  tempoPct: number;
  durationMs: number;
}

export interface SessionEvents {
  sessionStart: PracticeSession;
  sessionEnd: PracticeSession;
}

/** Keeps the figures of the session that is running, and tells of its start and end. */
export class SessionLog {
  private running?: Tally & { startMs: number };

  constructor(
    private readonly clock: Clock,
    private readonly events: { emit(name: keyof SessionEvents, session: PracticeSession): void },
  ) {}

  start(settings: Settings): void {
    this.running = { startMs: this.clock.now(), hits: 0, misses: 0 };
    const session = this.read(settings);
    if (session) this.events.emit('sessionStart', session);
  }

  count({ hits, misses }: Tally): void {
    if (!this.running) return;
    this.running.hits += hits;
    this.running.misses += misses;
  }

  end(settings: Settings): void {
    const session = this.read(settings);
    this.running = undefined;
    if (session) this.events.emit('sessionEnd', session);
  }

  read(settings: Settings): PracticeSession | undefined {
    if (!this.running) return undefined;
    const { startMs, ...tally } = this.running;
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
