import { ACCOUNT_LIMITS, MAX_SCORE_BYTES } from '../../src/constants/userScoreLimits';
import { MAX_SERVER_FAILURES } from '../../src/constants/userScores';
import { newEmail, signIn } from '../support/accounts';
import { appUnderTest, reload, tap, untilPlayer } from '../support/app';
import { afterDoubleTapTime, button, doubleTap, openSegment, untilDownloaded } from '../support/libraryPage';
import { addFiles, chooseFiles, dropFiles, openOwn, ownTitles, storedIn } from '../support/ownScoresPage';
import { plainScore } from '../support/plainScore';
import { fillSignIn, signInOnPage, startSignedIn } from '../support/signInScreen';
import { blockPdf, blockPhoto, newOwner, ownerOn } from '../support/userScores';
import { expectSoon } from '../support/wait';

const app = appUnderTest();
const isUpload = (request) => request.method() === 'POST' && request.url().endsWith('/my-scores');
const onUpload = (page, handle) =>
  page.route('**/my-scores', (route) => (isUpload(route.request()) ? handle(route) : route.fallback()));
const pending = (page, text) => page.getByTestId('pending-score').filter({ hasText: text });

async function openLibrary() {
  const owner = await newOwner(app.server);
  const page = await app.open('/library', { prepare: startSignedIn(owner) });
  const posts = [];
  page.on('request', (request) => isUpload(request) && posts.push(request));
  return { owner, page, posts };
}

test('a PDF, MusicXML and three photos chosen at once become three scores, which then open with no server', async () => {
  const { owner, page } = await openLibrary();
  const photos = {
    'page 10.jpg': await blockPhoto(3),
    'page 1.jpg': await blockPhoto(1),
    'page 2.jpg': await blockPhoto(2),
  };
  await addFiles(page, { ...photos, 'Étude.pdf': await blockPdf(3), 'tune.musicxml': plainScore() });
  await expectSoon(() => ownTitles(page)).toHaveLength(3);
  await page.getByText('3 of 20 scores · 1 MB of 200 MB').waitFor();
  const { items } = await owner.list();
  expect(items.map(({ originals }) => originals.map(({ name }) => name))).toEqual([
    ['page 1.jpg', 'page 2.jpg', 'page 10.jpg'],
    ['tune.musicxml'],
    ['Étude.pdf'],
  ]);

  await openSegment(page, 'Downloads');
  await page.getByText(/^3 scores ·/).waitFor();
  expect(await storedIn(page, 'uploads')).toBe('');
  await page.route(/\/(my-scores|scores|score-lookup|sync)\b/, (route) => route.abort());
  await reload(page);
  await openSegment(page, 'My scores');
  await openOwn(page, 'Étude');
  await expectSoon(() => page.getByAltText('The first page').evaluate((image) => image.naturalWidth)).toBeGreaterThan(
    0,
  );
  await page.goBack();
  await openOwn(page, items[1].title);
  await page.getByTestId('learn-piece').waitFor();
  await tap(page, 'open-player');
  await untilPlayer(page);
});

test('a guest is asked to sign in, and the dropped file goes on although the app was closed halfway', async () => {
  const email = newEmail();
  const page = await app.open('/learn');
  await page.getByLabel('Library', { exact: true }).waitFor();
  await dropFiles(page, { 'Exam.pdf': await blockPdf(2) });
  await page.getByTestId('sign-in-sheet').getByRole('button', { name: 'Cancel' }).click();
  await pending(page, 'Waiting for you to sign in').waitFor();
  await expectSoon(() => storedIn(page, 'uploads')).toContain('Exam.pdf');

  await reload(page);
  await fillSignIn(page, app.server, email);
  await expectSoon(() => ownTitles(page)).toEqual(['Exam']);
  expect((await ownerOn(app.server, await signIn(app.server, email)).list()).items).toHaveLength(1);
});

test('a file chosen twice with no network, and sent after a restart with its answer lost, is added once', async () => {
  const { owner, page, posts } = await openLibrary();
  const files = { 'Once.pdf': await blockPdf(2) };
  await page.route('**/my-scores', (route) => route.abort());
  await doubleTap(page, page.getByTestId('add-score'));
  await chooseFiles(page, files, 'add-files');
  await addFiles(page, files);
  await pending(page, 'Waiting for a connection').waitFor();
  expect(await page.getByTestId('pending-score').count()).toBe(1);

  await page.unroute('**/my-scores');
  await onUpload(page, async (route) => {
    // Playwright does not pass a form's files on, so the test sends them as the app did.
    const [, uploadId] = /"id":"(.+?)"/.exec(await storedIn(page, 'uploads'));
    await owner.send(files, { uploadId });
    await route.abort();
  });
  await reload(page);
  await openSegment(page, 'My scores');
  await expectSoon(() => ownTitles(page)).toEqual(['Once']);
  await expectSoon(() => storedIn(page, 'uploads')).toBe('');
  expect(posts).toHaveLength(1);
  await openOwn(page, 'Once');
  await untilDownloaded(page);
  await page.goBack();

  await page.unroute('**/my-scores');
  await addFiles(page, files);
  await pending(page, 'You have added this file before.').waitFor();
  expect((await owner.list()).items).toHaveLength(1);
  await button(page, 'Add it again').click();
  await expectSoon(() => ownTitles(page)).toEqual(['Once', 'Once']);
});

test('each refusal names its cause, holds up no other file, and what can be told here is never sent', async () => {
  const { page, posts } = await openLibrary();
  const good = await blockPdf(1);
  await addFiles(page, { 'cut.pdf': good.subarray(0, 60), 'song.MID': 'MThd', 'empty.pdf': '', 'Good.pdf': good });
  await expectSoon(() => ownTitles(page)).toEqual(['Good']);
  expect(await pending(page, 'cut.pdf').innerText()).toMatch(/damaged/i);
  expect(await pending(page, 'song.MID').innerText()).toMatch(/MuseScore.*Export/);
  expect(await pending(page, 'empty.pdf').innerText()).toMatch(/is empty/);

  await page.evaluate((bytes) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(bytes)], 'huge.pdf'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, MAX_SCORE_BYTES + 1);
  await pending(page, 'A score may have up to 100 MB').waitFor();
  expect(posts).toHaveLength(2);
  await button(page, 'Remove cut.pdf').click();
  await expectSoon(() => storedIn(page, 'uploads')).toBe('');
});

test('a full account is told so before anything is sent, and the file goes in once there is room', async () => {
  const { owner, page, posts } = await openLibrary();
  const photo = await blockPhoto(1);
  for (let at = 0; at < ACCOUNT_LIMITS.free.scores; at++) await owner.send({ [`${at}.jpg`]: photo });
  await addFiles(page, { 'Extra.pdf': await blockPdf(1) });
  await pending(page, 'Delete one, then tap Retry.').waitFor();
  await button(page, 'More room with VIP').waitFor();
  expect(posts).toHaveLength(0);

  await owner.call('DELETE', `/my-scores/${(await owner.list()).items[0].id}`);
  await button(page, 'Retry').click();
  await expectSoon(() => ownTitles(page)).toContain('Extra');
});

test('pages from the camera gather into one score, and are not thrown away without a question', async () => {
  const { owner, page } = await openLibrary();
  await tap(page, 'add-score');
  for (const number of [1, 2, 3]) await chooseFiles(page, { 'image.jpg': await blockPhoto(number) }, 'add-camera');
  await page.getByText('3 pages photographed').waitFor();
  await button(page, 'Remove page 2').click();
  await page.getByTestId('score-title').fill('  Lesson  sheet ');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await afterDoubleTapTime(page);
  await doubleTap(page, page.getByTestId('add-photographed'));
  await openSegment(page, 'My scores');
  await expectSoon(() => ownTitles(page)).toEqual(['Lesson sheet']);
  const [{ originals }, ...others] = (await owner.list()).items;
  expect(others).toEqual([]);
  expect(await Promise.all(originals.map(({ url }) => owner.bytes(url)))).toEqual([
    await blockPhoto(1),
    await blockPhoto(3),
  ]);
});

test('pages from the camera that pass the limit together are kept until one is removed', async () => {
  const { page } = await openLibrary();
  await tap(page, 'add-score');
  await chooseFiles(page, { 'image.jpg': await blockPhoto(1) }, 'add-camera');
  await afterDoubleTapTime(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'add-camera')]);
  await chooser.element().evaluate((input, bytes) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new Uint8Array(bytes)], 'image.jpg'));
    Object.assign(input, { files: transfer.files }).dispatchEvent(new Event('change'));
  }, MAX_SCORE_BYTES);
  await page.getByText('Remove the last page').waitFor();
  expect(await page.getByTestId('add-photographed').isDisabled()).toBe(true);
  await button(page, 'Remove page 2').click();
  await afterDoubleTapTime(page);
  await tap(page, 'add-photographed');
  await expectSoon(() => ownTitles(page)).toEqual(['Photographed pages']);
});

test('a file on its way when its user signs out is neither shown to the next user nor sent as theirs', async () => {
  const { owner, page } = await openLibrary();
  const next = newEmail();
  const { email } = (await owner.call('GET', '/me')).body;
  await onUpload(page, () => undefined);
  await addFiles(page, { 'Secret.pdf': await blockPdf(1) });
  await pending(page, 'Sending').waitFor();
  await page.getByLabel('Me', { exact: true }).click();
  await tap(page, 'sign-out');
  await page.unroute('**/my-scores');
  await signInOnPage(page, app.server, next);
  await openSegment(page, 'My scores');
  await page.getByText('Bring your own music').waitFor();

  await page.getByLabel('Me', { exact: true }).click();
  await tap(page, 'sign-out');
  await signInOnPage(page, app.server, email);
  await openSegment(page, 'My scores');
  await expectSoon(() => ownTitles(page)).toEqual(['Secret']);
  expect((await ownerOn(app.server, await signIn(app.server, next)).list()).items).toEqual([]);
});

test('a file on which the server keeps failing stops being sent, and goes in on Retry', async () => {
  const { page, posts } = await openLibrary();
  await onUpload(page, (route) => route.fulfill({ status: 500 }));
  await addFiles(page, { 'Later.pdf': await blockPdf(1) });
  await pending(page, "The server couldn't take this file.").waitFor();
  expect(posts).toHaveLength(MAX_SERVER_FAILURES);
  await page.unroute('**/my-scores');
  await button(page, 'Retry').click();
  await expectSoon(() => ownTitles(page)).toEqual(['Later']);
});
