import { COLOURS } from '../../src/constants/theme';
import {
  appUnderTest,
  boxOf,
  colourOf,
  countOf,
  isOnScreen,
  labelOf,
  LANDSCAPE,
  rgb,
  sounds,
  tap,
  tapTimes,
  textOf,
  touchscreen,
  untilIdle,
  untilLabel,
  untilPage,
  untilSamples,
  untilSounds,
} from '../support/app';
import { notes, REPEAT_END } from '../support/musicxml';
import { A_SECTION_REPEAT, at120, BUSY_MEASURE } from '../support/pieces';
import { eventually, expectSoon } from '../support/wait';

const app = appUnderTest({
  scores: {
    repeat: A_SECTION_REPEAT,
    spelling: at120([notes('Bb4', 4), notes('A#4', 4)]),
    long: at120([...Array(69).fill(BUSY_MEASURE), BUSY_MEASURE + REPEAT_END, BUSY_MEASURE]),
  },
});

/** Notes, on every frame, the highlighted measure and whether all the music on screen is drawn. */
function watchFrames(page) {
  return page.evaluate(() => {
    const seen = (window.seen = { measures: [], blankFrames: 0 });
    requestAnimationFrame(function look() {
      const label = document.querySelector('[data-testid="current-measure"]')?.ariaLabel;
      if (seen.measures.at(-1) !== label) seen.measures.push(label);
      const images = [...document.querySelectorAll('[data-testid="score-page"] img')];
      const shown = images.filter((image) => Math.abs(image.getBoundingClientRect().left) < innerWidth / 2);
      if (shown.length === 0 || shown.some((image) => !image.complete || !image.naturalWidth)) seen.blankFrames++;
      requestAnimationFrame(look);
    });
  });
}

test('acceptance check 4: the highlight passes through measures 1–4 twice, then goes on to 5', async () => {
  const page = await app.openPlayer('repeat');
  await tapTimes(page, 'tempo-up', 20);
  await watchFrames(page);
  await untilIdle(page);
  await tap(page, 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 5');
  await untilLabel(page, 'play-pause', 'Play');
  const { measures } = await page.evaluate(() => window.seen);
  expect(measures.slice(0, 9)).toEqual([1, 2, 3, 4, 1, 2, 3, 4, 5].map((number) => `Measure ${number}`));
});

test.each(['light', 'dark'])(
  'due keys light in their hand’s colour and are labelled, in the %s theme',
  async (colorScheme) => {
    const page = await app.openPlayer('repeat', { colorScheme });
    await tap(page, 'measure-2');
    await expectSoon(() => colourOf(page, 'key-62')).toBe(rgb(COLOURS[colorScheme].right));
    await expectSoon(() => colourOf(page, 'key-48')).toBe(rgb(COLOURS[colorScheme].left));
    await expectSoon(() => labelOf(page, 'key-62')).toBe('D4, right hand');
    await expectSoon(() => textOf(page, 'keyboard')).toMatch(/C3\s+C4\s+D\s+C5/);
    await expectSoon(() => page.locator('[data-testid^="key-"]').count()).toBe(88);
  },
);

test('a black key is named as the score writes it', async () => {
  const page = await app.openPlayer('spelling');
  await expectSoon(() => labelOf(page, 'key-70')).toBe('B♭4, right hand');
  await tap(page, 'measure-2');
  await expectSoon(() => labelOf(page, 'key-70')).toBe('A♯4, right hand');
});

test('pages turn with no blank frame, also back for a repeat', async () => {
  const page = await app.openPlayer('long');
  expect(app.scores.long.measures[69].page).toBeGreaterThan(2);
  await tapTimes(page, 'tempo-up', 20);
  await watchFrames(page);
  async function playAcross(from, to) {
    await tap(page, `measure-${from}`);
    await untilIdle(page);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="score-page"] img')].every((image) => image.complete),
    );
    await page.evaluate(() => (window.seen.blankFrames = 0));
    await tap(page, 'play-pause');
    await page.waitForFunction((label) => window.seen.measures.slice(1).includes(label), `Measure ${to}`);
    await tap(page, 'play-pause');
    expect(await page.evaluate(() => window.seen.blankFrames)).toBe(0);
  }

  const last = Number((await page.locator('[data-testid^="measure-"]').last().getAttribute('data-testid')).slice(8));
  await playAcross(last, last + 1);
  while ((await countOf(page, 'measure-70')) === 0) {
    await page.keyboard.press('PageDown');
    await untilIdle(page);
  }
  await playAcross(70, 1);
});

test('playing changes the cursor and the struck keys, and touches neither the page nor other keys', async () => {
  const page = await app.openPlayer('long');
  await page.evaluate(() => {
    window.changed = new Set();
    const observer = new MutationObserver((records) =>
      records.forEach(({ target }) =>
        window.changed.add(
          (target.parentElement && !target.closest ? target.parentElement : target).closest('img, [data-testid]')
            .dataset.testid ?? 'img',
        ),
      ),
    );
    for (const id of ['score-page', 'keyboard']) {
      observer.observe(document.querySelector(`[data-testid="${id}"]`), { attributes: true, subtree: true });
    }
  });
  await tap(page, 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 2');
  const changed = await page.evaluate(() => [...window.changed]);
  expect(changed).toEqual(expect.arrayContaining(['cursor', 'key-74']));
  const mayChange = ['cursor', 'current-measure', 'keyboard', ...[48, 72, 74, 76, 77, 79].map((midi) => `key-${midi}`)];
  expect(changed.filter((id) => !mayChange.includes(id))).toEqual([]);
});

test('a swipe, the arrow keys and the page keys turn pages without seeking, and play turns back', async () => {
  const page = await app.openPlayer('long');
  const touch = await touchscreen(page);
  await touch.drag({ x: 320, y: 250 }, { x: 80, y: 250 });
  await untilPage(page, 2);
  await page.keyboard.press('ArrowRight');
  await untilPage(page, 3);
  await page.keyboard.press('PageUp');
  await untilPage(page, 2);

  await page.mouse.move(80, 250);
  await page.mouse.down();
  await page.mouse.move(320, 250, { steps: 8 });
  await page.mouse.up();
  await untilPage(page, 1);
  await untilIdle(page);
  expect(await labelOf(page, 'current-measure')).toBe('Measure 1');

  await page.keyboard.press('PageDown');
  await untilPage(page, 2);
  await tap(page, 'play-pause');
  await untilPage(page, 1);
});

test('the slider seeks through the unfolded order', async () => {
  const page = await app.openPlayer('repeat');
  const slider = page.getByRole('slider', { name: 'Position', exact: true });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: (width * 5) / 8, y: height / 2 } });
  await untilLabel(page, 'current-measure', 'Measure 2');
  await tap(page, 'measure-4');
  await expectSoon(() => slider.getAttribute('aria-valuenow')).toBe('7');
});

test('in landscape the current system stays whole above the keys', async () => {
  const page = await app.openPlayer('long', { viewport: LANDSCAPE });
  const { measures } = app.scores.long;
  const nextSystem = measures.find((measure) => measure.box.y > measures[0].box.y);
  await tap(page, `measure-${nextSystem.number - 1}`, 'play-pause');
  await untilLabel(page, 'current-measure', `Measure ${nextSystem.label}`);
  await tap(page, 'play-pause');
  await eventually(async () => {
    const [measure, window, keys] = await Promise.all(
      ['current-measure', 'score-page', 'keyboard'].map((id) => boxOf(page, id)),
    );
    expect(measure.y).toBeGreaterThanOrEqual(window.y - 1);
    expect(measure.y + measure.height).toBeLessThanOrEqual(Math.min(window.y + window.height + 1, keys.y));
    expect(window.width).toBeGreaterThan(390);
    expect(await isOnScreen(page, 'keyboard')).toBe(true);
  });
});

test('three fingers sound three keys on touch-down, and lifting them damps all three', async () => {
  const page = await app.openPlayer('repeat');
  await untilSamples(page);
  const boxes = await Promise.all([48, 52, 55].map((midi) => page.getByTestId(`key-${midi}`).boundingBox()));
  expect(boxes[0].width).toBeGreaterThanOrEqual(29.9);
  const touch = await touchscreen(page);
  await touch.press(boxes.map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height - 10 })));
  await untilSounds(page, 3);
  expect((await sounds(page)).map((sound) => sound.stop)).toEqual([undefined, undefined, undefined]);
  await touch.lift();
  await page.waitForFunction(() => window.audioSpy.sounds.every((sound) => sound.stop !== undefined));
});

test('the keyboard zooms, and its map scrolls to the far keys', async () => {
  const page = await app.openPlayer('repeat');
  const keyWidth = async () => (await boxOf(page, 'key-60')).width;
  const opening = await keyWidth();
  await tap(page, 'zoom-in');
  await expectSoon(keyWidth).toBeCloseTo(opening * 1.3, 0);
  await expectSoon(() => isOnScreen(page, 'key-21')).toBe(false);
  await page.getByTestId('keyboard-map').click({ position: { x: 1, y: 20 } });
  await expectSoon(() => isOnScreen(page, 'key-21')).toBe(true);
  await tapTimes(page, 'zoom-out', 5);
  await expectSoon(keyWidth).toBeCloseTo(24, 0);
});

test('leaving the Player ends its sound', async () => {
  const page = await app.openPlayer('repeat');
  await tap(page, 'play-pause');
  await untilSounds(page, 2);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.waitForFunction(() => window.audioSpy.sounds.every((sound) => sound.stop !== undefined));
  await page.getByRole('heading', { name: 'Recently played' }).waitFor();
});
