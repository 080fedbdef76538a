import type { Strike } from '../following/follower';
import { clamp } from '../numbers';
import { inRange, type Chord } from '../timeline/chords';
import type { Entry } from '../timeline/cursor';
import type { PlayedNote } from '../timeline/playedNotes';
import { ChordGate, type Judgement } from './chordGate';
import { NO_CUE, type Cue, type Key, type Mode, type ModeContext } from './mode';
import { Opening } from './opening';
import { PlayingOn } from './playingOn';
import { SecondOpinion } from './secondOpinion';
import { Tracker } from './tracker';
import { hasFault, tallyOf, type Tally, type Verdict } from './verdict';

/**
 * The user plays the chosen hands, and the music waits for each of their chords. On a real piano a follower listens
 * too, so that the music goes with a pianist who plays on.
 */
export class PlayAlong implements Mode {
  private gate: ChordGate;
  /** Set after a pause in a loop or a passage, for as long as the keys could be its opening. */
  private opening?: Opening;
  /** For each lap under way, the chords played, and whether it has had a wrong key or a stop. */
  private readonly laps = new Map<number, { chords: number; hasFault: boolean }>();
  private readonly tracker: Tracker;
  private readonly secondOpinion: SecondOpinion;
  /** Only on a real piano. */
  private playingOn?: PlayingOn;

  constructor(private readonly context: ModeContext) {
    this.gate = new ChordGate(context);
    this.tracker = new Tracker(context);
    this.secondOpinion = new SecondOpinion(this.tracker, (verdict) => this.record(verdict));
  }

  get positionMs(): number {
    return this.context.transport.positionMs;
  }

  /** A chord that was played a little early must not be awaited again. */
  get resumeMs(): number {
    return this.gate.reachedMs;
  }

  get ended(): boolean {
    return this.context.transport.ended;
  }

  get pending(): Tally {
    return this.secondOpinion.pending;
  }

  get cue(): Cue {
    const { awaited, open, holding, takenKeys, isSpread } = this.gate;
    const dueNotes = [...(awaited?.item.keys.values() ?? [])];
    const awaitedKeys = dueNotes.map((note) => note.midi);
    return { ...NO_CUE, dueNotes, isOpen: open, waiting: holding, awaitedKeys, takenKeys, isChordSpread: isSpread };
  }

  /** Notes that the user's instrument lacks play by themselves. */
  sounds(note: PlayedNote): boolean {
    return !inRange(this.context.settings.keyRange, note);
  }

  expectedKeys(): readonly number[] {
    return this.playingOn ? this.tracker.follower.expectedKeys() : [];
  }

  settle(): void {
    this.secondOpinion.settle();
  }

  reset(): void {
    const { context, tracker } = this;
    this.gate = new ChordGate(context);
    this.opening = this.playingOn = undefined;
    if (context.settings.source === 'screen') return;
    tracker.reset();
    this.playingOn = new PlayingOn(tracker.follower, context.chords);
  }

  /**
   * Any key starts a try, though no stray sound does. A paused one needs an awaited key, or the first key of its loop
   * or passage.
   */
  startsOn({ midi, source, probability }: Key, isPaused: boolean): boolean {
    const { chords, isSection } = this.context;
    if (probability !== undefined) return false;
    if (this.gate.awaits(midi)) return true;
    return isPaused ? isSection && new Opening(chords).fits(midi) : source !== 'microphone';
  }

  /** Starts at the awaited chord if `firstKey` is one of its keys and may be played. */
  start(isPaused: boolean, firstKey?: number): void {
    const { context, gate } = this;
    if (firstKey !== undefined && gate.awaited && gate.open && gate.awaits(firstKey)) this.moveTo(gate.awaited.atMs);
    if (isPaused && context.isSection) this.opening = new Opening(context.chords);
    context.run(this.countsIn);
  }

  pump(): void {
    const { context } = this;
    if (!context.keepRunning(this.countsIn)) return;
    // The lap ends at the seam and no sooner, as its last note can still be spoilt.
    context.endLap(this.positionMs, (lap) => this.closeLap(lap));
    context.schedule();
    this.gate.pump();
    const now = context.clock.now();
    const { awaited } = this.gate;
    if (awaited) this.pass(this.playingOn?.afterSilence(now, awaited.item), now);
    this.secondOpinion.pump(now);
  }

  press(key: Key): void {
    const { context, gate } = this;
    const { midi, atMs, source } = key;
    const opening = (this.opening = this.opening?.fits(midi) ? this.opening : undefined);
    // While the keys fit both the opening and the music at the pause, the music goes on from the pause.
    if (opening && (opening.isUntouched ? !gate.awaits(midi) : gate.isWrong(midi))) {
      return this.restartLap(opening, key);
    }

    if (!context.transport.running) context.run(false);
    const judgement = gate.press(midi, atMs);
    opening?.press(midi, judgement ? tallyOf([judgement]).hits : 0);
    const playingOn = source === 'screen' ? undefined : this.playingOn;
    if (playingOn && source === 'midi') this.tracker.follower.play(midi, atMs);
    const isExplained = gate.awaited && playingOn?.explains(midi, gate.awaited.item);
    if (judgement && !judgement.isFinished && !isExplained) context.flash(midi);
    if (judgement) this.report(judgement, atMs, judgement.isFinished || !isExplained);
    if (playingOn && source === 'midi') this.goWith(key);
  }

  hear(strike: Strike): void {
    if (!this.playingOn) return;
    this.tracker.follower.play(strike.midi, strike.atMs, strike.probability);
    this.goWith(strike);
  }

  private goWith({ midi, atMs }: Strike): void {
    const { awaited } = this.gate;
    if (awaited) this.pass(this.playingOn?.afterKey(midi, atMs, awaited.item), atMs);
  }

  private pass(chords: number | undefined, atMs: number): void {
    if (!chords) return;
    this.opening = undefined;
    for (const judgement of this.gate.pass(chords, atMs)) this.report(judgement, atMs);
  }

  private get countsIn(): boolean {
    const { countIn, metronome } = this.context.settings;
    return countIn || metronome;
  }

  private moveTo(positionMs: number): void {
    this.settle();
    this.context.moveTo({ timeline: this.context.transport.timeline, positionMs });
  }

  /** The keys since the pause were the opening, so they count towards a new lap. None is a hit twice. */
  private restartLap({ played, next, struck, hits: earned }: Opening, key: Key): void {
    this.moveTo(0);
    let keys = 0;
    for (const item of played) {
      keys += item.keys.size;
      const hits = clamp(keys - earned, 0, item.keys.size);
      const notes = [...item.keys].slice(0, hits).map(([midi, written]) => {
        return { verdict: 'right', midi, atMs: key.atMs, written } as const;
      });
      this.report({ chord: { item, atMs: item.atMs }, notes, isFinished: true, timing: 'onTime' }, key.atMs);
    }
    this.moveTo((next as Chord).atMs);
    for (const midi of [...struck, key.midi]) this.press({ ...key, midi });
  }

  private report({ chord, ...judgement }: Judgement, atMs: number, isShown = true): void {
    const verdict = { ...judgement, chord: chord?.item, lap: this.lapOf(chord) };
    if (!this.playingOn) return this.record(verdict);
    if (verdict.isFinished) this.playingOn.awaitsFrom(atMs);
    this.secondOpinion.add(verdict, atMs, isShown);
  }

  private record(verdict: Verdict): void {
    const count = this.laps.get(verdict.lap) ?? { chords: 0, hasFault: false };
    if (verdict.isFinished) count.chords++;
    count.hasFault ||= hasFault(verdict);
    this.laps.set(verdict.lap, count);
    this.context.report(verdict);
  }

  private lapOf(chord: Entry<Chord> | undefined): number {
    return this.context.lapAt(chord?.atMs ?? this.positionMs);
  }

  /** Says whether the lap was clean. One in which the chosen hand rests is not. */
  private closeLap(lap: number): boolean {
    this.settle();
    const count = this.laps.get(lap);
    for (const number of this.laps.keys()) if (number <= lap) this.laps.delete(number);
    return count !== undefined && !count.hasFault && count.chords === this.context.chords.length;
  }
}
