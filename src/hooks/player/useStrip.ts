import { useEffect, useMemo } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { Strip } from '../../lib/keyboard/strip';
import { upcomingChords, writtenChords } from '../../lib/playback/keyGuide';
import { useKeyZoom } from '../keyboard/useKeyZoom';
import { usePlayerState } from './usePlayerState';

/** The keys in view, which follow the music, and a function that zooms them. A zoom outlasts a change of width. */
export function useStrip(width: number) {
  const { player, score } = useOpenScore();
  const hands = usePlayerState((state) => state.hands);
  const [zoom, setKeyWidth] = useKeyZoom(width);
  const strip = useMemo(() => {
    const made = new Strip(writtenChords(score, hands), width, zoom);
    made.follow(upcomingChords(player.getState(), player.positionMs));
    return made;
  }, [player, score, hands, width, zoom]);
  useEffect(
    () => player.subscribe(() => strip.follow(upcomingChords(player.getState(), player.positionMs))),
    [player, strip],
  );
  return { strip, zoom: (factor: number) => setKeyWidth(strip.zoomed(factor)) };
}
