import type { Clock } from '../audio/output';
import { sumOf, tallyOf, type Tally } from '../practice/verdict';
import type { Hands } from '../timeline/timeline';
import type { ModeName } from './modes';
import type { Settings } from './settings';

/** The figures of the playing between a start and a stop. A change of mode or hands stops and starts it. */
export interface PlayStats extends Tally {
  mode: ModeName;
  hands: Hands;
  /** The latest tempo, to the whole percent. */
  tempoPct: number;
  durationMs: number;
}

export interface StatsEvents {
  start: PlayStats;
  stop: PlayStats;
}

/** Counts while the music plays, and emits the figures at each start and stop. */
export class StatsCounter {
  private running?: Tally & { startMs: number };

  constructor(
    private readonly clock: Clock,
    private readonly events: { emit(name: keyof StatsEvents, stats: PlayStats): void },
  ) {}

  start(settings: Settings): void {
    this.running = { startMs: this.clock.now(), hits: 0, misses: 0 };
    const stats = this.read(settings);
    if (stats) this.events.emit('start', stats);
  }

  count({ hits, misses }: Tally): void {
    if (!this.running) return;
    this.running.hits += hits;
    this.running.misses += misses;
  }

  stop(settings: Settings): void {
    const stats = this.read(settings);
    this.running = undefined;
    if (stats) this.events.emit('stop', stats);
  }

  read({ mode, hands, tempoPct }: Settings, pending = tallyOf([])): PlayStats | undefined {
    if (!this.running) return undefined;
    const { startMs, ...tally } = this.running;
    const durationMs = Math.round(this.clock.now() - startMs);
    return { mode, hands, tempoPct: Math.round(tempoPct), durationMs, ...sumOf(tally, pending) };
  }
}
