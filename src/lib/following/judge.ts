/** Marks a try with hindsight: every played note, every written note that was due, and each measure's tempo. */
import type { Hand } from '../score/schema';
import type { PlayedNote } from '../timeline/playedNotes';
import { plays, stepOf, type Timeline } from '../timeline/timeline';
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

/** One playing of a measure. */
export interface JudgedMeasure {
  step: number;
  measure: number;
  /** When the pianist reached it. */
  atMs: number;
  right: number;
  wrong: number;
  missed: number;
  /** 1 is the written tempo. Stops do not count. Undefined where too little was played to tell. */
  tempo: number | undefined;
  stops: number;
}

/** Each list is in the order of playing, so a place that was played twice stands twice. */
export interface Judgement {
  played: JudgedStrike[];
  written: JudgedNote[];
  measures: JudgedMeasure[];
}

/** A hand is resting, and not missing notes, once it has left out this many in a row over this many measures. */
const RESTING = { notes: 4, measures: 2 };
/** A gap is a stop when it is this many times as long as the pace before it suggests, and this much more. */
const STOP = { times: 3, ms: 1500 };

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

function judgeMeasures(timeline: Timeline, { chords }: Stretch, played: JudgedStrike[], written: JudgedNote[]) {
  const tallies = new Map<number, JudgedMeasure & { writtenMs: number; takenMs: number }>();
  const tallyOf = (step: number, atMs: number) => {
    const { number: measure } = stepOf(timeline, step).measure;
    const counts = { right: 0, wrong: 0, missed: 0, stops: 0, writtenMs: 0, takenMs: 0 };
    const tally = tallies.get(step) ?? { step, measure, atMs, tempo: undefined, ...counts };
    tallies.set(step, tally);
    return tally;
  };
  for (const { note, verdict, atMs } of written) {
    const tally = tallies.get(note.step) ?? tallyOf(note.step, atMs);
    if (verdict === 'played') tally.right++;
    if (verdict === 'missed') tally.missed++;
  }
  for (const { verdict, place, atMs } of played) if (verdict === 'wrong' && place) tallyOf(place.step, atMs).wrong++;

  const anchors = chords.filter(({ wasPlayed }) => wasPlayed);
  let ratio = Infinity;
  anchors.forEach((from, at) => {
    const [to, tally] = [anchors[at + 1], tallies.get(from.chord.step)];
    if (!to || !tally) return;
    const [takenMs, writtenMs] = [to.atMs - from.atMs, to.chord.atMs - from.chord.atMs];
    const isStop = takenMs > STOP.times * Math.min(ratio, 4) * writtenMs + STOP.ms;
    ratio = takenMs / writtenMs;
    if (isStop) tally.stops++;
    else [tally.takenMs, tally.writtenMs] = [tally.takenMs + takenMs, tally.writtenMs + writtenMs];
  });
  return [...tallies.values()]
    .sort((a, b) => a.step - b.step)
    .map(({ takenMs, writtenMs, ...tally }) => ({ ...tally, tempo: takenMs > 0 ? writtenMs / takenMs : undefined }));
}

/** Judges all that a follower has been given so far. The try may go on afterwards. */
export function judge(follower: Follower): Judgement {
  const { graph, strikes, timeline } = follower;
  const played = strikes.map((strike): JudgedStrike => ({ ...strike, verdict: 'unplaced' }));
  const parts = stretchesOf(graph, follower.path(), strikes).map((stretch) => {
    const own = played.slice(stretch.from, stretch.to);
    const written = judgeWritten(reached(stretch, judgeStretch(stretch, own)), follower);
    return { written, measures: judgeMeasures(timeline, stretch, own, written) };
  });
  return {
    played,
    written: parts.flatMap(({ written }) => written),
    measures: parts.flatMap(({ measures }) => measures),
  };
}
