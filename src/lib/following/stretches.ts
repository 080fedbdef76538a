/** Cuts a try where the pianist jumped, and times the chords of each part. */
import { firstIndex } from '../numbers';
import type { ChordGraph, ScoreChord } from './chordGraph';
import type { Strike } from './follower';
import type { Hypothesis } from './observation';

/** A chord, and when it was played or would have been. */
export interface TimedChord {
  chord: ScoreChord;
  atMs: number;
  /** False where the time is worked out from the chords around. */
  wasPlayed: boolean;
}

/** Part of a try that runs straight along the played order. */
export interface Stretch {
  /** Consecutive, and reaching a little beyond what was surely played. */
  chords: TimedChord[];
  /** Indices of its strikes; `to` is excluded. */
  from: number;
  to: number;
  /** Whether it was entered, or left, without a break: at a repeat or round a loop. */
  turnsIn: boolean;
  turnsOut: boolean;
}

interface Run {
  path: Hypothesis[];
  turnsIn: boolean;
}

const MARGIN_CHORDS = 6;
/** More notes than this in a row that fit nowhere are not an attempt at the score. */
const MOST_UNPLACED = 12;
/** Fewer notes than this may fit a place by chance. */
const FEWEST_PLACED = 5;

function join(graph: ChordGraph, from: Hypothesis, to: Hypothesis): 'straight' | 'turn' | 'jump' {
  if (to.move === 'begins') {
    const edge = graph.edgesFrom(from.chord, to.hands).find((other) => other.to === to.chord);
    return edge?.prior === 1 && to.chord.index > from.chord.index ? 'straight' : 'turn';
  }
  if (to.move !== 'jumps') return 'straight';
  // A pianist who fumbles through some chords has not skipped them.
  const passed = to.chord.index - from.chord.index;
  const fumbled = to.onset - from.onset - 1;
  return passed > 0 && passed <= MARGIN_CHORDS + 2 * fumbled && fumbled <= 4 * MOST_UNPLACED ? 'straight' : 'jump';
}

function runsOf(graph: ChordGraph, path: readonly Hypothesis[], first: number): Run[] {
  const runs: Run[] = [];
  path.forEach((hypothesis, at) => {
    const before = path[at - 1];
    const kind = before ? join(graph, before, hypothesis) : 'jump';
    if (kind === 'straight') runs.at(-1)?.path.push(hypothesis);
    else runs.push({ path: [hypothesis], turnsIn: kind === 'turn' });
  });
  return runs.filter(({ path: own, turnsIn }, at) => {
    const unplacedBefore = (own[0] as Hypothesis).onset - (runs[at - 1]?.path.at(-1)?.onset ?? first - 1) - 1;
    return turnsIn || own.length >= FEWEST_PLACED || unplacedBefore <= MOST_UNPLACED || runs[at + 1]?.turnsIn;
  });
}

/** Each chord that the path visits, at the middle one of its notes. */
function anchorsOf(path: readonly Hypothesis[], strikes: readonly Strike[]): TimedChord[] {
  const anchors: TimedChord[] = [];
  let times: number[] = [];
  for (const { chord, onset, move } of path) {
    const { atMs, midi } = strikes[onset] as Strike;
    if (anchors.at(-1)?.chord !== chord) {
      anchors.push({ chord, atMs, wasPlayed: true });
      times = [];
    }
    if (move === 'adds' || move === 'adorns' || !chord.keys.includes(midi)) continue;
    times.push(atMs);
    (anchors.at(-1) as TimedChord).atMs = times[(times.length - 1) >> 1] as number;
  }
  return anchors;
}

function timeChords({ chords }: ChordGraph, path: readonly Hypothesis[], strikes: readonly Strike[]): TimedChord[] {
  const anchors = anchorsOf(path, strikes);
  const [first, last] = [anchors[0], anchors.at(-1)] as [TimedChord, TimedChord];
  const reach = chords.slice(Math.max(0, first.chord.index - MARGIN_CHORDS), last.chord.index + MARGIN_CHORDS + 1);
  const ratioAt = (at: number) => (path[Math.min(path.length - 1, at)] as Hypothesis).pace.ratio;
  let next = 0;
  return reach.map((chord) => {
    const [before, after] = [anchors[next - 1], anchors[next]];
    if (after?.chord === chord) return anchors[next++] as TimedChord;
    const near = before ?? first;
    const ratio =
      before && after
        ? (after.atMs - before.atMs) / (after.chord.atMs - before.chord.atMs)
        : ratioAt(before ? Infinity : 2 * MARGIN_CHORDS);
    return { chord, atMs: near.atMs + (chord.atMs - near.chord.atMs) * ratio, wasPlayed: false };
  });
}

/** The strike that follows the longest silence in `from` to `to`, inclusive. */
function afterLongestSilence(strikes: readonly Strike[], from: number, to: number): number {
  const silence = (at: number) => (strikes[at]?.atMs ?? Infinity) - (strikes[at - 1]?.atMs ?? -Infinity);
  let found = from;
  for (let at = from + 1; at <= to; at++) if (silence(at) > silence(found)) found = at;
  return found;
}

/** `path` accounts for the strikes from the index `first` on. */
export function stretchesOf(
  graph: ChordGraph,
  path: readonly Hypothesis[],
  strikes: readonly Strike[],
  first: number,
): Stretch[] {
  const runs = runsOf(graph, path, first);
  const firstOf = (run?: Run) => run?.path[0]?.onset ?? strikes.length;
  const endOf = (run?: Run) => (run?.path.at(-1)?.onset ?? first - 1) + 1;
  return runs.map((run, at) => {
    const [before, after] = [runs[at - 1], runs[at + 1]];
    return {
      chords: timeChords(graph, run.path, strikes),
      from: afterLongestSilence(strikes, Math.max(endOf(before), firstOf(run) - MOST_UNPLACED), firstOf(run)),
      to: afterLongestSilence(strikes, endOf(run), Math.min(firstOf(after), endOf(run) + MOST_UNPLACED)),
      turnsIn: run.turnsIn,
      turnsOut: after?.turnsIn ?? false,
    };
  });
}

/** The index of the chord nearest in time. */
export function chordNear(chords: readonly TimedChord[], atMs: number): number {
  const after = firstIndex(chords, (chord) => chord.atMs >= atMs);
  const [earlyMs, lateMs] = [chords[after - 1]?.atMs ?? -Infinity, chords[after]?.atMs ?? Infinity];
  return atMs - earlyMs < lateMs - atMs ? after - 1 : after;
}
