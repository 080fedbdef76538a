jest.mock('../../../src/lib/adapters/sampleFiles', () => ({ sampleFile: (name) => name }));

jest.mock('react-native-audio-api', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const { fakeGraph } = jest.requireActual('../../support/fakeGraph');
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
        decodeAudioData: async (name) => ({ name, key: Number(/\d+/.exec(name)), duration: 5 }),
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
