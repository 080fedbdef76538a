import { msAtBeat } from './tempo';

const slowThenFast = [
  { beat: 0, bpm: 60 },
  { beat: 2, bpm: 120 },
];

test.each([
  [0, 0],
  [1.5, 1500],
  [2, 2000],
  [4, 3000],
])('beat %d of a measure that doubles its tempo at beat 2 is at %d ms', (beat, ms) => {
  expect(msAtBeat(slowThenFast, beat)).toBe(ms);
});
