import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { summaryOf, testDevice } from '../../../tests/support/devices';
import { SESSION } from '../../../tests/support/practiceSession';
import { MAX_RECENT_SCORES } from '../../constants/catalogue';
import { RETRY_MS } from '../../constants/library';
import { freeName, nameFault, nameKey } from './names';
import { moveItem } from './order';
import { Sync } from './sync';

const [A, B, C] = ['a', 'b', 'c'].map((id) => summaryOf(id));
const ids = (entries) => entries.map(({ id }) => id).sort();
const titles = (library) => library.recent.list().map(({ title }) => title);
const failing = () => Promise.reject(new Error('The disk failed.'));
const working = async () => undefined;

beforeEach(() => jest.useFakeTimers());

async function deviceWith(change, userId = 'ann') {
  const device = testDevice();
  const library = await device.open(userId);
  change(library);
  await library.store.settle();
  return device;
}

describe('names', () => {
  test.each(['recital', '  RECITAL\u00a0', 'Ｒｅｃｉｔａｌ', 'Reci\u200btal', '\tRecital\n'])(
    '%j is "Recital"',
    (name) => {
      expect(nameFault(name, ['Scales', 'Recital'])).toBe('taken');
    },
  );

  test('Unicode form and case do not count, and accents do', () => {
    expect(nameKey('E\u0301tudes')).toBe(nameKey('études'));
    expect(nameKey('Straße')).toBe(nameKey('STRASSE'));
    expect(nameFault('Etudes', ['Études'])).toBeUndefined();
  });

  test('a name has 1 to 40 characters, however they are encoded', () => {
    expect(['', ' \u200b ', 'x'.repeat(41)].map((name) => nameFault(name))).toEqual(['empty', 'empty', 'tooLong']);
    for (const name of ['x', '🎹'.repeat(40), 'e\u0301'.repeat(40), ` ${'x'.repeat(40)} `]) {
      expect(nameFault(name)).toBeUndefined();
    }
  });

  test('a clashing name is numbered, and still fits', () => {
    expect(freeName('A', new Set(['A', 'A (2)']))).toBe('A (3)');
    expect(freeName('🎹'.repeat(40), new Set(['🎹'.repeat(40)]))).toBe(`${'🎹'.repeat(36)} (2)`);
  });
});

describe('order', () => {
  test('any item can be moved anywhere, again and again', async () => {
    const library = await testDevice().open();
    const id = library.createCollection('Recital');
    const order = ['a', 'b', 'c', 'd'];
    for (const scoreId of order) library.setInCollection(id, summaryOf(scoreId), true);
    // Swapping the middle two halves one gap until no number is left in it.
    const moves = [[0, 3], [3, 0], [1, 3], [3, 2], ...Array(80).fill([2, 1])];
    for (const [from, to] of moves) {
      library.moveInCollection(id, order[from], to);
      order.splice(to, 0, ...order.splice(from, 1));
      expect(library.collections()[0].items.map(({ scoreId }) => scoreId)).toEqual(order);
    }
  });

  test('a move changes one item, unless it must go between two of one position', () => {
    const items = (...positions) =>
      positions.map((position, at) => ({ collectionId: 'x', scoreId: `s${at}`, position }));
    expect(moveItem(items(0, 1, 2), 's2', 1)).toMatchObject([{ scoreId: 's2', position: 0.5 }]);
    expect(moveItem(items(0, 0, 1), 's2', 1).map(({ scoreId }) => scoreId)).toEqual(['s0', 's2', 's1']);
  });
});

describe('the device', () => {
  test('a slow read erases nothing, and what was done meanwhile stays', async () => {
    const device = await deviceWith((library) => {
      library.setFavourite(A, true);
      library.remember('lesson', 5);
    });
    let finishRead;
    device.beforeRead = () => new Promise((resolve) => (finishRead = resolve));
    const slow = device.launch().of('ann');
    const settled = slow.store.settle();
    slow.setFavourite(B, true);
    slow.remember('lesson', 1);
    slow.remember('other', 2);
    await jest.advanceTimersByTimeAsync(60_000);
    finishRead();
    await settled;
    await jest.advanceTimersByTimeAsync(0);

    device.beforeRead = working;
    for (const library of [slow, await device.open('ann')]) {
      expect(ids(library.favourites())).toEqual(['a', 'b']);
      expect(Object.fromEntries(library.memos.rows)).toEqual({ lesson: 5, other: 2 });
    }
  });

  test('a failed read is shown, erases nothing and is tried again', async () => {
    const device = await deviceWith((library) => library.setFavourite(A, true));
    device.beforeRead = failing;
    const library = await device.open('ann');
    library.setFavourite(B, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(library.store.getState()).toEqual({ loaded: false, failure: 'read' });
    device.beforeRead = working;
    await jest.advanceTimersByTimeAsync(RETRY_MS.last);
    expect(library.store.getState()).toEqual({ loaded: true });
    expect(ids(library.favourites())).toEqual(['a', 'b']);
  });

  test('a failed write is shown, and is saved once there is room', async () => {
    const device = testDevice();
    const library = await device.open();
    await library.store.settle();
    device.beforeWrite = failing;
    library.setFavourite(A, true);
    expect(await library.store.settle()).toBe(false);
    expect([library.store.getState().failure, ids(library.favourites())]).toEqual(['write', ['a']]);
    device.beforeWrite = working;
    await jest.advanceTimersByTimeAsync(RETRY_MS.last);
    expect(library.store.getState().failure).toBeUndefined();
    expect(ids((await device.open()).favourites())).toEqual(['a']);
  });

  test('rows that are damaged, or from a later release, are passed over and left as they are', async () => {
    const device = await deviceWith((library) => library.setFavourite(A, true));
    const strange = { 'favourite-change/x.1': '{"kind":', 'recent/b': '"soon"', 'annotation/1': '{}', nonsense: '' };
    for (const row of Object.entries(strange)) device.rows('user-ann').set(...row);
    const library = await device.open('ann');
    library.setFavourite(B, true);
    await library.store.settle();
    expect(ids(library.favourites())).toEqual(['a', 'b']);
    expect(Object.fromEntries(device.rows('user-ann'))).toMatchObject(strange);
  });

  test("two tabs see and keep each other's changes", async () => {
    const device = testDevice();
    const tabs = [await device.open(), await device.open()];
    tabs[0].setFavourite(A, true);
    tabs[1].setFavourite(B, true);
    await Promise.all(tabs.map(({ store }) => store.settle()));
    for (const library of [...tabs, await device.open()]) expect(ids(library.favourites())).toEqual(['a', 'b']);
  });
});

describe('accounts on one device', () => {
  test("a guest's data moves into the account at sign-in, and its removals do not", async () => {
    const device = await deviceWith((library) => library.setFavourite(C, true));
    const libraries = device.launch();
    const guest = await device.open(undefined, libraries);
    guest.setFavourite(A, true);
    guest.setFavourite(C, true);
    guest.setFavourite(C, false);
    guest.setInCollection(guest.createCollection('Recital'), B, true);
    guest.saveSession('s', B, SESSION, true);
    guest.setSetting('labelStyle', 'solfege');
    guest.addRecent(B);
    guest.remember('lesson', 3);

    await (await device.open('ann', libraries)).store.settle();
    await guest.store.settle();
    const ann = await device.open('ann');
    expect(ids(ann.favourites())).toEqual(['a', 'c']);
    expect(ann.collections()).toMatchObject([{ name: 'Recital', items: [{ scoreId: 'b' }] }]);
    expect([ids(ann.sessions()), ann.settings().labelStyle, titles(ann)]).toEqual([['s'], 'solfege', ['Piece b']]);
    expect(ann.memos.rows.get('lesson')).toBe(3);
    expect([...device.rows('guest').keys()]).toEqual(['mark/version']);
  });

  test("the guest keeps everything until the account's copy is saved", async () => {
    const device = testDevice();
    const libraries = device.launch();
    const guest = await device.open(undefined, libraries);
    await (await device.open('ann', libraries)).store.settle();
    guest.setFavourite(A, true);
    await guest.store.settle();
    device.beforeWrite = failing;
    await libraries.prepare('ann');
    expect(ids(guest.favourites())).toEqual(['a']);
  });

  test("the next account neither sees nor sends the last one's changes, which wait for their owner", async () => {
    const device = await deviceWith((library) => library.setFavourite(A, true));
    const sent = [];
    async function syncAs(userId, answer) {
      const library = await device.open(userId);
      const request = async ({ path, token, body }) => {
        if (path === '/sync') sent.push([token, ids(body.changes)]);
        return answer;
      };
      const sync = new Sync(library, { request }, userId);
      sync.start();
      await sync.now();
      sync.stop();
      return ids(library.favourites());
    }
    expect(await syncAs('ann', { error: 'unauthorized' })).toEqual(['a']);
    expect(await syncAs(undefined, { error: 'unreachable' })).toEqual([]);
    expect(await syncAs('bob', { error: 'unreachable' })).toEqual([]);
    expect(await syncAs('ann', { error: 'unreachable' })).toEqual(['a']);
    expect(sent).toEqual([
      ['ann', ['a']],
      ['bob', []],
      ['ann', ['a']],
    ]);
  });

  test('erasing an account leaves none of its rows', async () => {
    const device = await deviceWith((library) => library.setFavourite(A, true));
    const { store } = await device.open('ann');
    await store.erase();
    await store.settle();
    expect(device.rows('user-ann').size).toBe(0);
  });
});

describe('Recently played', () => {
  const fixture = join(__dirname, '../../../tests/fixtures/saved-state-0.1.0.json');
  const saved = JSON.parse(readFileSync(fixture, 'utf8'))['persist:saved'];
  const recent = JSON.parse(JSON.parse(saved).recent);
  const savedTitles = recent.map(({ title }) => title);

  test('is taken over from saved state version 1, once, also past a bad entry', async () => {
    expect(savedTitles).toContain('Für Elise');
    const device = testDevice();
    device.version1 = async () =>
      JSON.stringify({ ...JSON.parse(saved), recent: JSON.stringify([{ id: 5 }, ...recent]) });
    const guest = await device.open();
    expect(titles(guest)).toEqual(savedTitles);
    await guest.store.settle();
    expect(titles(await device.open('ann'))).toEqual(savedTitles);
    await jest.advanceTimersByTimeAsync(0);
    expect(titles(await device.open('bob'))).toEqual([]);
  });

  test('is taken over at the next launch if version 1 could not be read', async () => {
    const device = Object.assign(testDevice(), { version1: failing });
    const first = await device.open();
    first.addRecent(A);
    await first.store.settle();
    device.version1 = async () => saved;
    expect(titles(await device.open())).toEqual(['Piece a', ...savedTitles]);
  });

  test('holds the latest pieces whatever the clock says, with corrected titles and none withdrawn', async () => {
    const device = testDevice();
    const library = await device.open();
    for (let at = 0; at <= MAX_RECENT_SCORES; at++) library.addRecent(summaryOf(`s${at}`));
    device.clockErrorMs = -1e9;
    for (const score of [A, B, C, A]) library.addRecent(score);
    expect(titles(library)).toHaveLength(MAX_RECENT_SCORES);
    library.scores.refresh([{ ...B, title: 'Corrected' }]);
    library.scores.withdraw('c');
    library.addRecent(B);
    expect(titles(library).slice(0, 3)).toEqual(['Corrected', 'Piece a', `Piece s${MAX_RECENT_SCORES}`]);
  });
});
