import { withRun } from './mastery';

test('a run saves only the note just answered and the notes just added, over what another device has synced', () => {
  const synced = [3, 3, 3, 3, 3, 2, 1];
  expect(withRun(synced, [0, 0, 0, 0, 0], [0, -1, 0, 0, 0])).toEqual([3, -1, 3, 3, 3, 2, 1]);
  expect(withRun(synced, [2, 2, 2, 2, 1], [2, 2, 2, 2, 2, 0, 0])).toEqual([3, 3, 3, 3, 2, 2, 1]);
  expect(withRun([2, 2, 2, 2, 1], [2, 2, 2, 2, 1], [2, 2, 2, 2, 2, 0, 0])).toEqual([2, 2, 2, 2, 2, 0, 0]);
});
