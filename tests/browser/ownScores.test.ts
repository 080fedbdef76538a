import { readFileSync } from 'node:fs';
import { COLOURS } from '../../src/constants/theme';
import { newEmail, signIn } from '../support/accounts';
import { appUnderTest, reload, rgb, setVisibility, tap, untilPlayer, visit } from '../support/app';
import {
  afterDoubleTapTime,
  button,
  doubleTap,
  openSegment,
  storedFiles,
  untilDownloaded,
} from '../support/libraryPage';
import { addFiles, openOwn, ownTitles, storedIn } from '../support/ownScoresPage';
import { plainScore } from '../support/plainScore';
import { signInOnPage, startSignedIn } from '../support/signInScreen';
import { blockPdf, newOwner } from '../support/userScores';
import { expectSoon } from '../support/wait';

const app = appUnderTest();
const toTab = (page, name) => page.getByLabel(name, { exact: true }).click();
const heading = (page, name) => page.getByRole('heading', { name });
const returnToApp = (page) => setVisibility(page, 'hidden').then(() => setVisibility(page, 'visible'));
const cutOffServer = (page) => page.route(/\/(my-scores|scores|score-lookup|sync)\b/, (route) => route.abort());

async function openBook(pageCount = 4) {
  const owner = await newOwner(app.server);
  const file = await blockPdf(pageCount);
  const { id } = await owner.add({ 'Album.pdf': file }, { title: 'Secret album' });
  const open = (path = `/score/${id}`) => app.open(path, { prepare: startSignedIn(owner) });
  return { owner, id, file, open, page: await open() };
}

async function press(page, ...names) {
  for (const name of names) await afterDoubleTapTime(page).then(() => button(page, name).click());
}

test('a new title is kept through a failed save, reaches another device, and is found there offline', async () => {
  const { page, open } = await openBook();
  const other = await open('/search');
  await tap(page, 'own-details');
  await page.getByTestId('score-title').fill(' ');
  await tap(page, 'save-details');
  await page.getByText('Type a title.').waitFor();
  await page.getByTestId('score-title').fill('Rêverie <b>Op. 12</b>');
  await page.getByTestId('score-composer').fill('Dvořák');
  await page.route('**/my-scores/*', (route) => route.abort(), { times: 1 });
  await press(page, /^Save$/);
  await page.getByText("Can't reach the server").waitFor();
  await press(page, /^Save$/);
  await heading(page, 'Rêverie <b>Op. 12</b>').waitFor();

  await returnToApp(other);
  await other.getByRole('searchbox').fill('dvorak');
  await expectSoon(() => ownTitles(other)).toHaveLength(1);
  await cutOffServer(other);
  await reload(other);
  await other.getByRole('searchbox').fill('12 reverie');
  await other.getByText('1 of your own').waitFor();
  await other.getByRole('searchbox').fill('2 reverie');
  await expectSoon(() => ownTitles(other)).toEqual([]);
});

test('pages are moved, turned, dropped and put back, and the download follows without fetching what it has', async () => {
  const { owner, id, page } = await openBook();
  const order = async () => (await owner.document(id)).pages.map(({ sourcePage, rotate = 0 }) => [sourcePage, rotate]);
  await tap(page, 'download');
  await untilDownloaded(page);
  const [untouched] = (await owner.document(id)).sourcePages;
  const fetched = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).pathname));

  await tap(page, 'own-pages');
  await press(page, 'Later', /^Rotate$/);
  await page.getByRole('radio', { name: 'Page 3' }).click();
  await doubleTap(page, button(page, /^Drop$/));
  await tap(page, 'save-pages');
  await page.getByText('3 pages').waitFor();
  await expectSoon(order).toEqual([
    [2, 0],
    [1, 90],
    [4, 0],
  ]);
  await expectSoon(() => page.getByAltText('The first page').getAttribute('src')).toMatch(/^blob:/);
  await expectSoon(
    async () => (await storedFiles(page)).filter((name) => name === 'download.json').length,
  ).toBeGreaterThan(1);
  expect(fetched).not.toContain(untouched.url);

  await tap(page, 'own-pages');
  await page.getByRole('radio', { name: 'Dropped page 3 of the file' }).click();
  await press(page, 'Put back', /^Save$/);
  await page.getByText('4 pages').waitFor();
});

test('a page range becomes a piece that is on the device, and the original comes out as it went in', async () => {
  const { owner, page, file } = await openBook();
  await tap(page, 'own-originals');
  await afterDoubleTapTime(page);
  const [saved] = await Promise.all([page.waitForEvent('download'), tap(page, 'original-file')]);
  expect([saved.suggestedFilename(), readFileSync(await saved.path())]).toEqual(['Album.pdf', file]);
  await press(page, 'Done', 'Save pages as a piece');

  await page.getByTestId('piece-from').fill('3');
  await page.getByTestId('piece-to').fill('2');
  await page.getByText('It comes before the first.').waitFor();
  await page.getByTestId('piece-to').fill('5');
  await page.getByText('Enter 1 to 4.').waitFor();
  await page.getByTestId('piece-to').fill('4');
  await page.getByTestId('score-title').fill('Finale');
  await doubleTap(page, page.getByTestId('save-piece'));
  await heading(page, 'Finale').waitFor();
  await untilDownloaded(page);
  expect((await owner.list()).items.map(({ title, pageCount }) => [title, pageCount])).toEqual([
    ['Finale', 2],
    ['Secret album', 4],
  ]);
});

test('deleting asks first, and erases the score from both devices and from their lists', async () => {
  const { owner, id, page, open } = await openBook(1);
  const other = await open();
  for (const device of [page, other]) await tap(device, 'download').then(() => untilDownloaded(device));
  await tap(page, 'favourite');
  await visit(other, '/library');
  await expectSoon(() => returnToApp(other).then(() => ownTitles(other))).toEqual(['Secret album']);

  await doubleTap(page, page.getByTestId('own-delete'));
  await press(page, 'Keep it');
  expect(await owner.listed(id)).toBeDefined();
  await press(page, 'Delete this score', 'Delete for good');
  await toTab(page, 'Library');
  expect(await owner.listed(id)).toBeUndefined();

  for (const device of [page, other]) {
    await expectSoon(() => returnToApp(device).then(() => device.getByText('No favourites yet').count())).toBe(1);
    await expectSoon(() => storedFiles(device)).toEqual([]);
    await expectSoon(async () => (await storedIn(device, 'library:cache')).includes('Secret')).toBe(false);
  }
});

test('the next user of the device sees nothing of it, even where it was open; deleting the account erases it', async () => {
  const owner = await newOwner(app.server);
  const { email } = (await owner.call('GET', '/me')).body;
  const page = await app.open('/library', { prepare: startSignedIn(owner), serviceWorkers: 'allow' });
  await addFiles(page, { 'tune.musicxml': plainScore() });
  await expectSoon(() => ownTitles(page)).toHaveLength(1);
  const [{ id, title }] = (await owner.list()).items;
  await openOwn(page, title);
  await untilDownloaded(page);
  await tap(page, 'open-player');
  await untilPlayer(page);

  const tab = await page.context().newPage();
  await tab.goto(`${app.server.origin}/`);
  await expectSoon(() => ownTitles(tab)).toEqual([title]);
  await toTab(tab, 'Me');
  await tap(tab, 'sign-out');
  await page.getByText('Score not found').last().waitFor();
  expect(await page.title()).not.toContain(title);
  expect(await page.getByText(title).count()).toBe(0);
  await signInOnPage(tab, app.server, newEmail());
  await openSegment(tab, 'My scores');
  await tab.getByText('Bring your own music').waitFor();
  await visit(tab, `/score/${id}`);
  await tab.getByText('Score not found').waitFor();
  const cached = await tab.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(opened.map((cache) => cache.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.length).toBeGreaterThan(0);
  expect(cached.filter((url) => url.includes(id))).toEqual([]);

  await page.close();
  await visit(tab, '/me');
  await tap(tab, 'sign-out');
  await signInOnPage(tab, app.server, email);
  await openSegment(tab, 'Downloads');
  await expectSoon(() => ownTitles(tab)).toEqual([title]);
  await tab.context().setOffline(true);
  await addFiles(tab, { 'Waiting.pdf': await blockPdf(1) });
  await expectSoon(() => storedIn(tab, 'uploads')).toContain('Waiting.pdf');
  await (await signIn(app.server, email)).call('DELETE', '/me');
  await tab.context().setOffline(false);
  for (const database of ['uploads', 'downloads']) await expectSoon(() => storedIn(tab, database)).toBe('');
  await expectSoon(async () => (await storedIn(tab, 'library:cache')).includes(id)).toBe(false);
});

test('Me sets the app light or dark whatever the system is, and remembers it', async () => {
  const page = await app.open('/me', { colorScheme: 'light' });
  const ink = () =>
    heading(page, 'Me')
      .first()
      .evaluate((node) => getComputedStyle(node).color);
  await tap(page, 'appearance-dark');
  await reload(page);
  expect(await ink()).toBe(rgb(COLOURS.dark.ink));
  await expectSoon(() => page.evaluate(() => getComputedStyle(document.body).backgroundColor)).toBe(
    rgb(COLOURS.dark.ground),
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await tap(page, 'appearance-light');
  await expectSoon(ink).toBe(rgb(COLOURS.light.ink));
  await tap(page, 'appearance-system');
  await expectSoon(ink).toBe(rgb(COLOURS.dark.ink));
});
