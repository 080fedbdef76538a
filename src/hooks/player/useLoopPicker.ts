import { useState } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Reader } from '../../lib/reading/reader';
import type { Fragment } from '../../lib/reading/systems';

export interface LoopPicker {
  /** Set while the user is tapping the loop's ends; `from` once the first is chosen. */
  picking: { from?: number } | undefined;
  /** Starts picking, or cancels it, or ends the loop. */
  toggle(): void;
  /** Picks an end of the loop, or else seeks. */
  tapMeasure(fragment: Fragment): void;
}

/** While a loop is being picked, playback does not turn the page. */
export function useLoopPicker(reader: Reader): LoopPicker {
  const { player } = useOpenScore();
  const [picking, setPicking] = useState<LoopPicker['picking']>();

  function pick(next: LoopPicker['picking']) {
    setPicking(next);
    reader.hold(next !== undefined);
  }

  function tapMeasure({ measure: { number }, beat }: Fragment) {
    if (!picking) return player.seekMeasure(number, beat);
    if (picking.from === undefined) return pick({ from: number });
    player.setLoop({ from: picking.from, to: number });
    pick(undefined);
    reader.showMusic();
  }

  function toggle() {
    pick(picking || player.getState().loop ? undefined : {});
    player.setLoop(undefined);
  }

  return { picking, toggle, tapMeasure };
}
