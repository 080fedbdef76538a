import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '../../constants/playback';
import { useOpenScore } from '../../context/PlayerProvider';

/** Plays or pauses. The second half of a double tap does nothing, or it would undo the first. */
export function usePlayPause(): () => void {
  const { player } = useOpenScore();
  const last = useRef({ atMs: -Infinity, moves: 0 });
  return () => {
    const { playing, starting, moves } = player.getState();
    const pauses = playing || starting;
    const atMs = performance.now();
    // After a pause, a seek in between shows that this is a tap of its own.
    if (atMs - last.current.atMs < DOUBLE_TAP_MS && (pauses || moves === last.current.moves)) return;
    if (pauses) player.pause();
    else player.play();
    last.current = { atMs, moves: player.getState().moves };
  };
}
