import { lilyPondFile, pianoScore } from '../../tests/support/editions';
import { readScore } from '../scores/musicxml/readScore';
import { parseXml, select, textOf, walk, type XmlElement } from '../scores/musicxml/xml';
import { checkedMusicXml } from './importEdition';
import { interpret, type Interpretation } from './lilypond/interpret';

const ly = String.raw;
const LOW = 'c1';

/** One run of LilyPond takes them all. */
const SCORES = {
  voices: pianoScore(ly`<< { e2 f } \\ { c4 r d2 } >>`, LOW),
  beams: pianoScore(ly`c8[ d e] f\noBeam g8.[ a16] b16[ a8 g16]`),
  slurs: pianoScore(ly`c4\( d( e) f~ | f2 <c e>2~ | <c e>1\)`, 'R1*3'),
  tuplets: pianoScore(ly`\tuplet 3/2 { c8 d e } \tuplet 6/4 { c16 d e f g a } c4*2/3 d4*2/3 e4*2/3`, LOW),
  graces: pianoScore(ly`\acciaccatura d8 c4 \grace { e16 f } g4 \afterGrace d2 { c16 d } | c1`, 'c1 c1'),
  longGraces: pianoScore(ly`c16 d \grace { e8 f g a b a g f } e8 f4 g2`, LOW),
  ornaments: pianoScore(ly`c4\trill d\prall e\mordent f\turn | << g2 { s4 s\turn } >> a2\fermata`, 'R1*2'),
  articulations: pianoScore(ly`c4-.~ c-> d-- <e g>\arpeggio`),
  tremolos: pianoScore(ly`c2:16 \repeat tremolo 4 { e16 g }`),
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
  barRests: pianoScore('c1 d e', 'c1 R1*2'),
  overhang: pianoScore('c2 d1 e2', 'R1*2'),
  crossing: pianoScore(ly`c''1`, ly`c8[ g \change Staff = "up" e' g'] \change Staff = "down" c2`),
  handedOver: pianoScore(ly`<< { c''1 } \\ { g'2 \change Staff = "down" g,2 } >>`, ly`\voiceTwo c1`),
  cadenza: pianoScore(ly`\cadenzaOn \repeat unfold 8 { c16[ d e f] } \cadenzaOff \bar "|"`, 's1*2'),
  ossia: pianoScore(ly`c2 << d2 \new Staff = "ossia" \with { alignAboveContext = "up" } { f4 e } >>`, LOW),
};
type Name = keyof typeof SCORES;

let interpretation: Interpretation;
beforeAll(async () => {
  const source = Buffer.from(lilyPondFile(...Object.values(SCORES)));
  interpretation = await interpret(new Map([['scores.ly', source]]), 'scores.ly');
});

function converted(name: Name, choices = {}) {
  const score = Object.keys(SCORES).indexOf(name) + 1;
  const xml = checkedMusicXml(interpretation, { score, harmless: [], ...choices });
  const reading = readScore({ bytes: Buffer.from(xml), trackIds: { right: 'right', left: 'left' } });
  function all(wanted: string, root = parseXml(xml)) {
    const found: XmlElement[] = [];
    walk(root, (visited) => visited.name === wanted && found.push(visited));
    return found;
  }
  return {
    ...reading,
    all,
    texts: (wanted: string) => all(wanted).map(({ text }) => text),
    types: (wanted: string) => all(wanted).map(({ attributes }) => attributes.type),
    inside: (wanted: string) => all(wanted).flatMap(({ children }) => children.map((mark) => mark.name)),
    keys: (hand: string, kind = 'note') =>
      reading.events.filter((event) => event.trackId === hand && event.kind === kind).map(({ midi }) => midi),
    pitched: all('note').filter((note) => select(note, 'pitch').length > 0),
  };
}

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

  test('tremolos, as signs', () => {
    const { types, texts, keys, measures } = converted('tremolos');
    expect(types('tremolo')).toEqual(['single', 'start', 'stop']);
    expect(texts('tremolo')).toEqual(['2', '2', '2']);
    expect(keys('right')).toEqual([60, 64, 67]);
    expect(measures[0]?.quarters).toBe(4);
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

test('old syntax is brought up to date, in a Latin-1 include with no version too', async () => {
  const root = ly`\version "2.10.0" \include "notes.ly" \score { \music }`;
  const notes = ly`music = { #(override-auto-beam-setting '(end * * * *) 1 4) #(set-octavation 1)
    c'''8^"légèrement"\sustainDown d''' e''' f''' g'''2\sustainUp }`;
  const files = new Map([
    ['piece.ly', Buffer.from(root)],
    ['notes.ly', Buffer.from(notes, 'latin1')],
  ]);
  const xml = checkedMusicXml(await interpret(files, 'piece.ly'), { score: 1, harmless: [] });
  expect(xml).toMatch(/légèrement.*<pedal type="start".*<octave-shift type="down"/);
  expect(xml.match(/>begin</g)).toHaveLength(2);
});

describe('the MIDI gate rejects', () => {
  const altered = (from: RegExp, to: string) => () =>
    checkedMusicXml({ ...interpretation, rows: interpretation.rows.replace(from, to) }, { score: 1, harmless: [] });

  test.each([
    ['a wrong key', /degree 30/, 'degree 29'],
    ['a wrong onset', /\(note at 1\/2 /, '(note at 5/8 '],
    ['a lost note', /^\(note at 1\/2 .*$/m, ''],
  ])('%s', (_, from, to) => expect(altered(from, to)).toThrow(/LilyPond's MIDI.*measure 1/));
});

test('LilyPond is stopped at its time limit', async () => {
  const endless = new Map([['piece.ly', Buffer.from(lilyPondFile('#(let again () (again))'))]]);
  await expect(interpret(endless, 'piece.ly', 1500)).rejects.toMatchObject({ cause: 'time limit' });
});

test("a score sees none of the editor's settings", async () => {
  process.env.ADMIN_TOKEN = 'kept-from-scores';
  const source = lilyPondFile(pianoScore(ly`c1^#(or (getenv "ADMIN_TOKEN") "unset")`));
  const { rows } = await interpret(new Map([['piece.ly', Buffer.from(source)]]), 'piece.ly');
  delete process.env.ADMIN_TOKEN;
  expect(rows).toContain('"unset"');
});
