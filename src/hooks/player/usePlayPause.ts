import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../context/PlayerProvider';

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

  function play() {
    device.wake();
    player.play();
    setStatus('ready');
  }

  async function playWhenLoaded() {
    // A browser lets the output start only during the tap.
    device.wake();
    wanted.current = true;
    setStatus('loading');
    try {
      await piano.load(score.keys);
      if (wanted.current) play();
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
    if (piano.isLoaded(score.keys)) play();
    else void playWhenLoaded();
  }

  return { status, toggle, dismissFailure: () => setStatus((old) => (old === 'failed' ? 'ready' : old)) };
}
