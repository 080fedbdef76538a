import fc from 'fast-check';
import {
  barline,
  direction,
  ending,
  note,
  read,
  REPEAT_END,
  REPEAT_START,
  score,
  words,
} from '../../../tests/support/musicxml';
import { unfold } from './unfold';

const SIGNS = {
  '|:': REPEAT_START,
  ':|': REPEAT_END,
  ':|x3': barline('right', '<repeat direction="backward" times="3"/>'),
  ':|left': barline('left', '<repeat direction="backward"/>'),
  ']': ending('', 'stop'),
  segno: direction('<segno/>'),
  sign: direction('<coda/>'),
  Coda: words('Coda'),
  ToCoda: words('To Coda'),
  Fine: words('Fine'),
  DC: words('D.C. al Fine'),
  DS: words('D.S. al Coda'),
  DaCapo: words('Menuetto da capo'),
};

/** Measures are parted by "/". "[1,2" opens an ending, and "name=value" is a playback attribute. */
function scoreOf(plan) {
  const sign = (token) =>
    SIGNS[token] ?? (token[0] === '[' ? ending(token.slice(1)) : `<sound ${token.replace(/=(.*)/, '="$1"')}/>`);
  return score(plan.split('/').map((tokens) => (tokens.match(/\S+/g) ?? []).map(sign).join('') + note('C4')));
}

test.each([
  ['a repeat', '/ |: / :| /', '1 2 3 2 3 4'],
  ['a count', '|: :|x3 /', '1 1 1 2'],
  ['an end with no start', '/ :| /', '1 2 1 2 3'],
  ['a second end with no start', ':| / / :|', '1 1 2 3 2 3'],
  ['an end written on the next measure', '/ / :|left', '1 2 1 2 3'],
  ['a start with no end', '/ |: /', '1 2 3'],
  ['two endings', '|: / [1 ] :| / [2 ] /', '1 2 1 3 4'],
  ['three endings', '/ [1 ] :| / [2 ] :| / [3 ] /', '1 2 1 3 1 4 5'],
  ['an ending for two passes', '/ [1,2 ] :| / [3 ]', '1 2 1 2 1 3'],
  ['an ending for a range of passes', '/ [1-3 ] :| / [4 ]', '1 2 1 2 1 2 1 3'],
  ['alternating endings', '/ [1,3 ] :| / [2 ] :| / [4 ]', '1 2 1 3 1 2 1 4'],
  ['a first ending only', '/ [1 ] :| / /', '1 2 1 3 4'],
  ['unclosed endings', '/ [1 / :| / [2 / / :|', '1 2 3 1 4 5 6 5 6'],
  ['a bracket that stops short of its repeat', '/ [1 ] / :| / [2 ]', '1 2 3 1 4'],
  ['a bracket in two pieces', '/ [1 ] / [1 ] :| / [2 ]', '1 2 3 1 4'],
  ['endings with no numbers', '/ [ ] :| / [ ]', '1 2 1 3'],
  ['a second ending that opens a repeat', '/ [1 ] :| / [2 ] |: / :|', '1 2 1 3 4 3 4'],
  ['endings with no repeat', '/ [1 ] / [2 ]', '1 2 3'],
  ['D.C. al Fine', '/ Fine / DC', '1 2 3 1 2'],
  ['D.C. with no Fine', '/ DaCapo /', '1 2 1 2 3'],
  ['D.C. without repeats, by the last ending', '/ [1 ] :| / [2 ] Fine / DC', '1 2 1 3 4 1 3'],
  ['D.C. on a repeat sign', 'Fine / |: DC :|', '1 2 2 1'],
  ['D.S. al Coda', '/ segno / ToCoda / DS / Coda', '1 2 3 4 2 3 5'],
  ['two plain coda signs', 'segno / sign / DS / sign', '1 2 3 1 2 4'],
  ['a repeat within the coda', 'segno ToCoda / DS / Coda |: :|', '1 2 1 3 3'],
  ['an ending after a D.S.', 'segno / [1 ] DS / [2 ]', '1 2 1 3'],
  ['playback attributes', '/ fine=yes / dacapo=yes', '1 2 3 1 2'],
  ['named signs', 'segno=a / segno=b / dalsegno=a', '1 2 3 1 2 3'],
  ['a movement after a Fine', 'Fine / DC / Fine / DC', '1 2 1 3 4 3'],
])('unfolds %s', (_, plan, order) => {
  expect(read(scoreOf(plan)).playOrder.join(' ')).toBe(order);
});

test.each([
  ["Sibelius's text font", words('$'), words('To Ø'), words('Ø')],
  [
    "Sibelius's symbols",
    ...['Segno', 'To Coda', 'CODA'].map((name) =>
      direction(`<other-direction print-object="no">${name}</other-direction>`),
    ),
  ],
  [
    'named symbols',
    ...['<symbol>segno</symbol>', '<words>To </words><symbol>coda</symbol>', '<symbol>coda</symbol>'].map((mark) =>
      direction(mark),
    ),
  ],
])('reads signs written in %s', (_, segno, toCoda, coda) => {
  const measures = ['', segno, toCoda, words('D.S. al Coda'), coda].map((mark) => mark + note('C4'));
  expect(read(score(measures)).playOrder.join(' ')).toBe('1 2 3 4 2 3 5');
});

test.each([
  [
    'numbers',
    ['Segno 1', 'Segno 2', 'To Coda 1', 'To Coda 2', 'D.S. 1 al Coda 1', 'Coda 1', 'D.S. 2 al Coda 2', 'Coda 2'],
  ],
  ['numerals', ['𝄋', '𝄋 II', 'To Coda', 'To Coda II', 'D.S. al Coda', '𝄌', 'D.S. II al Coda II', '𝄌 II']],
  ['doubling', ['𝄋', '𝄋𝄋', 'To 𝄌', 'To 𝄌𝄌', 'D.S. al Coda', '𝄌', 'D.S.S. al Coda', '𝄌𝄌']],
])('pairs signs that are only text, by their %s', (_, texts) => {
  const { playOrder } = read(score(texts.map((text) => words(text) + note('C4'))));
  expect(playOrder.join(' ')).toBe('1 2 3 4 5 1 2 3 6 7 2 3 4 8');
});

test.each(['/ DS /', '/ DS / segno'])('a D.S. with no segno before it is reported and not taken: %s', (plan) => {
  expect(read(scoreOf(plan))).toMatchObject({
    playOrder: [1, 2, 3],
    warnings: expect.arrayContaining([expect.stringMatching(/D\.S\. in measure 2 has no segno/)]),
  });
});

test('a D.C. returns to where the measure numbers last began', () => {
  const measures = [1, 2, 1].map((number) => [`number="${number}"`, note('C4')]);
  expect(read(score([...measures, ['number="2"', note('C4') + SIGNS.DC]])).playOrder).toEqual([1, 2, 3, 4, 3, 4]);
});

test.each(['rit. al fine', 'dolce', 'm.d. solo', 'AD. C major'])('"%s" is no jump', (text) => {
  expect(read(score([words(text) + note('C4')])).measures[0].jumps).toBeUndefined();
});

test('measures record their marks', () => {
  expect(read(scoreOf('|: segno / [1,2 ] :| / [3 ] DS')).measures).toMatchObject([
    { repeatStart: true, repeatEnd: false, jumps: ['segno'] },
    { repeatEnd: true, voltaEnding: 1, voltaPasses: [1, 2] },
    { voltaEnding: 3, jumps: ['dalSegno'] },
  ]);
});

test('a measure that nothing reaches is reported', () => {
  expect(read(scoreOf('segno ToCoda / DS / / Coda')).warnings).toContainEqual(
    expect.stringMatching(/Measure 3 is never/),
  );
});

test('unfolding ends, short of the limit, for any arrangement of marks', () => {
  const tokens = [...Object.keys(SIGNS), '[1', '[2', '[3', '[1,2', '[', 'segno=a', 'dalsegno=a', 'tocoda=b', 'coda=b'];
  const plans = fc.array(fc.subarray(tokens, { maxLength: 4 }), { minLength: 1, maxLength: 12 });
  const endsWithinScore = (plan) => {
    const { playOrder } = read(scoreOf(plan.map((signs) => signs.join(' ')).join('/')));
    expect(playOrder.length).toBeGreaterThan(0);
    expect(playOrder.length).toBeLessThanOrEqual(plan.length * (plan.length + 5));
    expect(playOrder.filter((number) => number < 1 || number > plan.length)).toEqual([]);
  };
  fc.assert(fc.property(plans, endsWithinScore), { seed: 1, numRuns: 2000 });
});

test('20,000 played measures are the most', () => {
  const repeated = (repeatTimes) => [{ repeatStart: true, repeatEnd: true, repeatTimes, jumps: {} }];
  expect(unfold(repeated(20_000), [])).toHaveLength(20_000);
  expect(() => unfold(repeated(20_001), [])).toThrow('more than 20,000 measures');
});
