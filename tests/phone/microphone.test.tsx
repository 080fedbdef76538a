import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder, events } from 'react-native-audio-api';
import { published } from '../support/catalogue';
import { madeUpRecordings, sampledPiano } from '../support/hearing/pianos';
import { clearStorage, openPlayer, phoneUnderTest, press, tap } from '../support/phoneApp';
import { A_SECTION_REPEAT } from '../support/pieces';

const phone = phoneUnderTest();
beforeAll(() => published(phone.server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Repeat' }), 240_000);
beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  return clearStorage();
});

const category = () => AudioManager.setAudioSessionOptions.mock.lastCall[0].iosCategory;
const untilRecording = (on) =>
  waitFor(() =>
    expect([events.listenerCount('audioReady'), category()]).toEqual(on ? [1, 'playAndRecord'] : [0, 'playback']),
  );

async function openOptions() {
  await phone.launch();
  await openPlayer('Repeat');
  await tap('player-options');
  await screen.findByTestId('input-microphone');
}

const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    for (const [name, listener] of AppState.addEventListener.mock.calls) if (name === 'change') listener(state);
  });

test('the microphone is asked for when chosen, plays a note into play-along, and is off outside it', async () => {
  await openOptions();
  expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
  await tap('input-microphone');
  await untilRecording(true);
  AudioManager.checkRecordingPermissions.mockResolvedValue('Granted');
  await tap('player-options-done');
  await untilRecording(false);

  await tap('hand-right');
  await tap('play-along');
  await untilRecording(true);
  const middleC = [{ midi: 60, velocity: 80, atMs: 400, endMs: 800 }];
  const sound = sampledPiano(madeUpRecordings(101))(middleC, { seconds: 0.6, rate: 48_000, cents: 0 });
  await act(() => {
    for (let at = 0; at < sound.length; at += 480) {
      AudioContext.mock.results.at(-1).value.currentTime += 0.01;
      events.emit('audioReady', { buffer: { getChannelData: () => sound.subarray(at, at + 480) } });
    }
  });
  await waitFor(() => expect(screen.getByTestId('hit-count')).toHaveTextContent('1'));

  await setAppState('background');
  await untilRecording(false);
  await setAppState('active');
  await untilRecording(true);
  expect(AudioManager.requestRecordingPermissions).toHaveBeenCalledTimes(1);
});

test('a refusal is explained with the way to Settings, and a call closes the microphone until Retry', async () => {
  AudioManager.checkRecordingPermissions.mockResolvedValue('Denied');
  AudioManager.requestRecordingPermissions.mockResolvedValueOnce('Denied');
  await openOptions();
  await tap('input-microphone');
  await press('Open Settings');
  expect(screen.getByTestId('input-status')).toHaveTextContent(/not allowed.*allow it in Settings/);
  expect([Linking.openSettings.mock.calls.length, AudioRecorder.mock.calls.length]).toEqual([1, 0]);

  await press('Retry');
  await untilRecording(true);
  await act(() => events.emit('interruption', { type: 'began' }));
  await untilRecording(false);
  await press('Retry');
  await untilRecording(true);
});
