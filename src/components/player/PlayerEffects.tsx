import { useSession } from '../../context/PlayerProvider';
import { useAudioFocus } from '../../hooks/useAudioFocus';
import { usePlayerClock } from '../../hooks/usePlayerClock';
import { useReadyToPlay, useRememberPlayed } from '../../hooks/useScore';

/** Draws nothing, so that these hooks can watch the player without rendering the screen again. */
export function PlayerEffects() {
  const { score } = useSession();
  useReadyToPlay(score);
  useRememberPlayed(score);
  usePlayerClock();
  useAudioFocus();
  return null;
}
