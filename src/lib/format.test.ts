import { formatTitle } from './format';

test.each([
  ['Nocturne in E-flat major, Op. 9 No. 2', 'Nocturne in E-flat major, Op.~9 No.~2'],
  ['Prelude in C, BWV 846', 'Prelude in C, BWV~846'],
  ['Pathétique Sonata: II. Adagio cantabile', 'Pathétique Sonata: II.~Adagio cantabile'],
  ['Exercises 1 2 3, 4', 'Exercises~1 2 3, 4'],
  ['Für Elise', 'Für Elise'],
])('a number stays on the line of its word: %s', (title, tied) => {
  expect(formatTitle(title)).toBe(tied.replaceAll('~', '\u00a0'));
});
