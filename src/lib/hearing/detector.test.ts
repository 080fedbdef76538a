import { resample } from '../../../scripts/signal';
import { makeTrials } from '../../../tests/support/hearing/exercises';
import { knownEvidence } from '../../../tests/support/hearing/knownEvidence';
import { household } from '../../../tests/support/hearing/noises';
import { ownPlayback } from '../../../tests/support/hearing/ownPlayback';
import { madeUpRecordings, sampledPiano } from '../../../tests/support/hearing/pianos';
import { Random } from '../../../tests/support/hearing/random';
import { throughRoom } from '../../../tests/support/hearing/room';
import { listenTo } from '../../../tests/support/hearing/take';
import { Network } from './network';
import { RATE } from './spectrogram';
import weights from './weights.json';

/** The training did not use this seed. */
const piano = sampledPiano(madeUpRecordings(101));
const ROOM = { reverbSec: 0.4, reverbDb: -8, noiseDb: -20, bassHertz: 150, peakDb: -12 };
const GAP_MS = 450;

/** Each step is `[awaited, played]`. Returns for each whether it passed, and the other keys that were told. */
function hear(steps, { rate = RATE, cents = 0, pedal = false, ...room } = {}) {
  const trials = steps.map(([awaited, played = awaited], step) => {
    const atMs = 500 + step * GAP_MS;
    const endMs = atMs + (pedal ? 5000 : 0.8 * GAP_MS);
    const notes = played.map((midi, at) => ({ midi, velocity: 80, atMs: atMs + 10 * at, endMs }));
    return { awaited, notes, atMs, lastMs: notes.at(-1)?.atMs ?? atMs };
  });
  const notes = trials.flatMap((trial) => trial.notes);
  const sound = piano(notes, { seconds: 0.6 + (steps.length * GAP_MS) / 1000, rate: RATE, cents });
  const heard = throughRoom(sound, RATE, { ...ROOM, ...room }, new Random(1));
  const outcomes = listenTo({ samples: rate === RATE ? heard : resample(heard, RATE, rate), rate, trials, own: [] });
  return {
    passed: outcomes.map(({ acceptedMs }) => acceptedMs !== undefined),
    delays: outcomes.map(({ acceptedMs, trial }) => acceptedMs - trial.lastMs),
    others: outcomes.map(({ others }) => others),
  };
}

const TUNE = [[[60]], [[48, 64, 67]], [[36]], [[96]], [[55, 59, 62, 65]]];

test.each(['first', 'second', 'third'])('the %s network was trained on the evidence as it is now', (name) => {
  const now = knownEvidence({ first: new Network(weights.first), second: new Network(weights.second) })[name];
  // An engine's own sines and roots may move a rounded number by one.
  expect(now).toEqual(weights.known[name].map((value) => expect.closeTo(value, -0.5)));
  expect(weights[name][0][0]).toHaveLength(now.length + 1);
  expect(new Network(weights[name]).run(now)).toBeGreaterThan(1);
});

test.each([
  { rate: 48_000 },
  { rate: 44_100, cents: 40 },
  { rate: 8000, cents: -30 },
  { peakDb: -50 },
  { peakDb: 2 },
  { bassHertz: 300 },
  { pedal: true },
])('right notes and chords pass soon after their strike, with no miss: %j', (conditions) => {
  const { delays, others } = hear(TUNE, conditions);
  expect(delays.filter((delay) => !(delay > 0 && delay < 150))).toEqual([]);
  expect(others.flat()).toEqual([]);
});

test('a piano 40 cents flat is followed once it has been heard, and the next key up is then no hit', () => {
  const { passed } = hear([...TUNE, ...TUNE, [[60], [61]]], { cents: -40 });
  expect(passed.slice(TUNE.length)).toEqual([...TUNE.map(() => true), false]);
});

test('a semitone or an octave off does not pass, and any miss names the key that it was', () => {
  const wrong = [61, 59, 72, 48];
  const { passed, others } = hear([[[67]], ...wrong.map((played) => [[60], [played]])]);
  expect(passed).toEqual([true, false, false, false, false]);
  expect(others.flat().length).toBeGreaterThan(2);
  expect(others.flat()).toEqual(wrong.filter((_, at) => others[at + 1].length > 0));
});

test('a triad lacking any of its notes does not pass, and is no miss', () => {
  const triad = [60, 64, 67];
  const { passed, others } = hear(triad.map((lacking) => [triad, triad.filter((midi) => midi !== lacking)]));
  expect([passed, others.flat()]).toEqual([[false, false, false], []]);
});

test('under the pedal a repeated note needs a new strike, and ringing notes do not make up a chord', () => {
  const steps = [[[60]], [[60], []], [[60]], [[64]], [[60, 64, 67], [67]], [[60, 64, 67]]]; // prettier-ignore
  expect(hear(steps, { pedal: true }).passed).toEqual([true, false, true, true, false, true]);
});

test.each([
  ['an octave over a held bass', [[[48]], [[60]], [[67]], [[60, 72]]]],
  ['octaves struck together', [[[55]], [[48, 60]], [[53, 65]], [[43, 55, 71]]]],
])('%s pass under the pedal', (_, steps) => {
  expect(hear(steps, { pedal: true })).toMatchObject({ passed: steps.map(() => true), others: steps.map(() => []) });
});

test.each(['playback', 'noise', 'silence'])('%s is neither a hit nor a miss', (kind) => {
  const [seconds, random] = [10, new Random(2)];
  const exercise = { seconds, sizes: [1], faults: ['nothing'], lowest: 48, highest: 84, gapMs: [300, 600] };
  const trials = makeTrials(exercise, random);
  const { sound, own = [] } =
    kind === 'playback'
      ? ownPlayback(trials, piano, { seconds, rate: RATE }, random)
      : { sound: household(seconds, RATE, random) };
  const samples = kind === 'silence' ? sound.fill(0) : throughRoom(sound, RATE, ROOM, random);
  const told = listenTo({ samples, rate: RATE, trials, own }).filter((each) => each.acceptedMs || each.others.length);
  expect(told).toEqual([]);
});
