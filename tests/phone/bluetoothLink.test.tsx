/** The Bluetooth adapter and the connection above it, on a clock that the test turns. */
import { PermissionsAndroid, Platform } from 'react-native';
import { BLUETOOTH_MS, BLUETOOTH_SUBSCRIBE_TRIES } from '../../src/constants/input';
import { midiPorts } from '../../src/lib/adapters/midi';
import { MidiKeyboard } from '../../src/lib/input/midiKeyboard';
import { air } from '../support/bluetooth';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const keyDown = (midi) => [0x80, 0x80, 0x90, midi, 80];

function onPlatform(os, version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

async function listening(keyboard) {
  const midi = new MidiKeyboard(midiPorts());
  const keys = [];
  const listen = () => midi.input.listen(({ midi: key, down }) => keys.push(down ? key : -key));
  midi.bluetooth.choose(keyboard && { id: keyboard.id, name: keyboard.name });
  midi.input.ask();
  const stop = listen();
  await pass();
  const { bluetooth } = midi;
  const found = () => bluetooth.getState().found.map(({ name }) => name);
  return { midi, bluetooth, keys, listen, stop, found, status: () => bluetooth.getState().status };
}

beforeEach(() => {
  jest.useFakeTimers();
  air.reset();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => onPlatform(os));

  test('a scan lists each keyboard once, and stops when one is connected', async () => {
    const piano = air.add('FP-30X');
    const { midi, bluetooth, found, keys } = await listening();
    bluetooth.scan();
    air.add('WIDI').switchTo(true);
    await pass();
    expect(found()).toEqual(['FP-30X', 'WIDI']);
    bluetooth.choose(bluetooth.getState().found[0]);
    await pass();
    piano.send(...keyDown(60));
    expect([midi.getState().names, keys, air.isScanning]).toEqual([['FP-30X'], [60], false]);
  });

  test('a keyboard that drops lets go of its keys, and is found again, with one scan all along', async () => {
    const piano = air.add('FP-30X');
    const { bluetooth, keys, status } = await listening(piano);
    bluetooth.scan();
    piano.send(...keyDown(60));
    piano.switchTo(false);
    await pass(120_000);
    expect([status(), keys, air.scans]).toEqual(['searching', [60, -60], 1]);
    piano.switchTo(true);
    await pass(BLUETOOTH_MS.connect + BLUETOOTH_MS.retry);
    piano.send(...keyDown(62));
    expect([status(), keys]).toEqual(['connected', [60, -60, 62]]);
  });

  test.each(['retrieveServices', 'read', 'startNotification'])(
    'a keyboard that hangs at %s is given up, until Retry',
    async (hangsAt) => {
      const piano = air.add('FP-30X', { hangsAt });
      const { bluetooth, status } = await listening(piano);
      await pass(600_000);
      expect([status(), piano.connects, piano.isConnected]).toEqual(['failed', BLUETOOTH_SUBSCRIBE_TRIES, false]);
      piano.hangsAt = undefined;
      bluetooth.reconnect();
      await pass();
      expect(status()).toBe('connected');
    },
  );

  test.each([{ isUnreadable: true }, { hangsAt: 'requestMTU' }])('a keyboard with %j is heard', async (traits) => {
    const piano = air.add('FP-30X', traits);
    const { keys } = await listening(piano);
    await pass(120_000);
    piano.send(...keyDown(60));
    expect([keys, piano.connects]).toEqual([[60], 1]);
  });

  test.each(['declined', 'removed'])('a pairing that was %s is not asked for again and again', async (pairing) => {
    const piano = air.add('FP-30X', { pairing });
    const { status } = await listening(piano);
    await pass(600_000);
    expect([status(), piano.connects, piano.isConnected]).toEqual(['unpaired', 1, false]);
  });

  test('Bluetooth may be off at the start, and go off and on later', async () => {
    air.state = 'off';
    const piano = air.add('FP-30X');
    const { bluetooth, status } = await listening(piano);
    bluetooth.scan();
    const statuses = [status()];
    for (const state of ['on', 'off', 'on']) {
      air.setState(state);
      await pass();
      statuses.push(status());
    }
    expect(statuses).toEqual(['off', 'connected', 'off', 'connected']);
  });

  test('the connection carries over to the next listener, and ends a while after the last', async () => {
    const piano = air.add('FP-30X');
    const { midi, stop, listen } = await listening(piano);
    stop();
    await pass(BLUETOOTH_MS.keepAlive / 2);
    const stopAgain = listen();
    await pass(2 * BLUETOOTH_MS.keepAlive);
    expect([midi.getState().names, piano.connects, air.starts]).toEqual([['FP-30X'], 1, 1]);
    stopAgain();
    await pass(BLUETOOTH_MS.keepAlive + 1);
    expect([piano.isConnected, jest.getTimerCount()]).toEqual([false, 0]);
  });

  test('choosing another keyboard while one is connecting leaves only the other connected', async () => {
    const [slow, other] = [air.add('Slow', { hangsAt: 'read' }), air.add('Other')];
    const { midi, bluetooth } = await listening(slow);
    bluetooth.choose({ id: other.id, name: other.name });
    await pass(120_000);
    expect([slow.isConnected, slow.connects, midi.getState().names]).toEqual([false, 1, ['Other']]);
  });

  test('a device with no Bluetooth LE says so', async () => {
    air.state = 'unsupported';
    expect((await listening()).midi.input.getState().status).toBe('unsupported');
  });
});

test.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [30, ['ACCESS_FINE_LOCATION']],
])('Android %i asks for %j, and a refusal starts nothing', async (version, names) => {
  onPlatform('android', version);
  PermissionsAndroid.check.mockResolvedValue(false);
  const { midi } = await listening();
  expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([[names.map((name) => `android.permission.${name}`)]]);
  expect([midi.input.getState().status, air.starts]).toEqual(['refused', 0]);
});

test("iOS waits for the answer to its own prompt, and a refusal is not taken for Bluetooth's being off", async () => {
  onPlatform('ios');
  air.state = 'unknown';
  const { midi } = await listening();
  await pass(120_000);
  expect(midi.input.getState().status).toBe('opening');
  air.setState('unauthorized');
  await pass();
  expect(midi.input.getState().status).toBe('refused');
});

test('iOS lists a keyboard that another app has connected', async () => {
  onPlatform('ios');
  air.add('FP-30X', { heldByAnotherApp: true });
  const { bluetooth, found } = await listening();
  bluetooth.scan();
  await pass();
  expect(found()).toEqual(['FP-30X']);
});
