/** Marks a try with hindsight: every played note, and every written note that was due. */
import type { Hand } from '../score/schema';
import type { PlayedNote } from '../timeline/playedNotes';
import { plays } from '../timeline/timeline';
import type { Follower } from './follower';
import { stretchesOf, type Stretch } from './stretches';
import { judgeStretch, type JudgedStrike, type Slot } from './verdicts';

export type { JudgedStrike, Verdict } from './verdicts';

export interface JudgedNote {
  note: PlayedNote;
  /** Only `missed` is a fault. It is `replaced` by a wrong note, and `unheard` by an input that loses notes. */
  verdict: 'played' | 'missed' | 'replaced' | 'unheard';
  /** When it was played, or was due, on the pianist's clock. */
  atMs: number;
}

/** Each list is in the order of playing, so a place that was played twice stands twice. */
export interface Judgement {
  played: JudgedStrike[];
  written: JudgedNote[];
}

/** A hand is resting, and not missing notes, once it has left out this many in a row over this many measures. */
const RESTING = { notes: 4, measures: 2 };

/** From the first chord that was played to the last. A turn at a repeat or a loop's end leaves no measure half done. */
function reached({ chords, turnsIn, turnsOut }: Stretch, slots: Slot[]): Slot[] {
  const struck = slots.filter(({ strike }) => strike);
  const [first, last] = [struck[0], struck.at(-1)];
  if (!first || !last) return [];
  const hasEnded = last.chord === chords.length - 1;
  return slots.filter(({ chord, note, strike }) => {
    if (chord < first.chord) return turnsIn && note.step === first.note.step;
    // A pianist who breaks off in the middle of a chord has not missed its other notes.
    if (chord >= last.chord) return strike ?? (hasEnded || (turnsOut && note.step === last.note.step));
    return true;
  });
}

/** The notes of a hand that was not playing at the time. */
function resting(slots: readonly Slot[], hand: Hand): Slot[] {
  const own = slots.filter(({ note }) => note.hand === hand);
  const isPlayed = (slot: Slot | undefined) => slot?.strike?.verdict === 'right';
  const runs: Slot[][] = [[]];
  own.forEach((slot, at) => {
    // One note alone may be the other hand's: a shared key, or a slip.
    if (isPlayed(slot) && own.slice(Math.max(0, at - 2), at + 3).filter(isPlayed).length >= Math.min(2, own.length))
      runs.push([]);
    else runs.at(-1)?.push(slot);
  });
  if (runs.length === 1) return own;
  const measuresOf = (run: Slot[]) => new Set(run.map(({ note }) => note.step)).size;
  return runs.filter((run) => run.length >= RESTING.notes && measuresOf(run) >= RESTING.measures).flat();
}

function judgeWritten(slots: readonly Slot[], { hands, rates }: Follower): JudgedNote[] {
  const excused = new Set([...resting(slots, 'right'), ...resting(slots, 'left')]);
  return slots.flatMap((slot): JudgedNote | [] => {
    const { note, strike, atMs } = slot;
    if (strike) return { note, verdict: strike.verdict === 'right' ? 'played' : 'replaced', atMs: strike.atMs };
    return plays(hands, note) && !excused.has(slot)
      ? { note, verdict: rates.losesNotes ? 'unheard' : 'missed', atMs }
      : [];
  });
}

/** Judges what a follower has been given, from its strike with this index on. The try may go on afterwards. */
export function judge(follower: Follower, fromStrike = 0): Judgement {
  const played = follower.strikes.slice(fromStrike).map((strike): JudgedStrike => ({ ...strike, verdict: 'unplaced' }));
  const path = follower.path(fromStrike);
  const written = stretchesOf(follower.graph, path, follower.strikes, fromStrike).flatMap((stretch) => {
    const own = played.slice(stretch.from - fromStrike, stretch.to - fromStrike);
    return judgeWritten(reached(stretch, judgeStretch(stretch, own)), follower);
  });
  return { played, written };
}
