import { metronome, note, notes, REPEAT_END, score, tempo, time } from '../../../tests/support/musicxml';
import { A_SECTION_REPEAT, at120, C3 } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

function withMetronome(file) {
  const rigged = rig(file);
  rigged.player.setMetronome(true);
  return {
    ...rigged,
    accents: () =>
      rigged.output
        .ticks()
        .map((tick) => (tick.accent ? '>' : '.'))
        .join(''),
  };
}

const WALTZ_WITH_PICKUP = score(
  [['number="0" implicit="yes"', tempo(120) + note('C3', 1, { staff: 2 })], notes('C4 D4 E4'), notes('F4 G4 A4')],
  { metre: time(3, 4) },
);

test.each([
  ['4/4', at120([note('C4')]), [0, 500, 1000, 1500], '>...'],
  ['2/2', at120([note('C4')], { metre: time(2, 2) }), [0, 1000], '>.'],
  ['3/8', at120([notes('C4 D4 E4', 0.5)], { metre: time(3, 8) }), [0, 250, 500], '>..'],
  [
    '6/8 at a dotted quarter of 60',
    score([metronome('quarter', 60, '<beat-unit-dot/>') + note('C4', 3), note('C4', 3)], { metre: time(6, 8) }),
    [0, 1000, 2000, 3000],
    '>.>.',
  ],
  [
    '60 bpm, then 120 at beat 3',
    score([tempo(60) + note('C4', 2) + tempo(120) + note('D4', 2)]),
    [0, 1000, 2000, 2500],
    '>...',
  ],
  [
    'a change of metre',
    at120([note('C4'), `<attributes>${time(3, 4)}</attributes>` + note('C4', 3)]),
    [0, 500, 1000, 1500, 2000, 2500, 3000],
    '>...>..',
  ],
  ['a pickup', WALTZ_WITH_PICKUP, [0, 500, 1000, 1500, 2000, 2500, 3000], '.>..>..'],
  [
    'a pickup and a short last measure, repeated',
    score([['number="0" implicit="yes"', tempo(120) + note('C4', 1)], note('D4', 3), note('E4', 2) + REPEAT_END], {
      metre: time(3, 4),
    }),
    Array.from({ length: 12 }, (_, beat) => beat * 500),
    '.>..>..>..>.',
  ],
])('ticks follow %s', (_, file, times, pattern) => {
  const { player, runToEnd, tickTimes, accents } = withMetronome(file);
  player.play();
  runToEnd();
  expect(tickTimes()).toEqual(times);
  expect(accents()).toBe(pattern);
});

test('at 50% of 120 bpm ticks are 1000 ms apart, with no drift after 10 minutes', () => {
  const { player, run, tickTimes } = withMetronome(A_SECTION_REPEAT);
  player.setTempo(50);
  player.setLoop({ from: 1, to: 3 });
  player.play();
  run(600_100);
  expect(tickTimes()).toEqual(Array.from({ length: 601 }, (_, beat) => beat * 1000));
});

test('switched on mid-measure it joins the beat at its volume, and switched off it cancels what was scheduled', () => {
  const { player, run, output } = rig(A_SECTION_REPEAT);
  player.play();
  run(600);
  player.setMetronomeVolume(0.25);
  player.setMetronome(true);
  run(1300);
  player.setMetronome(false);
  run(2000);
  const startMs = output.notes()[0].atMs;
  expect(output.ticks().map((tick) => [tick.atMs - startMs, tick.volume])).toEqual([
    [1000, 0.25],
    [1500, 0.25],
  ]);
});

describe('the count-in of a play-along', () => {
  function countIn(file) {
    const rigged = withMetronome(file);
    rigged.player.setHands('right');
    rigged.player.setMode('playAlong');
    rigged.player.play();
    rigged.runUntil(() => rigged.state().waiting);
    return rigged;
  }

  test('is one bar, and the tick on the awaited note is the last before the hold', () => {
    const { run, tickTimes, accents } = countIn(A_SECTION_REPEAT);
    run(3000);
    expect(tickTimes()).toEqual([0, 500, 1000, 1500, 2000]);
    expect(accents()).toBe('>...>');
  });

  test('lets a one-beat pickup in 3/4 enter on beat 3, with the next accent on the first full measure', () => {
    const { output, tickTimes, accents } = countIn(WALTZ_WITH_PICKUP);
    expect(tickTimes()).toEqual([0, 500, 1000, 1500]);
    expect(accents()).toBe('>..>');
    expect(output.notes()).toMatchObject([{ midi: C3, atMs: output.ticks()[2].atMs }]);
  });

  test('is in dotted beats in 6/8', () => {
    expect(countIn(at120([note('C4', 3)], { metre: time(6, 8) })).tickTimes()).toEqual([0, 750, 1500]);
  });

  test('takes a whole bar more when the pickup starts on beat 2', () => {
    const file = score([['number="0" implicit="yes"', tempo(120) + notes('C4 D4 E4')], note('F4')]);
    expect(countIn(file).accents()).toBe('>...>.');
  });
});
