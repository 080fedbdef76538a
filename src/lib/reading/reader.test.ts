import fc from 'fast-check';
import { at120 } from '../../../tests/support/pieces';
import { note, read } from '../../../tests/support/musicxml';
import { lookAheadFaults, readingRig } from '../../../tests/support/readingRig';
import { turnedAwayTo } from './reader';
import { screensOf } from './screens';
import { layOutViewport } from './viewport';

const [bar] = read(at120([note('C4')])).measures;
const span = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Square pages of four systems. Each system is its height and its measures' widths; a negative one continues a measure. */
function sheetOf(systems, playOrder = undefined) {
  const measures = [];
  systems.forEach(({ h, widths }, index) => {
    const total = widths.reduce((sum, width) => sum + Math.abs(width), 0);
    let x = 0.035;
    for (const width of widths) {
      const box = { x, y: (index % 4) / 4, w: (0.945 * Math.abs(width)) / total, h };
      const place = { page: 1 + Math.floor(index / 4), box };
      const last = measures.at(-1);
      if (width < 0 && last && x === 0.035)
        (last.continuations ??= []).push({ beat: (last.continuations.length + 1) / 8, ...place });
      else measures.push({ ...bar, number: measures.length + 1, label: `${measures.length + 1}`, ...place });
      x += box.w;
    }
  });
  return {
    layout: 'page',
    measures,
    playOrder: playOrder ?? span(1, measures.length),
    pageSize: { width: 100, height: 100 },
  };
}

/** 24 measures, two to a system. In a viewport 400 wide a system is 100 high. */
const even = (playOrder = undefined) => sheetOf(Array(12).fill({ h: 0.25, widths: [1, 1] }), playOrder);
const standOf = (sheet, height, columns = 1, scale = 1) =>
  layOutViewport(sheet, { width: 400 * columns, height }, { layout: 'page', columns, scale, zoom: scale });
const THREE_SYSTEMS = 310;
const rigOf = (playOrder = undefined, height = THREE_SYSTEMS) => readingRig(standOf(even(playOrder), height));

describe('while the music plays', () => {
  test('the next screen comes in above the last system, behind a divider, and is finished once it is reached', () => {
    const { playAt, shown, dividers } = rigOf();
    playAt(3);
    expect([shown(), dividers().length]).toEqual([span(1, 6), 0]);
    playAt(4);
    expect(shown()).toEqual([7, 8, 9, 10, 5, 6]);
    expect(dividers()).toEqual([expect.objectContaining({ w: 400, h: 0 })]);
    playAt(6);
    expect([shown(), dividers().length]).toEqual([span(7, 12), 0]);
  });

  test('a repeat shows its start ahead of time, outlined', () => {
    const { playAt, shown, reader } = rigOf([...span(1, 12), ...span(1, 24)]);
    for (const step of span(0, 11)) playAt(step);
    expect(shown()).toEqual([1, 2, 3, 4, 11, 12]);
    expect(reader.getState().landing.measure.number).toBe(1);
  });

  test('two pages side by side turn one at a time', () => {
    const { playAt, shown } = readingRig(standOf(even(), 400, 2));
    expect(shown()).toEqual(span(1, 16));
    playAt(15);
    expect(shown()).toEqual([...span(17, 24), ...span(9, 16)]);
  });

  test('with room for one system, the next begins where this one has been played', () => {
    const { playAt, shown, dividers, drawn } = rigOf(undefined, 120);
    expect(drawn()[1].box.x + drawn()[1].box.w).toBeGreaterThan(380);
    playAt(1);
    expect(shown()).toEqual([3, 2]);
    expect(dividers()).toEqual([expect.objectContaining({ w: 0, h: 120 })]);
  });

  test('a loop within one screen never turns it', () => {
    const { playAt, shown } = readingRig(standOf(even(), THREE_SYSTEMS), span(2, 6), true);
    for (const step of [0, 1, 2, 3, 4, 0]) {
      playAt(step);
      expect(shown()).toEqual(span(1, 6));
    }
  });

  test('the highlight follows a broken measure onto its next system', () => {
    const sheet = sheetOf([
      { h: 0.25, widths: [1] },
      { h: 0.25, widths: [-1, 1] },
    ]);
    const { playAt, reader } = readingRig(standOf(sheet, THREE_SYSTEMS));
    playAt(0, 0.1);
    expect(reader.getState().current.fragment.box.y).toBe(0);
    playAt(0, 0.2);
    expect(reader.getState().current.fragment).toMatchObject({ measure: { number: 1 }, box: { y: 0.25 } });
  });

  test('a page that is held stays, and is taken back afterwards', () => {
    const { playAt, shown, reader } = rigOf();
    playAt(0);
    reader.hold(true);
    reader.turn(1);
    reader.turn(1);
    for (const step of span(1, 7)) playAt(step);
    expect(shown()).toEqual(span(13, 18));
    reader.hold(false);
    expect(shown()).toEqual(span(7, 12));
  });

  test('a page turned by hand stays until the music reaches another', () => {
    const { playAt, shown, reader } = rigOf();
    playAt(0);
    reader.turn(1);
    reader.turn(1);
    for (const step of span(1, 5)) playAt(step);
    expect(shown()).toEqual(span(13, 18));
    playAt(6);
    expect(shown()).toEqual(span(7, 12));
  });
});

describe('by hand', () => {
  test('a tap on any measure on screen turns nothing', () => {
    const { stopAt, shown } = rigOf();
    for (const step of [5, 4, 0]) stopAt(step);
    stopAt(5);
    expect(shown()).toEqual(span(1, 6));
  });

  test('a pause leaves the page, and play takes it back', () => {
    const { stopAt, playAt, shown, reader } = rigOf();
    reader.turn(1);
    stopAt(0);
    expect(shown()).toEqual(span(7, 12));
    playAt(0);
    expect(shown()).toEqual(span(1, 6));
  });

  test('in the played order, turns take the repeat and mark where it lands, and go back the same way', () => {
    const { shown, reader } = rigOf([...span(1, 8), ...span(3, 24)]);
    const turn = (by) => {
      reader.turnAsPlayed(by);
      return [shown()[0], reader.getState().landing?.measure.number];
    };
    const [on, back] = [[1, 1, 1, 1, 1, 1].map(turn), [-1, -1, -1, -1, -1, -1].map(turn)];
    expect(on.map(([first]) => first)).toEqual([7, 1, 7, 13, 19, 19]);
    expect(on[1]).toEqual([1, 3]);
    expect(back.map(([first]) => first)).toEqual([13, 7, 1, 7, 1, 1]);
  });

  test('a new size keeps the measure being read, there and back', () => {
    const { shown, reader } = rigOf();
    reader.turn(1);
    reader.turn(1);
    for (const height of [120, 450, THREE_SYSTEMS]) {
      reader.layOutViewport(standOf(even(), height));
      expect(shown()).toContain(13);
      expect(turnedAwayTo(reader.getState()).fragment.measure.number).toBe(13);
    }
  });

  test('a page stays through a size at which the playing position shows too', () => {
    const { shown, reader } = rigOf();
    reader.turn(1);
    for (const height of [1300, 120, 1300, THREE_SYSTEMS]) reader.layOutViewport(standOf(even(), height));
    expect(shown()).toEqual(span(7, 12));
  });

  test('after a turn back to the playing position, a new size keeps that and not the top of its page', () => {
    const { shown, stopAt, reader } = rigOf();
    stopAt(5);
    reader.turn(1);
    reader.turn(-1);
    reader.layOutViewport(standOf(even(), 120));
    expect(shown()).toContain(6);
  });

  test('the second pass of the opening page survives a new size', () => {
    const { shown, reader } = rigOf([...span(1, 8), ...span(1, 24)]);
    for (let turn = 0; turn < 2; turn++) reader.turnAsPlayed(1);
    for (const height of [120, THREE_SYSTEMS])
      reader.layOutViewport(standOf(even([...span(1, 8), ...span(1, 24)]), height));
    expect([reader.getState().turnedTo.step, reader.getState().landing.measure.number]).toEqual([8, 1]);
    for (let turn = 0; turn < 2; turn++) reader.turnAsPlayed(1);
    expect(shown()).toEqual(span(13, 18));
  });

  test('ending a loop leaves the page', () => {
    const { shown, reader, timeline } = rigOf();
    const loop = readingRig(reader.getState().viewport, [3, 4], true).timeline;
    reader.follow({ timeline: loop, step: loop.steps[0], progress: 2, beat: 0, playing: false });
    reader.turn(1);
    reader.follow({ timeline, step: timeline.steps[2], progress: 2, beat: 0, playing: false });
    expect(shown()).toEqual(span(7, 12));
  });

  test.each([
    ['a repeat', [...span(1, 12), ...span(1, 24)], 1, span(13, 18)],
    ['a repeat', [...span(1, 12), ...span(1, 24)], -1, span(7, 10)],
    ['a jump to the coda', [...span(1, 12), ...span(19, 24)], 1, span(13, 18)],
    ['the next page', span(1, 24), 1, span(13, 18)],
  ])('paused in the automatic turn to %s, a turn goes as written', (_, order, by, expected) => {
    const { playAt, stopAt, shown, reader, dividers } = rigOf(order);
    for (const step of span(0, 11)) playAt(step);
    stopAt(11);
    expect(dividers()).toHaveLength(1);
    reader.turn(by);
    expect(shown()).toEqual(expected);
  });

  test('larger notes cut systems at barlines', () => {
    const { drawn } = readingRig(standOf(even(), 1000, 1, 1.5));
    const [first, second] = drawn().map(({ box }) => box);
    expect(first.h).toBeCloseTo(150);
    expect(second.y).toBeGreaterThan(first.y);
  });
});

describe('in any viewport', () => {
  const system = fc.record({
    h: fc.integer({ min: 8, max: 25 }).map((pct) => pct / 100),
    widths: fc.array(fc.constantFrom(1, 2, 5, -3), { minLength: 1, maxLength: 5 }),
  });
  const stands = fc
    .tuple(
      fc.array(system, { minLength: 1, maxLength: 14 }),
      fc.integer({ min: 40, max: 900 }),
      fc.constantFrom(1, 2),
      fc.constantFrom(0.8, 1, 1.5, 2),
    )
    .map(([systems, ...size]) => standOf(sheetOf(systems), ...size));

  test('whatever the jumps, what comes next is on screen and nothing being read moves', () => {
    const runs = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 0, max: 12 })), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(stands, runs, fc.boolean(), (viewport, jumps, cyclic) => {
        const count = viewport.sheet.measures.length;
        const order = jumps.flatMap(([at, length]) =>
          span(1 + (at % count), Math.min(count, 1 + (at % count) + length)),
        );
        expect(lookAheadFaults(viewport, order, cyclic)).toEqual([]);
      }),
      { seed: 15, numRuns: 300 },
    );
  });

  test('turning by hand shows every tile once, forwards and backwards', () => {
    fc.assert(
      fc.property(stands, (viewport) => {
        const { reader } = readingRig(viewport);
        const read = (by) =>
          screensOf(viewport).map(() => {
            const { slots } = reader.getState().view;
            reader.turn(by);
            return slots.map(({ tile }) => tile.index);
          });
        const all = span(0, viewport.tiles.length - 1);
        expect(read(1).flat()).toEqual(all);
        expect(read(-1).reverse().flat()).toEqual(all);
      }),
      { seed: 8 },
    );
  });
});

test('in doubt the measure before stays on screen, and the turn is finished once the place is sure', () => {
  const { reader, timeline, playAt, shown } = rigOf();
  for (const index of span(0, 5)) playAt(index);
  const music = { timeline, step: timeline.steps[6], progress: 6, beat: 0, playing: true };
  reader.follow({ ...music, certainty: 'doubt' });
  expect(shown()).toEqual(expect.arrayContaining([6, 7, 8]));
  reader.follow({ ...music, certainty: 'sure' });
  expect(shown()).toEqual(span(7, 12));
});
