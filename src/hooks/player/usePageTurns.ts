import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/PlayerProvider';
import { onHardwareKey } from '../../lib/adapters/hardwareKeys';
import { clamp } from '../../lib/numbers';
import { frameIndexByMeasure, framesOf, type Size } from '../../lib/score/frames';
import { usePlayerState } from '../usePlayerState';

/** What page-turn pedals send. */
const TURNS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};

/** Which frame of the score shows: the one being played, unless the user has turned away from it since. */
export function usePageTurns({ width, height }: Size) {
  const { score, player } = useSession();
  const frames = useMemo(() => framesOf(score, { width, height }), [score, width, height]);
  const frameOf = useMemo(() => frameIndexByMeasure(frames), [frames]);
  const current = usePlayerState((state) => frameOf.get(state.step.measure.number) ?? 0);
  const upcoming = usePlayerState((state) => frameOf.get(state.nextStep.measure.number) ?? 0);
  /** A measure of the frame turned to, which keeps the reader's place through a rotation. */
  const [turnedTo, setTurnedTo] = useState<number>();
  const shown = turnedTo === undefined ? current : (frameOf.get(turnedTo) ?? current);

  // The music takes the page back when it starts, is moved, or reaches another frame.
  useEffect(() => {
    let last = player.getState();
    return player.subscribe(() => {
      const state = player.getState();
      const turned = frameOf.get(state.step.measure.number) !== frameOf.get(last.step.measure.number);
      if (turned || state.moves !== last.moves) setTurnedTo(undefined);
      last = state;
    });
  }, [frameOf, player]);

  const turn = useCallback(
    (by: number) => setTurnedTo(frames[clamp(shown + by, 0, frames.length - 1)]?.measures[0]?.number),
    [frames, shown],
  );

  useEffect(
    () =>
      onHardwareKey((key) => {
        const by = TURNS[key];
        if (by) turn(by);
        return by !== undefined;
      }),
    [turn],
  );

  return { frames, shown, current, upcoming, turn };
}

export type PageTurns = ReturnType<typeof usePageTurns>;
