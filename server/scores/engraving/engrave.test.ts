import { BAR, bass, beamed, engraved, marksIn, SAMPLES, signsIn, TUNE } from '../../../tests/support/engraving';
import {
  backup,
  direction,
  ending,
  note,
  notes,
  read,
  REPEAT_END,
  score,
  words,
} from '../../../tests/support/musicxml';
import { groupBy } from '../musicxml/lists';
import { checkMeasures } from './engrave';
import { SMALLEST_SIZE } from './formats';
import { checkGeometry } from './geometry';
import { segmentsOf } from './layout/segments';
import { readSystem } from './ink/system';
import { drawSystems } from './verovio/toolkit';

const BLACK_HEAD = 'E0A4';
const RUN = beamed('C#5 Eb5 F#5 Ab5 B5 Ab5 F5 D5', 0.125);

const segmentsIn = ({ places }) => places.flatMap((place) => [place, ...(place.continuations ?? [])]);
const systemsIn = (engraving) => groupBy(segmentsIn(engraving), ({ page, box }) => `${page} ${box.y}`);
const scalesIn = ({ drawing }) => drawing.pages.flat().map(({ scale }) => scale);

describe('a long score', () => {
  let layouts;
  beforeAll(async () => {
    layouts = await engraved(score(Array(130).fill(BAR)));
  });

  test('has five or six systems on each printed page but the last, which has more than one', () => {
    const counts = layouts.page.drawing.pages.map(({ length }) => length);
    expect(counts.length).toBeGreaterThan(2);
    expect(counts.slice(0, -1).filter((count) => count < 5 || count > 6)).toEqual([]);
    expect(counts.at(-1)).toBeGreaterThan(1);
  });

  test.each(['phone', 'page'])('has each note once, and boxes in order, in the %s layout', (layout) => {
    const engraving = layouts[layout];
    expect(signsIn(engraving, BLACK_HEAD)).toHaveLength(130 * 4);
    const order = engraving.places.map(({ page, box }) => page * 100 + box.y * 90 + box.x);
    expect(order).toEqual([...new Set(order)].sort((a, b) => a - b));
    expect(order).toHaveLength(130);
    expect(engraving.places.filter(({ box }) => box.x + box.w > 1 || box.y + box.h > 1)).toEqual([]);
  });
});

test('tall systems are set smaller, so that five fit on a printed page', async () => {
  const wide = notes('C7 D7 E7 F7') + backup() + notes('C1 D1 E1 F1', 1, { staff: 2 });
  const { page } = await engraved(score(Array(80).fill(wide)));
  expect(page.drawing.pages[0]).toHaveLength(5);
  expect(Math.max(...scalesIn(page))).toBeLessThan(1);
});

test('on a phone, dense measures are set smaller to share a system, and simple ones are not', async () => {
  const sixteenths = beamed('C5 D5 Eb5 F5', 0.25).repeat(4) + beamed('C5 D5', 0.25) + bass();
  const [dense, simple] = await Promise.all([sixteenths, BAR].map((bar) => engraved(score(Array(8).fill(bar)))));
  expect(systemsIn(dense.phone).filter(({ length }) => length === 1)).toEqual([]);
  expect(scalesIn(simple.phone).map((scale) => scale.toFixed(2))).toEqual(['1.00', '1.00']);
});

test.each(['phone', 'page'])('a measure too long for the %s layout is broken at beats', async (layout) => {
  const file = score([BAR, RUN.repeat(12) + bass(), BAR]);
  const engraving = (await engraved(file))[layout];
  const [, long, after] = engraving.places;
  const beats = long.continuations.map(({ beat }) => beat);
  expect(beats).toEqual([...new Set(beats.map(Math.round))].sort((a, b) => a - b));
  expect(after.continuations).toBeUndefined();
  expect(Math.min(...scalesIn(engraving))).toBeGreaterThanOrEqual(SMALLEST_SIZE);
  expect(signsIn(engraving, BLACK_HEAD)).toHaveLength(4 + 96 + 4);
  expect(engraving.findings).toEqual([]);

  const outside = read(file).notation.notes.filter(({ bar, beat }, index) => {
    const { box } = long.continuations.findLast((segment) => segment.beat <= beat) ?? long;
    const { x } = engraving.heads.get(`note-${index}`);
    return bar.index === 1 && !(x > box.x && x < box.x + box.w);
  });
  expect(outside).toEqual([]);
});

test('a system that a tie runs into keeps its own width', async () => {
  const tied = (tie) => note('C5', 4, { tie }) + bass();
  const musicXml = score([tied('start'), tied('stop start'), tied('stop')]);
  const [mend, widths] = [(mei) => mei.replaceAll('<measure ', '<pb/>$&'), [9_000, 12_000, 6_000]];
  const systems = await drawSystems({ musicXml, mend, widths }, readSystem);
  expect(systems.map(({ width }) => Math.round(width / 100) * 100)).toEqual(widths);
});

test('a system may begin inside an ending', async () => {
  const { phone } = await engraved(
    score([
      BAR,
      ending(1) + BAR,
      ...Array(12).fill(BAR),
      BAR + ending(1, 'stop') + REPEAT_END,
      ending(2) + BAR + ending(2, 'stop'),
    ]),
  );
  expect(systemsIn(phone)).toHaveLength(phone.drawing.pages.flat().length);
  expect(systemsIn(phone).length).toBeGreaterThan(2);
});

test.each([5, 6, 7])('the last of %d measures does not stand alone on its system', async (count) => {
  const { phone } = await engraved(score(Array(count).fill(BAR)));
  expect(systemsIn(phone).at(-1).length).toBeGreaterThan(1);
});

test('a rest of several measures keeps a box for each', async () => {
  const merged = '<attributes><measure-style><multiple-rest>2</multiple-rest></measure-style></attributes>';
  const { phone } = await engraved(score([merged + note('r'), note('r'), BAR]));
  expect(new Set(phone.places.map(({ box }) => box.x)).size).toBe(3);
});

test('a voice that starts off the beat, in a note of the wrong value, lines up with the others', async () => {
  const { heads } = (await engraved(SAMPLES['three-against-two'])).page;
  const [secondTriplet, secondBeat, offBeat, onBeat, bassOnBeat] = [1, 3, 7, 8, 11].map(
    (at) => heads.get(`note-${at}`).x,
  );
  expect(offBeat).toBeCloseTo(secondTriplet, 3);
  expect(onBeat).toBeCloseTo(secondBeat, 3);
  expect(bassOnBeat).toBeCloseTo(secondBeat, 3);
});

test('a hairpin stays at its beat when it is written far from its notes', async () => {
  const wedge = (type) => direction(`<wedge type="${type}"/>`);
  const forward = (quarters) => `<forward><duration>${quarters * 480}</duration></forward>`;
  const [apart, among] = await Promise.all(
    [
      BAR + backup() + forward(2) + wedge('crescendo') + forward(1) + wedge('stop'),
      notes('C5 D5') + wedge('crescendo') + note('E5', 1) + wedge('stop') + note('F5', 1) + bass(),
    ].map(async (bar) => marksIn((await engraved(score([bar]))).phone)),
  );
  expect(apart).toEqual(among);
});

test('long words at the end of a system do not squeeze its notes', async () => {
  const [plain, worded] = await Promise.all(
    ['', words('sempre molto espressivo e legato, senza affrettare')].map((text) =>
      engraved(score([BAR, BAR, text + BAR])),
    ),
  );
  const xsOf = ({ phone }) => [...phone.heads].map(([id, { x }]) => [id, x]);
  expect(xsOf(worded)).toEqual(xsOf(plain));
});

describe('pedal lines', () => {
  const pedal = (types) =>
    (types.match(/\w+/g) ?? [])
      .map((type) => direction(`<pedal type="${type}" line="yes"/>`, '<staff>2</staff>'))
      .join('');
  const drawn = async (...bars) => marksIn((await engraved(score(bars.map((types) => pedal(types) + BAR)))).phone);

  test.each([
    ['a change', ['start', 'change', 'stop', 'start', 'stop']],
    ['a press with no release', ['start', 'start', 'stop', 'start', 'stop']],
    ['a release with no press', ['stop start', 'stop start', 'stop stop', 'start', 'stop']],
  ])('after %s are drawn like plain pairs', async (_, bars) => {
    const plain = await drawn('start', 'stop start', 'stop', 'start', 'stop');
    expect(await drawn('start', 'stop start', 'stop', '', '')).not.toEqual(plain);
    expect(await drawn(...bars)).toEqual(plain);
  });
});

describe('the check of measures', () => {
  const segments = segmentsOf(read(score([BAR, BAR, BAR])).notation.bars, [
    { measure: 0, beat: 0 },
    { measure: 2, beat: 0 },
  ]);
  const check = (...systems) =>
    checkMeasures(
      systems.map((system) => ({ measures: system.map((index) => segments[index]) })),
      segments,
    );

  test('passes the plan', () => expect(() => check([0, 1], [2])).not.toThrow());

  test.each([
    ['missing', [[0], [2]], 'Measure 2'],
    [
      'drawn twice',
      [
        [0, 1],
        [1, 2],
      ],
      'Measure 3',
    ],
    ['repeated at the end', [[0, 1], [2], [2]], 'Measure 3'],
    ['on another system', [[0, 1, 2]], 'Measure 3'],
  ])('refuses one that is %s', (_, systems, named) => expect(() => check(...systems)).toThrow(named));
});

describe('the geometry check', () => {
  async function kindsFound(bar, width, scale) {
    let count = 0;
    const musicXml = score([bar, BAR]).replace(/<note /g, () => `<note id="note-${count++}" `);
    const mend = (mei) => mei.replaceAll('<measure ', '<pb/>$&');
    const [system] = await drawSystems({ musicXml, mend, widths: [width, width] }, readSystem);
    return checkGeometry([{ system, scale }], 'phone', () => '1').map(({ kind }) => kind);
  }
  const second = note('C5') + note('D5', 4, { chord: true });
  const unison = TUNE + backup() + notes('C5 D5 E5 F5', 1, { voice: 2 });

  test.each([
    ['squeezed notes', RUN.repeat(4), 5_000, 1, ['overlapping_heads']],
    ['the same notes with room', RUN.repeat(4), 16_000, 1, []],
    ['a small system', BAR, 9_000, 0.74, ['small_system']],
    ['the heads of a second', second, 9_000, 0.75, []],
    ['voices that share their heads', unison, 9_000, 1, []],
  ])('on %s', async (_, bar, width, scale, kinds) => expect(await kindsFound(bar, width, scale)).toEqual(kinds));
});
