const PHASES = 32;
/** The filter's length, in periods of the slower rate. */
const PERIODS = 4;

/** Brings a stream to another sample rate with a short windowed sinc, piece by piece. */
export class Resampler {
  private readonly step: number;
  private readonly filters: Float32Array[];
  private rest = new Float32Array(0);
  private position = 0;

  constructor(fromRate: number, toRate: number) {
    this.step = fromRate / toRate;
    const period = Math.max(1, this.step);
    const length = Math.ceil(PERIODS * period);
    this.filters = Array.from({ length: PHASES }, (_, phase) => {
      const taps = Float32Array.from({ length }, (_, tap) => {
        const distance = tap + 1 - length / 2 - phase / PHASES;
        const angle = (Math.PI * distance) / period;
        return (angle === 0 ? 1 : Math.sin(angle) / angle) * Math.cos((Math.PI * distance) / length);
      });
      const sum = taps.reduce((a, b) => a + b);
      return taps.map((tap) => tap / sum);
    });
  }

  push(samples: Float32Array): Float32Array {
    const { step, filters, rest } = this;
    if (step === 1) return samples;
    const input = new Float32Array(rest.length + samples.length);
    input.set(rest);
    input.set(samples, rest.length);
    const { length } = filters[0] as Float32Array;
    const output = new Float32Array(Math.max(0, Math.floor((input.length - length - this.position) / step)));
    let { position } = this;
    for (let index = 0; index < output.length; index++, position += step) {
      const start = position | 0;
      const taps = filters[((position - start) * PHASES) | 0] as Float32Array;
      let sum = 0;
      for (let tap = 0; tap < length; tap++) sum += (taps[tap] as number) * (input[start + tap] as number);
      output[index] = sum;
    }
    this.rest = input.subarray(Math.floor(position));
    this.position = position % 1;
    return output;
  }
}
