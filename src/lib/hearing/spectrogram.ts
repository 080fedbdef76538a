import FFT from 'fft.js';

/** Sound is analysed at this rate, whatever the microphone's. The top key's fundamental still fits. */
export const RATE = 12_000;
/** 85 ms: the shortest span that parts the partials of C2. */
const WINDOW = 1024;
export const HOP = 512;
export const HOP_MS = (1000 * HOP) / RATE;
export const BIN_HERTZ = RATE / WINDOW;
const BINS = 448;
/** The lowest bins hold only a microphone's offset and rumble. */
const FIRST_BIN = 3;
const FRAMES_KEPT = 5;
const SLICES_PER_HOP = 4;
export const ENVELOPE_SLICES = 4 * SLICES_PER_HOP;

const HAMMING = Float32Array.from({ length: WINDOW }, (_, at) => 0.54 - 0.46 * Math.cos((2 * Math.PI * at) / WINDOW));

export interface Frame {
  /** Each bin's real part, then its imaginary part. */
  spectrum: Float32Array;
  powers: Float32Array;
  /** The greatest of the powers. */
  loudest: number;
}

/** Turns a power into the square root of its amplitude, which is near to how loudness is heard. */
export const levelOf = (power: number) => Math.sqrt(Math.sqrt(power));

/** Where the peak at or beside `bin` lies, in fractions of a bin. */
export function summit(powers: Float32Array, bin: number): number {
  const left = levelOf(powers[bin - 1] as number);
  const right = levelOf(powers[bin + 1] as number);
  const curve = 2 * levelOf(powers[bin] as number) - left - right;
  const lean = right - left;
  return bin + (Math.abs(lean) < 2 * curve ? lean / (2 * curve) : Math.sign(lean));
}

/** The latest few spectra of a stream, which is taken to start after silence. */
export class Spectrogram {
  /** The loudness of the last 170 ms, oldest first, with the treble stressed, as that is where a hammer is heard. */
  readonly envelope = new Float32Array(ENVELOPE_SLICES);
  /** Newest first. */
  readonly frames: Frame[] = Array.from({ length: FRAMES_KEPT }, () => ({
    spectrum: new Float32Array(2 * WINDOW),
    powers: new Float32Array(BINS),
    loudest: 0,
  }));
  private readonly fft = new FFT(WINDOW);
  private readonly samples = new Float32Array(WINDOW);
  private readonly windowed = new Float32Array(WINDOW);
  private filled = 0;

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

  private addSlices(): void {
    const { samples, envelope } = this;
    envelope.copyWithin(0, SLICES_PER_HOP);
    for (let slice = 0, at = WINDOW - HOP; slice < SLICES_PER_HOP; slice++) {
      let energy = 0;
      for (const end = at + HOP / SLICES_PER_HOP; at < end; at++) {
        const change = (samples[at] as number) - (samples[at - 1] as number);
        energy += change * change;
      }
      envelope[ENVELOPE_SLICES - SLICES_PER_HOP + slice] = levelOf(energy);
    }
  }

  private addFrame(): void {
    const { samples, windowed } = this;
    const window = HAMMING;
    for (let at = 0; at < WINDOW; at++) windowed[at] = (samples[at] as number) * (window[at] as number);
    const frame = this.frames.pop() as Frame;
    const { spectrum, powers } = frame;
    this.fft.realTransform(spectrum, windowed);
    let loudest = 0;
    for (let bin = FIRST_BIN; bin < BINS; bin++) {
      const real = spectrum[2 * bin] as number;
      const imaginary = spectrum[2 * bin + 1] as number;
      const power = real * real + imaginary * imaginary;
      powers[bin] = power;
      if (power > loudest) loudest = power;
    }
    frame.loudest = loudest;
    this.frames.unshift(frame);
  }
}
