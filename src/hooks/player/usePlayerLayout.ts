import { useMemo } from 'react';
import { needsTwoRows } from '../../lib/keyboard/arrangement';
import { playerLayout } from '../../lib/playerLayout';
import { chooseFormat } from '../../lib/reading/format';
import { showsFallingNotes } from '../../lib/reading/memory';
import { systemHeight } from '../../lib/reading/stand';
import type { Score } from '../../lib/score/parse';
import { usePlayerState } from '../usePlayerState';
import { useDisplay } from './useDisplay';
import { useSafeSize } from './useSafeSize';

/** Which of the Player's parts show for this sheet, and how large each is. */
export function usePlayerLayout(sheet: Score, hasLesson: boolean) {
  const { width, height } = useSafeSize();
  const [display] = useDisplay();
  const { noteSize } = display;
  const keyboard = usePlayerState((state) => state.playAlong) || hasLesson || display.keyboard;
  const fallingNotes = showsFallingNotes(display, sheet);
  return useMemo(() => {
    const screen = { width, height };
    const format = chooseFormat(screen, noteSize, sheet.layout);
    const twoRowsOfKeys = needsTwoRows(sheet.keys, width);
    const parts = { keyboard, fallingNotes, twoRowsOfKeys, systemHeight: systemHeight(sheet, width, format) };
    return { screen, format, keyboard, ...playerLayout(screen, parts) };
  }, [sheet, width, height, noteSize, keyboard, fallingNotes]);
}
