import { shallowEqual, useSelector } from 'react-redux';
import { PATH_LIST, type CacheState } from '../lib/cache/state';
import { catalogueQueries } from './catalogueQueries';

export const { usePathQuery } = catalogueQueries;

export function useSavedPathQuery(_: undefined, { skip }: { skip: boolean }) {
  const select = ({ cache }: { cache: CacheState }) =>
    cache.lists[PATH_LIST]?.flatMap((id) => cache.scores[id]?.summary ?? []);
  const data = useSelector(select, shallowEqual);
  return { data: skip ? undefined : data };
}
