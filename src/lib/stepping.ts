/** The nearest multiple of `step` above or below `value`: from 63 in fives, 65 or 60. */
export function nextMultiple(value: number, step: number, by: 1 | -1): number {
  const steps = Math.round(value) / step;
  return (by > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
}

/** The number in a field, however it was typed: " 72 ", "７２", "72,5" or "72 bpm". */
export function typedNumber(text: string): number | undefined {
  const digits = /^\D*?(-?\d+(?:[.,]\d+)?)\D*$/.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}
