import { HIGHEST_KEY, LOWEST_KEY, SAMPLE_INTERVAL } from '../../constants/piano';

/** The keys that have a recording. */
export const SAMPLED_KEYS = Array.from(
  { length: (HIGHEST_KEY - LOWEST_KEY) / SAMPLE_INTERVAL + 1 },
  (_, index) => LOWEST_KEY + index * SAMPLE_INTERVAL,
);

/** The recording that a key is played from. */
export function sampleFor(midi: number): number {
  return LOWEST_KEY + Math.round((midi - LOWEST_KEY) / SAMPLE_INTERVAL) * SAMPLE_INTERVAL;
}
