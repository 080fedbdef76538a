import { signIn } from '../support/accounts';
import {
  appUnderTest,
  labelOf,
  reload,
  tap,
  tapTimes,
  textOf,
  untilIdle,
  untilLabel,
  untilPage,
  visit,
} from '../support/app';
import { A_SECTION_REPEAT, LONG_WITH_REPEAT } from '../support/pieces';
import { inOptions, shown } from '../support/playerPage';
import { startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({ scores: { long: LONG_WITH_REPEAT, other: A_SECTION_REPEAT } });

test('a piece is picked up where and how it was left', async () => {
  const page = await app.openPlayer('long');
  await tapTimes(page, 'tempo-down', 8);
  await tap(page, 'hand-left', 'metronome', 'loop', 'measure-2', 'measure-4', 'measure-3');
  await inOptions(page, 'count-in');
  const expectSetup = async () => {
    await page.getByText('Looping measures 2–4').waitFor();
    await expectSoon(() => labelOf(page, 'current-measure')).toBe('Measure 3');
    await expectSoon(() => textOf(page, 'tempo')).toBe('60%\n72 bpm');
    for (const id of ['hand-left', 'metronome']) await expectSoon(() => page.getByTestId(id).isChecked()).toBe(true);
  };
  await reload(page);
  await expectSetup();

  await visit(page, `/play/${app.scores.other.id}`);
  await tap(page, 'player-options');
  await expectSoon(() => page.getByTestId('tempo-percent').inputValue()).toBe('100');
  await expectSoon(() => page.getByTestId('count-in').isChecked()).toBe(true);
});

test('a piece that was only read opens on that page, in one tap from Recently played', async () => {
  const page = await app.openPlayer('long');
  for (let turn = 0; turn < 2; turn++) await page.keyboard.press('PageDown');
  await untilPage(page, 3);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('heading', { name: 'Recently played' }).waitFor();
  await page.getByRole('button', { name: /long/ }).first().click();
  await untilPage(page, 3);
});

test('the next account does not see how a piece was left', async () => {
  const page = await app.openPlayer('long', { prepare: startSignedIn(await signIn(app.server)) });
  await tap(page, 'tempo-down', 'measure-2');
  await reload(page);
  await untilLabel(page, 'current-measure', 'Measure 2');
  await visit(page, '/me');
  await tap(page, 'sign-out');
  await page.getByText('Playing as a guest').waitFor();
  await visit(page, `/play/${app.scores.long.id}`);
  await page.getByTestId('tempo').getByText('100%').waitFor();
  expect(await labelOf(page, 'current-measure')).toBe('Measure 1');
});

test('the tempo is set in beats a minute or in percent, within its limits', async () => {
  const page = await app.openPlayer('long');
  const [bpm, percent] = ['tempo-bpm', 'tempo-percent'].map((id) => page.getByTestId(id));
  await tap(page, 'player-options');
  await bpm.fill('77');
  await percent.focus();
  await expectSoon(async () => [await bpm.inputValue(), await percent.inputValue()]).toEqual(['77', '64']);
  await percent.fill('900');
  await page.getByText('From 40 to 200').waitFor();
  await percent.press('Enter');
  await expectSoon(async () => [await bpm.inputValue(), await percent.inputValue()]).toEqual(['240', '200']);
});

test('a ramp speeds a loop up lap by lap, to its target', async () => {
  const page = await app.openPlayer('long');
  await tap(page, 'loop', 'measure-1', 'measure-1');
  await tapTimes(page, 'tempo-down', 2);
  await inOptions(page, 'speed-ramp');
  await page.getByTestId('tempo').getByText('90%').waitFor();
  await tap(page, 'play-pause');
  for (const pct of [95, 100]) await page.getByTestId('tempo').getByText(`${pct}%`).waitFor();
});

test('sliders take the keys, which then turn no page, and keep a drag from the browser', async () => {
  const page = await app.openPlayer('long');
  const slider = page.getByRole('slider', { name: 'Position', exact: true });
  await slider.focus();
  await page.keyboard.press('ArrowRight');
  await untilLabel(page, 'current-measure', 'Measure 2');
  await untilIdle(page);
  await untilPage(page, 1);
  expect(await slider.evaluate((node) => getComputedStyle(node).touchAction)).toBe('pan-y');

  await slider.tap();
  await untilIdle(page);
  const [before] = await shown(page);
  const progress = await slider.getAttribute('aria-valuenow');
  await page.keyboard.press('ArrowRight');
  await page.getByTestId(`measure-${before}`).waitFor({ state: 'detached' });
  expect(await slider.getAttribute('aria-valuenow')).toBe(progress);
});

test('no label is cut at 320 points', async () => {
  const page = await app.openPlayer('long', { viewport: { width: 320, height: 568 } });
  const cutLabels = async () => {
    await untilIdle(page);
    return page.locator('div[dir="auto"]:visible').evaluateAll((nodes) =>
      nodes
        .filter((node) => !node.closest('[data-testid="keyboard"]'))
        .filter(
          (node) =>
            node.scrollWidth > node.clientWidth + 1 ||
            node.scrollHeight > node.clientHeight + 8 ||
            node.getBoundingClientRect().right > 320,
        )
        .map((node) => node.textContent),
    );
  };
  await tap(page, 'loop');
  expect(await cutLabels()).toEqual([]);
  await tap(page, 'loop', 'play-along');
  expect(await cutLabels()).toEqual([]);
  await tap(page, 'loop', 'measure-1', 'measure-2', 'player-options', 'speed-ramp');
  expect(await cutLabels()).toEqual([]);
});
