import { shallowEqual, useSelector } from 'react-redux';
import { PERFORM } from '../../constants/strings/perform';
import { useMembership } from '../../context/MembershipProvider';
import { scoreIn, type CacheState } from '../../lib/cache/state';
import { readinessOf, type Readiness } from '../../lib/perform/readiness';
import { useCacheReady } from '../catalogue/useSummaries';
import { useDownloads } from '../downloads/useDownloads';

export interface Piece {
  id: string;
  title: string;
  composer?: string;
  readiness: Readiness;
}

/** The pieces with these ids. Undefined until the device has been read. */
export function useProgramme(ids: readonly string[] | undefined): Piece[] | undefined {
  const { isVip } = useMembership();
  const { ready, saved } = useDownloads((state) => state);
  const known = useSelector(({ cache }: { cache: CacheState }) => ids?.map((id) => scoreIn(cache, id)), shallowEqual);
  if (!useCacheReady() || !ready) return undefined;
  return ids?.map((id, index) => {
    const { title = PERFORM.unknown, composer } = known?.[index]?.summary ?? {};
    return { id, title, composer, readiness: readinessOf(known?.[index], saved.get(id), isVip) };
  });
}
