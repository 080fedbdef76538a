import { useMemo } from 'react';
import { needsTwoRows } from '../../lib/keyboard/arrangement';
import { playerLayout } from '../../lib/playerLayout';
import { chooseFormat } from '../../lib/reading/format';
import { systemHeight } from '../../lib/reading/viewport';
import type { Score } from '../../lib/score/parse';
import { useDisplay } from './useDisplay';
import { useKeyboardParts } from './useKeyboardParts';
import { useSafeSize } from './useSafeSize';

/** Which of the Player's parts show for this sheet, and how large each is. */
export function usePlayerLayout(sheet: Score, hasLesson: boolean) {
  const { width, height } = useSafeSize();
  const [{ noteSize }] = useDisplay();
  const { keyboard, guide, fallingNotes } = useKeyboardParts(hasLesson);
  return useMemo(() => {
    const screen = { width, height };
    const format = chooseFormat(screen, noteSize, sheet.layout);
    const twoRowsOfKeys = !guide && needsTwoRows(sheet.keys, width);
    const parts = { keyboard, guide, fallingNotes, twoRowsOfKeys, systemHeight: systemHeight(sheet, width, format) };
    return { screen, format, keyboard, guide, ...playerLayout(screen, parts) };
  }, [sheet, width, height, noteSize, keyboard, guide, fallingNotes]);
}
