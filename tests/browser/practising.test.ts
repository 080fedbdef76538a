import { COLOURS } from '../../src/constants/theme';
import {
  appUnderTest,
  boxOf,
  colourOf,
  countOf,
  isOnScreen,
  labelOf,
  LANDSCAPE,
  PORTRAIT,
  rgb,
  setVisibility,
  sounds,
  tap,
  tapTimes,
  textOf,
  untilIdle,
  untilLabel,
  untilSounds,
} from '../support/app';
import { note, notes } from '../support/musicxml';
import { A_SECTION_REPEAT, at120, bothHands, left } from '../support/pieces';
import { eventually, expectSoon } from '../support/wait';

const app = appUnderTest({
  scores: {
    repeat: A_SECTION_REPEAT,
    short: at120([notes('C4 D4', 2)]),
    wide: at120([bothHands(note('C4', 2) + note('C7', 2), left('G3', 2) + left('C1', 2))]),
  },
});

test('acceptance check 5: a wrong key flashes red, counts one miss and leaves the player waiting', async () => {
  const page = await app.openPlayer('repeat');
  await tap(page, 'hand-right', 'play-along', 'play-pause');
  await untilLabel(page, 'play-pause', 'Pause');
  await page.getByTestId('key-59').evaluate((key) => {
    window.colours = [];
    const observer = new MutationObserver(() => window.colours.push(getComputedStyle(key).backgroundColor));
    observer.observe(key, { attributes: true });
  });
  await tap(page, 'key-59');
  await expectSoon(() => page.evaluate(() => window.colours)).toContain(rgb(COLOURS.light.wrong));
  await expectSoon(() => textOf(page, 'miss-count')).toBe('1');

  // Longer than the measure.
  await page.waitForTimeout(2500);
  await expectSoon(() => colourOf(page, 'key-59')).toBe(rgb(COLOURS.light.whiteKey));
  expect(await labelOf(page, 'current-measure')).toBe('Measure 1');
  expect(await labelOf(page, 'key-60')).toBe('C4, right hand');
  await tap(page, 'key-60');
  await untilLabel(page, 'current-measure', 'Measure 2');
});

test('acceptance check 6: at 50% of 120 bpm the metronome ticks every 1000 ms', async () => {
  const page = await app.openPlayer('repeat');
  await tapTimes(page, 'tempo-down', 10);
  await tap(page, 'metronome', 'play-pause');
  await untilSounds(page, 5, true);
  const ticks = (await sounds(page)).filter((sound) => sound.isTick).slice(0, 5);
  const errors = ticks.slice(1).map((tick, index) => Math.abs(tick.at - ticks[index].at - 1000));
  expect(Math.max(...errors)).toBeLessThanOrEqual(20);
});

test('a play-along ends with a summary, and a double tap on Play again starts a clean try', async () => {
  const page = await app.openPlayer('short');
  await tap(page, 'play-along', 'key-60', 'key-64');
  await untilLabel(page, 'key-62', 'D4, right hand');
  await tap(page, 'key-62');
  expect(await textOf(page, 'summary')).toMatch(/hits\s+2\s+misses\s+1\s+accuracy\s+66%\s+in time\s+\d+%/i);
  await page.getByRole('button', { name: 'Play again' }).dblclick();
  await untilLabel(page, 'play-pause', 'Pause');
  await untilIdle(page);
  await expectSoon(async () => [await textOf(page, 'hit-count'), await textOf(page, 'miss-count')]).toEqual(['0', '0']);
});

test('the summary says which measures were played, and loops a weak one with one tap', async () => {
  const page = await app.openPlayer('repeat');
  await tap(page, 'hand-right', 'play-along', 'measure-5', 'key-64', 'key-67');
  expect(await textOf(page, 'summary')).toContain('You played measure 5.');
  await page.getByRole('button', { name: 'Loop measure 5' }).click();
  await page.getByText('Looping measure 5').waitFor();
  await untilLabel(page, 'play-pause', 'Pause');
  await expectSoon(() => countOf(page, 'weak-measure')).toBe(1);
});

test('the strip fits a chord that is wider than itself', async () => {
  const page = await app.openPlayer('wide');
  await tap(page, 'play-along');
  await expectSoon(() => isOnScreen(page, 'key-96')).toBe(false);
  await tap(page, 'key-60', 'key-55');
  await untilLabel(page, 'key-96', 'C7, right hand');
  await expectSoon(async () => [await isOnScreen(page, 'key-24'), await isOnScreen(page, 'key-96')]).toEqual([
    true,
    true,
  ]);
});

test('a loop is picked on the page, marked there, adjusted in the options and ended', async () => {
  const page = await app.openPlayer('repeat');
  await tap(page, 'loop', 'measure-2', 'measure-3');
  await page.getByText('Looping measures 2–3').waitFor();
  await expectSoon(() => page.getByTestId('looped-measure').allInnerTexts()).toEqual(['A', 'B']);

  await tap(page, 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 3');
  await untilLabel(page, 'current-measure', 'Measure 2');

  await tap(page, 'player-options');
  await page.getByRole('button', { name: 'Last measure: later' }).click();
  await tap(page, 'player-options-done');
  await expectSoon(() => countOf(page, 'looped-measure')).toBe(3);
  await tap(page, 'loop');
  await expectSoon(() => countOf(page, 'looped-measure')).toBe(0);
});

test.each([
  ['listening goes on', [], 'Pause'],
  ['play-along stops', ['play-along'], 'Play'],
])('in the background, %s', async (_, switches, button) => {
  const page = await app.openPlayer('repeat');
  await tap(page, ...switches, 'play-pause');
  await untilLabel(page, 'play-pause', 'Pause');
  await setVisibility(page, 'hidden');
  await untilIdle(page);
  await expectSoon(() => labelOf(page, 'play-pause')).toBe(button);
});

test.each([{ width: 360, height: 640 }, PORTRAIT, { width: 568, height: 320 }, LANDSCAPE])(
  'at $width×$height every control is on screen and large enough, with a name, a role and its state',
  async (viewport) => {
    const page = await app.openPlayer('repeat', { viewport });
    await tap(page, 'hand-left');
    await page.getByTestId('play-along').press('Space');
    await expectSoon(async () => (await boxOf(page, 'score-page')).width).toBeGreaterThan(300);
    const controls = {
      button: [
        'Back',
        'Play',
        'Slower',
        'Faster',
        'Back to the start',
        'Practice options',
        'Larger keys',
        'Smaller keys',
      ],
      switch: ['Metronome', 'Loop', 'Play along'],
      radio: ['Left hand', 'Both hands', 'Right hand'],
      slider: ['Position', 'Keyboard position'],
    };
    await eventually(async () => {
      const faults = [];
      for (const [role, names] of Object.entries(controls)) {
        for (const name of names) {
          const { x, width, height } = await page.getByRole(role, { name, exact: true }).boundingBox();
          if (Math.min(width, height) < 44 || x < 0 || x + width > viewport.width) faults.push(name);
        }
      }
      expect(faults).toEqual([]);
      const checked = await page
        .locator('[aria-checked="true"]')
        .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
      expect(checked).toEqual(['Play along', 'Left hand']);
    });
  },
);
