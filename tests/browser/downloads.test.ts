import { signIn } from '../support/accounts';
import { appUnderTest, reload, tap, visit } from '../support/app';
import { correct, published, withdraw } from '../support/catalogue';
import { afterDoubleTapTime, storedFiles, untilDownloaded } from '../support/libraryPage';
import { plainScore } from '../support/plainScore';
import { startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({ scores: { Short: plainScore(), Longer: plainScore({ measures: 6 }) } });

const openShort = (options) => app.open(`/score/${app.scores.Short.id}`, options);

async function openDownloads(page) {
  await visit(page, '/library');
  await page.getByText('Downloads', { exact: true }).click();
}

test('a download holds both layouts and the cover, is listed with its size, and can be deleted', async () => {
  const page = await openShort();
  await tap(page, 'download');
  await untilDownloaded(page);
  expect(await storedFiles(page)).toEqual([
    'cover.webp',
    'download.json',
    'page-1.webp',
    'page.json',
    'phone-1.webp',
    'phone.json',
  ]);

  await openDownloads(page);
  await page.getByText(/^1 score · \d+ kB$/).waitFor();
  await page.getByRole('button', { name: 'Delete the download of Short' }).click();
  await page.getByText(/^1 score/).waitFor({ state: 'detached' });
  await expectSoon(() => storedFiles(page)).toEqual([]);
});

test('a whole collection downloads in one tap', async () => {
  const user = await signIn(app.server);
  const { id } = (await user.call('POST', '/collections', { name: 'Recital' })).body;
  for (const score of Object.values(app.scores)) await user.call('PUT', `/collections/${id}/items/${score.id}`);
  const page = await app.open(`/library/${id}`, { prepare: startSignedIn(user) });
  for (const name of [/^Short,/, /^Longer,/]) await page.getByRole('button', { name }).first().waitFor();
  await tap(page, 'download-all');
  await page.getByText('All downloaded').waitFor();
  expect((await storedFiles(page)).filter((name) => name === 'download.json')).toHaveLength(2);
});

test('a cut connection leaves nothing, and Retry finishes the download', async () => {
  const page = await openShort();
  await page.route('**/media/*', (route) => route.abort());
  await tap(page, 'download');
  const banner = page.getByRole('alert').filter({ hasText: "The download didn't finish" });
  await banner.waitFor();
  await expectSoon(() => storedFiles(page)).toEqual([]);
  await page.unrouteAll();
  await banner.getByRole('button', { name: 'Retry' }).click();
  await untilDownloaded(page);
});

test('a disk that fills up half way leaves nothing, and says so', async () => {
  const page = await openShort();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let room = 3;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.name === 'files' && room-- <= 0) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, args);
    };
  });
  await tap(page, 'download');
  await page.getByText(/There is no room on this device/).waitFor();
  await expectSoon(() => storedFiles(page)).toEqual([]);
});

test('a download shows its progress, and a later tap stops it', async () => {
  const page = await openShort();
  await page.getByTestId('download').waitFor();
  await page.route(`**${app.scores.Short.pageImageUrls[0]}`, () => undefined);
  await tap(page, 'download');
  await page.getByLabel('Downloading, 67%').waitFor();
  await afterDoubleTapTime(page);
  await tap(page, 'download');
  await page.getByLabel('Download', { exact: true }).waitFor();
  await expectSoon(() => storedFiles(page)).toEqual([]);
});

test('a download opens from the device, follows a correction, and outlasts a withdrawal', async () => {
  const { id } = await published(app.server, 'a.musicxml', plainScore({ title: 'Draft', measures: 5 }));
  const page = await app.open(`/score/${id}`);
  await tap(page, 'download');
  await untilDownloaded(page);

  await correct(app.server, id, { title: 'Final', file: plainScore({ measures: 7 }) });
  await reload(page);
  await page.getByRole('heading', { name: 'Final' }).waitFor();

  await withdraw(app.server, id);
  await openDownloads(page);
  await page.getByRole('button', { name: /^Final,.*No longer available/ }).click();
  await page.getByText('7', { exact: true }).waitFor();
  expect(await storedFiles(page)).toHaveLength(6);
});
