import {
  judgeByMeasure,
  play,
  playTo,
  shareOf,
  STARTER_NAMES,
  starterTimeline,
  timelineOfXml,
} from '../../../tests/support/following';
import { note, notes } from '../../../tests/support/musicxml';
import { AMATEUR, BEGINNER, EXPRESSIVE, perform, stepsBetween } from '../../../tests/support/pianist';
import { at120, bothHands, chord, left } from '../../../tests/support/pieces';
import { Follower } from './follower';
import { MIDI_RATES } from './keyObservation';

const TUNE = ['C4 D4 E4 F4', 'G4 A4 B4 C5', 'E5 C5 G4 E4'].map((pitches) => notes(pitches));
const invention = () => starterTimeline('invention-no-1');
const missedIn = ({ written }) => written.filter(({ verdict }) => verdict === 'missed').map(({ note }) => note);
const faultsIn = (judgement) => [
  ...missedIn(judgement),
  ...judgement.played.filter(({ verdict }) => verdict === 'wrong'),
];

/** Plays a score steadily, after `edit` has changed the list of `{midi, atMs}`. The first note is at 1000 ms. */
function judgeEdited(measures, edit, options) {
  const follower = new Follower(timelineOfXml(at120(measures)), options);
  const strokes = edit(perform(follower.timeline).strokes).sort((a, b) => a.atMs - b.atMs);
  for (const { midi, atMs } of strokes) follower.play(midi, atMs);
  return judgeByMeasure(follower);
}

describe('on every starter score', () => {
  test.each(['both', 'right', 'left'])('free playing with %s hands and no slip has no fault', (hands) => {
    for (const [seed, name] of STARTER_NAMES.entries()) {
      const { judgement } = play(starterTimeline(name), { ...EXPRESSIVE, hands, seed });
      expect([name, faultsIn(judgement)]).toEqual([name, []]);
    }
  });

  test.each([
    ['an amateur', AMATEUR],
    ['a beginner', BEGINNER],
  ])('the faults of %s are found, and little else', (_, style) => {
    const tries = STARTER_NAMES.map((name, seed) => play(starterTimeline(name), { ...style, seed }));
    const { true: wrong, false: right } = Object.groupBy(
      tries.flatMap(({ strokes }) => strokes),
      ({ isWrong }) => isWrong,
    );
    const isBlamed = ({ verdict }) => verdict === 'wrong';
    expect(shareOf(wrong, isBlamed)).toBeGreaterThan(0.93);
    expect(shareOf(right, isBlamed)).toBeLessThan(0.002);
    const omitted = new Set(tries.flatMap((played) => played.omitted));
    const missed = tries.flatMap(({ judgement }) => missedIn(judgement));
    expect(shareOf(missed, (note) => omitted.has(note))).toBeGreaterThan(0.95);
    expect(missed.length / omitted.size).toBeGreaterThan(0.93);
  });
});

test('one note left out is one miss', () => {
  const judgement = judgeEdited(TUNE, (strokes) => strokes.toSpliced(5, 1));
  expect(faultsIn(judgement)).toMatchObject([{ midi: 69, step: 1, beat: 1 }]);
  expect(judgement.measures.map(({ right, missed }) => [right, missed])).toEqual([
    [4, 0],
    [3, 1],
    [4, 0],
  ]);
});

test.each([0, 5, 11])("a wrong note in note %d's place is one fault, and names that note", (at) => {
  const judgement = judgeEdited(TUNE, (strokes) => strokes.with(at, { ...strokes[at], midi: strokes[at].midi - 1 }));
  const place = { step: Math.floor(at / 4), beat: at % 4 };
  expect(faultsIn(judgement)).toMatchObject([{ verdict: 'wrong', place, note: place }]);
  expect(judgement.written[at].verdict).toBe('replaced');
});

test('a wrong note that is put right is one fault, and the written note is played', () => {
  const judgement = judgeEdited(TUNE, (strokes) => [
    { midi: 70, atMs: 3500 },
    ...strokes.map(({ midi, atMs }) => ({ midi, atMs: atMs >= 3500 ? atMs + 900 : atMs })),
  ]);
  expect(faultsIn(judgement)).toMatchObject([{ midi: 70, place: { step: 1 } }]);
  expect(judgement.written.every(({ verdict }) => verdict === 'played')).toBe(true);
});

test('a note missing from the last chord is missed', () => {
  const judgement = judgeEdited([...TUNE, chord('C4 E4 G4', 4)], (strokes) => strokes.slice(0, -1));
  expect(faultsIn(judgement)).toMatchObject([{ midi: 67, step: 3 }]);
});

test('a slowly rolled chord and a key struck twice are no faults', () => {
  const roll = ({ midi, atMs }, at) => ({ midi, atMs: at >= 4 && at < 8 ? atMs + (at - 4) * 200 : atMs });
  const judgement = judgeEdited([TUNE[0], chord('C3 G3 E4 C5', 4), TUNE[1]], (strokes) => [
    ...strokes.map(roll),
    { midi: 69, atMs: 5650 },
  ]);
  expect(faultsIn(judgement)).toEqual([]);
  expect(judgement.played.filter(({ verdict }) => verdict !== 'right')).toMatchObject([
    { midi: 69, verdict: 'repeated' },
  ]);
});

describe('an ornament', () => {
  const trilled = [TUNE[0], note('G4', 4, { notations: '<ornaments><trill-mark/></ornaments>' }), TUNE[2]];
  const playing = (keys, stepMs) => (strokes) => [
    ...strokes.filter(({ note }) => note.step !== 1),
    ...keys.map((midi, at) => ({ midi, atMs: 3000 + at * stepMs })),
  ];

  test.each([
    ['left out', [67], 0],
    ['from above and slowly, with a closing turn', [69, 67, 69, 67, 69, 67, 65, 67], 230],
    ['on the semitone', [67, 68, 67, 68, 67], 90],
  ])('played %s is no fault', (_, keys, stepMs) => {
    const judgement = judgeEdited(trilled, playing(keys, stepMs));
    expect(faultsIn(judgement)).toEqual([]);
    expect(judgement.played.filter(({ verdict }) => verdict === 'ornament')).toHaveLength(keys.length - 1);
  });

  test("of the pianist's own is no fault", () => {
    expect(faultsIn(judgeEdited([TUNE[0], note('G4'), TUNE[2]], playing([67, 69, 67], 80)))).toEqual([]);
  });

  test('does not excuse a far key', () => {
    expect(faultsIn(judgeEdited(trilled, playing([67, 69, 75, 67], 90)))).toMatchObject([{ midi: 75 }]);
  });
});

test('a hand that rests for some measures misses nothing, but one note of it does', () => {
  const measures = [0, 1, 2, 0, 1, 2, 0, 1].map((at) => bothHands(TUNE[at], left('C3', 2) + left('G2', 2)));
  const isLeftOut = ({ note }) => note.hand === 'left' && (note.step >= 4 || note.atMs === 3000);
  const judgement = judgeEdited(measures, (strokes) => strokes.filter((stroke) => !isLeftOut(stroke)));
  expect(faultsIn(judgement)).toMatchObject([{ midi: 43, step: 1 }]);
});

test('notes beyond a small keyboard are not missed', () => {
  const measures = TUNE.map((tune, at) => bothHands(tune, left(at === 1 ? 'C2' : 'C3')));
  const edit = (strokes) => strokes.filter(({ midi }) => midi >= 48);
  expect(faultsIn(judgeEdited(measures, edit))).toHaveLength(1);
  expect(faultsIn(judgeEdited(measures, edit, { range: { lowest: 48, highest: 84 } }))).toEqual([]);
});

test.each([1, 2])(
  'playing that starts or breaks off beside an ornament has no fault, at %d times the tempo',
  (tempo) => {
    for (const from of stepsBetween(0, 12)) {
      const { judgement } = play(invention(), { steps: [from, from + 1], tempo });
      expect([from, faultsIn(judgement)]).toEqual([from, []]);
    }
  },
);

test('a try with a restart and a skip is judged only where it was played', () => {
  const steps = [0, 1, 2, 1, 2, 3, 12, 13];
  const { judgement } = play(invention(), { ...EXPRESSIVE, steps });
  expect(judgement.measures.map(({ step }) => step)).toEqual(steps);
  expect(faultsIn(judgement)).toEqual([]);
  const keysIn = (step) =>
    new Set(
      invention()
        .notes.filter((note) => note.awaited && note.step === step)
        .map(({ atMs, midi }) => `${atMs} ${midi}`),
    );
  expect(judgement.measures.map(({ right }) => right)).toEqual(steps.map((step) => keysIn(step).size));
});

test('other music in between is unplaced, not wrong', () => {
  const first = play(invention(), { steps: [0, 1] });
  const other = playTo(
    first.follower,
    { steps: stepsBetween(0, 3), startMs: first.endMs + 3000 },
    starterTimeline('moonlight-sonata'),
  );
  const { judgement } = playTo(first.follower, { steps: [2, 3], startMs: other.endMs + 3000 });
  expect(faultsIn(judgement)).toEqual([]);
  expect(judgement.played.filter(({ verdict }) => verdict === 'unplaced')).toHaveLength(other.strokes.length);
});

test('each measure has its own tempo, and a stop is counted apart', () => {
  const retime = (atMs) => (atMs <= 3000 ? atMs : 3000 + 2 * (atMs - 3000)) + (atMs >= 6000 ? 20_000 : 0);
  const { measures } = judgeEdited(TUNE, (strokes) => strokes.map(({ midi, atMs }) => ({ midi, atMs: retime(atMs) })));
  expect(measures.map(({ tempo, stops, atMs }) => [tempo, stops, atMs])).toEqual([
    [1, 0, 1000],
    [0.5, 0, 3000],
    [0.5, 1, 7000],
  ]);
});

test('an input that is unsure of notes and loses some charges neither', () => {
  const follower = new Follower(timelineOfXml(at120(TUNE)), { rates: { ...MIDI_RATES, losesNotes: true } });
  for (const { midi, atMs } of perform(follower.timeline).strokes) follower.play(midi === 69 ? 70 : midi, atMs, 0.8);
  const { played, written, measures } = judgeByMeasure(follower);
  expect([played[5].verdict, written[5].verdict]).toEqual(['unsure', 'unheard']);
  expect(measures[1]).toMatchObject({ right: 3, wrong: 0, missed: 0 });
});

test('nothing played gives an empty judgement', () => {
  expect(judgeByMeasure(new Follower(invention()))).toEqual({ played: [], written: [], measures: [] });
});
