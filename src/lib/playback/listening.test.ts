import { backup, note, notes, REPEAT_END, REPEAT_START } from '../../../tests/support/musicxml';
import {
  A_SECTION_REPEAT,
  A4,
  at120,
  C3,
  C4,
  D4,
  E4,
  F4,
  firstEnding,
  G3,
  G4,
  MELODY_OVER_BASS,
  secondEnding,
  TWO_ENDINGS,
} from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

function listenTo(file, prepare = () => undefined) {
  const rigged = rig(file);
  prepare(rigged.player);
  rigged.player.play();
  rigged.runToEnd();
  return rigged;
}

describe('order', () => {
  test('the highlight passes through a repeated section twice, then rewinds at the end', () => {
    const { highlighted, state } = listenTo(A_SECTION_REPEAT);
    expect(highlighted()).toEqual([1, 2, 3, 4, 1, 2, 3, 4, 5]);
    expect(state().step.index).toBe(0);
  });

  test.each([
    [50, 4000],
    [200, 1000],
  ])('endings at %d%% have no gap or overlap at the jump', (pct, ms) => {
    const { sounds } = listenTo(TWO_ENDINGS, (player) => player.setTempo(pct));
    expect(sounds()).toEqual([C4, D4, E4, D4, F4, G4].map((midi, step) => [midi, step * ms, ms]));
  });
});

describe('ties', () => {
  const [start, stop] = [{ tie: 'start' }, { tie: 'stop' }];

  test('a note tied over a barline is one sound', () => {
    expect(listenTo(at120([note('C4', 4, start), note('C4', 4, stop)])).sounds()).toEqual([[C4, 0, 4000]]);
  });

  test('a tie into the first ending only ends at the barline on the second pass', () => {
    const file = at120([note('C4', 4, start), firstEnding(note('C4', 4, stop)), secondEnding(note('C4'))]);
    expect(listenTo(file).sounds()).toEqual([
      [C4, 0, 4000],
      [C4, 4000, 2000],
      [C4, 6000, 2000],
    ]);
  });

  test('a tie into both endings is held on both passes', () => {
    const file = at120([
      note('C4', 4, start),
      firstEnding(note('C4', 4, stop)),
      secondEnding(note('C4', 2, stop) + note('D4', 2)),
    ]);
    expect(listenTo(file).sounds()).toEqual([
      [C4, 0, 4000],
      [C4, 4000, 3000],
      [D4, 7000, 1000],
    ]);
  });

  test('a note tied into a repeated section is struck when the repeat comes back to it', () => {
    const file = at120([note('C4', 4, start), REPEAT_START + note('C4', 4, stop), note('D4') + REPEAT_END]);
    expect(listenTo(file).sounds()).toEqual([
      [C4, 0, 4000],
      [D4, 4000, 2000],
      [C4, 6000, 2000],
      [D4, 8000, 2000],
    ]);
  });
});

describe('notes', () => {
  test('two voices on one key are one stroke, as long as the longer', () => {
    const file = at120([note('C4', 1) + note('r', 3) + backup() + note('C4', 4, { voice: 2 })]);
    expect(listenTo(file).sounds()).toEqual([[C4, 0, 2000]]);
  });

  test.each([1, 2])('a grace note is heard before measure %d when playback starts there', (number) => {
    const graced = note('D4', 0) + note('C4');
    const { sounds } = listenTo(at120([graced, graced]), (player) => player.seekMeasure(number));
    const [grace, main] = sounds();
    expect([grace[0], main[0]]).toEqual([D4, C4]);
    expect(main[1]).toBeGreaterThan(20);
  });

  test('a key goes dark between two strokes', () => {
    const { player, run, litKeys, runUntil, output } = rig(at120([notes('C4 C4', 2)]));
    player.play();
    run(100);
    runUntil(() => litKeys().length === 0);
    expect(output.now()).toBeLessThan(1030);
    run(60);
    expect(litKeys()).toEqual([C4]);
  });

  test.each([
    ['right', [E4, F4, G4, A4, E4, F4, G4, A4], { [E4]: 'right' }],
    ['left', [C3, G3], { [C3]: 'left' }],
  ])('with the %s hand chosen, only that hand sounds and lights', (hand, heard, lit) => {
    const { pitches, state } = listenTo(MELODY_OVER_BASS, (player) => player.setHands(hand));
    expect(pitches()).toEqual(heard);
    expect(state().due).toEqual(lit);
  });

  test('notes missed during a long stall are dropped instead of played in a heap', () => {
    const { player, output, pitches } = rig(MELODY_OVER_BASS);
    player.setHands('right');
    player.play();
    output.clockMs = 1400;
    player.update();
    expect(pitches()).toEqual([E4, A4]);
  });
});

describe('tempo', () => {
  test('a change while playing loses no note, leaves no gap and does not move the music', () => {
    const { player, run, runToEnd, sounds, state } = rig(TWO_ENDINGS);
    player.play();
    run(2730);
    player.setTempo(50);
    expect(state().step.measure.number).toBe(2);
    runToEnd();
    expect(sounds().slice(0, 4)).toEqual([
      [C4, 0, 2000],
      [D4, 2000, 3000],
      [E4, 5000, 4000],
      [D4, 9000, 4000],
    ]);
  });

  test.each([
    [5, 40],
    [500, 200],
  ])('%d%% is held to %d%%', (asked, given) => {
    const { player, state } = rig(TWO_ENDINGS);
    player.setTempo(asked);
    expect(state().tempoPct).toBe(given);
  });
});

describe('loops', () => {
  test.each([
    [5, 5, [G4, G4, G4, G4, G4]],
    [1, 2, [C4, D4, C4, D4, C4]],
    [2, 4, [D4, E4, D4, F4, D4]],
    [3, 4, [E4, F4, E4, F4, E4]],
    [5, 4, [F4, G4, F4, G4, F4]],
  ])(
    'in the order 1 2 3 2 4 5, a loop from %d to %d plays only its measures, with no gap at the seam',
    (from, to, heard) => {
      const { player, run, sounds } = rig(TWO_ENDINGS);
      player.setLoop({ from, to });
      player.play();
      run(10_000);
      expect(sounds().slice(0, 5)).toEqual(heard.map((midi, step) => [midi, step * 2000, 2000]));
    },
  );

  test('a loop that starts inside a repeat and ends after it plays straight through', () => {
    const { player, run, highlighted } = rig(A_SECTION_REPEAT);
    player.setLoop({ from: 3, to: 5 });
    player.play();
    run(9000);
    expect(highlighted()).toEqual([3, 4, 5, 3, 4]);
  });

  test('ending a loop goes on from the same place, on the pass that it was set on', () => {
    const { player, run, state } = rig(A_SECTION_REPEAT);
    player.seekStep(5);
    player.setLoop({ from: 2, to: 3 });
    player.play();
    run(7000);
    player.setLoop(undefined);
    expect(state()).toMatchObject({ playing: true, progress: 6, loop: undefined });
  });

  test('a seek inside the loop keeps it, and one outside ends it', () => {
    const { player, state } = rig(A_SECTION_REPEAT);
    player.setLoop({ from: 2, to: 3 });
    player.seekMeasure(3);
    expect(state()).toMatchObject({ progress: 2, loop: { from: 2, to: 3 } });
    player.seekMeasure(5);
    expect(state()).toMatchObject({ progress: 8, loop: undefined });
  });
});

describe('seeking', () => {
  test.each([
    ['the first pass stays on it', A_SECTION_REPEAT, 1, 4, 3],
    ['the second pass stays on it', A_SECTION_REPEAT, 6, 1, 4],
    ['after the repeat goes to the first pass', A_SECTION_REPEAT, 8, 1, 0],
    ['the second ending stays on the second pass', TWO_ENDINGS, 4, 2, 3],
    ['the second pass to the first ending goes back to it', TWO_ENDINGS, 3, 3, 2],
  ])('a tap from %s', (_, file, fromStep, measure, step) => {
    const { player, state } = rig(file);
    player.seekStep(fromStep);
    player.seekMeasure(measure);
    expect(state().progress).toBe(step);
  });

  test('50 seeks in 5 s keep few voices alive, schedule less often than they come, and leave silence after pause', () => {
    const { player, run, output } = rig(A_SECTION_REPEAT);
    player.play();
    for (let seek = 0; seek < 50; seek++) {
      player.seekStep(seek % 9);
      run(100);
      expect(output.live().length).toBeLessThanOrEqual(2);
    }
    expect(output.scheduled()).toBeLessThan(2 * 40);
    player.pause();
    const scheduled = output.scheduled();
    expect(output.live()).toEqual([]);
    run(5000);
    expect(output.scheduled()).toBe(scheduled);
  });
});
