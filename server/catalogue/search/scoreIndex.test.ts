import fc from 'fast-check';
import { ScoreIndex } from './scoreIndex';

const score = (title, composer = 'Anon', more = {}) => ({
  id: `${title}/${composer}`,
  title,
  composer,
  category: 'classical',
  difficulty: 3,
  ...more,
});
const titles = (index, query) => index.find({ page: 1, size: 100, ...query }).items.map(({ title }) => title);

const catalogue = new ScoreIndex([
  score('Für Elise', 'Ludwig van Beethoven'),
  score('Humoresque', 'Antonín Dvořák'),
  score('Mazurek', 'Władysław Szpilman'),
  score('Prelude, Op. 28 No. 4', 'Frédéric Chopin'),
  score('Prelude, Op. 28 No. 14', 'Frédéric Chopin'),
  score('Prelude in C, BWV 846', 'J. S. Bach'),
  score('Fugue in C♯ minor, BWV 849', 'J. S. Bach'),
  score('Back to the Beach'),
  score('Våren på Sørøya', 'Sæverud'),
  score('Großer Walzer', 'Đorđević'),
  score('L’isle joyeuse', 'Debussy'),
  score("Children's Corner", 'Debussy'),
  score('The Swan', 'Saint-Saëns', { arranger: 'Godowsky' }),
  score('Щелкунчик', 'Пётр Чайковский'),
  score('荒城の月', '滝廉太郎'),
  score('100% "Ragtime"'),
  score('Vocalise', 'Rachmaninoff'),
]);

test.each([
  ['fur elise', 'Für Elise'],
  ['ELISE beethoven für', 'Für Elise'],
  ['fu\u0308r', 'Für Elise'],
  ['for elise', 'Für Elise'],
  ['fuer elise', 'Für Elise'],
  ['beeth', 'Für Elise'],
  ['beethovn', 'Für Elise'],
  ['beehtoven', 'Für Elise'],
  ['bethov', 'Für Elise'],
  ['rachmaninov', 'Vocalise'],
  ['dvorak', 'Humoresque'],
  ['wladyslaw', 'Mazurek'],
  ['op.28 no 4', 'Prelude, Op. 28 No. 4'],
  ['op28 no.4', 'Prelude, Op. 28 No. 4'],
  ['chopin nº 04', 'Prelude, Op. 28 No. 4'],
  ['BWV846', 'Prelude in C, BWV 846'],
  ['c# minor', 'Fugue in C♯ minor, BWV 849'],
  ['c-sharp', 'Fugue in C♯ minor, BWV 849'],
  ['soroya saeverud', 'Våren på Sørøya'],
  ['grosser dordevic', 'Großer Walzer'],
  ["l'isle", 'L’isle joyeuse'],
  ['isle', 'L’isle joyeuse'],
  ['childrens', "Children's Corner"],
  ['saint saens', 'The Swan'],
  ['saintsaens', 'The Swan'],
  ['godowsky', 'The Swan'],
  ['петр ЩЕЛК', 'Щелкунчик'],
  ['の月', '荒城の月'],
  ['"100%', '100% "Ragtime"'],
])('%s finds only %s', (q, title) => {
  expect(titles(catalogue, { q })).toEqual([title]);
});

test.each(['%', '"', '.*', "' OR 1=1 --", 'bwv 847', 'op 29', 'elise chopin', 'constructor'])(
  '%s finds nothing',
  (q) => {
    expect(titles(catalogue, { q })).toEqual([]);
  },
);

test('a short word that is found is not also taken for a typo', () => {
  expect(titles(catalogue, { q: 'bach' })).not.toContain('Back to the Beach');
});

test('a half-typed number is a prefix when it matches nothing whole', () => {
  expect(titles(catalogue, { q: 'bwv 84' })).toHaveLength(2);
});

test.each([
  ['whole words, then prefixes, then typos', 'sonat', ['Sonat for a Long Evening', 'Sonata', 'Sonet']],
  ['prefixes before a whole word and a typo', 'grand sonat', ['Grande Sonate', 'Grand Sonet']],
  ['words in the typed order', 'op 10 no 3', ['Etude Op. 10 No. 3', 'Air Op. 3 No. 10']],
  ['the shorter title', 'minuet', ['Minuet', 'A Little Minuet']],
])('ranks %s', (_rule, q, expected) => {
  expect(titles(new ScoreIndex(expected.toReversed().map((title) => score(title))), { q })).toEqual(expected);
});

test("ranks a composer's pieces above those that they arranged", () => {
  const index = new ScoreIndex([score('Air', 'Bach', { arranger: 'Liszt' }), score('Un sospiro', 'Liszt')]);
  expect(titles(index, { q: 'liszt' })).toEqual(['Un sospiro', 'Air']);
});

test('lists by difficulty, then by title with numbers in order, and filters', () => {
  const easy = score('Waltz', 'Anon', { difficulty: 1, category: 'popular' });
  const index = new ScoreIndex([score('Fugue'), score('Etude 10'), score('Étude 2'), easy]);
  expect(titles(index, {})).toEqual(['Waltz', 'Étude 2', 'Etude 10', 'Fugue']);
  expect(titles(index, { category: 'popular' })).toEqual(['Waltz']);
  expect(titles(index, { q: 'waltz', difficulty: 3 })).toEqual([]);
});

test('after any changes, its pages join up to what a new index answers', () => {
  const phrase = fc.array(fc.constantFrom('air', 'aria', 'sonata', 'sonate', "l'air", '1', '12'), { maxLength: 3 });
  const change = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'e'), fc.option(phrase));
  const property = fc.property(fc.array(change, { maxLength: 30, size: 'max' }), phrase, (changes, words) => {
    const index = new ScoreIndex([]);
    const kept = new Map();
    for (const [id, title] of changes) {
      if (title) index.put(kept.set(id, score(title.join(' '), 'Anon', { id })).get(id));
      else if (kept.delete(id)) index.remove(id);
    }
    const q = words.join(' ') || undefined;
    const paged = [1, 2, 3].flatMap((page) => index.find({ q, page, size: 2 }).items);
    expect(paged).toEqual(new ScoreIndex([...kept.values()]).find({ q, page: 1, size: 6 }).items);
  });
  fc.assert(property, { seed: 1 });
});

test('any title that holds a letter is found by itself', () => {
  const title = fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `${text} x`);
  const property = fc.property(title, (q) => titles(new ScoreIndex([score(q)]), { q }).length === 1);
  fc.assert(property, { seed: 1, numRuns: 500 });
});
