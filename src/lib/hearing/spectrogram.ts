import FFT from 'fft.js';

/** Sound is analysed at this rate, whatever the microphone's. The top key's fundamental still fits. */
export const RATE = 12_000;
/** 85 ms: the shortest span that parts the partials of C2. */
const WINDOW = 1024;
export const HOP = 256;
export const BIN_HERTZ = RATE / WINDOW;
const BAND_BINS = 32;
const BANDS = 13;
export const BINS = BANDS * BAND_BINS;
const FRAMES_KEPT = 7;
/** The loudness of the last 128 ms is kept in slices of half a hop. */
const SLICES = 12;
/** A peak is new if it stands this far over its band, and over its own level before. */
const NEW_PEAK = { overBand: 1.7, overBefore: 1.1, ofLoudest: 0.15 };

const HAMMING = Float32Array.from({ length: WINDOW }, (_, at) => 0.54 - 0.46 * Math.cos((2 * Math.PI * at) / WINDOW));

/** Levels are square roots of amplitudes, which is near to how loudness is heard and needs no logarithm. */
export interface Frame {
  levels: Float32Array;
  /** The mean level of each band of equal width. */
  bands: Float32Array;
  loudest: number;
}

export interface Peak {
  hertz: number;
  gain: number;
}

/** Where the peak at or beside `bin` lies, in fractions of a bin. */
export function summit(levels: Float32Array, bin: number): number {
  const left = levels[bin - 1] as number;
  const right = levels[bin + 1] as number;
  const curve = 2 * (levels[bin] as number) - left - right;
  const lean = right - left;
  return bin + (Math.abs(lean) < 2 * curve ? lean / (2 * curve) : Math.sign(lean));
}

/** The latest few spectra of a stream. */
export class Spectrogram {
  /** Oldest first, with the treble stressed, as that is where a hammer is heard. */
  readonly envelope = new Float32Array(SLICES);
  private readonly fft = new FFT(WINDOW);
  private readonly samples = new Float32Array(WINDOW);
  private readonly windowed = new Float32Array(WINDOW);
  private readonly transform = new Float32Array(2 * WINDOW);
  private readonly frames: Frame[] = Array.from({ length: FRAMES_KEPT }, () => ({
    levels: new Float32Array(BINS),
    bands: new Float32Array(BANDS),
    loudest: 0,
  }));
  private filled = 0;
  private count = 0;

  /** Whether there is a past to compare the newest frame with. */
  get ready(): boolean {
    return this.count >= FRAMES_KEPT + WINDOW / HOP;
  }

  ago(hops: number): Frame {
    return this.frames[hops] as Frame;
  }

  /** Calls back at each new frame, with the number of these samples that lie after it. */
  push(input: Float32Array, onFrame: (samplesLeft: number) => void): void {
    for (let taken = 0; taken < input.length;) {
      const piece = input.subarray(taken, taken + HOP - this.filled);
      this.samples.set(piece, WINDOW - HOP + this.filled);
      this.filled += piece.length;
      taken += piece.length;
      if (this.filled < HOP) return;
      this.addSlices();
      this.addFrame();
      this.samples.copyWithin(0, HOP);
      this.filled = 0;
      onFrame(input.length - taken);
    }
  }

  /** The tones that have grown over the last 130 ms. Without any, no key was struck. */
  newPeaks(): Peak[] {
    const { levels, bands, loudest } = this.ago(0);
    const [lately, before] = [this.ago(3), this.ago(6)];
    const peaks: Peak[] = [];
    for (let band = 0; band < BANDS; band++) {
      const floor = Math.min(bands[band] as number, before.bands[band] as number);
      const least = Math.max(NEW_PEAK.overBand * floor, NEW_PEAK.ofLoudest * loudest);
      const end = Math.min(BINS - 1, (band + 1) * BAND_BINS);
      for (let bin = Math.max(4, band * BAND_BINS); bin < end; bin++) {
        const level = levels[bin] as number;
        if (level <= least || level < (levels[bin - 1] as number) || level <= (levels[bin + 1] as number)) continue;
        const old = Math.min(lately.levels[bin] as number, before.levels[bin] as number);
        if (level > NEW_PEAK.overBefore * old)
          peaks.push({ hertz: summit(levels, bin) * BIN_HERTZ, gain: level - old });
      }
    }
    return peaks;
  }

  private addSlices(): void {
    const { samples, envelope } = this;
    envelope.copyWithin(0, 2);
    for (let half = 0; half < 2; half++) {
      const start = WINDOW - HOP + (half * HOP) / 2;
      let energy = 0;
      for (let at = start, end = start + HOP / 2; at < end; at++) {
        const change = (samples[at] as number) - (samples[at - 1] as number);
        energy += change * change;
      }
      envelope[SLICES - 2 + half] = energy ** 0.25;
    }
  }

  private addFrame(): void {
    const { samples, windowed, transform } = this;
    const window = HAMMING;
    for (let at = 0; at < WINDOW; at++) windowed[at] = (samples[at] as number) * (window[at] as number);
    this.fft.realTransform(transform, windowed);

    const frame = this.frames.pop() as Frame;
    const { levels, bands } = frame;
    let loudest = 0;
    for (let band = 0; band < BANDS; band++) {
      let sum = 0;
      // The lowest bins hold only a microphone's offset and rumble.
      for (let bin = Math.max(3, band * BAND_BINS), end = (band + 1) * BAND_BINS; bin < end; bin++) {
        const real = transform[2 * bin] as number;
        const imaginary = transform[2 * bin + 1] as number;
        const level = Math.sqrt(Math.sqrt(real * real + imaginary * imaginary));
        levels[bin] = level;
        sum += level;
        if (level > loudest) loudest = level;
      }
      bands[band] = sum / BAND_BINS;
    }
    frame.loudest = loudest;
    this.frames.unshift(frame);
    this.count++;
  }
}
