import { randomUUID } from 'node:crypto';
import { MAX_RECORDS, SYNC_BATCH, SYNC_BYTES, SYNC_PAGE } from '../../src/constants/library';
import { summaryOf } from '../../tests/support/devices';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { everything, favourites, newAccount, phone, settle, twoPhones, YEAR } from '../../tests/support/syncRig';

const [A, B, C] = ['a', 'b', 'c'].map((id) => summaryOf(id));
const DAY = 86_400_000;
const lesson = (step, learnt = false) => ({ step, of: 20, learnt });
const order = ({ library }) => library.collections()[0].items.map(({ scoreId }) => scoreId);

test.each([YEAR, -YEAR])('a clock that is %d ms wrong neither wins nor loses for ever', async (error) => {
  const [wrong, right] = await twoPhones({ clockErrorMs: error });
  wrong.do((library) => library.setFavourite(A, true));
  right.do((library) => library.setFavourite(A, false));
  right.do((library) => library.setFavourite(B, false));
  wrong.do((library) => library.setFavourite(B, true));
  await settle(wrong, right);
  expect([favourites(wrong), favourites(right)]).toEqual([['b'], ['b']]);
});

test('a change wins over what its device was showing, also if the clock then jumps', async () => {
  const [one, other] = await twoPhones();
  other.do((library) => library.setFavourite(A, true));
  await settle(other, one);
  one.do((library) => library.setFavourite(A, false));
  one.device.clockErrorMs = YEAR;
  await settle(one, other);
  expect(favourites(other)).toEqual([]);
});

test('a change sent again after a lost answer does not undo a later one, also if the clock went back', async () => {
  const [one, other] = await twoPhones();
  one.do((library) => library.setFavourite(A, true));
  await one.sync('lost');
  await other.sync();
  other.do((library) => library.setFavourite(A, false));
  await other.sync();
  one.device.clockErrorMs = -YEAR;
  await settle(one, other);
  expect([favourites(one), favourites(other)]).toEqual([[], []]);
});

test('two collections made offline with one name both survive, and both devices are told', async () => {
  const [one, other] = await twoPhones();
  one.do((library) => library.setInCollection(library.createCollection('Récital'), A, true));
  other.do((library) => library.setInCollection(library.createCollection(' RE\u0301CITAL '), B, true));
  await one.sync();
  await other.sync('lost');
  await settle(other, one);
  for (const { library } of [one, other]) {
    expect(library.collections()).toMatchObject([
      { name: 'RÉCITAL (2)', renamedFrom: 'RÉCITAL', items: [{ scoreId: 'b' }] },
      { name: 'Récital', items: [{ scoreId: 'a' }] },
    ]);
  }
});

test('two collections may swap names offline', async () => {
  const [one] = await twoPhones();
  const [x, y] = ['X', 'Y'].map((name) => one.do((library) => library.createCollection(name)));
  await one.sync();
  for (const [id, name] of [
    [x, 'Spare'],
    [y, 'X'],
    [x, 'Y'],
  ]) {
    one.do((library) => library.renameCollection(id, name));
  }
  await one.sync();
  expect(one.library.collections().map(({ name, renamedFrom }) => [name, renamedFrom])).toEqual([
    ['X', undefined],
    ['Y', undefined],
  ]);
});

test('more than a batch goes up, more than a page comes down, and a damaged row is fetched again', async () => {
  const [one, other, account] = await twoPhones();
  const amount = SYNC_PAGE + SYNC_BATCH / 10;
  const edits = Array.from({ length: amount }, (_, at) =>
    one.library.store.replica('session').change(`s${at}`, { ...HISTORY_ENTRY, scoreId: 'a' }, Date.now(), randomUUID),
  );
  one.library.store.write(edits.flat());
  await settle(one, other);
  expect([one.library.waiting(), other.library.history().length]).toEqual([0, amount]);

  await other.library.store.settle();
  const rows = other.device.rows(`user-${account.id}`);
  rows.set(
    [...rows.keys()].find((key) => key.startsWith('record/session/')),
    '{"kind":',
  );
  await other.restart();
  expect(other.library.history()).toHaveLength(amount - 1);
  await other.sync();
  expect(other.library.history()).toHaveLength(amount);
});

test('large records go up and come down in requests of a bounded size', async () => {
  const [one, other] = await twoPhones();
  for (let at = 0; at < 50; at++) one.saveRaw('annotation', `m${at}`, { path: 'x'.repeat(60_000) });
  await settle(one, other);
  expect(Object.keys(everything(other))).toHaveLength(50);
  expect(Math.max(...one.requests.map((body) => JSON.stringify(body).length))).toBeLessThan(SYNC_BYTES + 1000);
  expect(other.requests.length).toBeGreaterThan(2);
});

describe('what follows the account', () => {
  test('lessons, drills, places and Recently played do, and what suits one device does not', async () => {
    const [one, other] = await twoPhones();
    one.do((library) => {
      library.set('lesson', 'a', lesson(8));
      library.set('drill', 'bass', { questions: 30, waitSec: 1, streaks: [3, 3, 1, 0, 0] });
      library.set('piece', 'a', { progress: 12, tempoPct: 70, hands: 'left' });
      library.addRecent(A);
      library.update('display', 'default', (display) => ({ ...display, keyboard: false }));
    });
    other.do((library) => library.addRecent(B));
    await settle(one, other);
    const { library } = other;
    expect([library.get('lesson', 'a'), library.get('piece', 'a'), library.get('drill', 'bass')]).toMatchObject([
      lesson(8),
      { progress: 12, tempoPct: 70, hands: 'left' },
      { questions: 30, streaks: [3, 3, 1, 0, 0] },
    ]);
    expect([library.recentIds(), library.get('display', 'default').keyboard]).toEqual([['b', 'a'], true]);
  });

  test('a later change made unawares takes no progress away, but going back on purpose does', async () => {
    const [one, other] = await twoPhones();
    one.do((library) => library.set('lesson', 'a', lesson(8, true)));
    await one.sync();
    other.do((library) => library.set('lesson', 'a', lesson(1)));
    await other.sync('lost');
    other.do((library) => library.set('lesson', 'a', lesson(2)));
    await settle(other, one);
    expect([one, other].map(({ library }) => library.get('lesson', 'a'))).toEqual([lesson(8, true), lesson(8, true)]);

    other.do((library) => library.set('lesson', 'a', lesson(7, true)));
    await settle(other, one);
    expect(one.library.get('lesson', 'a')).toEqual(lesson(7, true));
  });

  test("a guest's setting counts only where the account has none, also on a device that has never seen the account", async () => {
    const [member, guest] = await twoPhones({}, { isGuest: true });
    member.do((library) => library.setSetting('metronomeSound', 'wood'));
    member.do((library) => library.set('drill', 'bass', { questions: 30, waitSec: 1, streaks: [3, 0, 0, 0, 0] }));
    await member.sync();
    guest.do((library) => library.setSetting('metronomeSound', 'beep'));
    guest.do((library) => library.setSetting('labelStyle', 'solfege'));
    guest.do((library) => library.set('drill', 'bass', { questions: 10, waitSec: 2, streaks: [1, 2, 0, 0, 0] }));
    await guest.signIn();
    await settle(guest, member);
    for (const { library } of [guest, member]) {
      expect(library.settings()).toEqual({ metronomeSound: 'wood', labelStyle: 'solfege' });
      expect(library.get('drill', 'bass')).toEqual({ questions: 30, waitSec: 1, streaks: [3, 2, 0, 0, 0] });
    }
  });

  test("history from a clock that is 40 days ahead is dated by the server's time", async () => {
    const [ahead, other] = await twoPhones({ clockErrorMs: 40 * DAY });
    const startedAt = Date.now() - 95_000;
    ahead.do((library) =>
      library.saveHistoryEntry('s', A, { ...HISTORY_ENTRY, startedAt: new Date(startedAt + 40 * DAY).toJSON() }, true),
    );
    await settle(ahead, other);
    for (const { library } of [ahead, other]) expect(Date.parse(library.history()[0].startedAt)).toBe(startedAt);
  });
});

describe.each([
  ['this release', false],
  ['0.2.0', true],
])('a move on %s', (_, isOld) => {
  /** B and C are added apart, so they tie on position, and moving A between them rewrites all three. */
  async function tied() {
    const [mover, remover] = await twoPhones({ isOld });
    const id = mover.do((library) => library.createCollection('Recital'));
    mover.do((library) => library.setInCollection(id, A, true));
    await settle(mover, remover);
    mover.do((library) => library.setInCollection(id, B, true));
    remover.do((library) => library.setInCollection(id, C, true));
    await settle(mover, remover);
    return [mover, remover, id];
  }

  test.each(['removal', 'move'])(
    'brings back nothing that was removed earlier, if the %s arrives first',
    async (first) => {
      for (const [removed, left] of [
        [A, ['b', 'c']],
        [C, ['b', 'a']],
      ]) {
        const [mover, remover, id] = await tied();
        remover.do((library) => library.setInCollection(id, removed, false));
        mover.do((library) => library.moveInCollection(id, 'a', 1));
        await (first === 'move' ? settle(mover, remover) : settle(remover, mover));
        expect([order(mover), order(remover)]).toEqual([left, left]);
      }
    },
  );

  test('is not mistaken for adding the item again', async () => {
    const [mover, remover, id] = await tied();
    remover.do((library) => library.setInCollection(id, A, false));
    await settle(remover, mover);
    mover.do((library) => library.setInCollection(id, A, true));
    mover.do((library) => library.moveInCollection(id, 'a', 0));
    await settle(mover, remover);
    expect(order(remover)).toEqual(['a', 'b', 'c']);
  });
});

describe('other releases', () => {
  const STROKE = { scoreId: 'a', points: [1, 2] };

  test("a later release's fields outlast a change, an undo and a merge here, and a change on 0.2.0", async () => {
    const [later, present, account] = await twoPhones();
    const old = await phone(account, { isOld: true });
    later.saveRaw('collection', 'x', { name: 'Recital', createdAt: HISTORY_ENTRY.startedAt, colour: 'red' });
    later.saveRaw('piece', 'a', { hands: 'feet', ramp: { fromPct: 50, toPct: 90, byPct: 2 } });
    await settle(later, present);
    expect(present.stored('piece', 'a')).toEqual(later.stored('piece', 'a'));
    later.saveRaw('lesson', 'a', { ...lesson(2), stars: 3 });

    present.do((library) => library.renameCollection('x', 'Concert'));
    present.do((library) => library.remove('collection', 'x')());
    present.do((library) => library.update('piece', 'a', (piece) => ({ ...piece, ramp: { fromPct: 60, toPct: 90 } })));
    present.do((library) => library.set('lesson', 'a', lesson(5)));
    await settle(present, later, old);
    old.do((library) => library.renameCollection('x', 'Exam'));
    await settle(old, later);
    expect(everything(later)).toMatchObject({
      'collection/x': { name: 'Exam', colour: 'red' },
      'piece/a': { ramp: { fromPct: 60, byPct: 2 } },
      'lesson/a': { step: 5, stars: 3 },
    });
  });

  test('kinds and values that are not understood are kept over a restart, and sent back after a restore', async () => {
    const [later, present, account] = await twoPhones();
    const restore = await account.backUp();
    later.saveRaw('annotation', 'm', STROKE);
    await settle(later, present);
    await present.restart();
    await restore();
    const fresh = await phone(account);
    await settle(present, fresh);
    expect(everything(fresh)).toEqual({ 'annotation/m': STROKE });
  });

  test('a device that comes from 0.2.0 fetches everything once more, and sends none of it', async () => {
    const [old, other] = await twoPhones({ isOld: true });
    other.saveRaw('annotation', 'm', STROKE);
    other.saveRaw('favourite', 'a', { scoreId: 'a', addedAt: HISTORY_ENTRY.startedAt, colour: 'red' });
    await settle(other, old);
    expect(everything(old)).not.toEqual(everything(other));

    Object.assign(old, { isOld: false, requests: [] });
    await settle(old);
    await old.restart();
    await old.sync();
    expect(everything(old)).toEqual(everything(other));
    expect(old.requests.filter(({ since }) => since === 0)).toHaveLength(1);
    expect(old.requests.flatMap(({ changes }) => changes)).toEqual([]);
  });
});

describe('refusals', () => {
  const refusals = ({ syncer }) => syncer.getState().refused.map(({ change, code }) => `${change.id} ${code}`);

  test('a bad change stays on its device with its reason, holds up nothing, and can be discarded', async () => {
    const [one, other] = await twoPhones();
    one.saveRaw('favourite', 'bad', { scoreId: 'bad' });
    one.do((library) => library.setFavourite(A, true));
    other.do((library) => library.setFavourite(B, true));
    await settle(other, one);
    expect([favourites(one), favourites(other), refusals(one)]).toEqual([['b', 'a'], ['b', 'a'], ['bad bad_field']]);
    expect(one.syncer.getState().refused[0].reason).toMatch(/^addedAt must be a time/);
    expect(one.requests.flatMap(({ changes }) => changes).filter(({ id }) => id === 'bad')).toHaveLength(1);
    one.syncer.discardRefused();
    expect([refusals(one), one.library.waiting()]).toEqual([[], 0]);
  });

  test('a full account still fetches and edits, and a removal on any device lets a waiting change in', async () => {
    const [one, other, account] = await twoPhones();
    other.do((library) => library.setFavourite(A, true));
    other.do((library) => library.saveHistoryEntry('s', A, HISTORY_ENTRY, true));
    await other.sync();
    await account.leaveRoom(0);
    for (const score of [B, C]) one.do((library) => library.setFavourite(score, true));
    await one.sync();
    expect([favourites(one), refusals(one)]).toEqual([
      ['c', 'b', 'a'],
      ['b library_full', 'c library_full'],
    ]);

    other.do((library) => library.setFavourite(A, false));
    await other.sync();
    await one.sync();
    expect(refusals(one)).toEqual(['c library_full']);
    one.do((library) => library.makeRoom(1));
    await one.sync();
    await other.sync();
    expect([favourites(other), refusals(one), one.library.waiting()]).toEqual([['c', 'b'], [], 0]);
  });

  test('removals are bounded too: the oldest are forgotten', async () => {
    const [one, , account] = await twoPhones();
    one.do((library) => library.setFavourite(A, true));
    one.do((library) => library.setFavourite(B, false));
    await one.sync();
    await account.setTotals({ removed: MAX_RECORDS });
    one.do((library) => library.setFavourite(C, false));
    await one.sync();
    expect((await account.rows('library_records')).map(({ id }) => id)).toEqual(['a', 'c']);
  });

  test('a server that refuses a whole request, as 0.2.0 does for a new kind, is still sent all the rest', async () => {
    const [one, other] = await twoPhones();
    one.rejects = ({ changes }) =>
      changes.some(({ kind }) => kind === 'lesson') && { code: 'bad_field', message: 'No.' };
    one.do((library) => library.setFavourite(A, true));
    one.do((library) => library.set('lesson', 'x', lesson(1)));
    for (const score of [B, C]) one.do((library) => library.setFavourite(score, true));
    await settle(one, other);
    expect([favourites(other), refusals(one)]).toEqual([['c', 'b', 'a'], ['x bad_field']]);
    one.rejects = () => undefined;
    await one.syncer.tryAgain();
    expect([refusals(one), one.library.waiting()]).toEqual([[], 0]);
  });
});

describe('after a restore', () => {
  test('a device sends what was lost, also once another has pushed the revision past its cursor', async () => {
    const [one, other, account] = await twoPhones();
    one.do((library) => library.setFavourite(A, true));
    one.do((library) => library.set('lesson', 'a', lesson(2)));
    await settle(one, other);
    const restore = await account.backUp();
    one.do((library) => library.setFavourite(A, false));
    one.do((library) => library.setFavourite(B, true));
    one.do((library) => library.set('lesson', 'a', lesson(12)));
    await one.sync();
    await restore();

    other.do((library) => library.setFavourite(C, true));
    other.do((library) => library.set('lesson', 'a', lesson(3)));
    await other.sync();
    const shown = new Set();
    one.library.subscribe(() => shown.add(favourites(one).join()));
    await settle(one, other);
    expect([favourites(other), other.library.get('lesson', 'a').step]).toEqual([['c', 'b'], 12]);
    expect(everything(one)).toEqual(everything(other));
    expect([...shown]).toEqual(['b', 'c,b']);
  });

  test('an account that was made after the backup gets its library back under its new id', async () => {
    const [one, , lost] = await twoPhones();
    one.do((library) => library.setInCollection(library.createCollection('Recital'), A, true));
    await one.sync();
    one.do((library) => library.setFavourite(B, true));
    one.do((library) => library.update('display', 'default', (display) => ({ ...display, keyboard: false })));
    const before = everything(one);

    const again = await newAccount();
    await one.signIn(again, lost.id);
    const fresh = await phone(again);
    await settle(one, fresh);
    expect(everything(one)).toEqual(before);
    expect(everything(fresh)).toEqual({ ...before, 'display/default': undefined });
    expect(one.device.rows(`user-${lost.id}`).size).toBe(0);
  });
});
