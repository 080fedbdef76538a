import { useRef } from 'react';
import { TAPPED_KEY_MS } from '../constants/piano';
import { useSession } from '../context/PlayerProvider';

export interface Fingers {
  down(finger: number, midi: number): void;
  up(finger: number): void;
  tap(midi: number): void;
}

/** Plays a key briefly, for input that has no separate release. */
export function useTapKey(): (midi: number) => void {
  const { player, device } = useSession();
  return (midi) => {
    device.wake();
    player.keyDown(midi);
    setTimeout(() => player.keyUp(midi), TAPPED_KEY_MS);
  };
}

/** Remembers each finger's key, so that lifting it ends that note wherever the finger has slid to. */
export function useFingers(): Fingers {
  const { player, device } = useSession();
  const keyUnder = useRef(new Map<number, number>());
  return {
    tap: useTapKey(),
    down(finger, midi) {
      keyUnder.current.set(finger, midi);
      device.wake();
      player.keyDown(midi);
    },
    up(finger) {
      const midi = keyUnder.current.get(finger);
      keyUnder.current.delete(finger);
      if (midi !== undefined) player.keyUp(midi);
    },
  };
}
