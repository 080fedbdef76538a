import fc from 'fast-check';
import { MAX_RECORDS } from '../../src/constants/library';
import { nameKey } from '../../src/lib/library/names';
import { summaryOf } from '../../tests/support/devices';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { everything, phone, settle, tick, twoPhones, YEAR } from '../../tests/support/syncRig';

const SCORES = ['a', 'b', 'c'].map((id) => summaryOf(id));

const pick = fc.nat(5);
const name = fc.constantFrom('Recital', 'recital ', 'Scales', 'Recital (2)');
const clockError = fc.constantFrom(0, 4000, -YEAR, YEAR);
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), on: fc.nat(1), pick, ...fields });
const ORDINARY = [
  step('favourite', { yes: fc.boolean() }),
  step('create', { name }),
  step('rename', { name }),
  step('delete'),
  step('item', { yes: fc.boolean(), score: pick }),
  step('item', { yes: fc.constant(true), score: pick }),
  step('move', { score: pick }),
  step('session'),
  step('quiz'),
  step('lesson', { yes: fc.constantFrom(false, false, true) }),
  step('laterRelease'),
  step('setting', { sound: fc.constantFrom('click', 'wood', 'beep') }),
  step('sync', { network: fc.constant('fine') }),
  step('sync', { network: fc.constant('fine') }),
  step('sync', { network: fc.constantFrom('cut', 'lost', 'lost') }),
  step('restart'),
];
const RESTORES = [step('backUp'), step('restore'), step('sync', { network: fc.constant('fine') })];
const REFUSALS = [step('fill'), step('bad')];
const UNRULY = [step('clock', { error: clockError }), step('sync', { network: fc.constant('slow') }), step('late')];

const nth = (list, index) => list[index % list.length];
const kept = (wishes) => new Set([...wishes].flatMap(([id, yes]) => (yes ? [id] : [])));
const idsOf = (entries) => new Set(entries.map(({ id }) => id));

/** Does what a user asks on one phone, and notes in true order what was last asked of each thing. */
function act(phone, last, { kind, on, pick, yes, name, score, sound }) {
  const { library } = phone;
  const collection = nth(library.collections(), pick);
  const picked = nth(SCORES, score ?? pick);
  if (kind === 'favourite') {
    library.setFavourite(picked, yes);
    last.favourites.set(picked.id, yes);
  } else if (kind === 'session') {
    const id = `${on}-${pick}`;
    last.history.set(id, (last.history.get(id) ?? 0) + 1);
    library.saveHistoryEntry(id, picked, { ...HISTORY_ENTRY, durationSec: last.history.get(id) }, false);
  } else if (kind === 'quiz') {
    library.saveQuizResult({ drill: 'bass', questions: 10, correct: pick, waitSec: 0 });
    last.quizzes++;
  } else if (kind === 'lesson' && !phone.isOld) {
    const { step = 0, learnt = false } = library.get('lesson', 'a') ?? {};
    library.set('lesson', 'a', { step: step + 1, of: 100, learnt: learnt || yes });
    last.lesson = { step: Math.max(step + 1, last.lesson?.step ?? 0), of: 100, learnt: yes || !!last.lesson?.learnt };
  } else if (kind === 'laterRelease' && !phone.isOld) {
    phone.saveRaw('annotation', 'm', (last.annotation = { at: Date.now() }));
  } else if (kind === 'bad') phone.saveRaw('favourite', `bad${pick}`, { scoreId: 7 });
  else if (kind === 'setting') library.setSetting('metronomeSound', (last.sound = sound));
  else if (kind === 'create' && !library.nameFault(name)) last.names.set(library.createCollection(name), name.trim());
  else if (!collection) return;
  else if (kind === 'rename' && !library.nameFault(name, collection.id)) {
    library.renameCollection(collection.id, name);
    last.names.set(collection.id, name.trim());
  } else if (kind === 'delete') {
    library.set('collection', collection.id, null);
    last.names.delete(collection.id);
  } else if (kind === 'item') {
    library.setInCollection(collection.id, picked, yes);
    last.items.set(`${collection.id}.${picked.id}`, yes);
  } else if (kind === 'move') library.moveInCollection(collection.id, picked.id, pick % 3);
}

/** Plays the steps, then lets everything sync with room to spare. All devices must agree, and no history may be lost. */
async function play(steps, options = []) {
  const [one, other, account] = await twoPhones(...options);
  const wishes = ['favourites', 'names', 'items', 'history'].map((subject) => [subject, new Map()]);
  const last = { ...Object.fromEntries(wishes), quizzes: 0, sound: 'click' };
  const backups = [await account.backUp()];
  for (const each of steps) {
    const { kind, pick } = each;
    const phone = [one, other][each.on];
    tick();
    if (kind === 'sync') await phone.sync(each.network);
    else if (kind === 'restart') await phone.restart();
    else if (kind === 'late') await phone.deliverLate();
    else if (kind === 'clock') phone.device.clockErrorMs = each.error;
    else if (kind === 'upgrade') phone.isOld = false;
    else if (kind === 'backUp') backups.push(await account.backUp());
    else if (kind === 'restore') await nth(backups, pick)();
    else if (kind === 'fill') await account.leaveRoom(pick < 4 ? pick : MAX_RECORDS / 2);
    else act(phone, last, each);
  }

  await account.leaveRoom(MAX_RECORDS / 2);
  for (const each of [one, other]) {
    await each.deliverLate();
    each.isOld = false;
    await each.restart();
  }
  await settle(one, other);
  for (const { syncer } of [one, other]) {
    for (const { change } of syncer.getState().refused) expect(change.id).toMatch(/^bad/);
    syncer.discardRefused();
  }
  const fresh = await phone(account);
  await fresh.sync();
  await one.restart();

  expect([everything(one), everything(other)]).toEqual([everything(fresh), everything(fresh)]);
  expect([one.library.waiting(), other.library.waiting()]).toEqual([0, 0]);
  const { library } = fresh;
  const keys = library.collections().map(({ name }) => nameKey(name));
  expect(new Set(keys).size).toBe(keys.length);
  expect(idsOf(library.history())).toEqual(new Set(last.history.keys()));
  expect(library.quizResults()).toHaveLength(last.quizzes);
  expect(library.get('lesson', 'a')).toEqual(last.lesson);
  return { fresh, last };
}

function expectLatest({ fresh, last }, { items = true } = {}) {
  const { library } = fresh;
  expect(idsOf(library.favourites())).toEqual(kept(last.favourites));
  if (items) expect(idsOf(library.list('item'))).toEqual(kept(last.items));
  expect(new Map(library.collections().map((each) => [each.id, each.renamedFrom ?? each.name]))).toEqual(last.names);
  expect([library.settings().metronomeSound, fresh.stored('annotation', 'm')]).toEqual([last.sound, last.annotation]);
}

function expectHistory({ fresh, last }) {
  expect(new Map(fresh.library.history().map(({ id, durationSec }) => [id, durationSec]))).toEqual(last.history);
}

const check = (seed, numRuns, kinds, run) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(...ORDINARY, ...kinds), { minLength: 30, maxLength: 70 }),
      fc.array(fc.record({ clockErrorMs: clockError }), { minLength: 2, maxLength: 2 }),
      run,
    ),
    { seed, numRuns },
  );

describe('two devices making random changes, with cuts, lost answers, restarts and wrong clocks', () => {
  test.each([
    ['alone', []],
    ['and restores', RESTORES],
    ['and refusals', REFUSALS],
    ['and restores and refusals', [...RESTORES, ...REFUSALS]],
  ])('%s, converge on the latest change to everything', (_, kinds) =>
    check(10, 60, kinds, async (steps, clocks) => {
      const outcome = await play(steps, clocks);
      expectLatest(outcome);
      expectHistory(outcome);
    }),
  );

  // 0.2.0 does not say whether it moved an item or took it out and added it again.
  test('and one on 0.2.0, converge on the latest change to all but items', () =>
    check(12, 60, [step('upgrade')], async (steps, [first, second]) => {
      const outcome = await play(steps, [{ ...first, isOld: true }, second]);
      expectLatest(outcome, { items: false });
      expectHistory(outcome);
    }));

  test('and one on 0.2.0 over restores, converge once it is upgraded', () =>
    check(13, 60, [...RESTORES, step('upgrade')], async (steps) => void (await play(steps, [{ isOld: true }]))));

  test('and clocks that jump and requests that arrive late, still converge and lose no history', () =>
    check(11, 60, UNRULY, async (steps) => expectHistory(await play(steps))));

  test('and all of that over restores and refusals, still converge', () =>
    check(14, 60, [...UNRULY, ...RESTORES, ...REFUSALS], async (steps) => void (await play(steps))));
});
