import { note, REPEAT_END, REPEAT_START } from '../../../tests/support/musicxml';
import {
  A_SECTION_REPEAT,
  A4,
  at120,
  C3,
  C4,
  D4,
  E4,
  F4,
  G3,
  G4,
  MELODY_OVER_BASS,
} from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

const TIED = at120([note('C4', 4, { tie: 'start' }), note('C4', 4, { tie: 'stop' }), note('D4')]);

function playedFor(ms, file, setup = {}) {
  const rigged = rig(file, setup);
  rigged.player.play();
  rigged.run(ms);
  return rigged;
}

test('resuming in a held note sounds every lit key for the rest of its length', () => {
  const { player, run, output, litKeys } = playedFor(730, MELODY_OVER_BASS);
  player.pause();
  run(1000);
  player.play();
  const live = output.live();
  expect(litKeys()).toEqual([C3, F4]);
  run(2000);
  expect(live.slice(0, 2).map(({ midi, atMs, endMs }) => [midi, endMs - atMs])).toEqual([
    [C3, 1300],
    [F4, 300],
  ]);
});

test('a seek to the far end of a tie sounds it', () => {
  const { player, run, sounds } = rig(TIED);
  player.seekMeasure(2);
  player.play();
  run(2000);
  expect(sounds()[0]).toEqual([C4, 0, 2000]);
});

test('a seek to a beat starts on its note', () => {
  const { player, state, runToEnd, pitches } = rig(MELODY_OVER_BASS, { hands: 'right' });
  player.seekMeasure(2, 2);
  expect(state().cursorBeat).toBe(2);
  expect(state().beat).toBeCloseTo(2);
  player.play();
  runToEnd();
  expect(pitches()).toEqual([G4, A4]);
});

test('clearing a loop in a held note does not break it, and its tie goes on', () => {
  const { player, runToEnd, sounds } = playedFor(3000, TIED, { loop: { from: 1, to: 1 } });
  player.setLoop(undefined);
  runToEnd();
  expect(sounds()).toEqual([
    [C4, 0, 2000],
    [C4, 2000, 4000],
    [D4, 6000, 2000],
  ]);
});

test('switching hands loses no note, and the held one joins in', () => {
  const { player, runToEnd, output } = playedFor(1830, MELODY_OVER_BASS, { hands: 'right' });
  player.setHands('left');
  runToEnd();
  expect(
    output
      .notes()
      .slice(3)
      .map(({ midi, atMs, endMs }) => [midi, atMs, endMs]),
  ).toEqual([
    [A4, 1530, 1830],
    [C3, 1830, 2030],
    [G3, 2030, 4030],
  ]);
});

test('going from one hand to both strikes nothing twice', () => {
  const { player, runToEnd, pitches } = playedFor(930, MELODY_OVER_BASS, { hands: 'left' });
  player.setHands('both');
  runToEnd();
  expect(pitches().toSorted()).toEqual([C3, G3, E4, F4, F4, G4, G4, A4, A4]);
});

test('with 1–4 repeated, a loop of 1–6 that is cleared on the second pass goes on 3, 4, 5', () => {
  const file = at120([
    REPEAT_START + note('C4'),
    note('D4'),
    note('E4'),
    note('F4') + REPEAT_END,
    note('G4'),
    note('A4'),
    note('B4'),
  ]);
  const { player, runToEnd, pitches, state } = playedFor(13_000, file, { loop: { from: 1, to: 6 } });
  expect(state().progress).toBe(6);
  player.setLoop(undefined);
  runToEnd();
  expect(pitches().slice(6)).toEqual([E4, F4, G4, A4, 71]);
});

test('a loop that leads out of a repeat goes on out of it when cleared', () => {
  const { player, runToEnd, pitches } = playedFor(3000, A_SECTION_REPEAT, { hands: 'right', loop: { from: 3, to: 5 } });
  player.setLoop(undefined);
  runToEnd();
  expect(pitches()).toEqual([E4, F4, G4]);
});
