import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useMembership } from '../../context/MembershipProvider';
import type { Layout } from '../../lib/score/schema';
import { useDownloads } from '../downloads/useDownloads';
import { useFailure } from '../useFailure';

/** The score's download as it was when the screen opened, or as it is now. Undefined until the device is read. */
function useCopy(id: string, follows: boolean) {
  const ready = useDownloads((state) => state.ready);
  const download = useDownloads((state) => state.saved.get(id));
  const [copy, setCopy] = useState(ready ? { id, download } : undefined);
  if (ready && (copy?.id !== id || (follows && copy.download !== download))) setCopy({ id, download });
  return copy?.id === id ? copy : undefined;
}

/**
 * A score from the device if it is there, else from the server, and only its preview if it is not for this user.
 * While another layout loads, the last one stays. A newer download replaces it only if `followsDownload`, as that
 * would restart a piece that is playing.
 */
export function useScore(id: string, layout: Layout = 'phone', followsDownload = false) {
  const { isVip: isMember, refresh } = useMembership();
  const copy = useCopy(id, followsDownload);
  const { data, currentData, error, isFetching, refetch } = catalogueQueries.useScoreQuery(
    copy ? { ...copy, layout, isMember } : skipToken,
    { refetchOnReconnect: false },
  );

  const isRefused = isMember && currentData?.isPreview;
  useEffect(() => {
    if (isRefused) void refresh();
  }, [isRefused, refresh]);

  return {
    score: data?.id === id ? data : undefined,
    failure: useFailure(isFetching ? undefined : error),
    retry: () => void refetch(),
  };
}
