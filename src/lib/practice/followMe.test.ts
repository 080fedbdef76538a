import { notes } from '../../../tests/support/musicxml';
import { AMATEUR, BEGINNER, EXPRESSIVE, perform, stepsBetween } from '../../../tests/support/pianist';
import { at120, bothHands, DUET } from '../../../tests/support/pieces';
import { rig, starter } from '../../../tests/support/playerRig';
import { FOLLOW_ME } from '../../constants/playback';
import { Follower } from '../following/follower';
import { judge } from '../following/judge';

const invention = starter('invention-no-1');

function following(file, setup = {}) {
  const made = rig(file, { mode: 'follow', source: 'midi', ...setup });
  const strokesOf = (plan) => perform(made.state().timeline, plan).strokes;
  return { ...made, strokesOf, play: (plan, afterEach) => made.perform(strokesOf(plan), afterEach) };
}

const count = (result, verdict) => result.notes.filter((note) => note.verdict === verdict).length;

describe.each([
  ['an amateur', AMATEUR],
  ['a beginner', BEGINNER],
])('%s', (_, style) => {
  test.each(['invention-no-1', 'minuet-in-g', 'gymnopedie-no-1'])('is followed through %s, and marked', (name) => {
    const { state, strokesOf, perform: play, runToEnd } = following(starter(name));
    const { timeline } = state();
    const strokes = strokesOf({ ...style, seed: 3 });
    let near = 0;
    play(strokes, ({ note }) => {
      near += Number(Math.abs(state().step.index - note.step) <= 1);
      expect(state().waiting).toBe(false);
    });
    runToEnd();
    expect(near / strokes.length).toBeGreaterThan(0.99);

    const { summary } = state();
    expect(summary).toMatchObject({ mode: 'follow', source: 'midi', ended: true, whole: true });
    const follower = new Follower(timeline);
    for (const { midi, atMs } of strokes) follower.play(midi, atMs);
    const wrong = (list) =>
      list.filter(({ verdict }) => verdict === 'wrong').map(({ midi, atMs }) => `${midi} ${atMs}`);
    expect(wrong(summary.notes).sort()).toEqual(wrong(judge(follower).played).sort());
    expect(summary.hits).toBe(count(summary, 'right'));
    expect(summary.misses).toBe(count(summary, 'wrong') + count(summary, 'missed'));
    const faulty = summary.measures.filter(({ wrong, missed, stops }) => wrong + missed + stops > 0);
    expect(summary.weakMeasures).toEqual([...new Set(faulty.map(({ measure }) => measure))].sort((a, b) => a - b));
  });
});

test('a note that is left out is one miss, and only its measure is weak', () => {
  const { state, strokesOf, perform: play, runToEnd } = following(DUET);
  play(strokesOf({ tempo: 0.5 }).filter(({ midi }) => midi !== 52));
  runToEnd();
  expect(state().summary).toMatchObject({ hits: 23, misses: 1, weakMeasures: [2] });
  expect(state().summary.notes.filter(({ verdict }) => verdict !== 'right')).toMatchObject([
    { verdict: 'missed', midi: 52, measure: 2, beat: 0, written: { hand: 'left' } },
  ]);
  expect(state().summary.measures.map(({ tempo }) => tempo)).toEqual([0.5, 0.5, 0.5, 0.5]);
});

test('the tally runs as they play, and a pause has a result that playing on adds to', () => {
  const { player, state, play, run, runToEnd } = following(DUET);
  const events = [];
  for (const name of ['tryStart', 'result']) player.on(name, (result) => events.push([name, result?.hits]));
  play({ steps: [0, 1] });
  run(400);
  expect([state().hits, player.stats.hits]).toEqual([12, 12]);
  player.pause();
  expect(state()).toMatchObject({ hits: 12, summary: undefined, pausedResult: { hits: 12, misses: 0, ended: false } });
  play({ steps: [2, 3], startMs: 20_000 });
  runToEnd();
  expect(state().summary).toMatchObject({ hits: 24, misses: 0, whole: true, timing: { stop: 0 } });
  expect(state().summary.measures.map(({ tempo }) => tempo)).toEqual([1, 1, 1, 1]);
  expect(events).toEqual([
    ['tryStart', undefined],
    ['result', 12],
    ['result', 24],
  ]);
});

test('keys and pedal are told as played, from the key that starts the try', async () => {
  const { player, state } = following(DUET);
  const told = [];
  player.on('input', (played) => told.push('pedal' in played ? played.pedal : [played.midi, played.down]));
  player.pedal({ pedal: true, atMs: 0 });
  player.on('tryStart', () => told.splice(0));
  player.addStartRule(async () => true);
  for (const down of [true, false]) player.input({ midi: 60, down, atMs: 0, source: 'midi' });
  await Promise.resolve();
  expect(state().keysDown).toEqual([60]);
  player.pedal({ pedal: false, atMs: 0 });
  expect(state().keysDown).toEqual([]);
  expect(told).toEqual([true, [60, true], [60, false], false]);
});

describe('they may start anywhere', () => {
  test('at once, after a tap on a measure', () => {
    const { player, state, strokesOf, perform: play } = following(invention);
    player.seekMeasure(11);
    play(strokesOf({ steps: [10] }), () => expect(state().step.measure.number).toBe(11));
  });

  test('just by playing, with no fault for the search', () => {
    const { player, state, play } = following(invention);
    play({ ...EXPRESSIVE, steps: [14, 15] });
    expect(state()).toMatchObject({ progress: 15, certainty: 'sure' });
    player.pause();
    expect(state().pausedResult).toMatchObject({ misses: 0, played: [{ from: 15, to: 16 }] });
  });
});

test('other music leaves it lost where it was, until a turn by hand says where they are', () => {
  const { player, state, play, perform: playOther } = following(invention);
  play({ steps: [0, 1] });
  const other = following(starter('moonlight-sonata')).strokesOf({ steps: stepsBetween(0, 2), startMs: 3000 });
  playOther(other);
  expect(state().certainty).toBe('lost');
  expect(state().progress).toBeLessThanOrEqual(2);
  player.turnTo({ from: 13, to: 18 });
  expect(state()).toMatchObject({ progress: 12, certainty: 'doubt' });
  play({ steps: [12] });
  expect(state()).toMatchObject({ progress: 12, certainty: 'sure' });
});

describe('the other hand', () => {
  test.each([0.5, 1.5])('sounds each note once, with theirs, at %d times the tempo', (tempo) => {
    const { output, strokesOf, perform: play, runToEnd } = following(DUET, { hands: 'left' });
    play(strokesOf({ hands: 'left', tempo }));
    runToEnd();
    const due = strokesOf({ hands: 'right', tempo });
    // Their pace is not known before their second note.
    const [sounded, known] = [output.notes(), ({ atMs }) => atMs >= due[2].atMs];
    expect(sounded.filter(known).map(({ midi }) => midi)).toEqual(due.filter(known).map(({ midi }) => midi));
    const errors = sounded.filter(known).map(({ atMs }, at) => Math.abs(atMs - due[at + 2].atMs));
    expect(Math.max(...errors)).toBeLessThan(120);
  });

  test('stops when they stop, and goes on when they do', () => {
    const { output, pitches, play, run } = following(DUET, { hands: 'right' });
    play({ hands: 'right', steps: [0] });
    run(5000);
    expect([pitches(), output.live()]).toEqual([[48, 55], []]);
    play({ hands: 'right', steps: [1] });
    expect(pitches()).toEqual([48, 55, 52, 50]);
  });

  test('plays up to their entry', () => {
    const { player, pitches, run } = following(at120([notes('C4 D4 E4 F4'), bothHands(notes('G4 A4 B4 C5'))]), {
      hands: 'left',
    });
    player.play();
    run(5000);
    expect(pitches()).toEqual([60, 62, 64, 65]);
  });

  test('is silent at no volume', () => {
    const { pitches, play } = following(DUET, { hands: 'right', otherHandVolume: { follow: 0 } });
    play({ hands: 'right' });
    expect(pitches()).toEqual([]);
  });
});

test('the metronome keeps the set tempo whatever they do', () => {
  const { tickTimes, play, run } = following(DUET, { metronome: true, tempoPct: 50 });
  play({ steps: [0], tempo: 1.3 });
  run(3000);
  expect(tickTimes().slice(0, 5)).toEqual([0, 1000, 2000, 3000, 4000]);
});

test('in a loop a bad lap makes a measure weak, and a clean one mends it and moves the ramp on', () => {
  const { player, state, strokesOf, perform: play, run } = following(DUET);
  player.set({ ramp: { fromPct: 60, toPct: 100 } });
  player.setLoop({ from: 2, to: 3 });
  const seen = [];
  const laps = strokesOf({ steps: [0, 1, 0, 1, 0, 1], stopMs: 0 });
  play(laps.toSpliced(3, 1), () => {
    const now = `${state().weakMeasures} at ${state().tempoPct}`;
    if (seen.at(-1) !== now) seen.push(now);
  });
  run(400);
  expect(seen).toEqual([' at 60', '2 at 60', ' at 65']);
  expect(state()).toMatchObject({ playing: true, hits: 35, misses: 1 });
  player.pause();
  expect(state().pausedResult).toMatchObject({ hits: 35, misses: 1 });
  expect(state().pausedResult.measures.map(({ measure }) => measure)).toEqual([2, 3, 2, 3, 2, 3]);
});

test('what was played counts before a loop or another hand changes the chords', () => {
  const { player, state, strokesOf, perform: play } = following(DUET);
  play(strokesOf({ steps: [0, 1] }).filter(({ midi }) => midi !== 55));
  player.setLoop({ from: 3, to: 4 });
  play(strokesOf({ steps: [0] }));
  player.setHands('right');
  player.pause();
  expect(state().pausedResult).toMatchObject({ hits: 17, misses: 1, weakPassages: [{ from: 1, to: 1, step: 0 }] });
  expect(state().pausedResult.measures.map(({ step }) => step)).toEqual([0, 1, 2]);
});

test('a preview ends, with no fault, for a pianist who plays on past it', () => {
  const { player, state, perform: play } = following({ ...invention, playOrder: [1, 2, 3, 4], isPreview: true });
  const ended = jest.fn();
  player.on('end', ended);
  play(following(invention).strokesOf({ ...EXPRESSIVE, steps: stepsBetween(0, 5) }));
  expect(ended).toHaveBeenCalledTimes(1);
  expect(state().summary).toMatchObject({ misses: 0, whole: true });
});

test('it pauses once they have left the piano', () => {
  const { state, play, run } = following(DUET);
  play({ steps: [0] });
  run(FOLLOW_ME.idleMs);
  expect(state()).toMatchObject({ playing: false, pausedResult: { hits: 6 } });
});

test('by microphone a doubtful sound starts nothing, and an unheard note is no fault', () => {
  const { player, state, strokesOf, perform: play, runToEnd } = following(DUET, { source: 'microphone' });
  player.hear({ midi: 60, atMs: 0, probability: 0.7 });
  expect(state().playing).toBe(false);
  play(strokesOf({}).filter(({ midi }) => midi !== 52));
  runToEnd();
  expect(state().summary).toMatchObject({ source: 'microphone', hits: 23, misses: 0, weakMeasures: [] });
  expect(count(state().summary, 'unheard')).toBe(1);
});

test("going back to the screen's keys ends Follow me", () => {
  const { player, state } = following(DUET);
  player.set({ source: 'screen' });
  expect(state().mode).toBe('playAlong');
});
