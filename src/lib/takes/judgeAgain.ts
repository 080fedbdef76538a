import { Follower } from '../following/follower';
import { judge } from '../following/judge';
import { NoteResults } from '../practice/noteResults';
import { playingsOf } from '../practice/playings';
import type { ScoreDocument } from '../score/schema';
import { msAtBeat } from '../score/tempo';
import { chordsOf } from '../timeline/chords';
import { wholeTimeline, type Hands } from '../timeline/timeline';
import { reviewOf } from './review';
import { strokesOf } from './strokes';
import type { Part, Review } from './take';

/** The thread is given back after this many keys. */
const KEYS_AT_ONCE = 200;

/** Judges a take from its keys, as Follow me would have. For one that a kill cut short before it was judged. */
export async function judgeAgain(score: ScoreDocument, { events, positions }: Part, hands: Hands): Promise<Review> {
  const timeline = wholeTimeline(score, 'strict');
  const follower = new Follower(timeline, { hands });
  const [, number, beat = 0] = positions[0] ?? [];
  const first = timeline.steps.find(({ measure }) => measure.number === number);
  if (first) follower.moveTo(first.startMs + Math.floor(msAtBeat(first.measure.tempos, beat)));
  for (const [at, { midi, atMs }] of strokesOf(events).keys.entries()) {
    follower.play(midi, atMs);
    if (at % KEYS_AT_ONCE === KEYS_AT_ONCE - 1) await new Promise<void>((resolve) => setTimeout(resolve));
  }

  const results = new NoteResults();
  let [lap, lastMs] = [0, -Infinity];
  for (const { chord, notes, timing } of playingsOf(judge(follower), chordsOf(timeline, hands))) {
    if (chord.atMs <= lastMs) lap++;
    lastMs = chord.atMs;
    results.add({ chord, lap, notes, timing, isFinished: true }, chord, chord.step);
  }
  return reviewOf(results);
}
