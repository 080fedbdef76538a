import { useState } from 'react';
import { DISCOVER_ROWS } from '../../constants/catalogue';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useSync } from '../../context/LibraryProvider';
import { useSavedRows } from '../../context/CacheProvider';
import { useRecent } from '../library/useLibraryView';
import { useListFailure } from '../useFailure';

const { useRowQuery, useComposersQuery, useSetsQuery } = catalogueQueries;

/** Discover's rows. They are read from the device, and each reply from the server replaces its row there. */
export function useDiscover() {
  const queries = [useRowQuery('etude'), useRowQuery('classical'), useRowQuery('popular'), useRowQuery('famous')];
  const composers = useComposersQuery(undefined);
  const sets = useSetsQuery({});
  const rows = useSavedRows();
  const recent = useRecent();
  const sync = useSync();
  const failure = useListFailure(queries.find((query) => query.isError)?.error);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    void sync.now();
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
