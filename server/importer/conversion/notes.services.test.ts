import { conversionOf } from '../../../tests/support/conversion';
import { pianoScore } from '../../../tests/support/editions';
import { select, textOf } from '../../scores/musicxml/xml';

const ly = String.raw;

const converted = conversionOf({
  voices: pianoScore(ly`<< { e2 f } \\ { c4 r d2 } >>`, 'c1'),
  beams: pianoScore(ly`c8[ d e] f\noBeam g8.[ a16] b16[ a8 g16]`),
  slurs: pianoScore(ly`c4\( d( e) f~ | f2 <c e>2~ | <c e>1\)`, 'R1*3'),
  tuplets: pianoScore(ly`\tuplet 3/2 { c8 d e } \tuplet 6/4 { c16 d e f g a } c4*2/3 d4*2/3 e4*2/3`, 'c1'),
  graces: pianoScore(ly`\acciaccatura d8 c4 \grace { e16 f } g4 \afterGrace d2 { c16 d } | c1`, 'c1 c1'),
  longGraces: pianoScore(ly`c16 d \grace { e8 f g a b a g f } e8 f4 g2`, 'c1'),
  tremolos: pianoScore(ly`c2:16 \repeat tremolo 4 { e16 g }`),
  barRests: pianoScore('c1 d e', 'c1 R1*2'),
  overhang: pianoScore('c2 d1 e2', 'R1*2'),
  crossing: pianoScore(ly`c''1`, ly`c8[ g \change Staff = "up" e' g'] \change Staff = "down" c2`),
  handedOver: pianoScore(ly`<< { c''1 } \\ { g'2 \change Staff = "down" g,2 } >>`, ly`\voiceTwo c1`),
});

describe('an edition keeps its', () => {
  test('voices, with their stems and rests', () => {
    const { pitched, all } = converted('voices');
    expect(pitched.map((note) => `${textOf(note, 'voice')} ${textOf(note, 'stem')}`).slice(0, 4)).toEqual([
      ...['1 up', '1 up', '2 down', '2 down'],
    ]);
    expect(all('rest')).toHaveLength(1);
  });

  test('beams', () => {
    const beams = converted('beams').pitched.map((note) =>
      select(note, 'beam')
        .map(({ text }) => text)
        .join(),
    );
    expect(beams).toEqual([
      ...['begin', 'continue', 'end', ''],
      ...['begin', 'end,backward hook', 'begin,forward hook', 'continue', 'end,backward hook'],
    ]);
  });

  test('slurs and ties', () => {
    const { all, events } = converted('slurs');
    const slurs = all('slur').map(({ attributes }) => `${attributes.type} ${attributes.number}`);
    expect(slurs).toEqual(['start 1', 'start 2', 'stop 2', 'stop 1']);
    expect(events.map(({ midi, durMs }) => [midi, durMs]).slice(3)).toEqual([
      [65, 1500],
      [60, 3000],
      [64, 3000],
    ]);
  });

  test('tuplets, and lengths that are scaled without a number', () => {
    const { all, events } = converted('tuplets');
    const starts = all('tuplet').filter(({ attributes }) => attributes.type === 'start');
    const shown = starts.map((start) => start.attributes['show-number'] ?? all('tuplet-number', start)[0]?.text);
    expect(shown).toEqual(['3', '6', 'none']);
    expect(events.slice(-3).map(({ startMs }) => startMs)).toEqual([1000, 1333, 1667]);
  });

  test('grace notes, before and after their note', () => {
    const { all, keys } = converted('graces');
    expect(all('grace').map(({ attributes }) => attributes.slash)).toEqual(['yes', ...Array(4).fill(undefined)]);
    expect(keys('right', 'grace')).toEqual([62, 64, 65, 60, 62]);
    expect(converted('longGraces').keys('right', 'grace')).toHaveLength(8);
  });

  test('tremolos, as signs', () => {
    const { types, texts, keys, measures } = converted('tremolos');
    expect(types('tremolo')).toEqual(['single', 'start', 'stop']);
    expect(texts('tremolo')).toEqual(['2', '2', '2']);
    expect(keys('right')).toEqual([60, 64, 67]);
    expect(measures[0]?.quarters).toBe(4);
  });

  test('whole-bar rests', () => {
    const { all, measures } = converted('barRests');
    expect(all('rest').map(({ attributes }) => attributes.measure)).toEqual(['yes', 'yes']);
    expect(measures).toHaveLength(3);
  });

  test('hand, where a voice crosses to the other staff', () => {
    const { keys, pitched } = converted('crossing');
    expect(keys('left')).toEqual([48, 55, 64, 67, 48]);
    expect(pitched.slice(1).map((note) => textOf(note, 'staff'))).toEqual(['2', '2', '1', '1', '2']);
  });

  test('hands, where a voice is handed to the one that can reach it', () => {
    const { keys } = converted('handedOver');
    expect(keys('right')).toEqual([79, 84]);
    expect(keys('left')).toEqual([48, 55]);
  });
});

test('a note that hangs over a barline is tied across it', () => {
  const { types, events } = converted('overhang');
  expect(types('tie')).toEqual(['start', 'stop']);
  expect(events.map(({ durMs }) => durMs)).toEqual([1000, 2000, 1000]);
});
