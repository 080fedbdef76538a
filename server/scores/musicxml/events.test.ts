import {
  backup,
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

/** At 60 bpm, so a quarter note is 1000 ms. */
const play = ([first, ...rest], options = {}) => read(score([tempo(60) + first, ...rest], options));
const heard = (measures) =>
  play(measures)
    .events.map(({ midi, startMs, durMs }) => `${midi}@${startMs}+${durMs}`)
    .join(' ');
const column = (measures, key) => play(measures).events.map((event) => event[key]);
const tied = (pitch, quarters, tie, options = {}) => note(pitch, quarters, { tie, ...options });
const HIDDEN = { attributes: 'print-object="no"' };

test.each([
  ['a chord', [note('C4') + note('E4', 4, { chord: true })], '60@0+4000 64@0+4000'],
  ['a unison, for the longer time', [note('C4', 1) + backup(1) + note('C4', 4, { voice: 2 })], '60@0+4000'],
  ['a cue note', [note('C4', 4, { inside: '<cue/>' })], '60@0+4000'],
  ['an octave line as pitched', [direction('<octave-shift type="down" size="8"/>') + note('C6')], '84@0+4000'],
  [
    'a transposed part',
    [`<attributes><transpose><chromatic>-2</chromatic></transpose></attributes>${note('D4')}`],
    '60@0+4000',
  ],
  ['a chain of ties', [tied('C4', 4, 'start'), tied('C4', 4, 'stop start'), tied('C4', 1, 'stop')], '60@0+9000'],
  ['a tie between voices', [tied('C#4', 4, 'start'), tied('Db4', 4, 'stop', { voice: 2 })], '61@0+8000'],
  ['a tie across a gap', [tied('C4', 1, 'start') + note('E4', 1) + tied('C4', 2, 'stop')], '60@0+4000 64@1000+1000'],
  [
    'a tie that never ends',
    [tied('C4', 2, 'start') + note('C4', 1) + tied('C4', 1, 'stop')],
    '60@0+2000 60@2000+1000 60@3000+1000',
  ],
  [
    'ties that only ever start',
    [tied('C4', 4, 'start'), note('C4', 1) + tied('E4', 1, 'start') + note('r', 1) + note('E4', 1)],
    '60@0+5000 64@5000+1000 64@7000+1000',
  ],
  [
    'a tie left to ring, among whole ties',
    [tied('C4', 1, 'start') + tied('C4', 1, 'stop start') + note('C4', 2)],
    '60@0+2000 60@2000+2000',
  ],
  ['loose ends a measure apart', [tied('C4', 4, 'start'), note('r'), tied('C4', 4, 'stop')], '60@0+4000 60@8000+4000'],
  [
    'grace notes before their note',
    [note('C4', 2) + notes('D4 E4', 0) + note('F4', 2)],
    '60@0+2000 62@1860+70 64@1930+70 65@2000+2000',
  ],
  [
    'a grace chord before the start',
    [note('D4', 0) + note('F4', 0, { chord: true }) + note('C4')],
    '62@-70+70 65@-70+70 60@0+4000',
  ],
  [
    'grace notes in little room',
    [note('C4', 0.125) + notes('D4 E4 F4 G4', 0) + note('A4', 3.875)],
    '60@0+125 62@25+25 64@50+25 65@75+25 67@100+25 69@125+3875',
  ],
])('plays %s', (_, measures, expected) => {
  expect(heard(measures)).toBe(expected);
});

test('a pitch beyond the keys is dropped with a warning', () => {
  expect(play([note('C4'), note('G0', 2) + note('A0', 2)])).toMatchObject({
    events: [{ midi: 60 }, { midi: 21 }],
    warnings: [expect.stringMatching(/1 note is outside.*measure 2/)],
  });
});

test('a hidden note sounds, and gives way to a printed unison', () => {
  expect(column([notes('C4 D4', 2, HIDDEN) + backup() + note('C4', 4, { voice: 2 })], 'hidden')).toEqual([
    undefined,
    true,
  ]);
});

test('rounded tuplets start together with the other hand', () => {
  const inside = '<time-modification><actual-notes>7</actual-notes><normal-notes>4</normal-notes></time-modification>';
  const septuplet = notes('C5 D5 E5 F5 G5 A5 B5', 69 / 480, { type: '16th', inside });
  const { events, measures } = play([septuplet.repeat(4) + backup(4) + notes('C3 C3 C3 C3', 1, { staff: 2 })]);
  const startsOf = (pitch) => events.filter(({ midi }) => midi === pitch).map(({ startMs }) => startMs);
  expect([startsOf(72), startsOf(48)]).toEqual(Array(2).fill([0, 1000, 2000, 3000]));
  expect(measures[0].quarters).toBe(4);
});

test("a tie's reach does not depend on the exporter", () => {
  const header = '<identification><encoding><software>MuseScore 3.6.2</software></encoding></identification>';
  const measures = [tied('C4', 4, 'start'), note('r'), tied('C4', 4, 'stop')];
  expect(play(measures, { header }).events).toEqual(play(measures).events);
});

describe('fingers', () => {
  const fingered = (pitch, fingers, options = {}) =>
    note(pitch, 4, {
      ...options,
      notations: `<technical>${fingers.map((text) => `<fingering>${text}</fingering>`).join('')}</technical>`,
    });
  const below = { staff: 2, chord: true };

  test.each([
    ['each on its note', fingered('C4', ['1']) + fingered('G4', ['5'], { chord: true }), [1, 5]],
    ['a change of finger', fingered('C4', ['4-5']), [4]],
    ['no finger', fingered('C4', ['m.s.']), [undefined]],
    ['a stack in the right hand', fingered('C4', ['5', '1']) + note('G4', 4, { chord: true }), [1, 5]],
    ['a stack in the left hand', fingered('C3', ['1\n3\n5'], { staff: 2 }) + notes('E3 G3', 4, below), [5, 3, 1]],
  ])('%s', (_, measure, fingers) => {
    expect(column([measure], 'finger')).toEqual(fingers);
  });
});

test("an ornament follows its own staff's key", () => {
  const key = '<attributes><key number="2"><fifths>-1</fifths></key></attributes>';
  const mordent = (pitch, staff) => note(pitch, 4, { staff, notations: '<ornaments><inverted-mordent/></ornaments>' });
  expect(column([key + mordent('A4', 1) + backup() + mordent('A2', 2)], 'midi').slice(2, 4)).toEqual([46, 71]);
});

test.each([3, 5, 6, 7, 9, 11, 13])(
  'a tuplet of %i repeated notes in 256 divisions keeps each in its place',
  (count) => {
    const normal = 2 ** Math.floor(Math.log2(count));
    const inside = `<time-modification><actual-notes>${count}</actual-notes><normal-notes>${normal}</normal-notes></time-modification>`;
    const type = { 2: 'eighth', 4: '16th', 8: '32nd' }[normal];
    const tuplet = note('C4', Math.floor(256 / count) / 480, { type, inside }).repeat(count * 4);
    const { events, measures } = play([`<attributes><divisions>256</divisions></attributes>${tuplet}`]);
    expect([events.length, measures[0].quarters]).toEqual([count * 4, 4]);
    events.forEach(({ beat }, index) => expect(Math.abs(beat - index / count)).toBeLessThan(1e-6));
  },
);

describe('ties at a barline', () => {
  const tiedOver = ({ measures }) =>
    measures.map((measure) => measure.tiedOver?.map(({ midi, durMs }) => [midi, durMs]));

  test('are listed with the rest of their chain', () => {
    const reading = play([tied('C4', 4, 'start'), tied('C4', 4, 'stop start'), tied('C4', 1, 'stop') + note('r', 3)]);
    expect(tiedOver(reading)).toEqual([undefined, [[60, 5000]], [[60, 1000]]]);
  });

  test.each([
    ['also', tied('C4', 4, 'stop'), [[60, 4000]], [8000]],
    ['not', note('D4'), undefined, [4000, 4000]],
  ])('into a second ending strike nothing, when the first is %s tied', (_, first, listed, lengths) => {
    const reading = play([
      tied('C4', 4, 'start'),
      ending(1) + first + REPEAT_END,
      ending(2) + tied('C4', 2, 'stop') + note('r', 2),
    ]);
    expect(tiedOver(reading)).toEqual([undefined, listed, [[60, 2000]]]);
    expect(reading.events.map(({ durMs }) => durMs)).toEqual(lengths);
  });
});

describe('how long a note sounds', () => {
  const pedal = (type) => direction(`<pedal type="${type}"/>`);
  const staccato = note('C4', 1, { notations: '<articulations><staccato/></articulations>' });
  const _ = undefined;

  test.each([
    ['staccato, for a whole chord', [staccato + note('E4', 1, { chord: true }) + note('G4', 3)], [500, 500, _]],
    ['pedal', [pedal('start') + notes('C4 D4 E4') + pedal('stop') + note('F4', 1)], [3000, 2000, _, _]],
    [
      'a change of pedal',
      [pedal('start') + notes('C4 D4') + pedal('change') + notes('E4 F4') + pedal('stop')],
      [2000, _, 2000, _],
    ],
    ['staccato under pedal', [pedal('start') + staccato + note('r', 3) + pedal('stop')], [4000]],
    ['pedal never lifted', [pedal('start') + notes('C4 D4', 2), notes('E4 F4', 2)], [4000, _, _, _]],
    ['a key struck again under pedal', [pedal('start') + notes('C4 r C4 r') + pedal('stop')], [2000, 2000]],
  ])('%s', (name, measures, lengths) => {
    expect(column(measures, 'soundMs')).toEqual(lengths);
  });
});

describe('velocity', () => {
  const mark = (sign, staff = 1) => direction(`<dynamics><${sign}/></dynamics>`, `<staff>${staff}</staff>`);
  const wedge = (type) => direction(`<wedge type="${type}"/>`);
  const C = note('C4', 1);
  const bothHands = note('C5') + backup() + note('C3', 4, { staff: 2 });

  test.each([
    ['marks', [C + mark('p') + C + mark('ff') + C], [72, 54, 103]],
    ["a letter of Finale's music font", [words('F', '<sound dynamics="89"/>') + C], [76]],
    ['a playback level', [`<sound dynamics="100"/>${C}`], [90]],
    [
      'a hairpin to a mark',
      [mark('p') + wedge('crescendo') + C + C + C + wedge('stop') + mark('f') + C],
      [54, 66, 78, 90],
    ],
    ['a hairpin to no mark', [mark('f') + wedge('diminuendo') + C + C + wedge('stop') + C + C], [90, 84, 78, 78]],
    ['"cresc."', [mark('p') + words('cresc.') + C + C + mark('f') + C], [54, 72, 90]],
    ['sfz and fp', [mark('sfz') + C + C + mark('fp') + C + C], [90, 72, 90, 54]],
    ['an accent', [note('C4', 1, { notations: '<articulations><accent/></articulations>' }) + C], [86, 72]],
    ['one mark for both hands', [mark('f') + bothHands], [90, 90]],
    ['a mark for each hand', [mark('f') + mark('p', 2) + bothHands], [54, 90]],
    [
      'extreme values',
      [[900, 1, -1].map((value) => note('C4', 1, { attributes: `dynamics="${value}"` })).join('')],
      [120, 26, 72],
    ],
    ['a piece that is very soft throughout', [mark('pppp') + C], [54]],
  ])('from %s', (_, measures, velocities) => {
    expect(column(measures, 'velocity')).toEqual(velocities);
  });
});

describe('ornaments', () => {
  const marked = (sign, quarters = 1, pitch = 'E4') =>
    note(pitch, quarters, { notations: `<ornaments>${sign}</ornaments>` });
  const tremolo = (type, pitch) => marked(`<tremolo type="${type}">1</tremolo>`, 1.5, pitch);

  test.each([
    ['a mordent', marked('<mordent/>'), 0, 'note:64 62 64'],
    ['an upper mordent in the key', marked('<inverted-mordent/>'), 1, 'note:64 66 64'],
    ['an accidental in the measure', note('D#4', 1) + marked('<mordent/>'), 0, 'note:63 note:64 63 64'],
    [
      'a turn with its own accidental',
      marked('<turn/><accidental-mark placement="below">sharp</accidental-mark>'),
      0,
      'note:64 65 64 63 64',
    ],
    ['a trill in a flat key', marked('<trill-mark/>', 0.375, 'A4'), -1, 'note:69 70 69 70 69'],
    ['a tremolo', marked('<tremolo>2</tremolo>'), 0, 'note:64 64 64 64'],
    ['a tremolo of two notes', tremolo('start', 'C4') + tremolo('stop', 'G4'), 0, 'note:60 67 60 note:67 60 67'],
    [
      'a trill that is spelled out',
      marked('<trill-mark/>') + backup(1) + notes('E4 F4', 0.5, { ...HIDDEN, voice: 2 }),
      0,
      'note:64 note:65',
    ],
  ])('%s', (_, measure, fifths, expected) => {
    const { events } = play([measure], { fifths });
    expect(events.map(({ kind, midi }) => (kind === 'ornament' ? midi : `${kind}:${midi}`)).join(' ')).toBe(expected);
  });

  test('leave the written note its beat and its lit length', () => {
    expect(play([marked('<mordent/>', 4)]).events).toMatchObject([
      { startMs: 0, durMs: 4000, soundMs: 75 },
      { startMs: 75, durMs: 75 },
      { startMs: 150, durMs: 3850 },
    ]);
  });
});
