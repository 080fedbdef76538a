/** The native half of expo-key-event. The library's own JavaScript runs on top of it. */
jest.mock('expo-key-event/build/ExpoKeyEventModule', () => {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const addListener = (name, listener) => DeviceEventEmitter.addListener(name, listener);
  return { __esModule: true, default: { addListener, startListening: jest.fn(), stopListening: jest.fn() } };
});

// It needs this one hook of Expo's. The rest would install Expo's native runtime.
jest.mock('expo', () => jest.requireActual('expo/build/hooks/useEvent'));
