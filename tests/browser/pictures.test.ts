import { COLOURS } from '../../src/constants/theme';
import {
  appUnderTest,
  countOf,
  LANDSCAPE,
  PORTRAIT,
  reload,
  sounds,
  tap,
  textOf,
  touchscreen,
  untilIdle,
  untilSounds,
  visit,
} from '../support/app';
import { afterDoubleTapTime, button } from '../support/libraryPage';
import { partsOnShow, pedal, TABLET, untilPainted } from '../support/picturePage';
import { inOptions } from '../support/playerPage';
import { musicScan, SYSTEMS_A_PAGE } from '../support/sheetMusic';
import { startSignedIn } from '../support/signInScreen';
import { newOwner } from '../support/userScores';
import { expectSoon, until } from '../support/wait';

const app = appUnderTest();

let scan;
beforeAll(async () => void (scan = await musicScan(3)));

/** Each test has a user of its own, as places and bookmarks sync. */
async function addScan() {
  const owner = await newOwner(app.server);
  const { id } = await owner.add({ 'scan.pdf': scan }, { title: 'Exam piece' });
  async function open(options = {}) {
    const page = await app.open(`/play/${id}`, { prepare: startSignedIn(owner), ...options });
    await untilPainted(page);
    await untilIdle(page);
    return page;
  }
  return { owner, id, open };
}

async function resize(page, size) {
  await page.setViewportSize(size);
  await untilIdle(page);
}

async function dragMouse(page, fromX, toX) {
  await page.mouse.move(fromX, 500);
  await page.mouse.down();
  await page.mouse.move(toX, 500, { steps: 8 });
  await page.mouse.up();
  await untilIdle(page);
}

async function addJump(page, from, to, turnsBetween) {
  await tap(page, 'player-options', 'add-jump');
  await afterDoubleTapTime(page);
  await button(page, from).click();
  await page.getByText('Now tap the line that it leads to').waitFor();
  for (const key of turnsBetween) await page.keyboard.press(key);
  await afterDoubleTapTime(page);
  await button(page, to).click();
}

test('a phone shows lines at full width and a tablet whole pages, with nothing that needs notes', async () => {
  const page = await (await addScan()).open();
  const lines = await partsOnShow(page);
  expect(lines.length).toBeGreaterThanOrEqual(SYSTEMS_A_PAGE);
  for (const { width, height } of lines) expect([width > 375, height < 150]).toEqual([true, true]);
  for (const id of ['play-pause', 'loop', 'play-along', 'key-60']) expect(await countOf(page, id)).toBe(0);

  await resize(page, TABLET);
  expect(await partsOnShow(page)).toHaveLength(SYSTEMS_A_PAGE);
  expect([await pedal(page), await pedal(page), await pedal(page)]).toEqual(['p. 2/3', 'p. 3/3', 'p. 3/3']);
  await tap(page, 'turn-back');
  expect(await textOf(page, 'page-number')).toBe('p. 2/3');
  await (await touchscreen(page)).drag({ x: 200, y: 500 }, { x: 500, y: 500 });
  await expectSoon(() => textOf(page, 'page-number')).toBe('p. 1/3');
  await dragMouse(page, 780, 620);
  expect(await textOf(page, 'page-number')).toBe('p. 2/3');
});

test('the place holds through rotating, full screen and a restart, and the piece is in Recently played', async () => {
  const page = await (await addScan()).open({ viewport: TABLET });
  await pedal(page);
  await resize(page, LANDSCAPE);
  await resize(page, TABLET);
  await tap(page, 'full-screen');
  expect([await textOf(page, 'page-number'), await countOf(page, 'metronome')]).toEqual(['p. 2/3', 0]);
  await reload(page);
  await expectSoon(() => textOf(page, 'page-number')).toBe('p. 2/3');
  await visit(page, '/');
  await button(page, /^Exam piece/).waitFor();
});

test('a book opens on its first page while the server works on the rest, and grows', async () => {
  const { owner, id, open } = await addScan();
  const [whole, list] = [await owner.document(id), await owner.list()];
  const working = { status: 'working', revision: 'working', progress: { done: 1, total: 3 } };
  const systems = whole.systems.filter(({ page }) => page === 1);
  const firstPage = { pages: whole.pages.slice(0, 1), pageImageUrls: whole.pageImageUrls.slice(0, 1), systems };
  async function prepare(page) {
    await startSignedIn(owner)(page);
    await page.route(`**/scores/${id}*`, (route) => route.fulfill({ json: { ...whole, ...working, ...firstPage } }));
    const items = [{ ...list.items[0], ...working }];
    await page.route('**/my-scores', (route) => route.fulfill({ json: { ...list, items } }));
  }
  const page = await open({ viewport: TABLET, prepare });
  await page.getByText('More pages are on their way').waitFor();
  expect(await pedal(page)).toBe('p. 1/1');
  await page.unrouteAll();
  await expectSoon(() => textOf(page, 'page-number')).toBe('p. 1/3');
  expect(await page.getByText('More pages are on their way').count()).toBe(0);
});

test('larger notes are larger, and half-page turns keep the bottom lines in place', async () => {
  const page = await (await addScan()).open({ viewport: TABLET });
  const before = await partsOnShow(page);
  await inOptions(page, 'half-turns');
  await pedal(page);
  expect(await countOf(page, 'turn-divider')).toBe(1);
  expect((await partsOnShow(page)).slice(-2)).toEqual(before.slice(-2));
  expect([await pedal(page), await countOf(page, 'turn-divider')]).toEqual(['p. 2/3', 0]);

  await resize(page, PORTRAIT);
  const [usual] = await partsOnShow(page);
  await tap(page, 'player-options');
  for (let step = 0; step < 4; step++) await button(page, 'Larger notes').click();
  const parts = await partsOnShow(page);
  for (const { pageWidth, x, width } of parts) {
    expect(pageWidth / usual.pageWidth).toBeCloseTo(2, 0);
    expect(x + width).toBeLessThanOrEqual(PORTRAIT.width);
  }
});

test('the untouched page is one tap away, in its own colours also in dark mode', async () => {
  const page = await (await addScan()).open({ viewport: TABLET, colorScheme: 'dark' });
  const filterOf = (name) => page.getByAltText(name).evaluate((image) => getComputedStyle(image).filter);
  expect(await filterOf('Page 1 of 3')).not.toBe('none');
  expect(await page.locator('feFlood').first().getAttribute('flood-color')).toBe(COLOURS.dark.ink);

  await tap(page, 'original');
  expect(await filterOf('Page 1 of the original')).toBe('none');
  await pedal(page);
  const original = page.getByAltText('Page 2 of the original');
  const { width } = await original.boundingBox();
  await button(page, 'Zoom in or out').click();
  await expectSoon(async () => Math.round((2 * (await original.boundingBox()).width) / width)).toBe(5);
  const { x } = await original.boundingBox();
  await dragMouse(page, 400, 500);
  expect((await original.boundingBox()).x - x).toBeGreaterThan(50);
  expect((await original.boundingBox()).width).toBeGreaterThan(2 * width);
  await tap(page, 'original');
  await page.getByAltText('Page 2 of 3').waitFor();
});

test('the metronome ticks at the tempo that is kept for the piece', async () => {
  const page = await (await addScan()).open();
  await tap(page, 'player-options');
  await page.getByTestId('tempo-bpm').fill('200');
  await tap(page, 'player-options-done');
  await reload(page);
  await tap(page, 'metronome');
  await untilSounds(page, 8, true);
  const times = (await sounds(page)).map(({ at }) => at);
  expect(Math.min(...times.slice(1).map((time, at) => time - times[at]))).toBeCloseTo(300, 0);
});

test('turning follows a jump, and bookmarks and jumps reach a second device and outlast an edit of the pages', async () => {
  const { owner, id, open } = await addScan();
  const page = await open({ viewport: TABLET });
  await pedal(page);
  await tap(page, 'bookmarks');
  await page.getByTestId('bookmark-name').fill('Trio <b>');
  await tap(page, 'add-bookmark', 'bookmarks-done');
  await addJump(page, 'Page 2, line 4', 'Page 1, line 2', ['PageUp']);
  expect([await pedal(page), await pedal(page)]).toEqual(['p. 2/3', 'p. 1/3']);
  expect(await countOf(page, 'landing')).toBe(1);
  await reload(page);
  await untilPainted(page);
  await untilIdle(page);
  expect([await pedal(page), await pedal(page)]).toEqual(['p. 2/3', 'p. 3/3']);

  const kinds = async () =>
    (await owner.call('POST', '/sync', { since: 0, sentAt: Date.now(), changes: [] })).body.records.map(
      ({ kind }) => kind,
    );
  await until(async () => (await kinds()).includes('jump'));
  const pages = [{ sourcePage: 1 }, { sourcePage: 3 }, { sourcePage: 2, rotate: 180 }];
  expect((await owner.call('PATCH', `/my-scores/${id}`, { pages })).status).toBe(200);
  await owner.settled(id);

  const second = await open({ viewport: TABLET });
  await tap(second, 'player-options');
  await expectSoon(() => textOf(second, 'jump')).toBe('1. Page 3, line 2 to page 1, line 2');
  await tap(second, 'player-options-done', 'restart', 'bookmarks');
  await afterDoubleTapTime(second);
  expect(await textOf(second, 'bookmark')).toBe('Trio <b>\nPage 3, line 5');
  await tap(second, 'bookmark');
  expect([await textOf(second, 'page-number'), await countOf(second, 'bookmark-marker')]).toEqual(['p. 3/3', 1]);
});
