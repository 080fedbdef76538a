import type { MetronomeSound } from '../../constants/piano';
import { useAudio } from '../../context/AudioProvider';

const VOLUME = 0.8;

/** Gives a function that plays one tick, so that a sound can be chosen by ear. */
export function useMetronomeSample(): (sound: MetronomeSound) => void {
  const getAudio = useAudio();
  return (sound) => {
    const { device, piano } = getAudio();
    device.wake();
    piano.setMetronomeSound(sound);
    piano.tick(false, VOLUME, piano.now());
    // The device lets the tick die away first.
    device.sleep();
  };
}
