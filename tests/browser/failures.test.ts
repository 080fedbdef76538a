import {
  appUnderTest,
  countOf,
  labelOf,
  stopClock,
  tap,
  untilIdle,
  untilLabel,
  untilPage,
  untilSounds,
  withClock,
} from '../support/app';
import { A_SECTION_REPEAT, LONG_WITH_REPEAT } from '../support/pieces';
import { expectSoon, until } from '../support/wait';

const app = appUnderTest({ scores: { repeat: A_SECTION_REPEAT, long: LONG_WITH_REPEAT } });

const refuse = (url) => ({ prepare: (page) => page.route(url, (route) => route.abort()) });
const retry = async (page) => {
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
};

test('a missing page shows a placeholder, and Retry brings the page', async () => {
  const page = await app.openPlayer('repeat', refuse(`**${app.scores.repeat.pageImageUrls[0]}`));
  await page.getByText("This page didn't load").waitFor();
  await retry(page);
  await page.waitForFunction(() => document.querySelector('[data-testid="score-page"] img')?.naturalWidth > 0);
});

test.each([
  ['events that are no list', () => ({ events: 'damaged' })],
  ['empty tempos', ({ measures }) => ({ measures: measures.map((measure) => ({ ...measure, tempos: [] })) })],
])('%s: the score shows, with "Playback unavailable"', async (_, damage) => {
  const score = app.scores.repeat;
  const page = await app.openPlayer('repeat', {
    prepare: (blank) => blank.route('**/scores/*', (route) => route.fulfill({ json: { ...score, ...damage(score) } })),
  });
  await page.getByText('Playback unavailable').waitFor();
  await untilPage(page, 1);
  expect(await countOf(page, 'play-pause')).toBe(0);
});

test.each(['score', 'play'])('/%s/ with an unknown id says so, and leads back to Discover', async (screen) => {
  const page = await app.open(`/${screen}/00000000-0000-4000-8000-000000000000`);
  await page.getByText('Score not found').waitFor();
  await page.getByRole('button', { name: 'Browse the catalogue' }).click();
  await page.getByRole('heading', { name: 'Discover' }).waitFor();
});

test('an unreachable server gets a message, and Retry opens the score', async () => {
  const page = await app.open(`/play/${app.scores.repeat.id}`, refuse('**/scores/*'));
  await page.getByText("Can't reach the catalogue").last().waitFor();
  await retry(page);
  await untilPage(page, 1);
});

test('a request that is never answered times out', async () => {
  const page = await app.open(`/score/${app.scores.repeat.id}`, {
    prepare: (blank) => blank.route('**/scores/*', () => undefined),
  });
  await page.getByText('The catalogue is not answering').waitFor();
});

test('samples that fail to load are reported, and Retry plays', async () => {
  const page = await app.openPlayer('repeat', refuse('**/*.flac'));
  await tap(page, 'play-pause');
  await page.getByText("The piano's sound didn't load.").waitFor();
  await expectSoon(() => labelOf(page, 'play-pause')).toBe('Play');
  await retry(page);
  await untilSounds(page, 2);
  await untilLabel(page, 'play-pause', 'Pause');
});

test('a slow line serves the page on show, then the piano, then the next page, and not the tabs', async () => {
  const [shown, next] = app.scores.long.pageImageUrls;
  const asked = [];
  const [pageLetThrough, pianoLetThrough] = [Promise.withResolvers(), Promise.withResolvers()];
  const page = await app.openPlayer('long', {
    viewport: { width: 390, height: 700 },
    async prepare(blank) {
      blank.on('request', (request) => asked.push(request.url()));
      await blank.route(`**${shown}`, (route) => pageLetThrough.promise.then(() => route.continue()));
      await blank.route('**/*.flac', (route) => pianoLetThrough.promise.then(() => route.continue()));
    },
  });
  const wasAsked = () => ['.flac', next, 'category='].map((part) => asked.some((url) => url.includes(part)));
  expect(wasAsked()).toEqual([false, false, false]);

  pageLetThrough.resolve();
  await until(() => wasAsked()[0]);
  await untilIdle(page);
  expect(wasAsked()).toEqual([true, false, false]);

  pianoLetThrough.resolve();
  await expectSoon(wasAsked).toEqual([true, true, false]);
});

test('slow samples show their progress, and then the music starts by itself', async () => {
  const held = [];
  const page = await app.openPlayer('repeat', {
    prepare: (blank) => blank.route('**/*.flac', (route) => void held.push(route)),
  });
  await tap(page, 'play-pause');
  await page.getByText('Loading the piano, 0%').waitFor();
  await untilLabel(page, 'play-pause', 'Pause');
  await until(() => held.length > 0);
  await held.shift().continue();
  await page.getByText(/Loading the piano, [1-9]/).waitFor();
  await page.unrouteAll();
  await untilSounds(page, 2);
  await page.getByText(/Loading the piano/).waitFor({ state: 'detached' });
});

test('a key that cannot sound says why', async () => {
  const page = await app.openPlayer('repeat', refuse('**/*.flac'));
  await tap(page, 'key-60');
  await page.getByText("The piano's sound didn't load.").waitFor();
});

test('a page that hangs gets a spinner', async () => {
  const page = await app.openPlayer('repeat', {
    prepare: (blank) => blank.route(`**${app.scores.repeat.pageImageUrls[0]}`, () => undefined),
  });
  await page.getByTestId('score-page').getByRole('progressbar').waitFor();
});

test('a summary waits until the open sheet is closed', async () => {
  const page = await app.openPlayer('repeat', { prepare: withClock });
  await tap(page, 'hand-right', 'play-along', 'measure-5');
  // The last measure must not end before the sheet is open.
  await stopClock(page);
  await tap(page, 'key-67', 'player-options');
  await page.getByTestId('player-options-done').waitFor();
  await expectSoon(() => labelOf(page, 'play-pause')).toBe('Pause');
  await page.clock.resume();
  await untilLabel(page, 'play-pause', 'Play');
  await untilIdle(page);
  expect(await countOf(page, 'summary')).toBe(0);
  await tap(page, 'player-options-done');
  await page.getByTestId('summary').waitFor();
});
