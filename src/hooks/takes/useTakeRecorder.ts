import { useSyncExternalStore } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { useTakeStore } from '../../context/TakesProvider';
import { newId } from '../../lib/adapters/newId';
import type { Player } from '../../lib/playback/player';
import type { Result } from '../../lib/practice/scorecard';
import { TakeRecorder, type RecorderState } from '../../lib/takes/takeRecorder';
import { usePlayerState } from '../player/usePlayerState';

const recorders = new WeakMap<Player, TakeRecorder>();

/** The open Player's one recorder. `useKeepTakes` sets it going. */
export function useTakeRecorder(): TakeRecorder {
  const { player, score } = useOpenScore();
  const store = useTakeStore();
  const library = useLibrary();
  const recorder =
    recorders.get(player) ?? new TakeRecorder(player, { store, scoreId: score.id, newId, now: () => library.now() });
  recorders.set(player, recorder);
  return recorder;
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useRecorderState<T>(select: (state: RecorderState) => T): T {
  const recorder = useTakeRecorder();
  return useSyncExternalStore(recorder.subscribe, () => select(recorder.getState()));
}

/** From the user's asking to record, until it stops. */
export const useIsRecording = () => useRecorderState(({ recording }) => recording !== undefined);

/** How the try went that was just paused or finished, until the music goes on. */
export function useLastResult(): Result | undefined {
  const ended = useRecorderState((state) => state.ended);
  return usePlayerState(({ pausedResult, mode }) => pausedResult ?? (ended?.mode === mode ? ended : undefined));
}
