/**
 * A phone's Bluetooth and the keyboards around it, behind react-native-ble-manager 12.5's native interface. What each
 * call answers, and when it never does, follows the library's Java and Swift source.
 */
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { BLE_MIDI } from '../../src/constants/input';

const events = new EventEmitter();
const isIos = () => Platform.OS === 'ios';
/** Native code answers in a later turn. */
const later = (task) => void Promise.resolve().then(task);
const emit = (name, event) => later(() => events.emit(name, event));
const summaryOf = ({ id, name }) => ({ id, name, rssi: -50, advertising: { localName: name } });

export const air = {
  state: 'on',
  keyboards: new Map(),
  starts: 0,
  scans: 0,
  isScanning: false,

  reset() {
    events.removeAllListeners();
    Object.assign(air, { state: 'on', keyboards: new Map(), starts: 0, scans: 0, isScanning: false });
  },

  setState(state) {
    air.state = state;
    emit('state', { state });
    if (state === 'on') return;
    air.isScanning = false;
    air.keyboards.forEach((keyboard) => keyboard.drop());
  },

  /**
   * `hangsAt` names a call that it never answers. `pairing` is 'declined', or 'removed' from the keyboard's side.
   * `heldByAnotherApp` stops it advertising.
   */
  add(name, traits = {}) {
    const keyboard = {
      id: `id-${air.keyboards.size}`,
      name,
      isOn: true,
      isConnected: false,
      isNotifying: false,
      connects: 0,
      /** The callbacks that are waiting for it. */
      pending: [],
      ...traits,
      send(...value) {
        if (keyboard.isNotifying) events.emit('value', { peripheral: keyboard.id, ...BLE_MIDI, value });
      },
      drop() {
        const error = isIos() ? `Peripheral did disconnect: ${keyboard.id}` : 'Device disconnected';
        for (const callback of keyboard.pending.splice(0)) later(() => callback(error));
        if (keyboard.isConnected) emit('disconnect', { peripheral: keyboard.id });
        keyboard.isConnected = keyboard.isNotifying = false;
      },
      switchTo(isOn) {
        keyboard.isOn = isOn;
        if (isOn) advertise(keyboard);
        else keyboard.drop();
      },
    };
    air.keyboards.set(keyboard.id, keyboard);
    advertise(keyboard);
    return keyboard;
  },
};

function advertise(keyboard) {
  const { isOn, isConnected, heldByAnotherApp } = keyboard;
  if (air.isScanning && isOn && !isConnected && !heldByAnotherApp) emit('discover', summaryOf(keyboard));
}

/** A call that needs a connection. `answer` gives the callback's arguments. */
const connectedCall =
  (name, answer) =>
  (id, ...rest) => {
    const callback = rest.at(-1);
    const keyboard = air.keyboards.get(id);
    if (!keyboard?.isConnected) later(() => callback('Peripheral not connected'));
    else if (keyboard.hangsAt === name) keyboard.pending.push(callback);
    else later(() => callback(...answer(keyboard)));
  };

const listenerOf = (name) => (listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};

export const native = {
  onDidUpdateState: listenerOf('state'),
  onDiscoverPeripheral: listenerOf('discover'),
  onDisconnectPeripheral: listenerOf('disconnect'),
  onDidUpdateValueForCharacteristic: listenerOf('value'),

  start(_, callback) {
    air.starts++;
    later(() => callback(!isIos() && air.state === 'unsupported' ? 'No bluetooth support' : undefined));
  },
  checkState(callback) {
    if (isIos() && air.starts === 0) return;
    emit('state', { state: air.state });
    later(() => callback(air.state));
  },
  scan({ serviceUUIDs }, callback) {
    if (!isIos() && air.state !== 'on') return;
    air.scans++;
    air.isScanning = air.state === 'on' && serviceUUIDs.includes(BLE_MIDI.service);
    air.keyboards.forEach(advertise);
    later(callback);
  },
  stopScan(callback) {
    air.isScanning = false;
    later(callback);
  },
  getConnectedPeripherals(_, callback) {
    const held = [...air.keyboards.values()].filter(({ heldByAnotherApp }) => heldByAnotherApp);
    const listed = isIos() ? held.filter(({ isRegistered }) => isRegistered) : [...held, { id: 'w', name: 'Watch' }];
    for (const keyboard of held) keyboard.isRegistered = true;
    later(() => callback(null, listed.map(summaryOf)));
  },
  connect(id, _, callback) {
    const keyboard = air.keyboards.get(id);
    if (!keyboard) return later(() => callback(`Could not find peripheral ${id}.`));
    keyboard.connects++;
    if (!keyboard.isOn || air.state !== 'on') return void keyboard.pending.push(callback);
    if (isIos() && keyboard.pairing === 'removed') return later(() => callback({ domain: 'CBErrorDomain', code: 14 }));
    keyboard.isConnected = true;
    later(callback);
  },
  disconnect(id, _, callback) {
    air.keyboards.get(id)?.drop();
    later(() => callback(air.keyboards.has(id) ? undefined : 'Peripheral not found'));
  },
  retrieveServices: connectedCall('retrieveServices', (keyboard) => [null, summaryOf(keyboard)]),
  read: connectedCall('read', ({ pairing, isUnreadable }) => {
    const code = pairing ? 5 : isUnreadable ? 2 : undefined;
    if (!code) return [null, []];
    return [isIos() ? { domain: 'CBATTErrorDomain', code } : `Error reading ${BLE_MIDI.characteristic} status=${code}`];
  }),
  startNotification: connectedCall('startNotification', (keyboard) => {
    keyboard.isNotifying = true;
    return [];
  }),
  requestConnectionPriority: connectedCall('requestConnectionPriority', () => [null, true]),
  requestMTU: connectedCall('requestMTU', () => [null, 185]),
};
