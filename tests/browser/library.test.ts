import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { grantVip, newEmail, signIn } from '../support/accounts';
import { appUnderTest, reload, setVisibility, tap, untilLabel, untilPlayer, visit } from '../support/app';
import { correct, published, withdraw } from '../support/catalogue';
import { MELODY_OVER_BASS } from '../support/pieces';
import { plainScore } from '../support/plainScore';
import { signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon, until } from '../support/wait';

const app = appUnderTest({ scores: { Air: plainScore({ measures: 12 }), Bourrée: MELODY_OVER_BASS } });

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const pieces = (page) => button(page, /Difficulty \d of 5/);
const titles = async (page) => (await pieces(page).allInnerTexts()).map((text) => /[A-Z].*/.exec(text)[0]);
const segment = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const toLibrary = (page) => page.getByLabel('Library', { exact: true }).click();
const synced = (page) => untilLabel(page, 'sync-status', 'Synced. Sync now');
const detail = (title) => `/score/${app.scores[title].id}`;
const itemsAt = async (user, path) => (await user.call('GET', path)).body.items;

async function newTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(app.server.origin + path);
  return tab;
}

async function favourite(page) {
  await tap(page, 'favourite');
  await page.getByRole('checkbox', { name: 'Favourite', checked: true }).waitFor();
  await button(page, 'Back').click();
}

async function name(page, text) {
  await page.getByTestId('collection-name').fill(text);
  await tap(page, 'collection-save');
}

async function openSignedIn(path) {
  const user = await signIn(app.server);
  return [await app.open(path, { prepare: startSignedIn(user) }), user];
}

test('acceptance check 2: a favourite is listed, also after a restart, and on another device', async () => {
  const [page, user] = await openSignedIn(detail('Air'));
  await favourite(page);
  await toLibrary(page);
  await button(page, /^Air, Test/).waitFor();
  await synced(page);
  await page.route('**/sync', (route) => route.abort());
  await reload(page);
  await button(page, /^Air, Test/).waitFor();

  const other = await app.open('/library', { prepare: startSignedIn(user) });
  await button(other, 'Remove Air from favourites').click();
  await other.getByText('No favourites yet').waitFor();
  await button(other, 'Undo').click();
  await button(other, /^Air, Test/).waitFor();
});

test('acceptance check 3: a second collection named "Recital" is rejected', async () => {
  const [page, user] = await openSignedIn('/library');
  await segment(page, 'Collections');
  for (const text of ['Recital', ' RECITAL ']) {
    await tap(page, 'new-collection');
    await name(page, text);
  }
  await page.getByRole('alert').getByText('Name already exists').waitFor();
  await button(page, 'Cancel').click();
  await synced(page);
  await expectSoon(() => itemsAt(user, '/collections')).toMatchObject([{ name: 'Recital' }]);
});

test('a guest fills, reorders, renames and deletes a collection', async () => {
  const page = await app.open(detail('Air'));
  await tap(page, 'add-to-collection');
  await name(page, '<b>Exam</b>');
  await page.getByRole('checkbox', { name: '<b>Exam</b>', checked: true }).waitFor();
  await visit(page, detail('Bourrée'));
  await tap(page, 'add-to-collection');
  await page.getByRole('checkbox', { name: '<b>Exam</b>' }).click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await toLibrary(page);
  await segment(page, 'Collections');
  await button(page, '<b>Exam</b>, 2 pieces').click();

  await button(page, 'Reorder').click();
  await button(page, 'Move Bourrée up').click();
  await button(page, 'Rename collection').click();
  await name(page, 'Grade 1');
  await page.getByRole('heading', { name: 'Grade 1' }).waitFor();
  await reload(page);
  await button(page, 'Remove Air from this collection').waitFor();
  await expectSoon(() => titles(page)).toEqual(['Bourrée', 'Air']);
  await button(page, 'Remove Air from this collection').click();
  await page.getByText(/^1 piece ·/).waitFor();
  await button(page, 'Delete collection').click();
  await tap(page, 'collection-delete');
  await toLibrary(page);
  await segment(page, 'Collections');
  await page.getByText('No collections yet').waitFor();
  await button(page, 'Discover pieces').click();
  await page.getByRole('heading', { name: 'Discover' }).waitFor();
});

test("a guest's lists merge at sign-in, with a word on a name in use, and leave with the account", async () => {
  const user = await signIn(app.server);
  await user.call('POST', '/collections', { name: 'Recital' });
  const page = await app.open(detail('Air'));
  await tap(page, 'add-to-collection');
  await page.getByTestId('collection-name').fill('recital');
  await button(page, 'Done').click();
  await favourite(page);
  await signInOnPage(page, app.server, user.email);
  await toLibrary(page);
  await page.getByText('Both were kept. One is now “recital (2)”.').waitFor();
  await expectSoon(() => itemsAt(user, '/favorites')).toMatchObject([{ scoreId: app.scores.Air.id }]);
  await button(page, 'OK').click();
  await page.getByText('Both were kept.').waitFor({ state: 'detached' });

  await page.getByLabel('Me', { exact: true }).click();
  await tap(page, 'sign-out');
  await signInOnPage(page, app.server, newEmail());
  await toLibrary(page);
  await synced(page);
  await page.getByText('No favourites yet').waitFor();
});

test('a change made offline outlasts a 401, and is sent at the next sign-in', async () => {
  const [page, user] = await openSignedIn(detail('Air'));
  await page.getByTestId('favourite').waitFor();
  await page.context().setOffline(true);
  await favourite(page);
  await toLibrary(page);
  await untilLabel(page, 'sync-status', '1 change to sync. Sync now');
  await user.call('POST', '/auth/signout');
  await page.context().setOffline(false);
  await page.getByText('No favourites yet').waitFor();
  await signInOnPage(page, app.server, user.email);
  await toLibrary(page);
  await synced(page);
  const elsewhere = await signIn(app.server, user.email);
  await expectSoon(() => itemsAt(elsewhere, '/favorites')).toHaveLength(1);
});

test('coming back to the app brings what changed meanwhile: a favourite, a membership and a download', async () => {
  const { id } = await published(app.server, 'a.musicxml', plainScore({ title: 'Sketch', measures: 3 }));
  const [page, user] = await openSignedIn(`/score/${id}`);
  await tap(page, 'download');
  await page.getByLabel(/^Downloaded/).waitFor();
  async function whileAway(change) {
    await setVisibility(page, 'hidden');
    await change();
    await setVisibility(page, 'visible');
  }

  await whileAway(() => user.call('PUT', `/favorites/${id}`));
  await page.getByRole('checkbox', { name: 'Favourite', checked: true }).waitFor();
  await whileAway(() => correct(app.server, id, { title: 'Study' }));
  await page.getByRole('heading', { name: 'Study' }).waitFor();
  await visit(page, '/me');
  await page.getByTestId('upgrade').waitFor();
  await whileAway(() => grantVip(app.server, user.email));
  await page.getByTestId('member-badge').waitFor();
  await withdraw(app.server, id);
});

test('two tabs keep and show what either does', async () => {
  const first = await app.open('/library');
  await first.getByText('No favourites yet').waitFor();
  const second = await newTab(first, detail('Air'));
  await favourite(second);
  await button(first, /^Air, Test/).waitFor();
  await button(first, 'Remove Air from favourites').click();
  await toLibrary(second);
  await second.getByText('No favourites yet').waitFor();
});

test('History keeps a practice that was cut off by a kill, and only playing makes a piece recent', async () => {
  const page = await app.openPlayer('Bourrée');
  await visit(page, `/play/${app.scores.Air.id}`);
  await untilPlayer(page);
  await tap(page, 'hand-right', 'tempo-down', 'play-along', 'key-73');
  await page.getByTestId('miss-count').getByText('1').waitFor();
  const watcher = await newTab(page, '/library');
  await segment(watcher, 'History');
  await watcher.getByText('0 hits, 1 miss').waitFor();
  void (await page.context().newCDPSession(page)).send('Page.crash').catch(() => undefined);

  await reload(watcher);
  await segment(watcher, 'History');
  await expectSoon(() => watcher.getByTestId('session').innerText()).toMatch(
    /Today[^]*Air[^]*Played along · Right hand\sTempo\s95% · Accuracy\s0%\s0 hits, 1 miss\s+\d+:\d\d/i,
  );
  await visit(watcher, '/');
  await watcher.getByRole('heading', { name: 'Recently played' }).waitFor();
  await expectSoon(async () => [
    await button(watcher, /^Air/).count(),
    await button(watcher, /^Bourrée/).count(),
  ]).toEqual([2, 1]);
});

test('a list shows a corrected title, and marks a withdrawn score', async () => {
  const { id } = await published(app.server, 'typo.musicxml', plainScore({ title: 'Gavote', composer: 'Test' }));
  const page = await app.open(`/score/${id}`);
  await favourite(page);
  await correct(app.server, id, { title: 'Gavotte' });
  await toLibrary(page);
  await button(page, /^Gavotte/).waitFor();
  await withdraw(app.server, id);
  await reload(page);
  await button(page, /^Gavotte.*No longer available/).waitFor();
});

test('a setting follows the account, and a deleted account leaves nothing on the device', async () => {
  const [page, user] = await openSignedIn('/me');
  await page.getByRole('radio', { name: 'Wood' }).click();
  await until(async () => (await user.call('GET', '/me')).body.metronomeSound === 'wood');
  const rows = () =>
    page.evaluate(
      (name) =>
        new Promise((resolve) => {
          indexedDB.open(name).onsuccess = ({ target }) => {
            target.result.transaction('rows').objectStore('rows').count().onsuccess = (done) =>
              resolve(done.target.result);
          };
        }),
      `library:user-${user.user.id}`,
    );
  await expectSoon(rows).toBeGreaterThan(0);
  await tap(page, 'delete-account', 'confirm-delete');
  await expectSoon(rows).toBe(0);
});

test('a full disk is shown, and the change is saved once there is room', async () => {
  const page = await app.open(detail('Air'));
  await page.getByTestId('favourite').waitFor();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await favourite(page);
  await toLibrary(page);
  await page.getByText('Free some space, and keep the app open.', { exact: true }).waitFor();
  await page.evaluate(() => window.makeRoom());
  await page.getByText('Free some space, and keep the app open.', { exact: true }).waitFor({ state: 'detached' });
  await reload(page);
  await button(page, /^Air, Test/).waitFor();
});

test("Recently played comes over from 0.1.0's saved state", async () => {
  const saved = JSON.parse(readFileSync(join(__dirname, '../fixtures/saved-state-0.1.0.json'), 'utf8'));
  const page = await app.open('/', {
    async prepare(blank) {
      await blank.route('**/score-lookup', (route) => route.abort());
      await blank.addInitScript((entry) => localStorage.setItem('persist:saved', entry), saved['persist:saved']);
    },
  });
  await page.getByRole('heading', { name: 'Recently played' }).waitFor();
  await expectSoon(() => pieces(page).first().getAttribute('aria-label')).toMatch(/^Für Elise/);
});
