import { CLAIM_WAIT_MS, DAY_MS, KEPT_SESSIONS } from '../../constants/membership';
import { ServerClock } from '../api/serverClock';
import { Allowance } from './allowance';

let stored, login, answer, claimed;

const NOON = new Date(2027, 0, 5, 12).getTime();

const storage = { getItem: async () => stored, setItem: async (_key, value) => void (stored = value) };
const api = {
  clock: undefined,
  async request({ body, token, signal }) {
    const result = await answer(signal);
    if (body && 'data' in result) claimed.push(`${token} ${body.scoreId}`);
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
  jest.useFakeTimers({ now: NOON });
  api.clock = new ServerClock();
  [stored, login, claimed] = [null, undefined, []];
  answer = () => ({ data: { remaining: 2 } });
});

test('the device counts three pieces a day, across restarts, tabs and a sign-in', async () => {
  const [first, second] = [launch(), launch()];
  expect(await claimAll(first, 'aab')).toEqual([true, true, true]);
  expect(await claimAll(second, 'cd')).toEqual([true, false]);
  signInAs('ann');
  expect(await claimAll(launch(), 'da')).toEqual([false, true]);
  jest.advanceTimersByTime(DAY_MS);
  expect(await claimAll(second, 'cd')).toEqual([true, true]);
  expect(second.remainingFor('a')).toBe(1);
});

test("a refusal enforces the server's count for that user alone, and uses nothing on the device", async () => {
  const allowance = launch();
  signInAs('ann');
  answer = () => ({ error: 'forbidden' });
  expect([await allowance.claim('a'), allowance.remainingFor('z')]).toEqual([false, 0]);
  signInAs('bob');
  expect(allowance.remainingFor('z')).toBe(3);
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

test("a guest's pieces join the count of the first to sign in, and stay open if that is used up", async () => {
  const allowance = launch();
  await claimAll(allowance, 'ab');
  answer = () => (claimed.length === 0 ? { data: { remaining: 0 } } : { error: 'forbidden' });
  signInAs('ann');
  await allowance.refresh();
  expect(await claimAll(allowance, 'abc')).toEqual([true, true, false]);
  answer = () => ({ data: { remaining: 3 } });
  signInAs('bob');
  await allowance.refresh();
  expect(claimed).toEqual(['ann a']);
});

test("a piece begun on another device is open here, even when this device's count is used up", async () => {
  const allowance = launch();
  await claimAll(allowance, 'abc');
  signInAs('ann');
  answer = () => ({ data: { remaining: 0, scoreIds: ['x'] } });
  await allowance.refresh();
  expect([allowance.remainingFor('x'), await claimAll(allowance, 'xy')]).toEqual([undefined, [true, false]]);
});

test('the views are told at midnight', async () => {
  const allowance = launch();
  const stop = allowance.start();
  await claimAll(allowance, 'abc');
  const seen = [];
  allowance.subscribe(() => seen.push(allowance.remainingFor('a')));
  jest.advanceTimersByTime(DAY_MS / 2 - 1);
  expect(seen).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(seen).toEqual([3]);
  stop();
});

describe('the clock', () => {
  const claimOnDay = (day, ids) => {
    jest.setSystemTime(NOON + day * DAY_MS);
    return claimAll(launch(), ids);
  };

  test.each([1, 40])('set %i days forward and back renews nothing, however often', async (days) => {
    await claimOnDay(0, 'abc');
    await claimOnDay(days, 'def');
    expect([await claimOnDay(0, 'ga'), await claimOnDay(days, 'g'), await claimOnDay(-1, 'g')]).toEqual([
      [false, true],
      [false],
      [false],
    ]);
  });

  test("set anywhere while the server answers, it reaches tomorrow's sessions at most", async () => {
    const granted = [];
    for (const day of [0, 40, 41, 400, -40, 1]) {
      jest.setSystemTime(NOON + day * DAY_MS);
      api.clock.set(NOON);
      granted.push((await claimAll(launch(), [`a${day}`, `b${day}`, `c${day}`])).filter(Boolean).length);
    }
    expect(granted).toEqual([3, 3, 0, 0, 0, 0]);
  });

  test('set back by any amount renews nothing while there is no server, also after many days forward', async () => {
    for (let day = 0; day <= KEPT_SESSIONS; day++) await claimOnDay(day, 'abc');
    for (const day of [0, -3, -400]) expect(await claimOnDay(day, 'd')).toEqual([false]);
  });

  test('that was far ahead by mistake costs nothing once it is corrected and the server has answered', async () => {
    await claimOnDay(40, 'abc');
    jest.setSystemTime(NOON);
    api.clock.set(NOON);
    expect(await claimOnDay(0, 'def')).toEqual([true, true, true]);
  });
});

test("0.2.0's visits count as their pieces", async () => {
  const scoreId = '1e4ecd9b-a339-8777-8c43-dbffbba54521';
  stored = JSON.stringify(['one', 'two'].map((visit) => ({ id: `${visit}-${scoreId}`, day: '2027-01-05' })));
  const allowance = launch();
  await allowance.refresh();
  expect([allowance.has(scoreId), allowance.remainingFor('a')]).toEqual([true, 2]);
});
