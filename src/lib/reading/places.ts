/** The places that Go to offers. */
import type { Mark, Measure } from '../score/schema';

export interface Place extends Mark {
  measure: Measure;
}

export function markedPlaces(measures: readonly Measure[]): Place[] {
  return measures.flatMap((measure) => measure.marks?.map((mark) => ({ ...mark, measure })) ?? []);
}

/** "M. 012 " and "１２" are both "12". */
function plainLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/\.$/, '')
    .replace(/^(measure|bar|m\.?|#)?\s*0*(?=\d)/, '');
}

/** The measure with this printed number. Where movements number theirs afresh, the one in the movement of `near`. */
export function findMeasure(measures: readonly Measure[], text: string, near: number): Measure | undefined {
  const wanted = plainLabel(text);
  const matches = measures.filter(({ label }) => wanted !== '' && plainLabel(label) === wanted);
  const restarts = measures.filter(({ label }, index) => Number(label) < Number(measures[index - 1]?.label));
  const start = restarts.filter(({ number }) => number <= near).at(-1)?.number ?? 1;
  return matches.find(({ number }) => number >= start) ?? matches.at(-1);
}
