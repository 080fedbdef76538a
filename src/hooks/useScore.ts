import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAudio } from '../context/AudioProvider';
import { catalogueQueries } from '../context/catalogueQueries';
import { SAMPLED_KEYS } from '../lib/audio/samples';
import { wholeTimeline } from '../lib/playback/timeline';
import type { Score } from '../lib/score/parse';
import { scorePlayed } from '../lib/saved/catalogue';
import { useFailure } from './useFailure';

export function useScore(id: string) {
  const {
    currentData: score,
    error,
    isFetching,
    refetch,
  } = catalogueQueries.useScoreQuery(id, {
    // Replacing the document would restart a piece that is playing.
    refetchOnReconnect: false,
  });
  return { score, failure: useFailure(isFetching ? undefined : error), retry: () => void refetch() };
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
