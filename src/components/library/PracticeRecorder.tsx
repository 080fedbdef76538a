import { useOpenScore } from '../../context/PlayerProvider';
import { usePracticeRecorder, useReadingRecorder } from '../../hooks/library/usePracticeRecorder';

/** Draws nothing. Inside the Player, it keeps History and Recently played. */
export function PracticeRecorder() {
  usePracticeRecorder();
  useReadingRecorder(useOpenScore().score);
  return null;
}
