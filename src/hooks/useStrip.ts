import { useEffect, useMemo } from 'react';
import { useSession } from '../context/PlayerProvider';
import { Strip } from '../lib/keyboard/strip';

/** The part of the keyboard in view, kept following the due keys. */
export function useStrip(widthPt: number): Strip {
  const { player, score } = useSession();
  const strip = useMemo(() => new Strip(score.keys, widthPt, player.getState()), [player, score, widthPt]);
  useEffect(() => player.subscribe(() => strip.follow(player.getState())), [player, strip]);
  return strip;
}
