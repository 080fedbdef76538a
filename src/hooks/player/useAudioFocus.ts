import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOpenScore } from '../../context/PlayerProvider';
import { usePlayerState } from './usePlayerState';

/** Keeps the screen awake, and pauses for a call, in the background and on leaving. */
export function useAudioFocus(): void {
  const { player, device, score } = useOpenScore();
  const playing = usePlayerState((state) => state.playing);
  const listening = usePlayerState((state) => state.playing && !state.takesNotes);
  const [inBackground, setInBackground] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const stopObserving = device.onInterruption(() => player.pause());
    const appState = AppState.addEventListener('change', (status) => setInBackground(status === 'background'));
    return () => {
      stopObserving();
      appState.remove();
      player.pause();
      device.sleep();
    };
  }, [device, player]);

  // Only listening goes on in the background. An open output would keep the phone awake for nothing.
  useEffect(() => {
    if (!inBackground || listening) return;
    player.pause();
    device.sleep();
  }, [device, inBackground, listening, playing, player]);

  // Android lets a foreground service start only while the app is in front.
  useEffect(() => {
    if (!listening) return;
    return device.playInBackground({
      title: score.title,
      artist: score.composer,
      onBeat: () => player.update(),
      onPause: () => player.pause(),
    });
  }, [device, listening, player, score]);
}
