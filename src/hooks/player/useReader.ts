import { useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Format, Size } from '../../lib/reading/format';
import { Reader, type Reading } from '../../lib/reading/reader';
import { layOutViewport } from '../../lib/reading/viewport';
import type { ScoreDocument } from '../../lib/score/schema';

/** One reader for as long as the score is open, through every change of size and layout. */
export function useReader(sheet: ScoreDocument, size: Size, format: Format): Reader {
  const { player } = useOpenScore();
  const viewport = useMemo(() => layOutViewport(sheet, size, format), [sheet, size, format]);
  const [reader] = useState(() => new Reader(viewport, player.getState()));
  useLayoutEffect(() => reader.layOutViewport(viewport), [reader, viewport]);
  useEffect(() => player.subscribe(() => reader.follow(player.getState())), [player, reader]);
  return reader;
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useReading<T>(reader: Reader, select: (reading: Reading) => T): T {
  return useSyncExternalStore(reader.subscribe, () => select(reader.getState()));
}
