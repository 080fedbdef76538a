import { LANE } from '../../constants/playback';
import { useOpenScore } from '../../context/PlayerProvider';
import { useHasRealPiano } from '../input/useInputStatus';
import { usePlayerState } from './usePlayerState';
import { useDisplay } from './useDisplay';

/** What shows below the score. Beside a real piano the keys are only a guide. */
export function useKeyboardParts(hasLesson = false) {
  const { score } = useOpenScore();
  const [display] = useDisplay();
  const guide = useHasRealPiano();
  const isPlayedOn = (usePlayerState((state) => state.waitsForKeys) || hasLesson) && !guide;
  const fallingNotes = display.fallingNotes ?? score.difficulty <= LANE.upToDifficulty;
  return { keyboard: display.keyboard || isPlayedOn, isPlayedOn, guide, fallingNotes: score.playable && fallingNotes };
}
