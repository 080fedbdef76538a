/** iOS's audio session, which the piano and the microphone share. Android ignores all of this. */
import { AudioManager } from 'react-native-audio-api';

type Holder = 'output' | 'microphone';

const holders = new Set<Holder>();

/** Both categories sound in silent mode. */
export function setSessionCategory(): void {
  AudioManager.setAudioSessionOptions(
    holders.has('microphone')
      ? // Without these options the sound moves to the earpiece, and off Bluetooth headphones.
        { iosCategory: 'playAndRecord', iosMode: 'default', iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'] }
      : { iosCategory: 'playback', iosMode: 'default' },
  );
}

export function holdSession(holder: Holder): void {
  holders.add(holder);
  setSessionCategory();
}

/** Once nobody holds it, other apps' sound may go on. */
export async function releaseSession(holder: Holder): Promise<void> {
  holders.delete(holder);
  setSessionCategory();
  if (holders.size === 0) await AudioManager.setAudioSessionActivity(false);
}
