/** The whole app on the phone's code paths, with a real server, for the tests of one file. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SQLite from 'expo-sqlite';
import { startServer } from './server';

configure({ asyncUtilTimeout: 20_000 });

/** `options` may be a function that makes the server's options. */
export function phoneUnderTest(options = {}) {
  let App;
  const phone = { server: undefined, launch: () => render(<App />) };

  // The app's caches and animations leave timers behind, which would keep Jest waiting.
  const timers = [];
  const { setTimeout: startTimer } = globalThis;
  globalThis.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];

  beforeAll(async () => {
    // With real timers and a real server, updates rightly arrive outside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    phone.server = await startServer(typeof options === 'function' ? await options() : options);
    process.env.EXPO_PUBLIC_SERVER_URL = `${phone.server.origin}/`;
    ({ App } = jest.requireActual('../../App'));
  }, 240_000);
  afterAll(async () => {
    await phone.server.stop();
    timers.forEach(clearTimeout);
  });
  return phone;
}

/** Empties the phone's databases and AsyncStorage. */
export function clearStorage() {
  SQLite.databases.clear();
  return AsyncStorage.clear();
}

/** A press on a control that is still disabled would be lost. */
async function pressOnceEnabled(find) {
  const control = await waitFor(() => {
    const found = find();
    expect(found).toBeEnabled();
    return found;
  });
  await fireEvent.press(control);
}

export const tap = (id) => pressOnceEnabled(() => screen.getByTestId(id));
export const type = async (id, text) => fireEvent.changeText(await screen.findByTestId(id), text);
export const press = (name) => pressOnceEnabled(() => screen.getAllByRole('button', { name })[0]);

/** From Discover. The Player is drawn in steps, and its effects run a turn after the last. */
export async function openPlayer(title) {
  await press(new RegExp(`^${title},`));
  await press('Play');
  for (const id of [/^measure-/, 'play-pause', 'key-60']) await screen.findAllByTestId(id);
  await act(() => new Promise(setImmediate));
}
