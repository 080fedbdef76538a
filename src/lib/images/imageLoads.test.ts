import { ImageLoads } from './imageLoads';

let loads;
beforeEach(() => {
  jest.useFakeTimers();
  loads = new ImageLoads();
});
afterEach(() => jest.useRealTimers());

const watch = (path) => loads.watch(path, () => undefined);

test('a request that hangs fails after ten seconds, and is asked for at a new address', () => {
  watch('/page');
  jest.advanceTimersByTime(9_999);
  expect(loads.get('/page').status).toBe('loading');
  jest.advanceTimersByTime(1);
  expect(loads.get('/page')).toEqual({ status: 'failed', attempt: 0, hangs: 0 });
  loads.retryFailed();
  expect(loads.get('/page')).toEqual({ status: 'loading', attempt: 1, hangs: 1 });
});

test('a slow picture that arrives after its time is shown, and not asked for again', () => {
  watch('/page');
  jest.advanceTimersByTime(12_000);
  loads.loaded('/page');
  jest.advanceTimersByTime(120_000);
  expect(loads.get('/page')).toEqual({ status: 'loaded', attempt: 0, hangs: 0 });
});

test('a failed picture is asked for again by itself, less and less often', () => {
  watch('/cover');
  for (const [attempt, wait] of [5_000, 10_000, 20_000, 40_000, 60_000, 60_000].entries()) {
    loads.failed('/cover');
    jest.advanceTimersByTime(wait - 1);
    expect(loads.get('/cover').attempt).toBe(attempt);
    jest.advanceTimersByTime(1);
    expect(loads.get('/cover')).toEqual({ status: 'failed', attempt: attempt + 1, hangs: 0 });
  }
});

test('one retry serves every failed picture, and leaves loaded ones alone', () => {
  ['/1', '/2', '/3'].forEach(watch);
  loads.failed('/1');
  loads.failed('/2');
  loads.loaded('/3');
  loads.retryFailed();
  expect(['/1', '/2', '/3'].map((path) => loads.get(path).status)).toEqual(['loading', 'loading', 'loaded']);
});

test('a picture that leaves the screen is forgotten, with its timer', () => {
  const stops = [watch('/page'), watch('/page')];
  loads.failed('/page');
  stops[0]();
  expect(loads.get('/page').status).toBe('failed');
  stops[1]();
  expect(loads.get('/page').status).toBe('loading');
  expect(jest.getTimerCount()).toBe(0);
});
