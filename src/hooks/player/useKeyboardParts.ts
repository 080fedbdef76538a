import { LANE } from '../../constants/playback';
import { useOpenScore } from '../../context/PlayerProvider';
import { useInputChoice } from '../input/useInputChoice';
import { usePlayerState } from './usePlayerState';
import { useDisplay } from './useDisplay';

/** What shows below the score. Beside a real piano the keys are only a guide, and leave the room to the score. */
export function useKeyboardParts(hasLesson = false) {
  const { score } = useOpenScore();
  const [display] = useDisplay();
  const [{ source }] = useInputChoice();
  const guide = source !== 'screen';
  const isPlayedOn = (usePlayerState((state) => state.waitsForKeys) || hasLesson) && !guide;
  const fallingNotes = display.fallingNotes ?? (!guide && score.difficulty <= LANE.upToDifficulty);
  return { keyboard: display.keyboard || isPlayedOn, isPlayedOn, guide, fallingNotes: score.playable && fallingNotes };
}
