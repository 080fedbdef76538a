import type { AudioOutput } from '../audio/output';
import { Emitter } from '../emitter';
import type { Strike } from '../following/follower';
import type { NoteInput } from '../keyboard/noteInput';
import { Observable } from '../observable';
import type { Result } from '../practice/scorecard';
import { tallyOf, type Verdict } from '../practice/verdict';
import { WeakMeasures } from '../practice/weakMeasures';
import type { ScoreDocument } from '../score/schema';
import type { Loop } from '../timeline/passes';
import { atBeat, type Place } from '../timeline/route';
import type { Hands } from '../timeline/timeline';
import { Intake, type PedalInput, type Played } from './intake';
import { Marking, type MarkingEvents } from './marking';
import { traitsOf, type ModeName } from './modes';
import { readMusic, reconcile, type PlayerState } from './playerState';
import { StatsCounter, type PlayStats, type StatsEvents } from './playStats';
import { Sequencer } from './sequencer';
import { changesPart, changesRoute, DEFAULT_SETTINGS, withChanges, type Settings, type Setup } from './settings';
import { SoundLog } from './soundLog';
import { StartGate, type StartRule } from './startGate';
import { TouchedKeys } from './touchedKeys';

export interface PlayerEvents extends StatsEvents, MarkingEvents {
  /** A try's keys, and any release or pedal, as played. The pedal delays no key, and a microphone releases none. */
  input: Played;
  /** The music has reached the end of the piece or the passage. A mode that takes notes has a result. */
  end: { mode: ModeName; result?: Result };
}

/** The Player's controls and its note input. It owns no timer: the caller runs `update` often while it plays. */
export class Player extends Observable<PlayerState> {
  private readonly events = new Emitter<PlayerEvents>();
  readonly on = this.events.on;
  /** The clock of the note input, and what the app itself is sounding. */
  readonly output: SoundLog;

  protected state: PlayerState;
  private readonly sequencer: Sequencer;
  private readonly keys: TouchedKeys;
  private readonly counter: StatsCounter;
  private readonly marking: Marking;
  private readonly gate = new StartGate();
  private readonly intake = new Intake((played) => this.events.emit('input', played));
  private playing = false;

  constructor(
    score: ScoreDocument,
    output: AudioOutput,
    { progress = 0, loop, weakHands = {}, ...settings }: Partial<Setup> = {},
  ) {
    super();
    this.output = new SoundLog(output);
    this.keys = new TouchedKeys(this.output);
    this.counter = new StatsCounter(output, this.events);
    this.sequencer = new Sequencer(
      score,
      this.output,
      withChanges(DEFAULT_SETTINGS, settings),
      (verdict) => this.record(verdict),
      (midi) => this.keys.flash(midi),
    );
    this.marking = new Marking(this.sequencer, this.events, weakHands);
    this.sequencer.moveTo(this.sequencer.route.restore(progress, loop));
    this.state = this.read();
  }

  /** The position on show, on `state.timeline`. It changes too often to be part of the state. */
  get positionMs(): number {
    return this.sequencer.mode.positionMs;
  }

  /** The figures since the music last started, while it plays. */
  get stats(): PlayStats | undefined {
    return this.counter.read(this.sequencer.settings, this.sequencer.mode.pending);
  }

  getSetup(): Setup {
    const { progress, loop, weakHands } = this.state;
    return { ...this.sequencer.settings, progress, loop, weakHands };
  }

  /** Rules are asked at every start, in the order of adding. Returns the way to remove this one. */
  addStartRule(rule: StartRule): () => void {
    return this.gate.add(rule);
  }

  /** The one way to start. */
  play(): void {
    if (this.playing || this.gate.asking) return;
    const { settings } = this.sequencer;
    this.marking.closeSummary();
    this.gate.ask({ mode: settings.mode, hands: settings.hands }, (allowed) => {
      const { firstKey } = this.intake;
      const early = this.intake.release(this.output.now());
      if (allowed) {
        this.playing = true;
        this.sequencer.start(this.marking.paused, firstKey);
        this.counter.start(this.sequencer.settings);
        this.marking.start();
        for (const played of early) if (this.playing) this.intake.give(played, this.sequencer.mode);
      }
      this.update();
    });
    this.update();
  }

  pause(): void {
    const wasPlaying = this.playing;
    this.keys.liftAll();
    this.stop();
    if (wasPlaying) this.marking.pause();
    this.update();
  }

  /** Back to the start of the loop, the passage or the piece, with a clean tally. */
  restart(): void {
    this.marking.end(false);
    if (this.playing) this.marking.start();
    this.moveTo(({ timeline }) => ({ timeline, positionMs: 0 }));
  }

  seekMeasure(number: number, beat = 0): void {
    this.moveTo((from) => atBeat(this.sequencer.route.toMeasure(from, number), beat));
  }

  seekStep(index: number): void {
    this.moveTo((from) => this.sequencer.route.toStep(from, index));
  }

  /** The user has turned by hand to the page with these measures. */
  turnTo(measures: Loop): void {
    this.sequencer.mode.turnTo?.(measures);
    this.update();
  }

  /** With no loop, the music goes on in the whole piece, also from a passage. */
  setLoop(loop: Loop | undefined): void {
    const { route, place } = this.sequencer;
    if (loop) {
      this.marking.seek();
      this.sequencer.moveTo(route.enter(place, loop, true));
      this.restartRamp();
    } else if (this.sequencer.isSection) {
      this.marking.settle();
      this.sequencer.carryOn(route.leave(place));
    }
    this.update();
  }

  /** Prepares a try that plays these measures once, started by `play` or a key. `end` brings its result. */
  setPassage(measures: Loop, settings: Partial<Settings>): void {
    this.stop();
    this.marking.end(false);
    this.marking.summary = undefined;
    this.set(settings);
    this.sequencer.moveTo(this.sequencer.route.enter(this.sequencer.place, measures, false));
    this.restart();
  }

  /** A change of mode stops and restarts the music, so that the start rules are asked again. */
  set(changes: Partial<Settings>): void {
    const old = this.sequencer.settings;
    const settings = withChanges(old, changes);
    const restarts = settings.mode !== old.mode && (this.playing || this.gate.asking);
    if (restarts) this.stop();
    if (settings.mode !== old.mode) {
      this.marking.end(false);
      this.marking.summary = undefined;
    } else if (changesPart(old, settings) || changesRoute(old, settings)) this.marking.settle();
    const changesHands = this.playing && settings.hands !== old.hands;
    if (changesHands) this.counter.stop(old);
    this.sequencer.apply(settings);
    if (settings.hands !== old.hands && traitsOf(settings.mode).takesNotes) this.restartRamp();
    if (changesHands) this.counter.start(this.sequencer.settings);
    if (restarts) this.play();
    else this.update();
  }

  readonly setTempo = (tempoPct: number) => this.set({ tempoPct });
  readonly setHands = (hands: Hands) => this.set({ hands });
  readonly setMode = (mode: ModeName) => this.set({ mode });
  readonly setMetronome = (metronome: boolean) => this.set({ metronome });
  readonly setMetronomeVolume = (metronomeVolume: number) => this.set({ metronomeVolume });

  clearWeakMeasures(): void {
    this.marking.weak = new WeakMeasures({});
    this.update();
  }

  dismissSummary(): void {
    this.marking.summary = undefined;
    this.update();
  }

  /** The one way in for notes, from any source. `atMs` is on the clock of `output`. */
  input(note: NoteInput): void {
    const { midi, down, source } = note;
    if (down) this.keys.press(note, source === 'screen' || (source === 'midi' && this.sequencer.settings.soundsMidi));
    else this.keys.lift(midi);
    this.take({ ...note, atMs: Math.min(note.atMs, this.output.now()) });
  }

  /** Every key that a microphone may have heard, awaited or not. */
  hear(strike: Required<Strike>): void {
    this.take({ ...strike, down: true, source: 'microphone' });
  }

  pedal(input: PedalInput): void {
    this.keys.pedal((this.intake.isPedalDown = input.pedal));
    this.take(input);
  }

  /** The keys that are likely to come next, for a microphone. */
  expectedKeys(): readonly number[] {
    return this.sequencer.mode.expectedKeys?.() ?? [];
  }

  /** Schedules the sound that has come due, then tells the views what changed. */
  update(): void {
    const { mode } = this.sequencer;
    if (this.playing && mode.ended) return this.finish();
    if (this.playing && mode.isIdle) return this.pause();
    if (this.playing) mode.pump();
    this.publish(reconcile(this.state, this.read()));
  }

  private take(played: Played): void {
    const { mode, settings } = this.sequencer;
    const isKey = 'midi' in played && played.down;
    if (traitsOf(settings.mode).takesNotes && (!isKey || this.marking.takesKeys)) {
      if (this.playing) this.intake.give(played, mode);
      else if (this.gate.asking || (isKey && mode.startsOn(played, this.marking.paused))) {
        this.intake.keep(played);
        this.play();
      } else if (!isKey) this.intake.give(played, mode);
    }
    this.update();
  }

  private record(verdict: Verdict): void {
    this.counter.count(tallyOf([verdict]));
    this.marking.record(verdict);
  }

  /** A speed ramp begins again with each new loop, and with each hand that has to play it. */
  private restartRamp(): void {
    const { route, settings } = this.sequencer;
    if (route.loop && settings.ramp) this.sequencer.apply({ ...settings, tempoPct: settings.ramp.fromPct });
  }

  private moveTo(find: (from: Place) => Place): void {
    this.marking.seek();
    this.sequencer.moveTo(find(this.sequencer.transport));
    this.update();
  }

  private stop(): void {
    this.gate.cancel();
    this.intake.release(0);
    if (!this.playing) return;
    this.playing = false;
    this.marking.settle();
    this.sequencer.moveTo(this.sequencer.place);
    this.counter.stop(this.sequencer.settings);
  }

  private finish(): void {
    const { mode } = this.sequencer.settings;
    this.stop();
    const result = (this.marking.summary = this.marking.end(true));
    this.restart();
    this.events.emit('end', { mode, result });
  }

  private read(): PlayerState {
    const { marking, playing, keys } = this;
    return {
      ...readMusic(this.sequencer, marking.takesKeys || !playing),
      ...marking.tally,
      playing,
      starting: this.gate.asking,
      keysDown: keys.down,
      wrongKeys: playing ? keys.flashing : [],
      summary: marking.summary,
      pausedResult: marking.pausedResult,
      weakMeasures: marking.weak.numbers,
      weakHands: marking.weak.hands,
    };
  }
}
