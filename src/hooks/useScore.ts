import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAudio } from '../context/AudioProvider';
import { catalogueQueries } from '../context/catalogueQueries';
import { SAMPLED_KEYS } from '../lib/audio/samples';
import { wholeTimeline } from '../lib/playback/timeline';
import type { Score } from '../lib/score/parse';
import type { Layout } from '../lib/score/schema';
import { scorePlayed } from '../lib/saved/catalogue';
import { useFailure } from './useFailure';

/** While another layout of the same score loads, the last one stays. */
export function useScore(id: string, layout: Layout = 'phone') {
  const { data, error, isFetching, refetch } = catalogueQueries.useScoreQuery(
    { id, layout },
    {
      // Replacing the document would restart a piece that is playing.
      refetchOnReconnect: false,
    },
  );
  return {
    score: data?.id === id ? data : undefined,
    failure: useFailure(isFetching ? undefined : error),
    retry: () => void refetch(),
  };
}

/** Unfolds the piece, and decodes its samples and then the rest. Pressing play retries and reports any that failed. */
export function useReadyToPlay(score: Score): void {
  const getAudio = useAudio();
  useEffect(() => {
    wholeTimeline(score);
    const { piano } = getAudio();
    piano
      .load(score.keys)
      .then(() => piano.load(SAMPLED_KEYS))
      .catch(() => undefined);
  }, [getAudio, score]);
}

export function useRememberPlayed(score: Score): void {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(scorePlayed(score));
  }, [dispatch, score]);
}
