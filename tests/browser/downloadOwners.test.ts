import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import savedBy020 from '../fixtures/saved-state-0.2.0/storage.json';
import { newEmail, signIn } from '../support/accounts';
import { appUnderTest, labelOf, reload, tap, untilIdle, untilPlayer, visit } from '../support/app';
import { button, download, openSegment, storedFiles, titles } from '../support/libraryPage';
import { plainScore } from '../support/plainScore';
import { fillSignIn, signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({
  env: { TEST_STORE: '1' },
  scores: {
    Air: plainScore(),
    Bourrée: plainScore({ measures: 5 }),
    Rhapsody: [plainScore({ measures: 12 }), { vip: 'true' }],
  },
});

const toTab = (page, name) => page.getByLabel(name, { exact: true }).click();
const cutOffServer = (page) =>
  page.route(/\/(scores|score-lookup|sync|media|composers|sets)\b/, (route) => route.abort());

async function signOut(page) {
  await toTab(page, 'Me');
  await tap(page, 'sign-out');
  await page.getByTestId('sign-in').waitFor();
}

async function expectDownloads(page, expected) {
  await openSegment(page, 'Downloads');
  await page.getByText(expected.length > 0 ? /^\d scores? ·/ : 'No downloads yet').waitFor();
  await expectSoon(() => titles(page)).toEqual(expected);
}

const cacheRows = (page, method) =>
  page.evaluate(async (name) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('library:cache'));
    return done(db.transaction('rows', 'readwrite').objectStore('rows')[name]());
  }, method);

test("a guest's downloads move in at sign-in, and a second user sees neither them nor the first's search", async () => {
  const first = newEmail();
  const page = await app.open('/');
  await download(page, app.scores.Air);
  await visit(page, '/search?category=classical');
  await page.getByRole('searchbox').fill('my secret');
  await signInOnPage(page, app.server, first);
  await expectDownloads(page, ['Air']);
  await toTab(page, 'Search');
  expect(await page.getByRole('searchbox').inputValue()).toBe('my secret');

  await signOut(page);
  await signInOnPage(page, app.server, newEmail());
  await toTab(page, 'Search');
  expect(await page.getByRole('searchbox').inputValue()).toBe('');
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(0);
  await toTab(page, 'Library');
  await page.getByText('No favourites yet').waitFor();
  await expectDownloads(page, []);

  await download(page, app.scores.Air);
  await visit(page, '/library');
  await expectDownloads(page, ['Air']);
  await button(page, 'Delete the download of Air').click();
  await page.getByText('No downloads yet').waitFor();
  await signOut(page);
  await reload(page);
  await expectDownloads(page, []);
  await signInOnPage(page, app.server, first);
  await expectDownloads(page, ['Air']);
});

test('signing in leaves a download that is open in the Player as it is, and joining VIP unlocks it at once', async () => {
  const page = await app.open('/');
  await download(page, app.scores.Rhapsody);
  await tap(page, 'open-player');
  await untilPlayer(page);
  await tap(page, 'measure-8', 'play-pause');
  await page.getByTestId('buy').waitFor();
  const picture = await page.getByTestId('score-page').locator('img').first().elementHandle();
  const shown = async () => [
    await picture.evaluate((node) => node.isConnected && node.src),
    await labelOf(page, 'current-measure'),
  ];
  const before = await shown();
  expect(before[0]).toMatch(/^blob:/);

  await tap(page, 'buy');
  await fillSignIn(page, app.server, newEmail());
  await expectSoon(() => storedFiles(page)).toContain('owner.txt');
  await untilIdle(page);
  expect(await shown()).toEqual(before);

  await tap(page, 'buy', 'upgrade-continue');
  await page.getByTestId('measure-9').waitFor({ state: 'attached' });
});

test("a deleted account's downloads and lists are erased, and another's stay", async () => {
  const other = await signIn(app.server);
  const page = await app.open('/', { prepare: startSignedIn(other) });
  await download(page, app.scores.Air);
  const kept = await storedFiles(page);
  await visit(page, '/me');
  await signOut(page);
  await signInOnPage(page, app.server, newEmail());
  await download(page, app.scores.Bourrée);
  await visit(page, '/me');
  const userLists = async () =>
    (await cacheRows(page, 'getAllKeys')).filter((key) => key.startsWith('lists/downloads'));
  expect(await userLists()).toHaveLength(2);
  await tap(page, 'delete-account', 'confirm-delete');
  await expectSoon(() => storedFiles(page)).toEqual(kept);
  await expectSoon(userLists).toEqual([`lists/downloads/${other.user.id}`]);
});

test('a download is listed and opens with no server after the cache is lost', async () => {
  const page = await app.open('/');
  await download(page, app.scores.Air);
  await visit(page, '/health');
  await cacheRows(page, 'clear');
  await cutOffServer(page);
  await visit(page, '/library');
  await expectDownloads(page, ['Air']);
  await button(page, /^Air/).click();
  await tap(page, 'open-player');
  await untilPlayer(page);
});

describe("0.2.0's rows and download", () => {
  const root = join(__dirname, '../fixtures/saved-state-0.2.0/documents/downloads');
  const [folder] = readdirSync(root);
  const files = readdirSync(join(root, folder)).map((name) => [
    `${folder}/${name}`,
    [...readFileSync(join(root, folder, name))],
  ]);

  async function upgrade(prepare = undefined) {
    const page = await app.open('/me', {
      async prepare(blank) {
        await blank.goto(`${app.server.origin}/health`);
        await blank.evaluate(
          async ([entries, rows]) => {
            localStorage.setItem('persist:rows', rows);
            const opening = indexedDB.open('downloads', 1);
            opening.onupgradeneeded = () => {
              const store = opening.result.createObjectStore('files');
              for (const [path, bytes] of entries) store.put(new Blob([new Uint8Array(bytes)]), path);
            };
            await new Promise((resolve) => (opening.onsuccess = resolve));
          },
          [files, savedBy020.asyncStorage['persist:rows']],
        );
        await cutOffServer(blank);
        await prepare?.(blank);
      },
    });
    await expectDownloads(page, ['Air in C']);
    return page;
  }

  test('open whole for a guest with no server', async () => {
    const page = await upgrade();
    await visit(page, '/');
    await button(page, /^Air in C/).click();
    await tap(page, 'open-player');
    await untilPlayer(page);
    await page.waitForFunction(() => document.querySelector('[data-testid="score-page"] img')?.naturalWidth > 0);
  });

  test('go to whoever is signed in at the upgrade', async () => {
    const page = await upgrade(startSignedIn(await signIn(app.server)));
    await signOut(page);
    await reload(page);
    await expectDownloads(page, []);
    expect(await storedFiles(page)).toHaveLength(files.length + 1);
  });
});
