import { useSession } from '../../context/PlayerProvider';
import { useAudioFocus } from '../../hooks/useAudioFocus';
import { usePlayerClock } from '../../hooks/usePlayerClock';
import { useRememberPlayed } from '../../hooks/useScore';

/** Draws nothing, so that these hooks can watch the player without rendering the screen again. */
export function PlayerEffects() {
  useRememberPlayed(useSession().score);
  usePlayerClock();
  useAudioFocus();
  return null;
}
