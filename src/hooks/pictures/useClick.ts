import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { CLICK_BPM } from '../../constants/pictures';
import { PUMP_INTERVAL_MS } from '../../constants/playback';
import { useAudio } from '../../context/AudioProvider';
import { clamp } from '../../lib/numbers';
import { SteadyClick } from '../../lib/playback/steadyClick';
import { useRecord } from '../library/useRecord';
import { useSettings } from '../library/useSettings';

export type ClickControls = ReturnType<typeof useClick>;

/** The metronome of a score made of pictures. It stops for a call and in the background. */
export function useClick(scoreId: string) {
  const getAudio = useAudio();
  const [{ bpm, beats }, save] = useRecord('pictureClick', scoreId);
  const [{ metronomeVolume: volume }, saveSettings] = useRecord('playerSettings');
  const { metronomeSound } = useSettings();
  const [isOn, setIsOn] = useState(false);

  const pump = useEffectEvent((click: SteadyClick) => click.pump({ beatMs: 60_000 / bpm }, 1, volume, beats));
  useEffect(() => {
    if (!isOn) return;
    const { device, piano } = getAudio();
    piano.setMetronomeSound(metronomeSound);
    device.wake();
    const click = new SteadyClick(piano);
    const timer = setInterval(() => pump(click), PUMP_INTERVAL_MS);
    const stopObserving = device.onInterruption(() => setIsOn(false));
    const appState = AppState.addEventListener('change', (status) => status === 'background' && setIsOn(false));
    return () => {
      clearInterval(timer);
      stopObserving();
      appState.remove();
      click.stop();
      device.sleep();
    };
  }, [getAudio, isOn, metronomeSound]);

  return {
    ...{ isOn, bpm, beats, volume },
    toggle() {
      // A browser lets the output start only during the tap.
      if (!isOn) getAudio().device.wake();
      setIsOn(!isOn);
    },
    setBpm: (to: number) => save((click) => ({ ...click, bpm: Math.round(clamp(to, CLICK_BPM.min, CLICK_BPM.max)) })),
    setBeats: (to: number) => save((click) => ({ ...click, beats: to })),
    setVolume: (to: number) => saveSettings((settings) => ({ ...settings, metronomeVolume: to })),
  };
}
