import { KEPT_TAKES, RECORDING } from '../takes';
import { count } from './common';

const HANDS = { both: undefined, right: 'Right hand', left: 'Left hand' };

/** "3:05". */
const minutes = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const SUMMARY = {
  open: 'Show the summary',
  paused: 'So far',
  goOn: 'Go on',
  faults: ({ wrong, missed }: Record<'wrong' | 'missed', number>) =>
    `${[wrong && count(wrong, 'wrong note'), missed && `${count(missed, 'note')} missed`].filter(Boolean).join(', ')}.`,
  stops: (stops: number) =>
    stops > 0 ? `You stopped ${stops === 1 ? 'once' : `${stops} times`}.` : 'You never stopped.',
  byMicrophone:
    'A microphone cannot tell a missed note from one it did not hear, nor judge pedal or note lengths. It calls a note wrong only when sure.',
  unheard: (notes: number) => `${count(notes, 'note')} went unheard, and cost you nothing.`,
  tempo: 'Tempo',
  tempoChart: 'Tempo, measure by measure',
  tempoRange: (slowest: number, fastest: number) =>
    `${slowest === fastest ? slowest : `${slowest}–${fastest}`}% of written`,
  tempoAt: (label: string, percent: number | undefined, stops: number) =>
    [`m. ${label}`, percent && `${percent}%`, stops && count(stops, 'stop')].filter(Boolean).join(' · '),
  written: '100%',
};

export const VERDICTS = {
  names: { right: 'right', wrong: 'wrong', missed: 'missed' },
  wrong: (key: string, measure: string) => `Wrong note ${key} in measure ${measure}`,
  missed: (key: string, measure: string) => `${key} not played in measure ${measure}`,
  counts: ({ right, wrong, missed }: Record<'right' | 'wrong' | 'missed', number>) =>
    `${right} right, ${wrong} wrong, ${missed} missed`,
};

export const TAKES = {
  title: 'Takes',
  all: 'Your takes',
  allHint: 'Replay, star or share your tries',
  kept: `The last ${KEPT_TAKES} tries are kept on this device, and all that you star.`,
  none: 'No takes yet',
  noneHint: 'Play along or use Follow me, and each try is kept here.',
  unreadable: 'Your takes could not be read',
  gone: 'This take is not on this device',
  goneHint: 'Takes stay on the device and the account that made them.',
  minutes,
  when: (day: string, time: string) => `${day}, ${time}`,
  details: (seconds: number, hands: keyof typeof HANDS, hasSound: boolean) =>
    [minutes(seconds), hasSound && 'Recording', HANDS[hands]].filter(Boolean).join(' · '),
  cutShort: 'Cut short',
  replay: 'Replay',
  replayOf: (when: string) => `Replay the take of ${when}`,
  star: 'Star',
  delete: 'Delete',
  deleted: 'Take deleted',
  unchanged: 'That could not be saved. The device may be full.',
  share: 'Share',
  formats: { sound: 'Recording (WAV)', midi: 'Notes (MIDI)' },
  unshared: 'The take could not be shared. The device may be full.',
  position: 'Position in the take',
  previousFault: 'Previous fault',
  nextFault: 'Next fault',
  goToMeasure: (label: string) => `Replay from measure ${label}`,
  silent: 'The sound could not be loaded.',
  heardOnly: 'Only the notes that the microphone heard',

  record: 'Record a take',
  recordHint: (changesInput: boolean) =>
    `Keeps the microphone’s sound on this device, ${RECORDING.mostMinutes} minutes at most.` +
    (changesInput ? ' The microphone becomes your input.' : ''),
  opening: 'Starting',
  recording: 'Recording',
  timeLeft: (seconds: number) => `${minutes(seconds)} left`,
  stopRecording: 'Recording. Stop',
  notices: {
    saved: 'Recording saved',
    full: `Recording saved at its limit of ${RECORDING.mostMinutes} minutes`,
    noMicrophone: 'Nothing was recorded: the microphone is not allowed, missing or busy.',
    unsaved: 'This take could not be saved in full. The device may be full.',
  },
};
