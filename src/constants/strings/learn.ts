import { count } from './common';

export const DRILL_NAMES = { treble: 'Treble note names', bass: 'Bass note names', keyFind: 'Key finding' };

export const LEARN = { title: 'Learn', drills: 'Reading drills', last: (percent: number) => `Last time ${percent}%` };

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const nth = (index: number) => ORDINALS[index] ?? '';

export const DRILL = {
  hints: {
    treble: "The right hand's staff. Any octave will do.",
    bass: "The left hand's staff. Any octave will do.",
    keyFind: 'Both staves, and only the exact key counts.',
  },
  questions: 'Questions',
  fewer: 'Fewer questions',
  more: 'More questions',
  wait: 'Wait before the next',
  shorter: 'Shorter wait',
  longer: 'Longer wait',
  seconds: (seconds: number) => `${seconds} s`,
  inPlay: (amount: number, all: number) =>
    amount < all ? `${amount} of ${all} notes so far. More join as you master these.` : `All ${all} notes are in play.`,
  start: 'Start',
  question: (number: number, all: number) => `Question ${number} of ${all}`,
  rightSoFar: (amount: number) => `${amount} right`,
  prompt: (exact: boolean) => (exact ? 'Play exactly this key' : 'Play this note'),
  right: (name: string) => `Right, that is ${name}`,
  wrong: (name: string, pressed: string) => `It is ${name}. You played ${pressed}`,
  middle: 'middle',
  clefs: { treble: 'Treble clef', bass: 'Bass clef' },
  signs: { '1': 'sharp', '0': undefined, '-1': 'flat' },
  /** Says where a note stands, as its name would give the answer away. */
  place(place: number) {
    if (place >= 0 && place <= 8)
      return `${place % 2 ? 'in' : 'on'} the ${nth(place >> 1)} ${place % 2 ? 'space' : 'line'}`;
    const [side, beyond] = place < 0 ? ['below', -place] : ['above', place - 8];
    if (beyond === 1) return `just ${side} the staff`;
    return `${beyond % 2 ? side : 'on'} the ${nth((beyond >> 1) - 1)} ledger line ${side} the staff`;
  },
  verdict: (percent: number) => (percent === 100 ? 'Every one right' : percent >= 80 ? 'Well read' : 'Keep at it'),
  score: 'Score',
  accuracy: 'Accuracy',
  missed: 'To look at again',
  widened: (amount: number) => `${count(amount, 'new note')} joined this drill.`,
  again: 'Go again',
  settings: 'Change the settings',
  missing: 'There is no such drill',
};

export const LESSON = {
  start: 'Learn this piece',
  resume: 'Continue the lesson',
  again: 'Learn it again',
  tasks: {
    listen: 'Listen',
    right: 'Right hand',
    left: 'Left hand',
    together: 'Hands together',
    whole: 'The whole piece',
  },
  step: (number: number, all: number) => `Step ${number} of ${all}`,
  measures: (from: string, to: string) => (from === to ? `Measure ${from}` : `Measures ${from}–${to}`),
  cues: {
    heard: 'Your turn: play the lit keys',
    passed: 'Well played. On to this',
    again: 'A few wrong keys. Once more',
    incomplete: 'Once more, from its start',
    unheard: 'One hand went unheard. Once more',
    learnt: 'Learnt',
  },
  strayed: 'Back to the lesson',
  previous: 'Previous step',
  next: 'Skip this step',
  learnt: 'You have learnt it',
  learntHint: (title: string) => `You played ${title} from start to finish.`,
  previewHint: 'That was the preview. The rest of the piece is for VIP members.',
  fullTempo: 'Play it at full tempo',
};

export const PATH = {
  title: "Beginner's path",
  place: (number: number, all: number) => `Piece ${number} of ${all}`,
  progress: (learnt: number, all: number) => `${learnt} of ${all} learnt`,
  start: 'Start the lesson',
  all: (amount: number) => `See all ${count(amount, 'piece')}`,
  finished: 'You have learnt every piece of the path.',
  next: 'Next piece',
  learnt: 'Learnt',
  upNext: 'Up next',
  offline: 'The drills work with no connection.',
  none: 'This catalogue has no path yet',
};
