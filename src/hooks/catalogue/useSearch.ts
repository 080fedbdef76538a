import { useMemo } from 'react';
import { SEARCH_DEBOUNCE_MS } from '../../constants/catalogue';
import { catalogueQueries } from '../../context/catalogueQueries';
import type { ScoreFilter } from '../../lib/api/catalogue';
import { useDebounced } from '../useDebounced';
import { useListFailure } from '../useFailure';
import { useOnReturn } from './useOnReturn';

/** The results for what is typed, a page at a time. The last results stay until the next ones arrive. */
export function useSearch(text: string, filter: Omit<ScoreFilter, 'q'>) {
  const q = useDebounced(text.trim(), SEARCH_DEBOUNCE_MS) || undefined;
  const query = catalogueQueries.useSearchInfiniteQuery({ ...filter, q }, { refetchOnMountOrArgChange: true });
  useOnReturn(query.refetch);
  const failure = useListFailure(query.isError ? query.error : undefined);
  const pages = (query.isError ? query.currentData : query.data)?.pages;

  // A score published between two pages shifts the rest, and would show twice.
  const scores = useMemo(
    () => pages && [...new Map(pages.flatMap((page) => page.items).map((score) => [score.id, score])).values()],
    [pages],
  );

  return {
    searchKey: JSON.stringify({ ...filter, q }),
    /** The results shown are those of the search before. */
    isOutdated: query.isFetching && !query.currentData,
    firstPage: pages?.[0],
    scores,
    failure,
    fetching: query.isFetching,
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
