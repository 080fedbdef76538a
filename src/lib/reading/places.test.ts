import { findMeasure } from './places';

/** A pickup, three measures, and a second movement that counts from 1 again. */
const measures = ['0', '1', '2', '2a', '3', '1', '2'].map((label, index) => ({ number: index + 1, label }));
const found = (text, near = 1) => findMeasure(measures, text, near)?.number;

test.each(['2', ' 2 ', '02', '２', 'm. 2', 'Bar 2', '2.', '\u200e2\u00a0'])('%j is measure 2', (text) => {
  expect(found(text)).toBe(3);
});

test('a pickup and a lettered measure are found by what is printed', () => {
  expect([found('0'), found('2A')]).toEqual([1, 4]);
});

test('a number that several movements have means the one being read', () => {
  expect([found('2', 5), found('2', 6), found('3', 7)]).toEqual([3, 7, 5]);
});

test.each(['', ' ', '4', '-1', 'two', '1 2 3'])('%j is no measure', (text) => {
  expect(found(text)).toBeUndefined();
});
