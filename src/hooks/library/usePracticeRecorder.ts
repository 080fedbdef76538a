import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { CHECKPOINT_MS, READ_AFTER_MS } from '../../constants/library';
import { useLibrary } from '../../context/LibraryProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { recordStretch } from '../../lib/history/recorder';
import { usePlayerEvent } from '../player/usePlayerEvent';

/** Saves each stretch of playing as it goes, so that a kill loses only its last moments. */
export function usePracticeRecorder(): void {
  const library = useLibrary();
  const { player, score } = useOpenScore();
  const save = useRef<ReturnType<typeof recordStretch>>(undefined);

  usePlayerEvent('start', () => (save.current = recordStretch(library, score)));
  usePlayerEvent('stop', (stats) => save.current?.(stats, true));

  useEffect(() => {
    const checkpoint = () => player.stats && save.current?.(player.stats, false);
    const timer = setInterval(checkpoint, CHECKPOINT_MS);
    const leaving = AppState.addEventListener('change', checkpoint);
    return () => {
      clearInterval(timer);
      leaving.remove();
    };
  }, [player]);
}

/** A piece that is kept open for a while has been read. */
export function useReadingRecorder(score: { id: string }): void {
  const library = useLibrary();
  const read = useEffectEvent(() => library.addRecent(score));
  useEffect(() => {
    const timer = setTimeout(() => read(), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
