import { conversionOf } from '../../../tests/support/conversion';
import { pianoScore } from '../../../tests/support/editions';
import { textOf } from '../../scores/musicxml/xml';

const ly = String.raw;

const converted = conversionOf({
  dynamics: pianoScore(ly`c4\p\< d e f\f | g1_\markup { \dynamic pp \italic dolce }`, 'R1*2'),
  repeats: pianoScore(
    ly`\partial 4 g4 \repeat volta 3 { c1 } \alternative { { d1 } { e1 } } f1 \bar "|."`,
    ly`r4 R1*4`,
  ),
  daCapo: pianoScore(ly`c1 \mark "Fine" \bar "||" d1 \mark "D.C. al Fine" \bar "||"`, 'R1*2'),
  earlyDaCapo: pianoScore(ly`c1 \bar "||" d1^"Men.d.C." e1`, 'R1*3'),
  percent: pianoScore(ly`\repeat percent 2 { c2 e }`, 'R1*2'),
  changes: pianoScore(
    ly`\key es \major es1 \key d \major \time 3/4 fis4 f! \clef bass d,`,
    ly`\key es \major c1 \key d \major d2.`,
  ),
  twoKeys: pianoScore(ly`\key g \major fis1`, 'fis1'),
  lateStaff: pianoScore(ly`\key g \major g1 << a1 \new Staff { \key g \major d'1 } >>`, ly`\key g \major g1 d`),
  cadenza: pianoScore(ly`\cadenzaOn \repeat unfold 8 { c16[ d e f] } \cadenzaOff \bar "|"`, 's1*2'),
  ossia: pianoScore(ly`c2 << d2 \new Staff = "ossia" \with { alignAboveContext = "up" } { f4 e } >>`, 'c1'),
});

describe('an edition keeps its', () => {
  test('pickup, repeats and endings', () => {
    const { playOrder, measures } = converted('repeats');
    expect(measures.map(({ label }) => label)).toEqual(['0', '1', '2', '3', '4']);
    expect(playOrder).toEqual([1, 2, 3, 2, 3, 2, 4, 5]);
    expect(converted('daCapo').playOrder).toEqual([1, 2, 1]);
    expect(converted('percent').keys('right')).toEqual([60, 64, 60, 64]);
  });

  test('da capo, with the words and the Fine that the list supplies', () => {
    expect(converted('earlyDaCapo', { words: { 'Men.d.C.': 'D.C.' }, fine: 1 }).playOrder).toEqual([1, 2, 3, 1]);
    expect(converted('dynamics', { words: { dolce: 'dolente' } }).texts('words')).toEqual(['dolente']);
    expect(converted('earlyDaCapo', { words: { 'Men.d.C.': '' } }).texts('words')).toEqual([]);
  });

  test('keys, metres, clefs and accidentals', () => {
    const { texts } = converted('changes');
    expect(texts('fifths')).toEqual(['-3', '2']);
    expect(texts('beats')).toEqual(['4', '3']);
    expect(texts('sign')).toEqual(['G', 'F', 'F']);
    expect(texts('accidental')).toEqual(['natural']);
  });

  test('key on each staff, where they differ', () => {
    const { all, texts } = converted('twoKeys');
    expect(all('key').map((key) => `${key.attributes.number}: ${textOf(key, 'fifths')}`)).toEqual(['1: 1', '2: 0']);
    expect(texts('accidental')).toEqual(['sharp']);
  });

  test('one key, where a third staff comes in later', () => {
    const { texts } = converted('lateStaff');
    expect([texts('staves'), texts('fifths')]).toEqual([['3'], ['1']]);
  });
});

test('a long cadenza is cut between its beams by unseen barlines', () => {
  const { measures, texts } = converted('cadenza');
  expect(measures.map(({ quarters }) => quarters)).toEqual([2, 2, 2, 2]);
  expect(texts('bar-style')).toEqual(['none', 'none', 'none', 'light-heavy']);
});

test('an ossia is left out', () => {
  const { keys, texts } = converted('ossia');
  expect(texts('staves')).toEqual(['2']);
  expect(keys('right')).toEqual([60, 62]);
});
