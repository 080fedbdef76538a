import { useLibrary } from '../../context/LibraryProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Direction } from '../../lib/reading/handTurns';
import { measuresShown, type Reader } from '../../lib/reading/reader';
import { useIsSheetOpen } from '../useOpenSheets';
import { useDisplay } from './useDisplay';
import { useHardwareKeys } from './useHardwareKeys';

/** What page-turn pedals send. */
const TURNS: Record<string, Direction> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
};

/** Turns a page by hand, in written or played order as the user has set. It adds the piece to Recently played. */
export function useTurn(reader: Reader): (by: Direction) => void {
  const [{ turnsAsPlayed }] = useDisplay();
  const library = useLibrary();
  const { score, player } = useOpenScore();
  return (by) => {
    if (turnsAsPlayed) reader.turnAsPlayed(by);
    else reader.turn(by);
    const measures = measuresShown(reader.getState());
    if (measures) player.turnTo(measures);
    library.addRecent(score);
  };
}

/** A pedal that is held down turns one page. */
export function usePedalTurns(turn: (by: Direction) => void): void {
  useHardwareKeys(!useIsSheetOpen(), (key, isRepeat) => {
    const by = TURNS[key];
    if (by && !isRepeat) turn(by);
    return by !== undefined;
  });
}

export const usePedal = (reader: Reader) => usePedalTurns(useTurn(reader));
