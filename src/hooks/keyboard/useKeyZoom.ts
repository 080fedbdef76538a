import { useMemo } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { needsTwoRows, type Zoom } from '../../lib/keyboard/arrangement';
import { pieceId } from '../../lib/library/ids';
import { useRecord } from '../library/useRecord';

/** The zoom of the open piece's keys, if the user has chosen one, and the function that saves a new key width. */
export function useKeyZoom(width: number): [Zoom | undefined, (keyWidth: number) => void] {
  const { score } = useOpenScore();
  const [saved, save] = useRecord('keyZoom', pieceId(score));
  const keyWidth = saved?.keyWidth;
  const zoom = useMemo(
    () => (keyWidth ? { keyWidth, mayAddRow: !needsTwoRows(score.keys, width) } : undefined),
    [keyWidth, score, width],
  );
  return [zoom, (next) => save({ keyWidth: next })];
}
