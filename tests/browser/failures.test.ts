import { appUnderTest, labelOf, tap, untilLabel, untilPage, untilSounds } from '../support/app';
import { A_SECTION_REPEAT } from '../support/pieces';

const app = appUnderTest({ scores: { repeat: A_SECTION_REPEAT } });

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
  ['a pitch off the keyboard', ({ events }) => ({ events: [{ ...events[0], midi: 300 }] })],
  ['an event in no measure', ({ events }) => ({ events: [{ ...events[0], measure: 99 }] })],
  ['a play order past the end', () => ({ playOrder: [1, 99] })],
])('%s: the score shows, with "Playback unavailable"', async (_, damage) => {
  const score = app.scores.repeat;
  const page = await app.openPlayer('repeat', {
    prepare: (blank) => blank.route('**/scores/*', (route) => route.fulfill({ json: { ...score, ...damage(score) } })),
  });
  await page.getByText('Playback unavailable').waitFor();
  await untilPage(page, 1);
  expect(await page.getByTestId('play-pause').count()).toBe(0);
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
  expect(await labelOf(page, 'play-pause')).toBe('Play');
  await retry(page);
  await untilSounds(page, 2);
  await untilLabel(page, 'play-pause', 'Pause');
});
