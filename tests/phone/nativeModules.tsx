/** Stand-ins for the native modules. They show how the app uses each module, not what a phone then does. */
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
  __esModule: true,
  default: 'Icon',
  MaterialDesignIcons: 'Icon',
}));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('../../src/lib/adapters/sampleFiles', () => ({ sampleFile: (key) => key }));

jest.mock('react-native-audio-api', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const { fakeGraph } = jest.requireActual('../support/fakeGraph');
  const events = new EventEmitter();
  const listen = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const resolved = () => jest.fn(async () => undefined);
  return {
    events,
    AudioContext: jest.fn(() =>
      Object.assign(fakeGraph(), {
        decodeAudioData: async (key) => ({ key, duration: 5 }),
        resume: resolved(),
        suspend: resolved(),
      }),
    ),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: resolved(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: listen,
    },
    PlaybackNotificationManager: {
      show: resolved(),
      hide: resolved(),
      enableControl: resolved(),
      addEventListener: listen,
    },
  };
});
