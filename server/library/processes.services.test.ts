import { caller, signIn } from '../../tests/support/accounts';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { startServer } from '../../tests/support/server';

let servers;
beforeAll(async () => {
  const first = await startServer();
  servers = [first, await startServer({ dataDir: first.dataDir })];
}, 120_000);
afterAll(async () => {
  for (const server of servers.toReversed()) await server.stop();
});

async function userOnBoth() {
  const { token } = await signIn(servers[0]);
  return (at) => caller(servers[at % 2], token);
}

test('two processes on one PostgreSQL give a name to one collection only', async () => {
  const callOn = await userOnBoth();
  const replies = await Promise.all(
    Array.from({ length: 8 }, (_, at) => callOn(at)('POST', '/collections', { name: 'Recital' })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(409)]);
});

test('a device that syncs while both processes write misses nothing, and gets nothing twice', async () => {
  const callOn = await userOnBoth();
  const ids = Array.from({ length: 60 }, (_, at) => `s${at}`);
  const send = (id, at) => {
    const change = {
      kind: 'session',
      id,
      value: { ...HISTORY_ENTRY, scoreId: 'a' },
      chain: id,
      step: 1,
      base: 0,
      madeAt: 0,
    };
    return callOn(at)('POST', '/sync', { since: 0, sentAt: 0, changes: [change] });
  };
  let writing = true;
  const writes = Promise.all(ids.flatMap((id) => [send(id, 0), send(id, 1)])).finally(() => (writing = false));

  const received = [];
  for (let round = 0, since = 0, last = false; !last; round++) {
    last = !writing;
    const { body } = await callOn(round)('POST', '/sync', { since, sentAt: 0, changes: [] });
    received.push(...body.records.map(({ id }) => id));
    since = body.cursor;
  }
  expect(new Set((await writes).map(({ status }) => status))).toEqual(new Set([200]));
  expect(received.sort()).toEqual(ids.toSorted());
});
