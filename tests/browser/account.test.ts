import { caller, newEmail, outboxCode, signIn } from '../support/accounts';
import { appUnderTest, countOf, reload, tap, textOf, untilSounds } from '../support/app';
import { signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest();

const storedToken = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('account.1'))?.token);
const untilChosen = (page, name) => page.getByRole('radio', { name, checked: true }).waitFor();

test('signing in names each mistake, says where the code is, survives a restart, and ends with Sign out', async () => {
  const page = await app.open('/me');
  const email = newEmail();
  await tap(page, 'sign-in');
  await page.getByLabel('Email address').fill('ann@example');
  await tap(page, 'send-code');
  await page.getByText('Enter an address such as').waitFor();

  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await tap(page, 'send-code');
  await page.getByText("Can't reach the server").waitFor();
  await page.getByLabel('Email address').press('Enter');
  await page.getByText(`This server sends no mail. The code for ${email} is in its terminal`).waitFor();

  // A sheet becomes a dialog, and takes Escape, once it has faded in.
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await tap(page, 'sign-in');
  const code = outboxCode(app.server, email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await tap(page, 'confirm-code');
  await page.getByText('The code is wrong.').waitFor();
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await tap(page, 'confirm-code');
  await page.getByTestId('sign-in-sheet').waitFor({ state: 'detached' });

  await reload(page);
  await expectSoon(() => textOf(page, 'account-email')).toBe(email);
  const token = await storedToken(page);
  await Promise.all([page.waitForResponse('**/auth/signout'), tap(page, 'sign-out')]);
  await page.getByText('Playing as a guest').waitFor();
  await expectSoon(() => storedToken(page)).toBeUndefined();
  expect((await caller(app.server, token)('GET', '/me')).status).toBe(401);
});

test('a metronome sound is heard as it is chosen, and both settings follow the account', async () => {
  const ann = await signIn(app.server);
  const first = await app.open('/me', { prepare: startSignedIn(ann) });
  await first.getByRole('radio', { name: 'Wood' }).click();
  await untilSounds(first, 1, true);
  await first.getByRole('radio', { name: 'Do', exact: true }).click();
  await expectSoon(() => ann.call('GET', '/me')).toMatchObject({ body: { labelStyle: 'solfege' } });

  const second = await app.open('/');
  await signInOnPage(second, app.server, ann.email);
  await untilChosen(second, 'Wood');
  await untilChosen(second, /^Do$/);
});

test('a token that the server has ended leaves a guest, who is told', async () => {
  const ann = await signIn(app.server);
  const page = await app.open('/me', {
    prepare: (blank) => startSignedIn(ann)(blank).then(() => ann.call('POST', '/auth/signout')),
  });
  await page.getByText('You were signed out').waitFor();
  await page.waitForFunction(() => !localStorage.getItem('account.1'));
});

test('deleting the account warns of subscriptions, reports a failure, and then ends it', async () => {
  const ann = await signIn(app.server);
  const page = await app.open('/me', { prepare: startSignedIn(ann) });
  await tap(page, 'delete-account');
  await page.getByText('You must cancel it in the App Store or Google Play').waitFor();
  await page.route('**/me', (route) => (route.request().method() === 'DELETE' ? route.abort() : route.continue()));
  await tap(page, 'confirm-delete');
  await page.getByText("Can't reach the server").waitFor();
  expect((await ann.call('GET', '/me')).status).toBe(200);

  await page.unrouteAll();
  await tap(page, 'confirm-delete');
  await page.getByText('Playing as a guest').waitFor();
  expect((await ann.call('GET', '/me')).status).toBe(401);
});

test('without TEST_STORE the Upgrade sheet says that a browser has no store', async () => {
  const page = await app.open('/me');
  await tap(page, 'upgrade');
  await page.getByTestId('upgrade-sheet').getByText('The browser has no store').waitFor();
  expect(await countOf(page, 'buy')).toBe(0);
});
