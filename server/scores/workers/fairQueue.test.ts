import { setImmediate } from 'node:timers/promises';
import { fairQueue } from './fairQueue';

/** Queues tasks whose first letter is their owner, or `_` for none. */
async function queued(size, names) {
  const queue = fairQueue(size);
  const running = new Map();
  for (const name of names) {
    const owner = name[0] === '_' ? undefined : name[0];
    queue(owner, () => new Promise((_, fail) => running.set(name, fail))).catch(() => {});
  }
  await setImmediate();
  return async (ended) => {
    running.get(ended)?.();
    running.delete(ended);
    await setImmediate();
    return [...running.keys()].join(' ');
  };
}

test('one owner never gets the last place', async () => {
  const end = await queued(3, ['a1', 'a2', 'a3', 'a4', 'b1']);
  expect(await end()).toBe('a1 a2 b1');
  expect(await end('b1')).toBe('a1 a2');
  expect(await end('a1')).toBe('a2 a3');
});

test('tasks with no owner fill every place, and give way to an owner who has none', async () => {
  const end = await queued(2, ['_1', '_2', '_3', '_4', 'a1']);
  expect(await end()).toBe('_1 _2');
  expect(await end('_1')).toBe('_2 a1');
});
