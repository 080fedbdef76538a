import { madeUpRecordings, sampledPiano } from '../../../tests/support/hearing/pianos';
import { recordingOutput } from '../../../tests/support/playerRig';
import { METER } from '../../constants/input';
import { SoundLog } from '../playback/soundLog';
import { hearNotes } from './hearNotes';
import { meterLevel } from './microphone';

const sampleRate = 16_000;
const STRIKE_MS = 1000;
const sound = sampledPiano(madeUpRecordings(101))([{ midi: 64, velocity: 80, atMs: STRIKE_MS, endMs: 2000 }], {
  seconds: 1.5,
  rate: sampleRate,
  cents: 0,
});

/** `deliveredAt` gives the clock's time when the piece that ends at this time arrives. */
function notesHeard({ ownAtMs, soundDelayMs = 0, deliveredAt = (ms) => ms }) {
  const clock = recordingOutput();
  const output = new SoundLog(clock);
  const notes = [];
  const receive = hearNotes({
    output,
    awaited: () => [64],
    soundDelayMs: () => soundDelayMs,
    onNote: (note) => notes.push(note),
  });
  if (ownAtMs) output.note(64, 80, ownAtMs);
  for (let ms = 10; ms <= 1500; ms += 10) {
    clock.clockMs = deliveredAt(ms);
    receive({ samples: sound.subarray(16 * (ms - 10), 16 * ms), sampleRate });
  }
  return notes;
}

test.each([
  ['promptly', (ms) => ms],
  ['after the thread was busy', (ms) => (ms > 950 ? Math.max(ms, 1400) : ms)],
])('a strike is timed by when it was played, when its sound arrives %s', (_, deliveredAt) => {
  const notes = notesHeard({ deliveredAt });
  expect(notes).toMatchObject([{ midi: 64, down: true, source: 'microphone' }]);
  expect(Math.abs(notes[0].atMs - STRIKE_MS)).toBeLessThan(40);
});

test("the app's own note does not count, also through a late speaker, and an old one is not in the way", () => {
  expect(notesHeard({ ownAtMs: STRIKE_MS - 100 })).toEqual([]);
  expect(notesHeard({ ownAtMs: STRIKE_MS - 500, soundDelayMs: 400 })).toEqual([]);
  expect(notesHeard({ ownAtMs: STRIKE_MS - 500 })).toHaveLength(1);
});

test('the meter rises at once and falls slowly', () => {
  const measure = meterLevel();
  const levels = [0, 1, 0, 0].map((value) =>
    measure({ samples: new Float32Array(sampleRate / 2).fill(value), sampleRate }),
  );
  expect(levels).toEqual([0, METER.slots, 9, 5]);
});
