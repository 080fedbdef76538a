import { conversionOf } from '../../../tests/support/conversion';
import { pianoScore } from '../../../tests/support/editions';
import { textOf } from '../../scores/musicxml/xml';

const ly = String.raw;

const converted = conversionOf({
  ornaments: pianoScore(ly`c4\trill d\prall e\mordent f\turn | << g2 { s4 s\turn } >> a2\fermata`, 'R1*2'),
  articulations: pianoScore(ly`c4-.~ c-> d-- <e g>\arpeggio`),
  fingering: pianoScore(ly`c4-1 <e-2 g-4> a\finger "5-4" b^\markup \finger 3`, 'c1-5'),
  dynamics: pianoScore(ly`c4\p\< d e f\f | g1_\markup { \dynamic pp \italic dolce }`, 'R1*2'),
  dynamicsLine: ly`\score { \new PianoStaff << \new Staff { c'2 d' } \new Dynamics { s2\ff s\pp } \new Staff { c1 } >> }`,
  pedal: pianoScore('R1*2', ly`c4\sustainOn e g c | d4\sustainOff\sustainOn f a\sustainOff d`),
  octaves: pianoScore(ly`c4 \ottava #1 c'' e'' \ottava #0 c`),
  tempo: pianoScore(ly`\time 6/8 \tempo "Allegro" 4. = 80 c2. \tempo "Lento" 4 = 50 d2.`, 'R2.*2'),
  midiTempo: pianoScore('c1', 'R1', ly`\header { meter = "Andante" } \layout {} \midi { \tempo 4 = 72 }`),
  unprintedRit: pianoScore(
    ly`\set Score.tempoHideNote = ##t \tempo 4 = 100 c1 \tempo 4 = 80 c1 \tempo 4 = 60 c1`,
    'R1*3',
  ),
});

describe('an edition keeps its', () => {
  test('ornaments', () => {
    const { inside, all } = converted('ornaments');
    expect(inside('ornaments')).toEqual(['trill-mark', 'inverted-mordent', 'mordent', 'turn', 'delayed-turn']);
    expect(all('fermata')).toHaveLength(1);
  });

  test('articulations and rolls', () => {
    const { inside, all } = converted('articulations');
    expect(inside('articulations')).toEqual(['staccato', 'accent', 'tenuto']);
    expect(all('arpeggiate')).toHaveLength(2);
  });

  test('fingering, each on its own note', () => {
    const { pitched, all } = converted('fingering');
    expect(pitched.map((note) => all('fingering', note)[0]?.text)).toEqual(['1', '2', '4', '5-4', '3', '5']);
  });

  test('dynamics', () => {
    const { inside, types, texts, events } = converted('dynamics');
    expect(inside('dynamics')).toEqual(['p', 'f', 'pp']);
    expect(types('wedge')).toEqual(['crescendo', 'stop']);
    expect(texts('words')).toEqual(['dolce']);
    expect(events[3]?.velocity).toBeGreaterThan(events[0]?.velocity ?? Infinity);
  });

  test('dynamics between the staves', () => {
    const places = converted('dynamicsLine').all('direction');
    expect(places.map((mark) => `${mark.attributes.placement} ${textOf(mark, 'staff')}`)).toEqual([
      'below 1',
      'below 1',
    ]);
  });

  test('pedalling', () => {
    const { types, events } = converted('pedal');
    expect(types('pedal')).toEqual(['start', 'change', 'stop']);
    expect(events[0]?.soundMs).toBe(1500);
  });

  test('octave lines, at the pitch that sounds', () => {
    const { types, keys, notation } = converted('octaves');
    expect(types('octave-shift')).toEqual(['down', 'stop']);
    expect(notation.directions.map(({ position }) => position)).toEqual([1, 3]);
    expect(keys('right')).toEqual([60, 84, 88, 60]);
  });

  test('tempo marks', () => {
    const { texts, measures } = converted('tempo');
    expect(texts('words')).toEqual(['Allegro', 'Lento']);
    expect(texts('per-minute')).toEqual(['80', '50']);
    expect(measures.map(({ tempos }) => tempos[0]?.bpm)).toEqual([120, 50]);
  });

  test('tempo from its header and its MIDI block, unless the list has a better one', () => {
    expect(converted('midiTempo').texts('words')).toEqual(['Andante']);
    expect(converted('midiTempo').baseBpm).toBe(72);
    expect(converted('midiTempo', { bpm: 90 }).baseBpm).toBe(90);
  });

  test('steady tempo, where unprinted numbers spell out a rit.', () => {
    const tempos = (choices = {}) =>
      converted('unprintedRit', choices).measures.map((measure) => measure.tempos[0]?.bpm);
    expect(tempos()).toEqual([100, 100, 100]);
    expect(tempos({ tempos: { 3: 140 } })).toEqual([100, 100, 140]);
  });
});
