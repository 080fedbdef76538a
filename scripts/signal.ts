/** The little signal processing that the piano's samples need. */

export function rms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function peak(samples: Float32Array): number {
  return samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
}

/** Two first-order filters in a row. `cutoff` is a share of the sample rate. */
export function highPass(samples: Float32Array, cutoff: number): Float32Array {
  const pull = 1 - Math.exp(-2 * Math.PI * cutoff);
  const once = (input: Float32Array) => {
    let low = 0;
    return input.map((sample) => sample - (low += pull * (sample - low)));
  };
  return once(once(samples));
}

const TAPS = 32;
/** Enough to place every sample exactly, from 44.1 kHz to 24 or 48. */
const PHASES = 160;

/** With a windowed sinc, which also removes what the new rate cannot hold. */
export function resample(samples: Float32Array, from: number, to: number): Float32Array {
  const band = 0.88 * Math.min(1, to / from);
  const kernel = Float32Array.from({ length: PHASES * TAPS }, (_, index) => {
    const angle = Math.PI * ((index % TAPS) - TAPS / 2 + 1 - Math.floor(index / TAPS) / PHASES);
    return (angle === 0 ? band : Math.sin(band * angle) / angle) * Math.cos(angle / TAPS) ** 2;
  });
  return new Float32Array(Math.floor((samples.length * to) / from)).map((_, index) => {
    const place = Math.round((index * from * PHASES) / to);
    const first = Math.floor(place / PHASES) - TAPS / 2 + 1;
    const row = (place % PHASES) * TAPS;
    let sum = 0;
    for (let tap = 0; tap < TAPS; tap++) sum += (samples[first + tap] ?? 0) * (kernel[row + tap] ?? 0);
    return sum;
  });
}
