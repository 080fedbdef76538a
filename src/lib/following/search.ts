/** A beam search over the chord graph, one onset at a time. It knows the score and the timing, but not the input. */
import type { Hands } from '../timeline/timeline';
import { countBits, type ChordGraph, type ScoreChord } from './chordGraph';
import { Jumps, type ChordRange } from './jumps';
import type { Hypothesis, Move, Observation } from './observation';
import { anyGap, chordGap, musicGap, paceAfter, stopGap, UNKNOWN_PACE, writtenGap, type Pace } from './timing';

const BEAM = 32;
/** A hypothesis this much less likely than the best is dropped. */
const CUT = 1e-7;
const HANDS = ['both', 'right', 'left'] as const;
const SLOTS = { both: 0, right: 1, left: 2 };
/** The probabilities, at each onset, that a hand joins or drops out, and that the pianist jumps without a stop. */
const HAND_CHANGE = 1e-3;
const SUDDEN_JUMP = 1e-4;
/** The same for leaving the score, and for coming back to it. */
const STRAY = 1e-4;
const RETURN = 0.2;
/** The share of written gaps that are kept to in no way. */
const FREE_TIME = 0.005;
/** Onsets closer than this are taken for one chord when looking a place up. */
const TOGETHER_MS = 45;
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

    // Timing is weighed against that of any music, as the observation's ratios are.
    const usual = musicGap(sinceMs);
    const stop = stopGap(sinceMs) / usual;
    // The odds that nothing was played, in which case every hypothesis stays as it is.
    const nothing = 1 / Math.max(1e-3, observation.probability) - 1;
    const [together, loose] = [chordGap(sinceMs) / usual, anyGap(sinceMs) / usual];
    for (const from of this.beam) {
      this.stay(from, observation, together, loose, nothing);
      this.advance(from, from.hands, from.weight, observation, usual, stop + FREE_TIME * loose);
    }
    const [first] = this.beam;
    for (const hands of first && this.told === 'both' ? HANDS : []) {
      if (!first || hands === first.hands) continue;
      this.advance(first, hands, first.weight * HAND_CHANGE, observation, usual, stop + FREE_TIME * loose);
    }
    const placed = 1 - this.astray;
    this.jump(observation, placed * (stop + SUDDEN_JUMP));
    this.prune(this.astray * (1 - RETURN + nothing) + placed * (STRAY + stop / 4));
  }

  private stay(from: Hypothesis, observation: Observation, together: number, loose: number, nothing: number): void {
    const more = observation.continues(from) * together;
    const added = observation.adds(from) * (loose + together / 4) + nothing;
    const { chord, hands, heard, enteredMs, pace } = from;
    const weight = from.weight * (more + added);
    if (weight <= this.floor) return;
    const move = more > added ? 'continues' : 'adds';
    this.keep(
      chord,
      hands,
      more > added ? heard | struck(chord, observation) : heard,
      enteredMs,
      pace,
      move,
      weight,
      from,
    );
  }

  private advance(from: Hypothesis, hands: Hands, base: number, observation: Observation, usual: number, free: number) {
    const elapsedMs = Math.max(0, observation.atMs - from.enteredMs);
    const unheard = countBits(from.chord.masks[hands] & ~from.heard);
    for (const edge of this.graph.edgesFrom(from.chord, hands)) {
      const { to, gapMs } = edge;
      const fit = observation.begins(to, hands);
      if (fit === 0) continue;
      const omitted = observation.omits(unheard + edge.skippedNotes, edge.skippedChords);
      const timing = writtenGap(elapsedMs, gapMs, from.pace) / usual;
      const weight = base * edge.prior * fit * omitted * (timing + free);
      if (weight <= this.floor) continue;
      const pace = paceAfter(from.pace, elapsedMs, gapMs);
      this.keep(to, hands, struck(to, observation), observation.atMs, pace, 'begins', weight, from);
    }
  }

  /** Starts hypotheses afresh, for a pianist who leaves their place, and for one who had none. */
  private jump(observation: Observation, leaving: number): void {
    const { origin, pointedTo, told, astray, jumps } = this;
    const keys = observation.keys.slice(0, LOOKUP_KEYS);
    const before = this.keysBefore.sort((a, b) => b - a).slice(0, LOOKUP_KEYS);
    const pace = { ratio: origin.pace.ratio, basisMs: Math.min(origin.pace.basisMs, 300) };
    const offerWith = (mass: number, previous: Hypothesis | undefined) => (chord: ScoreChord, prior: number) => {
      if (mass * prior * 25 <= this.floor) return;
      const heard = struck(chord, observation);
      for (const hands of told === 'both' ? HANDS : [told]) {
        if (hands !== 'both' && hands !== origin.hands && !(heard & chord.masks[hands])) continue;
        const weight = mass * prior * (hands === origin.hands ? 1 : 0.1) * observation.begins(chord, hands);
        if (weight > this.floor) this.keep(chord, hands, heard, observation.atMs, pace, 'jumps', weight, previous);
      }
    };
    const returning = astray * RETURN;
    const mass = leaving + returning;
    const previous = leaving > returning ? this.beam[0] : this.lastPlaced;
    if (pointedTo) jumps.within(pointedTo, before, keys, offerWith(astray, this.lastPlaced));
    const elsewhere = pointedTo ? 0.2 : 1;
    if (mass > this.floor) jumps.near(origin.chord, keys, offerWith(mass * elsewhere, previous));
    if (returning > 10 * this.floor) {
      jumps.anywhere(origin.chord, before, keys, offerWith(returning * elsewhere, this.lastPlaced));
    }
  }

  /** Hypotheses that meet share their probability, and the likelier one's past. */
  private keep(
    chord: ScoreChord,
    hands: Hands,
    heard: number,
    enteredMs: number,
    pace: Pace,
    move: Move,
    weight: number,
    previous: Hypothesis | undefined,
  ): void {
    const slot = (chord.index * 3 + SLOTS[hands]) * 2 + (move === 'begins' || move === 'jumps' ? 1 : 0);
    const rival = this.next.get(slot);
    if (rival && rival.weight >= weight) {
      rival.weight += weight;
      return;
    }
    const total = weight + (rival?.weight ?? 0);
    this.next.set(slot, { chord, hands, heard, enteredMs, pace, move, onset: this.onset, weight: total, previous });
    if (total * CUT > this.floor) this.floor = total * CUT;
  }

  private prune(astray: number): void {
    const kept = [...this.next.values()].filter(({ weight }) => weight > this.floor);
    this.beam = kept.sort((a, b) => b.weight - a.weight).slice(0, BEAM);
    let total = astray;
    for (const { weight } of this.beam) total += weight;
    for (const hypothesis of this.beam) hypothesis.weight /= total;
    this.astray = astray / total;

    const [first] = this.beam;
    if (!first || this.astray > 0.01) return;
    this.lastPlaced = this.origin = first;
    this.pointedTo = undefined;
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
