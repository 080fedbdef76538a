/** A beam search over the chord graph, one onset at a time. It knows the score and the timing, but not the input. */
import type { Hands } from '../timeline/timeline';
import { Beam, PROBATION } from './beam';
import { HANDS, type ChordGraph, type ScoreChord } from './chordGraph';
import { Jumps, MEASURES_BACK, type ChordRange } from './jumps';
import { advance, jump, stay, type Onset } from './moves';
import type { Hypothesis, Observation } from './observation';
import { gapOdds, UNKNOWN_PACE, type Pace } from './timing';

/** The probabilities, at each onset, that a hand joins or drops out, and that the pianist jumps without a stop. */
const HAND_CHANGE = 1e-3;
const SUDDEN_JUMP = 1e-7;
/** The same for leaving the score, and for coming back to it. */
const STRAY = 1e-7;
const RETURN = 0.2;
/** The share of stops after which the pianist plays something else. */
const STRAY_AFTER_STOP = 0.03;
/** Above 1, as other music in the same key fits a score better than chance does. */
const ASTRAY_FIT = 1.2;
/** By the probability of being astray: the pianist has a place, and has settled there after a stop. */
const PLACED = 0.003;
const SETTLED = 1e-6;
/** What is left for other places once the pianist has pointed to one. */
const NOT_POINTED_TO = 0.2;
/** A restart trusts the old tempo as it would this much playing. */
const RESTART_BASIS_MS = 300;
/** Onsets closer than this are taken for one chord when looking a place up. */
const TOGETHER_MS = 45;
const STOP_MS = 1000;
const LONGEST_GAP_MS = 60_000;
const LOOKUP_KEYS = 3;
const CHORD_KEYS = 12;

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
    const { graph } = this;
    const sinceMs = Math.min(LONGEST_GAP_MS, Math.max(0, observation.atMs - this.lastMs));
    this.lastMs = observation.atMs;
    if (sinceMs > STOP_MS) this.hasStopped = true;
    if (sinceMs > TOGETHER_MS) [this.keysBefore, this.keysNow] = [this.keysNow, []];
    if (this.keysNow.length < CHORD_KEYS) this.keysNow.push(...observation.keys);

    const [first] = this.beam;
    const dueMs = first ? (graph.nextFrom(first.chord, first.hands)?.gapMs ?? 0) * first.pace.ratio : 0;
    const odds = gapOdds(sinceMs, dueMs);
    const nothing = 1 / Math.max(1e-3, observation.probability) - 1;
    const next: Onset = { onset: ++this.onset, observation, odds, nothing, beam: new Beam() };
    for (const from of this.beam) {
      stay(from, next);
      advance(from, from.hands, graph.edgesFrom(from.chord, from.hands), from.weight, next);
    }
    for (const hands of this.told === 'both' ? HANDS : []) {
      if (!first || hands === first.hands) continue;
      advance(first, hands, graph.edgesFrom(first.chord, hands), first.weight * HAND_CHANGE, next);
    }
    const placed = 1 - this.astray;
    this.restart(next, placed * (odds.stop + SUDDEN_JUMP));
    this.accept(
      next.beam.prune(),
      this.astray * (ASTRAY_FIT + nothing) + placed * (STRAY + odds.stop * STRAY_AFTER_STOP),
    );
  }

  /** Starts hypotheses afresh, for a pianist who leaves their place, and for one who had none. */
  private restart(next: Onset, leaving: number): void {
    const { origin, pointedTo, told, astray, jumps, lastPlaced } = this;
    const { floor } = next.beam;
    const returning = astray * RETURN;
    if (!pointedTo && leaving + returning <= floor) return;

    const keys = next.observation.keys.slice(0, LOOKUP_KEYS);
    const before = this.keysBefore.sort((a, b) => b - a).slice(0, LOOKUP_KEYS);
    const pace = { ratio: origin.pace.ratio, basisMs: Math.min(origin.pace.basisMs, RESTART_BASIS_MS) };
    /** A jump of more than `usualSteps` goes on probation. */
    const offer = (mass: number, previous: Hypothesis | undefined, usualSteps: number) => {
      const usual = { told, hands: origin.hands, pace, previous, probation: 0 };
      const unusual = { ...usual, probation: PROBATION.onsets };
      return (chord: ScoreChord, prior: number) =>
        jump(chord, mass * prior, Math.abs(chord.step - origin.chord.step) <= usualSteps ? usual : unusual, next);
    };
    if (pointedTo) jumps.within(pointedTo, before, keys, offer(astray, lastPlaced, Infinity));
    const share = pointedTo ? NOT_POINTED_TO : 1;
    const previous = leaving > returning ? this.beam[0] : lastPlaced;
    jumps.near(origin.chord, keys, offer((leaving + returning) * share, previous, this.hasStopped ? MEASURES_BACK : 0));
    if (returning > 10 * floor) jumps.anywhere(origin.chord, before, keys, offer(returning * share, lastPlaced, -1));
  }

  /** Scales the weights to probabilities. */
  private accept(beam: Hypothesis[], astray: number): void {
    let total = astray;
    for (const { weight } of beam) total += weight;
    for (const hypothesis of beam) hypothesis.weight /= total;
    this.beam = beam;
    this.astray = astray / total;

    const [first] = beam;
    if (!first || this.astray > PLACED) return;
    this.lastPlaced = this.origin = first;
    this.pointedTo = undefined;
    if (this.astray < SETTLED) this.hasStopped = false;
  }
}
