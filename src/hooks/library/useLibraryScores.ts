import { useEffect } from 'react';
import { useAccount } from '../../context/AccountProvider';
import { useCache } from '../../context/CacheProvider';
import { useLibrary } from '../../context/LibraryProvider';
import { userList } from '../../lib/cache/state';
import { useSummaries } from '../catalogue/useSummaries';
import { useLibraryView } from './useLibraryView';

/** Has the cache keep, and look up, the summary of each score that the Library names. */
export function useLibraryScores(): void {
  const cache = useCache();
  const library = useLibrary();
  const list = userList('library', useAccount().user?.id);
  useEffect(() => {
    let listed: string[] | undefined;
    function update() {
      if (library.store.getState().loaded && library.scoreIds() !== listed)
        cache.setList(list, (listed = library.scoreIds()));
    }
    update();
    return library.subscribe(update);
  }, [cache, library, list]);
}

/** Recently played, without the pieces that have been withdrawn. */
export const useRecentScores = () => useSummaries(useLibraryView(({ recentIds }) => recentIds()));
