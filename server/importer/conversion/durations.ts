import type { Duration } from '../lilypond/rows';

const EXACT = 1e-7;
const TYPES = ['long', 'breve', 'whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th', '128th', '256th'];

export const typeOf = ([log]: Duration) => TYPES[log + 2] ?? '512th';
export const writtenQuarters = ([log, dots]: Duration) => (4 / 2 ** log) * (2 - 2 ** -dots);

/** In lowest terms. */
export function fractionOf(value: number): [numerator: number, denominator: number] {
  let denominator = 1;
  while (Math.abs(value * denominator - Math.round(value * denominator)) > EXACT * denominator) denominator++;
  return [Math.round(value * denominator), denominator];
}

/** Note values that fill the time from `at` to `end`, longest first. A length that none can make is one scaled value. */
export function fill(at: number, end: number): { at: number; end: number; duration: Duration }[] {
  const quarters = end - at;
  if (quarters < EXACT) return [];
  const log = Math.max(-1, Math.ceil(Math.log2(4 / quarters) - EXACT));
  if (64 % fractionOf(quarters)[1] !== 0) {
    const longer = Math.min(6, Math.max(0, log - 1));
    return [{ at, end, duration: [longer, 0, ...fractionOf(quarters / (4 / 2 ** longer))] }];
  }
  const duration: Duration = [log, quarters + EXACT > 6 / 2 ** log ? 1 : 0, 1, 1];
  const next = at + writtenQuarters(duration);
  return end - next < EXACT ? [{ at, end, duration }] : [{ at, end: next, duration }, ...fill(next, end)];
}
