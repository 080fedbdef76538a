import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { summaryOf, testDevice } from '../../../tests/support/devices';
import { HISTORY_ENTRY } from '../../../tests/support/historyEntry';
import { MAX_RECENT_SCORES } from '../../constants/catalogue';
import { RETRY_MS } from '../../constants/library';
import { freeName, nameFault, nameKey } from './names';
import { moveItem } from './order';
import { Sync } from './sync';

const [A, B, C] = ['a', 'b', 'c'].map((id) => summaryOf(id));
const ids = (entries) => entries.map(({ id }) => id).sort();
const lesson = (step, learnt = false) => ({ step, of: 20, learnt });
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
      library.set('lesson', 'a', lesson(5));
    });
    let finishRead;
    device.beforeRead = () => new Promise((resolve) => (finishRead = resolve));
    const slow = device.launch().of('ann');
    const settled = slow.store.settle();
    slow.setFavourite(B, true);
    for (const id of ['a', 'b']) slow.update('lesson', id, (saved) => saved ?? lesson(2));
    await jest.advanceTimersByTimeAsync(60_000);
    finishRead();
    await settled;
    await jest.advanceTimersByTimeAsync(0);

    device.beforeRead = working;
    for (const library of [slow, await device.open('ann')]) {
      expect(ids(library.favourites())).toEqual(['a', 'b']);
      expect(['a', 'b'].map((id) => library.get('lesson', id).step)).toEqual([5, 2]);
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
    const strange = {
      'change/favourite/x.1': '{"kind":',
      'local/input/default': '7',
      'annotation/1': '{}',
      nonsense: '',
    };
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
    guest.saveHistoryEntry('s', B, HISTORY_ENTRY, true);
    guest.setSetting('labelStyle', 'solfege');
    guest.addRecent(B);
    guest.set('lesson', 'b', lesson(3));

    await device.open('ann', libraries);
    await libraries.storeOf(undefined).settle();
    const ann = await device.open('ann');
    expect(ids(ann.favourites())).toEqual(['a', 'c']);
    expect(ann.collections()).toMatchObject([{ name: 'Recital', items: [{ scoreId: 'b' }] }]);
    expect([ids(ann.history()), ann.settings().labelStyle, ann.recentIds()]).toEqual([['s'], 'solfege', ['b']]);
    expect(ann.get('lesson', 'b')).toEqual(lesson(3));
    expect([...device.rows('guest').keys()]).toEqual(['state/version']);
  });

  test("the guest keeps everything until the account's copy is saved", async () => {
    const device = testDevice();
    const libraries = device.launch();
    const guest = await device.open(undefined, libraries);
    guest.setFavourite(A, true);
    await guest.store.settle();
    device.beforeWrite = async (space) => space === 'user-ann' && failing();
    expect(ids((await device.open('ann', libraries)).favourites())).toEqual(['a']);
    await jest.advanceTimersByTimeAsync(0);
    expect(ids((await device.open()).favourites())).toEqual(['a']);

    device.beforeWrite = working;
    await jest.advanceTimersByTimeAsync(RETRY_MS.last);
    expect(ids((await device.open()).favourites())).toEqual([]);
  });

  test('at sign-in no tab ever shows a record as missing, however slowly it reads the account', async () => {
    const device = await deviceWith((library) => library.setFavourite(C, true));
    const tabs = [device.launch(), device.launch()];
    const libraries = [await device.open(undefined, tabs[0]), await device.open(undefined, tabs[1])];
    libraries[0].set('lesson', 'a', lesson(8));
    libraries[0].update('display', 'default', (display) => ({ ...display, keyboard: false }));
    await libraries[0].store.settle();
    const seen = new Set();
    for (const library of libraries) {
      library.subscribe(() =>
        seen.add(`${library.get('lesson', 'a')?.step} ${library.get('display', 'default').keyboard}`),
      );
    }

    const waits = [10, 5000];
    device.beforeRead = () => new Promise((resolve) => setTimeout(resolve, waits.shift()));
    const signingIn = tabs.map((tab) => device.open('ann', tab));
    await jest.advanceTimersByTimeAsync(5000);
    for (const [at, library] of (await Promise.all(signingIn)).entries()) {
      expect(library).toBe(libraries[at]);
      expect(ids(library.favourites())).toEqual(['c']);
    }
    expect([...seen]).toEqual(['8 false']);
  });

  test('what began as a guest is saved to the account, and what began in the account never to the next guest', async () => {
    const device = testDevice();
    const libraries = device.launch();
    const held = await device.open(undefined, libraries);
    await device.open('ann', libraries);
    const guest = await device.open(undefined, libraries);
    held.saveHistoryEntry('s', A, HISTORY_ENTRY, true);
    await held.store.settle();
    expect([ids(guest.history()), ids((await device.open('ann')).history())]).toEqual([[], ['s']]);
  });

  test("the guest's data stays on show while the account cannot be read, and moves in once it can", async () => {
    const device = testDevice();
    const libraries = device.launch();
    (await device.open(undefined, libraries)).setFavourite(A, true);
    device.beforeRead = failing;
    const library = await device.open('ann', libraries);
    expect(ids(library.favourites())).toEqual(['a']);
    device.beforeRead = working;
    await jest.advanceTimersByTimeAsync(RETRY_MS.last);
    expect([library.store === libraries.storeOf('ann'), ids(library.favourites())]).toEqual([true, ['a']]);
  });

  test("the account's settings stand over a guest's, and neither's progress is lost", async () => {
    const device = await deviceWith((library) => {
      library.setSetting('metronomeSound', 'wood');
      library.update('display', 'default', (display) => ({ ...display, turnsAsPlayed: true }));
      library.set('drill', 'bass', { questions: 30, waitSec: 1, streaks: [3, 3, 0, 0, 0] });
      library.set('lesson', 'a', lesson(0, true));
    });
    const libraries = device.launch();
    const library = await device.open(undefined, libraries);
    library.setSetting('metronomeSound', 'beep');
    library.setSetting('labelStyle', 'solfege');
    library.update('display', 'default', (display) => ({ ...display, keyboard: false }));
    library.set('drill', 'bass', { questions: 10, waitSec: 2, streaks: [2, 2, 2, 2, 2, 0, -1] });
    library.set('lesson', 'a', lesson(8));

    await device.open('ann', libraries);
    expect(library.settings()).toEqual({ metronomeSound: 'wood', labelStyle: 'solfege' });
    expect(library.get('display', 'default')).toMatchObject({ turnsAsPlayed: true, keyboard: true });
    expect(library.get('drill', 'bass')).toEqual({ questions: 30, waitSec: 1, streaks: [3, 3, 2, 2, 2, 0, -1] });
    expect(library.get('lesson', 'a')).toEqual(lesson(8, true));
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
      const sync = new Sync(library.store, { request }, userId);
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

  test('erasing an account leaves none of its rows, on a full disk and with a late write too', async () => {
    const device = await deviceWith((library) => library.setFavourite(A, true));
    const libraries = device.launch();
    const library = await device.open('ann', libraries);
    device.beforeWrite = failing;
    library.setFavourite(B, true);
    await libraries.erase('ann').catch(() => undefined);
    device.beforeWrite = working;
    library.saveHistoryEntry('s', A, HISTORY_ENTRY, true);
    await jest.advanceTimersByTimeAsync(RETRY_MS.last);
    expect(device.rows('user-ann').size).toBe(0);
  });

  test('persistent storage is asked for once there is something to lose', async () => {
    const device = testDevice();
    const library = await device.open();
    expect(device.persistAsked).toBe(0);
    for (const score of [A, B]) library.setFavourite(score, true);
    expect(device.persistAsked).toBe(1);
  });
});

test('a server that only ever asks for a restart is given a rest, and nothing is lost', async () => {
  const library = await (await deviceWith((each) => each.setFavourite(A, true))).open('ann');
  const request = jest.fn(async ({ parse }) => ({
    data: parse({ records: [], cursor: 0, more: true, restart: true }),
  }));
  const sync = new Sync(library.store, { request }, 'token');
  sync.start();
  await sync.now();
  sync.stop();
  expect([request.mock.calls.length, sync.getState().failure, library.waiting()]).toEqual([2, 'server', 1]);
});

describe('Recently played', () => {
  const fixture = join(__dirname, '../../../tests/fixtures/saved-state-0.1.0.json');
  const saved = JSON.parse(readFileSync(fixture, 'utf8'))['persist:saved'];
  const recent = JSON.parse(JSON.parse(saved).recent);
  const savedIds = recent.map(({ id }) => id);

  test('is taken over from saved state version 1, once, also past a bad entry', async () => {
    const device = testDevice();
    device.version1 = async () =>
      JSON.stringify({ ...JSON.parse(saved), recent: JSON.stringify([{ id: 5 }, ...recent]) });
    const guest = await device.open();
    expect(guest.recentIds()).toEqual(savedIds);
    await jest.advanceTimersByTimeAsync(0);
    expect([...device.summaries.values()].map(({ summary }) => summary.title)).toContain('Für Elise');
    expect((await device.open('ann')).recentIds()).toEqual(savedIds);
    await jest.advanceTimersByTimeAsync(0);
    expect((await device.open('bob')).recentIds()).toEqual([]);
  });

  test('is taken over at the next launch if version 1 could not be read', async () => {
    const device = Object.assign(testDevice(), { version1: failing });
    const first = await device.open();
    first.addRecent(A);
    await first.store.settle();
    device.version1 = async () => saved;
    expect((await device.open()).recentIds()).toEqual(['a', ...savedIds]);
  });

  test('holds the latest pieces whatever the clock says', async () => {
    const device = testDevice();
    const library = await device.open();
    for (let at = 0; at <= MAX_RECENT_SCORES; at++) library.addRecent(summaryOf(`s${at}`));
    device.clockErrorMs = -1e9;
    for (const score of [A, B, C, A]) library.addRecent(score);
    expect(library.recentIds()).toHaveLength(MAX_RECENT_SCORES);
    expect(library.recentIds().slice(0, 4)).toEqual(['a', 'c', 'b', `s${MAX_RECENT_SCORES}`]);
  });
});
