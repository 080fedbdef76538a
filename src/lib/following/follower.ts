/** Keeps a pianist's place in a score. Times are on the caller's clock, and positions are those of the timeline. */
import type { KeyRange } from '../keyboard/noteInput';
import { firstIndex } from '../numbers';
import { beatAtMs } from '../score/tempo';
import type { Loop } from '../timeline/passes';
import { inLap, stepAt, stepOf, type Hands, type Timeline } from '../timeline/timeline';
import { ChordGraph, type ScoreChord } from './chordGraph';
import { KeyObservation, MIDI_RATES, type KeyRates } from './keyObservation';
import type { Hypothesis } from './observation';
import { Search } from './search';

export type Certainty = 'sure' | 'doubt' | 'lost';

/** A key that went down. */
export interface Strike {
  midi: number;
  atMs: number;
  /** Below 1 where the input is unsure that it was played. */
  probability?: number;
}

export interface Position {
  /** Of the chord last played, or of the place to start from. In a loop, it lies within one lap. */
  positionMs: number;
  step: number;
  /** Written measure, and quarter notes into it. */
  measure: number;
  beat: number;
  /** Of the next chord for the hands in use, if the pianist keeps to the played order. Past the lap at a loop's end. */
  nextMs: number | undefined;
  /** When the chord was played. Undefined until the pianist has played at this place. */
  playedAtMs: number | undefined;
  /** 1 is the written tempo. */
  tempo: number;
  hands: Hands;
  certainty: Certainty;
}

export interface FollowerOptions {
  /** With both, the follower also notices when one hand plays alone. */
  hands?: Hands;
  /** The keys that the instrument has. Notes beyond them are not expected. */
  range?: KeyRange;
  /** For an input that loses or invents more notes than a keyboard does. */
  rates?: KeyRates;
}

const SURE = 0.9;
/** How much likelier another place must be than the one held, before the position goes there. */
const ODDS_TO_MOVE = { usual: 10, unusual: 300 };
/** By the probability of playing something else: an onset has no place, and the place is found again. */
const ASTRAY = { unplaced: 0.1, found: 0.001 };
/** After so many onsets with no place, the position stays put; after more, and some time, the follower is lost. */
const UNPLACED = { untilHeld: 3, untilLost: 8, ms: 1500 };
/** An ornament shorter than this leaves the position at its chord. */
const ADORNED_MS = 300;
/** The silence after the last chord that ends a try, and the longer one where a repeat may still follow. */
const END_MS = { last: 1000, beforeRepeat: 4000 };

export class Follower {
  readonly graph: ChordGraph;
  readonly hands: Hands;
  /** All that it was given, in order. */
  readonly strikes: Strike[] = [];
  private readonly search: Search | undefined;
  readonly rates: KeyRates;
  private readonly lastStruckMs = new Map<number, number>();
  private held: Position;
  private heldChord: ScoreChord | undefined;
  private unplaced = { onsets: 0, sinceMs: 0 };

  /** Starts at the timeline's beginning. For a loop or a passage, give its timeline. */
  constructor(
    readonly timeline: Timeline,
    { hands = 'both', range, rates = MIDI_RATES }: FollowerOptions = {},
  ) {
    this.hands = hands;
    this.rates = rates;
    this.graph = new ChordGraph(timeline, range);
    this.search = this.graph.chords.length > 0 ? new Search(this.graph, hands) : undefined;
    const { number: measure } = stepOf(timeline, 0).measure;
    const unplayed = { nextMs: undefined, playedAtMs: undefined, tempo: 1, hands, certainty: 'sure' } as const;
    this.held = { positionMs: 0, step: 0, measure, beat: 0, ...unplayed };
    this.moveTo(0);
  }

  get position(): Position {
    return this.held;
  }

  /** A key has gone down, or with some probability was heard to. */
  play(midi: number, atMs: number, probability = 1): Position {
    const { search, graph, rates } = this;
    this.strikes.push({ midi, atMs, probability });
    if (!search) return this.held;
    const lastStruckMs = this.lastStruckMs.get(midi) ?? -Infinity;
    if (probability >= 0.5) this.lastStruckMs.set(midi, atMs);
    search.observe(new KeyObservation(graph.chords, rates, midi, atMs, probability, lastStruckMs));

    const { astray } = search;
    if (astray < ASTRAY.found) this.unplaced.onsets = 0;
    else if (astray > ASTRAY.unplaced && this.unplaced.onsets++ === 0) this.unplaced.sinceMs = atMs;
    const chosen = this.choose(search);
    if (chosen) this.hold(chosen, atMs);
    return (this.held = { ...this.held, certainty: this.certaintyAt(atMs, search) });
  }

  /** The pianist will start at this position, as after a tap on a measure. */
  moveTo(positionMs: number): void {
    const { chords } = this.graph;
    const from = Math.min(chords.length - 1, this.graph.indexAt(inLap(this.timeline, positionMs)));
    let first = from;
    while (chords[first]?.masks[this.held.hands] === 0 && chords[first + 1]) first++;
    this.search?.pointTo({ first, last: first }, 0);
    this.waitAt(chords[from], 'sure');
  }

  /** The pianist has turned by hand to the page with these written measures. */
  turnTo({ from, to }: Loop): void {
    const { graph, held, timeline } = this;
    const isShown = (measure: number | undefined) => measure !== undefined && measure >= from && measure <= to;
    if (isShown(held.measure) && held.certainty === 'sure') return;

    const shown = timeline.steps.filter(({ measure }) => isShown(measure.number)).map(({ index }) => index);
    const starts = shown.filter((step, at) => shown[at - 1] !== step - 1);
    // Of the page's passes, the one that the pianist is on or comes to next, else the last.
    const upcoming = shown.find((step) => step >= held.step) ?? Infinity;
    const firstStep = starts.filter((step) => step <= upcoming).at(-1);
    if (firstStep === undefined) return;
    let lastStep = firstStep;
    while (isShown(timeline.steps[lastStep + 1]?.measure.number)) lastStep++;

    const first = firstIndex(graph.chords, ({ step }) => step >= firstStep);
    const last = firstIndex(graph.chords, ({ step }) => step > lastStep) - 1;
    if (last < first) return;
    // A pianist who was being followed may only have turned early, or looked ahead.
    const wasFollowed = held.certainty === 'sure' && held.playedAtMs !== undefined;
    this.search?.pointTo({ first, last }, wasFollowed ? 0.5 : 0);
    if (wasFollowed) this.held = { ...held, certainty: 'doubt' };
    else this.waitAt(graph.chords[first], 'doubt');
  }

  /** The keys of the chord at the position and of the few that may come next. */
  expectedKeys(): number[] {
    const { heldChord, held, graph } = this;
    if (!heldChord) return [];
    return [
      ...new Set(
        [heldChord, ...graph.edgesFrom(heldChord, held.hands).map(({ to }) => to)].flatMap(({ keys }) => keys),
      ),
    ];
  }

  /** Whether the pianist has played to the end and stopped. A loop has no end. */
  hasFinished(nowMs: number): boolean {
    const { heldChord, held, timeline, graph } = this;
    if (timeline.cyclic || !heldChord || held.playedAtMs === undefined || held.certainty === 'lost') return false;
    const silentMs = nowMs - (this.strikes.at(-1)?.atMs ?? nowMs);
    if (held.nextMs === undefined) return silentMs >= END_MS.last;
    let last = graph.chords.length - 1;
    while (graph.chords[last]?.masks[held.hands] === 0) last--;
    const isLastWritten = graph.chords[last]?.measure === held.measure && graph.chords[last]?.beat === held.beat;
    return isLastWritten && silentMs >= END_MS.beforeRepeat + (held.nextMs - held.positionMs) / held.tempo;
  }

  /** The best account of each onset from that one on, with hindsight. Onsets that fitted nowhere have none. */
  path(fromOnset = 0): Hypothesis[] {
    const path: Hypothesis[] = [];
    for (let at = this.search?.best; at && at.onset >= fromOnset; at = at.previous) path.push(at);
    return path.reverse();
  }

  /** The hypothesis to show. It takes good odds to leave the place that is held. */
  private choose({ beam, astray }: Search): Hypothesis | undefined {
    const [best] = beam;
    if (!best) return undefined;
    if (this.unplaced.onsets > UNPLACED.untilHeld) return undefined;
    const here = beam.find(({ chord }) => this.isNearHeld(chord));
    const odds = best.probation > 0 ? ODDS_TO_MOVE.unusual : ODDS_TO_MOVE.usual;
    if (best.weight > odds * Math.max(astray, here?.weight ?? 0)) return best;
    return here && here.weight > astray / 100 ? here : undefined;
  }

  /** Within a measure of the position, or just along the graph from it. */
  private isNearHeld(chord: ScoreChord): boolean {
    const { heldChord, held } = this;
    if (!heldChord || Math.abs(chord.step - held.step) <= 1) return true;
    return this.graph.edgesFrom(heldChord, held.hands).some(({ to }) => to === chord);
  }

  private hold({ chord, hands, pace, enteredMs, move }: Hypothesis, nowMs: number): void {
    const next = this.graph.nextFrom(chord, hands);
    const nextMs = next && chord.atMs + next.gapMs;
    // A long trill or a cadenza carries the position on between two chords.
    const reachedMs =
      move === 'adorns' ? Math.min(chord.atMs + (nowMs - enteredMs) / pace.ratio, chord.optional[hands].lastMs) : 0;
    const place = reachedMs > chord.atMs + ADORNED_MS ? this.placeAt(reachedMs) : chord;
    const { atMs: positionMs, step, measure, beat } = place;
    const played = {
      playedAtMs: place === chord ? enteredMs : nowMs,
      tempo: 1 / pace.ratio,
      hands,
      certainty: 'doubt',
    } as const;
    this.heldChord = chord;
    this.held = { positionMs, step, measure, beat, nextMs, ...played };
  }

  private placeAt(atMs: number) {
    const { index, measure, startMs } = stepAt(this.timeline, atMs);
    return { atMs, step: index, measure: measure.number, beat: beatAtMs(measure.tempos, atMs - startMs).beat };
  }

  private waitAt(chord: ScoreChord | undefined, certainty: Certainty): void {
    if (!chord) return;
    const { atMs, step, measure, beat } = (this.heldChord = chord);
    this.unplaced.onsets = 0;
    this.held = { ...this.held, positionMs: atMs, step, measure, beat, nextMs: atMs, playedAtMs: undefined, certainty };
  }

  private certaintyAt(nowMs: number, { beam }: Search): Certainty {
    const { held, unplaced } = this;
    if (unplaced.onsets >= UNPLACED.untilLost && nowMs - unplaced.sinceMs >= UNPLACED.ms) return 'lost';
    if (unplaced.onsets > UNPLACED.untilHeld) return 'doubt';
    // Another pass through the same measures is the same place on the page.
    let agreed = 0;
    for (const { chord, weight } of beam) {
      if (Math.abs(chord.measure - held.measure) <= 1 || Math.abs(chord.step - held.step) <= 1) agreed += weight;
    }
    return agreed >= SURE ? 'sure' : 'doubt';
  }
}
