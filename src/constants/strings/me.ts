export const ME = {
  title: 'Me',
  guest: 'Playing as a guest',
  guestHint: 'Your library is on this device only. Sign in to keep it on all of them.',
  signedOut: 'You were signed out',
  signedOutHint: 'Sign in again to reach your library.',
  signedInAs: 'Signed in as',
  metronomeSound: 'Metronome sound',
  metronomeSounds: { click: 'Click', wood: 'Wood', beep: 'Beep' },
  quizHistory: 'Quiz history',
  labelStyle: 'Key labels',
  labelStyles: { letter: 'C4', solfege: 'Do' },
};
