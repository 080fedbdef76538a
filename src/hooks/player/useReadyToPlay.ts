import { useEffect, useState } from 'react';
import { useAudio } from '../../context/AudioProvider';
import { wholeTimeline } from '../../lib/timeline/timeline';
import type { Score } from '../../lib/score/parse';
import { useIsLoading } from '../catalogue/useImage';

/**
 * Unfolds the piece and decodes its samples, after the page on show has loaded. True once both are done.
 * Pressing play retries and reports any sample that failed.
 */
export function useReadyToPlay(score: Score, pagePath: string | undefined, enabled = true): boolean {
  const getAudio = useAudio();
  const waits = useIsLoading(pagePath) || !enabled;
  const [tried, setTried] = useState<Score>();
  useEffect(() => {
    if (waits || tried === score) return;
    wholeTimeline(score);
    const done = () => setTried(score);
    getAudio().piano.load(score.keys).then(done, done);
  }, [getAudio, score, waits, tried]);
  return tried === score && !waits;
}
