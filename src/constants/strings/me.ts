const GUEST = 'Playing as a guest';

export const ME = {
  title: 'Me',
  /** By what ended the last sign-in. */
  guest: {
    choice: { title: GUEST, hint: 'Your library is on this device only. Sign in to keep it on all of them.' },
    refusal: { title: 'You were signed out', hint: 'Sign in again to reach your library.' },
    deletion: { title: GUEST, hint: 'Your account was deleted, and its library erased from this device.' },
  },
  codeWaiting: (address: string) => `Sign in with the code for ${address}.`,
  signedInAs: 'Signed in as',
  appearance: 'Appearance',
  appearances: { light: 'Light', dark: 'Dark', system: 'System' },
  metronomeSound: 'Metronome sound',
  metronomeSounds: { click: 'Click', wood: 'Wood', beep: 'Beep' },
  quizHistory: 'Quiz history',
  labelStyle: 'Key labels',
  labelStyles: { letter: 'C4', solfege: 'Do' },
};
