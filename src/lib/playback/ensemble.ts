import { RAMP_STEP_PCT, RESTART_INTERVAL_MS } from '../../constants/playback';
import type { AudioOutput } from '../audio/output';
import type { ScoreDocument } from '../score/schema';
import { entryCountIn, NO_COUNT_IN } from '../timeline/beats';
import { chordsOf, inRange, type Chord } from '../timeline/chords';
import { Metronome } from './metronome';
import type { Loop } from '../timeline/passes';
import { PlayAlong } from '../practice/playAlong';
import { Route, type Place } from '../timeline/route';
import type { Verdict } from '../practice/scorecard';
import { modeOf, type Settings } from './settings';
import { inLap, plays, pulseOn, type Timeline } from '../timeline/timeline';
import { Transport } from './transport';

/** Keeps transport, metronome and play-along together: in one place, and true to the settings. */
export class Ensemble {
  readonly route: Route;
  readonly transport: Transport;
  /** Absent when listening. */
  playAlong?: PlayAlong;
  /** What the chosen hands have to play. */
  chords: readonly Chord[] = [];
  /** Goes up whenever the music is started, stopped or moved. */
  moves = 0;

  private readonly metronome: Metronome;
  private chordsFor?: Timeline;
  private startedAtMs = -Infinity;
  /** The lap of a loop that is being scheduled. */
  private lap = { endMs: Infinity, chords: 0, faults: 0 };

  constructor(
    score: ScoreDocument,
    private readonly output: AudioOutput,
    public settings: Settings,
    private readonly onCleanLap: (loop: Loop) => void,
  ) {
    this.route = new Route(score, settings);
    this.transport = new Transport(output, this.route.whole);
    this.metronome = new Metronome(output, this.transport);
    this.apply(settings);
    this.moveTo(this.transport);
  }

  /** Where the music would go on from. A chord that was played a little early must not be awaited again. */
  get place(): Place {
    return { timeline: this.transport.timeline, positionMs: this.playAlong?.reachedMs ?? this.transport.positionMs };
  }

  apply(settings: Settings): void {
    const { transport, metronome, settings: old } = this;
    const { tempoPct, hands, playAlong, keyRange, otherHandVolume } = (this.settings = settings);
    metronome.enabled = settings.metronome;
    metronome.volume = settings.metronomeVolume;
    metronome.alwaysCountsIn = settings.countIn;
    transport.delayMs = settings.soundDelayMs;
    if (transport.rate !== tempoPct / 100) transport.setRate(tempoPct / 100);
    transport.setVolumes((note) => {
      if (!plays(hands, note)) return otherHandVolume[modeOf(settings)];
      return playAlong && inRange(keyRange, note) ? 0 : 1;
    });

    const changesChords = hands !== old.hands || keyRange !== old.keyRange || playAlong !== old.playAlong;
    if (changesChords) this.chordsFor = undefined;
    const moved = this.route.follow(this.place, settings);
    if (changesChords && (playAlong || old.playAlong)) this.moveTo(moved ?? this.place);
    else if (moved) this.carryOn(moved);
    else this.findChords();
  }

  /** Stops the music there. */
  moveTo(place: Place): void {
    const { output, transport, metronome, settings } = this;
    this.moves++;
    const { timeline, positionMs } = place;
    const goesOn = timeline === transport.timeline && positionMs > 0 && positionMs >= this.place.positionMs;
    // The transport takes the finished laps off its position, so the lap under way must lose them too.
    if (goesOn) this.lap.endMs -= positionMs - inLap(timeline, positionMs);
    else this.lap = { endMs: timeline.durationMs, chords: 0, faults: 0 };
    transport.stopAt(place);
    metronome.stop();
    this.findChords();
    this.playAlong = settings.playAlong
      ? new PlayAlong(output, transport, metronome, this.chords, settings.hands)
      : undefined;
  }

  /** Changes to the same moment of another timeline, without a break when listening. */
  carryOn(place: Place): void {
    const { transport } = this;
    if (!transport.running || transport.countingIn || this.playAlong) return this.moveTo(place);
    this.metronome.start(transport.carryOn(place), NO_COUNT_IN);
    this.lap.endMs = place.timeline.durationMs;
    this.findChords();
  }

  /** Starts from where the music stands, or from the awaited chord if `firstKey` is one of its keys and may be played. */
  start(firstKey?: number): void {
    const { playAlong, settings, transport } = this;
    const entry = playAlong?.open && playAlong.awaited?.item.keys.has(firstKey ?? NaN) ? playAlong.awaited : undefined;
    if (entry) this.moveTo({ timeline: transport.timeline, positionMs: entry.atMs });
    this.moves++;
    this.run(settings.countIn || (settings.playAlong && settings.metronome));
  }

  press(midi: number, atMs: number): Verdict | undefined {
    if (!this.transport.running) this.run(false);
    const verdict = this.playAlong?.press(midi, atMs);
    if (verdict?.timing) this.lap.chords++;
    if (verdict?.misses || verdict?.timing === 'stop') this.lap.faults++;
    return verdict;
  }

  /** Schedules the sound that has come due. After a move it takes the music up again. */
  pump(): void {
    const { transport, settings } = this;
    if (!transport.running) {
      if (this.output.now() - this.startedAtMs < RESTART_INTERVAL_MS) return;
      this.run(settings.playAlong && (settings.metronome || settings.countIn));
    }
    if (transport.timeline.cyclic && transport.horizonMs >= this.lap.endMs) this.endLap();
    transport.pump();
    this.metronome.pump();
    this.playAlong?.pump();
  }

  private run(countsIn: boolean): void {
    const { timeline, positionMs } = this.transport;
    const countIn = countsIn ? entryCountIn(pulseOn(timeline, positionMs), positionMs) : NO_COUNT_IN;
    this.startedAtMs = this.output.now();
    this.transport.start(countIn.lengthMs);
    this.metronome.start(positionMs, countIn);
  }

  /** A ramp speeds up exactly at the seam: after every lap when listening, and after a clean one in play-along. */
  private endLap(): void {
    const { lap, playAlong, settings, transport } = this;
    const { ramp, tempoPct } = settings;
    const isClean = lap.faults === 0 && lap.chords >= this.chords.length;
    this.lap = { endMs: lap.endMs + transport.timeline.durationMs, chords: 0, faults: 0 };
    if (playAlong && isClean && this.route.loop) this.onCleanLap(this.route.loop);
    if (!ramp || tempoPct >= ramp.toPct || (playAlong && !isClean)) return;
    this.settings = { ...settings, tempoPct: Math.min(ramp.toPct, tempoPct + RAMP_STEP_PCT) };
    transport.setRate(this.settings.tempoPct / 100, lap.endMs);
  }

  private findChords(): void {
    const { timeline } = this.transport;
    const { hands, playAlong, keyRange } = this.settings;
    if (this.chordsFor !== timeline) this.chords = chordsOf(timeline, hands, playAlong ? keyRange : undefined);
    this.chordsFor = timeline;
  }
}
