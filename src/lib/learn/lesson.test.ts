import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { previewOf } from '../../../server/scores/preview';
import { note, notes, read, REPEAT_END, REPEAT_START } from '../../../tests/support/musicxml';
import { at120, bothHands, firstEnding, left, secondEnding } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';
import { SECTION } from '../../constants/learn';
import { afterPreview, afterTry, isOnStep, planLesson, resume, setUpStep, toSave } from './lesson';
import { cutSections } from './sections';

const RUN = notes('C4 D4 E4 F4');
const runs = (amount) => Array(amount).fill(RUN);
const cuts = (measures) =>
  cutSections(measures)
    .map(({ from, to }) => `${from}-${to}`)
    .join(' ');
const plain = (amount, phraseEnds = {}) =>
  read(at120(runs(amount))).measures.map((measure) => ({ ...measure, phraseEnd: phraseEnds[measure.number] }));

test.each([
  [1, {}, '1-1'],
  [3, {}, '1-3'],
  [12, {}, '1-4 5-8 9-12'],
  [12, { 4: 1, 8: 1 }, '1-4 5-8 9-12'],
  [12, { 3: 2, 9: 2 }, '1-3 4-9 10-12'],
  [9, { 1: 3, 5: 2, 8: 2 }, '1-5 6-9'],
])('%d measures with the phrase ends %j are cut %s', (amount, phraseEnds, expected) => {
  expect(cuts(plain(amount, phraseEnds))).toBe(expected);
});

test('sections end where repeats begin and end, and a second ending opens the next', () => {
  const repeated = [...runs(2), REPEAT_START + RUN, ...runs(3), RUN + REPEAT_END, ...runs(3)];
  expect(cuts(read(at120(repeated)).measures)).toBe('1-2 3-7 8-10');
  const endings = [...runs(3), firstEnding(RUN), secondEnding(RUN), ...runs(3)];
  expect(cuts(read(at120(endings)).measures)).toBe('1-4 5-8');
});

test('a section has a step for each hand that plays in it, and rests have none', () => {
  const twice = (content) => [content, content + REPEAT_END];
  const score = read(at120([bothHands(RUN), RUN, RUN, note('r'), note('r'), left('C3'), left('C3')]));
  expect(planLesson(read(at120(twice(bothHands(RUN))))).map(({ task }) => task)).toEqual([
    'listen',
    'right',
    'left',
    'together',
    'whole',
  ]);
  const measures = score.measures.map((measure) => ({
    ...measure,
    phraseEnd: 3,
    repeatEnd: [3, 5].includes(measure.number),
  }));
  const steps = planLesson({ ...score, measures }).map(({ task, measures }) => `${task}${measures?.from ?? ''}`);
  expect(steps).toEqual(['listen1', 'right1', 'left1', 'together1', 'listen6', 'left6', 'whole']);
});

test('a try leads on when it is whole and accurate enough, and the last one ends the lesson', () => {
  const at = (step) => ({ step, of: 5, learnt: false });
  const result = (hits, misses, whole = true) => ({ hits, misses, whole, notes: [] });
  expect(afterTry(at(0), undefined)).toEqual({ verdict: 'heard', progress: at(1) });
  expect(afterTry(at(1), result(8, 2))).toEqual({ verdict: 'passed', progress: at(2) });
  expect(afterTry(at(1), result(8, 3))).toEqual({ verdict: 'again', progress: at(1) });
  expect(afterTry(at(1), result(8, 0, false))).toEqual({ verdict: 'incomplete', progress: at(1) });
  expect(afterTry(at(4), result(8, 0))).toEqual({ verdict: 'learnt', progress: { step: 0, of: 5, learnt: true } });
});

test('by microphone, unheard notes pass a step, but a whole hand left out does not', () => {
  const hand = (name, right, unheard) =>
    [...Array(right).fill('right'), ...Array(unheard).fill('unheard')].map((verdict) => ({
      verdict,
      written: { hand: name },
    }));
  const verdictOn = (left) =>
    afterTry(
      { step: 3, of: 5, learnt: false },
      { hits: 8, misses: 0, whole: true, notes: [...hand('right', 8, 0), ...left] },
    ).verdict;
  expect(verdictOn(hand('left', 2, 2))).toBe('passed');
  expect(verdictOn(hand('left', 0, 1))).toBe('passed');
  expect(verdictOn(hand('left', 0, 4))).toBe('unheard');
});

test('a lesson is taken up where it was left, or about there if the score has changed', () => {
  const saved = { step: 8, of: 9, learnt: true };
  expect([resume(undefined, 9).step, resume(saved, 9), resume(saved, 5).step]).toEqual([0, saved, 4]);
});

test('an open lesson saves its own moves, and leaves alone a place that is further on', () => {
  const at = (step, learnt = false) => ({ step, of: 20, learnt });
  expect(toSave(undefined, at(0), at(1))).toEqual(at(1));
  expect(toSave(at(8), at(8), at(7))).toEqual(at(7));
  expect(toSave(at(12), at(3), at(4))).toEqual(at(12));
  expect(toSave(at(0, true), at(3), at(4))).toEqual(at(4, true));
  expect(toSave(at(19), at(19), at(0, true))).toEqual(at(0, true));
});

test("the steps done in a preview's lesson count in the whole piece's, however its sections are cut", () => {
  const startAfter = (phraseEnds, saved) => {
    const written = read(at120(Array(16).fill(bothHands(RUN))));
    const measures = written.measures.map((measure) => ({ ...measure, phraseEnd: phraseEnds[measure.number] }));
    const steps = planLesson({ ...written, measures });
    const { task, measures: range } = steps[afterPreview({ ...written, measures }, steps, { of: 9, ...saved }).step];
    return `${task} ${range.from}-${range.to}`;
  };
  expect([0, 3, 7, 8].map((step) => startAfter({}, { step }))).toEqual([
    'listen 1-4',
    'together 1-4',
    'together 5-8',
    'listen 9-12',
  ]);
  expect(startAfter({}, { step: 0, learnt: true })).toBe('listen 9-12');
  expect(startAfter({ 4: 3, 9: 3 }, { step: 7 })).toBe('together 5-9');
});

describe('every starter, or every score in SCORES_DIR', () => {
  const folder = process.env.SCORES_DIR ?? join(__dirname, '../../../catalogue');
  const files = readdirSync(folder).filter((name) => /\.(musicxml|mxl|xml)$/.test(name));

  test.each(files)('%s is covered by sections of two to eight measures, and each step has something to do', (file) => {
    const score = read(readFileSync(join(folder, file)));
    const sections = cutSections(score.measures);
    const lengths = sections.map(({ from, to }) => to - from + 1);
    expect(sections.map(({ from }) => from)).toEqual([1, ...sections.slice(0, -1).map(({ to }) => to + 1)]);
    expect(sections.at(-1).to).toBe(score.measures.length);
    expect(lengths.filter((length) => length < SECTION.shortest || length > SECTION.longest)).toEqual([]);

    const { player, state } = rig(score);
    const idle = planLesson(score).filter((step) => {
      setUpStep(player, step);
      return !isOnStep(step, state()) || (step.task !== 'listen' && Object.keys(state().due).length === 0);
    });
    expect(idle).toEqual([]);

    // After the preview's sections, the lesson goes on with one that reaches beyond them.
    const steps = planLesson(score);
    const preview = previewOf(score);
    const of = planLesson(preview).length;
    const { measures } = steps[afterPreview(score, steps, { step: of - 1, of, learnt: false }).step];
    expect(measures?.to ?? Infinity).toBeGreaterThan(preview.measures.length);
  });
});
