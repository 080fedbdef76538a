/** The Player and its lesson through signing in, buying, a sync and a restart. */
import { LISTEN_DELAY_MS } from '../../src/constants/learn';
import { newEmail, signIn } from '../support/accounts';
import {
  appUnderTest,
  countOf,
  labelOf,
  reload,
  setVisibility,
  sounds,
  tap,
  tapTimes,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
  visit,
} from '../support/app';
import { note, score, tempo } from '../support/musicxml';
import { at120, bothHands, chord } from '../support/pieces';
import { inOptions } from '../support/playerPage';
import { fillSignIn, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const measures = (amount) =>
  score(Array.from({ length: amount }, (_, index) => (index === 0 ? tempo(960) : '') + bothHands(note('C4'))));

const app = appUnderTest({
  env: { TEST_STORE: '1' },
  scores: {
    free: measures(12),
    vip: [measures(16), { vip: 'true' }],
    two: score([tempo(240) + note('C4'), note('D4')]),
    chord: at120([chord('C4 E4', 4), note('D4')]),
  },
});

const sheet = (page) => page.getByTestId('upgrade-sheet');
const stepOf = (page) => labelOf(page, 'lesson-step');
const openLesson = async (title, options) => {
  const page = await app.open(`/play/${app.scores[title].id}?lesson=true`, options);
  await untilPlayer(page);
  return page;
};

/** Presses Next until this step is on show, as a listening step may end by itself in between. */
async function goToStep(page, number) {
  await expectSoon(() => stepOf(page)).toMatch(/^Step 2 of/);
  for (let step = 2; step < number; step++) {
    await tap(page, 'lesson-next');
    if (step % 4 === 0) await expectSoon(() => stepOf(page)).toMatch(`Step ${++step + 1} of`);
  }
  await expectSoon(() => stepOf(page)).toMatch(`Step ${number} of`);
}

/** Uses up the guest's play-along on other pieces, so that Play opens the Upgrade sheet. */
async function useUpTheDay(page, titles) {
  for (const title of titles) {
    await visit(page, `/play/${app.scores[title].id}`);
    await untilPlayer(page);
    await tap(page, 'play-along', 'play-pause');
    await untilLabel(page, 'play-pause', 'Pause');
  }
}

async function signInOnSheet(page, email = newEmail()) {
  await tap(page, 'buy');
  await fillSignIn(page, app.server, email);
}

async function expectSilence(page) {
  const before = (await sounds(page)).length;
  await page.waitForTimeout(LISTEN_DELAY_MS + 600);
  expect([(await sounds(page)).length, await labelOf(page, 'play-pause')]).toEqual([before, 'Play']);
}

/** Plays the lit keys until a sheet ends the lesson. */
async function finishLesson(page) {
  const litKeys = page.locator('[data-testid^="key-"][aria-label$="hand"]');
  while ((await countOf(page, /^(lesson-end|upgrade-sheet)$/)) === 0) {
    const ids = await litKeys.evaluateAll((keys) => keys.map((key) => key.dataset.testid));
    for (const id of ids) await page.getByTestId(id).tap({ force: true });
    await page.waitForTimeout(50);
  }
}

test('signing in on the Upgrade sheet at step 8 of a lesson moves nothing', async () => {
  const page = await openLesson('free');
  await goToStep(page, 8);
  await useUpTheDay(page, ['vip', 'two', 'chord']);
  await visit(page, `/play/${app.scores.free.id}?lesson=true`);
  await untilPlayer(page);
  await tap(page, 'tempo-down', 'play-pause');
  await signInOnSheet(page);
  await expectSilence(page);
  expect([await stepOf(page), await textOf(page, 'tempo')]).toEqual([
    'Step 8 of 13: Hands together',
    expect.stringMatching(/^55%/),
  ]);

  await reload(page);
  await expectSoon(() => stepOf(page)).toBe('Step 8 of 13: Hands together');
});

test("signing in keeps the plain Player's place, tempo and hand, and that a piece was learnt", async () => {
  const page = await openLesson('two');
  await finishLesson(page);
  await useUpTheDay(page, ['vip', 'chord']);
  await visit(page, `/play/${app.scores.free.id}`);
  await untilPlayer(page);
  await tap(page, 'measure-3', 'tempo-down', 'hand-left', 'play-along', 'play-pause');
  const email = newEmail();
  await signInOnSheet(page, email);
  await tap(page, 'upgrade-done');
  const setupOn = async (tab) => [
    await labelOf(tab, 'current-measure'),
    (await textOf(tab, 'tempo')).split('\n')[0],
    await tab.getByTestId('hand-left').getAttribute('aria-checked'),
  ];
  expect(await setupOn(page)).toEqual(['Measure 3', '95%', 'true']);
  expect(await page.getByTestId('play-along').getAttribute('aria-checked')).toBe('true');

  await reload(page);
  await expectSoon(() => setupOn(page)).toEqual(['Measure 3', '95%', 'true']);
  await visit(page, `/score/${app.scores.two.id}`);
  await expectSoon(() => textOf(page, 'learn-piece')).toMatch(/again/i);
});

test("buying VIP during a preview's lesson keeps the steps that were done", async () => {
  const page = await openLesson('vip');
  await goToStep(page, 7);
  expect(await stepOf(page)).toBe('Step 7 of 9: Left hand');
  await useUpTheDay(page, ['free', 'two', 'chord']);
  await visit(page, `/play/${app.scores.vip.id}?lesson=true`);
  await untilPlayer(page);
  await tap(page, 'play-pause');
  await signInOnSheet(page);
  await tap(page, 'buy');
  await sheet(page).getByTestId('member-badge').waitFor();
  await expectSoon(() => stepOf(page)).toBe('Step 7 of 17: Left hand');

  await reload(page);
  await expectSoon(() => stepOf(page)).toBe('Step 7 of 17: Left hand');
});

test("after a learnt preview, the whole piece's lesson goes on from there, and not behind the sheet", async () => {
  const page = await openLesson('vip', { prepare: startSignedIn(await signIn(app.server)) });
  await goToStep(page, 8);
  await tap(page, 'lesson-next');
  await finishLesson(page);
  await tap(page, 'buy');
  await expectSoon(() => stepOf(page)).toBe('Step 9 of 17: Listen');
  await expectSilence(page);
});

test('what another device syncs moves no open lesson, and is not overwritten by it', async () => {
  const user = await signIn(app.server);
  const first = await openLesson('free', { prepare: startSignedIn(user) });
  await goToStep(first, 2);
  const second = await openLesson('free', { prepare: startSignedIn(user) });
  await goToStep(second, 7);
  const syncsStep7 = async (reply) => reply.url().endsWith('/sync') && (await reply.text()).includes('"step":6,"of"');
  let hasSynced = false;
  first.on('response', (reply) =>
    syncsStep7(reply).then(
      (is) => (hasSynced ||= is),
      () => undefined,
    ),
  );
  await expectSoon(async () => {
    for (const state of ['hidden', 'visible']) await setVisibility(first, state);
    return hasSynced;
  }).toBe(true);
  await untilIdle(first);
  expect(await stepOf(first)).toMatch(/^Step 2 of/);

  await tap(first, 'lesson-next');
  await expectSoon(() => stepOf(first)).toMatch(/^Step 3 of/);
  await reload(first);
  await expectSoon(() => stepOf(first)).toMatch(/^Step 7 of/);
});

test('a weak measure stays through listening and a restart, until it is mended or cleared', async () => {
  const page = await app.openPlayer('two');
  const weak = () => countOf(page, 'weak-measure');
  await tap(page, 'play-along', 'key-64', 'key-60');
  await untilLabel(page, 'current-measure', 'Measure 2');
  await tap(page, 'key-64', 'play-along');
  await expectSoon(weak).toBe(2);
  await untilLabel(page, 'play-pause', 'Play');
  await reload(page);
  await untilPlayer(page);
  await expectSoon(weak).toBe(2);

  await tap(page, 'play-along', 'key-60');
  await expectSoon(weak).toBe(1);
  await reload(page);
  await untilPlayer(page);
  await expectSoon(weak).toBe(1);
  await inOptions(page, 'clear-weak');
  await reload(page);
  await untilPlayer(page);
  expect(await weak()).toBe(0);
});

test('keys of a chord that come too far apart bring a hint', async () => {
  const page = await app.openPlayer('chord');
  await tap(page, 'play-along', 'key-60');
  await page.waitForTimeout(2000);
  await tap(page, 'key-64');
  await page.getByText('Play them together').waitFor();
  await tap(page, 'key-60', 'key-64');
  await page.getByText('Play them together').waitFor({ state: 'detached' });
});

test('a double tap on Play plays, and one on Pause pauses', async () => {
  const page = await app.openPlayer('chord');
  await tapTimes(page, 'tempo-down', 12);
  for (const label of ['Pause', 'Play']) {
    await page.getByTestId('play-pause').dblclick();
    await page.waitForTimeout(600);
    expect(await labelOf(page, 'play-pause')).toBe(label);
  }
});
