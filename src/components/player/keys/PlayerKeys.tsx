import { useMemo, useSyncExternalStore } from 'react';
import { GUIDE_HEIGHT } from '../../../constants/keyboard';
import { useSession } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/usePlayerState';
import { wholeRange, type Strip } from '../../../lib/keyboard/strip';
import { keyLights } from '../../../lib/playback/keyGuide';
import { layOutWithLane } from '../../../lib/playback/lane';
import { Keyboard } from '../../keyboard/Keyboard';
import { FallingNotes } from './FallingNotes';

export interface KeysOptions {
  width: number;
  /** Of one row. Two rows take more. */
  keysHeight: number;
  /** Shows falling notes in what the keys leave of this height. */
  laneWithin?: number;
  /** For use beside a real piano: the piece's whole range, low, and never moving. */
  guide?: boolean;
}

/** The keyboard, lit by the open score's player and played into it. */
export function PlayerKeys({ strip, width, keysHeight, laneWithin = 0, guide }: KeysOptions & { strip: Strip }) {
  const { player, device, score } = useSession();
  const followed = useSyncExternalStore(strip.subscribe, () => (guide ? undefined : strip.getState()));
  const layout = useMemo(
    () => layOutWithLane(followed ?? wholeRange(score.keys), width, followed ? keysHeight : GUIDE_HEIGHT, laneWithin),
    [followed, score, width, keysHeight, laneWithin],
  );
  const lights = keyLights({
    due: usePlayerState((state) => state.due),
    dueNotes: usePlayerState((state) => state.dueNotes),
    takenKeys: usePlayerState((state) => state.takenKeys),
    wrongKeys: usePlayerState((state) => state.wrongKeys),
    playAlong: usePlayerState((state) => state.playAlong),
  });
  const down = usePlayerState((state) => state.keysDown);
  return (
    <Keyboard
      layout={layout}
      lights={lights}
      down={down}
      clock={player.output}
      onNote={(note) => {
        if (note.down) device.wake();
        player.input(note);
      }}
      above={(pane) => <FallingNotes pane={pane} />}
      onReveal={(pane, centre) => strip.move(pane, centre)}
    />
  );
}
