import { note, notes } from '../../../tests/support/musicxml';
import {
  A_SECTION_REPEAT,
  at120,
  bothHands,
  C4,
  chord,
  D4,
  E4,
  F4,
  G4,
  MELODY_OVER_BASS,
} from '../../../tests/support/pieces';
import { rig, starter } from '../../../tests/support/playerRig';
import { DOUBLE_TAP_MS, START_DELAY_MS } from '../../constants/playback';

const WRONG = 22;
const [A2, A4, F_SHARP_5] = [45, 69, 78];
const along = (file, setup = {}) => rig(file, { mode: 'playAlong', ...setup });

describe('a right key is no miss', () => {
  test.each([100, 600, 1200])('after a pause %d ms into a note, the shown key and the next are two hits', (intoMs) => {
    const setup = { hands: 'left', tempoPct: 60, loop: { from: 5, to: 6 } };
    const { player, tap, run, runUntil, litKeys, state } = along(starter('minuet-in-g'), setup);
    tap(...litKeys());
    run(intoMs);
    player.pause();
    run(3000);
    const { hits } = state();
    tap(...litKeys());
    runUntil(() => litKeys().length > 0);
    tap(...litKeys());
    expect(state()).toMatchObject({ playing: true, hits: hits + 2, misses: 0 });
  });

  test('when a chord that was too slow is played again, and the keys show which are taken', () => {
    const { tap, run, state } = along(starter('etude-3-hide-and-seek'));
    tap(A2);
    expect([state().awaitedKeys.toSorted(), state().takenKeys]).toEqual([[A2, A4], [A2]]);
    run(1800);
    expect(state().takenKeys).toEqual([]);
    tap(A4);
    run(500);
    tap(A2);
    run(500);
    tap(A4);
    expect(state()).toMatchObject({ hits: 2, misses: 0 });
  });

  test('when the learner goes on from a note that was too early to count, though a wrong key still is', () => {
    const { tap, run, state } = along(A_SECTION_REPEAT, { hands: 'right' });
    for (const midi of [C4, D4, E4, F4]) {
      tap(midi);
      run(200);
    }
    expect(state()).toMatchObject({ hits: 1, misses: 0, awaitedKeys: [D4] });
    tap(G4);
    expect(state().misses).toBe(1);
  });

  test('but leaving out a note, or a part of a chord, is', () => {
    const { tap, state } = along(at120([chord('C4 E4', 1) + notes('D4 F4 G4')]));
    tap(C4, D4);
    tap(E4, F4);
    expect(state()).toMatchObject({ hits: 2, misses: 2 });
  });
});

describe('pale keys', () => {
  test('do not count towards their chord', () => {
    const { tap, run, runUntil, litKeys, state } = along(starter('gymnopedie-no-1'));
    tap(...litKeys());
    const pale = state().awaitedKeys;
    expect([pale.length, litKeys()]).toEqual([3, []]);
    tap(...pale);
    runUntil(() => litKeys().length > 0);
    tap(pale[0]);
    run(1000);
    expect(state()).toMatchObject({ hits: 1, misses: 0, waiting: true });
  });

  test.each([
    ['in the count-in', (player) => player.play()],
    ['before the start', () => undefined],
  ])('stay pale until due when played %s', (_, begin) => {
    const { player, tap, run, runUntil, state } = along(starter('gymnopedie-no-1'), {
      hands: 'right',
      metronome: true,
    });
    begin(player);
    run(500);
    tap(F_SHARP_5);
    run(500);
    expect(state()).toMatchObject({
      progress: 0,
      hits: 0,
      misses: 0,
      countingIn: true,
      due: { [F_SHARP_5]: 'rightNext' },
    });
    runUntil(() => state().due[F_SHARP_5] === 'right');
    expect(state().progress).toBe(4);
  });

  test('do not skip a long rest from the count-in after a stop', () => {
    const file = at120([bothHands(note('C4', 1) + note('r', 3)), bothHands(note('r')), bothHands(note('D4'))]);
    const { player, tap, run, state } = along(file, { hands: 'right', metronome: true });
    player.play();
    run(5000);
    tap(C4, D4);
    expect(state()).toMatchObject({ countingIn: true, hits: 1, progress: 0 });
  });
});

describe('a new try', () => {
  function finished(setup = {}) {
    const rigged = along(MELODY_OVER_BASS, setup);
    rigged.player.play();
    rigged.playLitKeysToTheEnd();
    return rigged;
  }

  test.each([
    ['Done', (player) => player.dismissSummary()],
    [
      'Pause and Back to the start',
      (player, run) => {
        player.play();
        run(1000);
        player.pause();
        player.restart();
      },
    ],
  ])('after %s marks a wrong key as the first did', (_, act) => {
    const { player, run, tap, state } = finished();
    act(player, run);
    tap(WRONG);
    expect(state()).toMatchObject({ playing: true, misses: 1, wrongKeys: [WRONG] });
  });

  test('takes no key from a double tap on Play again', () => {
    const { player, run, tap, state, litKeys } = finished({ hands: 'right' });
    player.play();
    run(150);
    tap(WRONG, E4);
    expect([state().hits, state().misses, litKeys()]).toEqual([0, 0, []]);
    run(DOUBLE_TAP_MS);
    tap(E4);
    expect(state().hits).toBe(1);
  });

  test('is not started by a stray key under the summary', () => {
    const { tap, state } = finished();
    tap(E4);
    expect(state()).toMatchObject({ playing: false, summary: { misses: 0 } });
  });
});

test('there is no count-in after the last note', () => {
  const { player, run, tap, state } = along(at120([note('C4')]), { metronome: true });
  player.play();
  run(9000);
  tap(C4);
  expect(state().countingIn).toBe(false);
  run(2050);
  expect(state().summary).toBeDefined();
});

test('the state says when the chosen hand rests through a whole loop', () => {
  const { player, state } = along(starter('gymnopedie-no-1'), { hands: 'right', loop: { from: 1, to: 4 } });
  expect(state().handRests).toBe(true);
  player.setLoop({ from: 1, to: 5 });
  expect(state().handRests).toBe(false);
});

describe('the result', () => {
  const SCALES = at120(Array(10).fill(notes('C4 D4 E4 F4')));

  /** Plays every note. `offsets` and `wrongAt` go by the note's index; an offset is in ms from its time. */
  function play({ offsets = {}, wrongAt = [] }) {
    const rigged = along(SCALES);
    const { player, run, tap, state } = rigged;
    player.play();
    run(START_DELAY_MS + 4000);
    for (let index = 0; index < 40; index++) {
      // The music waits for a late note, but not for an early one.
      run(index && 500 + (offsets[index] ?? 0) - Math.min(0, offsets[index - 1] ?? 0));
      if (wrongAt.includes(index)) tap(WRONG);
      tap(...state().awaitedKeys);
    }
    rigged.runToEnd();
    return rigged;
  }

  test('of a steady run is all in time, however long the learner took to begin', () => {
    const timing = { onTime: 40, early: 0, late: 0, stop: 0 };
    expect(play({}).state().summary).toMatchObject({ timing, whole: true, weakMeasures: [], weakPassages: [] });
  });

  test('counts early and late notes and stops, and names the weak measures, the worst passage first', () => {
    const { state } = play({ offsets: { 2: -300, 5: 2000, 16: 300, 17: 300, 18: 300, 38: 1000 }, wrongAt: [29, 30] });
    expect(state().summary).toMatchObject({
      hits: 40,
      misses: 2,
      timing: { onTime: 34, early: 1, late: 3, stop: 2 },
      weakMeasures: [2, 5, 8, 10],
      weakPassages: [
        { from: 8, to: 10 },
        { from: 2, to: 2 },
        { from: 5, to: 5 },
      ],
    });
  });

  test('leaves its marks on the page until a clean lap mends them', () => {
    const { player, state, runUntil, tap, litKeys } = play({ wrongAt: [0, 30] });
    player.setLoop({ from: 8, to: 8 });
    player.play();
    expect(state().weakMeasures).toEqual([1, 8]);
    for (let count = 0; count < 5; count++) {
      runUntil(() => state().waiting && litKeys().length > 0);
      tap(...litKeys());
    }
    expect(state().weakMeasures).toEqual([1]);
  });

  test('says which measures were played', () => {
    const { player, tap, playLitKeysToTheEnd, state } = along(A_SECTION_REPEAT, { hands: 'right' });
    tap(C4);
    player.seekStep(7);
    playLitKeysToTheEnd();
    expect(state().summary).toMatchObject({
      whole: false,
      played: [
        { from: 1, to: 1 },
        { from: 4, to: 5 },
      ],
    });
  });
});
