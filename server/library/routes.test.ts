import { randomUUID } from 'node:crypto';
import { MAX_RECORD_BYTES, MAX_RECORDS } from '../../src/constants/library';
import { caller, signIn } from '../../tests/support/accounts';
import { published, restore, withdraw } from '../../tests/support/catalogue';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';

let server, a, b, c;
beforeAll(async () => {
  server = await startServer();
  const publish = (title) => published(server, 'score.musicxml', plainScore({ title, composer: 'Test' }));
  [a, b, c] = (await Promise.all(['A', 'B', 'C'].map(publish))).map(({ id }) => id);
}, 120_000);
afterAll(() => server.stop());

const itemsAt = async (user, path) => (await user.call('GET', path)).body.items;
const scoreIds = async (user, path) => (await itemsAt(user, path)).map(({ scoreId }) => scoreId);
const statusOf = async (call) => (await call).status;
const quiet = (since = 0) => ({ since, sentAt: Date.now(), changes: [] });
const QUIZ = { drill: 'keyFind', questions: 20, correct: 17, waitSec: 1.5, finishedAt: '2027-01-02T11:00:00.000Z' };

describe('favourites', () => {
  test('are added once, listed newest first, and removed', async () => {
    const ann = await signIn(server);
    await ann.call('PUT', `/favorites/${a}?changedAt=2020-01-01T01:00:00+01:00`);
    for (const id of [b, a]) expect(await statusOf(ann.call('PUT', `/favorites/${id}`))).toBe(204);
    expect(await itemsAt(ann, '/favorites')).toEqual([
      { scoreId: b, addedAt: expect.stringMatching(/Z$/) },
      { scoreId: a, addedAt: '2020-01-01T00:00:00.000Z' },
    ]);
    expect(await statusOf(ann.call('DELETE', `/favorites/${b}`))).toBe(204);
    const statuses = [a, b, '%00'].map((id) => statusOf(ann.call('GET', `/favorites/${id}`)));
    expect(await Promise.all(statuses)).toEqual([200, 404, 404]);
    expect(await statusOf(ann.call('PUT', `/favorites/${randomUUID()}`))).toBe(404);
    expect(await statusOf(ann.call('PUT', `/favorites/${a}?changedAt=yesterday`))).toBe(400);
  });

  test('take the latest change, removals included, and none from the future', async () => {
    const ann = await signIn(server);
    await ann.call('DELETE', `/favorites/${a}?changedAt=2021-01-01T00:00:00Z`);
    await ann.call('PUT', `/favorites/${a}?changedAt=2020-01-01T00:00:00Z`);
    await ann.call('PUT', `/favorites/${b}?changedAt=2021-01-01T00:00:00Z`);
    await ann.call('DELETE', `/favorites/${b}?changedAt=2020-01-01T00:00:00Z`);
    await ann.call('PUT', `/favorites/${c}?changedAt=2999-01-01T00:00:00Z`);
    await ann.call('DELETE', `/favorites/${c}?changedAt=${new Date().toISOString()}`);
    expect(await scoreIds(ann, '/favorites')).toEqual([b]);
  });

  test("merge a guest's list, without unknown scores or what was removed since", async () => {
    const ann = await signIn(server);
    await ann.call('PUT', `/favorites/${a}`);
    await ann.call('DELETE', `/favorites/${c}`);
    const items = [a, b, b, c, randomUUID()].map((scoreId) => ({ scoreId, addedAt: '2020-01-01T00:00:00Z' }));
    const { body } = await ann.call('POST', '/favorites', { items });
    expect(body.items.map(({ scoreId }) => scoreId)).toEqual([a, b]);
  });
});

describe('collections', () => {
  test('are made, renamed, filled, ordered and deleted', async () => {
    const ann = await signIn(server);
    const made = await ann.call('POST', '/collections', { name: '  Recital ' });
    expect(made).toMatchObject({ status: 201, body: { id: expect.any(String), name: 'Recital', items: [] } });
    const path = `/collections/${made.body.id}`;
    const name = `<b>'); DROP TABLE users; 🎹`;
    expect((await ann.call('PATCH', path, { name })).body).toEqual({ ...made.body, name });
    for (const id of [a, b, c, a]) expect(await statusOf(ann.call('PUT', `${path}/items/${id}`))).toBe(204);
    await ann.call('PUT', `${path}/items/${c}`, { position: 0 });
    await ann.call('DELETE', `${path}/items/${a}`);
    expect((await itemsAt(ann, '/collections'))[0].items).toEqual([
      { scoreId: c, position: 0 },
      { scoreId: b, position: 1 },
    ]);
    expect(await statusOf(ann.call('DELETE', path))).toBe(204);
    expect([await statusOf(ann.call('GET', path)), await itemsAt(ann, '/collections')]).toEqual([404, []]);
    expect(await statusOf(ann.call('POST', '/collections', { name }))).toBe(201);
  });

  test('refuse a name in use, also when asked at the same moment, and one of no or too many characters', async () => {
    const ann = await signIn(server);
    const create = (name) => ann.call('POST', '/collections', { name });
    const statuses = await Promise.all(['Études', ' études', 'E\u0301TUDES'].map((name) => statusOf(create(name))));
    expect(statuses.sort()).toEqual([201, 409, 409]);
    const path = `/collections/${(await create('Scales')).body.id}`;
    expect(await statusOf(ann.call('PATCH', path, { name: 'ÉTUDES' }))).toBe(409);
    expect(await statusOf(ann.call('PATCH', path, { name: 'SCALES' }))).toBe(200);
    for (const name of ['  ', 'x'.repeat(41), 7, undefined]) {
      expect(await create(name)).toMatchObject({
        status: 400,
        body: { error: { message: 'name must have 1 to 40 characters.' } },
      });
    }
  });
});

test.each([
  ['/sessions', () => ({ ...HISTORY_ENTRY, scoreId: a }), { tempoPct: 201 }, /^tempoPct must be/],
  ['/quiz-results', () => QUIZ, { correct: 21 }, /^correct must not exceed/],
])('%s stores a record once however often it is sent, and refuses a bad one', async (path, fields, fault, message) => {
  const ann = await signIn(server);
  const record = { id: randomUUID(), ...fields() };
  const statuses = await Promise.all([1, 2, 3].map(() => statusOf(ann.call('POST', path, record))));
  expect(statuses.sort()).toEqual([200, 200, 201]);
  const { status, body } = await ann.call('POST', path, { ...record, id: randomUUID(), ...fault });
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(message)]);
  expect(await itemsAt(ann, path)).toEqual([{ ...record, userId: ann.user.id }]);
});

test('sync and the plain calls see the same data, and a sync with nothing new carries nothing', async () => {
  const ann = await signIn(server);
  await ann.call('PATCH', '/me', { labelStyle: 'solfege' });
  const value = { metronomeSound: 'wood' };
  const change = { kind: 'setting', id: 'metronomeSound', value, chain: 'c', step: 1, base: 0, madeAt: 5 };
  const { body } = await ann.call('POST', '/sync', { since: 0, sentAt: 5, changes: [change] });
  expect(body.records.map(({ value }) => value)).toEqual([{ labelStyle: 'solfege' }, value]);
  expect((await ann.call('GET', '/me')).body).toMatchObject({ labelStyle: 'solfege', metronomeSound: 'wood' });
  expect((await ann.call('POST', '/sync', quiet(body.cursor))).body).toEqual({
    records: [],
    cursor: body.cursor,
    more: false,
    refused: [],
    catalogue: expect.any(String),
  });
  expect(await statusOf(ann.call('POST', '/sync', { ...quiet(), changes: Array(501).fill(change) }))).toBe(400);
});

test('a sync takes every good change, and gives the reason for each of the others', async () => {
  const ann = await signIn(server);
  const change = (kind, id, value) => ({ kind, id, value, chain: 'c', step: 1, base: 0, madeAt: 5 });
  const stroke = { points: [[1, 2]], note: "it's \0 <b>🎹" };
  const changes = [
    change('setting', 'metronomeSound', { metronomeSound: 'gong' }),
    change('annotation', 'x', stroke),
    null,
    change('annotation', 'large', { text: 'x'.repeat(MAX_RECORD_BYTES) }),
    change('annotation', 'deep', { list: JSON.parse(`${'['.repeat(100)}${']'.repeat(100)}`) }),
    change('no/kind', 'x', {}),
    change('annotation', 'text', 'words'),
    change('favourite', a, { scoreId: a, addedAt: '2027-01-01T01:00:00+01:00', colour: 'red' }),
  ];
  const { status, body } = await ann.call('POST', '/sync', { since: 0, sentAt: 5, changes });
  expect([status, ...body.records.map(({ value }) => value)]).toEqual([
    200,
    stroke,
    { scoreId: a, addedAt: '2027-01-01T00:00:00.000Z', colour: 'red' },
  ]);
  expect(body.refused[0]).toMatchObject({ kind: 'setting', id: 'metronomeSound', code: 'bad_field' });
  expect(body.refused.map(({ index, reason }) => [index, reason])).toEqual([
    [0, 'metronomeSound must be one of click, wood, beep.'],
    [2, expect.stringMatching(/expected object/)],
    [3, 'A record can hold 64 kB at most.'],
    [4, 'A record can be nested 16 deep at most.'],
    [5, 'kind must be a name of 1 to 32 letters and digits.'],
    [6, 'value must be an object or null.'],
  ]);
});

test('a full account refuses what needs room, and a removal makes room', async () => {
  const ann = await signIn(server);
  await ann.call('PUT', `/favorites/${a}`);
  await server.query(`UPDATE libraries SET records = ${MAX_RECORDS} WHERE user_id = '${ann.user.id}'`);
  expect((await ann.call('PUT', `/favorites/${b}`)).body.error.code).toBe('library_full');
  await ann.call('DELETE', `/favorites/${a}`);
  expect(await statusOf(ann.call('PUT', `/favorites/${b}`))).toBe(204);
});

test('0.2.0 ignores `refused`, so a full account gives it an answer that it cannot read, and it keeps its changes', async () => {
  const ann = await signIn(server);
  await ann.call('PUT', `/favorites/${a}`);
  await server.query(`UPDATE libraries SET records = ${MAX_RECORDS} WHERE user_id = '${ann.user.id}'`);
  const change = (id, value) => ({ kind: 'favourite', id, value, chain: id, step: 1, base: 0, madeAt: Date.now() });
  const send = async (changes, more) => (await ann.call('POST', '/sync', { ...quiet(), changes, ...more })).body;
  const waiting = [change(b, { scoreId: b, addedAt: QUIZ.finishedAt })];
  const refused = [{ id: b, code: 'library_full' }];

  const answer = await send(waiting);
  expect(answer).toMatchObject({ refused, records: [{ id: a }] });
  expect(answer).not.toHaveProperty('catalogue');
  expect(await send(waiting, { checkpoint: '' })).toMatchObject({ refused, catalogue: expect.any(String) });

  waiting.push(change(a, null));
  await send(waiting);
  expect(await send(waiting)).toMatchObject({ refused: [], catalogue: expect.any(String) });
  expect(await scoreIds(ann, '/favorites')).toEqual([b]);
});

test('a checkpoint is known until the database loses it, and only to its own account', async () => {
  const [ann, bob] = [await signIn(server), await signIn(server)];
  const syncOf = async (user, { cursor, checkpoint }) =>
    (await user.call('POST', '/sync', { ...quiet(cursor), checkpoint })).body;
  const first = await syncOf(ann, { cursor: 0, checkpoint: '' });
  await ann.call('PUT', `/favorites/${a}`);
  const second = await syncOf(ann, first);
  expect(second.records).toMatchObject([{ id: a, changedAt: expect.any(Number) }]);
  expect(await syncOf(ann, second)).toEqual({ ...second, records: [] });
  expect((await syncOf(bob, second)).restart).toBe(true);
  await server.query(`DELETE FROM library_devices WHERE user_id = '${ann.user.id}'`);
  expect((await syncOf(ann, second)).restart).toBe(true);
});

test('no history entry is stored in the future', async () => {
  const ann = await signIn(server);
  const finishedAt = new Date(Date.now() + 40 * 86_400_000).toISOString();
  await ann.call('POST', '/quiz-results', { id: 'q', ...QUIZ, finishedAt });
  const [result] = (await ann.call('GET', '/quiz-results')).body.items;
  expect(Date.parse(result.finishedAt)).toBeLessThanOrEqual(Date.now());
});

test("nobody sees or changes another's records, even by their ids, and deleting the account erases them", async () => {
  const [ann, bob] = [await signIn(server), await signIn(server)];
  const { id } = (await ann.call('POST', '/collections', { name: 'Recital' })).body;
  await ann.call('PUT', `/favorites/${a}`);
  await ann.call('POST', '/quiz-results', { id, ...QUIZ });
  const before = (await ann.call('POST', '/sync', quiet())).body;

  expect((await bob.call('POST', '/sync', quiet())).body.records).toEqual([]);
  expect(await statusOf(bob.call('PUT', `/collections/${id}/items/${a}`))).toBe(404);
  expect(await statusOf(bob.call('POST', '/quiz-results', { id, ...QUIZ, correct: 0 }))).toBe(201);
  const removal = { kind: 'collection', id, value: null, chain: 'c', step: 1, base: 0, madeAt: Date.now() };
  await bob.call('POST', '/sync', { ...quiet(), changes: [removal] });
  expect((await ann.call('POST', '/sync', quiet())).body).toEqual(before);

  const rowsOfAnn = () => server.query(`SELECT id FROM library_records WHERE user_id = '${ann.user.id}'`);
  expect(await rowsOfAnn()).toHaveLength(3);
  await ann.call('DELETE', '/me');
  expect(await rowsOfAnn()).toEqual([]);
});

test('anyone can look scores up, and a withdrawn one stays in its lists', async () => {
  const ann = await signIn(server);
  const lookUp = async () => (await caller(server)('POST', '/score-lookup', { ids: [c, randomUUID()] })).body;
  await ann.call('PUT', `/favorites/${c}`);
  const before = await lookUp();
  expect([before.items.length, await lookUp()]).toEqual([1, before]);
  await withdraw(server, c);
  const after = await lookUp();
  expect(after.items).toMatchObject([{ summary: { id: c, title: 'C' }, withdrawn: true }]);
  expect(after.version).not.toBe(before.version);
  expect(await scoreIds(ann, '/favorites')).toEqual([c]);
  await restore(server, c);
  expect((await lookUp()).items[0].withdrawn).toBe(false);
});
