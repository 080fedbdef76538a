import { useMemo } from 'react';
import { arrange, needsTwoRows } from '../../lib/keyboard/arrangement';
import { writtenChords } from '../../lib/playback/keyGuide';
import { playerLayout } from '../../lib/playerLayout';
import { chooseFormat } from '../../lib/reading/format';
import { systemHeight } from '../../lib/reading/viewport';
import type { Score } from '../../lib/score/parse';
import { useKeyZoom } from '../keyboard/useKeyZoom';
import { useDisplay } from './useDisplay';
import { useKeyboardParts } from './useKeyboardParts';
import { usePlayerState } from './usePlayerState';
import { useSafeSize } from './useSafeSize';

/** Which of the Player's parts show for this sheet, and how large each is. */
export function usePlayerLayout(sheet: Score, hasLesson: boolean) {
  const { width, height } = useSafeSize();
  const [{ noteSize }] = useDisplay();
  const { keyboard, isPlayedOn, guide, fallingNotes } = useKeyboardParts(hasLesson);
  const [zoom] = useKeyZoom(width);
  const hands = usePlayerState((state) => (zoom ? state.hands : undefined));
  const addedRow = useMemo(
    () => !guide && hands && zoom?.mayAddRow && arrange(writtenChords(sheet, hands), width, zoom).form === 'stacked',
    [guide, hands, zoom, sheet, width],
  );
  return useMemo(() => {
    const screen = { width, height };
    const format = chooseFormat(screen, noteSize, sheet.layout);
    const twoRowsOfKeys = !guide && needsTwoRows(sheet.keys, width);
    const parts = {
      keyboard,
      guide,
      fallingNotes,
      twoRowsOfKeys,
      addedRow,
      systemHeight: systemHeight(sheet, width, format),
    };
    const layout = playerLayout(screen, parts);
    // Keys that are being played on stay in full screen.
    const fullScreen = { width, height: height - (isPlayedOn ? layout.keysHeight + layout.laneHeight : 0) };
    return { screen, format, keyboard, isPlayedOn, guide, fullScreen, ...layout };
  }, [sheet, width, height, noteSize, keyboard, isPlayedOn, guide, fallingNotes, addedRow]);
}
