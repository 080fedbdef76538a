import { REPLAY_START_MS } from '../../constants/takes';
import type { Clock } from '../audio/output';
import { clamp, firstIndex } from '../numbers';
import { Observable } from '../observable';
import type { ScoreDocument } from '../score/schema';
import { buildTimeline, stepOf, type Step, type Timeline } from '../timeline/timeline';
import type { ReplayPath } from './replayPath';
import type { ReplaySound, Run } from './replaySound';

export interface ReplayState {
  /** The measures as the pianist went through them, so that pages turn ahead of every jump. */
  timeline: Timeline;
  step: Step;
  beat: number;
  cursorBeat: number;
  /** The measure's first step in the whole piece. */
  progress: number;
  /** Whole seconds from the take's start. */
  seconds: number;
  playing: boolean;
  /** The sound is being made ready. */
  starting: boolean;
  failed: boolean;
}

/** Plays a take back, and tells where in the score it is. The caller runs `update` often while it plays. */
export class Replay extends Observable<ReplayState> {
  protected state: ReplayState;
  private readonly timeline: Timeline;
  private fromMs = 0;
  private running?: { run: Run; zeroMs: number };
  /** Stands for the start that is awaited, so that a pause or a seek can drop it. */
  private awaited?: object;

  constructor(
    private readonly score: ScoreDocument,
    readonly path: ReplayPath,
    readonly durationMs: number,
    private readonly sound: ReplaySound,
    private readonly clock: Clock,
  ) {
    super();
    const order = path.visits.map(({ measure }) => measure);
    this.timeline = buildTimeline(score, order, 'plain');
    this.state = this.read(false);
  }

  get positionMs(): number {
    const { running, fromMs } = this;
    return running ? clamp(this.clock.now() - running.zeroMs, fromMs, this.durationMs) : fromMs;
  }

  async play(): Promise<void> {
    if (this.running || this.awaited) return;
    if (this.fromMs >= this.durationMs) this.fromMs = 0;
    const awaited = (this.awaited = {});
    this.update();
    const run = await this.sound(this.fromMs).catch(() => undefined);
    if (this.awaited !== awaited) return;
    this.awaited = undefined;
    if (!run) return this.publish(this.read(true));
    this.running = { run, zeroMs: this.clock.now() + REPLAY_START_MS - this.fromMs };
    this.update();
  }

  readonly pause = (): void => {
    this.stop();
    this.update();
  };

  seek(toMs: number): void {
    const wasPlaying = this.state.playing;
    this.stop();
    this.fromMs = clamp(toMs, 0, this.durationMs);
    if (wasPlaying && this.fromMs < this.durationMs) void this.play();
    else this.update();
  }

  /** To the playing of this measure that is nearest in time, if it was played. */
  seekMeasure(number: number): void {
    const distance = ({ atMs }: { atMs: number }) => Math.abs(atMs - this.positionMs);
    const own = this.path.visits.filter(({ measure }) => measure === number);
    const [nearest] = own.sort((a, b) => distance(a) - distance(b));
    if (nearest) this.seek(nearest.atMs);
  }

  update(): void {
    if (this.positionMs >= this.durationMs) this.stop();
    this.running?.run.schedule(this.running.zeroMs, this.positionMs);
    const [next, { state }] = [this.read(false), this];
    if (Object.entries(next).some(([key, value]) => Reflect.get(state, key) !== value)) this.publish(next);
  }

  private stop(): void {
    this.fromMs = this.positionMs;
    this.running?.run.stop();
    this.running = this.awaited = undefined;
  }

  private read(failed: boolean): ReplayState {
    const { timeline, positionMs, path } = this;
    const { visit = 0, beat = 0 } = path.places[firstIndex(path.places, ({ atMs }) => atMs > positionMs) - 1] ?? {};
    const starting = this.awaited !== undefined;
    const playing = starting || this.running !== undefined;
    const step = stepOf(timeline, visit);
    const progress = this.score.playOrder.indexOf(step.measure.number);
    return {
      timeline,
      step,
      beat,
      cursorBeat: beat,
      progress,
      seconds: Math.floor(positionMs / 1000),
      playing,
      starting,
      failed,
    };
  }
}
