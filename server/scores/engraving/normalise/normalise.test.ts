import {
  backup,
  direction,
  metronome,
  note,
  notes,
  read,
  score,
  tempo,
  words,
} from '../../../../tests/support/musicxml';
import { segmentsOf } from '../layout/segments';
import { toMusicXml } from '../verovio/source';
import { normaliseScore } from './normalise';

const BAR = note('C4');

function normalised(measures, options = {}, warnings = []) {
  const source = normaliseScore(read(score(measures, options)).notation, warnings);
  return toMusicXml(source, segmentsOf(source.bars, []));
}
const texts = (xml, name) => [...xml.matchAll(new RegExp(`<${name}(?: [^>]*)?>([^<]*)`, 'g'))].map(([, text]) => text);

test.each([
  ['a run written for playback', [100, 90, 80, 70], ['100']],
  ['a repeated mark', [100, 0, 0, 0, 100], ['100']],
  ['a new tempo', [100, 0, 0, 0, 60], ['100', '60']],
])('prints the metronome marks of %s', (_, marks, printed) => {
  expect(texts(normalised(marks.map((bpm) => (bpm ? metronome('quarter', bpm) : '') + BAR)), 'per-minute')).toEqual(
    printed,
  );
});

test('a bare number that sets the tempo is not printed', () => {
  expect(texts(normalised([words('Lento', tempo(50)) + BAR, words('48', tempo(48)) + BAR]), 'words')).toEqual([
    'Lento',
  ]);
});

test('a mark typed in a music font becomes a metronome mark', () => {
  const xml = normalised([words('Allegro q = 120') + BAR]);
  expect(['words', 'beat-unit', 'per-minute'].flatMap((name) => texts(xml, name))).toEqual([
    'Allegro ',
    'quarter',
    '120',
  ]);
});

test('words are kept apart from the dynamic before them and the phrase after, but not from their own ending', () => {
  const marks = '<dynamics><p/></dynamics><words>dolce</words><words>Sempre leg</words><words>ato</words>';
  expect(texts(normalised([direction(marks) + BAR]), 'words')).toEqual([' dolce ', 'Sempre leg', 'ato']);
});

test('a typed range is printed whole', () => {
  const xml = normalised([words('Lento (q = c. 60-66)') + BAR]);
  expect(['words', 'per-minute'].flatMap((name) => texts(xml, name))).toEqual(['Lento ', 'c. 60-66']);
});

test("a music font's letter is printed as the sign that it plays", () => {
  const xml = normalised([words('%', '<sound segno="1"/>') + words('π', '<sound dynamics="37"/>') + BAR]);
  expect(texts(xml, 'words')).toEqual(['\ue047']);
  expect(xml).toContain('<dynamics><pp/></dynamics>');
});

test('words on a closing barline end there, over the top staff', () => {
  expect(normalised([BAR + words('Fine')])).toMatch(
    /placement="above".*halign="right">Fine.*<staff>1<\/staff><\/direction>/,
  );
});

test.each([
  ['only start', [note('C4', 4, { tie: 'start' }), BAR], ['start', 'stop']],
  ['are loose ends', [note('C4', 4, { tie: 'start' }), note('r'), note('C4', 4, { tie: 'stop' })], []],
])('ties that %s are drawn as they are played', (_, measures, ends) => {
  expect([...normalised(measures).matchAll(/<tied type="(\w+)"/g)].map(([, type]) => type)).toEqual(ends);
});

describe('an octave line', () => {
  const shift = (type) => direction(`<octave-shift type="${type}" size="8"/>`);
  const [down, stop] = ['down', 'stop'].map(shift);

  test.each([
    [
      'moves both voices',
      [note('C5', 2) + down + note('C7', 2) + stop + backup() + notes('A4 A6', 2, { voice: 2 })],
      '5 6 4 5',
    ],
    ['leaves the other staff', [down + note('C7') + backup() + note('C3', 4, { staff: 2 }) + stop], '6 3'],
    ['may be written after its notes', [notes('C5 C7', 2) + backup(2) + down, stop + BAR], '5 6 4'],
    ['keeps a tie level', [down + note('C7', 4, { tie: 'start' }) + stop, note('C7', 4, { tie: 'stop' })], '6 6'],
    ['that never ends moves nothing', [down + note('C7')], '7'],
  ])('%s', (_, measures, octaves) => {
    const { steps, notes: written } = normaliseScore(read(score(measures)).notation, []);
    // Treble's bottom line is E4, two steps up its octave, and bass's is G2.
    const printed = [...steps.values()].map((step, at) => Math.floor((step + (written[at].staff ? 18 : 30)) / 7));
    expect(printed.join(' ')).toBe(octaves);
  });
});

test('characters that the fonts lack are left out, with a warning', () => {
  const warnings = [];
  expect(texts(normalised([words('Медленно B♭') + BAR, words('dolce 𓂀') + BAR], {}, warnings), 'words')).toEqual([
    'Медленно B\uea64',
    'dolce ',
  ]);
  expect(warnings).toEqual([expect.stringContaining('measure 2')]);
});

test('a file with no accidentals gets those that its key and measure call for', () => {
  expect(texts(normalised([notes('F#4 F4 F4 Bb4'), notes('Bb4 F#4', 2)], { fifths: 1 }), 'accidental')).toEqual([
    'natural',
    'flat',
    'flat',
  ]);
});

test("a hidden note shows no ornament, but still ends a trill's line", () => {
  const notations = '<ornaments><mordent/><wavy-line type="stop"/></ornaments>';
  const xml = normalised([note('C4', 2) + note('D4', 2, { attributes: 'print-object="no"', notations })]);
  expect(xml).toContain('<ornaments><wavy-line type="stop"/></ornaments>');
});

test('measures are numbered as they are labelled, and parts have no name', () => {
  const xml = normalised([note('G4', 1), BAR]);
  expect([...xml.matchAll(/<measure [^>]*number="(\d+)"/g)].map(([, number]) => number)).toEqual(['0', '1']);
  expect(xml).not.toContain('Piano');
});
