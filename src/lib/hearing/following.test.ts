import { followSound } from '../../../scripts/hearing/followSound';
import { household } from '../../../tests/support/hearing/noises';
import { recordStrokes } from '../../../tests/support/hearing/performance';
import { Random } from '../../../tests/support/hearing/random';
import { mix } from '../../../tests/support/hearing/room';
import { EXPRESSIVE, perform, stepsBetween } from '../../../tests/support/pianist';
import { starter } from '../../../tests/support/playerRig';
import { tickSamples } from '../audio/ticks';
import { stepOf, wholeTimeline } from '../timeline/timeline';
import { RATE } from './spectrogram';

const minuet = wholeTimeline(starter('minuet-in-g'));
const play = (plan = {}) => perform(minuet, { ...EXPRESSIVE, steps: stepsBetween(0, 7), ...plan }).strokes;

function follow(strokes, circumstances = {}) {
  const followed = followSound(minuet, recordStrokes(strokes, { sampleRate: RATE, ...circumstances }));
  const isFound = ({ atMs, note }) => {
    const [, measure, beat] = followed.positions.findLast(([fromMs]) => fromMs <= atMs + 130);
    return Math.abs((measure - stepOf(minuet, note.step).measure.number) * 3 + beat - note.beat) <= 1;
  };
  return { ...followed, found: strokes.filter(isFound).length / strokes.length };
}

test.each([
  ['in a living room', {}, {}],
  ['under the pedal in a hall', {}, { ringMs: 1800, reverbSec: 1.5, reverbDb: 0 }],
  ['very slowly and softly', { tempo: 0.3, steps: stepsBetween(0, 3) }, { peakDb: -55, noiseDb: -12, ringMs: 1500 }],
  ['50 cents flat', {}, { cents: -50 }],
  ['50 cents sharp', {}, { cents: 50 }],
])('a pianist is followed, and blamed for nothing, %s', (_, plan, circumstances) => {
  const { found, wrong } = follow(play(plan), circumstances);
  expect(found).toBeGreaterThan(0.97);
  expect(wrong).toEqual([]);
});

test('a pianist who stops and goes back is found again', () => {
  const { found, positions } = follow(play({ steps: [...stepsBetween(0, 5), ...stepsBetween(2, 7)] }));
  expect(found).toBeGreaterThan(0.93);
  expect(positions.at(-1)[1]).toBe(8);
});

test('most wrong notes are named, and no other', () => {
  const strokes = play();
  const slips = strokes.filter(({ note }) => note.hand === 'right').filter((_, at) => at % 5 === 2);
  for (const slip of slips) slip.midi++;
  const { wrong } = follow(strokes);
  const isSlip = ([heardMs, key]) => slips.some(({ midi, atMs }) => midi === key && Math.abs(atMs - heardMs) < 100);
  expect(wrong.filter((call) => !isSlip(call))).toEqual([]);
  expect(wrong.length).toBeGreaterThan(slips.length / 2);
});

test.each(['noise', 'a metronome', 'silence'])('%s moves nothing', (kind) => {
  const samples = kind === 'noise' ? household(10, RATE, new Random(3)) : new Float32Array(10 * RATE);
  for (let beat = 1; kind === 'a metronome' && beat < 19; beat++) {
    mix(samples, tickSamples(['click', 'wood', 'beep'][beat % 3], beat % 4 === 0, RATE), 0.3, (beat * RATE) / 2);
  }
  expect(followSound(minuet, { samples, sampleRate: RATE })).toEqual({ positions: [[0, 1, 0]], wrong: [] });
});

test('no position depends on later sound', () => {
  const { samples } = recordStrokes(play({ steps: stepsBetween(0, 3) }), { sampleRate: RATE });
  const [whole, start] = [samples, samples.slice(0, 4 * RATE)].map(
    (sound) => followSound(minuet, { samples: sound, sampleRate: RATE }).positions,
  );
  expect(start.length).toBeGreaterThan(5);
  expect(start).toEqual(whole.filter(([atMs]) => atMs <= 4000));
});
