/** Plays the starter scores, or small ones, to the follower. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { timelineOf } from '../../scripts/following/timelineOf';
import { Follower } from '../../src/lib/following/follower';
import { judge } from '../../src/lib/following/judge';
import { NoteResults } from '../../src/lib/practice/noteResults';
import { playingsOf } from '../../src/lib/practice/playings';
import { chordsOf } from '../../src/lib/timeline/chords';
import { perform } from './pianist';

const CATALOGUE = join(__dirname, '..', '..', 'catalogue');
const timelines = new Map();

export const STARTER_NAMES = readdirSync(CATALOGUE).flatMap((file) => /^(.*)\.musicxml$/.exec(file)?.[1] ?? []);

export const timelineOfXml = (xml) => timelineOf(Buffer.from(xml));

export function starterTimeline(name) {
  if (!timelines.has(name)) timelines.set(name, timelineOf(readFileSync(join(CATALOGUE, `${name}.musicxml`))));
  return timelines.get(name);
}

/** The judgement, with each playing of a measure as the summary counts it. */
export function judgeByMeasure(follower) {
  const judgement = judge(follower);
  const results = new NoteResults();
  let [lap, lastMs] = [0, -1];
  for (const playing of playingsOf(judgement, chordsOf(follower.timeline, follower.hands))) {
    const { chord } = playing;
    [lap, lastMs] = [lap + Number(chord.atMs <= lastMs), chord.atMs];
    results.add({ ...playing, lap, isFinished: true }, chord, chord.step);
  }
  return { ...judgement, measures: results.measures };
}

/** Each stroke comes back with its written `measure`, the `position` held after it, and its `verdict`. */
export function playTo(follower, plan, timeline = follower.timeline) {
  const { strokes, omitted } = perform(timeline, plan);
  const before = follower.strikes.length;
  const positions = strokes.map(({ midi, atMs }) => follower.play(midi, atMs));
  const judgement = judgeByMeasure(follower);
  return {
    follower,
    judgement,
    omitted,
    endMs: strokes.at(-1)?.atMs,
    strokes: strokes.map((stroke, at) => ({
      ...stroke,
      measure: timeline.steps[stroke.note.step].measure.number,
      position: positions[at],
      verdict: judgement.played[before + at].verdict,
    })),
  };
}

export const play = (timeline, plan, options) => playTo(new Follower(timeline, options), plan);

/** The share of the items that pass. */
export const shareOf = (items, passes) => items.filter(passes).length / items.length;
