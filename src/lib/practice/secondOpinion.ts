import type { JudgedNote, Judgement } from '../following/judge';
import type { Tracker } from './tracker';
import { tallyOf, WRITTEN_VERDICTS, type NoteVerdict, type Tally, type Verdict } from './verdict';

interface Held {
  verdict: Verdict;
  /** When it was made, and when its chord was first awaited. */
  atMs: number;
  sinceMs: number;
  /** How many chords had been finished by then. */
  chords: number;
  /** It is shown in the tally meanwhile. */
  isShown: boolean;
}

/** The judge is asked once a doubt is twice this old, about all that is this old. */
const HINDSIGHT = { chords: 2, ms: 700 };
/** A microphone dates a key a little differently for the follower. */
const SAME_STRIKE_MS = 150;

const isDoubtful = ({ chord, notes, isFinished, timing }: Verdict) =>
  !isFinished || (timing === undefined && notes.length < (chord?.keys.size ?? 0));

function nearest<T extends { atMs: number }>(items: readonly T[], atMs: number): T | undefined {
  return [...items].sort((a, b) => Math.abs(a.atMs - atMs) - Math.abs(b.atMs - atMs))[0];
}

/** A wrong key stands unless the judge finds it to be a right note out of turn, an ornament, or not surely played. */
function reviewWrongKey(verdict: Verdict, { played }: Judgement): Verdict | undefined {
  const { midi, atMs } = verdict.notes[0] as NoteVerdict;
  const same = played.filter((strike) => strike.midi === midi && Math.abs(strike.atMs - atMs) < SAME_STRIKE_MS);
  const judged = nearest(same, atMs);
  if (judged && judged.verdict !== 'wrong' && judged.verdict !== 'unplaced') return undefined;
  return { ...verdict, notes: [{ verdict: 'wrong', midi, atMs, written: judged?.note }] };
}

/** Fills in a chord that was passed. One in a measure that was skipped altogether, as in a repeat, is no fault. */
function reviewChord({ verdict, atMs }: Held, ofStep: readonly JudgedNote[], losesNotes: boolean): Verdict | undefined {
  if (ofStep.length === 0) return undefined;
  const notes = [...(verdict.chord?.keys ?? [])].flatMap(([midi, written]): NoteVerdict | [] => {
    const taken = verdict.notes.find((note) => note.midi === midi);
    const same = ofStep.filter(({ note }) => note.midi === midi && note.atMs === written.atMs);
    const judged = nearest(same, atMs) ?? { verdict: losesNotes ? 'unheard' : 'missed', atMs };
    if (taken || judged.verdict === 'replaced') return taken ?? [];
    return { verdict: WRITTEN_VERDICTS[judged.verdict], midi, atMs: judged.atMs, written };
  });
  return { ...verdict, notes };
}

/**
 * On a real piano, holds back play-along's wrong keys and passed chords until the judge has heard what followed them.
 * Other verdicts wait behind those, so that all are reported in order.
 */
export class SecondOpinion {
  private held: Held[] = [];
  private chords = 0;
  private sinceMs = -Infinity;

  constructor(
    private readonly tracker: Tracker,
    private readonly report: (verdict: Verdict) => void,
  ) {}

  get pending(): Tally {
    return tallyOf(this.held.filter(({ isShown }) => isShown).map(({ verdict }) => verdict));
  }

  add(verdict: Verdict, atMs: number, isShown = true): void {
    const { sinceMs } = this;
    if (verdict.isFinished) [this.chords, this.sinceMs] = [this.chords + 1, atMs];
    if (this.held.length === 0 && !isDoubtful(verdict)) this.report(verdict);
    else this.held.push({ verdict, atMs, sinceMs, chords: this.chords, isShown });
  }

  pump(nowMs: number): void {
    const isRipe = ({ chords, atMs }: Held, times = 1) =>
      this.chords - chords >= times * HINDSIGHT.chords && nowMs - atMs >= times * HINDSIGHT.ms;
    if (!this.held[0] || !isRipe(this.held[0], 2)) return;
    const kept = this.held.findIndex((held) => isDoubtful(held.verdict) && !isRipe(held));
    this.settle(kept < 0 ? undefined : kept);
  }

  /** Reports the first `count` that are held. */
  settle(count = this.held.length): void {
    const due = this.held.splice(0, count);
    if (!due[0]) return;
    const judgement = this.tracker.judgeSince(due[0].sinceMs);
    const { losesNotes } = this.tracker.follower.rates;
    for (const held of due) {
      const { verdict } = held;
      const ofStep = () => judgement.written.filter(({ note }) => note.step === verdict.chord?.step);
      const review = () =>
        verdict.isFinished ? reviewChord(held, ofStep(), losesNotes) : reviewWrongKey(verdict, judgement);
      const reviewed = isDoubtful(verdict) ? review() : verdict;
      if (reviewed) this.report(reviewed);
    }
  }
}
