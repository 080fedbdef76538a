import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PATH_SET } from '../../src/constants/learn';
import { DRILL } from '../../src/constants/strings/learn';
import { COLOURS } from '../../src/constants/theme';
import { clefFor, DRILL_NOTES, midiOf, placeOf } from '../../src/lib/learn/notes';
import { signIn } from '../support/accounts';
import {
  appUnderTest,
  colourOf,
  labelOf,
  reload,
  rgb,
  setVisibility,
  stopClock,
  tap,
  tapTimes,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
  visit,
  withClock,
} from '../support/app';
import { startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const CATALOGUE = join(__dirname, '../../catalogue');
const PATH = JSON.parse(readFileSync(join(CATALOGUE, 'catalogue.json'), 'utf8'))
  .filter(({ set }) => set === PATH_SET)
  .sort((a, b) => a.setPosition - b.setPosition)
  .slice(0, 2);

/** A lesson runs in real time, and at 60% of this. */
const BRISK_BPM = 300;

const app = appUnderTest({
  scores: Object.fromEntries(
    PATH.map(({ file, title, set, setPosition, note, difficulty }) => [
      title,
      [readFileSync(join(CATALOGUE, file)), { set, setPosition, note, difficulty, bpm: BRISK_BPM }],
    ]),
  ),
});

const VERDICT = /Right|It is/;

/** Reads the staff, as a screen reader tells it. */
async function noteOnStaff(page, drill) {
  const label = await labelOf(page, 'quiz-staff');
  const reads = (note, clef = clefFor(drill, note)) => `${DRILL.clefs[clef]}, ${DRILL.place(placeOf(clef, note))}`;
  return midiOf(DRILL_NOTES[drill].find((note) => note.alter === 0 && reads(note) === label));
}

/** Read in one go, as the lesson moves on by itself. */
const lessonOn = (page) =>
  page.evaluate(() => ({
    isOver: !!document.querySelector('[data-testid="lesson-end"]'),
    task: document.querySelector('[data-testid="lesson-step"]')?.ariaLabel.split(': ')[1],
    litKeys: [...document.querySelectorAll('[data-testid^="key-"][aria-label$="hand"]')].map(
      (key) => key.dataset.testid,
    ),
  }));

test.each([
  [0, 'quiz-wait-down', 3],
  [1.5, 'quiz-wait-up', 0],
  [3, 'quiz-wait-up', 3],
])(
  'acceptance check 9: with a wait of %d s, the next question appears after it and not before',
  async (waitSec, id, taps) => {
    const page = await app.open('/learn/treble', { prepare: withClock });
    await tapTimes(page, id, taps);
    await expectSoon(() => textOf(page, 'quiz-wait')).toBe(`${waitSec} s`);
    await tap(page, 'quiz-start');
    await untilLabel(page, 'quiz-question', 'Question 1 of 20');
    await stopClock(page);
    await tap(page, 'key-71');
    await expectSoon(() => textOf(page, 'quiz-feedback')).toMatch(VERDICT);
    if (waitSec > 0) {
      await page.clock.runFor(waitSec * 1000 - 10);
      expect(await labelOf(page, 'quiz-question')).toBe('Question 1 of 20');
    }
    await page.clock.runFor(20);
    await expectSoon(() => labelOf(page, 'quiz-question')).toBe('Question 2 of 20');
  },
);

test('a wrong key shows the right one and its name, and the wait stands still in the background', async () => {
  const page = await app.open('/learn/keyFind', { prepare: withClock });
  await tap(page, 'quiz-wait-up', 'quiz-wait-up', 'quiz-wait-up', 'quiz-start');
  await untilLabel(page, 'quiz-question', 'Question 1 of 20');
  await untilIdle(page);
  expect(await textOf(page, 'keyboard')).not.toMatch(/[A-G]/);
  const wanted = await noteOnStaff(page, 'keyFind');
  const wrong = wanted + (wanted < 60 ? 12 : -12);
  await stopClock(page);
  await tap(page, `key-${wrong}`);
  await setVisibility(page, 'hidden');
  await page
    .getByTestId('quiz-feedback')
    .getByText(/^It is ([A-G])[34]\. You played \1[34]$/)
    .waitFor();
  const colours = async () => [await colourOf(page, `key-${wanted}`), await colourOf(page, `key-${wrong}`)];
  await expectSoon(colours).toEqual([rgb(COLOURS.light.correct), rgb(COLOURS.light.wrong)]);

  await page.clock.runFor(3200);
  expect(await labelOf(page, 'quiz-question')).toBe('Question 1 of 20');
  await setVisibility(page, 'visible');
  await page.clock.resume();
  await untilLabel(page, 'quiz-question', 'Question 2 of 20');
});

test('a drill runs offline, keeps its own settings, and its result is synced and listed under Me', async () => {
  const user = await signIn(app.server);
  const page = await app.open('/learn', { prepare: startSignedIn(user) });
  await page.getByTestId('path-start').waitFor();
  await page.context().setOffline(true);
  await tap(page, 'drill-bass', 'quiz-count-down', 'quiz-count-down', ...Array(3).fill('quiz-wait-down'), 'quiz-start');
  for (let number = 1; number <= 10; number++) {
    await untilLabel(page, 'quiz-question', `Question ${number} of 10`);
    await tap(page, `key-${number === 1 ? 49 : 48 + ((await noteOnStaff(page, 'bass')) % 12)}`);
  }
  expect(await textOf(page, 'quiz-summary')).toMatch(/9 of 10[^]*90%/);

  await page.context().setOffline(false);
  const results = async () => (await user.call('GET', '/quiz-results')).body.items;
  await expectSoon(results).toMatchObject([{ drill: 'bass', questions: 10, correct: 9, waitSec: 0 }]);
  await visit(page, '/me');
  await expectSoon(() => textOf(page, 'quiz-result')).toMatch(/Bass note names[^]*9 of 10[^]*90%/);
  for (const [drill, wait] of Object.entries({ bass: '0 s', treble: '1.5 s' })) {
    await visit(page, `/learn/${drill}`);
    await expectSoon(() => textOf(page, 'quiz-wait')).toBe(wait);
  }
});

test('the first piece of the path is learnt by lit keys alone, in one session, and leads to the next', async () => {
  const user = await signIn(app.server);
  const page = await app.open('/learn', { prepare: startSignedIn(user) });
  await page.getByText(PATH[0].note).waitFor();
  await tap(page, 'path-start');

  const steps = new Set();
  await untilPlayer(page);
  for (let now; !(now = await lessonOn(page)).isOver; await page.waitForTimeout(50)) {
    steps.add(now.task);
    if (now.task !== 'Listen') for (const key of now.litKeys) await page.getByTestId(key).tap({ force: true });
  }
  expect([...steps]).toEqual(expect.arrayContaining(['Listen', 'Right hand', 'The whole piece']));
  const { body } = await user.call('POST', '/playalong/claim', { id: 'another-visit', timeZone: 'UTC' });
  expect(body).toMatchObject({ remaining: 1 });

  await tap(page, 'next-piece');
  await page.getByRole('heading', { name: PATH[1].title }).waitFor();
  await untilPlayer(page);
  await tap(page, 'lesson-next');
  await reload(page);
  await expectSoon(() => labelOf(page, 'lesson-step')).toMatch(/^Step 2 of/);
  await visit(page, '/learn/path');
  await page.getByText('1 of 2 learnt').waitFor();
}, 240_000);
