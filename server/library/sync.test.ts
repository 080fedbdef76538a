/** The app's own library and sync, against the server's rules on a real database, with the clock in hand. */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { SYNC_BATCH, SYNC_PAGE } from '../../src/constants/library';
import { nameKey } from '../../src/lib/library/names';
import { syncRequestSchema } from '../../src/lib/library/schema';
import { Sync } from '../../src/lib/library/sync';
import { summaryOf, testDevice } from '../../tests/support/devices';
import { SESSION } from '../../tests/support/practiceSession';
import { accountData } from '../accounts/tables';
import { usersIn } from '../accounts/users';
import { migrateToLatest } from '../storage/database';
import { sqliteEngine } from '../storage/sqlite';
import { Records } from './records';
import { sync } from './sync';
import { libraryData } from './tables';

// These are ES modules, which Jest cannot load by itself.
jest.mock('kysely', () => jest.requireActual('../scores/nodeRequire').nodeRequire('kysely'));
jest.mock('kysely/migration', () => jest.requireActual('../scores/nodeRequire').nodeRequire('kysely/migration'));
jest.mock('p-limit', () => jest.requireActual('../scores/nodeRequire').nodeRequire('p-limit'));

const YEAR = 365 * 86_400_000;
const SCORES = ['a', 'b', 'c'].map((id) => summaryOf(id));
const [A, B] = SCORES;

let db;
beforeAll(async () => {
  ({ db } = sqliteEngine(':memory:'));
  await migrateToLatest(db, { ...accountData.migrations, ...libraryData.migrations });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'], now: Date.parse('2027-03-01') });
});
afterAll(() => db.destroy());

const tick = () => jest.setSystemTime(Date.now() + 1000);
const overWire = (value) => JSON.parse(JSON.stringify(value));

async function newUser() {
  const id = randomUUID();
  await db.insertInto('users').values({ id, email: id, created_at: '' }).execute();
  return id;
}

async function phone(userId, clockErrorMs = 0) {
  const device = Object.assign(testDevice(), { clockErrorMs });
  const deliver = (body) => sync(new Records({ db, users: usersIn(db) }, userId), syncRequestSchema.parse(body));
  const delayed = [];
  const self = {
    device,
    library: await device.open(userId),
    /** `cut` loses the request, `lost` the answer, and `slow` holds the request back until `deliverLate`. */
    async sync(network = 'fine') {
      tick();
      async function request({ path, body, parse }) {
        if (path !== '/sync') return { data: parse({ version: '1', items: [] }) };
        if (network === 'slow') delayed.push(overWire(body));
        if (network === 'cut' || network === 'slow') return { error: 'unreachable' };
        const answer = await deliver(overWire(body));
        return network === 'lost' ? { error: 'timeout' } : { data: parse(overWire({ ...answer, catalogue: '1' })) };
      }
      const round = new Sync(self.library, { request }, 'token');
      round.start();
      await round.now();
      round.stop();
    },
    deliverLate: () => Promise.all(delayed.splice(0).map(deliver)),
    async restart() {
      await self.library.store.settle();
      self.library = await device.open(userId);
    },
    do(change) {
      tick();
      return change(self.library);
    },
  };
  return self;
}

async function twoPhones(clockErrors = [0, 0]) {
  const userId = await newUser();
  return [await phone(userId, clockErrors[0]), await phone(userId, clockErrors[1]), userId];
}

async function settle(...phones) {
  for (const each of [...phones, ...phones]) await each.sync();
}

const favourites = ({ library }) => library.favourites().map(({ scoreId }) => scoreId);
const everything = ({ library }) =>
  overWire([
    library.favourites(),
    library.collections(),
    library.sessions(),
    library.quizResults(),
    library.settings(),
  ]);

test.each([YEAR, -YEAR])('a clock that is %d ms wrong neither wins nor loses for ever', async (error) => {
  const [wrong, right] = await twoPhones([error, 0]);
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
  const [one, other, userId] = await twoPhones();
  const amount = SYNC_PAGE + SYNC_BATCH / 10;
  const edits = Array.from({ length: amount }, (_, at) =>
    one.library.replicas.session.change(`s${at}`, { ...SESSION, scoreId: 'a' }, Date.now(), randomUUID),
  );
  one.library.store.write(edits.flat());
  await settle(one, other);
  expect([one.library.waiting(), other.library.sessions().length]).toEqual([0, amount]);

  await other.library.store.settle();
  const rows = other.device.rows(`user-${userId}`);
  rows.set(
    [...rows.keys()].find((key) => key.startsWith('session/')),
    '{"kind":',
  );
  await other.restart();
  expect(other.library.sessions()).toHaveLength(amount - 1);
  await other.sync();
  expect(other.library.sessions()).toHaveLength(amount);
});

describe('two devices making random changes', () => {
  const pick = fc.nat(5);
  const name = fc.constantFrom('Recital', 'recital ', 'Scales', 'Recital (2)');
  const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), on: fc.nat(1), pick, ...fields });
  const ordinary = [
    step('favourite', { yes: fc.boolean() }),
    step('create', { name }),
    step('rename', { name }),
    step('delete'),
    step('item', { yes: fc.boolean(), score: pick }),
    step('item', { yes: fc.constant(true), score: pick }),
    step('move', { score: pick }),
    step('session'),
    step('quiz'),
    step('setting', { sound: fc.constantFrom('click', 'wood', 'beep') }),
    step('sync', { network: fc.constant('fine') }),
    step('sync', { network: fc.constantFrom('cut', 'lost', 'lost') }),
    step('restart'),
  ];
  const clockError = fc.constantFrom(0, 4000, -YEAR, YEAR);
  const nth = (list, index) => list[index % list.length];

  /** Plays the steps, and notes in true order what the user last asked of each thing. */
  async function play(steps, clockErrors) {
    const [one, other, userId] = await twoPhones(clockErrors);
    const last = {
      favourites: new Map(),
      names: new Map(),
      items: new Map(),
      sessions: new Map(),
      quizzes: 0,
      sound: 'click',
    };
    for (const { kind, on, pick, yes, name, score, sound, network, error } of steps) {
      const phone = [one, other][on];
      const { library } = phone;
      const collection = nth(library.collections(), pick);
      tick();
      if (kind === 'sync') await phone.sync(network);
      else if (kind === 'restart') await phone.restart();
      else if (kind === 'late') await phone.deliverLate();
      else if (kind === 'clock') phone.device.clockErrorMs = error;
      else if (kind === 'favourite') {
        library.setFavourite(nth(SCORES, pick), yes);
        last.favourites.set(nth(SCORES, pick).id, yes);
      } else if (kind === 'session') {
        const id = `${on}-${pick}`;
        last.sessions.set(id, (last.sessions.get(id) ?? 0) + 1);
        library.saveSession(id, A, { ...SESSION, durationSec: last.sessions.get(id) }, false);
      } else if (kind === 'quiz') {
        library.saveQuizResult({ drill: 'bass', questions: 10, correct: pick, waitSec: 0 });
        last.quizzes++;
      } else if (kind === 'setting') library.setSetting('metronomeSound', (last.sound = sound));
      else if (kind === 'create' && !library.nameFault(name))
        last.names.set(library.createCollection(name), name.trim());
      else if (!collection) continue;
      else if (kind === 'rename' && !library.nameFault(name, collection.id)) {
        library.renameCollection(collection.id, name);
        last.names.set(collection.id, name.trim());
      } else if (kind === 'delete') {
        library.set('collection', collection.id, null);
        last.names.delete(collection.id);
      } else if (kind === 'item') {
        library.setInCollection(collection.id, nth(SCORES, score), yes);
        last.items.set(`${collection.id}.${nth(SCORES, score).id}`, yes);
      } else if (kind === 'move') {
        library.moveInCollection(collection.id, nth(SCORES, score).id, pick % 3);
        const moved = library.replicas.item.queue().filter(({ madeAt }) => madeAt === library.world.now());
        for (const { id } of moved) last.items.set(id, true);
      }
    }
    for (const each of [one, other]) await each.deliverLate();
    await settle(one, other);
    const fresh = await phone(userId);
    await fresh.sync();
    await one.restart();

    expect([everything(one), everything(other)]).toEqual([everything(fresh), everything(fresh)]);
    expect([one.library.waiting(), other.library.waiting()]).toEqual([0, 0]);
    const { library } = fresh;
    const keys = library.collections().map(({ name }) => nameKey(name));
    expect(new Set(keys).size).toBe(keys.length);
    expect(new Map(library.sessions().map(({ id, durationSec }) => [id, durationSec]))).toEqual(last.sessions);
    expect(library.quizResults()).toHaveLength(last.quizzes);
    return { library, last };
  }

  const stepsOf = (kinds) => fc.array(fc.oneof(...kinds), { minLength: 20, maxLength: 60 });
  const kept = (wishes) => new Set([...wishes].flatMap(([id, yes]) => (yes ? [id] : [])));

  test('with cuts, lost answers, restarts and wrong clocks, converge on the latest change to everything', () =>
    fc.assert(
      fc.asyncProperty(stepsOf(ordinary), fc.tuple(clockError, clockError), async (steps, clockErrors) => {
        const { library, last } = await play(steps, clockErrors);
        expect(new Set(library.favourites().map(({ id }) => id))).toEqual(kept(last.favourites));
        expect(new Set(library.replicas.item.list().map(({ id }) => id))).toEqual(kept(last.items));
        expect(new Map(library.collections().map((each) => [each.id, each.renamedFrom ?? each.name]))).toEqual(
          last.names,
        );
        expect(library.settings().metronomeSound).toBe(last.sound);
      }),
      { seed: 10, numRuns: 120 },
    ));

  test('with clocks that jump and requests that arrive late as well, still converge and lose no history', () => {
    const unruly = [step('clock', { error: clockError }), step('sync', { network: fc.constant('slow') }), step('late')];
    return fc.assert(
      fc.asyncProperty(stepsOf([...ordinary, ...unruly]), async (steps) => void (await play(steps, [0, 0]))),
      { seed: 11, numRuns: 80 },
    );
  });
});
