/** "an octave low", "2 semitones high". */
function interval(semitones: number): string {
  const size = Math.abs(semitones);
  const [count, one, many] = size % 12 === 0 ? [size / 12, 'an octave', 'octaves'] : [size, 'a semitone', 'semitones'];
  return `${count === 1 ? one : `${count} ${many}`} ${semitones > 0 ? 'high' : 'low'}`;
}

export const INPUT = {
  title: 'Play on',
  sources: { screen: 'Screen', microphone: 'Microphone', midi: 'MIDI' },
  screenHint: 'Tap the keys on the screen, or let the app hear your own piano.',
  microphoneHint: 'Stand the phone on your piano and play a note. The sound is kept only when you record a take.',
  asking: 'Waiting for your permission…',
  level: 'Microphone level',
  noKeyboard: 'No keyboard found. Plug one in and switch it on.',
  unplugged: 'The keyboard’s cable is out, or it is switched off.',
  useScreen: 'Use screen',
  seemsTransposed: (semitones: number) =>
    semitones === 0 ? 'Your keyboard is back at written pitch.' : `Your keyboard plays ${interval(semitones)}.`,
  followIt: 'Follow it',
  transposed: 'Following a transposed keyboard',
  interval: (semitones: number) => `It plays ${interval(semitones)}`,
  reset: 'Reset',
  bluetooth: {
    scanning: 'Looking for Bluetooth keyboards. Switch on your piano’s Bluetooth MIDI.',
    needsLocation: 'This Android finds them only while Location is on.',
    unnamed: 'MIDI keyboard',
    connect: 'Connect',
    connectTo: (name: string) => `Connect to ${name}`,
    connecting: 'Connecting… If you are asked to pair, accept.',
    forget: 'Forget',
    pairingHint: 'If no request to pair shows, remove it in the phone’s Bluetooth settings first.',
    allowOnAndroid: (isOld: boolean) =>
      isOld
        ? 'Allow Location in Settings: this Android needs it to find a keyboard.'
        : 'To play on your piano, allow Nearby devices in Settings.',
    problems: {
      idle: () => 'No keyboard is connected.',
      off: () => 'Bluetooth is off. Switch it on to connect your keyboard.',
      searching: (name: string) => `${name} is out of reach or switched off.`,
      unpaired: (name: string) => `${name} did not pair.`,
      failed: (name: string) => `${name} would not connect. Switch it off and on.`,
    },
  },
  connected: (names: readonly string[]) => `Connected: ${names.join(', ')}`,
  keyCount: 'Keys on your keyboard',
  keyCountHint: 'Notes beyond them play by themselves',
  fewerKeys: 'Fewer keys',
  moreKeys: 'More keys',
  soundsMidi: 'Play its sound here',
  soundsMidiHint: 'For a keyboard that makes no sound of its own',
  openSettings: 'Open Settings',
  failures: {
    microphone: {
      refused: 'The microphone is not allowed.',
      unavailable: 'The microphone is missing or busy.',
      unsupported: 'The microphone needs an https address.',
    },
    bluetooth: {
      refused: 'Bluetooth is not allowed.',
      unavailable: 'Bluetooth could not be started.',
      unsupported: 'This device has no Bluetooth for keyboards.',
    },
    midi: {
      refused: 'MIDI is not allowed.',
      unavailable: 'MIDI could not be started.',
      unsupported: 'This device has no MIDI.',
    },
  },
  allowInBrowser: 'To play on your piano, allow it in this site’s settings, beside the address bar.',
  allowInSettings: 'To play on your piano, allow it in Settings.',
  screenWorks: 'The keys on the screen still work.',
} as const;
