import { C3, E4, F4, G3, G4, MELODY_OVER_BASS } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

function along(setup = {}) {
  const rigged = rig(MELODY_OVER_BASS, { mode: 'playAlong', ...setup });
  const send = (midi, source, extra = {}) =>
    rigged.player.input({ midi, down: true, atMs: rigged.output.now(), source, ...extra });
  return { ...rigged, send };
}

test.each([
  ['screen', {}, [E4]],
  ['microphone', { soundsMidi: true }, []],
  ['midi', {}, []],
  ['midi', { soundsMidi: true }, [E4]],
])('a note from the %s with %j is marked like any other, and sounds %j', (source, setup, heard) => {
  const { send, state, pitches } = along(setup);
  send(E4, source);
  expect([state().takenKeys, state().keysDown, pitches()]).toEqual([[E4], [E4], heard]);
  send(C3, source);
  expect(state()).toMatchObject({ hits: 2, awaitedKeys: [F4] });
});

test('a MIDI note sounds at its own velocity until it is let go', () => {
  const { send, run, output } = along({ soundsMidi: true });
  send(G4, 'midi', { velocity: 30 });
  run(200);
  send(G4, 'midi', { down: false });
  expect(output.notes()).toMatchObject([{ midi: G4, velocity: 30, atMs: 0, endMs: 200 }]);
});

test('a note that is told late is timed by when it was played', () => {
  const { send, run, output, playLitKeysToTheEnd, state } = along({ hands: 'right' });
  send(E4, 'microphone');
  run(780);
  send(F4, 'microphone', { atMs: output.now() - 250 });
  playLitKeysToTheEnd();
  expect(state().summary.timing).toMatchObject({ late: 0, stop: 0 });
});

test("notes beyond the instrument's range play by themselves", () => {
  const { player, playLitKeysToTheEnd, pitches, state } = along({ keyRange: { lowest: 60, highest: 67 } });
  player.play();
  expect(playLitKeysToTheEnd().flat()).toEqual([E4, F4, G4, E4, F4, G4]);
  expect([pitches(), state().summary.whole]).toEqual([[C3, 69, G3, 69], true]);
});

test("the app's own sounds can be looked up by time, without those that were cancelled", () => {
  const { player, run } = rig(MELODY_OVER_BASS, { metronome: true });
  const during = (fromMs, toMs) =>
    player.output
      .between(fromMs, toMs)
      .map(({ midi }) => midi ?? 'tick')
      .sort();
  player.play();
  run(900);
  expect([during(100, 200), during(500, 600), during(1050, 1100)]).toEqual([
    [C3, E4],
    [C3, E4, F4, 'tick'],
    [C3, G4],
  ]);
  player.pause();
  expect(during(950, 2000)).toEqual([]);
});
