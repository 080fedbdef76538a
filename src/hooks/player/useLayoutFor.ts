import { USUAL_NOTE_SIZE } from '../../constants/reading';
import { chooseFormat, isShortPiece } from '../../lib/reading/format';
import type { Layout } from '../../lib/score/schema';
import { useCachedScore } from '../catalogue/useSummaries';
import { useDisplay } from './useDisplay';
import { useSafeSize } from './useSafeSize';

/** The layout in which to load a score, for this screen and note size. */
export function useLayoutFor(id: string): Layout {
  const [{ noteSize }] = useDisplay();
  const summary = useCachedScore(id)?.summary;
  return chooseFormat(useSafeSize(), summary && isShortPiece(summary) ? USUAL_NOTE_SIZE : noteSize).layout;
}
