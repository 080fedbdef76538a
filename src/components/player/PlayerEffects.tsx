import { useEffect } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { useSettings } from '../../hooks/library/useSettings';
import { useRememberSetup, useRememberWeakMeasures } from '../../hooks/player/useMemory';
import { usePedal } from '../../hooks/player/usePageTurns';
import { useAudioFocus } from '../../hooks/player/useAudioFocus';
import { usePlayerClock } from '../../hooks/player/usePlayerClock';
import { useKeepTakes } from '../../hooks/takes/useKeepTakes';
import type { Reader } from '../../lib/reading/reader';
import { PracticeRecorder } from '../library/PracticeRecorder';
import { FreeLimits } from '../upgrade/FreeLimits';

/** Draws nothing, so that these hooks can watch the player without rendering the screen again. */
export function PlayerEffects({ reader, isLesson }: { reader: Reader; isLesson: boolean }) {
  const { piano } = useOpenScore();
  const { metronomeSound } = useSettings();
  useEffect(() => piano.setMetronomeSound(metronomeSound), [piano, metronomeSound]);
  useRememberSetup(reader, isLesson);
  useRememberWeakMeasures();
  useKeepTakes();
  usePedal(reader);
  usePlayerClock();
  useAudioFocus();
  return (
    <>
      <PracticeRecorder />
      <FreeLimits />
    </>
  );
}
