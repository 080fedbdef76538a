/** Judges the notes of one stretch. */
import type { PlayedNote } from '../timeline/playedNotes';
import type { Strike } from './follower';
import { pairUp, type Due } from './matching';
import { chordNear, type Stretch, type TimedChord } from './stretches';

/**
 * Only `wrong` is a fault. `repeated` is a right key struck again. `unsure` is not in the score, but may never have been
 * played. `unplaced` was played while the pianist was at no place in the score.
 */
export type Verdict = 'right' | 'wrong' | 'ornament' | 'repeated' | 'unsure' | 'unplaced';

export interface JudgedStrike extends Strike {
  verdict: Verdict;
  /** Where in the played order it fell. Undefined when unplaced. */
  place?: { positionMs: number; step: number; beat: number };
  /** The written note that a right one is, or that a wrong one took the place of. */
  note?: PlayedNote;
}

/** A written note, with its chord's index in the stretch. */
export interface Slot extends Due {
  note: PlayedNote;
  chord: number;
  strike?: JudgedStrike;
}

/** A note may always be this far from its chord, and otherwise as far as the chord before or after. */
const DRIFT_MS = 600;
/** The same for a wrong note and the written one that it replaces, with half the way to those chords. */
const SLIP_MS = 120;
const ORNAMENT_MS = 400;
const TRILL_MS = 220;
const NEIGHBOUR = 2;
const OCTAVE = 12;
const SURELY_PLAYED = 0.98;

function slotsOf(chords: readonly TimedChord[]): Slot[] {
  const played = chords.filter(({ wasPlayed }) => wasPlayed);
  const [first, last] = [played[0], played.at(-1)] as [TimedChord, TimedChord];
  return chords.flatMap(({ chord, atMs }, at) => {
    const fromMs = Math.min(atMs - DRIFT_MS, chords[at - 1]?.atMs ?? Infinity);
    const toMs = Math.max(atMs + DRIFT_MS, chords[at + 1]?.atMs ?? atMs + 5 * DRIFT_MS);
    // A chord beyond those that were surely played must not claim a spare note from among them, such as an ornament's.
    const span = {
      fromMs: chord.index > last.chord.index ? Math.max(fromMs, last.atMs) : fromMs,
      toMs: chord.index < first.chord.index ? Math.min(toMs, first.atMs) : toMs,
    };
    return chord.notes.map((note) => ({ note, chord: at, atMs, ...span }));
  });
}

function groupBy<T>(items: readonly T[], keyOf: (item: T) => number): T[][] {
  const groups: T[][] = [];
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return groups;
}

function settle(strike: JudgedStrike, verdict: Verdict, { chord }: TimedChord, slot?: Slot): void {
  strike.verdict = verdict;
  strike.place = { positionMs: chord.atMs, step: chord.step, beat: chord.beat };
  if (!slot) return;
  strike.note = slot.note;
  slot.strike = strike;
}

/** The distance in semitones to the nearest optional note around that time. */
function fromOrnament(chords: readonly TimedChord[], near: number, { midi, atMs }: Strike): number {
  let first = near;
  while (first > 0 && (chords[first] as TimedChord).atMs > atMs - ORNAMENT_MS) first--;
  let distance = Infinity;
  for (let at = first; at <= near || (chords[at]?.atMs ?? Infinity) < atMs + ORNAMENT_MS; at++) {
    for (const key of (chords[at] as TimedChord).chord.optional.both.keys)
      distance = Math.min(distance, Math.abs(key - midi));
  }
  return distance;
}

/** Whether a note lies quickly between two strikes of its neighbour, not both written: a trill of the pianist's own. */
function isInTrill(strikes: readonly JudgedStrike[], at: number, unmatched: ReadonlySet<Strike>): boolean {
  const { midi, atMs } = strikes[at] as Strike;
  const isBeside = (other: Strike) => {
    const apartMs = Math.abs(other.atMs - atMs);
    return other.midi !== midi && Math.abs(other.midi - midi) <= NEIGHBOUR && apartMs > 20 && apartMs < TRILL_MS;
  };
  const after = strikes.slice(at + 1, at + 6).filter(isBeside);
  return strikes
    .slice(Math.max(0, at - 5), at)
    .filter(isBeside)
    .some((one) => after.some((other) => other.midi === one.midi && (unmatched.has(one) || unmatched.has(other))));
}

/** Gives each of the stretch's strikes its verdict, and answers its written notes. */
export function judgeStretch({ chords }: Stretch, strikes: readonly JudgedStrike[]): Slot[] {
  const slots = slotsOf(chords);
  const slotsByKey = groupBy(slots, ({ note }) => note.midi);
  groupBy(strikes, ({ midi }) => midi).forEach((own, midi) => {
    const written = slotsByKey[midi] ?? [];
    const times = own.map(({ atMs }) => atMs);
    for (const [strike, due] of pairUp(times, written)) {
      const slot = written[due] as Slot;
      settle(own[strike] as JudgedStrike, 'right', chords[slot.chord] as TimedChord, slot);
    }
  });

  const openByChord = groupBy(
    slots.filter(({ strike }) => !strike),
    ({ chord }) => chord,
  );
  const unmatched = new Set(strikes.filter(({ verdict }) => verdict !== 'right'));
  strikes.forEach((strike, at) => {
    if (!unmatched.has(strike)) return;
    const { midi, atMs, probability = 1 } = strike;
    const near = chordNear(chords, atMs);
    const here = chords[near] as TimedChord;
    const open = [near, near - 1, near + 1]
      .flatMap((chord) => openByChord[chord] ?? [])
      .filter((slot) => !slot.strike && (slot.chord === near || Math.abs(slot.atMs - atMs) < SLIP_MS))
      .sort((a, b) => Math.abs(a.note.midi - midi) - Math.abs(b.note.midi - midi));
    const [meant] = open;
    const apart = meant ? Math.abs(meant.note.midi - midi) : Infinity;
    const ornament = fromOrnament(chords, near, strike);
    const sounding = here.atMs <= atMs ? here : chords[near - 1];

    if (ornament === 0) settle(strike, 'ornament', here);
    else if (probability < SURELY_PLAYED) settle(strike, 'unsure', here);
    else if (meant && apart <= NEIGHBOUR) settle(strike, 'wrong', chords[meant.chord] as TimedChord, meant);
    else if (ornament <= NEIGHBOUR || isInTrill(strikes, at, unmatched)) settle(strike, 'ornament', here);
    else if ([here, sounding].some((timed) => timed?.chord.keys.includes(midi))) settle(strike, 'repeated', here);
    else if (meant && apart <= OCTAVE) settle(strike, 'wrong', chords[meant.chord] as TimedChord, meant);
    else settle(strike, 'wrong', here);
  });
  return slots;
}
