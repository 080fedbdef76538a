import { note, notes, read, score } from '../../../tests/support/musicxml';

const run = (text, attributes = '') => `<credit-words ${attributes}>${text}</credit-words>`;
const typed = (type, text) => `<credit><credit-type>${type}</credit-type>${run(text)}</credit>`;
const placed = (justify, size, text, ...runs) =>
  `<credit>${run(text, `justify="${justify}" font-size="${size}"`)}${runs.map((more) => run(more)).join('')}</credit>`;
const creator = (type, name) => `<identification><creator type="${type}">${name}</creator></identification>`;
const field = (title, number = '') =>
  `<work><work-number>${number}</work-number><work-title>${title}</work-title></work>`;
const PAGE = '<defaults><page-layout><page-height>1600</page-height></page-layout></defaults>';

const withHeader = (header) => read(score([note('C4')], { header }));

test.each([
  [
    `<movement-title>Air</movement-title>${creator('composer', 'Bach\n(1685–1750)')}`,
    { title: 'Air', composer: 'Bach' },
  ],
  [`<movement-title>Untitled score</movement-title>${typed('title', 'Air')}`, { title: 'Air' }],
  [creator('composer', 'Composer / arranger') + typed('arranger', 'Ann'), { arranger: 'Ann' }],
  [
    placed('center', 16, 'Easy') + placed('center', 24, 'Air') + placed('right', 12, 'Arr. Ann\nby Bach'),
    { title: 'Air', composer: 'Bach', arranger: 'Ann', keywords: 'Easy' },
  ],
  [placed('center', 24, 'Sonata No. 2, ', 'Storm'), { title: 'Sonata No. 2, Storm' }],
  [placed('center', 12, '3', 'rd', ' Movement'), { keywords: '3rd Movement' }],
  [field('Song') + placed('center', 24, 'Serenade'), { title: 'Serenade', keywords: 'Song' }],
  [field('Old Song.') + typed('title', 'OLD  SONG.'), { title: 'Old Song' }],
  [field('Waltzes', 'Op. 64'), { title: 'Waltzes', opus: 'Op. 64', keywords: 'Op. 64' }],
  [placed('right', 12, 'BWV 846\nJ. S. Bach'), { composer: 'J. S. Bach', opus: 'BWV 846' }],
  [
    creator('composer', 'Bach') + typed('composer', 'J. S. Bach\narr. Ann'),
    { composer: 'J. S. Bach', arranger: 'Ann' },
  ],
  [creator('composer', 'Arranged by Ann'), { arranger: 'Ann' }],
  [
    `${PAGE + field('Air')}<credit>${run('Op. 1', 'justify="center" font-size="20" default-y="90"')}</credit>`,
    { title: 'Air' },
  ],
])('credits of %s', (header, credits) => {
  const { title, composer, arranger, opus, keywords } = withHeader(header);
  expect({ title, composer, arranger, opus, keywords }).toEqual(credits);
});

test.each([
  ['Opus 27 No. 2', 'Op. 27 No. 2'],
  ['op36 Nr.1', 'Op. 36 No. 1'],
  ['Op. 68, "Album" No.8', 'Op. 68 No. 8'],
  ['Op. 10/4', 'Op. 10 No. 4'],
  ['BWV Anhang 114', 'BWV Anh. 114'],
  ['KV545', 'K. 545'],
  ['Hob. XVI:52', 'Hob. XVI:52'],
  ['D 899', 'D. 899'],
  ['Pop 2 in D 3 hands', undefined],
])('the opus in "%s" is %s', (subtitle, opus) => {
  expect(withHeader(typed('subtitle', subtitle)).opus).toBe(opus);
});

test.each([
  ['Nocturne in C sharp Minor', 0, 'C4 C4', 'C♯ minor'],
  ['Waltz in Bb major', 0, 'C4 C4', 'B♭ major'],
  ['Only a minor matter', -1, 'A3 F3', 'F major'],
  ['Air', -1, 'F3 D3', 'D minor'],
  ['Open ending', 1, 'E3 B3', 'E minor'],
  ['Modal', 0, 'D3 D3', undefined],
  ['Atonal', 0, 'F#3 C3', undefined],
])('the key of "%s", with %i fifths and the bass %s, is %s', (title, fifths, bass, key) => {
  const measures = bass.split(' ').map((pitch) => notes(pitch, 4));
  expect(read(score(measures, { fifths, header: field(title) })).key).toBe(key);
});
