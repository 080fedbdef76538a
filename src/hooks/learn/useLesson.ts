import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { LISTEN_DELAY_MS } from '../../constants/learn';
import { useOpenScore } from '../../context/PlayerProvider';
import { afterTry, isOnStep, planLesson, progressKey, progressSchema, resume, setUpStep } from '../../lib/learn/lesson';
import type { Progress, Verdict } from '../../lib/learn/lesson';
import type { Result } from '../../lib/practice/scorecard';
import { useDeviceValue } from '../library/useDeviceValue';
import { usePlayerEvent } from '../player/usePlayerEvent';
import { usePlayerState } from '../player/usePlayerState';

export type Lesson = NonNullable<ReturnType<typeof useLesson>>;

/** A new object sets the player up afresh, even for the same step. */
interface Turn {
  progress: Progress;
  verdict?: Verdict;
  result?: Result;
}

/** Leads the open player through its score's lesson, if `wanted`. It must stay mounted for the whole visit. */
export function useLesson(wanted: boolean) {
  const { player, score } = useOpenScore();
  const steps = useMemo(() => (wanted && score.playable ? planLesson(score) : []), [wanted, score]);
  const [saved, save] = useDeviceValue(progressKey(score), progressSchema);
  const [turn, setTurn] = useState<Turn | undefined>(() =>
    steps[0] ? { progress: resume(saved, steps.length) } : undefined,
  );
  const step = turn?.verdict === 'learnt' ? steps.at(-1) : turn && steps[turn.progress.step];
  const strayed = usePlayerState((state) => step !== undefined && !isOnStep(step, state));

  function take(next: Turn) {
    save(next.progress);
    setTurn(next);
  }

  const setUp = useEffectEvent(() => {
    // Another try keeps the tempo that the learner chose.
    if (!step || (turn?.result && turn.verdict !== 'passed')) return undefined;
    setUpStep(player, step);
    if (step.task !== 'listen') return undefined;
    const { moves } = player.getState();
    const untouched = () => player.getState().moves === moves && AppState.currentState === 'active';
    const timer = setTimeout(() => untouched() && player.play(), LISTEN_DELAY_MS);
    return () => clearTimeout(timer);
  });
  useEffect(() => setUp(), [turn]);

  usePlayerEvent('end', ({ result }) => {
    if (!turn || !step || turn.verdict === 'learnt' || !isOnStep(step, player.getState())) return;
    player.dismissSummary();
    take({ ...afterTry(turn.progress, result), result });
  });

  if (!turn || !step) return undefined;
  const { progress } = turn;
  return {
    ...turn,
    step,
    strayed,
    number: steps.indexOf(step) + 1,
    /** By 0, it returns to the present step. */
    move: (by: -1 | 0 | 1) => take({ progress: { ...progress, step: progress.step + by } }),
    /** Leaves the Player as it is outside a lesson. */
    end: () => setTurn(undefined),
  };
}
