import { metronome, note, notes, score, time } from '../../../tests/support/musicxml';
import { at120, C3, C4, D4, E4, F4, G3, G4, MELODY_OVER_BASS, TWO_ENDINGS } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';
import { START_DELAY_MS } from '../../constants/playback';

function playing(file, setup) {
  const rigged = rig(file, setup);
  rigged.player.play();
  return rigged;
}

describe('beats a minute', () => {
  test('follow the percentage, and can be set exactly', () => {
    const { player, state, runToEnd, tickTimes } = rig(at120([note('C4')]), { metronome: true, tempoPct: 50 });
    expect(state().bpm).toBe(60);
    player.setTempo((100 * 100) / 120);
    player.play();
    runToEnd();
    expect([state().bpm, tickTimes()]).toEqual([100, [0, 600, 1200, 1800]]);
  });

  test("count the metronome's own beat, and keep within the tempo's limits", () => {
    const { player, state } = rig(
      score([metronome('quarter', 60, '<beat-unit-dot/>') + note('C4', 3)], { metre: time(6, 8) }),
    );
    expect(state().bpm).toBe(60);
    player.setTempo((100 * 500) / 60);
    expect(state()).toMatchObject({ bpm: 120, tempoPct: 200 });
  });
});

describe('a count-in when listening', () => {
  test('is one bar of ticks, even with the metronome off, with the first keys pale', () => {
    const { run, state, output, tickTimes } = playing(TWO_ENDINGS, { countIn: true });
    run(1000);
    expect(state()).toMatchObject({ countingIn: true, due: { [C4]: 'rightNext' } });
    run(4000);
    expect([tickTimes(), output.notes()[0].atMs - output.ticks()[0].atMs]).toEqual([[0, 500, 1000, 1500], 2000]);
  });

  test('does not come again at a seek', () => {
    const { player, run, state } = playing(TWO_ENDINGS, { countIn: true });
    run(2500);
    player.seekMeasure(4);
    expect(state()).toMatchObject({ countingIn: false, due: { [F4]: 'right' } });
  });
});

describe("a bar's rest between laps", () => {
  const LOOP = { loop: { from: 4, to: 5 }, loopRest: true };

  test("is silent, shows the loop's first measure, and keeps the metronome's beat", () => {
    const { run, sounds, state, tickTimes } = playing(TWO_ENDINGS, { ...LOOP, metronome: true });
    run(5000);
    expect([state().step.measure.number, state().due]).toEqual([4, {}]);
    run(3500);
    expect(sounds().map(([midi, atMs]) => [midi, atMs])).toEqual([
      [F4, 0],
      [G4, 2000],
      [F4, 6000],
      [G4, 8000],
    ]);
    expect(tickTimes()).toEqual(Array.from({ length: 18 }, (_, beat) => beat * 500));
  });

  test('can be switched on mid-note without a break', () => {
    const { player, run, sounds } = playing(TWO_ENDINGS, { ...LOOP, loopRest: false });
    run(5000);
    player.set({ loopRest: true });
    run(5100);
    expect(sounds().map(([, atMs]) => atMs)).toEqual([0, 2000, 4000, 6000, 10_000]);
  });
});

describe('a speed ramp', () => {
  const RAMP = { loop: { from: 1, to: 1 }, ramp: { fromPct: 80, toPct: 92 } };

  test('adds 5% at each seam when listening, up to its target', () => {
    const { run, output, state } = playing(TWO_ENDINGS, RAMP);
    run(12_000);
    const lapPcts = output
      .notes()
      .slice(0, 5)
      .map(({ atMs, endMs }) => Math.round(2e6 / (endMs - atMs)) / 10);
    expect([lapPcts, state().tempoPct]).toEqual([[80, 85, 90, 92, 92], 92]);
  });

  test('counts a lap once when it is paused just before the seam', () => {
    const { player, run, state } = playing(TWO_ENDINGS, RAMP);
    run(2400);
    player.pause();
    player.play();
    run(1000);
    expect(state().tempoPct).toBe(85);
    run(1500);
    expect(state().tempoPct).toBe(90);
  });

  test('adds it in play-along only after a lap with no wrong key and no stop', () => {
    const { run, runUntil, tap, litKeys, state } = playing(at120([notes('C4 D4', 2)]), { ...RAMP, mode: 'playAlong' });
    const tempos = [() => undefined, () => tap(G4), () => run(2000), () => undefined].map((mishap) => {
      tap(...litKeys());
      runUntil(() => state().waiting);
      mishap();
      tap(...litKeys());
      runUntil(() => state().waiting);
      return state().tempoPct;
    });
    expect(tempos).toEqual([85, 85, 85, 90]);
  });
});

describe("the other hand's volume", () => {
  const volumes = ({ output }) => Object.fromEntries(output.notes().map(({ midi, volume }) => [midi, volume]));

  test('is its own for listening and for play-along', () => {
    const rigged = playing(MELODY_OVER_BASS, { hands: 'right', otherHandVolume: { listen: 0.3, playAlong: 0.6 } });
    expect(volumes(rigged)).toEqual({ [E4]: 1, [C3]: 0.3 });
    rigged.player.seekMeasure(2);
    rigged.player.setMode('playAlong');
    rigged.playLitKeysToTheEnd();
    expect(volumes(rigged)[G3]).toBe(0.6);
  });

  test('at 0 schedules nothing, and raised from there joins in mid-note', () => {
    const { player, run, pitches } = playing(MELODY_OVER_BASS, { hands: 'right' });
    run(100);
    expect(pitches()).toEqual([E4]);
    player.set({ otherHandVolume: { listen: 0.5, playAlong: 1 } });
    expect(pitches()).toEqual([E4, C3]);
  });
});

describe('a sound delay', () => {
  test('holds the picture back and leaves the sound alone', () => {
    const { run, litKeys, sounds, state } = playing(TWO_ENDINGS, { soundDelayMs: 300 });
    run(START_DELAY_MS + 2290);
    expect([litKeys(), sounds()[1].slice(0, 2)]).toEqual([[C4], [D4, 2000]]);
    run(20);
    expect([litKeys(), state().step.measure.number]).toEqual([[D4], 2]);
  });

  test('lets a learner who plays with what they hear keep the metronome steady and lose no accompaniment', () => {
    const setup = { soundDelayMs: 300, mode: 'playAlong', metronome: true, hands: 'right' };
    const { run, tap, state, tickTimes, pitches } = playing(MELODY_OVER_BASS, setup);
    run(START_DELAY_MS + 2000 + 300);
    for (let count = 0; count < 8; count++) {
      tap(...state().awaitedKeys);
      run(500);
    }
    expect(tickTimes()).toEqual(Array.from({ length: 12 }, (_, beat) => beat * 500));
    expect([pitches(), state().summary.timing.onTime]).toEqual([[C3, G3], 8]);
  });
});
