import { A_SECTION_REPEAT, C3, C4, D4, E4, F4, G4, MELODY_OVER_BASS, TWO_ENDINGS } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

function withRule(answer, setup = {}) {
  const rigged = rig(MELODY_OVER_BASS, { hands: 'right', ...setup });
  const rule = jest.fn(answer);
  return { ...rigged, rule, removeRule: rigged.player.addStartRule(rule) };
}

function later() {
  const settle = {};
  const promise = new Promise((resolve, reject) => Object.assign(settle, { resolve, reject }));
  return { ...settle, promise, settled: () => promise.catch(() => undefined) };
}

function recorded(file, setup) {
  const rigged = rig(file, setup);
  const events = [];
  for (const name of ['start', 'stop', 'end']) rigged.player.on(name, (event) => events.push([name, event]));
  return { ...rigged, events };
}

describe('a start rule', () => {
  test.each([
    ['Play', { mode: 'playAlong' }, ({ player }) => player.play()],
    ['the first key', { mode: 'playAlong' }, ({ tap }) => tap(E4)],
    ['a passage', {}, ({ playPassage }) => playPassage({ from: 1, to: 1 }, { mode: 'playAlong' })],
    [
      'switching play-along on while listening',
      {},
      ({ player }) => {
        player.play();
        player.setMode('playAlong');
      },
    ],
  ])('can refuse %s', (_, setup, start) => {
    const rigged = withRule(({ mode }) => mode === 'listen', setup);
    start(rigged);
    rigged.run(1000);
    expect(rigged.rule).toHaveBeenLastCalledWith({ mode: 'playAlong', hands: 'right' });
    expect(rigged.state()).toMatchObject({ playing: false, starting: false, hits: 0, misses: 0 });
    expect(rigged.output.live()).toEqual([]);
  });

  test('is not asked at a seek or a loop, nor once it is removed', () => {
    const { player, run, rule, removeRule } = withRule(() => true);
    player.play();
    player.seekMeasure(2);
    player.setLoop({ from: 1, to: 1 });
    run(5000);
    player.pause();
    removeRule();
    player.play();
    expect(rule).toHaveBeenCalledTimes(1);
  });

  test('may answer later. It is asked once, the next rule waits, and keys played meanwhile count', async () => {
    const answer = later();
    const { player, tap, run, state, rule } = withRule(() => answer.promise, { mode: 'playAlong', hands: 'both' });
    const second = jest.fn(() => true);
    player.addStartRule(second);
    tap(E4, C3);
    player.play();
    run(3000);
    expect([state().starting, state().playing, rule.mock.calls.length, second.mock.calls.length]).toEqual([
      true,
      false,
      1,
      0,
    ]);
    answer.resolve(true);
    await answer.settled();
    expect(state()).toMatchObject({ starting: false, playing: true, hits: 2, misses: 0 });
  });

  test.each([
    ['it refuses', (answer) => answer.resolve(false)],
    ['it fails', (answer) => answer.reject(new Error('offline'))],
    [
      'the user has paused before it allows',
      (answer, player) => {
        player.pause();
        answer.resolve(true);
      },
    ],
  ])('starts nothing when %s', async (_, settle) => {
    const answer = later();
    const { player, state, output } = withRule(() => answer.promise);
    player.play();
    settle(answer, player);
    await answer.settled();
    expect([state().starting, state().playing, output.scheduled()]).toEqual([false, false, 0]);
  });

  test('that allowed listening does not let play-along in', async () => {
    const answer = later();
    const { player, state } = withRule(({ mode }) => mode === 'listen' && answer.promise);
    player.play();
    player.setMode('playAlong');
    answer.resolve(true);
    await answer.settled();
    expect(state().playing).toBe(false);
  });
});

describe('events', () => {
  test('the figures last through seeks, and each start has its own length and tally', () => {
    const { player, run, tap, events } = recorded(A_SECTION_REPEAT, {
      mode: 'playAlong',
      hands: 'right',
      tempoPct: 60,
    });
    tap(C4, G4);
    run(1000);
    player.seekMeasure(3);
    run(500);
    expect(player.stats).toMatchObject({ durationMs: 1500, hits: 1 });
    player.pause();
    run(9000);
    tap(E4);
    run(200);
    player.setHands('left');
    const right = { mode: 'playAlong', hands: 'right', tempoPct: 60, durationMs: 0, hits: 0, misses: 0 };
    expect(events).toEqual([
      ['start', right],
      ['stop', { ...right, durationMs: 1500, hits: 1, misses: 1 }],
      ['start', right],
      ['stop', { ...right, durationMs: 200, hits: 1 }],
      ['start', { ...right, hands: 'left' }],
    ]);
  });

  test('reaching the end tells of the stop first, and pausing when stopped tells nothing', () => {
    const { player, runToEnd, events } = recorded(MELODY_OVER_BASS);
    player.play();
    runToEnd();
    player.pause();
    expect(events.map(([name, { mode }]) => [name, mode])).toEqual([
      ['start', 'listen'],
      ['stop', 'listen'],
      ['end', 'listen'],
    ]);
  });
});

describe('a passage', () => {
  test('is played once with its hands, tempo and mode, and ends with a result', () => {
    const { playPassage, playLitKeysToTheEnd, events, pitches } = recorded(A_SECTION_REPEAT);
    playPassage({ from: 3, to: 4 }, { mode: 'playAlong', hands: 'right', tempoPct: 50 });
    expect([playLitKeysToTheEnd(), pitches()]).toEqual([
      [[E4], [F4]],
      [C3, C3],
    ]);
    expect(events.at(-1)).toMatchObject(['end', { mode: 'playAlong', result: { hits: 2, misses: 0, whole: true } }]);
  });

  test('that is only set up waits for its first key, also after a summary', () => {
    const { player, playPassage, playLitKeysToTheEnd, tap, state } = rig(TWO_ENDINGS, { mode: 'playAlong' });
    playPassage({ from: 1, to: 1 }, {});
    playLitKeysToTheEnd();
    player.setPassage({ from: 4, to: 5 }, {});
    expect(state()).toMatchObject({ playing: false, summary: undefined, passage: { from: 4, to: 5 } });
    tap(F4);
    expect(state()).toMatchObject({ playing: true, hits: 1 });
  });

  test('can be followed by another from the end event, and no seek leaves it', () => {
    const { player, playPassage, runToEnd, sounds } = rig(TWO_ENDINGS);
    const stop = player.on('end', () => {
      stop();
      playPassage({ from: 4, to: 4 }, { tempoPct: 200 });
    });
    playPassage({ from: 1, to: 2 }, {});
    player.seekMeasure(5);
    runToEnd();
    expect(sounds().map(([midi, , length]) => [midi, length])).toEqual([
      [D4, 2000],
      [F4, 1000],
    ]);
  });
});

describe('a remembered setup', () => {
  test('brings back the place, the pass, the loop and the settings', () => {
    const { player } = rig(A_SECTION_REPEAT);
    player.seekStep(5);
    player.setLoop({ from: 2, to: 4 });
    player.seekMeasure(3);
    player.set({ hands: 'left', metronome: true, ramp: { fromPct: 50, toPct: 90 } });
    player.setTempo(60);
    const setup = JSON.parse(JSON.stringify(player.getSetup()));
    expect(setup).toMatchObject({
      progress: 6,
      loop: { from: 2, to: 4 },
      tempoPct: 60,
      hands: 'left',
      metronome: true,
    });
    expect(rig(A_SECTION_REPEAT, setup).player.getSetup()).toEqual(setup);
  });

  test('is held to a score that has since become shorter', () => {
    const { state } = rig(MELODY_OVER_BASS, { progress: 40, loop: { from: 30, to: 32 }, tempoPct: 900 });
    expect(state()).toMatchObject({ progress: 1, loop: { from: 2, to: 2 }, tempoPct: 200 });
  });
});
