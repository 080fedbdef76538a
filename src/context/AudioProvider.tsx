import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { OPEN_AUDIO_AFTER_MS, RELEASE_MS } from '../constants/piano';
import { openAudioDevice } from '../lib/adapters/audioDevice';
import type { AudioDevice } from '../lib/adapters/audioDevice.types';
import { openMicrophone } from '../lib/adapters/microphone';
import { midiPorts } from '../lib/adapters/midi';
import { Sampler } from '../lib/audio/sampler';
import { Microphone } from '../lib/input/microphone';
import { MidiKeyboard } from '../lib/input/midiKeyboard';
import { useRequired } from './required';

export interface Audio {
  device: AudioDevice;
  piano: Sampler;
  /** The real pianos. Each stays closed until something listens to it. */
  inputs: { microphone: Microphone; midi: MidiKeyboard };
}

function openAudio(): Audio {
  const device = openAudioDevice();
  const piano = new Sampler(device.graph, device.decode);
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Sleep stops the clock, so whatever has not died away would sound on waking. */
  function sleepNow() {
    piano.silence();
    device.sleep();
  }
  // The system has taken the output, so the next sound must ask for it again.
  device.onInterruption(sleepNow);

  return {
    piano,
    inputs: { microphone: new Microphone(openMicrophone), midi: new MidiKeyboard(midiPorts()) },
    device: {
      ...device,
      wake() {
        clearTimeout(timer);
        device.wake();
      },
      sleep() {
        clearTimeout(timer);
        // Android runs no timer in the background.
        if (AppState.currentState === 'background') sleepNow();
        else timer = setTimeout(sleepNow, RELEASE_MS);
      },
    },
  };
}

function audioOnDemand(): () => Audio {
  let audio: Audio | undefined;
  return () => (audio ??= openAudio());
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

/** Opening the device blocks for a moment, so it is done once the first screen is up, before a score needs it. */
export function useEarlyAudio(): void {
  const getAudio = useAudio();
  useEffect(() => {
    const timer = setTimeout(getAudio, OPEN_AUDIO_AFTER_MS);
    return () => clearTimeout(timer);
  }, [getAudio]);
}
