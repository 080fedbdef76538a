import { CLAIM_WAIT_MS, DAY_MS } from '../../constants/membership';
import { Allowance } from './allowance';

let stored, login, answer, claimed;

const storage = { getItem: async () => stored, setItem: async (_key, value) => void (stored = value) };
const api = {
  async request({ body, token, signal }) {
    const result = await answer(signal);
    if (body && 'data' in result) claimed.push(`${token} ${body.id}`);
    return result;
  },
};
const launch = () => new Allowance(api, { getState: () => ({ login }) }, storage);
const signInAs = (id) => (login = { token: id, user: { id } });
const claimAll = async (allowance, ids) => {
  const granted = [];
  for (const id of ids) granted.push(await allowance.claim(id));
  return granted;
};

beforeEach(() => {
  jest.useFakeTimers();
  [stored, login, claimed] = [null, undefined, []];
  answer = () => ({ data: { remaining: 2 } });
});

test('the device counts three a day, across restarts, tabs and a sign-in', async () => {
  const [first, second] = [launch(), launch()];
  expect(await claimAll(first, 'aab')).toEqual([true, true, true]);
  expect(await claimAll(second, 'cd')).toEqual([true, false]);
  signInAs('ann');
  expect(await claimAll(launch(), 'd')).toEqual([false]);
  jest.advanceTimersByTime(DAY_MS);
  expect(await claimAll(second, 'cd')).toEqual([true, true]);
  expect(second.remaining()).toBe(2);
});

test("a refusal enforces the server's count for that user alone, and uses nothing on the device", async () => {
  const allowance = launch();
  signInAs('ann');
  answer = () => ({ error: 'forbidden' });
  expect([await allowance.claim('a'), allowance.remaining()]).toEqual([false, 0]);
  signInAs('bob');
  expect(allowance.remaining()).toBe(3);
});

test("offline the device's count applies, and the sessions reach their own user's count once", async () => {
  signInAs('ann');
  answer = () => ({ error: 'unreachable' });
  expect(await claimAll(launch(), 'abcd')).toEqual([true, true, true, false]);
  answer = () => ({ data: { remaining: 0 } });
  for (const user of ['bob', 'ann', 'ann']) {
    signInAs(user);
    await launch().refresh();
  }
  expect(claimed).toEqual(['ann a', 'ann b', 'ann c']);
});

test('a server that hangs holds the music up for three seconds at most', async () => {
  signInAs('ann');
  answer = (signal) =>
    new Promise((resolve) => signal.addEventListener('abort', () => resolve({ error: 'unreachable' })));
  const claim = launch().claim('a');
  await jest.advanceTimersByTimeAsync(CLAIM_WAIT_MS);
  expect(await claim).toBe(true);
});

test('a damaged count starts again', async () => {
  stored = '[{"id":';
  expect(await claimAll(launch(), 'abcd')).toEqual([true, true, true, false]);
});
