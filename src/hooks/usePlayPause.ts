import { useEffect, useRef, useState } from 'react';
import { useSession } from '../context/PlayerProvider';

export interface PlayPause {
  status: 'ready' | 'loading' | 'failed';
  toggle(): void;
  dismissFailure(): void;
}

/** Play and pause. Play waits for the piece's samples if they are still on their way. */
export function usePlayPause(): PlayPause {
  const { player, piano, device, score } = useSession();
  const [status, setStatus] = useState<PlayPause['status']>('ready');
  /** Cleared by a second press, or by leaving. */
  const wanted = useRef(false);

  useEffect(
    () => () => {
      wanted.current = false;
    },
    [],
  );

  async function playWhenLoaded() {
    wanted.current = true;
    setStatus('loading');
    try {
      await piano.load(score.keys);
      setStatus('ready');
      if (wanted.current) player.play();
    } catch {
      setStatus('failed');
    }
    wanted.current = false;
  }

  function toggle() {
    if (player.getState().playing) return player.pause();
    if (wanted.current) {
      wanted.current = false;
      return setStatus('ready');
    }
    device.wake();
    if (!piano.isLoaded(score.keys)) return void playWhenLoaded();
    player.play();
    setStatus('ready');
  }

  return { status, toggle, dismissFailure: () => setStatus((old) => (old === 'failed' ? 'ready' : old)) };
}
