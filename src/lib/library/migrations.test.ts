/** The fixtures are what 0.2.0 stored after a lesson, a piece and a drill, with the last changes unsent. */
import guestProfile from '../../../tests/fixtures/library-0.2.0/browser-guest.json';
import memberProfile from '../../../tests/fixtures/library-0.2.0/browser-member.json';
import { testDevice } from '../../../tests/support/devices';

const MEMBER = '63518930-2580-4f93-a5db-d06a6206a42c';
const MINUET = '93319fd3-4c28-821f-8c95-f6c2e5d7b7d4';

beforeEach(() => jest.useFakeTimers());

const CASES = ['browser', 'phone'].flatMap((platform) => [
  ['a guest', platform, guestProfile, undefined],
  ['a member', platform, memberProfile, MEMBER],
]);

function deviceWith(platform, { indexedDB }) {
  const device = testDevice();
  for (const [name, rows] of Object.entries(indexedDB)) {
    const space = name.slice('library:'.length);
    if (platform === 'phone') device.buckets.set(space, Object.entries(rows));
    else for (const row of Object.entries(rows)) device.rows(space).set(...row);
  }
  return device;
}

async function launch(device, userId) {
  const library = await device.open(userId);
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  return library;
}

function expectWhole(library, userId) {
  expect(library.collections()).toMatchObject([
    { name: 'Exam', items: [{ scoreId: MINUET }] },
    ...(userId ? [{ name: 'Recital' }] : []),
  ]);
  expect([library.favourites().map(({ id }) => id), library.recentIds()]).toEqual([[MINUET], [MINUET]]);
  expect([library.history().length, library.quizResults().length]).toEqual(userId ? [2, 2] : [1, 1]);
  expect(library.settings()).toEqual({ metronomeSound: 'wood', labelStyle: userId ? 'solfege' : 'letter' });
  expect(library.get('lesson', MINUET)).toMatchObject({ step: 3, of: 13, learnt: false });
  expect(library.get('piece', MINUET)).toMatchObject({ progress: 2, tempoPct: 90, hands: 'left' });
  expect(library.get('drill', 'bass')).toMatchObject({ questions: 10, streaks: expect.arrayContaining([-1]) });
  expect(library.get('display', 'default').turnsAsPlayed).toBe(true);
  expect(library.get('playerSettings', 'default').countIn).toBe(true);
  // Four unsent changes, four values that now follow the account, and a guest's collection with its item.
  expect(library.waiting()).toBe(userId ? 8 : 10);
}

test.each(CASES)(
  "%s's library on a %s opens whole, wherever the upgrade is killed",
  async (_, platform, profile, userId) => {
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      const device = deviceWith(platform, profile);
      let left = writes;
      device.beforeWrite = async () => left-- > 0 || Promise.reject(new Error('Killed, or the disk is full.'));
      expectWhole(await launch(device, userId), userId);
      wasKilled = left < 0;

      device.beforeWrite = async () => undefined;
      expectWhole(await launch(device, userId), userId);
      expectWhole(await launch(device, userId), userId);
      expect(device.summaries.get(MINUET).summary.title).toBe('Minuet');
      expect(device.buckets.size).toBe(0);
      for (const key of device.rows(userId ? `user-${userId}` : 'guest').keys()) {
        expect(key).toMatch(/^(record|change|local|state)\//);
      }
    }
  },
);

test("a preview's records, a withdrawn score and the input come over, past damaged rows", async () => {
  const rows = {
    'memo/lesson:a:preview': '{"step":2,"of":5,"learnt":false}',
    'memo/preview:a': '{"progress":3}',
    'memo/input': '{"source":"midi"}',
    'memo/piece:b': '{"progress"',
    'recent/b': '1e99',
    'score/a': '{"unavailable":true}',
  };
  const device = deviceWith('browser', { indexedDB: { 'library:guest': rows } });
  const library = await launch(device);
  expect([library.get('lesson', 'a.preview').step, library.get('piece', 'a.preview').progress]).toEqual([2, 3]);
  expect([library.get('input', 'default').source, device.summaries.get('a').withdrawn]).toEqual(['midi', true]);
  expect(library.waiting()).toBe(2);
});

test('what a tab that was left open on 0.2.0 saves after the upgrade is taken in at the next launch', async () => {
  const device = deviceWith('browser', guestProfile);
  await launch(device);
  device.rows('guest').set('memo/lesson:late', '{"step":2,"of":5,"learnt":true}');
  expect((await launch(device)).get('lesson', 'late').learnt).toBe(true);
});
