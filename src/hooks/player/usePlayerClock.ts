import { useEffect } from 'react';
import { PUMP_INTERVAL_MS } from '../../constants/playback';
import { useOpenScore } from '../../context/PlayerProvider';
import { usePlayerState } from './usePlayerState';

/** Drives the player: on every frame for the picture, and on a timer for the sound, as frames stop in the background. */
export function usePlayerClock(): void {
  const { player } = useOpenScore();
  const playing = usePlayerState((state) => state.playing);

  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => player.update(), PUMP_INTERVAL_MS);
    let frame = requestAnimationFrame(function draw() {
      frame = requestAnimationFrame(draw);
      player.update();
    });
    return () => {
      clearInterval(timer);
      cancelAnimationFrame(frame);
    };
  }, [player, playing]);
}
