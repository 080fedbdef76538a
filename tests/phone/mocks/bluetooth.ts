/** The native half of react-native-ble-manager. The library's own JavaScript runs on top of it. */
jest.mock('react-native-ble-manager', () => {
  jest.requireActual('react-native').NativeModules.BleManager = jest.requireActual('../../support/bluetooth').native;
  return jest.requireActual('react-native-ble-manager');
});
