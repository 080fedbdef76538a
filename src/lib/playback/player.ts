import type { AudioOutput } from '../audio/output';
import { Emitter } from '../emitter';
import type { NoteInput } from '../keyboard/noteInput';
import { Observable } from '../observable';
import type { ScoreDocument } from '../score/schema';
import { Attempt } from '../practice/attempt';
import { Ensemble } from './ensemble';
import type { Loop } from '../timeline/passes';
import { readMusic, reconcile, writtenBpm, type PlayerState } from './playerState';
import { atBeat, type Place } from '../timeline/route';
import type { Result } from '../practice/scorecard';
import { SessionLog, type PracticeSession, type SessionEvents } from './sessionLog';
import { DEFAULT_SETTINGS, modeOf, withChanges, type Mode, type Settings, type Setup } from './settings';
import { SoundLog } from './soundLog';
import { StartGate, type StartRule } from './startGate';
import type { Hands } from '../timeline/timeline';
import { TouchedKeys } from './touchedKeys';

export interface PlayerEvents extends SessionEvents {
  /** The music has reached the end of the piece or the passage. Play-along has a result. */
  end: { mode: Mode; result?: Result };
}

/** The Player's controls and its note input. It owns no timer: the caller runs `update` often while it plays. */
export class Player extends Observable<PlayerState> {
  private readonly events = new Emitter<PlayerEvents>();
  readonly on = this.events.on;
  /** The clock of the note input, and what the app itself is sounding. */
  readonly output: SoundLog;

  protected state: PlayerState;
  private readonly ensemble: Ensemble;
  private readonly keys: TouchedKeys;
  private readonly sessions: SessionLog;
  private readonly gate = new StartGate();
  private attempt: Attempt;
  private playing = false;
  /** Keys struck before the start rules have answered. */
  private earlyKeys: number[] = [];

  constructor(score: ScoreDocument, output: AudioOutput, { progress = 0, loop, ...settings }: Partial<Setup> = {}) {
    super();
    this.output = new SoundLog(output);
    this.keys = new TouchedKeys(this.output);
    this.sessions = new SessionLog(output, this.events);
    this.attempt = new Attempt(output);
    this.ensemble = new Ensemble(score, this.output, withChanges(DEFAULT_SETTINGS, settings), (lap) =>
      this.attempt.mend(lap),
    );
    this.ensemble.moveTo(this.ensemble.route.restore(progress, loop));
    this.state = this.read();
  }

  /** The position being heard, on `state.timeline`. It changes too often to be part of the state. */
  get positionMs(): number {
    return this.ensemble.transport.positionMs;
  }

  /** The practice session that is running, so far. */
  get session(): PracticeSession | undefined {
    return this.sessions.read(this.ensemble.settings);
  }

  getSetup(): Setup {
    return { ...this.ensemble.settings, progress: this.state.progress, loop: this.state.loop };
  }

  /** Rules are asked at every start, in the order of adding. Returns the way to remove this one. */
  addStartRule(rule: StartRule): () => void {
    return this.gate.add(rule);
  }

  /** The one way to start. */
  play(): void {
    if (this.playing || this.gate.asking) return;
    const { settings } = this.ensemble;
    this.attempt.begin();
    this.gate.ask({ mode: modeOf(settings), hands: settings.hands }, (allowed) => {
      const keys = this.earlyKeys.splice(0);
      if (allowed) {
        this.playing = true;
        this.ensemble.start(keys[0]);
        this.sessions.start(this.ensemble.settings);
        for (const midi of keys) if (this.playing) this.judge(midi, this.output.now());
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
    this.moveTo({ timeline: this.ensemble.transport.timeline, positionMs: 0 });
  }

  seekMeasure(number: number, beat = 0): void {
    this.moveTo(atBeat(this.ensemble.route.toMeasure(this.ensemble.transport, number), beat));
  }

  seekStep(index: number): void {
    this.moveTo(this.ensemble.route.toStep(this.ensemble.transport, index));
  }

  /** With no loop, the music goes on in the whole piece, also from a passage. */
  setLoop(loop: Loop | undefined): void {
    const { route, place } = this.ensemble;
    if (loop) return this.moveTo(route.enter(place, loop, true));
    if (route.loop ?? route.passage) this.ensemble.carryOn(route.leave(place));
    this.update();
  }

  /** Sets a new try up that plays these measures once, from `play` or the first key. `end` brings its result. */
  setPassage(measures: Loop, settings: Partial<Settings>): void {
    this.stop();
    this.attempt.summary = undefined;
    this.set(settings);
    this.ensemble.moveTo(this.ensemble.route.enter(this.ensemble.place, measures, false));
    this.restart();
  }

  playPassage(measures: Loop, settings: Partial<Settings>): void {
    this.attempt.begin();
    this.setPassage(measures, settings);
    this.play();
  }

  /** A change of mode starts the music afresh, so that the rules are asked. */
  set(changes: Partial<Settings>): void {
    const old = this.ensemble.settings;
    const settings = withChanges(old, changes);
    const restarts = settings.playAlong !== old.playAlong && (this.playing || this.gate.asking);
    if (restarts) this.stop();
    if (settings.playAlong !== old.playAlong) this.attempt = new Attempt(this.output);
    const changesSession = this.playing && settings.hands !== old.hands;
    if (changesSession) this.sessions.end(old);
    this.ensemble.apply(settings);
    if (changesSession) this.sessions.start(settings);
    if (restarts) this.play();
    else this.update();
  }

  readonly setTempo = (tempoPct: number) => this.set({ tempoPct });
  readonly setBpm = (bpm: number) => this.setTempo((100 * bpm) / writtenBpm(this.state.step));
  readonly setHands = (hands: Hands) => this.set({ hands });
  readonly setPlayAlong = (playAlong: boolean) => this.set({ playAlong });
  readonly setMetronome = (metronome: boolean) => this.set({ metronome });
  readonly setMetronomeVolume = (metronomeVolume: number) => this.set({ metronomeVolume });

  dismissSummary(): void {
    this.attempt.summary = undefined;
    this.update();
  }

  /** The one way in for notes, from any source. `atMs` is on the clock of `output`. */
  input(note: NoteInput): void {
    const { midi, down, source } = note;
    const { playAlong, settings } = this.ensemble;
    if (down) this.keys.press(note, source === 'screen' || (source === 'midi' && settings.soundsMidi));
    else this.keys.lift(midi);

    if (down && playAlong && this.attempt.takesKeys) {
      if (this.playing) this.judge(midi, Math.min(note.atMs, this.output.now()));
      else if (this.gate.asking || !this.attempt.paused || playAlong.awaited?.item.keys.has(midi)) {
        this.earlyKeys.push(midi);
        this.play();
      }
    }
    this.update();
  }

  /** Schedules the sound that has come due, then tells the views what changed. */
  update(): void {
    if (this.ensemble.transport.ended) return this.finish();
    if (this.playing) this.ensemble.pump();
    this.publish(reconcile(this.state, this.read()));
  }

  private judge(midi: number, atMs: number): void {
    const verdict = this.ensemble.press(midi, atMs);
    if (!verdict) return;
    this.attempt.scorecard.add(verdict);
    this.sessions.count(verdict);
    if (verdict.misses > 0) this.keys.flash(midi);
  }

  private moveTo(place: Place): void {
    this.attempt.paused = false;
    this.ensemble.moveTo(place);
    this.update();
  }

  private stop(): void {
    this.gate.cancel();
    this.earlyKeys = [];
    if (!this.playing) return;
    this.playing = false;
    this.ensemble.moveTo(this.ensemble.place);
    this.sessions.end(this.ensemble.settings);
  }

  private finish(): void {
    const { playAlong, chords, settings } = this.ensemble;
    const result = playAlong && this.attempt.finish(chords);
    this.stop();
    this.restart();
    this.events.emit('end', { mode: modeOf(settings), result });
  }

  private read(): PlayerState {
    const { attempt, playing, keys } = this;
    return {
      ...readMusic(this.ensemble, attempt.takesKeys || !playing),
      playing,
      starting: this.gate.asking,
      hits: attempt.scorecard.total.hits,
      misses: attempt.scorecard.total.misses,
      keysDown: keys.down,
      wrongKeys: playing ? keys.flashing : [],
      summary: attempt.summary,
      weakMeasures: attempt.weakMeasures,
    };
  }
}
