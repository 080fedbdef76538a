import { useEffect, useEffectEvent, useState } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { traitsOf } from '../../lib/playback/modes';
import { useStartRule } from './useStartRule';

export interface PianoLoading {
  /** From 0 to 1, while the user is waiting for the sound. */
  progress: number | undefined;
  /** What the user was doing when the sound failed to load. */
  failed: 'play' | 'keys' | undefined;
  retry(): void;
  dismiss(): void;
}

/** Holds Play until the piece's samples are in. A user who only reads is told nothing about them. */
export function usePianoLoading(): PianoLoading {
  const { player, piano, score } = useOpenScore();
  const [progress, setProgress] = useState<number>();
  const [failed, setFailed] = useState<PianoLoading['failed']>();

  async function load(wantedFor: PianoLoading['failed']): Promise<boolean> {
    setFailed(undefined);
    setProgress((share) => share ?? 0);
    try {
      await piano.load(score.keys, (share) => setProgress((old) => (old === undefined ? old : Math.max(old, share))));
      return true;
    } catch {
      setFailed((old) => (old === 'play' ? old : wantedFor));
      return false;
    } finally {
      setProgress(undefined);
    }
  }

  // Following both hands makes no sound, so it need not wait for any.
  useStartRule(
    ({ mode, hands }) => (traitsOf(mode).follows && hands === 'both') || piano.isLoaded(score.keys) || load('play'),
  );

  const onChange = useEffectEvent(() => {
    const { keysDown, source, soundsMidi } = player.getState();
    const isSilentKey = keysDown.length > 0 && (source === 'screen' || soundsMidi) && !piano.isLoaded(score.keys);
    if (isSilentKey && progress === undefined && !failed) void load('keys');
  });
  useEffect(() => player.subscribe(() => onChange()), [player]);

  return {
    progress,
    failed,
    retry: () => (failed === 'play' ? player.play() : void load('keys')),
    dismiss: () => setFailed(undefined),
  };
}
