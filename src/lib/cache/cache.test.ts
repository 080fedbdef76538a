import savedBy010 from '../../../tests/fixtures/saved-state-0.1.0.json';
import savedBy020 from '../../../tests/fixtures/saved-state-0.2.0/storage.json';
import { Cache } from './cache';
import { ScoreLookUp } from './scoreLookUp';
import { cacheActions, PATH_LIST, rowList, userList } from './state';

const rowsIn = (entry) => JSON.parse(JSON.parse(entry).rows);
const [SAMPLE] = rowsIn(savedBy010['persist:saved']).popular;
const score = (id, fields = {}) => ({ ...SAMPLE, id, title: id, revision: '1', ...fields });
const [ANN, BEN] = [userList('library', 'ann'), userList('library', 'ben')];
const settle = () => jest.advanceTimersByTimeAsync(100);

/** Each `open` is a launch, or another tab. */
function newDevice(older = {}) {
  const watchers = new Set();
  const device = {
    rows: new Map(),
    older,
    written: [],
    isFull: false,
    readMs: 0,
    scoreIds: () => [...device.rows.keys()].flatMap((key) => /^scores\/(.*)/.exec(key)?.[1] ?? []).sort(),
    start() {
      let own;
      const storage = {
        read: () => new Promise((resolve) => setTimeout(resolve, device.readMs, [...device.rows])),
        async write(edits) {
          if (device.isFull) throw new Error('Full');
          device.written.push(...edits);
          for (const [key, text] of edits) void (text === null ? device.rows.delete(key) : device.rows.set(key, text));
          for (const watcher of watchers) if (watcher !== own) setTimeout(watcher, 5, edits);
        },
        watch: (listener) => watchers.add((own = listener)),
      };
      return new Cache(storage, {
        getItem: async (key) => older[key] ?? null,
        async setItem(key, value) {
          if (device.isFull) throw new Error('Full');
          older[key] = value;
        },
        removeItem: async (key) => Reflect.deleteProperty(older, key),
      });
    },
    async open() {
      const cache = device.start();
      await settle();
      return cache;
    },
  };
  return device;
}

function fill(cache, list, ids) {
  cache.store.dispatch(cacheActions.received(ids.map((id) => score(id))));
  cache.setList(list, ids);
  return settle();
}

const summaries = (cache, list) => cache.list(list).map((id) => cache.score(id)?.summary);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('older releases', () => {
  test("0.1.0's rows open whole, again after a restart, and its entry stays for the Library", async () => {
    const device = newDevice({ ...savedBy010 });
    for (const cache of [await device.open(), await device.open()]) {
      for (const [category, scores] of Object.entries(rowsIn(savedBy010['persist:saved']))) {
        expect(summaries(cache, rowList(category))).toEqual(scores);
      }
    }
    expect(device.older).toMatchObject(savedBy010);
  });

  test("0.2.0's rows, path and play-along count move in, and its entries go only once they are saved", async () => {
    const rows = savedBy020.asyncStorage['persist:rows'];
    const older = { 'persist:rows': rows, 'cache:path': JSON.stringify({ items: [score('a')] }), 'playAlong.1': '[1]' };
    const device = newDevice({ ...savedBy010, ...older });
    device.isFull = true;
    await device.open();
    expect(device.older).toMatchObject(older);
    device.isFull = false;
    await device.open();
    expect(Object.keys(device.older)).toEqual(['persist:saved', 'persist:rows']);

    const cache = await device.open();
    expect(summaries(cache, rowList('classical'))).toEqual(rowsIn(rows).classical);
    expect(summaries(cache, PATH_LIST)).toEqual([score('a')]);
    expect(await cache.values.getItem('playAlong.1')).toBe('[1]');
  });

  test('a damaged score or row leaves the others', async () => {
    const rows = { popular: [{ id: 5 }, SAMPLE, { ...SAMPLE, category: 'jazz' }], etude: 'damaged' };
    const cache = await newDevice({ 'persist:saved': JSON.stringify({ rows: JSON.stringify(rows) }) }).open();
    expect(cache.store.getState().cache.lists).toEqual({ [rowList('popular')]: [SAMPLE.id] });
  });

  test("a Library's summaries replace no newer one, and the Library hears whether they are saved", async () => {
    const device = newDevice();
    const cache = await device.open();
    await fill(cache, PATH_LIST, ['a']);
    const old = ['a', 'b'].map((id) => ({ id, summary: score(id, { title: 'Old' }), withdrawn: true }));
    device.isFull = true;
    expect(await cache.keep('ann', old)).toBe(false);
    device.isFull = false;
    expect(await cache.keep('ann', old)).toBe(true);
    const next = await device.open();
    expect([next.score('a'), next.score('b')]).toEqual([
      { summary: score('a') },
      { summary: old[1].summary, withdrawn: true },
    ]);
  });
});

describe('on the device', () => {
  test('a summary is saved once, and for as long as any list names it', async () => {
    const device = newDevice();
    const cache = await device.open();
    cache.store.dispatch(cacheActions.received([score('only-seen')]));
    await fill(cache, PATH_LIST, ['a', 'b', 'c']);
    await fill(cache, ANN, ['a', 'd']);
    await fill(cache, BEN, ['b', 'd', 'e']);
    await fill(await device.open(), PATH_LIST, ['f']);
    expect(device.scoreIds()).toEqual(['a', 'b', 'd', 'e', 'f']);
    await cache.erase('ben');
    expect(device.scoreIds()).toEqual(['a', 'd', 'f']);
    expect([...device.rows.keys()].join()).not.toContain('ben');
  });

  test("Discover's rows open while the rest is still being read, and a user's summaries outlast them", async () => {
    const device = newDevice();
    const first = await device.open();
    await fill(first, rowList('famous'), ['a', 'b']);
    await fill(first, ANN, ['a']);
    await fill(first, rowList('famous'), ['b', 'c']);
    await fill(first, rowList('etude'), []);
    expect(device.scoreIds()).toEqual(['a']);
    device.readMs = 60_000;
    const cache = await device.open();
    expect(summaries(cache, rowList('famous'))).toEqual([score('b'), score('c')]);
    expect(Object.keys(cache.store.getState().cache.lists)).toEqual([rowList('famous'), rowList('etude')]);
  });

  test('a summary that left its list and came back, as by Undo, is saved again', async () => {
    const device = newDevice();
    const cache = await device.open();
    await fill(cache, ANN, ['a']);
    await fill(cache, ANN, []);
    expect(device.scoreIds()).toEqual([]);
    cache.setList(ANN, ['a']);
    await settle();
    expect(device.scoreIds()).toEqual(['a']);
  });

  test('with 5,000 favourites no row nears 2 MB, a launch writes nothing, and one more writes two rows', async () => {
    const device = newDevice();
    const ids = Array.from({ length: 5000 }, (_, at) => String(at).padStart(36, '0'));
    await fill(await device.open(), ANN, ids);
    expect(Math.max(...[...device.rows.values()].map((text) => text.length))).toBeLessThan(200_000);
    device.written = [];
    const cache = await device.open();
    await fill(cache, ANN, [...ids, 'new']);
    expect(device.written.map(([key]) => key)).toEqual([`lists/${ANN}`, 'scores/new']);
  });

  test('a read that takes a minute loses neither what was saved nor what came meanwhile', async () => {
    const device = newDevice();
    const first = await device.open();
    await fill(first, ANN, ['a']);
    await fill(first, PATH_LIST, ['a']);
    device.readMs = 60_000;
    const cache = device.start();
    await fill(cache, PATH_LIST, ['b']);
    await jest.advanceTimersByTimeAsync(61_000);
    expect([cache.list(ANN), cache.list(PATH_LIST)]).toEqual([['a'], ['b']]);
    expect(device.scoreIds()).toEqual(['a', 'b']);
  });

  test('on a full disk it works from memory, and is saved once there is room', async () => {
    const device = newDevice();
    const cache = await device.open();
    device.isFull = true;
    await fill(cache, ANN, ['a']);
    expect(summaries(cache, ANN)).toEqual([score('a')]);
    device.isFull = false;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(device.scoreIds()).toEqual(['a']);
  });

  test('a damaged row is dropped, and the others stay', async () => {
    const [before, device] = [newDevice(), newDevice()];
    await fill(await before.open(), ANN, ['a', 'b']);
    device.rows = new Map(before.rows).set('scores/a', '{"summ').set('nonsense', '1');
    expect(summaries(await device.open(), ANN)).toEqual([undefined, score('b')]);
    expect(device.scoreIds()).toEqual(['b']);
  });

  test('one tab keeps a summary that another drops at the same moment, and both then fall silent', async () => {
    const device = newDevice();
    const [first, second] = [await device.open(), await device.open()];
    await fill(first, PATH_LIST, ['a']);
    await first.values.setItem('count', '2');
    second.setList(ANN, ['a']);
    await fill(first, PATH_LIST, ['b']);
    expect(device.scoreIds()).toEqual(['a', 'b']);
    expect(summaries(first, ANN)).toEqual([score('a')]);
    expect(await second.values.getItem('count')).toBe('2');
    device.written = [];
    await settle();
    expect(device.written).toEqual([]);
  });
});

describe('the look-up', () => {
  async function lookUpFor(ids) {
    const cache = await newDevice().open();
    const server = {
      version: '1',
      scores: new Map(ids.map((id) => [id, { summary: score(id), withdrawn: false }])),
      asked: [],
      isDown: false,
    };
    async function request({ body }) {
      if (server.isDown) return { error: 'unreachable' };
      server.asked.push(body.ids);
      return { data: { version: server.version, items: body.ids.flatMap((id) => server.scores.get(id) ?? []) } };
    }
    const lookUp = new ScoreLookUp(cache, { request }, 'ann');
    lookUp.start();
    cache.setList(BEN, ['of-another-user']);
    cache.setList(ANN, ids);
    await settle();
    return { cache, server, lookUp };
  }

  test("asks for the user's own scores in batches, and then for none until the catalogue changes", async () => {
    const { cache, server, lookUp } = await lookUpFor(Array.from({ length: 600 }, (_, at) => `s${at}`));
    await lookUp.refresh();
    expect(server.asked.map((ids) => ids.length)).toEqual([500, 100, 0]);
    expect(cache.score('s599').summary).toEqual(score('s599'));
  });

  test('brings a correction, marks a withdrawn and an erased score, and tries again by itself', async () => {
    const { cache, server, lookUp } = await lookUpFor(['a', 'b', 'c']);
    server.scores.get('a').summary = score('a', { title: 'Corrected' });
    server.scores.set('b', { summary: score('b'), withdrawn: true }).delete('c');
    Object.assign(server, { version: '2', isDown: true });
    await lookUp.refresh();
    server.isDown = false;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(['a', 'b', 'c'].map((id) => cache.score(id))).toMatchObject([
      { summary: { title: 'Corrected' }, withdrawn: false },
      { summary: { title: 'b' }, withdrawn: true },
      { summary: { title: 'c' }, withdrawn: true },
    ]);
  });
});
