import { useSyncExternalStore } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { PlayerState } from '../../lib/playback/playerState';

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function usePlayerState<T>(select: (state: PlayerState) => T): T {
  const { player } = useOpenScore();
  return useSyncExternalStore(player.subscribe, () => select(player.getState()));
}
