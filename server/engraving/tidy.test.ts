import { metronome, note, notes, read, score, tempo, words } from '../../tests/support/musicxml';
import { tidyScore } from './tidy';

const BAR = note('C4');

function tidied(measures, options = {}, warnings = []) {
  return tidyScore(read(score(measures, options)).notation, new Map(), warnings);
}
const texts = (xml, name) => [...xml.matchAll(new RegExp(`<${name}(?: [^>]*)?>([^<]*)`, 'g'))].map(([, text]) => text);

test.each([
  ['a run written for playback', [100, 90, 80, 70], ['100']],
  ['a repeated mark', [100, 0, 0, 0, 100], ['100']],
  ['a new tempo', [100, 0, 0, 0, 60], ['100', '60']],
])('prints the metronome marks of %s', (_, marks, printed) => {
  expect(texts(tidied(marks.map((bpm) => (bpm ? metronome('quarter', bpm) : '') + BAR)), 'per-minute')).toEqual(
    printed,
  );
});

test('a bare number that sets the tempo is not printed', () => {
  expect(texts(tidied([words('Lento', tempo(50)) + BAR, words('48', tempo(48)) + BAR]), 'words')).toEqual(['Lento']);
});

test('a mark typed in a music font becomes a metronome mark', () => {
  const xml = tidied([words('Allegro q = 120') + BAR]);
  expect(['words', 'beat-unit', 'per-minute'].flatMap((name) => texts(xml, name))).toEqual([
    'Allegro ',
    'quarter',
    '120',
  ]);
});

test('characters that the fonts lack are left out, with a warning', () => {
  const warnings = [];
  expect(texts(tidied([words('Медленно B♭') + BAR, words('dolce 慢板') + BAR], {}, warnings), 'words')).toEqual([
    'Медленно B\uea64',
    'dolce ',
  ]);
  expect(warnings).toEqual([expect.stringContaining('measure 2')]);
});

test('a file with no accidentals gets those that its key and measure call for', () => {
  expect(texts(tidied([notes('F#4 F4 F4 Bb4'), notes('Bb4 F#4', 2)], { fifths: 1 }), 'accidental')).toEqual([
    'natural',
    'flat',
    'flat',
  ]);
});

test("a hidden note shows no ornament, but still ends a trill's line", () => {
  const notations = '<ornaments><mordent/><wavy-line type="stop"/></ornaments>';
  const xml = tidied([note('C4', 2) + note('D4', 2, { attributes: 'print-object="no"', notations })]);
  expect(xml).toContain('<ornaments><wavy-line type="stop"/></ornaments>');
});

test('measures are numbered as they are labelled, and parts have no name', () => {
  const xml = tidied([note('G4', 1), BAR]);
  expect([...xml.matchAll(/<measure [^>]*number="(\d+)"/g)].map(([, number]) => number)).toEqual(['0', '1']);
  expect(xml).not.toContain('Piano');
});
