import { DAY_MS } from '../../src/constants/membership';
import { askAsStrangers, grantVip, newEmail, outboxCode, signIn } from '../support/accounts';
import {
  appUnderTest,
  countOf,
  reload,
  setVisibility,
  tap,
  textOf,
  untilLabel,
  untilPlayer,
  untilSounds,
  visit,
} from '../support/app';
import { plainScore } from '../support/plainScore';
import { fillSignIn, signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({ scores: { Air: plainScore({ measures: 40 }) } });

const ERASED = 'This account was deleted, so its library and downloads were erased';
const statusOf = async (user) => (await user.call('GET', '/me')).status;
const untilGuest = (page) => page.getByText('Playing as a guest').waitFor();

async function openSignedIn(path, user) {
  const page = await app.open(path, { prepare: startSignedIn(user) });
  if (path === '/me') await page.getByTestId('account-email').waitFor();
  return page;
}

async function newTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(app.server.origin + path);
  return tab;
}

/** Stands for the user's return to the app, which makes it ask the server. */
async function comeBack(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** The name and content of each IndexedDB database that has any, and local storage, as one text. */
const allThatIsStored = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, rows] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        if (rows.length > 0) found.push([name, keys, rows]);
      }
      database.close();
    }
    return JSON.stringify(found);
  });
const tracesOf = async (page, { user, email, token }) => {
  const stored = await allThatIsStored(page);
  return [user.id, email, token, 'Secret recital'].filter((text) => stored.includes(text));
};

async function annWithCollection() {
  const ann = await signIn(app.server);
  await ann.call('POST', '/collections', { name: 'Secret recital' });
  return ann;
}
const untilSynced = (page) => expectSoon(() => allThatIsStored(page)).toContain('Secret recital');

test('signing out offline signs out every tab, and ends the token once there is a network', async () => {
  const ann = await signIn(app.server);
  const page = await openSignedIn('/me', ann);
  const tab = await newTab(page, '/me');
  await tab.getByTestId('account-email').waitFor();
  await page.context().setOffline(true);
  await tap(page, 'sign-out');
  await Promise.all([untilGuest(page), untilGuest(tab)]);
  expect(await statusOf(ann)).toBe(200);

  await page.close();
  await tab.context().setOffline(false);
  await expectSoon(() => statusOf(ann)).toBe(401);
  await expectSoon(async () => (await allThatIsStored(tab)).includes(ann.token)).toBe(false);
  await reload(tab);
  await untilGuest(tab);
});

test('signing in reaches the other tabs', async () => {
  const page = await app.open('/me');
  const tab = await newTab(page, '/me');
  await untilGuest(tab);
  const email = newEmail();
  await signInOnPage(page, app.server, email);
  await expectSoon(() => textOf(tab, 'account-email')).toBe(email);
});

test('signing out asks first if a change cannot be sent, and that change is sent at the next sign-in', async () => {
  const ann = await signIn(app.server);
  const page = await openSignedIn('/me', await signIn(app.server, ann.email));
  await page.route('**/sync', (route) => route.abort());
  await page.getByRole('radio', { name: 'Wood' }).click();
  await tap(page, 'sign-out');
  await page.getByText('1 change not sent yet').waitFor();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await tap(page, 'sign-out', 'confirm-sign-out');
  await untilGuest(page);

  await page.unrouteAll();
  await signInOnPage(page, app.server, ann.email);
  await expectSoon(() => ann.call('GET', '/me')).toMatchObject({ body: { metronomeSound: 'wood' } });
});

test('signing out just after a change sends it, and asks nothing', async () => {
  const ann = await signIn(app.server);
  const page = await openSignedIn('/me', await signIn(app.server, ann.email));
  await page.getByRole('radio', { name: 'Wood' }).click();
  await tap(page, 'sign-out');
  await untilGuest(page);
  expect((await ann.call('GET', '/me')).body.metronomeSound).toBe('wood');
});

test('Sign out everywhere needs the server, and leaves the other device its library', async () => {
  const ann = await annWithCollection();
  const tablet = await openSignedIn('/me', await signIn(app.server, ann.email));
  await untilSynced(tablet);
  const page = await openSignedIn('/me', ann);
  await page.route('**/auth/signout-all', (route) => route.abort(), { times: 1 });
  await tap(page, 'sign-out-everywhere', 'confirm-sign-out-everywhere');
  await page.getByText("Can't reach the server").waitFor();
  await tap(page, 'confirm-sign-out-everywhere');
  await untilGuest(page);

  await comeBack(tablet);
  await tablet.getByText('You were signed out').waitFor();
  await reload(tablet);
  await tablet.getByText('You were signed out').waitFor();
  expect(await allThatIsStored(tablet)).toContain('Secret recital');
});

test('deleting the account erases it from a tab that is playing and from another device, and both say why', async () => {
  const ann = await annWithCollection();
  const onTablet = await signIn(app.server, ann.email);
  const tablet = await openSignedIn('/library', onTablet);
  const playing = await openSignedIn(`/play/${app.scores.Air.id}`, ann);
  await Promise.all([untilSynced(tablet), untilSynced(playing), untilPlayer(playing)]);
  await tap(playing, 'play-pause');
  await untilSounds(playing, 3);

  const page = await newTab(playing, '/me');
  await tap(page, 'delete-account', 'confirm-delete');
  await page.getByText('Your account was deleted').waitFor();
  await playing.getByText(ERASED).waitFor();
  await visit(playing, '/library');
  await expectSoon(() => tracesOf(playing, ann)).toEqual([]);
  expect(await page.getByText(ERASED).count()).toBe(0);

  await comeBack(tablet);
  await tablet.getByText(ERASED).waitFor();
  await expectSoon(() => tracesOf(tablet, onTablet)).toEqual([]);
});

test('an account that the server has never heard of keeps its library, which the next sign-in gives back', async () => {
  const ann = await annWithCollection();
  const page = await openSignedIn('/me', ann);
  await untilSynced(page);
  // What restoring a backup from before the account leaves.
  await app.server.query(`delete from users where id = '${ann.user.id}'`);
  await comeBack(page);
  await page.getByText('You were signed out').waitFor();
  await signInOnPage(page, app.server, ann.email);
  const { call } = await signIn(app.server, ann.email);
  await expectSoon(() => call('GET', '/collections')).toMatchObject({ body: { items: [{ name: 'Secret recital' }] } });
});

test('a double tap on Delete account deletes nothing', async () => {
  const ann = await signIn(app.server);
  const page = await openSignedIn('/me', ann);
  await page.getByTestId('delete-account').dblclick({ delay: 100 });
  await page.getByRole('button', { name: 'Delete my account', disabled: false }).waitFor();
  expect(await statusOf(ann)).toBe(200);
});

test('only a member is warned of losing a membership', async () => {
  const ann = await signIn(app.server);
  const page = await openSignedIn('/me', ann);
  await tap(page, 'delete-account');
  await page.getByText('A subscription goes on').waitFor();
  expect(await page.getByText('You lose your VIP membership').count()).toBe(0);
  await grantVip(app.server, ann.email);
  await comeBack(page);
  await page.getByText('You lose your VIP membership').waitFor();
});

test.each([
  ['Signing out', ['sign-out']],
  ['Deleting the account', ['delete-account', 'confirm-delete']],
])('%s works when the storage is full', async (name, taps) => {
  const ann = await annWithCollection();
  const page = await openSignedIn('/me', ann);
  await untilSynced(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(String.fromCharCode(0x100 + key++), 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tap(page, ...taps);
  await untilGuest(page);
  await expectSoon(() => statusOf(ann)).toBe(401);
  await expectSoon(() => tracesOf(page, ann)).toEqual(
    name === 'Signing out' ? [ann.user.id, ann.email, 'Secret recital'] : [],
  );
  await reload(page);
  await untilGuest(page);
});

test('a code can be entered after the app was closed to fetch it', async () => {
  const page = await app.open('/me');
  const email = newEmail();
  await tap(page, 'sign-in');
  await page.getByLabel('Email address').fill(email);
  await tap(page, 'send-code');
  await page.getByLabel('6-digit code').waitFor();
  await reload(page);
  await page.getByText(`the code for ${email}`).waitFor();
  await tap(page, 'sign-in');
  await page.getByLabel('6-digit code').fill(outboxCode(app.server, email));
  await tap(page, 'confirm-code');
  await expectSoon(() => textOf(page, 'account-email')).toBe(email);
});

test('a space in the address is named, and a curly apostrophe and an international domain sign in', async () => {
  const page = await app.open('/me');
  await tap(page, 'sign-in');
  await page.getByLabel('Email address').fill('ann lee@example.com');
  await tap(page, 'send-code');
  await page.getByText('An address has no space in it').waitFor();
  await page.getByLabel('Email address').fill('O’Neill@BÜCHER.example');
  await tap(page, 'send-code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(outboxCode(app.server, "o'neill@xn--bcher-kva.example"));
  await tap(page, 'confirm-code');
  await expectSoon(() => textOf(page, 'account-email')).toBe("o'neill@bücher.example");
});

test('an address that strangers have flooded signs in with the long code', async () => {
  const email = newEmail();
  await askAsStrangers(app.server, email, 30);
  const page = await app.open('/me');
  await tap(page, 'sign-in');
  await fillSignIn(page, app.server, email);
  await expectSoon(() => textOf(page, 'account-email')).toBe(email);
});

test('history that a guest made offline with the clock 40 days ahead is dated today once the server answers', async () => {
  const prepare = (blank) =>
    blank
      .route('**/health', (route) => route.abort())
      .then(() => blank.clock.install({ time: Date.now() + 40 * DAY_MS }));
  const page = await app.openPlayer('Air', { prepare });
  await tap(page, 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 4');
  await tap(page, 'play-pause');
  await page.unrouteAll();
  const answer = page.waitForResponse('**/health');
  await visit(page, '/library');
  await answer;
  await page.getByRole('tab', { name: 'History', exact: true }).click();
  await page.getByText('Today').waitFor();
});

test.each([40, -40])(
  "with the clock %i days off, a member stays one and history has the server's date",
  async (days) => {
    const ann = await signIn(app.server);
    await grantVip(app.server, ann.email, 'monthly');
    const prepare = (blank) =>
      startSignedIn(ann)(blank).then(() => blank.clock.install({ time: Date.now() + days * DAY_MS }));
    const page = await app.open('/me', { prepare });
    await page.getByTestId('member-badge').waitFor();

    // The second launch has only what the first has learnt.
    await page.route(/\/(me|sync|health|playalong.*)$/, (route) =>
      route.request().isNavigationRequest() ? route.continue() : route.abort(),
    );
    await visit(page, `/play/${app.scores.Air.id}`);
    await untilPlayer(page);
    expect(await countOf(page, 'sessions-left')).toBe(0);
    await tap(page, 'play-pause');
    await untilLabel(page, 'current-measure', 'Measure 4');
    await tap(page, 'play-pause');
    await page.unrouteAll();
    await visit(page, '/library');
    await page.getByRole('tab', { name: 'History', exact: true }).click();
    await page.getByText('Today').waitFor();
    const history = async () => (await ann.call('GET', '/sessions')).body.items;
    await expectSoon(history).toHaveLength(1);
    expect(Math.abs(Date.parse((await history())[0].startedAt) - Date.now())).toBeLessThan(5 * 60_000);
  },
);
