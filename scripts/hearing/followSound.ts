import { Follower } from '../../src/lib/following/follower';
import { judge } from '../../src/lib/following/judge';
import { Detector } from '../../src/lib/hearing/detector';
import { HEARD_RATES } from '../../src/lib/hearing/rates';
import type { Chunk } from '../../src/lib/input/noteTarget';
import type { Timeline } from '../../src/lib/timeline/timeline';
import { record, type Followed } from '../following/followNotes';

/** About what a microphone delivers at a time. */
const CHUNK_SEC = 0.005;

/** Plays sound to a follower piece by piece. A position is dated by the end of the piece that led to it. */
export function followSound(timeline: Timeline, { samples, sampleRate }: Chunk): Followed {
  const follower = new Follower(timeline, { rates: HEARD_RATES });
  const detector = new Detector(sampleRate, {
    awaited: () => [],
    expected: () => follower.expectedKeys(),
    ownSounds: () => [],
    onStrike: () => undefined,
    onLikelyStrike: ({ midi, atMs, probability }) => follower.play(midi, atMs, probability),
  });
  const positions: Followed['positions'] = [];
  record(positions, 0, follower.position);
  const length = Math.round(CHUNK_SEC * sampleRate);
  for (let end = length; end <= samples.length; end += length) {
    const endMs = (1000 * end) / sampleRate;
    detector.push(samples.subarray(end - length, end), endMs);
    record(positions, Math.ceil(endMs), follower.position);
  }
  const wrong = judge(follower).played.filter(({ verdict }) => verdict === 'wrong');
  return { positions, wrong: wrong.map(({ atMs, midi }) => [Math.round(atMs), midi]) };
}
