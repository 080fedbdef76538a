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
    AudioRecorder: jest.fn(() => ({
      start: jest.fn(async () => ({ status: 'success' })),
      stop: resolved(),
      onAudioReady: (_, listener) => events.on('audioReady', listener),
      clearOnAudioReady: () => events.removeAllListeners('audioReady'),
      onError: (listener) => events.on('recorderError', listener),
      clearOnError: () => events.removeAllListeners('recorderError'),
    })),
    AudioManager: {
      checkRecordingPermissions: jest.fn(async () => 'Undetermined'),
      requestRecordingPermissions: jest.fn(async () => 'Granted'),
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
