/** Where a piano string's partials lie. */
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';
import type { Peak } from './spectrogram';

/** A piano may be 40 cents out, and its tuner stretches the outer octaves further. */
export const MOST_CENTS = 60;
const VOTING_PARTIALS = 5;

export const hertzOf = (midi: number) => 440 * 2 ** ((midi - 69) / 12);
export const midiAt = (hertz: number) => 69 + 12 * Math.log2(hertz / 440);

/** Stiffness makes a string's partials sharp, the more so the shorter it is. This is a usual piano's. */
export const stiffnessOf = (midi: number) => Math.max(1.3e-4, 3.3e-4 * 2 ** ((midi - 60) / 8.3));

export function partialHertz(midi: number, number: number, stiffness = stiffnessOf(midi)): number {
  return hertzOf(midi) * number * Math.sqrt((1 + stiffness * Math.max(1, number) ** 2) / (1 + stiffness));
}

/** Whether one of the peaks could be a low partial of this key. */
export function touches(midi: number, peaks: readonly Peak[]): boolean {
  const fundamental = hertzOf(midi);
  return peaks.some(({ hertz }) => {
    const number = Math.round(hertz / fundamental);
    return number >= 1 && number <= (midi < 48 ? 12 : 6) && Math.abs(hertz / fundamental / number - 1) < 0.05;
  });
}

/** The keys that would account for most of these peaks, the likeliest first. */
export function likelyKeys(peaks: readonly Peak[], cents: number): number[] {
  const votes = new Map<number, number>();
  for (const { hertz, gain } of peaks) {
    for (let number = 1; number <= VOTING_PARTIALS; number++) {
      const midi = Math.round(midiAt(hertz / number) - cents / 100);
      if (midi >= LOWEST_KEY && midi <= HIGHEST_KEY) votes.set(midi, (votes.get(midi) ?? 0) + gain / number ** 0.3);
    }
  }
  return [...votes].sort((a, b) => b[1] - a[1]).map(([midi]) => midi);
}
