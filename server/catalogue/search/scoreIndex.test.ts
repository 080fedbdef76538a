import fc from 'fast-check';
import { composersAmong, setsAmong } from './groups';
import { ScoreIndex } from './scoreIndex';

const score = (title, composer = 'Anon', more = {}) => ({
  id: `${title}/${composer}`,
  title,
  composer,
  category: 'classical',
  difficulty: 3,
  ...more,
});
const indexOf = (scores) => new ScoreIndex(scores.map(({ keywords, ...score }) => ({ score, keywords })));
const titles = (index, query) => index.find({ page: 1, size: 100, ...query }).items.map(({ title }) => title);

const catalogue = indexOf([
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
  expect(titles(indexOf(expected.toReversed().map((title) => score(title))), { q })).toEqual(expected);
});

test("ranks a composer's pieces above those that they arranged", () => {
  const index = indexOf([score('Air', 'Bach', { arranger: 'Liszt' }), score('Un sospiro', 'Liszt')]);
  expect(titles(index, { q: 'liszt' })).toEqual(['Un sospiro', 'Air']);
});

test('lists by difficulty, then by title with numbers in order, and filters', () => {
  const easy = score('Waltz', 'Anon', { difficulty: 1, category: 'popular' });
  const index = indexOf([score('Fugue'), score('Etude 10'), score('Étude 2'), easy]);
  expect(titles(index, {})).toEqual(['Waltz', 'Étude 2', 'Etude 10', 'Fugue']);
  expect(titles(index, { category: 'popular' })).toEqual(['Waltz']);
  expect(titles(index, { q: 'waltz', difficulty: 3 })).toEqual([]);
});

describe('among real names', () => {
  const [bach, chopin, beethoven] = ['Johann Sebastian Bach', 'Frédéric Chopin', 'Ludwig van Beethoven'];
  const preludes = { set: 'Preludes, Op. 28' };
  const book = { set: 'The Well-Tempered Clavier: Preludes and Fugues', opus: 'BWV 847' };
  const index = indexOf([
    score('Für Elise', beethoven, { opus: 'WoO 59', popularity: 100 }),
    score('Sonata No. 8 "Pathétique": I. Grave', beethoven, { opus: 'Op. 13', popularity: 80 }),
    score('Sonata No. 8 "Pathétique": II. Adagio cantabile', beethoven, { opus: 'Op. 13', popularity: 85 }),
    score('Sonata facile', 'Mozart', { opus: 'K. 545' }),
    score('Ständchen', 'Schubert', { keywords: "Schubert's Serenade" }),
    score('Prelude No. 15 "Raindrop"', chopin, { ...preludes, setPosition: 15, key: 'D♭ major', popularity: 90 }),
    score('Prelude No. 17', chopin, { ...preludes, setPosition: 17, key: 'A♭ major', popularity: 50 }),
    score('Prelude No. 7', chopin, { ...preludes, setPosition: 7, key: 'A major' }),
    score('Nocturne', chopin, { opus: 'Op. 9 No. 1' }),
    score('Waltz in D-flat major "Minute"', chopin, { isVip: true }),
    score('Minuet and Waltz', 'Anon', { popularity: 60 }),
    score('Minuet in G', bach, { difficulty: 1, popularity: 70 }),
    score('Invention No. 8 in F major', bach, { set: 'Two-Part Inventions' }),
    score('Sinfonia No. 8', bach, { set: 'Three-Part Inventions', popularity: 40 }),
    score('Prelude in C minor', bach, { ...book, popularity: 75 }),
    score('Fugue in C minor', bach, book),
    score('Clair de lune', 'Debussy'),
    score('Maple Leaf Rag', 'Joplin', { tags: ['ragtime'] }),
  ]);
  const find = (q) => index.find({ q, page: 1, size: 1 });

  test.each([
    ['fur elise by beethoven', 'Für Elise'],
    ['prelude a major chopin', 'Prelude No. 7'],
    ['a prelude by chopin', 'Prelude No. 15 "Raindrop"'],
    ['serenade', 'Ständchen'],
    ['k 545', 'Sonata facile'],
    ['kv545', 'Sonata facile'],
    ['nocturne opus 9', 'Nocturne'],
    ['the clair de lune', 'Clair de lune'],
    ['raindrop', 'Prelude No. 15 "Raindrop"'],
    ['minute waltz', 'Waltz in D-flat major "Minute"'],
    ['invention 8', 'Invention No. 8 in F major'],
    ['bwv 847 fugue', 'Fugue in C minor'],
    ['pathetique', 'Sonata No. 8 "Pathétique": II. Adagio cantabile'],
    ['maple leaf', 'Maple Leaf Rag'],
    ['ragtime', 'Maple Leaf Rag'],
  ])('%s finds %s first, and is no guess', (q, title) => {
    expect(find(q)).toMatchObject({ items: [{ title }], guess: undefined });
  });

  test.each(['beethovn', 'bwv 84', 'maple lef'])('%s is a guess', (q) => expect(find(q).guess).toBe(true));

  test('"pop" is not "Op."', () => expect(find('pop').total).toBe(0));

  test('a level matches the difficulty', () => {
    expect(titles(index, { q: 'easy bach' })).toEqual(['Minuet in G']);
    expect(titles(index, { q: 'advanced bach' })).toEqual([]);
  });

  test('lists lead with the best known, and a set keeps its own order', () => {
    expect(titles(index, { composer: bach }).slice(0, 3)).toEqual([
      'Prelude in C minor',
      'Minuet in G',
      'Sinfonia No. 8',
    ]);
    expect(titles(index, preludes)).toEqual(['Prelude No. 7', 'Prelude No. 15 "Raindrop"', 'Prelude No. 17']);
    expect(composersAmong(index.all({})).slice(0, 3)).toMatchObject([
      { name: beethoven, count: 3 },
      { name: chopin },
      { name: bach },
    ]);
  });

  test("the beginner's path is not listed as a set of each of its composers", () => {
    expect(setsAmong([chopin, bach].map((composer) => score('Any', composer, { set: "Beginner's path" })))).toEqual([]);
  });

  test("two composers' sets of one name stay apart", () => {
    const sets = setsAmong([chopin, bach, bach].map((composer) => score('Any', composer, { set: 'Preludes' })));
    expect(sets).toMatchObject([
      { composer: bach, count: 2 },
      { composer: chopin, count: 1 },
    ]);
  });
});

test('after any changes, its pages join up to what a new index answers', () => {
  const phrase = fc.array(fc.constantFrom('air', 'aria', 'sonata', 'sonate', "l'air", '1', '12'), { maxLength: 3 });
  const change = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'e'), fc.option(phrase));
  const property = fc.property(fc.array(change, { maxLength: 30, size: 'max' }), phrase, (changes, words) => {
    const index = indexOf([]);
    const kept = new Map();
    for (const [id, title] of changes) {
      if (title) index.put({ score: kept.set(id, score(title.join(' '), 'Anon', { id })).get(id) });
      else if (kept.delete(id)) index.remove(id);
    }
    const q = words.join(' ') || undefined;
    const paged = [1, 2, 3].flatMap((page) => index.find({ q, page, size: 2 }).items);
    expect(paged).toEqual(indexOf([...kept.values()]).find({ q, page: 1, size: 6 }).items);
  });
  fc.assert(property, { seed: 1 });
});

test('any title that holds a letter is found by itself', () => {
  const title = fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `${text} x`);
  const property = fc.property(title, (q) => titles(indexOf([score(q)]), { q }).length === 1);
  fc.assert(property, { seed: 1, numRuns: 500 });
});
