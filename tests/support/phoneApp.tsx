/** The whole app on the phone's code paths, with a real server, for the tests of one file. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { startServer } from './server';

export const SLOW = { timeout: 20_000 };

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

export const tap = async (id) => fireEvent.press(await screen.findByTestId(id, {}, SLOW));
export const type = async (id, text) => fireEvent.changeText(await screen.findByTestId(id, {}, SLOW), text);
export const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }, SLOW))[0]);
