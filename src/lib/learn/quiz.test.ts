import { DRILLS, LEAST_FEEDBACK_MS, WIDENING } from '../../constants/learn';
import { DRILL } from '../../constants/strings/learn';
import { keyName } from '../keyboard/keys';
import { shows } from '../keyboard/stretches';
import { drillKeyboard, feedbackLights } from './drillKeys';
import { drillMemorySchema } from './mastery';
import { DRILL_NOTES, ledgersOf, midiOf, placeOf } from './notes';
import { countRight, Quiz } from './quiz';

function rig(drill, setup = {}, seed = 1) {
  let nowMs = 0;
  const quiz = new Quiz(drill, drillMemorySchema.parse(setup), () => nowMs, seed);
  const wanted = () => midiOf(quiz.getState().note);
  const press = (midi) => quiz.input({ midi, down: true });
  function pass(ms) {
    nowMs += ms;
    quiz.update();
  }
  /** Answers to the end, wrongly where `knows` says so. Returns the keys asked for. */
  function play(knows = () => true) {
    const asked = [];
    while (quiz.getState().phase !== 'done') {
      asked.push(wanted());
      press(wanted() + (knows(wanted()) ? 0 : 1));
      pass(5000);
    }
    return asked;
  }
  return { quiz, state: quiz.getState, wanted, press, pass, play };
}

const names = (notes) => notes.map((note) => keyName(midiOf(note), note.alter < 0)).join(' ');

test('each drill starts with the notes nearest middle C, and ends with sharps and flats too', () => {
  expect(DRILLS.map((drill) => names(DRILL_NOTES[drill].slice(0, WIDENING.first)))).toEqual([
    'C4 D4 E4 F4 G4',
    'C4 B3 A3 G3 F3',
    'C4 D4 B3 E4 A3',
  ]);
  expect(names(DRILL_NOTES.treble)).toMatch(/ C5 .* F♯4 .* B♭4 .* G♭4 /);
  expect(DRILLS.map((drill) => DRILL_NOTES[drill].length)).toEqual([39, 41, 68]);
});

test.each([
  ['treble', 0, [-2], 'on the first ledger line below the staff'],
  ['treble', -1, [-2], 'below the first ledger line below the staff'],
  ['treble', 1, [], 'just below the staff'],
  ['treble', 4, [], 'on the second line'],
  ['treble', 14, [10, 12], 'on the second ledger line above the staff'],
  ['bass', 0, [10], 'on the first ledger line above the staff'],
  ['bass', -3, [], 'in the fourth space'],
  ['bass', -14, [-2, -4], 'on the second ledger line below the staff'],
])('on the %s staff, degree %d has the ledger lines %j and stands %s', (clef, degree, ledgers, words) => {
  const place = placeOf(clef, { degree, alter: 0 });
  expect([ledgersOf(place), DRILL.place(place)]).toEqual([ledgers, words]);
});

test('the name drills accept any octave, and Key finding only the exact key', () => {
  const verdicts = DRILLS.map((drill) =>
    [0, 12, -24, 1].map((shift) => {
      const { state, wanted, press } = rig(drill);
      press(wanted() + shift);
      return state().feedback.right;
    }),
  );
  expect(verdicts).toEqual([
    [true, true, true, false],
    [true, true, true, false],
    [true, false, false, false],
  ]);
});

test.each([0.5, 1.5, 5])(
  'the next question comes after %d s, never before, and keys count for nothing meanwhile',
  (waitSec) => {
    const { state, wanted, press, pass } = rig('treble', { waitSec });
    press(wanted() + 1);
    pass(waitSec * 1000 - 1);
    press(wanted());
    expect(state()).toMatchObject({ number: 1, phase: 'waiting', answers: [{ right: false }] });
    pass(1);
    expect(state()).toMatchObject({ number: 2, phase: 'asking', feedback: undefined });
  },
);

test('with no wait, the next question comes at once and the verdict can still be seen', () => {
  const { quiz, state, wanted, press, pass } = rig('bass', { waitSec: 0 });
  press(wanted());
  quiz.input({ midi: wanted(), down: false });
  expect(state()).toMatchObject({ number: 2, phase: 'asking', feedback: { right: true } });
  pass(LEAST_FEEDBACK_MS);
  expect(state()).toMatchObject({ number: 2, feedback: undefined });
});

test('the background stops the wait, and takes no answer', () => {
  const { quiz, state, wanted, press, pass } = rig('treble', { waitSec: 3 });
  press(wanted());
  pass(1000);
  quiz.setPaused(true);
  pass(60_000);
  quiz.setPaused(false);
  pass(1999);
  expect(state().number).toBe(1);
  pass(1);
  quiz.setPaused(true);
  press(wanted());
  expect(state()).toMatchObject({ number: 2, phase: 'asking' });
});

test.each(DRILLS)('%s widens to all its notes as they are mastered, and asks none twice in a row', (drill) => {
  let streaks;
  for (let seed = 0; seed < 30; seed++) {
    const { state, play } = rig(drill, { questions: 50, streaks }, seed);
    const asked = play();
    expect([asked.length, countRight(state().answers)]).toEqual([50, 50]);
    expect(asked.filter((midi, at) => (midi - asked[at - 1]) % 12 === 0)).toEqual([]);
    if (seed === 0) expect(state().streaks.length).toBeGreaterThan(2 * WIDENING.first);
    ({ streaks } = state());
  }
  expect(streaks).toHaveLength(DRILL_NOTES[drill].length);
});

test('a missed note comes back most often, and holds the widening', () => {
  const { state, play } = rig('treble', { questions: 50 });
  const asked = play((midi) => midi !== 64);
  const times = (midi) => asked.filter((each) => each === midi).length;
  for (const other of [60, 62, 65, 67]) expect(times(64)).toBeGreaterThan(2 * times(other));
  expect(state().streaks).toHaveLength(WIDENING.first);
});

test('one seed gives one run, and damaged settings give the defaults', () => {
  expect(rig('bass', {}, 7).play()).toEqual(rig('bass', {}, 7).play());
  expect(rig('bass', {}, 7).play()).not.toEqual(rig('bass', {}, 8).play());
  expect(drillMemorySchema.parse({ questions: 51, waitSec: 0.3, streaks: [] })).toEqual(
    drillMemorySchema.parse(undefined),
  );
});

test.each([320, 390, 844])('at %d pt, the right key of every question is in view and lit', (width) => {
  for (const drill of DRILLS) {
    DRILL_NOTES[drill].forEach((note, at) => {
      const view = drillKeyboard(drill, at + 1, width);
      const lights = Object.entries(feedbackLights(drill, { note, pressed: 21, right: false }, view));
      const lit = Number(lights.find(([, { tone }]) => tone === 'correct')[0]);
      expect([shows(view.stretches, lit), (lit - midiOf(note)) % (drill === 'keyFind' ? Infinity : 12) === 0]).toEqual([
        true,
        true,
      ]);
    });
  }
});
