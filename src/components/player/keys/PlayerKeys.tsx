import { useMemo, useSyncExternalStore } from 'react';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useSettings } from '../../../hooks/library/useSettings';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { heldKeys } from '../../../lib/keyboard/heldKeys';
import { layOutKeyboard } from '../../../lib/keyboard/panes';
import { wholeRange, type Strip } from '../../../lib/keyboard/strip';
import { keyLights, upcomingChords } from '../../../lib/playback/keyGuide';
import { Keyboard } from '../../keyboard/Keyboard';
import { FallingNotes } from './FallingNotes';

export interface KeysOptions {
  width: number;
  keysHeight: number;
  /** Of the falling notes, above the keys. Two rows share both heights. */
  laneHeight?: number;
  /** For use beside a real piano: the piece's whole range, never moving. It needs only `GUIDE_HEIGHT`. */
  guide?: boolean;
}

/** The keyboard, lit by the open score's player and played into it. */
export function PlayerKeys({ strip, width, keysHeight, laneHeight, guide }: KeysOptions & { strip: Strip }) {
  const { player, device, score } = useOpenScore();
  const { labelStyle } = useSettings();
  const followed = useSyncExternalStore(strip.subscribe, () => (guide ? undefined : strip.getState()));
  const layout = useMemo(
    () => layOutKeyboard(followed ?? wholeRange(score.keys), width, keysHeight, laneHeight),
    [followed, score, width, keysHeight, laneHeight],
  );
  const lights = keyLights({
    due: usePlayerState((state) => state.due),
    dueNotes: usePlayerState((state) => state.dueNotes),
    takenKeys: usePlayerState((state) => state.takenKeys),
    wrongKeys: usePlayerState((state) => state.wrongKeys),
    waitsForKeys: usePlayerState((state) => state.waitsForKeys),
  });
  const down = usePlayerState((state) => state.keysDown);
  const held = usePlayerState((state) => {
    const { chords, index } = upcomingChords(state, player.positionMs);
    return heldKeys(chords)[index];
  });
  return (
    <Keyboard
      layout={layout}
      held={held}
      lights={lights}
      down={down}
      names={labelStyle}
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
