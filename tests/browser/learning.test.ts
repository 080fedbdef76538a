import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PATH_SET } from '../../src/constants/learn';
import { DRILL } from '../../src/constants/strings/learn';
import { COLOURS } from '../../src/constants/theme';
import { clefFor, DRILL_NOTES, midiOf, placeOf } from '../../src/lib/learn/notes';
import { signIn } from '../support/accounts';
import { appUnderTest, colourOf, labelOf, rgb, tap, tapTimes, untilLabel } from '../support/app';
import { until } from '../support/catalogue';
import { startSignedIn } from '../support/signInScreen';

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

/** Reads the staff, as a screen reader tells it. */
async function noteOnStaff(page, drill) {
  const label = await labelOf(page, 'quiz-staff');
  const reads = (note, clef = clefFor(drill, note)) => `${DRILL.clefs[clef]}, ${DRILL.place(placeOf(clef, note))}`;
  return midiOf(DRILL_NOTES[drill].find((note) => note.alter === 0 && reads(note) === label));
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test.each([
  [0, 'quiz-wait-down', 3],
  [1.5, 'quiz-wait-up', 0],
  [3, 'quiz-wait-up', 3],
])(
  'acceptance check 9: with a wait of %d s, the next question appears after it and not before',
  async (waitSec, id, taps) => {
    const page = await app.open('/learn/treble');
    await tapTimes(page, id, taps);
    expect(await page.getByTestId('quiz-wait').innerText()).toBe(`${waitSec} s`);
    await tap(page, 'quiz-start');
    await untilLabel(page, 'quiz-question', 'Question 1 of 20');
    const waited = page.evaluate(async () => {
      const answeredAt = await new Promise((resolve) =>
        addEventListener('pointerdown', () => resolve(performance.now()), { once: true, capture: true }),
      );
      const question = document.querySelector('[data-testid="quiz-question"]');
      await new Promise((resolve) => new MutationObserver(resolve).observe(question, { attributes: true }));
      return performance.now() - answeredAt;
    });
    await tap(page, 'key-71');
    expect(await waited).toBeGreaterThanOrEqual(waitSec * 1000);
    expect(await waited).toBeLessThan(waitSec * 1000 + 1400);
    expect(await labelOf(page, 'quiz-question')).toBe('Question 2 of 20');
  },
);

test('a wrong key shows the right one and its name, and the wait stands still in the background', async () => {
  const page = await app.open('/learn/keyFind');
  await tap(page, 'quiz-wait-up', 'quiz-wait-up', 'quiz-wait-up', 'quiz-start');
  expect(await page.getByTestId('keyboard').innerText()).not.toMatch(/[A-G]/);
  const wanted = await noteOnStaff(page, 'keyFind');
  const wrong = wanted + (wanted < 60 ? 12 : -12);
  await tap(page, `key-${wrong}`);
  await setVisibility(page, 'hidden');
  await page
    .getByTestId('quiz-feedback')
    .getByText(/^It is ([A-G])[34]\. You played \1[34]$/)
    .waitFor();
  const colours = [await colourOf(page, `key-${wanted}`), await colourOf(page, `key-${wrong}`)];
  expect(colours).toEqual([rgb(COLOURS.light.correct), rgb(COLOURS.light.wrong)]);

  await page.waitForTimeout(3200);
  expect(await labelOf(page, 'quiz-question')).toBe('Question 1 of 20');
  await setVisibility(page, 'visible');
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
  expect(await page.getByTestId('quiz-summary').innerText()).toMatch(/9 of 10[^]*90%/);

  await page.context().setOffline(false);
  const results = async () => (await user.call('GET', '/quiz-results')).body.items;
  await until(async () => (await results()).length > 0);
  expect(await results()).toMatchObject([{ drill: 'bass', questions: 10, correct: 9, waitSec: 0 }]);
  await page.goto(`${app.server.origin}/me`);
  expect(await page.getByTestId('quiz-result').innerText()).toMatch(/Bass note names[^]*9 of 10[^]*90%/);
  for (const [drill, wait] of Object.entries({ bass: '0 s', treble: '1.5 s' })) {
    await page.goto(`${app.server.origin}/learn/${drill}`);
    expect(await page.getByTestId('quiz-wait').innerText()).toBe(wait);
  }
});

test('the first piece of the path is learnt by lit keys alone, in one session, and leads to the next', async () => {
  const user = await signIn(app.server);
  const page = await app.open('/learn', { prepare: startSignedIn(user) });
  await page.getByText(PATH[0].note).waitFor();
  await tap(page, 'path-start');

  const steps = new Set();
  const lit = page.locator('[data-testid^="key-"][aria-label$="hand"]');
  while (!(await page.getByTestId('lesson-end').count())) {
    const step = await labelOf(page, 'lesson-step');
    steps.add(step.split(': ')[1]);
    const keys = step.endsWith('Listen') ? [] : await lit.evaluateAll((all) => all.map((key) => key.dataset.testid));
    for (const key of keys) await page.getByTestId(key).tap({ force: true });
    await page.waitForTimeout(50);
  }
  expect([...steps]).toEqual(expect.arrayContaining(['Listen', 'Right hand', 'The whole piece']));
  const { body } = await user.call('POST', '/playalong/claim', { id: 'another-visit', timeZone: 'UTC' });
  expect(body).toMatchObject({ remaining: 1 });

  await tap(page, 'next-piece');
  await page.getByRole('heading', { name: PATH[1].title }).waitFor();
  await tap(page, 'lesson-next');
  await page.reload();
  expect(await labelOf(page, 'lesson-step')).toMatch(/^Step 2 of/);
  await page.goto(`${app.server.origin}/learn/path`);
  await page.getByText('1 of 2 learnt').waitFor();
}, 240_000);
