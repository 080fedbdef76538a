import fc from 'fast-check';
import { framesOf } from './frames';

/** Two pages of four systems, two measures to a system. */
const sheet = {
  pageSize: { width: 1170, height: 1618 },
  measures: Array.from({ length: 16 }, (_, index) => ({
    number: index + 1,
    page: 1 + Math.floor(index / 8),
    box: { x: (index % 2) / 2, y: 0.02 + (Math.floor(index / 2) % 4) * 0.245, w: 0.5, h: 0.22 },
  })),
};
const numbers = (measures) => measures.map((measure) => measure.number);

test.each([
  ['a phone', { width: 390, height: 525 }, [8, 8]],
  ['a small phone', { width: 360, height: 352 }, [6, 2, 6, 2]],
  ['a phone on its side', { width: 844, height: 204 }, [2, 2, 2, 2, 2, 2, 2, 2]],
  ['a tablet', { width: 820, height: 811 }, [8, 8]],
])('%s shows as many whole systems as stay legible', (_, screen, measuresInFrames) => {
  expect(framesOf(sheet, screen).map((frame) => frame.measures.length)).toEqual(measuresInFrames);
});

test("spare room in a page's last frame shows the systems before it", () => {
  expect(numbers(framesOf(sheet, { width: 360, height: 352 })[1].visible)).toEqual([3, 4, 5, 6, 7, 8]);
});

test('on any screen, every measure is played in one frame, which fits the screen and shows it whole', () => {
  const screen = fc.record({ width: fc.integer({ min: 240, max: 2000 }), height: fc.integer({ min: 40, max: 2000 }) });
  fc.assert(
    fc.property(screen, ({ width, height }) => {
      const frames = framesOf(sheet, { width, height });
      expect(frames.flatMap((frame) => numbers(frame.measures))).toEqual(numbers(sheet.measures));
      for (const { pageSize, top, height: shown, visible } of frames) {
        expect(pageSize.width).toBeLessThanOrEqual(width);
        expect(shown).toBeLessThanOrEqual(height + 1e-6);
        expect(visible[0].box.y * pageSize.height).toBeGreaterThanOrEqual(top);
        expect((visible.at(-1).box.y + visible.at(-1).box.h) * pageSize.height).toBeLessThanOrEqual(top + shown);
      }
    }),
    { seed: 5 },
  );
});
