import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../context/ApiProvider';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useMembership } from '../../context/MembershipProvider';
import { lookUpScores } from '../../lib/api/catalogue';
import { userScoreOf } from '../../lib/cache/state';
import type { Score } from '../../lib/score/parse';
import type { Layout } from '../../lib/score/schema';
import { isPictureScore, type PictureScore } from '../../lib/userScores/document';
import { useDownloads } from '../downloads/useDownloads';
import { useFailure } from '../useFailure';
import { onImageFailure } from './useImage';
import { useCachedScore } from './useSummaries';

/** The score's download as it was when the screen opened, or as it is now. Undefined until the device is read. */
function useCopy(id: string, follows: boolean) {
  const ready = useDownloads((state) => state.ready);
  const userId = useDownloads((state) => state.userId);
  const download = useDownloads((state) => state.saved.get(id));
  const [copy, setCopy] = useState(ready ? { id, userId, download } : undefined);
  const isCurrent = copy?.id === id && copy.userId === userId;
  // The files of a user's own score go with it.
  const hasChanged = copy?.download !== download && (follows || (!download && !!copy?.download?.own));
  if (ready && (!isCurrent || hasChanged)) setCopy({ id, userId, download });
  return isCurrent ? copy : undefined;
}

/**
 * A score that is made VIP or corrected while it is open loses its pages' addresses. So a page that fails asks
 * whether the score has changed, which is far less to fetch than the score.
 */
function useOnOutdated(score: Score | PictureScore | undefined, onOutdated: () => void): void {
  const api = useApi();
  const tell = useEffectEvent(onOutdated);
  useEffect(() => {
    if (!score || score.own) return;
    let [isOpen, isAsking] = [true, false];
    const stop = onImageFailure(async (path) => {
      if (isAsking || !score.pageImageUrls.includes(path)) return;
      isAsking = true;
      const result = await lookUpScores(api, [score.id]);
      isAsking = false;
      const now = 'data' in result ? result.data.items[0]?.summary : undefined;
      if (isOpen && now && now.revision !== score.revision) tell();
    });
    return () => {
      isOpen = false;
      stop();
    };
  }, [api, score]);
}

/**
 * A score from the device if it is there, else from the server, and only its preview if it is not for this user.
 * While another layout loads, the last one stays. A newer download replaces it only if `followsDownload`, as that
 * would restart a piece that is playing. A user's own score follows its edits, and grows as the server works on it.
 */
export function useScore(id: string, layout: Layout = 'phone', followsDownload = false) {
  const { isVip: isMember, refresh } = useMembership();
  const copy = useCopy(id, followsDownload);
  const known = useCachedScore(id);
  const own = userScoreOf(known);
  const isNewer = own && own.revision !== copy?.download?.revision;
  const ownRevision = isNewer ? [own.revision, own.status, own.progress?.done].join() : undefined;
  const { data, currentData, error, isFetching, refetch } = catalogueQueries.useScoreQuery(
    copy ? { ...copy, layout, isMember, ownRevision } : skipToken,
    { refetchOnReconnect: false },
  );

  const current = currentData?.score;
  const isRefused = isMember && current && !isPictureScore(current) && current.isPreview;
  useEffect(() => {
    if (isRefused) void refresh();
  }, [isRefused, refresh]);

  useOnOutdated(current, () => void refetch());

  const isGone = data?.score.own && (data.userId !== copy?.userId || known?.withdrawn);
  return {
    score: data?.score.id === id && !isGone ? data.score : undefined,
    failure: useFailure(isFetching ? undefined : (error ?? (isGone ? 'notFound' : undefined))),
    retry: () => void refetch(),
  };
}
