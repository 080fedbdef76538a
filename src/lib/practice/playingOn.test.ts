import { notes } from '../../../tests/support/musicxml';
import { AMATEUR, BEGINNER, perform, stepsBetween } from '../../../tests/support/pianist';
import { at120, chord, DUET, SCALE_UP } from '../../../tests/support/pieces';
import { rig, starter } from '../../../tests/support/playerRig';
import { accuracyOf } from './scorecard';

function along(file, setup = {}) {
  const made = rig(file, { mode: 'playAlong', source: 'midi', ...setup });
  const strokesOf = (plan = {}) => perform(made.state().timeline, plan).strokes;
  /** One key every half second. */
  const playKeys = (...keys) => made.perform(keys.map((midi, at) => ({ midi, atMs: 450 + 500 * at })));
  return { ...made, strokesOf, playKeys };
}

const faultsOf = ({ notes: all }) =>
  all.filter(({ verdict }) => verdict !== 'right').map(({ verdict, midi, measure }) => [verdict, midi, measure]);

describe('on a MIDI keyboard', () => {
  test.each([
    ['of a chord', 52],
    ['that stands alone', 69],
  ])('playing on past a note %s costs that note', (_, missed) => {
    const { state, strokesOf, perform: play, runToEnd } = along(DUET);
    const strokes = strokesOf();
    const at = strokes.findIndex(({ midi }) => midi === missed);
    play(strokes.toSpliced(at, 1), ({ atMs }) => {
      if (atMs >= strokes[at].atMs + 1000) expect(state().waiting).toBe(false);
    });
    runToEnd();
    expect(state().summary).toMatchObject({ hits: 23, misses: 1, whole: true, weakMeasures: [2] });
    expect(faultsOf(state().summary)).toEqual([['missed', missed, 2]]);
  });

  test('a wrong key in the place of a note is one fault', () => {
    const { state, strokesOf, perform: play, runToEnd } = along(DUET);
    play(strokesOf().map((stroke) => (stroke.midi === 52 ? { ...stroke, midi: 51 } : stroke)));
    runToEnd();
    expect(faultsOf(state().summary)).toEqual([['wrong', 51, 2]]);
    expect(state().summary.notes.find(({ midi }) => midi === 51).written.midi).toBe(52);
  });

  test('it waits for someone who stops, also at the last chord', () => {
    const { state, strokesOf, perform: play, run, playKeys } = along(DUET);
    play(strokesOf().slice(0, 7));
    run(20_000);
    expect(state()).toMatchObject({ playing: true, waiting: true, progress: 1, misses: 0 });

    const other = along(at120([notes('C4 D4 E4 F4')]));
    other.playKeys(60, 62, 64);
    other.run(20_000);
    expect(other.state()).toMatchObject({ playing: true, awaitedKeys: [65] });
    playKeys(67, 52);
    expect(state().awaitedKeys).toEqual([69]);
  });

  test('a last chord that lacks one key ends the piece after a while', () => {
    const { state, perform: play, run } = along(at120([chord('C4 E4 G4', 1)]));
    play([60, 64].map((midi) => ({ midi, atMs: 0 })));
    run(3000);
    expect(state().waiting).toBe(true);
    run(5000);
    expect(faultsOf(state().summary)).toEqual([['missed', 67, 1]]);
  });

  test('a slip onto the next note is a wrong key, and the right one is still awaited', () => {
    const { state, playKeys, run, runToEnd } = along(SCALE_UP);
    playKeys(60, 62, 65);
    expect(state()).toMatchObject({ awaitedKeys: [64], wrongKeys: [65], misses: 1 });
    run(1500);
    playKeys(64, 65, 67, 69, 71, 72);
    runToEnd();
    expect(faultsOf(state().summary)).toEqual([['wrong', 65, 1]]);
  });

  test('one hand alone does not pass for both', () => {
    const { state, strokesOf, perform: play, runToEnd } = along(DUET);
    play(strokesOf({ hands: 'right' }));
    runToEnd();
    expect(state().summary).toMatchObject({ hits: 16, misses: 8 });
  });

  test('a repeat that is left out is no fault', () => {
    const { state, strokesOf, perform: play, runToEnd } = along(starter('minuet-in-g'));
    const last = state().timeline.steps.length - 1;
    play(strokesOf({ steps: [...stepsBetween(0, 15), ...stepsBetween(32, last)], stopMs: 0 }));
    runToEnd();
    expect(faultsOf(state().summary)).toEqual([]);
    expect(state().summary.whole).toBe(true);
  });

  test('in a loop, a lap with a missed note does not move the ramp on', () => {
    const { player, state, strokesOf, perform: play } = along(DUET, { ramp: { fromPct: 100, toPct: 120 } });
    player.setLoop({ from: 2, to: 3 });
    const laps = strokesOf({ steps: [0, 1, 0, 1, 0], stopMs: 0 }).toSpliced(11, 1);
    play(laps, ({ atMs }) => atMs < 9000 && expect(state().tempoPct).toBe(100));
    expect(state().tempoPct).toBe(105);
    player.pause();
    expect(state().pausedResult).toMatchObject({ hits: 29, misses: 1, weakMeasures: [] });
  });
});

test("on the screen's keys it waits at the missed note", () => {
  const { state, strokesOf, perform: play } = along(DUET, { source: 'screen' });
  play(strokesOf().filter(({ midi }) => midi !== 52));
  expect(state()).toMatchObject({ waiting: true, progress: 1 });
});

describe.each([
  ['an amateur', AMATEUR],
  ['a beginner', BEGINNER],
])('%s who never waits for the app', (_, style) => {
  test.each(['invention-no-1', 'minuet-in-g', 'ode-to-joy'])('gets through %s, charged for their slips', (name) => {
    const { state, perform: play, player, run } = along(starter(name));
    const { strokes, omitted } = perform(state().timeline, { ...style, seed: 5 });
    const last = state().timeline.steps.length - 1;
    let reached = 0;
    play(strokes, () => (reached = Math.max(reached, state().progress)));
    run(5000);
    player.pause();
    const result = state().summary ?? state().pausedResult;
    const slips = omitted.length + strokes.filter(({ isWrong }) => isWrong).length;
    expect(reached).toBe(last);
    expect(result.misses).toBeGreaterThanOrEqual(0.7 * slips);
    expect(result.misses).toBeLessThanOrEqual(1.1 * slips);
    expect(accuracyOf(result)).toBeGreaterThan(85);
  });
});

describe('by microphone', () => {
  const byEar = (file) => along(file, { source: 'microphone' });

  test('unheard notes cost nothing, the last ones included', () => {
    const { state, strokesOf, perform: play, runToEnd } = byEar(DUET);
    play(strokesOf().filter(({ midi }, at) => ![52, 47].includes(midi) && at !== 8 && at !== 22));
    runToEnd();
    expect(state().summary).toMatchObject({ hits: 20, misses: 0, whole: true, weakMeasures: [] });
    expect(faultsOf(state().summary).map(([verdict]) => verdict)).toEqual(Array(4).fill('unheard'));
  });

  test.each([
    [0.99, 1],
    [0.9, 0],
  ])('a wrong key that is heard with probability %d costs %d', (probability, misses) => {
    const { state, strokesOf, perform: play, runToEnd } = byEar(SCALE_UP);
    play([...strokesOf(), { midi: 66, atMs: 2250, probability }]);
    runToEnd();
    expect(state().summary).toMatchObject({ hits: 8, misses });
  });

  test('a stray sound starts nothing, but the first note of a paused loop begins it again', () => {
    const { player, state, playKeys } = byEar(SCALE_UP);
    player.setLoop({ from: 1, to: 2 });
    playKeys(73);
    expect(state().playing).toBe(false);
    playKeys(60, 62, 64);
    player.pause();
    playKeys(60, 62);
    expect(state()).toMatchObject({ playing: true, awaitedKeys: [64], misses: 0 });
  });
});
