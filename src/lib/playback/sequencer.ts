import { RAMP_STEP_PCT, RESTART_INTERVAL_MS } from '../../constants/playback';
import type { AudioOutput } from '../audio/output';
import type { Mode, ModeContext } from '../practice/mode';
import type { Verdict } from '../practice/verdict';
import type { ScoreDocument } from '../score/schema';
import { entryCountIn, NO_COUNT_IN } from '../timeline/beats';
import { chordsOf, type Chord } from '../timeline/chords';
import { Route, type Place } from '../timeline/route';
import { plays, pulseOn, type Timeline } from '../timeline/timeline';
import { Laps } from './laps';
import { Metronome } from './metronome';
import { MODES, traitsOf } from './modes';
import { changesPart, routeOptionsOf, type Settings } from './settings';
import { SteadyClick } from './steadyClick';
import { Transport } from './transport';

/** Keeps the transport, the metronome and the mode at one position, and applies the settings to them. */
export class Sequencer implements ModeContext {
  readonly route: Route;
  readonly transport: Transport;
  readonly metronome: Metronome;
  mode: Mode;
  chords: readonly Chord[] = [];
  /** Goes up whenever the music is started, stopped or moved. */
  moves = 0;

  private readonly laps = new Laps();
  private readonly click: SteadyClick;
  private chordsFor?: Timeline;
  private startedAtMs = -Infinity;

  constructor(
    score: ScoreDocument,
    readonly clock: AudioOutput,
    public settings: Settings,
    readonly report: (verdict: Verdict) => void,
    readonly flash: (midi: number) => void,
  ) {
    this.route = new Route(score, routeOptionsOf(settings));
    this.transport = new Transport(clock, this.route.whole);
    this.metronome = new Metronome(clock, this.transport);
    this.click = new SteadyClick(clock);
    this.findChords();
    this.mode = MODES[settings.mode].create(this);
    this.apply(settings);
  }

  /** Where the music would go on from. */
  get place(): Place {
    return { timeline: this.transport.timeline, positionMs: this.mode.resumeMs };
  }

  get isSection(): boolean {
    return (this.route.loop ?? this.route.passage) !== undefined;
  }

  get isPreview(): boolean {
    return this.route.score.isPreview === true;
  }

  apply(settings: Settings): void {
    const { transport, metronome, place, settings: old } = this;
    const { tempoPct, hands, mode, otherHandVolume } = (this.settings = settings);
    if (mode !== old.mode) this.mode = MODES[mode].create(this);
    metronome.enabled = settings.metronome;
    metronome.volume = settings.metronomeVolume;
    metronome.alwaysCountsIn = settings.countIn;
    transport.delayMs = settings.soundDelayMs;
    if (!settings.metronome) this.click.stop();
    if (!traitsOf(mode).follows && transport.rate !== tempoPct / 100) transport.setRate(tempoPct / 100);
    transport.setVolumes((note) => (plays(hands, note) ? Number(this.mode.sounds(note)) : otherHandVolume[mode]));

    const changesChords = changesPart(old, settings);
    if (changesChords) this.chordsFor = undefined;
    const moved = this.route.setOptions(place, routeOptionsOf(settings));
    if (mode !== old.mode || (changesChords && traitsOf(mode).takesNotes)) this.moveTo(moved ?? place);
    else if (moved) this.carryOn(moved);
    else this.findChords();
  }

  moveTo(place: Place): void {
    const { timeline, positionMs } = place;
    const sameLap = timeline === this.chordsFor && positionMs > 0 && positionMs >= this.mode.resumeMs;
    if (sameLap) this.laps.resumeAt(place);
    else this.laps.startNew();
    this.moves++;
    this.transport.stopAt(place);
    this.metronome.stop();
    this.click.stop();
    this.findChords();
    this.mode.reset();
  }

  /** Changes to the same moment of another timeline. There is no break unless the mode takes notes. */
  carryOn(place: Place): void {
    const { transport } = this;
    if (!transport.running || transport.countingIn || traitsOf(this.settings.mode).takesNotes) {
      return this.moveTo(place);
    }
    this.metronome.start(transport.carryOn(place), NO_COUNT_IN);
    this.laps.startNew();
    this.findChords();
  }

  start(isPaused: boolean, firstKey?: number): void {
    this.moves++;
    this.mode.start(isPaused, firstKey);
  }

  lapAt(positionMs: number): number {
    return this.laps.at({ timeline: this.transport.timeline, positionMs });
  }

  newLap(): void {
    this.laps.startNew();
  }

  run(countsIn: boolean): void {
    const { timeline, positionMs } = this.transport;
    const countIn = countsIn ? entryCountIn(pulseOn(timeline, positionMs), positionMs) : NO_COUNT_IN;
    this.startedAtMs = this.clock.now();
    this.transport.start(countIn.lengthMs);
    this.metronome.start(positionMs, countIn);
  }

  keepRunning(countsIn: boolean): boolean {
    if (!this.transport.running && this.clock.now() - this.startedAtMs >= RESTART_INTERVAL_MS) this.run(countsIn);
    return this.transport.running;
  }

  endLap(reachedMs: number, passes: (lap: number) => boolean): void {
    const { transport } = this;
    const ended = this.laps.end({ timeline: transport.timeline, positionMs: reachedMs });
    if (ended && passes(ended.lap) && this.speedUp()) transport.setRate(this.settings.tempoPct / 100, ended.seamMs);
  }

  speedUp(): boolean {
    const { ramp, tempoPct } = this.settings;
    if (!ramp || !this.route.loop || tempoPct >= ramp.toPct) return false;
    this.settings = { ...this.settings, tempoPct: Math.min(ramp.toPct, tempoPct + RAMP_STEP_PCT) };
    return true;
  }

  schedule(): void {
    this.transport.pump();
    this.metronome.pump();
  }

  clickSteadily(): void {
    const { metronome, tempoPct, metronomeVolume } = this.settings;
    const { timeline, positionMs } = this.transport;
    if (metronome) this.click.pump(pulseOn(timeline, positionMs), tempoPct / 100, metronomeVolume);
  }

  private findChords(): void {
    const { timeline } = this.transport;
    const { hands, mode, keyRange } = this.settings;
    if (this.chordsFor === timeline) return;
    this.chords = chordsOf(timeline, hands, traitsOf(mode).takesNotes ? keyRange : undefined);
    this.chordsFor = timeline;
  }
}
