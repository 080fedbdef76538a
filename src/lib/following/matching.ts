/** Pairs the strikes of one key with its written notes, keeping both in order. */

/** When a written note is due, and the times between which a strike can be it. */
export interface Due {
  atMs: number;
  fromMs: number;
  toMs: number;
}

interface Chain {
  score: number;
  strike: number;
  due: number;
  before: Chain | undefined;
}

/** `[strike, due]` indices. The most pairs win, and among those the nearest in time. */
export function pairUp(times: readonly number[], dues: readonly Due[]): [number, number][] {
  // `best[j]` is the best chain that uses no note after `j`. It reaches as far as any strike has so far.
  const best: (Chain | undefined)[] = [];
  let first = 0;
  times.forEach((atMs, strike) => {
    while (first < dues.length && (dues[first] as Due).toMs < atMs) first++;
    while (best.length < first || (dues[best.length]?.fromMs ?? Infinity) <= atMs) best.push(best.at(-1));
    let before = best[first - 1];
    for (let due = first; due < best.length; due++) {
      const { atMs: dueMs, fromMs, toMs } = dues[due] as Due;
      const off = atMs < dueMs ? (dueMs - atMs) / (dueMs - fromMs) : (atMs - dueMs) / (toMs - dueMs);
      const score = off > 1 ? 0 : (before?.score ?? 0) + 1.5 - off;
      const [without, shorter] = [best[due], best[due - 1]];
      const rival = (shorter?.score ?? 0) > (without?.score ?? 0) ? shorter : without;
      best[due] = score > (rival?.score ?? 0) ? { score, strike, due, before } : rival;
      before = without;
    }
  });
  const pairs: [number, number][] = [];
  for (let chain = best.at(-1); chain; chain = chain.before) pairs.push([chain.strike, chain.due]);
  return pairs;
}
