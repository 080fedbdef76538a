/** Recorded sound: mono, in 16 bits. Phones and browsers are little-endian, as a WAV file is. */
import { RECORDING } from '../../constants/takes';
import type { Recording } from './take';

const FULL_SCALE = 32_767;

export const framesPerPart = ({ sampleRate }: Recording) => RECORDING.partSec * sampleRate;
export const partCount = (sound: Recording) => Math.ceil(sound.frames / framesPerPart(sound));
export const lengthMs = ({ frames, sampleRate }: Recording) => (1000 * frames) / sampleRate;

/** The array is new and of exactly their length: natively, `copyToChannel` copies the whole buffer under a view. */
export function decodePcm(bytes: Uint8Array, fromFrame: number): Float32Array<ArrayBuffer> {
  const pcm = new Int16Array(new Uint8Array(bytes).buffer).subarray(fromFrame);
  const samples = new Float32Array(pcm.length);
  for (let at = 0; at < pcm.length; at++) samples[at] = (pcm[at] as number) / FULL_SCALE;
  return samples;
}

/** Cuts the microphone's sound into parts, up to the limit of a recording. */
export class PcmWriter {
  readonly sound: Recording;
  private readonly part: Int16Array;
  private readonly mostFrames: number;

  constructor(
    sampleRate: number,
    private readonly onPart: (index: number, bytes: Uint8Array) => void,
  ) {
    this.sound = { sampleRate, frames: 0, peak: 0 };
    this.part = new Int16Array(framesPerPart(this.sound));
    this.mostFrames = RECORDING.mostMinutes * 60 * sampleRate;
  }

  get isFull(): boolean {
    return this.sound.frames >= this.mostFrames;
  }

  add(samples: Float32Array): void {
    const { sound, part } = this;
    const count = Math.min(samples.length, this.mostFrames - sound.frames);
    for (let at = 0; at < count; at++) {
      const sample = Math.max(-1, Math.min(1, samples[at] || 0));
      sound.peak = Math.max(sound.peak, Math.abs(sample));
      part[sound.frames++ % part.length] = Math.round(sample * FULL_SCALE);
      if (sound.frames % part.length === 0) this.handOver(part.length);
    }
  }

  /** Hands over the last part, which is shorter. */
  end(): void {
    const frames = this.sound.frames % this.part.length;
    if (frames > 0) this.handOver(frames);
  }

  private handOver(frames: number): void {
    this.onPart(partCount(this.sound) - 1, new Uint8Array(this.part.slice(0, frames).buffer));
  }
}
