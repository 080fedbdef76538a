import { note, notes } from '../../../tests/support/musicxml';
import { at120, bothHands, C3, C4, D4, E4, F4, G4, left, TWO_ENDINGS } from '../../../tests/support/pieces';
import { rig, starter } from '../../../tests/support/playerRig';
import { keyLights } from './keyGuide';
import { laneScale, notesOnSheet, sheetsInView } from './lane';

/** `[midi, start, end]` of the notes that are in view. */
function inView({ timeline, hands }, positionMs, aheadMs) {
  const { first, last } = sheetsInView(timeline, positionMs, aheadMs);
  return Array.from({ length: last - first + 1 }, (_, at) => notesOnSheet(timeline, hands, first + at))
    .flat()
    .filter(({ atMs, endMs }) => endMs > positionMs && atMs < positionMs + aheadMs)
    .map(({ note: { midi }, atMs, endMs }) => [midi, atMs, endMs]);
}

test('the lane looks ahead in played order, across a repeat', () => {
  expect(inView(rig(TWO_ENDINGS).state(), 5000, 3500)).toEqual([
    [E4, 4000, 6000],
    [D4, 6000, 8000],
    [F4, 8000, 10_000],
  ]);
});

test('in a loop it shows the next lap, after the rest', () => {
  const { state } = rig(TWO_ENDINGS, { loop: { from: 4, to: 5 }, loopRest: true });
  expect(inView(state(), 9000, 3500)).toEqual([
    [G4, 8000, 10_000],
    [F4, 12_000, 14_000],
  ]);
});

test('a long note stays for as long as it is held, and the other hand is left out', () => {
  const tied = ['start', 'stop start', 'stop'].map((tie) => bothHands(note('C4'), left('C3', 4, { tie })));
  expect(inView(rig(at120(tied), { hands: 'left' }).state(), 5000, 3000)).toEqual([[C3, 0, 6000]]);
});

test('quick notes fall faster than slow ones', () => {
  expect(laneScale(starter('hanon-1'), 100)).toBeGreaterThan(2 * laneScale(starter('ode-to-joy'), 100));
});

test('a lane half as high looks as far ahead', () => {
  const score = starter('ode-to-joy');
  expect(50 / laneScale(score, 50)).toBeCloseTo(100 / laneScale(score, 100));
});

test.each([false, true])("with play-along %s a lit key has the score's finger and spelling", (playAlong) => {
  const notations = '<technical><fingering>4</fingering></technical>';
  const { state } = rig(at120([bothHands(note('Bb4', 1, { notations }) + notes('C4 D4 E4'), left('C4'))]), {
    mode: playAlong ? 'playAlong' : 'listen',
  });
  expect(keyLights(state())).toEqual({
    70: { tone: 'right', flat: true, finger: 4, target: playAlong },
    [C4]: { tone: 'left', target: playAlong },
  });
});
