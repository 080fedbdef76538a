import { fakeGraph } from '../../../tests/support/fakeGraph';
import { notes, REPEAT_END } from '../../../tests/support/musicxml';
import { perform } from '../../../tests/support/pianist';
import { at120 } from '../../../tests/support/pieces';
import { recordingOutput } from '../../../tests/support/playerRig';
import { takesRig } from '../../../tests/support/takesRig';
import { PEDAL, REPLAY_START_MS } from '../../constants/takes';
import { Replay } from './replay';
import { replayPath } from './replayPath';
import { notesSound, recordedSound } from './replaySound';
import { latestVerdicts, verdictsAround, visitsOf } from './review';
import { strokesOf } from './strokes';

const REPEATED = at120([notes('C4 D4 E4 F4'), notes('G4 A4 B4 C5') + REPEAT_END, notes('E5 C5 G4 E4')]);
const pianoOn = (output) => ({ ...output, load: async () => undefined });
const faultsOf = (verdicts) => verdicts.filter(({ verdict }) => verdict !== 'right').map(({ midi }) => midi);

/** Plays D♯ for the first E. */
async function replayOf(setup = {}, steps = undefined) {
  const rig = takesRig(REPEATED, setup);
  const { strokes } = perform(rig.state().timeline, { steps, stopMs: 0 });
  rig.perform(strokes.with(2, { ...strokes[2], midi: 63 }));
  rig.player.pause();
  rig.leave();
  const { take, events, positions, review } = await rig.latest();
  const output = recordingOutput();
  const visits = visitsOf(review);
  const path = replayPath(take, positions, visits, 3);
  const replay = new Replay(rig.score, path, take.durationMs, notesSound(pianoOn(output), strokesOf(events)), output);
  function run(ms) {
    for (let left = ms; left > 0; left -= 20) {
      output.clockMs += 20;
      replay.update();
    }
  }
  return { take, positions, visits, output, replay, run };
}

test('a replay sounds what was played, and stands at each note as it sounds, through a repeat', async () => {
  const { replay, output, run } = await replayOf();
  await replay.play();
  run(REPLAY_START_MS + 400);
  const places = Array.from({ length: 20 }, () => {
    const { step, beat } = replay.getState();
    run(500);
    return [step.measure.number, beat];
  });
  expect(places).toEqual([1, 2, 1, 2, 3].flatMap((measure) => [0, 1, 2, 3].map((beat) => [measure, beat])));
  expect(
    output
      .notes()
      .map(({ midi }) => midi)
      .slice(0, 4),
  ).toEqual([60, 62, 63, 65]);
  expect([output.notes().length, replay.getState().playing]).toEqual([20, false]);
});

test('a pause silences it, a second Play starts nothing more, and a tap goes to the nearer pass', async () => {
  const { replay, output, run } = await replayOf();
  await Promise.all([replay.play(), replay.play()]);
  run(1000);
  replay.pause();
  expect([output.notes().map(({ midi }) => midi), output.live()]).toEqual([[60, 62], []]);
  replay.seek(7000);
  replay.seekMeasure(1);
  expect([replay.positionMs, replay.getState().step.index]).toEqual([4400, 2]);
});

test("a repeat's fault shows on the pass that had it, and for the whole try; a loop shows its latest lap", async () => {
  const { visits } = await replayOf();
  expect(faultsOf(verdictsAround(visits, { atMs: 3000, measure: 2 })(1))).toEqual([63]);
  expect(faultsOf(verdictsAround(visits, { atMs: 5000, measure: 1 })(1))).toEqual([]);
  expect(faultsOf(latestVerdicts(visits)(1))).toEqual([63]);
  const looped = await replayOf({ loop: { from: 1, to: 1 } }, [0, 0, 0]);
  expect(looped.visits.map((visit) => [visit.notes.length, faultsOf(visit.notes)])).toEqual([
    [4, [63]],
    [4, []],
    [4, []],
  ]);
  expect(faultsOf(latestVerdicts(looped.visits)(1))).toEqual([]);
});

test('by microphone it goes where the Player stood, and a preview leaves the later measures out', async () => {
  const { take, positions, visits } = await replayOf();
  const measuresOf = (...args) => replayPath(...args).visits.map(({ measure }) => measure);
  expect(measuresOf({ ...take, source: 'microphone' }, positions, visits.slice(0, 1), 3)).toEqual([1, 2, 1, 2, 3]);
  expect(measuresOf(take, positions, visits, 2)).toEqual([1, 2, 1, 2]);
  expect(measuresOf(take, [], [], 2)).toEqual([1]);
});

test('the pedal holds a note, and a key that never came up still ends', async () => {
  const output = recordingOutput();
  const events = [
    [0, 60, 50],
    [50, PEDAL, 127],
    [100, 60, 0],
    [200, PEDAL, 0],
    [300, 62, 50],
    [400, 62, 60],
  ];
  (await notesSound(pianoOn(output), strokesOf(events))(0)).schedule(0, 0);
  expect(output.notes().map(({ atMs, endMs }) => [atMs, endMs])).toEqual([
    [0, 200],
    [300, 400],
    [400, 1000],
  ]);
});

test('a recording plays from any time with its parts end to end, also where a start is rounded down', async () => {
  const graph = fakeGraph();
  const sound = { sampleRate: 48_000, frames: 61 * 48_000, peak: 0.2 };
  const run = await recordedSound(graph, sound, async (index) => new Uint8Array(index < 30 ? 192_000 : 96_000))(1234);
  for (let reachedMs = 1234; reachedMs < 61_000; reachedMs += 500) {
    run.schedule(777_777.77, reachedMs);
    await Promise.resolve();
  }
  const frames = graph.sources.map(({ startsAt, buffer }) => [
    Math.floor(startsAt * 48_000),
    Math.round(buffer.duration * 48_000),
  ]);
  expect(frames.map(([, length]) => length)).toEqual([37_440, ...Array(29).fill(96_000), 48_000]);
  expect(frames.slice(1).map(([start]) => start)).toEqual(frames.slice(0, -1).map(([start, length]) => start + length));
  expect(graph.sources.filter(({ isFreed }) => !isFreed).length).toBeLessThan(4);
  const { gain } = graph.sources[0].output;
  expect(gain.value).toBe(4);
  run.stop();
  expect(gain.value).toBe(0);
});
