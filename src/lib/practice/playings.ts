/** Sorts the judge's notes by the chords that the chosen hands have to play. */
import type { JudgedNote, Judgement } from '../following/judge';
import { firstIndex } from '../numbers';
import type { Chord } from '../timeline/chords';
import { WRITTEN_VERDICTS, type NoteVerdict, type Timing } from './verdict';

/** One playing of one chord. */
export interface Playing {
  chord: Chord;
  /** On the clock. */
  atMs: number;
  notes: NoteVerdict[];
  /** The written keys that the judge has accounted for. A hand that rests leaves some out. */
  keys: Set<number>;
  timing?: Timing;
}

/** A gap is a stop when it is this many times as long as the pace before it suggests, and this much more. */
const STOP = { times: 3, ms: 1500, slowest: 4 };

function addWritten(playings: Playing[], { note, verdict, atMs }: JudgedNote, chords: readonly Chord[]): void {
  const chord = chords[firstIndex(chords, (other) => other.atMs >= note.atMs)];
  const { midi } = note;
  if (chord?.atMs !== note.atMs || !chord.keys.has(midi)) return;
  let playing = playings.at(-1);
  if (playing?.chord !== chord || playing.keys.has(midi)) {
    playings.push((playing = { chord, atMs, notes: [], keys: new Set() }));
  }
  playing.atMs = Math.min(playing.atMs, atMs);
  playing.keys.add(midi);
  if (verdict !== 'replaced') playing.notes.push({ verdict: WRITTEN_VERDICTS[verdict], midi, atMs, written: note });
}

/** The playing of the chord at that position, if it is one of those around that time, or else the nearest in time. */
function playingNear(playings: readonly Playing[], atMs: number, positionMs: number | undefined): Playing | undefined {
  const after = firstIndex(playings, (playing) => playing.atMs >= atMs);
  const around = playings.slice(Math.max(0, after - 2), after + 2);
  around.sort((a, b) => Math.abs(a.atMs - atMs) - Math.abs(b.atMs - atMs));
  return around.find(({ chord }) => chord.atMs === positionMs) ?? around[0];
}

function findStops(playings: readonly Playing[]): void {
  const struck = playings.filter(({ notes }) => notes.some(({ verdict }) => verdict === 'right'));
  let ratio = Infinity;
  struck.forEach((to, at) => {
    const from = struck[at - 1];
    if (!from || to.chord.atMs <= from.chord.atMs) return;
    const [takenMs, writtenMs] = [to.atMs - from.atMs, to.chord.atMs - from.chord.atMs];
    if (takenMs > STOP.times * Math.min(ratio, STOP.slowest) * writtenMs + STOP.ms) to.timing = 'stop';
    ratio = Math.max(0, takenMs) / writtenMs;
  });
}

/** In the order of playing. */
export function playingsOf({ written, played }: Judgement, chords: readonly Chord[]): Playing[] {
  const playings: Playing[] = [];
  for (const note of written) addWritten(playings, note, chords);
  for (const { verdict, midi, atMs, place, note } of played) {
    if (verdict !== 'wrong') continue;
    playingNear(playings, atMs, place?.positionMs)?.notes.push({ verdict, midi, atMs, written: note });
  }
  findStops(playings);
  return playings;
}
