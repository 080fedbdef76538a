import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SQLite from 'expo-sqlite';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager, events } from 'react-native-audio-api';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { readWav } from '../../scripts/hearing/wav';
import { outboxCode } from '../support/accounts';
import { published } from '../support/catalogue';
import { madeUpRecordings, sampledPiano } from '../support/hearing/pianos';
import { openPlayer, phoneUnderTest, press, tap, type } from '../support/phoneApp';
import { A_SECTION_REPEAT } from '../support/pieces';

const phone = phoneUnderTest();
beforeAll(() => published(phone.server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Étude #1' }), 240_000);

const RATE = 48_000;
const graph = () => AudioContext.mock.results.at(-1).value;
const stored = () => SQLite.databases.get('takes.db').prepare('SELECT key FROM entries').pluck().all();
const untilOpen = (isOpen) => waitFor(() => expect(events.listenerCount('audioReady')).toBe(isOpen ? 1 : 0));

const hear = (sound) =>
  act(() => {
    for (let at = 0; at < sound.length; at += 480) {
      graph().currentTime += 0.01;
      events.emit('audioReady', { buffer: { getChannelData: () => sound.subarray(at, at + 480) } });
    }
  });

const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    for (const [name, listener] of AppState.addEventListener.mock.calls) if (name === 'change') listener(state);
  });

test('a recording is made when asked, ends at a call, replays, is shared, and goes with the account', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
  await phone.launch();
  await openPlayer('Étude #1');
  expect(SQLite.databases.has('takes.db')).toBe(false);
  await tap('hand-right');
  await tap('player-options');

  // Android's permission prompt takes the app to the background and back.
  const permission = Promise.withResolvers();
  AudioManager.requestRecordingPermissions.mockReturnValueOnce(permission.promise);
  await tap('record-take');
  await waitFor(() => expect(AudioManager.requestRecordingPermissions).toHaveBeenCalled());
  await setAppState('background');
  AudioManager.checkRecordingPermissions.mockResolvedValue('Granted');
  await act(() => permission.resolve('Granted'));
  await setAppState('active');
  await untilOpen(true);

  const notes = [60, 62].map((midi, at) => ({ midi, velocity: 80, atMs: 400 + 2000 * at, endMs: 1800 + 2000 * at }));
  const sound = sampledPiano(madeUpRecordings(101))(notes, { seconds: 4.5, rate: RATE, cents: 0 });
  await hear(sound);
  expect(screen.getByTestId('recording')).toHaveTextContent(/Recording.*0:04/);
  await act(() => events.emit('interruption', { type: 'began' }));
  await screen.findByText('Recording saved');
  expect(screen.queryByTestId('recording')).toBeNull();
  await waitFor(() => expect(stored().filter((key) => key.includes('/sound/'))).toHaveLength(3));
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(`${BlobUtil.fs.dirs.DocumentDir}/takes`);

  await press('Replay');
  const before = graph().sources.length;
  await tap('replay-pause');
  await waitFor(() =>
    expect(
      graph()
        .sources.slice(before)
        .map(({ buffer }) => buffer.duration),
    ).toEqual([2, 2]),
  );
  await setAppState('background');
  expect(
    graph()
      .sources.slice(before)
      .map(({ stopsAt }) => stopsAt),
  ).toEqual([0, 0]);
  await setAppState('active');

  await tap('share-take');
  await press('Recording (WAV)');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{ url, type: mediaType }] = Share.open.mock.lastCall;
  const path = fileURLToPath(url);
  const { samples, sampleRate } = readWav(readFileSync(path));
  expect([path, mediaType]).toEqual([expect.stringMatching(/Caches\/shared\/Étude #1 [\d .-]+\.wav$/), 'audio/wav']);
  expect([sampleRate, samples.length]).toEqual([RATE, sound.length]);
  expect(samples.filter((sample, at) => Math.abs(sample - sound[at]) > 1e-4)).toHaveLength(0);

  await press('Done');
  for (let screens = 0; screens < 3; screens++) await press('Back');
  await fireEvent.press(await screen.findByLabelText('Me'));
  await tap('sign-in');
  await type('sign-in-email', 'pianist@example.com');
  await tap('send-code');
  await screen.findByTestId('sign-in-code');
  await type('sign-in-code', outboxCode(phone.server, 'pianist@example.com'));
  await tap('confirm-code');
  await waitFor(() =>
    expect(stored().filter((key) => key.startsWith('take/'))).toEqual([expect.stringMatching(/^take\/user-/)]),
  );
  await tap('delete-account');
  await tap('confirm-delete');
  await waitFor(() => expect([stored(), existsSync(path)]).toEqual([[], false]));
});
