import { useEffect } from 'react';
import { useAudio } from '../../context/AudioProvider';
import { wholeTimeline } from '../../lib/playback/timeline';
import type { Score } from '../../lib/score/parse';
import { useIsLoading } from '../catalogue/useImage';

/** After the page on show, unfolds the piece and decodes its samples. Pressing play retries and reports any that failed. */
export function useReadyToPlay(score: Score, pagePath: string | undefined): void {
  const getAudio = useAudio();
  const waits = useIsLoading(pagePath);
  useEffect(() => {
    if (waits) return;
    wholeTimeline(score);
    const { piano } = getAudio();
    piano.load(score.keys).catch(() => undefined);
  }, [getAudio, score, waits]);
}
