import {
  appUnderTest,
  boxOf,
  countOf,
  isOnScreen,
  labelOf,
  LANDSCAPE,
  reload,
  sounds,
  tap,
  textOf,
  touchscreen,
  untilIdle,
  untilLabel,
  untilPlayer,
  untilSamples,
} from '../support/app';
import { note, notes } from '../support/musicxml';
import { at120, bothHands, chord, left, MELODY_OVER_BASS } from '../support/pieces';
import { expectSoon } from '../support/wait';

const FINGER = '<technical><fingering>1</fingering></technical>';
const ADVANCED = { difficulty: 4 };
const app = appUnderTest({
  scores: {
    close: [MELODY_OVER_BASS, ADVANCED],
    apart: [at120([bothHands(chord('F#5 D6', 2) + note('C7', 2), left('D2', 2) + left('C1', 2))]), ADVANCED],
    easy: [
      at120([note('C4', 1, { notations: FINGER }) + note('E4', 1) + note('F#4', 2), note('G4')]),
      { difficulty: 1 },
    ],
    held: [at120([bothHands(note('C4', 4), left('C2', 2) + left('C7', 2))]), ADVANCED],
    leaps: [at120([notes('C2 C4 C6 C8')]), ADVANCED],
  },
});

const front = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height - 8 });

/** How many points across the key's middle a touch would land on it. */
async function touchWidth(page, midi) {
  const { y, height } = await boxOf(page, `key-${midi}`);
  return page.evaluate(
    ([id, atY]) =>
      Array.from({ length: innerWidth }, (_, x) => document.elementFromPoint(x, atY)).filter((node) =>
        node?.closest(`[data-testid="${id}"]`),
      ).length,
    [`key-${midi}`, y + height * 0.8],
  );
}

test('hands far apart get a row each, where every awaited key takes touches 24 points wide', async () => {
  const page = await app.openPlayer('apart');
  await tap(page, 'play-along');
  for (const midi of [38, 78, 86]) await expectSoon(() => touchWidth(page, midi)).toBeGreaterThanOrEqual(24);
  expect((await boxOf(page, 'key-38')).y).toBeGreaterThan((await boxOf(page, 'key-86')).y);

  expect(await countOf(page, 'falling-notes')).toBe(0);
  await untilSamples(page);
  await tap(page, 'key-38');
  await untilLabel(page, 'key-38', 'D2, correct');
  await expectSoon(() => labelOf(page, 'key-78')).toBe('F♯5, right hand');
});

test('a zoom keeps the awaited keys in view, and outlasts playing and a rotation', async () => {
  const page = await app.openPlayer('close');
  await tap(page, 'play-along');
  await untilIdle(page);
  const opening = await boxOf(page, 'key-64');
  await tap(page, 'zoom-in');
  const keyWidth = async () => (await boxOf(page, 'key-64')).width;
  await expectSoon(keyWidth).toBeGreaterThan(opening.width * 1.2);
  const width = await keyWidth();
  await expectSoon(async () => [await isOnScreen(page, 'key-48'), await isOnScreen(page, 'key-64')]).toEqual([
    true,
    true,
  ]);

  await tap(page, 'play-along', 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 2');
  await page.setViewportSize(LANDSCAPE);
  await page.waitForFunction(() => document.querySelector('[data-testid="keyboard"]').firstChild.clientWidth > 800);
  await untilIdle(page);
  expect(await keyWidth()).toBeCloseTo(width, 1);
});

test.each(['close', 'apart'])('at 360×640 larger keys are never shorter in %s, and are remembered', async (title) => {
  const page = await app.openPlayer(title, { viewport: { width: 360, height: 640 } });
  const size = async () => {
    const { width, height } = await boxOf(page, 'key-64');
    return { width: Math.round(width), height };
  };
  let last = await size();
  for (let zooms = 0; zooms < 2; zooms++) {
    await tap(page, 'zoom-in');
    await expectSoon(async () => (await size()).width).toBeGreaterThan(last.width);
    expect((await size()).height).toBeGreaterThanOrEqual(last.height);
    last = await size();
  }
  await reload(page);
  await untilPlayer(page);
  expect(await size()).toEqual(last);
});

test('a key that is written to be held does not keep the next one off screen', async () => {
  const page = await app.openPlayer('held', { viewport: { width: 640, height: 360 } });
  await tap(page, 'play-along', 'zoom-in', 'zoom-in', 'zoom-in', 'key-36');
  await untilIdle(page);
  expect(await touchWidth(page, 96)).toBe(0);
  await (await touchscreen(page)).press([front(await boxOf(page, 'key-60'))]);
  await untilLabel(page, 'key-96', 'C7, left hand');
  await expectSoon(() => touchWidth(page, 96)).toBeGreaterThan(24);
});

test('only the map scrolls the keys, and it plays none', async () => {
  const page = await app.openPlayer('close');
  await untilSamples(page);
  const touch = await touchscreen(page);
  const before = await boxOf(page, 'key-60');
  const map = await boxOf(page, 'keyboard-map');
  await touch.drag(front(before), { ...front(before), x: 10 });
  await untilIdle(page);
  expect(await boxOf(page, 'key-60')).toEqual(before);

  const heard = (await sounds(page)).length;
  await touch.drag(front(map), { ...front(map), x: map.x + map.width - 2 });
  await page.waitForFunction(
    () => document.querySelector('[data-testid="key-108"]').getBoundingClientRect().right < innerWidth + 1,
  );
  expect(await sounds(page)).toHaveLength(heard);
});

test('the keys do not move under a finger, and do once it lifts', async () => {
  const page = await app.openPlayer('leaps');
  await tap(page, 'play-along', 'zoom-in', 'zoom-in', 'key-36');
  await untilLabel(page, 'key-60', 'C4, right hand');
  await untilIdle(page);
  const touch = await touchscreen(page);
  const before = await boxOf(page, 'key-60');
  await touch.press([front(before)]);
  await untilLabel(page, 'key-84', 'C6, right hand');
  await untilIdle(page);
  expect([await boxOf(page, 'key-60'), await touchWidth(page, 84)]).toEqual([before, 0]);
  await touch.lift();
  await page.waitForFunction(
    () => document.querySelector('[data-testid="key-84"]').getBoundingClientRect().right < innerWidth + 1,
  );
  await expectSoon(() => touchWidth(page, 84)).toBeGreaterThan(24);
});

test('in an easy piece notes fall onto their keys and hold there, and a lit key shows its finger', async () => {
  const page = await app.openPlayer('easy');
  await tap(page, 'play-along');
  await expectSoon(() => textOf(page, 'finger-60')).toBe('1');
  await untilIdle(page);
  const lane = await boxOf(page, 'falling-notes');
  const middle = ({ x, width }) => x + width / 2;
  const gapBelow = ({ y, height }) => lane.y + lane.height - y - height;
  for (const midi of [60, 64, 66]) {
    expect(middle(await boxOf(page, `falling-${midi}`))).toBeCloseTo(middle(await boxOf(page, `key-${midi}`)), 0);
  }
  const [quarter, half] = [await boxOf(page, 'falling-64'), await boxOf(page, 'falling-66')];
  expect(half.height).toBeGreaterThan(1.9 * quarter.height);
  expect(gapBelow(quarter)).toBeGreaterThan(10);

  await tap(page, 'key-60');
  await page.waitForFunction(
    (foot) => document.querySelector('[data-testid="falling-64"]').getBoundingClientRect().bottom > foot - 0.5,
    lane.y + lane.height,
  );
  // Long enough for the note to fall further, if it were not held.
  await page.waitForTimeout(700);
  expect(gapBelow(await boxOf(page, 'falling-64'))).toBeCloseTo(0, 0);
});
