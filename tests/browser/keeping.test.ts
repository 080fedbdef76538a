/** What a user has made outlasts an upgrade, a full account and a restore, and goes with a deleted account. */
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_RECORDS } from '../../src/constants/library';
import guestProfile from '../fixtures/library-0.2.0/browser-guest.json';
import memberProfile from '../fixtures/library-0.2.0/browser-member.json';
import { caller, newEmail, signIn } from '../support/accounts';
import { appUnderTest, labelOf, reload, tap, textOf, untilLabel, untilPlayer, visit } from '../support/app';
import { published } from '../support/catalogue';
import { plainScore } from '../support/plainScore';
import { HISTORY_ENTRY } from '../support/historyEntry';
import { scratchFolder, startServer } from '../support/server';
import { signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest();

/** The server that the fixtures' member had, without what they added last. It is on files, so that it can be copied. */
const [dataDir, backup] = [scratchFolder(), scratchFolder()];
let server, minuet;
beforeAll(async () => {
  cpSync(join(__dirname, '../fixtures/data-0.2.0'), dataDir, { recursive: true });
  server = await startServer({ dataDir });
  const fields = { title: 'Minuet', composer: 'Test' };
  minuet = (await published(server, 'score.musicxml', plainScore({ ...fields, measures: 12 }), fields)).id;
}, 240_000);
afterAll(async () => {
  await server.stop();
  for (const folder of [dataDir, backup]) rmSync(folder, { recursive: true });
});

const open = (path, prepare) => app.open(path, { origin: server.origin, prepare });
const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const synced = (page) => untilLabel(page, 'sync-status', 'Synced. Sync now');
const namesAt = async (call) => (await call('GET', '/collections')).body.items.map(({ name }) => name);

const withProfile = (profile) => async (page) => {
  await page.goto(`${server.origin}/scores`);
  await page.evaluate(async ({ localStorage: items, indexedDB: databases }) => {
    Object.assign(localStorage, items);
    for (const [name, rows] of Object.entries(databases)) {
      const request = indexedDB.open(name, 1);
      request.onupgradeneeded = () => {
        const store = request.result.createObjectStore('rows');
        for (const [key, text] of Object.entries(rows)) store.put(text, key);
      };
      await new Promise((resolve) => (request.onsuccess = resolve));
    }
  }, profile);
};

const countRows = (page, userId) =>
  page.evaluate(async (name) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return done((await done(indexedDB.open(name))).transaction('rows').objectStore('rows').count());
  }, `library:user-${userId}`);

async function addCollection(page, name) {
  await visit(page, `/score/${minuet}`);
  await tap(page, 'add-to-collection');
  await page.getByTestId('collection-name').fill(name);
  await tap(page, 'collection-save');
  await visit(page, '/library');
}

async function expectProgress(page) {
  await page.getByRole('heading', { name: 'Recently played' }).waitFor();
  await visit(page, '/learn/bass');
  await expectSoon(() => textOf(page, 'quiz-wait')).toBe('0 s');
  await visit(page, `/play/${minuet}`);
  await untilLabel(page, 'current-measure', 'Measure 3');
  expect(await textOf(page, 'tempo')).toMatch(/^90%/);
  await visit(page, `/score/${minuet}`);
  await tap(page, 'learn-piece');
  await untilPlayer(page);
  expect(await labelOf(page, 'lesson-step')).toMatch(/^Step 4 of 13/);
}

test("a guest's 0.2.0 profile opens whole, with its titles while the catalogue cannot be asked", async () => {
  const page = await open('/library', async (blank) => {
    await withProfile(guestProfile)(blank);
    await blank.route(/score-lookup|scores\?/, (route) => route.abort());
  });
  await button(page, 'Remove Minuet from favourites').waitFor();
  await visit(page, '/');
  await expectProgress(page);
});

test("a member's 0.2.0 profile sends all that the server lacks, and a second device goes on where it was", async () => {
  await synced(await open('/library', withProfile(memberProfile)));
  const { token } = JSON.parse(memberProfile.localStorage['account.1']);
  const call = caller(server, token);
  expect(await namesAt(call)).toEqual(['Exam', 'Recital']);
  expect((await call('GET', '/favorites')).body.items).toMatchObject([{ scoreId: minuet }]);
  await expectProgress(await open('/', startSignedIn({ token, call })));
});

test('a full account says why a change was not synced, and deleting old history lets it through', async () => {
  const user = await signIn(server);
  for (const id of ['one', 'two']) await user.call('POST', '/sessions', { ...HISTORY_ENTRY, id, scoreId: minuet });
  await server.query(`UPDATE libraries SET records = ${MAX_RECORDS} WHERE user_id = '${user.user.id}'`);
  const page = await open(`/score/${minuet}`, async (blank) => {
    await startSignedIn(user)(blank);
    await blank.addInitScript(() => (navigator.storage.persist = async () => (window.persistAsked = true)));
  });
  await tap(page, 'favourite');
  await page.waitForFunction(() => window.persistAsked);
  await visit(page, '/library');
  await page
    .getByRole('alert')
    .getByText(/^Your account is full/)
    .waitFor();
  await button(page, 'Remove Minuet from favourites').waitFor();
  await button(page, 'Review').click();
  await page.getByText(/^1 favourite: Your account is full/).waitFor();
  await tap(page, 'refused-make-room');
  await synced(page);
  expect((await user.call('GET', '/favorites')).body.items).toHaveLength(1);
  expect((await user.call('GET', '/sessions')).body.items).toHaveLength(1);
});

test('a deleted account is erased with another tab playing, and on another device whose disk is full', async () => {
  const user = await signIn(server);
  const page = await open('/me', startSignedIn(user));
  const playing = await page.context().newPage();
  await playing.goto(`${server.origin}/play/${minuet}`);
  await untilPlayer(playing);
  await tap(playing, 'play-pause');
  await expectSoon(() => countRows(page, user.user.id)).toBeGreaterThan(2);
  const other = await open('/library', startSignedIn(user));
  await synced(other);
  const devTools = await other.context().newCDPSession(other);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.origin, quotaSize: 1 });

  await tap(page, 'delete-account', 'confirm-delete');
  await page.getByTestId('sign-in').waitFor();
  await tap(playing, 'tempo-down', 'play-pause');
  await reload(playing);
  await tap(other, 'sync-status');
  for (const each of [page, other]) await expectSoon(() => countRows(each, user.user.id)).toBe(0);
});

test("after the server's folder is copied back, devices send what it lacks, also for an account that it never had", async () => {
  async function restartAfter(task) {
    const env = { PORT: new URL(server.origin).port };
    await server.stop();
    task();
    server = await startServer({ dataDir, env });
  }
  const [early, lateEmail] = [await signIn(server), newEmail()];
  await restartAfter(() => cpSync(dataDir, backup, { recursive: true }));
  const pages = [await open('/', startSignedIn(early)), await open('/')];
  await signInOnPage(pages[1], server, lateEmail);
  for (const page of pages) {
    await addCollection(page, 'Lost');
    await synced(page);
    await page.goto(`${server.origin}/scores`);
  }

  await restartAfter(() => {
    rmSync(dataDir, { recursive: true });
    cpSync(backup, dataDir, { recursive: true });
  });
  await early.call('POST', '/collections', { name: 'Since' });
  for (const page of pages) await page.goto(`${server.origin}/library`);
  await expectSoon(() => namesAt(early.call)).toEqual(['Since', 'Lost']);

  const [, late] = pages;
  await late.getByLabel(/^Kept on this device only/).waitFor();
  const stranger = newEmail();
  await signInOnPage(late, server, stranger);
  await visit(late, '/library');
  await synced(late);
  await visit(late, '/me');
  await tap(late, 'sign-out');
  await signInOnPage(late, server, lateEmail);
  const kindsOf = (email) =>
    server.query(
      `SELECT kind FROM library_records JOIN users ON users.id = user_id WHERE email = '${email}' ORDER BY kind`,
    );
  await expectSoon(() => kindsOf(lateEmail)).toEqual([{ kind: 'collection' }, { kind: 'item' }]);
  expect(await kindsOf(stranger)).toEqual([]);
}, 120_000);
