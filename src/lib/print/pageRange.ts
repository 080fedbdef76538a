/** Page ranges in the form "1-3,5". */

export type RangeFault =
  | { kind: 'empty' }
  | { kind: 'character'; character: string }
  | { kind: 'unfinished'; part: string }
  | { kind: 'malformed'; part: string }
  | { kind: 'backwards'; from: number; to: number }
  | { kind: 'noSuchPage'; page: string; pageCount: number };

export type PageRange = { pages: number[] } | { fault: RangeFault };

/** Phone keyboards substitute their own dashes and commas, and some their full-width digits. */
const normalise = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\u060c\u201a\u3001]/g, ',')
    .replace(/[\u200b-\u200f]/g, '');

function parsePart(part: string, pageCount: number): PageRange {
  const match = /^(\d+)(?:\s*-\s*(\d+))?$/.exec(part);
  if (!match) return { fault: { kind: /^(\d+\s*)?-$|^-\s*\d+$/.test(part) ? 'unfinished' : 'malformed', part } };
  const [, first = '', last = first] = match;
  const [from, to] = [Number(first), Number(last)];
  if (from > to && to > 0) return { fault: { kind: 'backwards', from, to } };
  const page = [first, last].find((number) => Number(number) < 1 || Number(number) > pageCount);
  if (page !== undefined) return { fault: { kind: 'noSuchPage', page, pageCount } };
  return { pages: Array.from({ length: to - from + 1 }, (_, index) => from + index) };
}

/** The pages come in the score's order, each once. */
export function parsePageRange(typed: string, pageCount: number): PageRange {
  const text = normalise(typed);
  const [character] = /[^\d\s,-]/u.exec(text) ?? [];
  if (character) return { fault: { kind: 'character', character } };

  const parts = text.split(',').flatMap((part) => part.trim() || []);
  if (parts.length === 0) return { fault: { kind: 'empty' } };
  const pages = new Set<number>();
  for (const part of parts) {
    const range = parsePart(part, pageCount);
    if ('fault' in range) return range;
    for (const page of range.pages) pages.add(page);
  }
  return { pages: [...pages].sort((a, b) => a - b) };
}

export function formatPageRange(pages: Iterable<number>): string {
  const runs: [number, number][] = [];
  for (const page of [...pages].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.[1] === page - 1) run[1] = page;
    else runs.push([page, page]);
  }
  return runs.map(([from, to]) => (from === to ? from : `${from}-${to}`)).join(',');
}
