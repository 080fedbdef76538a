import { shallowEqual, useSelector } from 'react-redux';
import type { Cache } from '../../lib/cache/cache';
import { scoreIn, type CachedScore, type CacheState } from '../../lib/cache/state';
import type { ScoreSummary } from '../../lib/score/schema';

const useStore = useSelector.withTypes<ReturnType<Cache['store']['getState']>>();

const published = (cache: CacheState, ids: readonly string[]) =>
  ids.flatMap((id) => {
    const { summary, withdrawn } = scoreIn(cache, id) ?? {};
    return summary && !withdrawn ? [summary] : [];
  });

/** What is known of one score, withdrawn or not. */
export const useCachedScore = (id: string | undefined): CachedScore | undefined =>
  useStore(({ cache }) => (id === undefined ? undefined : scoreIn(cache, id)));

/** The summaries of these scores, in order, without those that are unknown or withdrawn. */
export const useSummaries = (ids: readonly string[]): ScoreSummary[] =>
  useStore(({ cache }) => published(cache, ids), shallowEqual);

/** One of the server's lists as it was last fetched. Undefined if it never was. */
export const useCachedList = (name: string): ScoreSummary[] | undefined =>
  useStore(({ cache }) => cache.lists[name] && published(cache, cache.lists[name]), shallowEqual);

/** False for the moment in which the device is being read. */
export const useCacheReady = (): boolean => useStore(({ cache }) => !!cache._persist?.rehydrated);
