import { useState } from 'react';
import { DISCOVER_ROWS } from '../../constants/catalogue';
import { useScoreLookUp } from '../../context/CacheProvider';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useSync } from '../../context/LibraryProvider';
import { rowList } from '../../lib/cache/state';
import { useRecentScores } from '../library/useLibraryScores';
import { useListFailure } from '../useFailure';
import { useCachedList } from './useSummaries';

const { useRowQuery, useComposersQuery, useSetsQuery } = catalogueQueries;

/** Discover's rows. They are read from the device, and each reply from the server replaces its row there. */
export function useDiscover() {
  const queries = [useRowQuery('etude'), useRowQuery('classical'), useRowQuery('popular'), useRowQuery('famous')];
  const composers = useComposersQuery(undefined);
  const sets = useSetsQuery({});
  const rows = {
    etude: useCachedList(rowList('etude')),
    classical: useCachedList(rowList('classical')),
    popular: useCachedList(rowList('popular')),
    famous: useCachedList(rowList('famous')),
  };
  const recent = useRecentScores();
  const lookUp = useScoreLookUp();
  const sync = useSync();
  const failure = useListFailure(queries.find((query) => query.isError)?.error);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    void sync.now();
    void lookUp.refresh();
    await Promise.all([...queries, composers, sets].map((query) => query.refetch()));
    setRefreshing(false);
  }

  return {
    recent,
    rows: DISCOVER_ROWS.map((category) => ({ category, scores: rows[category] })),
    composers: composers.data,
    sets: sets.data,
    loading: queries.some((query) => query.isFetching),
    failure,
    refreshing,
    refresh,
  };
}
