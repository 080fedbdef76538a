import { backup, note, notes } from '../../../tests/support/musicxml';
import {
  A_SECTION_REPEAT,
  A4,
  at120,
  bothHands,
  C3,
  C4,
  chord,
  D4,
  E4,
  F4,
  G3,
  G4,
  left,
  MELODY_OVER_BASS,
  TWO_ENDINGS,
} from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';
import { START_DELAY_MS, WRONG_FLASH_MS } from '../../constants/playback';

/** Returns at the moment that the first note is due, or the count-in begins. */
function playAlong(file, hands = 'right', { metronome = false } = {}) {
  const rigged = rig(file);
  rigged.player.setHands(hands);
  rigged.player.setMetronome(metronome);
  rigged.player.setMode('playAlong');
  rigged.player.play();
  rigged.run(START_DELAY_MS);
  return rigged;
}

describe('what is awaited', () => {
  test('a wrong key at the first note flashes red, counts one miss and leaves the player waiting', () => {
    const { tap, run, state } = playAlong(A_SECTION_REPEAT);
    run(500);
    tap(D4);
    expect(state()).toMatchObject({ wrongKeys: [D4], misses: 1, hits: 0, waiting: true, due: { [C4]: 'right' } });
    run(WRONG_FLASH_MS + 3000);
    expect(state()).toMatchObject({ wrongKeys: [], misses: 1, waiting: true, progress: 0 });
  });

  test('each note of a repeat is awaited once on each pass, and a summary follows', () => {
    const { playLitKeysToTheEnd, state } = playAlong(A_SECTION_REPEAT);
    expect(playLitKeysToTheEnd().flat()).toEqual([C4, D4, E4, F4, C4, D4, E4, F4, G4]);
    expect(state()).toMatchObject({ summary: { hits: 9, misses: 0 }, hits: 0, playing: false });
  });

  test('after a seek past a repeat while waiting, the highlighted measure is the awaited one', () => {
    const { player, run, state, litKeys } = playAlong(A_SECTION_REPEAT);
    run(1000);
    player.seekMeasure(5);
    run(1000);
    expect([state().step.measure.number, litKeys(), state().waiting]).toEqual([5, [G4], true]);
  });

  test('a loop is awaited lap after lap', () => {
    const { player, runUntil, state, tap, litKeys } = playAlong(TWO_ENDINGS);
    player.setLoop({ from: 4, to: 5 });
    const awaited = Array.from({ length: 5 }, () => {
      runUntil(() => state().waiting);
      const [midi] = litKeys();
      tap(midi);
      return midi;
    });
    expect(awaited).toEqual([F4, G4, F4, G4, F4]);
  });

  test('a note tied over a barline takes one tap, and a second is no miss', () => {
    const { tap, run, state, playLitKeysToTheEnd } = playAlong(
      at120([note('C4', 4, { tie: 'start' }), note('C4', 4, { tie: 'stop' }), note('D4')]),
    );
    tap(C4);
    run(2000);
    tap(C4);
    expect(playLitKeysToTheEnd()).toEqual([[D4]]);
    expect(state().summary).toMatchObject({ hits: 2, misses: 0 });
  });

  test.each([
    ['grace', note('D4', 0) + note('C4')],
    ['hidden', note('C4') + backup() + note('D4', 4, { voice: 2, attributes: 'print-object="no"' })],
    ['ornament', note('C4', 4, { notations: '<ornaments><trill-mark/></ornaments>' })],
  ])('a %s note is not awaited, and playing it is no miss', (_, measure) => {
    const { tap, state, playLitKeysToTheEnd } = playAlong(at120([measure]));
    tap(D4);
    expect(playLitKeysToTheEnd()).toEqual([[C4]]);
    expect(state().summary).toMatchObject({ hits: 1, misses: 0 });
  });

  test('a pitch that both hands share is one key', () => {
    const { playLitKeysToTheEnd, state } = playAlong(at120([bothHands(note('C4'), left('C4'))]), 'both');
    expect(playLitKeysToTheEnd()).toEqual([[C4]]);
    expect(state().summary.hits).toBe(1);
  });

  test('while the chosen hand rests for four measures, the music runs on to its next note', () => {
    const { runUntil, state, pitches } = playAlong(
      at120([...Array(4).fill(bothHands(note('r'))), bothHands(note('E4'))]),
    );
    expect(state().due).toEqual({ [E4]: 'rightNext' });
    runUntil(() => state().waiting);
    expect([state().step.measure.number, pitches()]).toEqual([5, [C3, C3, C3, C3]]);
  });

  test('any key starts a play-along that was just switched on, and only an awaited key resumes a paused one', () => {
    const { player, tap, state } = rig(MELODY_OVER_BASS);
    player.setMode('playAlong');
    tap(D4);
    expect(state()).toMatchObject({ playing: true, misses: 1 });
    player.pause();
    tap(D4);
    expect(state()).toMatchObject({ playing: false, misses: 1 });
    tap(E4, C3);
    expect(state()).toMatchObject({ playing: true, hits: 2 });
  });

  test('a chord played early is not awaited again after a pause', () => {
    const { player, tap, run, state } = playAlong(MELODY_OVER_BASS);
    tap(E4);
    run(300);
    tap(F4);
    player.pause();
    expect(Object.keys(state().due)).toEqual([String(G4)]);
  });
});

describe('C-E-G twice', () => {
  const TWO_CHORDS = at120([chord('C4 E4 G4', 2) + chord('C4 E4 G4', 2)]);

  test('C-E does not advance', () => {
    const { tap, run, state } = playAlong(TWO_CHORDS);
    tap(C4, E4);
    run(1000);
    expect(state()).toMatchObject({ hits: 0, misses: 0, waiting: true });
  });

  test('holding the keys does not pass the second chord', () => {
    const { hold, run, state } = playAlong(TWO_CHORDS);
    for (const midi of [C4, E4, G4]) hold(midi);
    run(5000);
    expect(state()).toMatchObject({ hits: 3, waiting: true });
  });

  test.each([
    [1500, 3],
    [1501, 0],
  ])('with %d ms from the first key to the last, there are %d hits', (gapMs, hits) => {
    const { tap, run, state } = playAlong(TWO_CHORDS);
    tap(C4, E4);
    run(gapMs);
    tap(G4);
    expect(state().hits).toBe(hits);
  });
});

describe('holding', () => {
  test('with Right chosen, E4 over C3 is silent until E4 is played', () => {
    const { tap, run, output } = playAlong(MELODY_OVER_BASS);
    run(3000);
    expect(output.scheduled()).toBe(0);
    tap(E4);
    expect(output.notes()).toMatchObject([{ midi: C3, atMs: output.now() }]);
  });

  test("the other hand's notes do not ring on through a hold of 5 s", () => {
    const { tap, run, output } = playAlong(MELODY_OVER_BASS);
    tap(E4);
    run(900);
    expect(output.live()).toHaveLength(1);
    run(200);
    expect(output.live()).toEqual([]);
    run(4400);
    expect(output.notes()).toHaveLength(1);
  });

  test('a right key far too early is no miss, and the note is still awaited', () => {
    const { tap, run, state, litKeys } = playAlong(A_SECTION_REPEAT);
    tap(C4);
    run(500);
    tap(D4);
    run(2000);
    expect([state().hits, state().misses, litKeys(), state().waiting]).toEqual([1, 0, [D4], true]);
  });

  test.each([
    ['3% fast', 100, 485],
    ['nearly twice as fast', 50, 550],
  ])('a player who is steadily %s has no miss, and the music keeps up', (_, pct, gapMs) => {
    const { player, tap, run, state } = playAlong(at120(Array(30).fill(notes('C4 D4 E4 F4'))));
    player.setTempo(pct);
    for (let count = 0; count < 102; count++) {
      run(count && gapMs);
      tap([C4, D4, E4, F4][count % 4]);
    }
    expect(state()).toMatchObject({ hits: 102, misses: 0, progress: 25 });
  });

  test("the other hand's long note lasts through a count-in, to accompany the notes after it", () => {
    const { tap, run, output } = playAlong(MELODY_OVER_BASS, 'right', { metronome: true });
    run(5000);
    tap(E4);
    run(2500);
    expect(output.live()).toMatchObject([{ midi: C3 }]);
  });

  /** After the count-in, plays E4 on time and F4 `lateMs` after it is due. */
  function playLate(lateMs) {
    const rigged = playAlong(MELODY_OVER_BASS, 'right', { metronome: true });
    rigged.run(2000);
    rigged.tap(E4);
    rigged.run(500 + lateMs);
    rigged.tap(F4);
    return {
      ...rigged,
      ticksAfterCountIn: () =>
        rigged
          .tickTimes()
          .slice(4)
          .map((ms) => ms - 2000),
    };
  }

  test.each([-300, 0, 60])('a key %d ms from its time keeps the metronome going', (lateMs) => {
    const { run, ticksAfterCountIn } = playLate(lateMs);
    run(3000);
    expect(ticksAfterCountIn()).toEqual([0, 500, 1000]);
  });

  test('after a hold shorter than a beat the music goes straight on', () => {
    const { run, ticksAfterCountIn } = playLate(300);
    run(3000);
    expect(ticksAfterCountIn()).toEqual([0, 500, 1300]);
  });

  test('after a longer hold it resumes with one bar of count-in that keeps the metre', () => {
    const { run, ticksAfterCountIn, output, state } = playLate(2000);
    expect(state().countingIn).toBe(true);
    run(5000);
    expect(ticksAfterCountIn()).toEqual([0, 500, 2500, 3000, 3500, 4000, 4500, 5000]);
    expect(
      output
        .ticks()
        .slice(6)
        .map((tick) => tick.accent),
    ).toEqual([false, false, false, true, false, false]);
  });

  test('playing the next note cuts the count-in short', () => {
    const { run, tap, ticksAfterCountIn, state, pitches } = playLate(2000);
    run(400);
    for (const midi of [G4, A4, E4]) {
      tap(midi);
      run(500);
    }
    expect(ticksAfterCountIn()).toEqual([0, 500, 2500, 2900, 3400, 3900, 4400]);
    expect([state().hits, pitches()]).toEqual([5, [C3, G3]]);
  });

  test('cutting a count-in short on its first tick does not double that tick', () => {
    const { tap, run, ticksAfterCountIn } = playLate(2000);
    tap(G4);
    run(2000);
    expect(ticksAfterCountIn()).toEqual([0, 500, 2500, 3000]);
  });

  test("when the music jumps to the player, the other hand's skipped-over note ends", () => {
    const { tap, run, output } = playAlong(A_SECTION_REPEAT, 'right', { metronome: true });
    tap(C4);
    run(1520);
    tap(D4);
    expect(output.live()).toMatchObject([{ midi: C3, atMs: output.now() }]);
  });

  test('with the metronome off there is no count-in', () => {
    const { run, tap, state } = playAlong(at120([notes('C4 D4 E4 F4')]));
    run(4000);
    tap(C4);
    run(700);
    expect(state()).toMatchObject({ countingIn: false, waiting: true, due: { [D4]: 'right' } });
  });
});
