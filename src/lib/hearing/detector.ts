import type { OwnSound } from '../playback/soundLog';
import { describeKey, describeScene, EVIDENCE_SIZE, type Context } from './evidence';
import { runNetwork } from './network';
import { likelyKeys, touches } from './partials';
import { Resampler } from './resampler';
import { RATE, Spectrogram, type Peak } from './spectrogram';
import { Tuning } from './tuning';
import weights from './weights.json';

/** In log odds. An awaited key counts on one very sure frame or two fairly sure ones, and any other only on two. */
export const SURE = { atOnce: 4.5, twice: 0.5, unawaited: 2 };
/** A strike is usually heard this long after it. */
const HEARING_MS = 75;
/** A strike looks new for this long after it was heard. */
const FRESH_MS = 150;
/** The app's own sound may still be arriving, or look new, for this long after its start. */
const ECHO_MS = 400;
const UNAWAITED_KEYS_TRIED = 2;

/** What the detector asks of the practice that it serves. Times are on the clock given to `push`. */
export interface Practice {
  awaited(): readonly number[];
  /** The app's own sounds that began in this span. */
  ownSounds(fromMs: number, toMs: number): readonly OwnSound[];
  /** A key was struck, awaited or not. */
  onStrike(midi: number, atMs: number): void;
}

/** The log odds that a key has just been struck. */
export type Judge = (evidence: Float32Array, midi: number, nowMs: number) => number;

const trainedJudge: Judge = (evidence) => runNetwork(weights, evidence);

/** Hears the keys of a piano: samples in, strikes out. It tests the awaited keys, and the likeliest others. */
export class Detector {
  private readonly resampler: Resampler;
  private readonly sound = new Spectrogram();
  private readonly tuning = new Tuning();
  private readonly evidence = new Float32Array(EVIDENCE_SIZE);
  private heard: { midi: number; atMs: number }[] = [];
  /** The odds of the keys that were tested on the frame before. */
  private lastOdds = new Map<number, number>();

  constructor(
    sampleRate: number,
    private readonly practice: Practice,
    private readonly judge = trainedJudge,
  ) {
    this.resampler = new Resampler(sampleRate, RATE);
  }

  /** `endMs` is the time of the last sample. */
  push(samples: Float32Array, endMs: number): void {
    this.sound.push(this.resampler.push(samples), (samplesLeft) => this.listen(endMs - (1000 * samplesLeft) / RATE));
  }

  private listen(nowMs: number): void {
    const { sound, practice, lastOdds } = this;
    this.lastOdds = new Map();
    const awaited = practice.awaited();
    const peaks = sound.ready && awaited.length > 0 ? sound.newPeaks() : [];
    if (peaks.length === 0) return;

    this.heard = this.heard.filter(({ atMs }) => nowMs - atMs < FRESH_MS);
    const own = practice.ownSounds(nowMs - ECHO_MS, nowMs);
    const ownKeys = own.flatMap(({ midi }) => midi ?? []);
    const heardKeys = this.heard.map(({ midi }) => midi);
    const context: Context = {
      awaited,
      known: [...ownKeys, ...heardKeys.filter((midi) => !awaited.includes(midi))],
      ownNote: ownKeys.length > 0,
      ownTick: ownKeys.length < own.length,
      tuning: this.tuning.at(nowMs),
    };
    const keys = this.keysToTest(peaks, context, [...ownKeys, ...heardKeys], lastOdds);
    if (keys.length > 0) describeScene(sound, this.evidence);

    for (const midi of keys) {
      const cents = describeKey(sound, midi, context, this.evidence);
      const odds = this.judge(this.evidence, midi, nowMs);
      this.lastOdds.set(midi, odds);
      const twice = Math.min(odds, lastOdds.get(midi) ?? -Infinity);
      if (awaited.includes(midi) ? odds < SURE.atOnce && twice < SURE.twice : twice < SURE.unawaited) continue;
      if (awaited.includes(midi)) this.tuning.add(cents, nowMs);
      this.heard.push({ midi, atMs: nowMs });
      practice.onStrike(midi, nowMs - HEARING_MS);
    }
  }

  /** Other keys are tested only while the awaited ones do not account for the sound. */
  private keysToTest(peaks: Peak[], { awaited, tuning }: Context, spent: number[], lastOdds: Map<number, number>) {
    const keys = awaited.filter((midi) => !spent.includes(midi) && touches(midi, peaks));
    if (this.heard.length > 0 || awaited.some((midi) => (lastOdds.get(midi) ?? -1) > 0)) return keys;
    const others = likelyKeys(peaks, tuning.cents).slice(0, UNAWAITED_KEYS_TRIED);
    return [...keys, ...others.filter((midi) => !awaited.includes(midi) && !spent.includes(midi))];
  }
}
