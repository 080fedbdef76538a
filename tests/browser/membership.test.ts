import { PATH_SET } from '../../src/constants/learn';
import { DAY_MS } from '../../src/constants/membership';
import { newEmail, signIn, signInMember } from '../support/accounts';
import {
  appUnderTest,
  countOf,
  labelOf,
  reload,
  sounds,
  tap,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
  untilSamples,
  visit,
} from '../support/app';
import { note, notes, score, tempo } from '../support/musicxml';
import { at120 } from '../support/pieces';
import { fillSignIn, signInOnPage, startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const SCALE = 'C4 D4 E4 F4 G4 A4 B4 C5 D5 E5'.split(' ');

const app = appUnderTest({
  env: { TEST_STORE: '1' },
  scores: {
    vip: [score(SCALE.map((pitch, index) => (index === 0 ? tempo(480) : '') + note(pitch))), { vip: 'true' }],
    short: at120([notes('C4 D4', 2)]),
    second: at120([notes('C4 E4', 2)]),
    third: at120([notes('C4 F4', 2)]),
    fourth: [at120([notes('C4 G4', 2)]), { set: PATH_SET, setPosition: 1 }],
  },
});

const sheet = (page) => page.getByTestId('upgrade-sheet');
const untilLeft = (page, words) => untilLabel(page, 'sessions-left', `${words} left today`);
const openDetail = (title, options) => app.open(`/score/${app.scores[title].id}`, options);

const openPiece = (page, title) => visit(page, `/play/${app.scores[title].id}`).then(() => untilPlayer(page));
const playAlong = (page, title) => openPiece(page, title).then(() => tap(page, 'play-along', 'play-pause'));
const useSession = (page, title) => playAlong(page, title).then(() => untilLabel(page, 'play-pause', 'Pause'));

test('acceptance check 10: a free user hears eight measures of a VIP score, and the Upgrade sheet opens', async () => {
  const page = await app.openPlayer('vip');
  await untilSamples(page);
  expect(await sheet(page).count()).toBe(0);
  await tap(page, 'play-pause');
  await sheet(page).getByText('Hear the rest of this piece').waitFor();
  expect((await sounds(page)).filter(({ isTick }) => !isTick)).toHaveLength(8);
  await expectSoon(() => labelOf(page, 'play-pause')).toBe('Play');

  await tap(page, 'buy');
  await fillSignIn(page, app.server, newEmail());
  await tap(page, 'buy', 'upgrade-continue');
  await page.getByText('Preview').waitFor({ state: 'detached' });
  await untilPlayer(page);
  await tap(page, 'play-pause');
  await untilLabel(page, 'current-measure', 'Measure 10');
});

test('acceptance check 11: a guest signs in and buys the monthly plan, and Save PDF works with no restart', async () => {
  const page = await openDetail('short');
  await tap(page, 'open-save-pdf');
  await sheet(page).getByText('Test store', { exact: true }).waitFor();
  await tap(page, 'plan-yearly', 'buy');
  await fillSignIn(page, app.server, newEmail());
  await sheet(page).getByText('Renews automatically at $29.99 a year').waitFor();
  await tap(page, 'plan-monthly', 'buy');
  await sheet(page).getByTestId('member-badge').waitFor();

  await tap(page, 'upgrade-continue', 'open-save-pdf');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'save-pdf')]);
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
  await visit(page, '/me');
  await expectSoon(() => textOf(page, 'membership')).toMatch(/Monthly\s+VIP\s+Renews on \w+ \d+, \d{4}/);
});

test('a failed verification is retried at launch, and the purchase is restored after its account is deleted', async () => {
  const page = await app.open('/me', { prepare: startSignedIn(await signIn(app.server)) });
  await page.route('**/entitlements/verify', (route) => route.abort(), { times: 1 });
  await tap(page, 'upgrade', 'plan-lifetime', 'buy');
  await sheet(page).getByText("We couldn't confirm your purchase yet").waitFor();
  await reload(page);
  await page.getByTestId('member-badge').waitFor();

  await tap(page, 'delete-account', 'confirm-delete');
  await page.getByText('Playing as a guest').waitFor();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await fillSignIn(page, app.server, newEmail());
  await page.getByText('Your membership is restored.').waitFor();
  await page.getByText('Never expires').waitFor();
});

test('without the server, a membership holds for seven days, and comes back with it', async () => {
  const page = await app.open('/me', { prepare: startSignedIn(await signInMember(app.server)) });
  await page.getByTestId('member-badge').waitFor();
  await page.route('**/me', (route) => (route.request().isNavigationRequest() ? route.continue() : route.abort()));
  await page.clock.install({ time: Date.now() + 6.9 * DAY_MS });
  await reload(page);
  await page.getByTestId('member-badge').waitFor();
  await untilIdle(page);
  await page.clock.fastForward(0.2 * DAY_MS);
  await page.getByText('Go online to confirm').waitFor();

  await page.unrouteAll();
  await reload(page);
  await page.getByTestId('member-badge').waitFor();
});

test('a guest has three pieces of play-along a day, however often each is played again or opened', async () => {
  const page = await app.openPlayer('short');
  await untilLeft(page, '3 sessions');
  await tap(page, 'play-along', 'play-pause');
  await untilLabel(page, 'play-pause', 'Pause');
  await tap(page, 'play-pause', 'play-pause', 'key-60');
  await untilLabel(page, 'key-62', 'D4, right hand');
  await tap(page, 'key-62');
  await page.getByRole('button', { name: 'Play again' }).click();
  await untilLabel(page, 'play-pause', 'Pause');
  for (const title of ['short', 'second', 'third', 'short']) await useSession(page, title);

  await playAlong(page, 'fourth');
  await sheet(page).getByText("Today's 3 free play-along sessions are used").waitFor();
  await tap(page, 'upgrade-done');
  await expectSoon(() => labelOf(page, 'play-pause')).toBe('Play');
  await tap(page, 'play-along', 'play-pause');
  await untilLabel(page, 'play-pause', 'Pause');

  await page.clock.install({ time: Date.now() + DAY_MS });
  await reload(page);
  await untilLeft(page, '3 sessions');
  await useSession(page, 'second');
  await page.clock.setSystemTime(Date.now());
  await openPiece(page, 'fourth');
  await untilLeft(page, 'No sessions');
});

test('an open Player gets new sessions at midnight, and another time zone does not bring that sooner', async () => {
  // Half an hour before the day ends in UTC, it is already tomorrow in Tokyo.
  const time = new Date().setUTCHours(23, 30);
  const page = await app.open('/me', { prepare: (blank) => blank.clock.install({ time }) });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
  for (const title of ['short', 'second', 'third']) await useSession(page, title);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await openPiece(page, 'fourth');
  await untilLeft(page, 'No sessions');
  await page.clock.fastForward('30:00');
  await untilLeft(page, '3 sessions');
});

test("a lesson shows what is left, and a guest's piece stays one session after sign-in and on a second device", async () => {
  const ann = await signIn(app.server);
  const page = await openDetail('short');
  await expectSoon(() => textOf(page, 'lesson-sessions-left')).toMatch(/^3 free sessions left today/);
  await useSession(page, 'short');
  await visit(page, '/me');
  await signInOnPage(page, app.server, ann.email);
  const count = async () => (await ann.call('GET', '/playalong?timeZone=UTC')).body;
  await expectSoon(count).toEqual({ remaining: 2, scoreIds: [app.scores.short.id] });

  const tablet = await openDetail('second', { prepare: startSignedIn(ann) });
  await expectSoon(() => textOf(tablet, 'lesson-sessions-left')).toMatch(/^2 free sessions left today/);
  for (const id of ['a', 'b']) await ann.call('POST', '/playalong/claim', { id, timeZone: 'UTC' });
  await useSession(tablet, 'short');
});

test("the path's card and the lesson's first step say what is left", async () => {
  const page = await app.open('/learn');
  await expectSoon(() => textOf(page, 'lesson-sessions-left')).toMatch(/^3 free sessions left today/);
  await tap(page, 'path-start');
  await page.getByText('3 sessions left today').waitFor();
});

test("the server's count holds on a second device, until the user buys", async () => {
  const ann = await signIn(app.server);
  for (const id of ['a', 'b']) await ann.call('POST', '/playalong/claim', { id, timeZone: 'UTC' });
  const page = await app.openPlayer('short', { prepare: startSignedIn(ann) });
  await untilLeft(page, '1 session');
  await ann.call('POST', '/playalong/claim', { id: 'c', timeZone: 'UTC' });
  await tap(page, 'play-along', 'play-pause');
  await untilLeft(page, 'No sessions');

  await tap(page, 'buy', 'upgrade-continue', 'play-pause');
  await untilLabel(page, 'play-pause', 'Pause');
  await expectSoon(() => countOf(page, 'sessions-left')).toBe(0);
});
