import { useEffect } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { usePlayerInput } from '../../hooks/input/usePlayerInput';
import { useAudioFocus } from '../../hooks/player/useAudioFocus';
import { usePlayerClock } from '../../hooks/player/usePlayerClock';
import { usePlayerEvent } from '../../hooks/player/usePlayerEvent';
import { useReadyToPlay } from '../../hooks/player/useReadyToPlay';
import { usePlayAlongLimit } from '../../hooks/upgrade/usePlayAlongLimit';

interface Props {
  onEnd(): void;
  /** The day's free sessions are used up. */
  onRefused(): void;
}

/** While mounted, the open score follows the pianist. It draws nothing, and opens no sheet. */
export function Following({ onEnd, onRefused }: Props) {
  const { player, score } = useOpenScore();
  const [{ source }] = useInputChoice();
  useEffect(() => {
    player.set({ source, mode: 'follow' });
    return () => {
      player.pause();
      player.setMode('listen');
    };
  }, [player, source]);
  usePlayerEvent('end', onEnd);
  usePlayAlongLimit(onRefused);
  usePlayerInput();
  usePlayerClock();
  useAudioFocus();
  // Only a MIDI keyboard can need the app's own piano.
  useReadyToPlay(score, undefined, source === 'midi');
  return null;
}
