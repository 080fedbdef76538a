import { RESTART_INTERVAL_MS, TEMPO_PCT } from '../../constants/playback';
import type { AudioOutput } from '../audio/output';
import { clamp } from '../numbers';
import { Observable } from '../observable';
import type { ScoreDocument } from '../score/schema';
import { entryCountIn, NO_COUNT_IN } from './beats';
import { Metronome } from './metronome';
import type { Loop } from './passes';
import { chordLights, pictureAt } from './picture';
import { PlayAlong } from './playAlong';
import { reconcile, type PlayerState, type Tally } from './playerState';
import { Route, type Place } from './route';
import { plays, pulseOn, type Hands, type Step } from './timeline';
import { TouchedKeys } from './touchedKeys';
import { Transport } from './transport';

/**
 * Joins transport, metronome and play-along behind the Player's controls. It owns no timer:
 * the caller runs `update` often while it plays.
 */
export class Player extends Observable<PlayerState> {
  protected state: PlayerState;
  private readonly route: Route;
  private readonly transport: Transport;
  private readonly metronome: Metronome;
  private readonly playAlong: PlayAlong;
  private readonly keys: TouchedKeys;

  private playing = false;
  private tempoPct: number = TEMPO_PCT.original;
  private hands: Hands = 'both';
  private playingAlong = false;
  /** From switching play-along on until the first pause, any key starts it. After that, only an awaited one. */
  private startsOnKey = false;
  private summary?: Tally;
  private moves = 0;
  private startedAtMs = -Infinity;
  private progress?: { of: Step; index: number };

  constructor(
    score: ScoreDocument,
    private readonly output: AudioOutput,
  ) {
    super();
    this.route = new Route(score);
    this.transport = new Transport(output, this.route.whole);
    this.metronome = new Metronome(output, this.transport);
    this.playAlong = new PlayAlong(output, this.transport, this.metronome);
    this.keys = new TouchedKeys(output);
    this.state = this.read();
  }

  play(): void {
    if (this.playing) return;
    this.moves++;
    this.start();
    this.update();
  }

  pause(): void {
    this.playing = false;
    this.startsOnKey = false;
    this.keys.liftAll();
    // A chord that was played a little early must not be awaited again.
    this.moveTo({ timeline: this.transport.timeline, positionMs: this.playAlong.reachedMs });
  }

  seekMeasure(number: number): void {
    this.moveTo(this.route.toMeasure(this.transport, number));
  }

  seekStep(index: number): void {
    this.moveTo(this.route.toStep(this.transport, index));
  }

  /** Back to the start of the loop or the piece, with a clean tally. */
  restart(): void {
    this.playAlong.resetCounts();
    this.moveTo({ timeline: this.transport.timeline, positionMs: 0 });
  }

  setLoop(loop: Loop | undefined): void {
    if (loop) this.moveTo(this.route.enterLoop(this.transport, loop));
    else if (this.route.loop) this.moveTo(this.route.leaveLoop(this.transport));
  }

  setTempo(pct: number): void {
    this.tempoPct = clamp(pct, TEMPO_PCT.min, TEMPO_PCT.max);
    this.transport.setRate(this.tempoPct / 100);
    this.update();
  }

  setHands(hands: Hands): void {
    if (hands === this.hands) return;
    this.hands = hands;
    this.assignHands(this.playingAlong);
  }

  setPlayAlong(on: boolean): void {
    this.playingAlong = on;
    this.startsOnKey = on;
    this.playAlong.resetCounts();
    this.assignHands(true);
  }

  setMetronome(on: boolean): void {
    this.metronome.enabled = on;
    this.update();
  }

  setMetronomeVolume(volume: number): void {
    this.metronome.volume = clamp(volume, 0, 1);
    this.update();
  }

  dismissSummary(): void {
    this.summary = undefined;
    this.update();
  }

  keyDown(midi: number): void {
    this.keys.press(midi);
    if (this.playingAlong && (this.playing || this.startsOnKey || this.playAlong.awaited?.item.keys.has(midi))) {
      if (!this.transport.running) this.start();
      if (this.playAlong.press(midi) === 'wrong') this.keys.flash(midi);
    }
    this.update();
  }

  keyUp(midi: number): void {
    this.keys.lift(midi);
    this.update();
  }

  /** Schedules the sound that has come due, then tells the views what changed. */
  update(): void {
    const { transport } = this;
    if (this.playing && !transport.running && this.output.now() - this.startedAtMs >= RESTART_INTERVAL_MS) this.start();
    if (transport.ended) this.finish();
    if (transport.running) {
      transport.pump();
      this.metronome.pump();
      this.playAlong.pump();
    }
    this.publish(reconcile(this.state, this.read()));
  }

  private start(): void {
    const { timeline, positionMs } = this.transport;
    const countsIn = this.playingAlong && this.metronome.enabled;
    const countIn = countsIn ? entryCountIn(pulseOn(timeline, positionMs), positionMs) : NO_COUNT_IN;
    this.playing = true;
    this.summary = undefined;
    this.startedAtMs = this.output.now();
    this.transport.start(countIn.lengthMs);
    this.metronome.start(positionMs, countIn);
  }

  private finish(): void {
    const { hits, misses } = this.playAlong;
    if (this.playingAlong) this.summary = { hits, misses };
    this.playing = false;
    this.startsOnKey = false;
    this.restart();
  }

  /** While playing, `update` starts the music again from there. */
  private moveTo({ timeline, positionMs }: Place): void {
    this.moves++;
    this.transport.stopAt(positionMs, timeline);
    this.metronome.stop();
    if (this.playingAlong) this.playAlong.follow(this.hands);
    else this.playAlong.leave();
    this.update();
  }

  /** Listening sounds the chosen hand, and play-along the other one. */
  private assignHands(changesAwaited: boolean): void {
    const { hands, playingAlong } = this;
    this.transport.setAudible((note) => plays(hands, note) !== playingAlong);
    if (changesAwaited) this.moveTo(this.transport);
    else this.update();
  }

  private read(): PlayerState {
    const { transport, playAlong, playing } = this;
    const place = { timeline: transport.timeline, positionMs: transport.positionMs };
    const picture = pictureAt(place.timeline, place.positionMs, this.hands);
    const due = this.playingAlong ? chordLights(playAlong.awaited?.item, playAlong.open) : picture.due;
    if (this.progress?.of !== picture.step) {
      this.progress = { of: picture.step, index: this.route.wholeStep(place).index };
    }
    return {
      ...picture,
      due,
      wrongKeys: playing ? this.keys.flashing : [],
      moves: this.moves,
      playing,
      progress: this.progress.index,
      tempoPct: this.tempoPct,
      hands: this.hands,
      loop: this.route.loop,
      metronome: this.metronome.enabled,
      metronomeVolume: this.metronome.volume,
      playAlong: this.playingAlong,
      countingIn: this.playingAlong && this.metronome.enabled && transport.countingIn,
      waiting: playAlong.holding,
      hits: playAlong.hits,
      misses: playAlong.misses,
      keysDown: this.keys.down,
      summary: this.summary,
    };
  }
}
