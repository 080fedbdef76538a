import { toFreeMs, toStrictMs, withExpression } from '../../../src/lib/score/expression';
import {
  backup,
  barline,
  direction,
  ending,
  note,
  notes,
  read,
  REPEAT_END,
  score,
  tempo,
  words,
} from '../../../tests/support/musicxml';
import { joinCurves } from './curve';

const BAR = notes('C5 D5 E5 F5');
const FERMATA = { notations: '<fermata/>' };
const LEFT = { staff: 2 };

/** At 120 bpm, and followed by enough measures to keep the closing ease away. */
const piece = ([first, ...rest], after = [BAR, BAR]) => read(score([tempo(120) + first, ...rest, ...after]));
const freeLengths = ({ measures }) => measures.map(({ durMs, rubato }) => rubato?.at(-1)[1] ?? durMs);

/** The notes in free time, by start. */
function heard(reading) {
  const curve = joinCurves(reading.measures);
  return withExpression(reading, true)
    .events.map(({ midi, startMs, durMs, soundMs = durMs }) => ({
      midi,
      atMs: toFreeMs(curve, startMs),
      ms: toFreeMs(curve, startMs + soundMs) - toFreeMs(curve, startMs),
    }))
    .sort((a, b) => a.atMs - b.atMs);
}
const gapsOf = (list) => list.slice(1).map(({ atMs }, index) => Math.round(atMs - list[index].atMs));

describe('a fermata', () => {
  test.each([0.25, 1, 4])('holds a note of %d quarters for 1.5 to 2.5 times its length', (quarters) => {
    const [{ ms }] = heard(piece([note('G4', quarters, FERMATA)]));
    expect(ms / (quarters * 500)).toBeGreaterThanOrEqual(1.5);
    expect(ms / (quarters * 500)).toBeLessThanOrEqual(2.5);
  });

  test('is not multiplied by a rit. that leads to it', () => {
    const held = heard(piece([words('molto rit.') + notes('C5 D5 E5') + note('G4', 1, FERMATA)]))[3];
    expect(held.ms).toBeCloseTo(1000, -1);
  });

  test('that the hands reach at different moments is one pause', () => {
    const reading = piece([
      notes('C5 D5 E5') + note('G5', 1, FERMATA) + backup() + note('C3', 4, { ...LEFT, ...FERMATA }),
    ]);
    expect(gapsOf(heard(reading).slice(1, 6))).toEqual([500, 500, 500, 1200]);
  });

  test('on a rest is a longer silence', () => {
    expect(gapsOf(heard(piece([note('C5', 2) + note('r', 2, FERMATA)])))[0]).toBe(3000);
  });

  test('leaves the grace notes after it quick', () => {
    const reading = piece([note('G4', 2, FERMATA) + notes('A4 B4', 0) + note('C5', 2)]);
    expect(gapsOf(heard(reading).slice(0, 4))).toEqual([1860, 70, 70]);
  });

  test('that the file spells out in tempo numbers is not held twice', () => {
    expect(freeLengths(piece([BAR, tempo(60) + note('G4', 4, FERMATA), tempo(120) + BAR]))[1]).toBe(4000);
  });

  test('changes no strict time', () => {
    const strict = ({ events }) => events.map(({ startMs, durMs }) => [startMs, durMs]);
    expect(strict(piece([words('rit.') + note('G4', 4, FERMATA)]))).toEqual(strict(piece([note('G4')])));
  });
});

test.each([
  ['a breath mark', note('G4', 4, { notations: '<articulations><breath-mark/></articulations>' }), 250],
  ['a caesura', note('G4', 4, { notations: '<articulations><caesura/></articulations>' }), 500],
  ['a fermata on a barline', note('G4') + barline('right', '<fermata/>'), 900],
])('%s is a silence', (_, measure, addedMs) => {
  const [first, next] = heard(piece([measure]));
  expect(next.atMs).toBe(2000 + addedMs);
  expect(first.ms).toBeLessThan(2000);
});

describe('a gradual change', () => {
  const beats = (text) => gapsOf(heard(piece([BAR, words(text) + BAR, words('a tempo') + BAR]))).slice(3, 9);

  test.each(['rit.', 'poco rall.', 'ritenuto', 'smorzando', 'allargando', 'Cédez', 'immer langsamer'])(
    '"%s" slows each beat until "a tempo"',
    (text) => {
      const gaps = beats(text);
      expect([gaps[0], gaps[5]]).toEqual([500, 500]);
      for (let beat = 1; beat < 5; beat++) expect(gaps[beat]).toBeGreaterThan(gaps[beat - 1]);
    },
  );

  test.each(['accel.', 'stretto', 'stringendo', 'sempre più mosso'])('"%s" hurries each beat', (text) => {
    const gaps = beats(text);
    expect([gaps[0], gaps[5]]).toEqual([500, 500]);
    for (let beat = 1; beat < 5; beat++) expect(gaps[beat]).toBeLessThan(gaps[beat - 1]);
  });

  test('is slighter with "poco" and stronger with "molto", and is no change with "senza"', () => {
    const lasts = ['senza rit.', 'poco rit.', 'rit.', 'molto rit.'].map((text) => beats(text)[4]);
    expect(lasts[0]).toBe(500);
    expect([...new Set(lasts)].sort((a, b) => a - b)).toEqual(lasts);
  });

  const bent = (measures) =>
    freeLengths(piece(measures, Array(8).fill(BAR)))
      .slice(0, 4)
      .map((ms) => ms !== 2000);

  test('with no end marked lasts for its measure, or as far as its dashes', () => {
    expect(bent([words('rit.') + BAR])).toEqual([true, false, false, false]);
    const dashed = direction('<words>rit.</words><dashes type="start"/>');
    expect(bent([dashed + BAR, BAR, BAR + direction('<dashes type="stop"/>')])).toEqual([true, true, true, false]);
  });

  test('that the file spells out in tempo numbers is not played twice', () => {
    const { measures } = piece([
      BAR,
      words('rit.') + notes('C5 D5') + tempo(90) + notes('E5 F5'),
      words('a tempo') + BAR,
    ]);
    expect(measures[1].rubato).toBeUndefined();
  });
});

describe('the very end', () => {
  test('eases', () => {
    const gaps = gapsOf(heard(piece([BAR, BAR], [BAR])));
    expect(gaps[0]).toBe(500);
    expect(gaps.at(-1)).toBeGreaterThan(580);
    expect(gaps).toEqual(gaps.toSorted((a, b) => a - b));
  });

  test.each([
    ['a repeat', [BAR, BAR, BAR + REPEAT_END], 2],
    ['a Fine', [BAR, BAR + words('Fine'), BAR + words('D.C. al Fine')], 1],
  ])('at %s eases only on the last pass', (_, written, last) => {
    const { measures } = piece(written, []);
    expect(measures.filter(({ rubato }) => rubato)).toEqual([]);
    expect(measures[last].closingRubato.at(-1)[1]).toBeGreaterThan(2200);
  });

  test('at a second ending leaves the first alone', () => {
    const { measures } = piece([BAR, ending(1) + BAR + REPEAT_END, ending(2) + note('C5')], []);
    expect(measures.map(({ rubato, closingRubato }) => [!!rubato, !!closingRubato])).toEqual([
      [false, true],
      [false, false],
      [true, false],
    ]);
  });
});

describe('a rolled chord', () => {
  const rolled = (pitches, sign, options = {}, quarters = 4) =>
    pitches
      .split(' ')
      .map((pitch, index) => note(pitch, quarters, { ...options, chord: index > 0, notations: sign }))
      .join('');
  const hands = (sign) => rolled('E4 G4 C5', sign) + backup() + rolled('C3 G3', sign, LEFT);
  const starts = (measure, count) =>
    heard(piece([measure]))
      .slice(0, count)
      .map(({ midi, atMs }) => `${midi}@${Math.round(atMs)}`)
      .join(' ');

  test.each([
    ['across both staves', hands('<arpeggiate number="1"/>'), '48@0 55@42 64@84 67@126 72@168'],
    ['in each hand', hands('<arpeggiate/>'), '48@0 64@0 55@42 67@42 72@84'],
    ['downwards', rolled('E4 G4 C5', '<arpeggiate direction="down"/>'), '72@0 67@42 64@84'],
    ['as quickly under a fermata', rolled('E4 G4 C5', '<arpeggiate/><fermata/>'), '64@0 67@42 72@84'],
    ['more quickly when short', rolled('E4 G4 C5', '<arpeggiate/>', {}, 0.25), '64@0 67@22 72@44'],
  ])('spreads %s', (_, measure, expected) => {
    expect(starts(measure, expected.split(' ').length)).toBe(expected);
  });

  test('is struck together in strict time', () => {
    const { events } = withExpression(piece([hands('<arpeggiate number="1"/>')]), false);
    expect(events.filter(({ startMs }) => startMs === 0)).toHaveLength(5);
  });
});

test.each([
  ['up the white keys', 'glissando', 'C4', 'C5', [60, 62, 64, 65, 67, 69, 71, 72]],
  ['down the black keys', 'slide', 'F#5', 'F#4', [78, 75, 73, 70, 68, 66]],
])('a glissando runs %s and arrives on time', (_, name, from, to, pitches) => {
  const line = (type) => ({ notations: `<${name} type="${type}"/>` });
  const run = heard(piece([note(from, 2, line('start')) + note(to, 2, line('stop'))])).slice(0, pitches.length);
  expect(run.map(({ midi }) => midi)).toEqual(pitches);
  expect(run.at(-1).atMs).toBe(1000);
  expect(new Set(gapsOf(run.slice(1)))).toEqual(new Set([50]));
});

test('a trill varies a little, and keeps its speed under a fermata', () => {
  const [plain, held] = ['', '<fermata/>'].map((sign) => {
    const reading = piece([note('A3', 2, { notations: `<ornaments><trill-mark/></ornaments>${sign}` })]);
    return heard(reading).filter(({ midi }) => midi < 60);
  });
  expect(held.length).toBeGreaterThan(1.9 * plain.length);
  for (const trill of [plain, held]) {
    expect(trill.map(({ midi }) => midi).join(' ')).toMatch(/^57( 59 57)+$/);
    expect(new Set(gapsOf(trill)).size).toBeGreaterThan(3);
    expect(gapsOf(trill).filter((ms) => ms < 65 || ms > 105)).toEqual([]);
  }
});

test('every curve rises to the end of its measure, and can be read backwards', () => {
  const breath = { notations: '<fermata/><articulations><caesura/></articulations>' };
  const { measures } = piece([words('accel.') + BAR, words('rit.') + notes('C5 D5', 2, breath)], []);
  for (const { rubato, durMs } of measures) {
    expect(rubato.at(-1)[0]).toBe(durMs);
    for (let ms = 0; ms <= durMs; ms += 50) expect(toStrictMs(rubato, toFreeMs(rubato, ms))).toBeCloseTo(ms);
  }
});
