import { note, notes, REPEAT_END } from '../../../tests/support/musicxml';
import { at120, bothHands, C3, C4, chord, D4, E4, F4, G4, left } from '../../../tests/support/pieces';
import { rig, starter } from '../../../tests/support/playerRig';

const WRONG = 22;
const SCALES = at120(Array(16).fill(notes('C4 D4 E4 F4')));
const RAMP = { fromPct: 60, toPct: 100 };

/** A learner who plays each chord a moment after it is due. */
function learner(file, setup = {}) {
  const rigged = rig(file, { mode: 'playAlong', ...setup });
  const { player, state, runUntil, run, tap, litKeys } = rigged;
  const awaitedMeasure = () => state().timeline.steps[state().dueNotes[0].step].measure.number;
  function playChord(slipsAt = () => false) {
    if (!state().playing) player.play();
    runUntil(() => (state().waiting && litKeys().length > 0) || state().summary);
    if (state().summary) return undefined;
    const measure = awaitedMeasure();
    if (slipsAt(measure, state().progress)) tap(WRONG);
    tap(...litKeys());
    return measure;
  }
  return {
    ...rigged,
    playChord,
    playToTheEnd(slipsAt) {
      while (playChord(slipsAt) !== undefined);
    },
    /** Returns the measures played, once the next lap has begun. */
    playLap(slipsAt) {
      const measures = state().chords.map(() => playChord(slipsAt));
      runUntil(() => state().waiting);
      run(16);
      return [...new Set(measures)];
    },
  };
}

const inMeasures =
  (...numbers) =>
  (measure) =>
    numbers.includes(measure);

describe('a weak passage', () => {
  test('is a stretch of the played order, and its loop mends only what it plays', () => {
    const { player, state, playToTheEnd, playLap } = learner(starter('arabesque'), { hands: 'right' });
    playToTheEnd(inMeasures(9, 10, 11));
    const passages = state().summary.weakPassages.toSorted((a, b) => a.step - b.step);
    expect(passages.map(({ measures }) => measures)).toEqual([
      [9, 10],
      [9, 11],
    ]);

    player.setLoop(passages[1]);
    player.dismissSummary();
    expect([playLap(), state().weakMeasures]).toEqual([[9, 11], [10]]);
    player.setLoop(passages[0]);
    expect([playLap(), state().weakMeasures]).toEqual([[9, 10], []]);
  });

  test('that is picked by hand across two endings leaves the first ending weak', () => {
    const { player, state, playToTheEnd, playLap } = learner(starter('arabesque'), { hands: 'right' });
    playToTheEnd(inMeasures(9, 10, 11));
    player.dismissSummary();
    player.setLoop({ from: 9, to: 11 });
    expect([playLap(), state().weakMeasures]).toEqual([[9, 11], [10]]);
  });

  const REPEATED = at120([note('C4'), note('D4'), note('E4') + REPEAT_END, note('F4')]);

  test('is offered once when both passes went wrong, and does not take the repeat', () => {
    const { player, state, playToTheEnd } = learner(REPEATED);
    playToTheEnd((_, step) => [2, 5, 6].includes(step));
    expect(state().summary.weakPassages).toEqual([{ from: 3, to: 4, step: 5, measures: [3, 4] }]);
    player.setLoop(state().summary.weakPassages[0]);
    expect(state().timeline.steps.map(({ measure }) => measure.number)).toEqual([3, 4]);
  });

  test('is not made up for by a clean second pass', () => {
    const { state, playToTheEnd } = learner(REPEATED);
    playToTheEnd((_, step) => step === 1);
    expect([state().weakMeasures, state().summary.weakMeasures]).toEqual([[2], [2]]);
  });
});

describe('a wrong key is charged to the nearest note in time', () => {
  test.each([
    [20, [1]],
    [200, [1]],
    [300, [2]],
    [3000, [2]],
  ])("%d ms after a measure's last note, to measure %j", (afterMs, weak) => {
    const { state, run, tap, playChord } = learner(SCALES);
    for (let count = 0; count < 4; count++) playChord();
    run(afterMs);
    tap(WRONG);
    expect(state().weakMeasures).toEqual(weak);
  });

  test('across the seam of a loop, where it spoils the lap that it belongs to', () => {
    const file = at120([notes('C4 D4 E4 F4'), note('C4', 3.5) + note('D4', 0.5)]);
    const { state, run, runUntil, tap, playChord, playLap } = learner(file, { loop: { from: 1, to: 2 }, ramp: RAMP });
    for (let count = 0; count < 6; count++) playChord();
    run(150);
    tap(WRONG);
    runUntil(() => state().waiting);
    expect(state()).toMatchObject({ weakMeasures: [2], tempoPct: 60 });
    playLap();
    expect(state()).toMatchObject({ weakMeasures: [], tempoPct: 65 });
  });
});

describe('each measure keeps its latest result', () => {
  test('through listening, and in a new Player', () => {
    const { player, state, runToEnd, playToTheEnd } = learner(SCALES);
    playToTheEnd(inMeasures(2, 14));
    player.setMode('listen');
    player.play();
    runToEnd();
    expect(state().weakMeasures).toEqual([2, 14]);
    expect(rig(SCALES, JSON.parse(JSON.stringify(player.getSetup()))).state().weakMeasures).toEqual([2, 14]);
  });

  test('when one is mended in a loop and the rest is played from there', () => {
    const { player, state, playToTheEnd, playLap } = learner(SCALES);
    playToTheEnd(inMeasures(2, 14));
    player.dismissSummary();
    player.setLoop({ from: 14, to: 14 });
    playLap(() => true);
    playLap();
    player.setLoop(undefined);
    playToTheEnd();
    expect([state().weakMeasures, state().summary.weakPassages]).toEqual([[2], []]);
  });

  test('when a try is given up, or only a part of the measure is played', () => {
    const { player, state, playChord } = learner(SCALES);
    playChord(() => true);
    player.seekMeasure(1, 2);
    for (let count = 0; count < 3; count++) playChord();
    expect(state().weakMeasures).toEqual([1]);
  });
});

describe('hands', () => {
  const FILE = at120([bothHands(notes('C4 D4', 2)), bothHands(notes('E4 F4', 2), left('r'))]);

  test('a clean lap with the other hand mends nothing, and does not carry the ramp on', () => {
    const { player, state, playLap } = learner(FILE, { hands: 'right', loop: { from: 1, to: 1 }, ramp: RAMP });
    playLap();
    playLap(() => true);
    expect(state()).toMatchObject({ weakMeasures: [1], tempoPct: 65 });
    player.setHands('left');
    expect(state().tempoPct).toBe(60);
    playLap();
    expect(state().weakMeasures).toEqual([1]);
    player.setHands('both');
    playLap();
    expect(state().weakMeasures).toEqual([]);
  });

  test('a hand that rests mends nothing, and the ramp stands still', () => {
    const setup = { hands: 'left', loop: { from: 2, to: 2 }, ramp: RAMP, weakHands: { 2: 'right' } };
    const { player, state, run } = learner(FILE, setup);
    player.play();
    run(20_000);
    expect(state()).toMatchObject({ weakMeasures: [2], tempoPct: 60 });
  });

  test('a fault with both hands is mended by each hand that has notes there', () => {
    const { player, state, playLap } = learner(FILE, { loop: { from: 1, to: 2 } });
    playLap(() => true);
    player.setHands('right');
    playLap();
    expect(state().weakHands).toEqual({ 1: 'left' });
    player.setHands('left');
    playLap();
    expect(state().weakMeasures).toEqual([]);
  });
});

describe('a speed ramp', () => {
  test.each(['listen', 'playAlong'])('begins again with a second loop, in the mode %s', (mode) => {
    const { player, state, runUntil, playLap } = learner(SCALES, { mode, loop: { from: 1, to: 1 }, ramp: RAMP });
    player.play();
    if (state().takesNotes) playLap();
    runUntil(() => state().tempoPct > 60);
    player.setLoop(undefined);
    player.setLoop({ from: 5, to: 6 });
    expect(state().tempoPct).toBe(60);
  });

  test.each([0, 200, 310, 390, 450])('climbs on each clean lap that is entered %d ms early', (earlyMs) => {
    const setup = { loop: { from: 1, to: 1 }, ramp: RAMP };
    const { player, state, run, tap } = learner(at120([notes('C4 D4', 2)]), setup);
    const runToMs = (positionMs, beforeMs) => {
      while (((positionMs - player.positionMs) * 100) / state().tempoPct > beforeMs) run(1);
    };
    tap(C4);
    const tempos = [1, 2, 3].map((lap) => {
      runToMs(lap * 2000 - 1000, 0);
      tap(D4);
      runToMs(lap * 2000, earlyMs);
      tap(C4);
      run(600);
      return state().tempoPct;
    });
    expect([tempos, state().misses]).toEqual([[65, 70, 75], 0]);
  });

  test('climbs on a clean lap that had a pause in it', () => {
    const { player, state, runUntil, playChord, playLap } = learner(SCALES, { loop: { from: 1, to: 1 }, ramp: RAMP });
    playLap();
    for (let count = 0; count < 4; count++) {
      playChord();
      player.pause();
    }
    player.play();
    runUntil(() => state().waiting);
    expect(state().tempoPct).toBe(70);
  });
});

test('a chord whose keys came too far apart says so, until it is played', () => {
  const { state, hold, run, tap } = learner(at120([chord('C4 E4', 2) + note('G4', 2)]));
  hold(C4);
  run(2000);
  expect(state().isChordSpread).toBe(false);
  hold(E4);
  run(5000);
  expect(state()).toMatchObject({ isChordSpread: true, hits: 0, misses: 0 });
  tap(C4, E4);
  expect(state()).toMatchObject({ isChordSpread: false, hits: 2 });
});

describe('after a pause in a loop', () => {
  const TUNE = at120([notes('C4 D4 E4 F4'), notes('C4 D4 G4 E4')]);
  const NOTES = [C4, D4, E4, F4, C4, D4, G4, E4];

  function pausedAfter(amount, takeUp) {
    const rigged = learner(TUNE, { loop: { from: 1, to: 2 }, ramp: RAMP });
    const { player, run, tap, playChord } = rigged;
    for (let count = 0; count < amount; count++) playChord();
    player.pause();
    run(2000);
    if (takeUp === 'Play') player.play();
    function play(keys) {
      for (const midi of keys) {
        tap(midi);
        run(833);
      }
      run(200);
    }
    return { ...rigged, play };
  }
  const CASES = ['a key', 'Play'].flatMap((takeUp) => [1, 2, 3, 4, 5, 6, 7].map((amount) => [amount, takeUp]));

  test.each(CASES)('of %d notes, taken up by %s, its first note starts the lap again', (amount, takeUp) => {
    const { state, play } = pausedAfter(amount, takeUp);
    play(NOTES);
    expect(state()).toMatchObject({ hits: amount + 8, misses: 0, awaitedKeys: [C4], progress: 0, tempoPct: 65 });
  });

  test.each(CASES)('of %d notes, taken up by %s, the lit key goes on from there', (amount, takeUp) => {
    const { state, play, runUntil, litKeys } = pausedAfter(amount, takeUp);
    runUntil(() => litKeys().length > 0 && (state().waiting || !state().playing));
    play(NOTES.slice(amount));
    expect(state()).toMatchObject({ hits: 8, misses: 0, progress: 0, tempoPct: 65 });
  });

  test('its first note is a wrong key again once the lap has gone on', () => {
    const { state, play } = pausedAfter(2, 'a key');
    play([E4, G4]);
    expect(state()).toMatchObject({ misses: 1, awaitedKeys: [F4] });
  });
});

test("after a pause in the whole piece, the piece's first note does not lose the place", () => {
  const { player, state, tap, playChord } = learner(at120([bothHands(note('r')), notes('D4 E4 F4 G4')]));
  for (let count = 0; count < 3; count++) playChord();
  player.pause();
  tap(C3);
  expect(state()).toMatchObject({ playing: false, progress: 1 });
});
