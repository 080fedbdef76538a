/** What devices do with a user's own scores and waiting files when the server loses them, or a tab is closed. */
import { appUnderTest, setVisibility, tap, untilPlayer, visit } from '../support/app';
import { afterDoubleTapTime, button, openSegment, storedFiles, untilDownloaded } from '../support/libraryPage';
import { addFiles, ownTitles, storedIn } from '../support/ownScoresPage';
import { plainScore } from '../support/plainScore';
import { signInOnPage, startSignedIn } from '../support/signInScreen';
import { blockPdf, newOwner } from '../support/userScores';
import { expectSoon } from '../support/wait';

const app = appUnderTest();
const returnToApp = (page) => setVisibility(page, 'hidden').then(() => setVisibility(page, 'visible'));
const lostRow = (page, title) => button(page, new RegExp(`^${title}\\b.*Only on this device`));

async function download(owner, { id }) {
  const page = await app.open(`/score/${id}`, { prepare: startSignedIn(owner) });
  await tap(page, 'download');
  await untilDownloaded(page);
  return page;
}

async function toMyScores(page) {
  await visit(page, '/library');
  await openSegment(page, 'My scores');
}

test('a score that a restore lost stays on the device, opens, says so, and goes only when it is deleted', async () => {
  const owner = await newOwner(app.server);
  const file = await blockPdf(1);
  await owner.add({ 'Elsewhere.pdf': await blockPdf(2) });
  const page = await download(owner, await owner.add({ 'Album.pdf': file }));
  const files = await storedFiles(page);
  // As a backup from before them has it.
  await app.server.query(`delete from user_scores where user_id = '${owner.user.id}'`);

  await toMyScores(page);
  await page.getByTestId('pending-score').getByText('it was not downloaded here').waitFor();
  await lostRow(page, 'Album').waitFor();
  await addFiles(page, { 'Album.pdf': file });
  await expectSoon(() => ownTitles(page)).toEqual(['Album']);
  await toMyScores(page);
  await lostRow(page, 'Album').click();
  await page.getByText('this download may be its only copy').waitFor();
  await expectSoon(() => page.getByAltText('The first page').evaluate((image) => image.naturalWidth)).toBeGreaterThan(
    0,
  );
  expect(await storedFiles(page)).toEqual(expect.arrayContaining(files));

  await tap(page, 'own-delete');
  await afterDoubleTapTime(page);
  await tap(page, 'confirm-delete-score');
  await expectSoon(() => ownTitles(page)).toEqual(['Album']);
  await expectSoon(async () => (await storedFiles(page)).filter((name) => name === 'download.json')).toHaveLength(1);
  expect(await lostRow(page, 'Album').count()).toBe(0);
});

test('so does a score of an account that a restore lost, once its user has signed in again', async () => {
  const owner = await newOwner(app.server);
  const page = await download(owner, await owner.add({ 'a.xml': plainScore({ title: 'Tune' }) }));
  await app.server.query(`delete from users where id = '${owner.user.id}'`);

  await visit(page, '/');
  await signInOnPage(page, app.server, owner.email);
  await openSegment(page, 'My scores');
  await lostRow(page, 'Tune').waitFor();
  await toMyScores(page);
  await lostRow(page, 'Tune').click();
  await page.getByText('this download may be its only copy').waitFor();
  await tap(page, 'open-player');
  await untilPlayer(page);
});

test('deleting the account erases a file that a closed tab left waiting', async () => {
  const owner = await newOwner(app.server);
  const page = await app.open('/library', { prepare: startSignedIn(owner) });
  const tab = await page.context().newPage();
  await tab.route('**/my-scores', (route) => route.abort());
  await tab.goto(page.url());
  await addFiles(tab, { 'Waiting.pdf': await blockPdf(1) });
  await expectSoon(() => storedIn(tab, 'uploads')).toContain('Waiting.pdf');
  await tab.close();

  await owner.call('DELETE', '/me');
  await returnToApp(page);
  await expectSoon(() => storedIn(page, 'uploads')).toBe('');
});
