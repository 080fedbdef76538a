import fc from 'fast-check';
import catalogue from '../../../catalogue/catalogue.json';
import { rig, starter } from '../../../tests/support/playerRig';
import { KEY_WIDTH, ZOOM_FACTOR } from '../../constants/keyboard';
import { chordsOf } from '../timeline/chords';
import { upcomingChords, writtenChords } from '../playback/keyGuide';
import { wholeTimeline } from '../timeline/timeline';
import { needsTwoRows } from './arrangement';
import { WHITE_KEYS } from './keys';
import { layOutKeyboard } from './panes';
import { shows } from './stretches';
import { Strip, wholeRange } from './strip';

const chordOf = (...keys) =>
  new Map(keys.map((midi) => [midi, { hand: midi < 60 ? 'left' : 'right', atMs: 0, endMs: 0 }]));
const zoomTo = (keyWidth) => keyWidth && { keyWidth, mayAddRow: true };
const keyWidthOf = (strip, width) => layOutKeyboard(strip.getState(), width, 120).panes[0].keyWidth;

/** Follows every chord, and notes the moves, the chords out of view and the narrowest key. */
function follow(strip, chords, width) {
  const seen = { moves: 0, hidden: 0, narrowest: Infinity };
  strip.subscribe(() => seen.moves++);
  chords.forEach((chord, index) => {
    strip.follow({ chords, index, cyclic: false });
    if (![...chord.keys()].every((midi) => shows(strip.getState().stretches, midi))) seen.hidden++;
    seen.narrowest = Math.min(seen.narrowest, keyWidthOf(strip, width));
  });
  return seen;
}

function playThrough(score, hands, width, keyWidth = undefined) {
  const chords = chordsOf(wholeTimeline(score, 'plain'), hands).map((chord) => chord.keys);
  const seen = follow(new Strip(writtenChords(score, hands), width, zoomTo(keyWidth)), chords, width);
  return { ...seen, share: seen.moves / Math.max(1, chords.length) };
}

test.each(catalogue.map(({ file, difficulty }) => [file, difficulty]))(
  'through %s every chord is in view on keys a finger wide, which seldom move',
  (file, difficulty) => {
    const score = starter(file.replace('.musicxml', ''));
    for (const width of [390, 750]) {
      for (const hands of ['both', 'left', 'right']) {
        const { hidden, narrowest, share } = playThrough(score, hands, width);
        expect({ hands, width, hidden, wide: narrowest >= KEY_WIDTH.least }).toEqual({
          hands,
          width,
          hidden: 0,
          wide: true,
        });
        if (difficulty <= 3) expect(share).toBeLessThanOrEqual(1 / 5);
      }
    }
  },
);

test('a piece within a hand-span stays on one row of large keys, and hands far apart get a stretch each', () => {
  const close = new Strip([chordOf(60), chordOf(67)], 390);
  expect([close.getState().form, keyWidthOf(close, 390)]).toEqual(['single', 48]);
  const { stretches } = new Strip([chordOf(36, 43, 48, 84, 88, 96)], 390).getState();
  expect([36, 48, 84, 96].map((midi) => stretches.findIndex((stretch) => shows([stretch], midi)))).toEqual([
    0, 0, 1, 1,
  ]);
});

test.each([390, 750])('at %d points a chosen zoom holds through Ode to Joy, with every chord in view', (width) => {
  const score = starter('ode-to-joy');
  const opened = new Strip(writtenChords(score, 'both'), 390);
  const keyWidth = opened.zoomed(ZOOM_FACTOR);
  expect(keyWidth).toBeCloseTo(keyWidthOf(opened, 390) * ZOOM_FACTOR);
  expect(playThrough(score, 'both', width, keyWidth)).toMatchObject({ hidden: 0, narrowest: expect.closeTo(keyWidth) });
});

test('only a range that overflows one row of a narrow screen asks for the height of two', () => {
  expect([needsTwoRows([48, 72], 390), needsTwoRows([48, 76], 390), needsTwoRows([21, 108], 750)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('zooming out stops at the least width', () => {
  expect(new Strip([chordOf(60)], 390, zoomTo(26)).zoomed(1 / ZOOM_FACTOR)).toBe(KEY_WIDTH.least);
});

test('a chord too wide for the chosen zoom narrows the keys, which then come back', () => {
  const chords = [chordOf(60), chordOf(36, 48, 72, 84), ...Array.from({ length: 9 }, () => chordOf(60))];
  const strip = new Strip(chords, 390, zoomTo(72));
  expect(follow(strip, chords, 390)).toMatchObject({ hidden: 0, narrowest: 390 / 8 });
  expect(keyWidthOf(strip, 390)).toBeCloseTo(72);
});

test('any chords on any screen are in view, on stretches that never overlap, wherever the map is dragged', () => {
  const chord = fc
    .array(fc.integer({ min: 21, max: 108 }), { minLength: 1, maxLength: 6 })
    .map((keys) => chordOf(...keys));
  const zoom = fc.option(fc.integer({ min: 24, max: 72 }), { nil: undefined });
  const drags = fc.array(fc.integer({ min: -5, max: 60 }));
  fc.assert(
    fc.property(
      fc.array(chord),
      fc.integer({ min: 280, max: 2000 }),
      zoom,
      drags,
      (chords, width, keyWidth, centres) => {
        const strip = new Strip(chords, width, zoomTo(keyWidth));
        strip.subscribe(() => {
          const edges = strip.getState().stretches.flatMap(({ left, span }) => [left, left + span]);
          expect([0, ...edges, WHITE_KEYS].every((edge, at, all) => at === 0 || edge >= all[at - 1] - 1e-6)).toBe(true);
        });
        expect(follow(strip, chords, width).hidden).toBe(0);
        for (const centre of centres) strip.centreOn(centre);
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});

test.each([false, true])(
  "with play-along %s, the user's own scrolling stands until the due chord changes",
  (playAlong) => {
    const { player, score, state, run, hold } = rig(starter('ode-to-joy'), {
      mode: playAlong ? 'playAlong' : 'listen',
    });
    const strip = new Strip(writtenChords(score, 'both'), 390);
    player.subscribe(() => strip.follow(upcomingChords(state(), player.positionMs)));
    const inView = (midi) => shows(strip.getState().stretches, midi);
    player.play();
    strip.centreOn(0);
    hold(21);
    run(100);
    expect(inView(21)).toBe(true);
    player.seekMeasure(2);
    expect(Object.keys(state().due).map((midi) => inView(Number(midi)))).toEqual([true, true]);
  },
);

test("the guide shows a piece's whole range", () => {
  const { stretches } = wholeRange([22, 60, 106]);
  expect([22, 60, 106].every((midi) => shows(stretches, midi))).toBe(true);
});
