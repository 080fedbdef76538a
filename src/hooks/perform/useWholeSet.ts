import { useEffect, useMemo } from 'react';
import { useCache } from '../../context/CacheProvider';
import { catalogueQueries } from '../../context/catalogueQueries';
import { cacheActions } from '../../lib/cache/state';
import { useListFailure } from '../useFailure';

/** The ids of all of a set's pieces, once every page of them is in. Their summaries go to the cache. */
export function useWholeSet(composer: string, set: string) {
  const { store } = useCache();
  const { currentData, hasNextPage, isFetching, error, fetchNextPage, refetch } =
    catalogueQueries.useSearchInfiniteQuery({ composer, set });
  const scores = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);
  useEffect(() => {
    if (scores) store.dispatch(cacheActions.received(scores));
  }, [store, scores]);

  return {
    ids: scores && !hasNextPage ? [...new Set(scores.map(({ id }) => id))] : undefined,
    failure: useListFailure(isFetching ? undefined : error),
    retry: () => void refetch(),
  };
}
