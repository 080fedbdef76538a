/** The phone's own code paths, with the real server and stand-ins for the native modules. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import KeyEvents from 'expo-key-event/build/ExpoKeyEventModule';
import { AppState, DeviceEventEmitter } from 'react-native';
import { AudioContext, AudioManager, events, PlaybackNotificationManager } from 'react-native-audio-api';
import savedBy010 from '../fixtures/saved-state-0.1.0.json';
import { published, withdraw } from '../support/catalogue';
import { clearStorage, openPlayer, phoneUnderTest, press } from '../support/phoneApp';
import { A_SECTION_REPEAT, MELODY_OVER_BASS } from '../support/pieces';
import { plainScore } from '../support/plainScore';

const ANDROID_KEYS = { pageDown: '93', left: '21' };
const phone = phoneUnderTest();

beforeAll(() => published(phone.server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Repeat' }), 240_000);
beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  return clearStorage();
});

const button = () => screen.getByTestId('play-pause');
const audio = () => AudioContext.mock.results.at(-1).value;
const notes = () => audio().sources.filter((source) => source.buffer.key);

const launchPlayer = (title = 'Repeat') => phone.launch().then(() => openPlayer(title));

async function play() {
  await fireEvent.press(button());
  await waitFor(() => expect(button()).toHaveAccessibleName('Pause'));
  await waitFor(() => expect(notes()).not.toEqual([]));
}

const goToBackground = () =>
  act(() => {
    AppState.currentState = 'background';
    for (const [name, listener] of AppState.addEventListener.mock.calls) if (name === 'change') listener('background');
  });

test('pages come from the configured server, the screen stays awake, and sound ignores silent mode', async () => {
  await launchPlayer();
  expect((await screen.findByLabelText('Page 1 of 1')).props.source).toMatch(`${phone.server.origin}/media/`);
  expect(useKeepAwake).toHaveBeenCalled();
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: 'playback' }),
  );
});

test.each([
  ['a call', 'interruption', { type: 'began' }],
  ['unplugged headphones', 'routeChange', { reason: 'OldDeviceUnavailable' }],
  ['pause in the notification', 'playbackNotificationPause', {}],
])('%s pauses playback', async (_, name, event) => {
  await launchPlayer();
  await play();
  await act(() => events.emit(name, event));
  expect(button()).toHaveAccessibleName('Play');
  expect(notes().map((source) => source.stopsAt)).toEqual([0, 0]);
  await waitFor(() => expect(PlaybackNotificationManager.hide).toHaveBeenCalled());
});

test('play after a call asks for the output again', async () => {
  await launchPlayer();
  await play();
  await act(() => events.emit('interruption', { type: 'began' }));
  await play();
  expect(audio().resume).toHaveBeenCalledTimes(2);
});

test('listening goes on in the background, driven by audio events instead of timers', async () => {
  await launchPlayer();
  await play();
  await waitFor(() =>
    expect(PlaybackNotificationManager.show).toHaveBeenCalledWith(expect.objectContaining({ title: 'Repeat' })),
  );
  await goToBackground();
  await act(() => {
    audio().currentTime = 1.9;
    audio()
      .sources.findLast((source) => source.onEnded)
      .onEnded();
    // Checked before any timer can have run.
    expect(notes().map((source) => source.startsAt)).toEqual([0.03, 0.03, 2.03, 2.03]);
  });
});

test('a pause in the background gives the output back without waiting for a timer', async () => {
  await launchPlayer();
  await play();
  await goToBackground();
  await act(() => events.emit('playbackNotificationPause', {}));
  expect(audio().suspend).toHaveBeenCalled();
});

test('a screen reader can step the slider, and hears its value', async () => {
  await launchPlayer();
  const slider = screen.getByLabelText('Position');
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveProp('accessibilityRole', 'adjustable');
  expect(slider).toHaveAccessibilityValue({ now: 1, text: 'Measure 2' });
});

test('a pedal turns one page a press, and listens again after a sheet has had the focus', async () => {
  const { id } = await published(phone.server, 'long.musicxml', plainScore({ measures: 80 }), { title: 'Long' });
  await launchPlayer('Long');
  const pedal = (key, repeat = false) => act(() => DeviceEventEmitter.emit('onKeyPress', { key, repeat }));
  const firstMeasure = () => screen.getAllByTestId(/^measure-/)[0].props.testID;
  await pedal(ANDROID_KEYS.pageDown);
  const turnedTo = firstMeasure();
  expect(turnedTo).not.toBe('measure-1');
  await pedal(ANDROID_KEYS.pageDown, true);
  expect(firstMeasure()).toBe(turnedTo);

  await press('Practice options');
  await pedal(ANDROID_KEYS.left);
  await press('Done');
  expect(firstMeasure()).toBe(turnedTo);
  expect(KeyEvents.startListening).toHaveBeenCalledTimes(2);
  await pedal(ANDROID_KEYS.left);
  expect(firstMeasure()).toBe('measure-1');
  await withdraw(phone.server, id);
});

test("Android's back button leaves the Player and gives the output back", async () => {
  await launchPlayer();
  await play();
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitFor(() => expect(screen.queryByTestId('play-pause', { includeHiddenElements: true })).toBeNull());
  await waitFor(() => expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(false));
});

test('a pull on Discover fetches the rows again', async () => {
  await phone.launch();
  await screen.findByText('Repeat');
  await published(phone.server, 'new.musicxml', MELODY_OVER_BASS, { title: 'Newly published' });
  const [list] = screen.container.queryAll((node) => node.props.refreshControl);
  await act(() => list.props.refreshControl.props.onRefresh());
  await screen.findByText('Newly published');
});

test('the state saved by 0.1.0 opens whole', async () => {
  await phone.server.stop();
  await AsyncStorage.multiSet(Object.entries(savedBy010));
  await phone.launch();
  await screen.findByText('Showing the pieces from your last visit.');
  await screen.findByText('Recently played');
  expect(screen.getAllByRole('button', { name: /Difficulty/ }).map((card) => card.props.accessibilityLabel)).toEqual([
    'Für Elise, Ludwig van Beethoven. Difficulty 3 of 5',
    'Für Elise, Ludwig van Beethoven. Difficulty 3 of 5',
    'Greensleeves, Traditional English. Difficulty 2 of 5',
  ]);
});
