import { nextMultiple, typedNumber } from './stepping';

test.each([
  [60, 65, 55],
  [63, 65, 60],
  [64.8, 70, 60],
])('from %d, steps of five lead to %i and %i', (value, up, down) => {
  expect([nextMultiple(value, 5, 1), nextMultiple(value, 5, -1)]).toEqual([up, down]);
});

test.each(['72', ' 72 ', '７２', '72 bpm', '♩ = 72', '72%', '72,0', '072'])('%j is 72', (text) => {
  expect(typedNumber(text)).toBe(72);
});

test.each(['', 'fast', '60-80'])('%j is no number', (text) => {
  expect(typedNumber(text)).toBeUndefined();
});
