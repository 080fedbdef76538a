import { clamp } from '../numbers';
import { midiAt } from './partials';
import { BIN_HERTZ, levelOf, summit, type Frame, type Spectrogram } from './spectrogram';

/** From 160 to 1,400 Hz. Lower peaks cannot be placed well enough, and tuners stretch higher ones. */
const BINS = { from: 14, to: 120 };
/** A piano may be 50 cents out, and is measured a little further. */
const MOST_CENTS = 58;
const STRIKES_TO_TRUST = 3;
/** What is left of the earlier strikes' say at each new one. */
const MEMORY = 0.95;
/** A wrong guess would keep the right notes out, so it lapses when none has been heard for this long. */
const LAPSE_MS = 8000;
/** The most that the expected keys may have spoken for one reading of a tuning over the other. */
const MOST_VOTES = 6;
/** A reading past 50 cents needs more, or a learner's wrong neighbour would pass on a piano that is 45 cents out. */
const CENTS_PER_VOTE = 1.5;

/** A tone that has just grown. */
interface Peak {
  pitch: number;
  weight: number;
}

function newPeaks({ frames }: Spectrogram): Peak[] {
  const { powers, loudest } = frames[0] as Frame;
  const before = (frames[3] as Frame).powers;
  const peaks: Peak[] = [];
  for (let bin = BINS.from; bin < BINS.to; bin++) {
    const power = powers[bin] as number;
    if (power <= 0.003 * loudest || power < (powers[bin - 1] as number) || power < (powers[bin + 1] as number))
      continue;
    const gain = levelOf(power) - levelOf(before[bin] as number);
    if (gain > 0) peaks.push({ pitch: midiAt(summit(powers, bin) * BIN_HERTZ), weight: gain * gain * bin });
  }
  return peaks;
}

/** The peaks' mean place on a circle that goes round once in a semitone. */
function direction(peaks: readonly Peak[]): { x: number; y: number } {
  let [x, y, weights] = [0, 0, 0];
  for (const { pitch, weight } of peaks) {
    x += weight * Math.cos(2 * Math.PI * pitch);
    y += weight * Math.sin(2 * Math.PI * pitch);
    weights += weight;
  }
  return weights > 0 ? { x: x / weights, y: y / weights } : { x, y };
}

/** How far the piano is out of tune: by the keys that were heard, and until there are enough, by the sound itself. */
export class Tuning {
  cents = 0;
  private x = 0;
  private y = 0;
  private lastMs = -Infinity;
  /** For the other reading: 50 cents flat is also 50 cents sharp, a key lower. */
  private votes = 0;

  constructor(private readonly sound: Spectrogram) {}

  /** From 0 to 1. */
  get trust(): number {
    return Math.min(1, Math.hypot(this.x, this.y) / STRIKES_TO_TRUST);
  }

  /** The expected keys speak for the other reading, though not yet enough. */
  get isInDoubt(): boolean {
    return this.votes > 0;
  }

  /** Takes in the newest frame. */
  update(nowMs: number): void {
    if (nowMs - this.lastMs > LAPSE_MS) this.x = this.y = this.votes = 0;
    const { trust } = this;
    const now = direction(trust < 1 ? newPeaks(this.sound) : []);
    const cents = (50 / Math.PI) * Math.atan2(this.y + (1 - trust) * now.y, this.x + (1 - trust) * now.x);
    const nearest = cents + 100 * Math.round((this.cents - cents) / 100);
    this.cents = trust > 0 && Math.abs(nearest) <= MOST_CENTS ? nearest : cents;
  }

  /** Learns from keys that are sure in this frame. Returns the semitones by which the frame's keys were misnamed. */
  learn(keys: readonly number[], expected: readonly number[], nowMs: number): number {
    const isPartial = ({ pitch }: Peak) =>
      keys.some((midi) => [0, 12, 19, 24].some((above) => Math.abs(pitch - this.cents / 100 - midi - above) < 0.6));
    const { x, y } = direction(newPeaks(this.sound).filter(isPartial));
    [this.x, this.y, this.lastMs] = [MEMORY * this.x + x, MEMORY * this.y + y, nowMs];

    const shift = Math.sign(this.cents);
    const other = this.cents - 100 * shift;
    if (Math.abs(other) > MOST_CENTS) {
      this.votes = Math.min(0, this.votes);
      return 0;
    }
    const matches = (by: number) => keys.filter((midi) => expected.includes(midi + by)).length;
    this.votes = clamp(this.votes + matches(shift) - matches(0), -MOST_VOTES, MOST_VOTES);
    if (this.votes <= Math.max(0, Math.abs(other) - 50) / CENTS_PER_VOTE) return 0;
    this.votes = -this.votes;
    this.cents = other;
    return shift;
  }
}
