import type { AudioOutput } from '../audio/output';
import { Emitter } from '../emitter';
import type { NoteInput } from '../keyboard/noteInput';
import { Observable } from '../observable';
import { Attempt } from '../practice/attempt';
import type { Result, Verdict } from '../practice/scorecard';
import { WeakMeasures } from '../practice/weakMeasures';
import type { ScoreDocument } from '../score/schema';
import type { Loop } from '../timeline/passes';
import { atBeat, type Place } from '../timeline/route';
import type { Hands } from '../timeline/timeline';
import { traitsOf, type ModeName } from './modes';
import { readMusic, reconcile, type PlayerState } from './playerState';
import { StatsCounter, type PlayStats, type StatsEvents } from './playStats';
import { Sequencer } from './sequencer';
import { DEFAULT_SETTINGS, withChanges, type Settings, type Setup } from './settings';
import { SoundLog } from './soundLog';
import { StartGate, type StartRule } from './startGate';
import { TouchedKeys } from './touchedKeys';

export interface PlayerEvents extends StatsEvents {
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
  private weak: WeakMeasures;
  private readonly gate = new StartGate();
  private attempt: Attempt;
  private playing = false;
  /** Keys struck before the start rules have answered. */
  private earlyKeys: number[] = [];

  constructor(
    private readonly score: ScoreDocument,
    output: AudioOutput,
    { progress = 0, loop, weakHands = {}, ...settings }: Partial<Setup> = {},
  ) {
    super();
    this.output = new SoundLog(output);
    this.keys = new TouchedKeys(this.output);
    this.counter = new StatsCounter(output, this.events);
    this.attempt = new Attempt(output);
    this.weak = new WeakMeasures(weakHands);
    this.sequencer = new Sequencer(score, this.output, withChanges(DEFAULT_SETTINGS, settings), (verdict) =>
      this.record(verdict),
    );
    this.sequencer.moveTo(this.sequencer.route.restore(progress, loop));
    this.state = this.read();
  }

  /** The position on show, on `state.timeline`. It changes too often to be part of the state. */
  get positionMs(): number {
    return this.sequencer.mode.positionMs;
  }

  /** The figures since the music last started, while it plays. */
  get stats(): PlayStats | undefined {
    return this.counter.read(this.sequencer.settings);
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
    this.attempt.begin();
    this.gate.ask({ mode: settings.mode, hands: settings.hands }, (allowed) => {
      const keys = this.earlyKeys.splice(0);
      if (allowed) {
        this.playing = true;
        this.sequencer.start(this.attempt.paused, keys[0]);
        this.counter.start(this.sequencer.settings);
        for (const midi of keys) if (this.playing) this.sequencer.mode.press(midi, this.output.now());
      }
      this.update();
    });
    this.update();
  }

  pause(): void {
    this.attempt.paused ||= this.playing;
    this.keys.liftAll();
    this.stop();
    this.update();
  }

  /** Back to the start of the loop, the passage or the piece, with a clean tally. */
  restart(): void {
    this.attempt.reset();
    this.moveTo({ timeline: this.sequencer.transport.timeline, positionMs: 0 });
  }

  seekMeasure(number: number, beat = 0): void {
    this.moveTo(atBeat(this.sequencer.route.toMeasure(this.sequencer.transport, number), beat));
  }

  seekStep(index: number): void {
    this.moveTo(this.sequencer.route.toStep(this.sequencer.transport, index));
  }

  /** With no loop, the music goes on in the whole piece, also from a passage. */
  setLoop(loop: Loop | undefined): void {
    const { route, place } = this.sequencer;
    if (loop) {
      const start = route.enter(place, loop, true);
      this.attempt.paused = false;
      this.sequencer.moveTo(start);
      this.restartRamp();
    } else if (this.sequencer.isSection) this.sequencer.carryOn(route.leave(place));
    this.update();
  }

  /** Prepares a try that plays these measures once, started by `play` or a key. `end` brings its result. */
  setPassage(measures: Loop, settings: Partial<Settings>): void {
    this.stop();
    this.attempt.summary = undefined;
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
    if (settings.mode !== old.mode) this.attempt = new Attempt(this.output);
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
    this.weak = new WeakMeasures({});
    this.update();
  }

  dismissSummary(): void {
    this.attempt.summary = undefined;
    this.update();
  }

  /** The one way in for notes, from any source. `atMs` is on the clock of `output`. */
  input(note: NoteInput): void {
    const { midi, down, source } = note;
    const { mode, settings } = this.sequencer;
    if (down) this.keys.press(note, source === 'screen' || (source === 'midi' && settings.soundsMidi));
    else this.keys.lift(midi);

    if (down && this.attempt.takesKeys) {
      if (this.playing) mode.press(midi, Math.min(note.atMs, this.output.now()));
      else if (this.gate.asking || mode.startsOn(midi, this.attempt.paused)) {
        this.earlyKeys.push(midi);
        this.play();
      }
    }
    this.update();
  }

  /** Schedules the sound that has come due, then tells the views what changed. */
  update(): void {
    if (this.sequencer.mode.ended) return this.finish();
    if (this.playing) this.sequencer.mode.pump();
    this.publish(reconcile(this.state, this.read()));
  }

  private record(verdict: Verdict): void {
    const { route, chords, settings } = this.sequencer;
    const { scorecard } = this.attempt;
    const { chord, wrongKey } = verdict;
    scorecard.add(verdict);
    this.counter.count(verdict);
    if (wrongKey !== undefined) this.keys.flash(wrongKey);
    if (!chord) return;
    const faults = this.weak.add(verdict, chord, chords, settings.hands);
    if (faults > 0) scorecard.setWeak({ step: route.wholeIndex(chord.step), measure: chord.measure, faults });
    else if (!this.weak.hands[chord.measure]) scorecard.setMended(chord.measure);
  }

  /** A speed ramp begins again with each new loop, and with each hand that has to play it. */
  private restartRamp(): void {
    const { route, settings } = this.sequencer;
    if (route.loop && settings.ramp) this.sequencer.apply({ ...settings, tempoPct: settings.ramp.fromPct });
  }

  private moveTo(place: Place): void {
    this.attempt.paused = false;
    this.sequencer.moveTo(place);
    this.update();
  }

  private stop(): void {
    this.gate.cancel();
    this.earlyKeys = [];
    if (!this.playing) return;
    this.playing = false;
    this.sequencer.moveTo(this.sequencer.place);
    this.counter.stop(this.sequencer.settings);
  }

  private finish(): void {
    const { chords, settings } = this.sequencer;
    const { takesNotes } = traitsOf(settings.mode);
    this.stop();
    const result = takesNotes ? this.attempt.scorecard.result(chords, this.score.playOrder) : undefined;
    this.attempt.summary = result;
    this.restart();
    this.events.emit('end', { mode: settings.mode, result });
  }

  private read(): PlayerState {
    const { attempt, playing, keys } = this;
    return {
      ...readMusic(this.sequencer, attempt.takesKeys || !playing),
      playing,
      starting: this.gate.asking,
      hits: attempt.scorecard.total.hits,
      misses: attempt.scorecard.total.misses,
      keysDown: keys.down,
      wrongKeys: playing ? keys.flashing : [],
      summary: attempt.summary,
      weakMeasures: this.weak.numbers,
      weakHands: this.weak.hands,
    };
  }
}
