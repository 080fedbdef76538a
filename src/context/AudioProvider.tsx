import { createContext, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { RELEASE_MS } from '../constants/piano';
import { openAudioDevice } from '../lib/adapters/audioDevice';
import type { AudioDevice } from '../lib/adapters/audioDevice.types';
import { Sampler } from '../lib/audio/sampler';
import { useRequired } from './required';

export interface Audio {
  device: AudioDevice;
  piano: Sampler;
}

/** Sleep stops the clock, so it waits for released notes to die away, or they would sound on waking. */
function sleepingWhenQuiet(device: AudioDevice): AudioDevice {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...device,
    wake() {
      clearTimeout(timer);
      device.wake();
    },
    sleep() {
      clearTimeout(timer);
      // Android runs no timer in the background.
      if (AppState.currentState === 'background') device.sleep();
      else timer = setTimeout(device.sleep, RELEASE_MS);
    },
  };
}

function audioOnDemand(): () => Audio {
  let audio: Audio | undefined;
  return () => {
    if (audio) return audio;
    const device = sleepingWhenQuiet(openAudioDevice());
    return (audio = { device, piano: new Sampler(device.graph, device.decode) });
  };
}

const AudioContext = createContext<(() => Audio) | undefined>(undefined);

/** One piano for the whole app, so that samples stay decoded from score to score. */
export function AudioProvider({ children }: PropsWithChildren) {
  const [getAudio] = useState(audioOnDemand);
  return <AudioContext value={getAudio}>{children}</AudioContext>;
}

/** The device opens on the first call, which keeps it out of the app's start. */
export function useAudio(): () => Audio {
  return useRequired(AudioContext);
}
