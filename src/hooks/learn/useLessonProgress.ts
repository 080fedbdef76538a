import { useMemo } from 'react';
import { afterPreview, planLesson } from '../../lib/learn/lesson';
import { pieceId } from '../../lib/library/ids';
import type { Score } from '../../lib/score/parse';
import { useRecord } from '../library/useRecord';

/** How far a score's lesson has come. Until the whole piece's has begun, its preview's steps count. */
export function useLessonProgress(score: Score) {
  const [saved] = useRecord('lesson', pieceId(score));
  const [ofPreview] = useRecord('lesson', pieceId({ id: score.id, isPreview: true }));
  return useMemo(() => {
    const carriesOver = score.playable && !score.isPreview && ofPreview && !saved?.step && !saved?.learnt;
    return carriesOver ? afterPreview(score, planLesson(score), ofPreview) : saved;
  }, [score, saved, ofPreview]);
}
