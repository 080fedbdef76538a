import { RETRY_MS } from '../../constants/library';
import { Cache } from './cache';
import { userList } from './state';

const [QUEUE, LIBRARY] = [userList('queue', 'ann'), userList('library', 'ben')];

/** A launch whose first read fails. */
async function launch() {
  jest.useFakeTimers();
  const rows = new Map([
    ['values/format', '"1"'],
    [`lists/${QUEUE}`, '["a"]'],
    [`lists/${LIBRARY}`, '["secret"]'],
  ]);
  const storage = {
    read: jest.fn(async () => [...rows]).mockRejectedValueOnce(new Error('Busy')),
    async write(edits) {
      for (const [key, text] of edits) void (text === null ? rows.delete(key) : rows.set(key, text));
    },
    watch: () => undefined,
  };
  const nothing = async () => null;
  const cache = new Cache(storage, { getItem: nothing, setItem: nothing, removeItem: nothing });
  await jest.advanceTimersByTimeAsync(100);
  return { cache, rows };
}

test('a failed read is tried again, and the downloads that waited join those asked for meanwhile', async () => {
  const { cache, rows } = await launch();
  cache.setList(QUEUE, ['b']);
  await jest.advanceTimersByTimeAsync(RETRY_MS.first);
  expect([cache.list(QUEUE), cache.list(LIBRARY)]).toEqual([['a', 'b'], ['secret']]);
  expect(rows.get(`lists/${QUEUE}`)).toBe('["a","b"]');
});

test("a deleted account's lists do not count as erased until they have been read and deleted", async () => {
  const { cache, rows } = await launch();
  await expect(cache.erase('ben')).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(RETRY_MS.first);
  await cache.erase('ben');
  expect([...rows.values()].join()).not.toContain('secret');
});
