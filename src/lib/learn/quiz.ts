import { LEAST_FEEDBACK_MS, type Drill } from '../../constants/learn';
import type { NoteInput } from '../keyboard/noteInput';
import { Observable } from '../observable';
import { seeded } from '../random';
import { afterAnswer, pickNote, type DrillMemory, type Streaks } from './mastery';
import { DRILL_NOTES, isSameNote, midiOf, type Note } from './notes';

export interface Answer {
  note: Note;
  pressed: number;
  right: boolean;
}

export interface QuizState {
  phase: 'asking' | 'waiting' | 'done';
  /** From 1. */
  number: number;
  note: Note;
  answers: readonly Answer[];
  /** The last answer, for as long as its verdict shows. */
  feedback: Answer | undefined;
  streaks: Streaks;
  /** How many notes were in play when this question was asked. */
  notesInPlay: number;
}

/** One run of a drill. It owns no timer: the caller runs `update` once `dueInMs` has passed. */
export class Quiz extends Observable<QuizState> {
  protected state: QuizState;
  private readonly notes: readonly Note[];
  private readonly random: () => number;
  private answeredAtMs = 0;
  private pausedAtMs?: number;

  constructor(
    readonly drill: Drill,
    readonly setup: DrillMemory,
    private readonly now: () => number,
    seed: number,
  ) {
    super();
    this.notes = DRILL_NOTES[drill];
    this.random = seeded(seed);
    const streaks = setup.streaks.slice(0, this.notes.length);
    this.state = { ...this.question(streaks), number: 1, answers: [], feedback: undefined, streaks };
  }

  /** Undefined while nothing will change by itself. */
  get dueInMs(): number | undefined {
    const { phase, feedback } = this.state;
    if (!feedback || this.pausedAtMs !== undefined) return undefined;
    const afterMs = phase === 'waiting' ? this.setup.waitSec * 1000 : LEAST_FEEDBACK_MS;
    return Math.max(0, this.answeredAtMs + afterMs - this.now());
  }

  /** What a microphone should listen for. */
  get awaited(): number[] {
    return this.state.phase === 'asking' ? [midiOf(this.state.note)] : [];
  }

  private accepts(midi: number): boolean {
    const wanted = midiOf(this.state.note);
    return this.drill === 'keyFind' ? midi === wanted : isSameNote(midi, wanted);
  }

  /** The one way in for notes, from any source. */
  input({ midi, down }: Pick<NoteInput, 'midi' | 'down'>): void {
    const { phase, note, answers, streaks } = this.state;
    if (!down || phase !== 'asking' || this.pausedAtMs !== undefined) return;
    const answer = { note, pressed: midi, right: this.accepts(midi) };
    this.answeredAtMs = this.now();
    this.publish({
      ...this.state,
      phase: 'waiting',
      answers: [...answers, answer],
      feedback: answer,
      streaks: afterAnswer(streaks, this.notes.indexOf(note), answer.right, this.notes.length),
    });
    this.update();
  }

  update(): void {
    if (this.dueInMs !== 0) return;
    const { phase, number, note, streaks } = this.state;
    if (phase === 'asking') return this.publish({ ...this.state, feedback: undefined });
    if (number >= this.setup.questions) return this.publish({ ...this.state, phase: 'done', feedback: undefined });
    const feedback = this.now() - this.answeredAtMs < LEAST_FEEDBACK_MS ? this.state.feedback : undefined;
    this.publish({ ...this.state, ...this.question(streaks, note), number: number + 1, feedback });
  }

  /** The time spent paused is no part of the wait. */
  setPaused(paused: boolean): void {
    if (!paused && this.pausedAtMs !== undefined) this.answeredAtMs += this.now() - this.pausedAtMs;
    this.pausedAtMs = paused ? (this.pausedAtMs ?? this.now()) : undefined;
    this.publish({ ...this.state });
  }

  private question(streaks: Streaks, last?: Note) {
    const note = this.notes[pickNote(this.notes, streaks, last, this.random())] as Note;
    return { phase: 'asking' as const, note, notesInPlay: streaks.length };
  }
}

export const countRight = (answers: readonly Answer[]) => answers.filter(({ right }) => right).length;
