import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { LISTEN_DELAY_MS } from '../../constants/learn';
import { useOpenScore } from '../../context/PlayerProvider';
import { afterTry, isOnStep, planLesson, resume, setUpStep, toSave } from '../../lib/learn/lesson';
import type { Progress, Verdict } from '../../lib/learn/lesson';
import { pieceId } from '../../lib/library/ids';
import type { Result } from '../../lib/practice/scorecard';
import { useRecord } from '../library/useRecord';
import { usePlayerEvent } from '../player/usePlayerEvent';
import { usePlayerState } from '../player/usePlayerState';
import { useIsSheetOpen } from '../useOpenSheets';
import { useLessonProgress } from './useLessonProgress';

export type Lesson = NonNullable<ReturnType<typeof useLesson>>;

/** The lesson's place and its last verdict. A new object sets the player up again, even for the same step. */
interface LessonState {
  progress: Progress;
  verdict?: Verdict;
  result?: Result;
}

/** Leads the open player through its score's lesson, if `wanted`. It must stay mounted for the whole visit. */
export function useLesson(wanted: boolean) {
  const { player, score } = useOpenScore();
  const steps = useMemo(() => (wanted && score.playable ? planLesson(score) : []), [wanted, score]);
  const [, save] = useRecord('lesson', pieceId(score));
  const saved = useLessonProgress(score);
  // Read once: a sync or a sign-in may change the records, and must not move an open lesson.
  const [state, setState] = useState<LessonState | undefined>(() =>
    steps.length > 0 ? { progress: resume(saved, steps.length) } : undefined,
  );
  const step = state?.verdict === 'learnt' ? steps.at(-1) : state && steps[state.progress.step];
  const strayed = usePlayerState((music) => step !== undefined && !isOnStep(step, music));

  function take(next: LessonState) {
    save((current) => toSave(current, state?.progress ?? next.progress, next.progress));
    setState(next);
  }

  const isSheetOpen = useIsSheetOpen();
  const startListening = useEffectEvent((moves: number) => {
    if (player.getState().moves === moves && AppState.currentState === 'active' && !isSheetOpen) player.play();
  });
  const setUp = useEffectEvent(() => {
    // Another try keeps the tempo that the learner chose.
    if (!step || (state?.result && state.verdict !== 'passed')) return undefined;
    setUpStep(player, step);
    if (step.task !== 'listen') return undefined;
    const { moves } = player.getState();
    const timer = setTimeout(() => startListening(moves), LISTEN_DELAY_MS);
    return () => clearTimeout(timer);
  });
  useEffect(() => setUp(), [state]);

  usePlayerEvent('end', ({ result }) => {
    if (!state || !step || state.verdict === 'learnt' || !isOnStep(step, player.getState())) return;
    player.dismissSummary();
    take({ ...afterTry(state.progress, result), result });
  });

  if (!state || !step) return undefined;
  const { progress } = state;
  return {
    ...state,
    step,
    strayed,
    number: steps.indexOf(step) + 1,
    /** By 0, it returns to the present step. */
    move: (by: -1 | 0 | 1) => take({ progress: { ...progress, step: progress.step + by } }),
    /** Leaves the Player as it is outside a lesson. */
    end: () => setState(undefined),
  };
}
