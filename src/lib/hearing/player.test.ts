import { recordStrokes, testPiano } from '../../../tests/support/hearing/performance';
import { playByEar } from '../../../tests/support/hearing/playerByEar';
import { perform, stepsBetween } from '../../../tests/support/pianist';
import { starter } from '../../../tests/support/playerRig';
import { wholeTimeline } from '../timeline/timeline';
import { RATE } from './spectrogram';

const ode = starter('ode-to-joy');
const play = (score, plan = {}) => perform(wholeTimeline(score), { tempo: 1.3, spreadMs: 30, ...plan }).strokes;
const record = (strokes) => recordStrokes(strokes, { sampleRate: RATE });

test('play-along goes on past notes that were not heard, the last one too, and charges nothing', () => {
  const strokes = play(ode);
  const audible = strokes.filter((_, at) => at % 9 !== 4 && at !== strokes.length - 1);
  const { result } = playByEar(ode, record(audible), { mode: 'playAlong', tempoPct: 130 });
  expect(result.misses).toBe(0);
  expect(result.hits).toBeGreaterThan(0.9 * audible.length);
});

test("the app's own accompaniment does not move Follow me on once the pianist stops", () => {
  const strokes = play(ode, { hands: 'right', steps: stepsBetween(0, 5) });
  const setup = { mode: 'follow', hands: 'right', speaker: testPiano };
  const { state, ownNotes } = playByEar(ode, record(strokes), setup);
  expect(ownNotes).toBeGreaterThan(5);
  expect([state.step.measure.number, state.certainty, state.misses]).toEqual([6, 'sure', 0]);
});

test('another piece leaves Follow me lost, near where it was', () => {
  const strokes = play(starter('the-entertainer'), { steps: stepsBetween(0, 9) });
  const { state } = playByEar(ode, record(strokes), { mode: 'follow' });
  expect(state.certainty).toBe('lost');
  expect(state.step.measure.number).toBeLessThanOrEqual(2);
});
