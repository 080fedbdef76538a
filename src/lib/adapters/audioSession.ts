import { AudioManager } from 'react-native-audio-api';

let recording = false;

/** Sets iOS's audio session up. Both categories sound in silent mode. */
export function setUpSession(records = recording): void {
  recording = records;
  AudioManager.setAudioSessionOptions(
    records
      ? // Without these options the sound moves to the earpiece, and off Bluetooth headphones.
        { iosCategory: 'playAndRecord', iosMode: 'default', iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'] }
      : { iosCategory: 'playback', iosMode: 'default' },
  );
}

/** Lets other apps' sound go on. That would stop a recording, so it waits for the microphone to close. */
export async function releaseSession(): Promise<void> {
  if (!recording) await AudioManager.setAudioSessionActivity(false);
}
