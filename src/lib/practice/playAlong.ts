import { clamp } from '../numbers';
import { inRange, type Chord } from '../timeline/chords';
import type { Entry } from '../timeline/cursor';
import type { PlayedNote } from '../timeline/playedNotes';
import { ChordGate, type Judgement } from './chordGate';
import { NO_CUE, type Cue, type Key, type Mode, type ModeContext } from './mode';
import { Opening } from './opening';
import { hasFault, tallyOf } from './verdict';

/** The user plays the chosen hands, and the music waits for each of their chords. */
export class PlayAlong implements Mode {
  private gate: ChordGate;
  /** Set after a pause in a loop or a passage, for as long as the keys could be its opening. */
  private opening?: Opening;
  /** For each lap under way, the chords played, and whether it has had a wrong key or a stop. */
  private readonly laps = new Map<number, { chords: number; hasFault: boolean }>();

  constructor(private readonly context: ModeContext) {
    this.gate = new ChordGate(context);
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

  reset(): void {
    this.gate = new ChordGate(this.context);
    this.opening = undefined;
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
  }

  press(key: Key): void {
    const { context, gate } = this;
    const { midi, atMs } = key;
    const opening = (this.opening = this.opening?.fits(midi) ? this.opening : undefined);
    // While the keys fit both the opening and the music at the pause, the music goes on from the pause.
    if (opening && (opening.isUntouched ? !gate.awaits(midi) : gate.isWrong(midi))) {
      return this.restartLap(opening, key);
    }

    if (!context.transport.running) context.run(false);
    const judgement = gate.press(midi, atMs);
    opening?.press(midi, judgement ? tallyOf([judgement]).hits : 0);
    if (judgement && !judgement.isFinished) context.flash(midi);
    if (judgement) this.report(judgement);
  }

  private get countsIn(): boolean {
    const { countIn, metronome } = this.context.settings;
    return countIn || metronome;
  }

  private moveTo(positionMs: number): void {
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
      this.report({ chord: { item, atMs: item.atMs }, notes, isFinished: true, timing: 'onTime' });
    }
    this.moveTo((next as Chord).atMs);
    for (const midi of [...struck, key.midi]) this.press({ ...key, midi });
  }

  private report({ chord, ...judgement }: Judgement): void {
    const lap = this.lapOf(chord);
    const count = this.laps.get(lap) ?? { chords: 0, hasFault: false };
    if (judgement.isFinished) count.chords++;
    count.hasFault ||= hasFault(judgement);
    this.laps.set(lap, count);
    this.context.report({ ...judgement, chord: chord?.item, lap });
  }

  private lapOf(chord: Entry<Chord> | undefined): number {
    return this.context.lapAt(chord?.atMs ?? this.positionMs);
  }

  /** Says whether the lap was clean. One in which the chosen hand rests is not. */
  private closeLap(lap: number): boolean {
    const count = this.laps.get(lap);
    for (const number of this.laps.keys()) if (number <= lap) this.laps.delete(number);
    return count !== undefined && !count.hasFault && count.chords === this.context.chords.length;
  }
}
