import { note, notes, read, REPEAT_END, words } from '../../../tests/support/musicxml';
import { at120, bothHands, C3, C4, D4, E4, G4, left } from '../../../tests/support/pieces';
import { recordingOutput, rig } from '../../../tests/support/playerRig';
import { Player } from './player';

const marked = (notations, options = {}) => ({ notations, ...options });
const roll = (chord) => marked('<arpeggiate/>', { chord });
const FILL = notes('F4 F4 F4 F4');
/** D4 has a fermata, and the chord of measure 2 is rolled. */
const PIECE = at120([
  note('C4', 1) + note('D4', 1, marked('<fermata/>')) + note('E4', 2),
  note('C5', 4, roll(false)) + note('E5', 4, roll(true)) + note('G5', 4, roll(true)),
  FILL,
  FILL,
  FILL,
]);

function playing(file, setup = {}) {
  const rigged = rig(file, { expression: true, ...setup });
  rigged.player.play();
  const startsOf = (midi) =>
    rigged
      .sounds()
      .filter(([other]) => other === midi)
      .map(([, atMs]) => atMs);
  return { ...rigged, startsOf, gap: (from, to) => startsOf(to)[0] - startsOf(from)[0] };
}

test('expression is on by default', () => {
  expect(new Player(read(PIECE), recordingOutput()).getState().timeline.rubato).not.toEqual([]);
});

test.each([100, 50])('at %d%% a fermata holds its note 1.5 to 2.5 times as long', (tempoPct) => {
  const { runToEnd, gap } = playing(PIECE, { tempoPct });
  runToEnd();
  const times = gap(D4, E4) / ((500 * 100) / tempoPct);
  expect(times).toBeGreaterThanOrEqual(1.5);
  expect(times).toBeLessThanOrEqual(2.5);
});

test('a rolled chord spreads from the bottom, 20 to 60 ms apart', () => {
  const { runToEnd, gap } = playing(PIECE);
  runToEnd();
  expect([gap(72, 76), gap(76, 79)].filter((ms) => ms >= 20 && ms <= 60)).toHaveLength(2);
});

test.each([{ metronome: true }, { expression: false }])('with %j time is strict', (setup) => {
  const { runToEnd, sounds } = playing(PIECE, setup);
  runToEnd();
  const fill = Array.from({ length: 12 }, (_, beat) => 4000 + beat * 500);
  expect(sounds().map(([, atMs]) => atMs)).toEqual([0, 500, 1000, 2000, 2000, 2000, ...fill]);
});

test('play-along awaits a rolled chord as one, and a fermata takes no extra time', () => {
  const { state } = playing(PIECE, { mode: 'playAlong' });
  expect(
    state()
      .chords.slice(0, 4)
      .map(({ atMs, keys }) => [atMs, keys.size]),
  ).toEqual([
    [0, 1],
    [500, 1],
    [1000, 1],
    [2000, 3],
  ]);
  expect(state().timeline.rubato).toEqual([]);
});

test('the touch stays in strict time, and goes with the switch', () => {
  const file = at120([bothHands(notes('E5 F5 G5 A5'), left('C3', 2) + left('G3', 2)), bothHands(note('G5'))]);
  const lead = (setup) => {
    const heard = playing(file, setup).output.notes();
    return heard.find(({ midi }) => midi === 76).velocity - heard.find(({ midi }) => midi === C3).velocity;
  };
  expect(lead({ metronome: true })).toBe(lead({}));
  expect(lead({})).toBeGreaterThan(lead({ expression: false }));
});

test('each key lights, and the highlight moves, within a frame of the sound', () => {
  const { player, state, output, runToEnd, startsOf } = playing(PIECE);
  const firstSeen = {};
  player.subscribe(() => {
    for (const name of [...Object.keys(state().due), `measure ${state().step.measure.number}`])
      firstSeen[name] ??= output.now();
  });
  runToEnd();
  const lags = [
    [E4, E4],
    [72, 72],
    [79, 79],
    ['measure 3', 65],
  ].map(([name, midi]) => firstSeen[name] - output.notes()[0].atMs - startsOf(midi)[0]);
  expect(lags.filter((ms) => ms >= -1 && ms <= 17)).toHaveLength(4);
});

test('a count-in after a ritardando is even', () => {
  const file = at120([FILL, words('rit.') + FILL, words('a tempo') + FILL, FILL, FILL]);
  const { run, tickTimes } = playing(file, { countIn: true, progress: 2 });
  run(2500);
  expect(tickTimes()).toEqual([0, 500, 1000, 1500]);
});

test('only the last pass eases into the end, and every lap of a loop is alike', () => {
  const file = at120([notes('C4 F4 F4 F4'), FILL, FILL, notes('E4 F4 F4 G4') + REPEAT_END]);
  const lastMeasures = (setup) => {
    const { run, startsOf } = playing(file, setup);
    run(25_000);
    return [0, 1].map((pass) => startsOf(G4)[pass] - startsOf(E4)[pass]);
  };
  const [first, second] = lastMeasures({});
  expect(second).toBeGreaterThan(first + 20);
  expect(lastMeasures({ loop: { from: 3, to: 4 } })).toEqual([first, first]);
});

test.each([
  ['on in a fermata', false, 900],
  ['off just before one', true, 400],
  ['off just after a chord that is then rolled', true, 2040],
])('switching the metronome %s loses and doubles no note', (_, metronome, afterMs) => {
  const { player, run, runToEnd, pitches } = playing(PIECE, { metronome });
  run(afterMs);
  player.setMetronome(!metronome);
  runToEnd();
  expect(pitches()).toEqual([C4, D4, E4, 72, 76, 79, ...Array(12).fill(65)]);
});
