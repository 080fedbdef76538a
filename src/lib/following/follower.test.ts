import fc from 'fast-check';
import { play, playTo, shareOf, STARTER_NAMES, starterTimeline, timelineOfXml } from '../../../tests/support/following';
import { note, notes, read, REPEAT_END } from '../../../tests/support/musicxml';
import { AMATEUR, BEGINNER, EXPRESSIVE, stepsBetween } from '../../../tests/support/pianist';
import { at120, bothHands, firstEnding, left, secondEnding } from '../../../tests/support/pieces';
import { buildTimeline } from '../timeline/timeline';
import { Follower } from './follower';
import { judge } from './judge';

const [A, B, C, D] = ['C4 E4 G4 E4', 'D4 F4 A4 B4', 'C5 A4 F#4 G#4', 'E5 D5 Bb4 C#5'].map((tune) => notes(tune));
const isOnItsChord = ({ position, note }) => position.positionMs === note.atMs;
const isInItsMeasure = ({ position, measure }) => position.measure === measure;
const invention = () => starterTimeline('invention-no-1');

describe('on every starter score', () => {
  test.each([
    ['an expressive pianist', EXPRESSIVE, 0.995],
    ['an amateur', AMATEUR, 0.99],
    ['a beginner', BEGINNER, 0.99],
    ["a beginner's right hand, untold", { ...BEGINNER, hands: 'right' }, 0.98],
    ["an amateur's left hand, untold", { ...AMATEUR, hands: 'left' }, 0.98],
  ])('it follows %s', (_, style, least) => {
    const tries = STARTER_NAMES.map((name, seed) => play(starterTimeline(name), { ...style, seed }));
    const right = tries.flatMap(({ strokes }) => strokes).filter(({ isWrong, note }) => !isWrong && note.awaited);
    expect(shareOf(right, isInItsMeasure)).toBeGreaterThan(least);
    expect(shareOf(right, ({ position }) => position.certainty === 'sure')).toBeGreaterThan(0.97);
    expect(right.filter(({ position }) => position.certainty === 'lost')).toEqual([]);
    for (const { strokes } of tries.filter(({ strokes }) => strokes.length > 0)) {
      expect(Math.abs(strokes.at(-1).position.measure - strokes.at(-1).measure)).toBeLessThanOrEqual(1);
    }
  });

  test('it finishes after the last chord, and not before', () => {
    for (const name of STARTER_NAMES) {
      const timeline = starterTimeline(name);
      const { follower, endMs } = play(timeline, EXPRESSIVE);
      expect([name, follower.hasFinished(endMs + 100), follower.hasFinished(endMs + 1100)]).toEqual([
        name,
        false,
        true,
      ]);
      const opening = play(timeline, { steps: [0, 1] });
      expect(opening.follower.hasFinished(opening.endMs + 60_000)).toBe(false);
    }
  });
});

test.each([0.3, 1, 1.8])('it reads a tempo of %d times the written one', (tempo) => {
  const { strokes } = play(invention(), { tempo, steps: [0, 1, 2] });
  expect(strokes.at(-1).position.tempo / tempo).toBeCloseTo(1, 1);
});

test('it says where the next chord is, for the hand in use', () => {
  const timeline = timelineOfXml(at120([bothHands(notes('C5 D5', 2), notes('C3 E3 G3 E3', 1, { staff: 2 }))]));
  expect(new Follower(timeline).play(72, 50)).toMatchObject({ positionMs: 0, playedAtMs: 50 });
  expect(play(timeline).strokes[1].position.nextMs).toBe(500);
  expect(new Follower(timeline, { hands: 'right' }).play(72, 0).nextMs).toBe(1000);
});

test('told of one hand, it follows that hand, and charges nothing if the other joins', () => {
  for (const hands of ['left', 'both']) {
    const { strokes, judgement } = play(invention(), { ...EXPRESSIVE, hands }, { hands: 'left' });
    expect(
      shareOf(
        strokes.filter(({ note }) => note.hand === 'left'),
        isInItsMeasure,
      ),
    ).toBeGreaterThan(0.98);
    expect(judgement.measures.filter(({ wrong, missed }) => wrong + missed > 0)).toEqual([]);
  }
});

test('it notices a hand that drops out and comes back', () => {
  const follower = new Follower(invention());
  const alone = playTo(follower, { steps: [0, 1, 2], hands: 'right' });
  expect(follower.position.hands).toBe('right');
  const together = playTo(follower, { steps: [3, 4], startMs: alone.endMs + 200 });
  expect(follower.position.hands).toBe('both');
  expect(shareOf([...alone.strokes, ...together.strokes], isInItsMeasure)).toBe(1);
});

test('a long trill carries the position across the bar line', () => {
  const trill = note('G5', 4, { tie: 'start', notations: '<ornaments><trill-mark/></ornaments>' });
  const { strokes } = play(timelineOfXml(at120([A, trill, note('G5', 4, { tie: 'stop' }), B])));
  expect([...new Set(strokes.map(({ position }) => position.measure))]).toEqual([1, 2, 3, 4]);
});

describe('repeats', () => {
  const timeline = timelineOfXml(at120([A, B, firstEnding(C), secondEnding(D), notes('G3 A3 B3 C4')]));

  test.each([
    ['taken', [0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 1, 2, 4, 5]],
    ['left out', [0, 1, 5, 6], [1, 2, 4, 5]],
    ['taken twice', [0, 1, 2, 0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 1, 2, 3, 1, 2, 4, 5]],
  ])('%s', (_, steps, measures) => {
    const { strokes, judgement } = play(timeline, { steps, stopMs: 0 });
    expect(strokes.map(({ position }) => position.measure)).toEqual(measures.flatMap((m) => [m, m, m, m]));
    expect(judgement.measures.map(({ measure, right, missed }) => [measure, right, missed])).toEqual(
      measures.map((m) => [m, 4, 0]),
    );
  });

  test('a closing repeat that is not taken ends the try after a longer silence', () => {
    const { follower, endMs } = play(timelineOfXml(at120([A, B + REPEAT_END])), { steps: [0, 1] });
    expect([follower.hasFinished(endMs + 2000), follower.hasFinished(endMs + 6000)]).toEqual([false, true]);
  });
});

describe('finding the place', () => {
  test('a pianist stops for a minute and goes on', () => {
    const first = play(invention(), { steps: [0, 1, 2] });
    const { strokes } = playTo(first.follower, { steps: [3], startMs: first.endMs + 60_000 });
    expect(strokes.filter(({ note }) => note.awaited).every(isOnItsChord)).toBe(true);
    expect(first.follower.position.tempo).toBeCloseTo(1, 0);
  });

  test.each([0, 2, 5, 7])('a pianist goes back from measure 8 to step %d', (step) => {
    const first = play(invention(), { ...AMATEUR, steps: stepsBetween(0, 7) });
    const { strokes } = playTo(first.follower, { ...AMATEUR, steps: [step, step + 1], startMs: first.endMs + 2000 });
    expect(shareOf(strokes.slice(10), isInItsMeasure)).toBe(1);
  });

  test.each([4, 9, 14, 19])('a pianist just starts at step %d, and it is never sure of a wrong measure', (step) => {
    const { strokes } = play(invention(), { ...AMATEUR, steps: [step, step + 1] });
    expect(strokes.slice(14).every((stroke) => isInItsMeasure(stroke) && stroke.position.certainty === 'sure')).toBe(
      true,
    );
    expect(
      strokes.slice(3).filter((stroke) => stroke.position.certainty === 'sure' && !isInItsMeasure(stroke)),
    ).toEqual([]);
  });

  const twins = timelineOfXml(at120([A, B, C, D, C, D, notes('G3 A3 B3 C4')]));

  test('of two places that read alike it takes the first, until the music tells them apart', () => {
    const { strokes } = play(twins, { steps: [4, 5, 6] });
    expect([strokes[7].position.measure, strokes.at(-1).position.measure]).toEqual([4, 7]);
  });

  test('a tapped measure holds from the first note', () => {
    const follower = new Follower(twins);
    follower.moveTo(twins.steps[4].startMs);
    expect(follower.position).toMatchObject({ measure: 5, playedAtMs: undefined });
    expect(playTo(follower, { steps: [4, 5] }).strokes.every(isOnItsChord)).toBe(true);
  });

  test('a page that was turned to by hand decides between them', () => {
    const follower = new Follower(twins);
    follower.turnTo({ from: 5, to: 7 });
    expect(playTo(follower, { steps: [5] }).strokes.at(-1).position).toMatchObject({ measure: 6, certainty: 'sure' });
  });

  test('a page that was turned early does not move the pianist', () => {
    const first = play(invention(), { steps: [0, 1, 2] });
    first.follower.turnTo({ from: 5, to: 8 });
    expect(first.follower.position).toMatchObject({ measure: 3, certainty: 'doubt' });
    const { strokes } = playTo(first.follower, { steps: [3, 4], startMs: first.endMs + 200 });
    expect(shareOf(strokes, isInItsMeasure)).toBe(1);
  });

  test('another piece leaves it lost where it was, and it finds the way back', () => {
    const first = play(invention(), { steps: [0, 1, 2, 3] });
    const plan = { steps: stepsBetween(0, 7), startMs: first.endMs + 3000 };
    const other = playTo(first.follower, plan, starterTimeline('moonlight-sonata'));
    const held = other.strokes.slice(15).map(({ position }) => position);
    expect(held.every(({ certainty, measure }) => certainty === 'lost' && measure === 4)).toBe(true);
    playTo(first.follower, { steps: [11], startMs: other.endMs + 3000 });
    expect(first.follower.position).toMatchObject({ measure: 12, certainty: 'sure' });
  });

  test('a handful of wrong keys moves nothing', () => {
    const { follower, endMs } = play(invention(), { steps: [0, 1, 2] });
    for (const midi of [30, 31, 32, 33, 34]) expect(follower.play(midi, endMs + 50).measure).toBe(3);
  });
});

test('a loop goes round, and never finishes', () => {
  const loop = buildTimeline(read(at120([A, B, C, D])), [2, 3], 'plain', true);
  const { strokes, follower, endMs, judgement } = play(loop, { steps: [0, 1, 0, 1, 0, 1], stopMs: 0 });
  expect(strokes.every(isOnItsChord)).toBe(true);
  expect(follower.position.nextMs).toBe(loop.durationMs);
  expect(follower.hasFinished(endMs + 60_000)).toBe(false);
  expect(judgement.measures.map(({ measure }) => measure)).toEqual([2, 3, 2, 3, 2, 3]);
});

test('notes that were probably never played move nothing', () => {
  const { follower, endMs } = play(timelineOfXml(at120([A, B, C])), { steps: [0] });
  expect(follower.play(62, endMs + 100, 0.01).measure).toBe(1);
  expect(follower.play(62, endMs + 500, 0.9).measure).toBe(2);
});

test('any keys, times and hints leave a position in the score and a verdict for each key', () => {
  const timelines = [
    invention(),
    timelineOfXml(at120([note('C4')])),
    buildTimeline(read(at120([A, note('r')])), [2], 'plain', true),
    buildTimeline(read(at120([bothHands(A, left('C3')), B])), [2], 'plain', true),
  ];
  const action = fc.tuple(
    fc.integer({ min: 0, max: 20 }),
    fc.integer({ min: 55, max: 75 }),
    fc.integer({ min: -50, max: 3000 }),
  );
  const hands = fc.constantFrom('both', 'right', 'left');
  const check = (timeline, told, actions) => {
    const follower = new Follower(timeline, { hands: told });
    let atMs = 0;
    for (const [kind, midi, ms] of actions) {
      if (kind === 0) follower.moveTo(ms * 30);
      else if (kind === 1) follower.turnTo({ from: midi - 55, to: midi - 52 });
      else follower.play(midi, (atMs += kind % 2 ? ms : ms % 30));
      const { positionMs, tempo, step } = follower.position;
      expect(positionMs >= 0 && positionMs <= timeline.durationMs && tempo > 0 && step in timeline.steps).toBe(true);
      expect(follower.hasFinished(atMs)).toBe(false);
    }
    expect(judge(follower).played.map(({ midi }) => midi)).toEqual(
      actions.filter(([kind]) => kind > 1).map(([, midi]) => midi),
    );
  };
  const actions = fc.array(action, { maxLength: 60, size: 'max' });
  fc.assert(fc.property(fc.constantFrom(...timelines), hands, actions, check), { seed: 23, numRuns: 200 });
});
