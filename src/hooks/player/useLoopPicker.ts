import { useCallback, useState } from 'react';
import { useSession } from '../../context/PlayerProvider';

export interface LoopPicker {
  /** Set while the user is tapping the loop's ends; `from` once the first is chosen. */
  picking: { from?: number } | undefined;
  /** Starts picking, or cancels it, or ends the loop. */
  toggle(): void;
  /** Picks an end of the loop, or else seeks. */
  tapMeasure(number: number): void;
}

export function useLoopPicker(): LoopPicker {
  const { player } = useSession();
  const [picking, setPicking] = useState<LoopPicker['picking']>();

  const tapMeasure = useCallback(
    (number: number) => {
      if (!picking) return player.seekMeasure(number);
      if (picking.from === undefined) return setPicking({ from: number });
      player.setLoop({ from: picking.from, to: number });
      setPicking(undefined);
    },
    [picking, player],
  );

  function toggle() {
    setPicking(picking || player.getState().loop ? undefined : {});
    player.setLoop(undefined);
  }

  return { picking, toggle, tapMeasure };
}
