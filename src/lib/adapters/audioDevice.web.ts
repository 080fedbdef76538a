import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../constants/catalogue';
import { SAMPLE_RATE } from '../audio/samples';
import type { AudioDevice } from './audioDevice.types';
import { sampleFile } from './sampleFiles.web';

export function openAudioDevice(): AudioDevice {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' });
  return {
    graph: context,
    async decode(name) {
      const options = { responseType: 'arraybuffer', timeout: REQUEST_TIMEOUT_MS } as const;
      const { data } = await axios.get<ArrayBuffer>(sampleFile(name), options);
      return context.decodeAudioData(data);
    },
    wake: () => void context.resume(),
    sleep: () => void context.suspend(),
    onInterruption(listener) {
      const onChange = () => context.state === 'interrupted' && listener();
      context.addEventListener('statechange', onChange);
      return () => context.removeEventListener('statechange', onChange);
    },
    // Browsers keep the timers of an audible tab running.
    playInBackground: () => () => undefined,
  };
}
