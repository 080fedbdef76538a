/** What one device of an account shows of what another has synced. */
import { signIn } from '../support/accounts';
import {
  appUnderTest,
  countOf,
  labelOf,
  reload,
  setVisibility,
  tap,
  textOf,
  untilIdle,
  untilLabel,
  untilPlayer,
} from '../support/app';
import { note, score, tempo } from '../support/musicxml';
import { startSignedIn } from '../support/signInScreen';
import { expectSoon } from '../support/wait';

const app = appUnderTest({ scores: { three: score([tempo(240) + note('C4'), note('D4'), note('E4')]) } });

const setupOn = async (page) => [await labelOf(page, 'current-measure'), (await textOf(page, 'tempo')).split('\n')[0]];

async function twoPlayers() {
  const user = await signIn(app.server);
  const open = () => app.openPlayer('three', { prepare: startSignedIn(user) });
  const stored = async (kind) => {
    const { body } = await user.call('POST', '/sync', { since: 0, sentAt: Date.now(), changes: [] });
    return body.records.flatMap((record) => (record.kind === kind && record.value ? [record.value] : []));
  };
  return [await open(), await open(), stored];
}

/** Returning to the app syncs. */
async function syncNow(page) {
  const answer = page.waitForResponse('**/sync');
  for (const state of ['hidden', 'visible']) await setVisibility(page, state);
  await (await answer).finished();
  await untilIdle(page);
}

async function reopen(page) {
  await syncNow(page);
  await reload(page);
  await untilPlayer(page);
}

test("another device's place and tempo move no open Player, and that Player does not overwrite them", async () => {
  const [idle, busy, stored] = await twoPlayers();
  await tap(busy, 'measure-3', 'tempo-down');
  await expectSoon(() => stored('piece')).toMatchObject([{ progress: 2, tempoPct: 95 }]);
  await syncNow(idle);
  expect(await setupOn(idle)).toEqual(['Measure 1', '100%']);
  await reopen(idle);
  await expectSoon(() => setupOn(idle)).toEqual(['Measure 3', '95%']);
});

test('a weak measure reaches a second device, and mending it there reaches the first', async () => {
  const [first, second, stored] = await twoPlayers();
  await tap(first, 'play-along', 'key-65', 'key-60');
  await untilLabel(first, 'current-measure', 'Measure 2');
  await tap(first, 'play-along');
  await expectSoon(() => stored('weakMeasure')).toHaveLength(1);
  await reopen(second);
  await expectSoon(() => countOf(second, 'weak-measure')).toBe(1);

  await tap(second, 'measure-1', 'play-along', 'key-60');
  await expectSoon(() => stored('weakMeasure')).toEqual([]);
  await reopen(first);
  expect(await countOf(first, 'weak-measure')).toBe(0);
});

test("steps done in a piece's preview are offered as a lesson to continue", async () => {
  const user = await signIn(app.server);
  const { id } = app.scores.three;
  const [value, madeAt] = [{ step: 2, of: 5, learnt: false }, Date.now()];
  const change = { kind: 'lesson', id: `${id}.preview`, value, chain: 'c', step: 1, base: 0, madeAt };
  await user.call('POST', '/sync', { since: 0, sentAt: madeAt, changes: [change] });
  const page = await app.open(`/score/${id}`, { prepare: startSignedIn(user) });
  await expectSoon(() => textOf(page, 'learn-piece')).toMatch(/Continue the lesson/);
});
