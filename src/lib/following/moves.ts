/** The ways in which a hypothesis accounts for one more onset. */
import type { Hands } from '../timeline/timeline';
import type { Beam } from './beam';
import { countBits, HANDS, type Edge, type ScoreChord } from './chordGraph';
import type { Hypothesis, Observation } from './observation';
import { paceAfter, writtenGap, type GapOdds, type Pace } from './timing';

/** The onset being weighed, and the beam that its hypotheses go to. */
export interface Onset {
  onset: number;
  observation: Observation;
  odds: GapOdds;
  /** The odds that nothing was played, in which case every hypothesis stays as it is. */
  nothing: number;
  beam: Beam;
}

/** What a hypothesis that starts afresh takes over from the playing before. */
export interface Restart {
  told: Hands;
  hands: Hands;
  pace: Pace;
  probation: number;
  previous: Hypothesis | undefined;
}

/** How much of a hypothesis's `fumbling` or `thinning` is left after each step. */
const FADE = 0.8;
/** Powers that soften the cost of a chord's missing notes: where the last ones lacked some too, and for one hand. */
const THINNING = { relief: 0.7, oneHand: 0.55 };
/** The share of written gaps that are kept to in no way. */
const FREE_TIME = 0.005;
/** How likely a pianist is to start again with other hands than before. */
const OTHER_HANDS = 0.1;
/** No observation fits better, so a place that would fail with this is not tried. */
const BEST_FIT = 25;

function struck({ keys }: ScoreChord, observation: Observation): number {
  let mask = 0;
  for (const key of observation.keys) {
    const at = keys.indexOf(key);
    if (at >= 0) mask |= 1 << at;
  }
  return mask;
}

export function stay(from: Hypothesis, { observation, odds, nothing, onset, beam }: Onset): void {
  const more = observation.continues(from) * odds.chord;
  const ornament = observation.adorns(from) * odds.ornament;
  const added = (observation.adds(from) * (odds.any + odds.chord)) / 2;
  const weight = from.weight * (more + ornament + added + nothing);
  if (weight <= beam.floor) return;
  const { chord, hands, enteredMs, pace, thinning } = from;
  const move =
    more > Math.max(ornament, added + nothing) ? 'continues' : ornament > added + nothing ? 'adorns' : 'adds';
  const heard = move === 'adds' ? from.heard : from.heard | struck(chord, observation);
  const fumbling = from.fumbling * FADE + (move === 'adds' && added > nothing ? 1 - FADE : 0);
  beam.add({
    chord,
    hands,
    heard,
    enteredMs,
    pace,
    move,
    fumbling,
    thinning,
    probation: Math.max(0, from.probation - 1),
    onset,
    weight,
    previous: from,
  });
}

/** `edges` are those of `hands`, and `base` is the weight that takes them. */
export function advance(from: Hypothesis, hands: Hands, edges: readonly Edge[], base: number, next: Onset): void {
  const { observation, odds, onset, beam } = next;
  const enteredMs = observation.atMs;
  const elapsedMs = Math.max(0, enteredMs - from.enteredMs);
  const unheard = countBits(from.chord.masks[hands] & ~from.heard);
  const fumbling = from.fumbling * FADE;
  const thinning = from.thinning * FADE + (unheard > 0 ? 1 - FADE : 0);
  const strictness = (hands === 'both' ? 1 : THINNING.oneHand) * (1 - THINNING.relief * from.thinning);
  for (const edge of edges) {
    const { to: chord, gapMs } = edge;
    const fit = observation.begins(chord, hands);
    if (fit === 0) continue;
    const omitted =
      observation.omits(unheard, 0) ** strictness * observation.omits(edge.skippedNotes, edge.skippedChords);
    const timing = writtenGap(elapsedMs, gapMs, from.pace) / odds.usual + odds.stop + FREE_TIME * odds.any;
    const weight = base * edge.prior * fit * omitted * timing;
    if (weight <= beam.floor) continue;
    const [heard, pace] = [struck(chord, observation), paceAfter(from.pace, elapsedMs, gapMs)];
    beam.add({
      chord,
      hands,
      heard,
      enteredMs,
      pace,
      move: 'begins',
      fumbling,
      thinning,
      probation: Math.max(0, from.probation - 1),
      onset,
      weight,
      previous: from,
    });
  }
}

export function jump(chord: ScoreChord, base: number, restart: Restart, { observation, onset, beam }: Onset): void {
  if (base * BEST_FIT <= beam.floor) return;
  const { told, pace, probation, previous } = restart;
  const heard = struck(chord, observation);
  for (const hands of told === 'both' ? HANDS : [told]) {
    if (hands !== 'both' && hands !== restart.hands && !(heard & chord.masks[hands])) continue;
    const weight = base * (hands === restart.hands ? 1 : OTHER_HANDS) * observation.begins(chord, hands);
    if (weight <= beam.floor) continue;
    beam.add({
      chord,
      hands,
      heard,
      enteredMs: observation.atMs,
      pace,
      move: 'jumps',
      fumbling: 0,
      thinning: 0,
      probation,
      onset,
      weight,
      previous,
    });
  }
}
