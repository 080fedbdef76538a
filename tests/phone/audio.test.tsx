import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AudioContext, events, PlaybackNotificationManager } from 'react-native-audio-api';
import { AudioProvider, useAudio } from '../../src/context/AudioProvider';

async function openAudio() {
  const { result } = await renderHook(useAudio, { wrapper: AudioProvider });
  const audio = result.current();
  await audio.piano.load([60]);
  return { ...audio, context: AudioContext.mock.results.at(-1).value };
}

test('an output that the system refuses counts as an interruption, and is asked for again', async () => {
  const { device, context } = await openAudio();
  const interrupted = jest.fn();
  device.onInterruption(interrupted);
  context.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  device.wake();
  await waitFor(() => expect(interrupted).toHaveBeenCalled());
  device.wake();
  expect(context.resume).toHaveBeenCalledTimes(2);
});

test.each([
  ['a call', () => events.emit('interruption', { type: 'began' })],
  [
    'the background',
    (device) => {
      AppState.currentState = 'background';
      device.sleep();
    },
  ],
])('%s leaves no fading note to sound at the next Play', async (_, suspend) => {
  const { device, piano, context } = await openAudio();
  device.wake();
  const voice = piano.note(60, 80, 0);
  context.currentTime = 1;
  voice.release(1000);
  suspend(device);
  expect(context.suspend).toHaveBeenCalled();
  expect(context.sources).toMatchObject([{ stopsAt: 1, output: { gain: { value: 0 } } }]);
});

test('the lock screen offers only pause', async () => {
  const { device } = await openAudio();
  const stop = device.playInBackground({ title: 'Air', artist: 'Bach', onBeat: jest.fn(), onPause: jest.fn() });
  await waitFor(() =>
    expect(Object.fromEntries(PlaybackNotificationManager.enableControl.mock.calls)).toEqual({
      pause: true,
      play: false,
      nextTrack: false,
      previousTrack: false,
      skipForward: false,
      skipBackward: false,
      seekTo: false,
    }),
  );
  stop();
});
