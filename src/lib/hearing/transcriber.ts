import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';
import type { OwnSound } from '../playback/soundLog';
import { Evidence } from './evidence';
import { Network, probabilityOf } from './network';
import { PARTIALS } from './partials';
import { Resampler } from './resampler';
import { RATE, Spectrogram } from './spectrogram';
import { Tuning } from './tuning';
import weights from './weights.json';

/** The app's own sound may still be arriving, or look new, for this long after its start. */
export const ECHO_MS = 400;
/** A strike first shows about this long after it, and may show again for this long after that. */
export const HEARING_MS = 55;
export const FRESH_MS = 110;
/** Likelier keys teach the tuning. No key is likelier while it may be misnamed, so none is then called wrong. */
const SURE = 0.9;

const TRAINED = { first: new Network(weights.first), second: new Network(weights.second) };
export type Networks = typeof TRAINED;

/** How likely it is that a key was struck from 35 to 125 ms ago. */
export interface KeyGuess {
  midi: number;
  probability: number;
}

export const probabilityIn = (frame: readonly KeyGuess[], midi: number) =>
  frame.find((key) => key.midi === midi)?.probability ?? 0;

/** Whether a key lies on a partial of a likely one, and so may never have been struck. */
export const isOvertoneIn = (keys: readonly KeyGuess[], midi: number) =>
  keys.some((key) => key.probability > 0.6 && PARTIALS.includes(midi - key.midi, 1));

/** Times are on the clock given to `push`. */
export interface TranscriberListener {
  /** These keys are looked at more readily, but get no higher probability. */
  awaited(): readonly number[];
  /** The keys that are likely to come next. They only settle whether a piano is 50 cents flat or sharp. */
  expected(): readonly number[];
  /** The app's own sounds that began in this span. */
  ownSounds(fromMs: number, toMs: number): readonly OwnSound[];
  /** Every 43 ms, with the keys that may have been struck. The app's own keys are left out. */
  onFrame(keys: KeyGuess[], nowMs: number): void;
}

/** Samples in, likely keys out. A small network looks at every key, and a larger one at the likeliest. */
export class Transcriber {
  private readonly resampler: Resampler;
  private readonly sound = new Spectrogram();
  private readonly tuning = new Tuning(this.sound);
  private readonly evidence = new Evidence(this.sound);

  constructor(
    sampleRate: number,
    private readonly listener: TranscriberListener,
    private readonly networks = TRAINED,
  ) {
    this.resampler = new Resampler(sampleRate, RATE);
  }

  /** `endMs` is the time of the last sample. */
  push(samples: Float32Array, endMs: number): void {
    this.sound.push(this.resampler.push(samples), (samplesLeft) => this.listen(endMs - (1000 * samplesLeft) / RATE));
  }

  private listen(nowMs: number): void {
    const { tuning, evidence, listener, networks } = this;
    const own = listener.ownSounds(nowMs - ECHO_MS, nowMs);
    tuning.update(nowMs);
    const candidates = evidence
      .update({ cents: tuning.cents, trust: tuning.trust, own, awaited: listener.awaited() }, (inputs) =>
        networks.first.run(inputs),
      )
      .filter((midi) => !own.some((sound) => sound.midi === midi));
    const inputs = candidates.map((midi) => evidence.describe(midi));
    const logOdds = networks.second.runAll(inputs, evidence.sceneSize);
    const keys = candidates.map((midi, at) => ({ midi, probability: probabilityOf(logOdds[at] as number) }));
    const sure = keys.filter(({ probability }) => probability > SURE).map(({ midi }) => midi);
    const shift = sure.length > 0 ? tuning.learn(sure, listener.expected(), nowMs) : 0;
    for (const key of keys) {
      key.midi += shift;
      if (tuning.isInDoubt) key.probability = Math.min(key.probability, SURE);
    }
    listener.onFrame(
      keys.filter(({ midi }) => midi >= LOWEST_KEY && midi <= HIGHEST_KEY),
      nowMs,
    );
  }
}
