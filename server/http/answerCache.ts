import { LRUCache } from 'lru-cache';

export const CACHED_FOR_GOOD = 'public, max-age=31536000, immutable';

/** What an entry takes besides its bytes. */
const ENTRY_BYTES = 1024;

/** Keeps the latest answers in memory. Callers who want the same one at once share its loading. */
export function answerCache<Answer extends object>(megabytes: number, sizeOf: (answer: Answer) => number) {
  type Load = () => Promise<Answer | undefined>;
  const cache = new LRUCache<string, Answer, Load>({
    maxSize: megabytes * 2 ** 20,
    sizeCalculation: (answer, key) => ENTRY_BYTES + key.length + sizeOf(answer),
    fetchMethod: (_key, _stale, { context: load }) => load(),
    ignoreFetchAbort: true,
  });
  return (key: string, load: Load) => cache.fetch(key, { context: load });
}
