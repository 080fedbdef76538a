import type { OwnSound } from '../playback/soundLog';
import { describeKey, describeScene, EVIDENCE_SIZE, type Context } from './evidence';
import { runNetwork } from './network';
import { likelyKeys, touches } from './partials';
import { Resampler } from './resampler';
import { RATE, Spectrogram, type Peak } from './spectrogram';
import { Tuning } from './tuning';
import weights from './weights.json';

/**
 * A key's log odds add up from frame to frame, each less a doubt, until they are enough. No single frame is.
 * The keys of a chord bear each other out, so they are doubted less. A voice can pass for one key, so until a piano
 * has been heard that takes a frame more.
 */
const SURE = { most: 4, single: 1.4, chord: 0.6, fullChord: -0.5, enough: 4, enoughAtFirst: 5.5 };
/** So many keys hide one another's partials. */
const FULL_CHORD = 5;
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
  /** What has added up for the keys that were tested on the frame before. */
  private sums = new Map<number, number>();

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
    const { sound, practice, sums } = this;
    this.sums = new Map();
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
    const keys = this.keysToTest(peaks, context, [...ownKeys, ...heardKeys], sums);
    if (keys.length > 0) describeScene(sound, this.evidence);

    for (const midi of keys) {
      const cents = describeKey(sound, midi, context, this.evidence);
      const inChord = awaited.length > 1 && awaited.includes(midi);
      const doubt = !inChord ? SURE.single : awaited.length < FULL_CHORD ? SURE.chord : SURE.fullChord;
      const sum = (sums.get(midi) ?? 0) + Math.min(SURE.most, this.judge(this.evidence, midi, nowMs)) - doubt;
      if (sum > 0) this.sums.set(midi, sum);
      if (sum < (inChord || context.tuning.trust > 0 ? SURE.enough : SURE.enoughAtFirst)) continue;
      this.tuning.add(cents, nowMs);
      this.heard.push({ midi, atMs: nowMs });
      practice.onStrike(midi, nowMs - HEARING_MS);
    }
  }

  /** Other keys are tested only while the awaited ones do not account for the sound. */
  private keysToTest(peaks: Peak[], { awaited, tuning }: Context, spent: number[], sums: Map<number, number>) {
    const keys = awaited.filter((midi) => !spent.includes(midi) && touches(midi, peaks));
    if (this.heard.length > 0 || awaited.some((midi) => sums.has(midi))) return keys;
    const others = likelyKeys(peaks, tuning.cents).slice(0, UNAWAITED_KEYS_TRIED);
    return [...keys, ...others.filter((midi) => !awaited.includes(midi) && !spent.includes(midi))];
  }
}
