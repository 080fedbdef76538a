import { barline, direction, note, notes, read, REPEAT_END, score, time, words } from '../../../tests/support/musicxml';

const BAR = notes('C4 D4 E4 F4');
const FINAL = barline('right', '<bar-style>light-heavy</bar-style>');
const marksOf = (measures) =>
  read(score(measures)).measures.flatMap(({ number, marks = [] }) =>
    marks.map(({ kind, text }) => `${number} ${kind} ${text}`),
  );

test.each([
  ['an opening tempo alone', [words('Allegro') + BAR, words('dolce') + BAR, words('A tempo') + BAR], []],
  [
    'sections',
    [words('THEME.') + BAR, words('Var. 1') + BAR, words('Meno mosso') + BAR, direction('<coda/>') + BAR],
    ['1 section THEME', '2 section Var. 1', '3 section Meno mosso', '4 section Coda'],
  ],
  ['a rehearsal mark', [BAR, direction('<rehearsal> B </rehearsal>') + BAR], ['2 rehearsal B']],
  [
    'movements after a final barline',
    [words('Allegro') + BAR + FINAL, `<attributes>${time(4, 4)}</attributes>${words('Andante')}${BAR}`],
    ['1 movement Allegro', '2 movement Andante'],
  ],
  [
    'movements that are numbered afresh',
    [1, 2, 1].map((number) => [`number="${number}"`, BAR]),
    ['1 movement Movement 1', '3 movement Movement 2'],
  ],
])('marks for %s', (_, measures, marks) => {
  expect(marksOf(measures)).toEqual(marks);
});

describe('a phrase ends', () => {
  const slur = (type) => ({ notations: `<slur type="${type}"/>` });
  const slurred = note('C4', 1, slur('start')) + notes('D4 E4 F4');

  test.each([
    ['not in running notes', BAR, BAR, undefined],
    ['perhaps on a long note', BAR, note('C4'), 1],
    ['perhaps at a rest', BAR, notes('C4 D4 r r'), 1],
    ['perhaps with a slur', slurred, notes('C4 D4 E4') + note('F4', 1, slur('stop')), 1],
    ['likely with both', slurred, note('C4', 4, slur('stop')), 2],
    ['likely at a fermata', BAR, notes('C4 D4 E4') + note('F4', 1, { notations: '<fermata/>' }), 2],
    ['not in a tie', BAR, note('C4', 4, { tie: 'start' }), undefined],
    ['surely at a repeat sign', BAR, BAR + REPEAT_END, 3],
    ['surely at a double bar', BAR, BAR + barline('right', '<bar-style>light-light</bar-style>'), 3],
  ])('%s', (_, first, second, strength) => {
    const { measures } = read(score([first, second, BAR]));
    expect(measures.map(({ phraseEnd }) => phraseEnd)).toEqual([undefined, strength, 3]);
  });
});
