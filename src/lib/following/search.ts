/** A beam search over the chord graph, one onset at a time. It knows the score and the timing, but not the input. */
import type { Hands } from '../timeline/timeline';
import { countBits, HANDS, type ChordGraph, type ScoreChord } from './chordGraph';
import { Jumps, type ChordRange } from './jumps';
import type { Hypothesis, Observation } from './observation';
import { gapOdds, paceAfter, UNKNOWN_PACE, writtenGap, type GapOdds, type Pace } from './timing';

const BEAM = 32;
/** A hypothesis this much less likely than the best is dropped. */
const CUT = 1e-7;
const SLOTS = { both: 0, right: 1, left: 2 };
/** The probabilities, at each onset, that a hand joins or drops out, and that the pianist jumps without a stop. */
const HAND_CHANGE = 1e-3;
const SUDDEN_JUMP = 1e-7;
/** The same for leaving the score, and for coming back to it. */
const STRAY = 1e-7;
const STRAY_AFTER_STOP = 0.03;
const RETURN = 0.2;
/**
 * After an unusual jump, a hypothesis loses a little at each onset while the old place is kept in the beam. So if the
 * old place turns out to read alike, the pianist is taken to have fumbled there and not to have left it.
 */
const PROBATION = { onsets: 80, factor: 0.6, oldPlace: 1e-4 };
/** How much of a hypothesis's fumbling is left after each onset. */
const CALMING = 0.8;
/** Powers that soften the cost of a chord's missing notes: where the last ones lacked some too, and for one hand. */
const THINNING = { relief: 0.7, oneHand: 0.55 };
/** The share of written gaps that are kept to in no way. */
const FREE_TIME = 0.005;
/** Onsets closer than this are taken for one chord when looking a place up. */
const TOGETHER_MS = 45;
const STOP_MS = 1000;
const LOOKUP_KEYS = 3;

export class Search {
  /** Likeliest first. */
  beam: Hypothesis[] = [];
  /** The probability that the playing is at none of those places. */
  astray = 1;
  /** Jumps are measured from here. */
  private origin: { chord: ScoreChord; hands: Hands; pace: Pace };
  /** The best account up to the last onset that had a place. */
  private lastPlaced: Hypothesis | undefined;
  private pointedTo: ChordRange | undefined;
  private readonly jumps: Jumps;
  private next = new Map<number, Hypothesis>();
  private floor = 0;
  /** Whether the pianist has stopped since they last had a place. */
  private hasStopped = true;
  private onset = -1;
  private lastMs = -Infinity;
  private keysNow: number[] = [];
  private keysBefore: number[] = [];

  /** The graph has a chord at least. With `told` both, the pianist may still play one hand. */
  constructor(
    private readonly graph: ChordGraph,
    private readonly told: Hands,
  ) {
    this.jumps = new Jumps(graph);
    this.origin = { chord: graph.chords[0] as ScoreChord, hands: told, pace: UNKNOWN_PACE };
  }

  /** The end of the best account of all the onsets so far. */
  get best(): Hypothesis | undefined {
    const [first] = this.beam;
    return first && first.weight > this.astray ? first : this.lastPlaced;
  }

  /** The pianist is about to play in this range. `kept` is the probability that they go on where they were. */
  pointTo(range: ChordRange, kept: number): void {
    this.lastPlaced = this.best;
    this.pointedTo = range;
    this.origin = { ...this.origin, chord: this.graph.chords[range.first] as ScoreChord };
    this.beam = kept > 0 ? this.beam : [];
    for (const hypothesis of this.beam) hypothesis.weight *= kept;
    this.astray = 1 - kept * (1 - this.astray);
  }

  observe(observation: Observation): void {
    const sinceMs = Math.min(60_000, Math.max(0, observation.atMs - this.lastMs));
    this.lastMs = observation.atMs;
    this.onset++;
    if (sinceMs > TOGETHER_MS) [this.keysBefore, this.keysNow] = [this.keysNow, []];
    if (this.keysNow.length < 12) this.keysNow.push(...observation.keys.slice(0, LOOKUP_KEYS));
    this.next = new Map();
    this.floor = 0;

    const [first] = this.beam;
    const odds = gapOdds(sinceMs, first ? this.dueMs(first) : 0);
    // The odds that nothing was played, in which case every hypothesis stays as it is.
    const nothing = 1 / Math.max(1e-3, observation.probability) - 1;
    for (const from of this.beam) {
      this.stay(from, observation, odds, nothing);
      this.advance(from, from.hands, from.weight, observation, odds);
    }
    for (const hands of this.told === 'both' ? HANDS : []) {
      if (first && hands !== first.hands) this.advance(first, hands, first.weight * HAND_CHANGE, observation, odds);
    }
    if (sinceMs > STOP_MS) this.hasStopped = true;
    const placed = 1 - this.astray;
    this.jump(observation, placed * (odds.stop + SUDDEN_JUMP));
    this.prune(this.astray * (1 - RETURN + nothing) + placed * (STRAY + odds.stop * STRAY_AFTER_STOP));
  }

  /** How long after its chord the next one is due. */
  private dueMs({ chord, hands, pace }: Hypothesis): number {
    return (this.graph.nextFrom(chord, hands)?.gapMs ?? 0) * pace.ratio;
  }

  private stay(from: Hypothesis, observation: Observation, odds: GapOdds, nothing: number): void {
    const more = observation.continues(from) * odds.chord;
    const ornament = observation.adorns(from) * odds.ornament;
    const added = (observation.adds(from) * (odds.any + odds.chord)) / 2;
    const weight = from.weight * (more + ornament + added + nothing);
    if (weight <= this.floor) return;
    const { chord, hands, enteredMs, pace, thinning } = from;
    const move =
      more > Math.max(ornament, added + nothing) ? 'continues' : ornament > added + nothing ? 'adorns' : 'adds';
    const heard = move === 'adds' ? from.heard : from.heard | struck(chord, observation);
    const fumbling = from.fumbling * CALMING + (move === 'adds' && added > nothing ? 1 - CALMING : 0);
    this.keep({
      chord,
      hands,
      heard,
      enteredMs,
      pace,
      move,
      fumbling,
      thinning,
      probation: Math.max(0, from.probation - 1),
      onset: this.onset,
      weight,
      previous: from,
    });
  }

  private advance(from: Hypothesis, hands: Hands, base: number, observation: Observation, odds: GapOdds): void {
    const enteredMs = observation.atMs;
    const elapsedMs = Math.max(0, enteredMs - from.enteredMs);
    const unheard = countBits(from.chord.masks[hands] & ~from.heard);
    const fumbling = from.fumbling * CALMING;
    const thinning = from.thinning * CALMING + (unheard > 0 ? 1 - CALMING : 0);
    const strictness = (hands === 'both' ? 1 : THINNING.oneHand) * (1 - THINNING.relief * from.thinning);
    for (const edge of this.graph.edgesFrom(from.chord, hands)) {
      const { to: chord, gapMs } = edge;
      const fit = observation.begins(chord, hands);
      if (fit === 0) continue;
      const omitted =
        observation.omits(unheard, 0) ** strictness * observation.omits(edge.skippedNotes, edge.skippedChords);
      const timing = writtenGap(elapsedMs, gapMs, from.pace) / odds.usual + odds.stop + FREE_TIME * odds.any;
      const weight = base * edge.prior * fit * omitted * timing;
      if (weight <= this.floor) continue;
      const [heard, pace] = [struck(chord, observation), paceAfter(from.pace, elapsedMs, gapMs)];
      this.keep({
        chord,
        hands,
        heard,
        enteredMs,
        pace,
        move: 'begins',
        fumbling,
        thinning,
        probation: Math.max(0, from.probation - 1),
        onset: this.onset,
        weight,
        previous: from,
      });
    }
  }

  /** Starts hypotheses afresh, for a pianist who leaves their place, and for one who had none. */
  private jump(observation: Observation, leaving: number): void {
    const { origin, pointedTo, told, astray, jumps } = this;
    const keys = observation.keys.slice(0, LOOKUP_KEYS);
    const before = this.keysBefore.sort((a, b) => b - a).slice(0, LOOKUP_KEYS);
    const pace = { ratio: origin.pace.ratio, basisMs: Math.min(origin.pace.basisMs, 300) };
    const offerWith =
      (mass: number, previous: Hypothesis | undefined, isUsual: (chord: ScoreChord) => boolean) =>
      (chord: ScoreChord, prior: number) => {
        if (mass * prior * 25 <= this.floor) return;
        const heard = struck(chord, observation);
        const probation = isUsual(chord) ? 0 : PROBATION.onsets;
        for (const hands of told === 'both' ? HANDS : [told]) {
          if (hands !== 'both' && hands !== origin.hands && !(heard & chord.masks[hands])) continue;
          const weight = mass * prior * (hands === origin.hands ? 1 : 0.1) * observation.begins(chord, hands);
          if (weight <= this.floor) continue;
          this.keep({
            chord,
            hands,
            heard,
            enteredMs: observation.atMs,
            pace,
            move: 'jumps',
            fumbling: 0,
            thinning: 0,
            probation,
            onset: this.onset,
            weight,
            previous,
          });
        }
      };
    const returning = astray * RETURN;
    const mass = leaving + returning;
    const previous = leaving > returning ? this.beam[0] : this.lastPlaced;
    if (pointedTo)
      jumps.within(
        pointedTo,
        before,
        keys,
        offerWith(astray, this.lastPlaced, () => true),
      );
    const elsewhere = pointedTo ? 0.2 : 1;
    if (mass > this.floor)
      jumps.near(
        origin.chord,
        keys,
        offerWith(
          mass * elsewhere,
          previous,
          ({ step }) => Math.abs(step - origin.chord.step) <= (this.hasStopped ? 8 : 0),
        ),
      );
    if (returning > 10 * this.floor) {
      jumps.anywhere(
        origin.chord,
        before,
        keys,
        offerWith(returning * elsewhere, this.lastPlaced, () => false),
      );
    }
  }

  /** Hypotheses that meet share their probability, and the likelier one's past. */
  private keep(hypothesis: Hypothesis): void {
    const { chord, hands, move } = hypothesis;
    const slot = (chord.index * 3 + SLOTS[hands]) * 2 + (move === 'begins' || move === 'jumps' ? 1 : 0);
    const rival = this.next.get(slot);
    const likelier = rival && rival.weight >= hypothesis.weight ? rival : hypothesis;
    likelier.weight = hypothesis.weight + (rival?.weight ?? 0);
    this.next.set(slot, likelier);
    if (likelier.weight * CUT > this.floor) this.floor = likelier.weight * CUT;
  }

  private prune(astray: number): void {
    const all = [...this.next.values()];
    let [onProbation, other] = [0, 0];
    for (const hypothesis of all) {
      if (hypothesis.probation > 0) onProbation = Math.max(onProbation, (hypothesis.weight *= PROBATION.factor));
      else other = Math.max(other, hypothesis.weight);
    }
    const lift = (onProbation * PROBATION.oldPlace) / other;
    if (lift > 1) for (const hypothesis of all) if (hypothesis.probation === 0) hypothesis.weight *= lift;
    const kept = all.filter(({ weight }) => weight > this.floor);
    this.beam = kept.sort((a, b) => b.weight - a.weight).slice(0, BEAM);
    let total = astray;
    for (const { weight } of this.beam) total += weight;
    for (const hypothesis of this.beam) hypothesis.weight /= total;
    this.astray = astray / total;

    const [first] = this.beam;
    if (!first || this.astray > 0.01) return;
    this.lastPlaced = this.origin = first;
    this.pointedTo = undefined;
    if (this.astray < 1e-6) this.hasStopped = false;
  }
}

function struck({ keys }: ScoreChord, observation: Observation): number {
  let mask = 0;
  for (const key of observation.keys) {
    const at = keys.indexOf(key);
    if (at >= 0) mask |= 1 << at;
  }
  return mask;
}
