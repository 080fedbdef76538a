import fc from 'fast-check';
import { NOTE_SIZES } from '../../constants/reading';
import { anchorOf, lineAt, lineOnOtherSource, linesOf } from './lines';
import { playedOrder } from './playedOrder';
import { layOutScreens } from './screens';
import { TapTempo } from './tapTempo';
import { endOf, START, stopAt, stopsOf, turnFrom, viewAt } from './turns';

const UPRIGHT = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const UPSIDE_DOWN = [-1, 0, 1, 0, -1, 1, 0, 0, 1];
const halfOfSheet = (half) => ({ sourcePage: 1, half, toSource: [0.5, 0, (half - 1) / 2, 0, 1, 0, 0, 0, 1] });

/** Each page gives its systems' heights, in any unit. */
function book(pages) {
  const systems = pages.flatMap(({ heights = [1, 1, 1, 1, 1], barlines = [0.3, 0.55, 0.8] }, index) => {
    const total = heights.reduce((sum, height) => sum + height);
    let y = 0;
    return heights.map((height) => {
      const box = { x: 0, y, w: 1, h: height / total };
      y += box.h;
      return { page: index + 1, box, barlines };
    });
  });
  const described = pages.map((page, at) => ({
    sourcePage: at + 1,
    width: 1400,
    height: 2000,
    toSource: UPRIGHT,
    ...page,
  }));
  return linesOf({ pages: described, systems });
}

const PHONE = { size: { width: 390, height: 696 }, isTablet: false, noteSize: 100 };
const PHONE_SIDEWAYS = { ...PHONE, size: { width: 844, height: 342 } };
const TABLET = { size: { width: 820, height: 1032 }, isTablet: true, noteSize: 100 };
const TABLET_SIDEWAYS = { ...TABLET, size: { width: 1180, height: 772 } };
const indexesOf = (slots) => slots.map(({ tile }) => tile.line.index);
const scaleOf = ({ tile, drawn }) => drawn.w / tile.box.w;

const share = fc.integer({ min: 1, max: 99 }).map((pct) => pct / 100);
const anyPage = fc.oneof(
  fc.record({
    heights: fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 9 }),
    barlines: fc.uniqueArray(share, { maxLength: 8 }).map((all) => all.sort((a, b) => a - b)),
    height: fc.integer({ min: 300, max: 3000 }),
  }),
  fc.record({ heights: fc.constant([1]), isWhole: fc.constant(true), height: fc.integer({ min: 300, max: 3000 }) }),
);
const anyBook = fc.array(anyPage, { minLength: 1, maxLength: 5 }).map(book);
const anyFormat = fc.constantFrom(PHONE, PHONE_SIDEWAYS, TABLET, TABLET_SIDEWAYS);
const SEEDED = { seed: 25, numRuns: 150 };

describe('screens', () => {
  const lines = book([{}, {}, {}]);

  test('a phone runs systems on from page to page at full width, and a tablet shows whole pages', () => {
    const [first] = layOutScreens(lines, PHONE);
    expect(indexesOf(first)).toEqual([0, 1, 2, 3, 4, 5]);
    expect(first.map(({ drawn }) => drawn.w)).toEqual(Array(6).fill(382));
    expect(layOutScreens(lines, TABLET).map((screen) => screen.length)).toEqual([5, 5, 5]);
    expect(layOutScreens(lines, TABLET_SIDEWAYS).map((screen) => screen.length)).toEqual([10, 5]);
  });

  test('a page of unknown systems shows whole', () => {
    for (const format of [PHONE, PHONE_SIDEWAYS, TABLET, TABLET_SIDEWAYS]) {
      const slots = layOutScreens(book([{ heights: [1], isWhole: true }]), format).flat();
      expect(slots.map(({ tile }) => tile.box)).toEqual([{ x: 0, y: 0, w: 1, h: expect.closeTo(1) }]);
    }
  });

  test('a blank under a system is left out, and its text gets a screen of its own only where room is short', () => {
    const [line] = book([{ heights: [1] }]);
    const parts = [0, 0.7].map((y) => ({ x: 0, y, w: 1, h: 0.2 }));
    const boxesOn = (format) =>
      layOutScreens([{ ...line, parts }], format).map((slots) => slots.map(({ tile }) => tile.box));
    expect(boxesOn(PHONE)).toEqual([parts]);
    expect(boxesOn(PHONE_SIDEWAYS)).toEqual(parts.map((box) => [box]));
  });

  test('ink that lies in two lines is drawn in one place', () => {
    const box = { ...lines[0].box, h: 0.23 };
    const [[upper, lower]] = layOutScreens([{ ...lines[0], box, parts: [box] }, lines[1]], PHONE);
    expect(lower.drawn.y - upper.drawn.y).toBeCloseTo((upper.drawn.h * 0.2) / 0.23);
  });

  test('larger notes cut a system at a barline', () => {
    const [[left, right]] = layOutScreens(lines, { ...PHONE, noteSize: 150 });
    expect(left.tile.box.w).toBeCloseTo(0.55, 1);
    expect(right.tile.box.x).toBeCloseTo(0.55, 1);
  });

  test('at any size all of every line is on screen somewhere, undistorted, and no system is cut in height', () => {
    const holds = (lines, format, noteSize) => {
      const slots = layOutScreens(lines, { ...format, noteSize }).flat();
      for (const { tile, drawn } of slots) {
        const { width, height } = tile.line.picture;
        expect(Math.min(drawn.x, drawn.y)).toBeGreaterThanOrEqual(0);
        expect(drawn.x + drawn.w).toBeLessThanOrEqual(format.size.width);
        expect(drawn.y + drawn.h).toBeLessThanOrEqual(format.size.height);
        expect(drawn.w / drawn.h).toBeCloseTo((tile.box.w * width) / (tile.box.h * height));
      }
      for (const line of lines) {
        const [from, size] = line.picture.isWhole ? ['y', 'h'] : ['x', 'w'];
        let reached = 0;
        for (const { box } of slots.map(({ tile }) => tile).filter((tile) => tile.line === line)) {
          expect(box[from]).toBeLessThanOrEqual(reached + 1e-9);
          reached = box[from] + box[size];
          if (!line.picture.isWhole) expect(box.h).toBeGreaterThanOrEqual(line.box.h - 1e-9);
        }
        expect(reached).toBeCloseTo(1, 6);
      }
    };
    fc.assert(fc.property(anyBook, anyFormat, fc.constantFrom(...NOTE_SIZES), holds), SEEDED);
  });

  test('larger is never smaller', () => {
    const holds = (lines, format) => {
      const sizes = NOTE_SIZES.map((noteSize) => layOutScreens(lines, { ...format, noteSize }).flat());
      for (const line of lines) {
        const scales = sizes.map((slots) => scaleOf(slots.find(({ tile }) => tile.line === line)));
        scales.slice(1).forEach((scale, at) => expect(scale).toBeGreaterThanOrEqual(scales[at] - 1e-6));
      }
    };
    fc.assert(fc.property(anyBook, anyFormat, holds), SEEDED);
  });
});

describe('the played order', () => {
  const order = (count, ...jumps) =>
    playedOrder(
      count,
      jumps.map(([from, to]) => ({ from, to })),
    ).join('');

  test.each([
    ['a repeat', order(4, [2, 1]), '012123'],
    ['a repeat that two devices both set', order(4, [2, 1], [2, 1]), '012123'],
    ['two endings', order(5, [2, 0], [1, 3]), '0120134'],
    ['a cut', order(5, [1, 4]), '014'],
    ['a da capo al coda, with no repeat the second time', order(6, [1, 0], [4, 0], [2, 5]), '01012340125'],
    ['a repeat and a da capo from one line', order(4, [2, 0], [2, 2]), '01220123'],
  ])('%s', (_, found, expected) => expect(found).toBe(expected));
});

describe('turns', () => {
  const lines = book([{}, {}, {}]);
  const stopsFor = (format, jumps = []) => stopsOf(layOutScreens(lines, format), playedOrder(lines.length, jumps));

  function walk(stops, { size }, byHalves, by = 1, from = START) {
    const views = [];
    for (let place = from; place; place = turnFrom(stops, place, by, size, byHalves))
      views.push(viewAt(stops, place, size));
    return views;
  }

  test('follow a jump once and outline where it lands, but never turn for a repeat within the screen', () => {
    const views = walk(
      stopsFor(TABLET, [
        { from: 7, to: 2 },
        { from: 13, to: 11 },
      ]),
      TABLET,
      false,
    );
    expect(views.map(({ slots }) => slots[0].tile.line.page)).toEqual([1, 2, 1, 2, 3]);
    expect(views.map(({ landing }) => landing?.tile.line.index)).toEqual([
      undefined,
      undefined,
      2,
      undefined,
      undefined,
    ]);
  });

  test('by halves, the top turns first and the bottom stays where it was', () => {
    const [whole, half, next] = walk(stopsFor(TABLET), TABLET, true);
    expect(indexesOf(half.slots)).toEqual([5, 6, 2, 3, 4]);
    expect(half.slots).toEqual([...next.slots.slice(0, 2), ...whole.slots.slice(2)]);
    expect(indexesOf(walk(stopsFor(TABLET_SIDEWAYS), TABLET_SIDEWAYS, true)[1].slots)).toEqual([
      10, 11, 12, 13, 14, 5, 6, 7, 8, 9,
    ]);
  });

  test('the pass of a repeat holds through a change of layout', () => {
    const jumps = [{ from: 12, to: 1 }];
    const stops = stopsFor(PHONE_SIDEWAYS, jumps);
    const rest = walk(stops, PHONE_SIDEWAYS, false, 1, { line: 10, pass: 1, part: 0 });
    expect(rest.flatMap(({ slots }) => indexesOf(slots))).toEqual([10, 11, 12, 13, 14]);
    expect(stopAt(stopsFor(TABLET), { line: 10, pass: 1, part: 0 })).toBe(2);
  });

  test('turning back shows what turning on showed, and a half turn covers no line with another', () => {
    const holds = (lines, format, noteSize, ends, byHalves) => {
      const jumps = ends.map(([from, to]) => ({ from: from % lines.length, to: to % lines.length }));
      const stops = stopsOf(layOutScreens(lines, { ...format, noteSize }), playedOrder(lines.length, jumps));
      const on = walk(stops, format, byHalves);
      expect(on.filter(({ divider }) => !divider).map(({ slots }) => slots)).toEqual(stops.map(({ slots }) => slots));
      expect(walk(stops, format, byHalves, -1, endOf(lines.length)).reverse()).toEqual(on);
      for (const { slots } of on) {
        slots.slice(1).forEach(({ column, drawn }, at) => {
          const above = slots[at];
          if (above.column === column) expect(drawn.y).toBeGreaterThan(above.drawn.y + above.drawn.h - 1e-6);
        });
      }
    };
    const ends = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 4 });
    fc.assert(fc.property(anyBook, anyFormat, fc.constantFrom(100, 175), ends, fc.boolean(), holds), {
      ...SEEDED,
      numRuns: 60,
    });
  });
});

describe('anchors', () => {
  const anchor = anchorOf(book([{}, {}, {}])[6]);

  test('find their line after pages are reordered, rotated or dropped', () => {
    expect(lineAt(book([{ sourcePage: 2 }, { sourcePage: 1 }]), anchor).index).toBe(1);
    expect(lineAt(book([{}, { toSource: UPSIDE_DOWN }]), anchor).index).toBe(8);
    expect(lineAt(book([{}, { sourcePage: 3 }]), anchor)).toBeUndefined();
  });

  test('tell the two pages of one sheet apart', () => {
    const lines = book([halfOfSheet(1), halfOfSheet(2), { sourcePage: 2 }]);
    expect(lineAt(book([halfOfSheet(2), halfOfSheet(1)]), anchorOf(lines[7])).index).toBe(2);
    expect(lineAt(book([halfOfSheet(1)]), anchorOf(lines[7]))).toBeUndefined();
    expect(lineOnOtherSource(lines, lines[0], 1).page).toBe(3);
  });
});

test('tapping gives a tempo, and starts afresh after a pause', () => {
  const tempo = new TapTempo();
  expect([0, 480, 1000, 9000, 10_000].map((atMs) => tempo.tap(atMs))).toEqual([undefined, 125, 120, undefined, 60]);
});
