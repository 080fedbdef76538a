import { useEffect, useMemo, useState } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { Strip } from '../../lib/keyboard/strip';
import { upcomingChords, writtenChords } from '../../lib/playback/keyGuide';
import { usePlayerState } from './usePlayerState';

/** The keys in view, kept following the music, and the way to zoom them. A zoom outlasts a change of width. */
export function useStrip(width: number) {
  const { player, score } = useOpenScore();
  const hands = usePlayerState((state) => state.hands);
  const [keyWidth, setKeyWidth] = useState<number>();
  const strip = useMemo(() => {
    const made = new Strip(writtenChords(score, hands), width, keyWidth);
    made.follow(upcomingChords(player.getState(), player.positionMs));
    return made;
  }, [player, score, hands, width, keyWidth]);
  useEffect(
    () => player.subscribe(() => strip.follow(upcomingChords(player.getState(), player.positionMs))),
    [player, strip],
  );
  return { strip, zoom: (factor: number) => setKeyWidth(strip.zoomed(factor)) };
}
