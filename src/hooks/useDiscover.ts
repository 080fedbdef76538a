import { useState } from 'react';
import { DISCOVER_ROWS } from '../constants/catalogue';
import { catalogueQueries } from '../context/catalogueQueries';
import { useSaved } from '../context/StoreProvider';
import { useListFailure } from './useFailure';

const { useRowQuery } = catalogueQueries;

/** Discover's rows. They are read from the device, and each reply from the server replaces its row there. */
export function useDiscover() {
  const queries = [useRowQuery('etude'), useRowQuery('classical'), useRowQuery('popular'), useRowQuery('famous')];
  const { rows, recent } = useSaved((saved) => saved);
  const failure = useListFailure(queries.find((query) => query.isError)?.error);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return {
    recent,
    rows: DISCOVER_ROWS.map((category) => ({ category, scores: rows[category] })),
    loading: queries.some((query) => query.isFetching),
    failure,
    refreshing,
    refresh,
  };
}
