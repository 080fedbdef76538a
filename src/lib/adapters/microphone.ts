import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { CHUNK_MS } from '../../constants/input';
import { SAMPLE_RATE } from '../audio/samples';
import type { Open } from '../input/instrument';
import type { Chunk } from '../input/noteTarget';
import { holdSession, releaseSession } from './audioSession';

/** Android opens the input for voice recognition, and iOS without voice processing: neither cancels echo. */
export const openMicrophone: Open<Chunk> = async ({ mayAsk, onEvent, onLost }) => {
  const isGranted = (await AudioManager.checkRecordingPermissions()) === 'Granted';
  if (!isGranted && !(mayAsk && (await AudioManager.requestRecordingPermissions()) === 'Granted')) return 'refused';

  const recorder = new AudioRecorder();
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && onLost());
  async function close() {
    interruptions?.remove();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
    await releaseSession('microphone');
  }

  // Most phones record at this rate, so the library's own resampler has nothing to do. No file output is enabled.
  const format = { sampleRate: SAMPLE_RATE, bufferLength: (SAMPLE_RATE * CHUNK_MS) / 1000, channelCount: 1 };
  recorder.onAudioReady(format, ({ buffer }) =>
    onEvent({ samples: buffer.getChannelData(0), sampleRate: SAMPLE_RATE }),
  );
  recorder.onError(onLost);
  holdSession('microphone');
  if ((await recorder.start()).status === 'success') return close;
  await close();
  return 'unavailable';
};
