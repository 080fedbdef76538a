import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MELODY_OVER_BASS } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';
import { keyAt, keyName, KEYS, WHITE_KEYS } from './keys';
import { Strip } from './strip';
import { contains, stretchOf } from './viewport';

const WIDTH = 390;

function stripOn(file) {
  const session = rig(file);
  const strip = new Strip(
    session.score.events.map((event) => event.midi),
    WIDTH,
    session.state(),
  );
  session.player.subscribe(() => strip.follow(session.state()));
  return { ...session, strip, shows: (keys) => contains(strip.getState(), stretchOf(keys)) };
}

test('there are 88 keys from A0 to C8, 52 of them white', () => {
  expect([KEYS.length, keyName(KEYS[0].midi), keyName(KEYS.at(-1).midi)]).toEqual([88, 'A0', 'C8']);
  expect(KEYS.filter((key) => !key.black)).toHaveLength(WHITE_KEYS);
});

test.each([
  [23.9, 0.3, 'C♯4'],
  [23.9, 0.8, 'C4'],
  [23.3, 0.3, 'C4'],
  [26, 0.3, 'F4'],
])('%d white keys along and %d deep is %s', (x, depth, name) => {
  expect(keyName(keyAt(x, depth).midi)).toBe(name);
});

test("the strip opens on the piece's range, with keys that a finger can hit", () => {
  const { strip, shows } = stripOn(MELODY_OVER_BASS);
  expect(shows([48, 64, 67])).toBe(true);
  expect(WIDTH / strip.getState().span).toBeGreaterThanOrEqual(30);
});

test.each(['fur-elise', 'the-entertainer'])(
  'through %s the due keys are always in view, and the strip moves for few of them',
  (name) => {
    const { player, strip, state, shows, runUntil, score } = stripOn(
      readFileSync(join(__dirname, `../../../catalogue/${name}.musicxml`)),
    );
    let moves = 0;
    let hidden = 0;
    strip.subscribe(() => moves++);
    player.subscribe(() => {
      const due = Object.keys(state().due).map(Number);
      if (due.length > 0 && !shows(due)) hidden++;
    });
    player.play();
    runUntil(() => !state().playing, 600_000);
    expect(hidden).toBe(0);
    expect(moves).toBeLessThan(score.playOrder.length);
  },
);

test("the user's own scrolling stands until the due keys change", () => {
  const { player, strip, shows } = stripOn(MELODY_OVER_BASS);
  strip.centreOn(0);
  player.keyDown(21);
  expect(shows([21])).toBe(true);
  player.seekMeasure(2);
  expect(shows([55, 64])).toBe(true);
});
