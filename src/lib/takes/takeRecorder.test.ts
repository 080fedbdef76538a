import { parseMidi } from 'midi-file';
import { WaveFile } from 'wavefile';
import { followNotes } from '../../../scripts/following/followNotes';
import { midiNotes } from '../../../scripts/following/midiNotes';
import { notes } from '../../../tests/support/musicxml';
import { AMATEUR, perform, stepsBetween } from '../../../tests/support/pianist';
import { at120, BUSY_MEASURE } from '../../../tests/support/pieces';
import { starter } from '../../../tests/support/playerRig';
import { memoryStorage, storeOn } from '../../../tests/support/takesInMemory';
import { SCORE_ID, takesRig } from '../../../tests/support/takesRig';
import { KEPT_TAKES, LEAD_IN_MS, LONGEST_REST_MS, RECORDING, SAVE_EVERY_MS } from '../../constants/takes';
import { judgeAgain } from './judgeAgain';
import { countsOf } from './review';
import { fileOf } from './sharing';
import { strokesOf } from './strokes';

const TUNE = at120([notes('C4 D4 E4 F4'), notes('G4 A4 B4 C5')]);
const keysAt = (keys, fromMs = 0) =>
  keys.map((midi, at) => ({ midi, atMs: fromMs + 500 * at, durMs: 300, velocity: 70 }));
const [FIRST, SECOND] = [keysAt([60, 62, 64, 65]), keysAt([67, 69, 71, 72])];
const bytesOf = async ({ parts }) => Buffer.concat(await Promise.all(parts.map((read) => read())));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

function tryOnce(rig) {
  rig.player.restart();
  rig.perform(FIRST);
  rig.player.pause();
}

test.each(['follow', 'playAlong'])(
  "an amateur's try in %s is kept key for key, with the summary's counts",
  async (mode) => {
    const rig = takesRig(starter('invention-no-1'), { mode, countIn: false });
    const { strokes } = perform(rig.state().timeline, { ...AMATEUR, seed: 3 });
    rig.player.play();
    rig.perform(strokes);
    rig.player.pause();
    rig.leave();
    const { take, events, review } = await rig.latest();
    const { hits, misses } = rig.state().summary ?? rig.state().pausedResult;
    expect(misses).toBeGreaterThan(10);
    expect([take.counts.right, take.counts.wrong + take.counts.missed]).toEqual([hits, misses]);
    expect(countsOf(review.notes)).toEqual(take.counts);
    expect(strokesOf(events).keys.map(({ midi, atMs, velocity }) => [midi, atMs - LEAD_IN_MS, velocity])).toEqual(
      strokes.map(({ midi, atMs, velocity }) => [midi, atMs - strokes[0].atMs, velocity]),
    );
  },
);

test('a pause goes on in the same take with its silence cut short, and a restart begins another', async () => {
  const rig = takesRig(TUNE);
  rig.perform(FIRST);
  rig.player.pause();
  rig.run(120_000);
  rig.perform(SECOND.slice(0, 2));
  rig.player.pause();
  const { take } = await rig.latest();
  expect(take).toMatchObject({ keys: 6, counts: { right: 6, wrong: 0, missed: 0 } });
  expect(take.durationMs).toBe(LEAD_IN_MS + 1800 + LONGEST_REST_MS + 800);
  tryOnce(rig);
  expect((await rig.takes()).map(({ keys }) => keys)).toEqual([4, 6]);
});

test('a stray key and listening make no take', async () => {
  const rig = takesRig(TUNE);
  rig.perform(FIRST.slice(0, 2));
  rig.player.setMode('listen');
  rig.perform(SECOND);
  rig.leave();
  expect(await rig.takes()).toEqual([]);
});

test('the last 20 of a piece are kept, and starred ones besides', async () => {
  const rig = takesRig(TUNE);
  tryOnce(rig);
  tryOnce(rig);
  const [second, first] = await rig.takes();
  await rig.store.update(first, { starred: true });
  for (let count = 0; count < KEPT_TAKES; count++) tryOnce(rig);
  const ids = (await rig.takes()).map(({ id }) => id);
  expect([ids.length, ids.includes(first.id), ids.includes(second.id)]).toEqual([KEPT_TAKES + 1, true, false]);
  expect([...rig.storage.rows.keys()].filter((key) => key.includes(`/${second.id}/`))).toEqual([]);
});

test('a take that is starred in a pause stays so, and after one that is deleted the playing is a new take', async () => {
  const rig = takesRig(TUNE);
  tryOnce(rig);
  const [take] = await rig.takes();
  await rig.store.update(take, { starred: true });
  rig.perform(SECOND.slice(0, 1));
  rig.player.pause();
  expect(await rig.takes()).toMatchObject([{ id: take.id, starred: true, keys: 5 }]);

  await rig.store.update(take, { deleted: true });
  await rig.store.removeDeleted(SCORE_ID);
  rig.run(1000);
  rig.perform(keysAt([69, 71, 72]));
  rig.runToEnd();
  expect(await rig.takes()).toMatchObject([{ keys: 3, counts: { right: 3, wrong: 0, missed: 0 } }]);
});

test('a kill loses two seconds at most, and what is left is judged when it is opened', async () => {
  const rig = takesRig(starter('invention-no-1'));
  const { strokes } = perform(rig.state().timeline, { ...AMATEUR, seed: 5, steps: stepsBetween(0, 11) });
  let lastMs = 0;
  rig.perform(strokes, ({ atMs }) => jest.advanceTimersByTime(-lastMs + (lastMs = atMs)));
  await rig.takes();
  const relaunched = storeOn(memoryStorage(new Map(rig.storage.rows)));
  const [take] = await relaunched.list(SCORE_ID);
  const lost = strokes.slice(take.keys);
  expect(take.counts).toBeUndefined();
  expect(lost.filter(({ atMs }) => atMs < lastMs - SAVE_EVERY_MS)).toEqual([]);

  jest.useRealTimers();
  const review = await judgeAgain(rig.score, await relaunched.content(take), take.hands);
  const slips = strokes.slice(0, take.keys).filter(({ isWrong }) => isWrong).length;
  expect(slips).toBeGreaterThan(5);
  expect(Math.abs(countsOf(review.notes).wrong - slips)).toBeLessThanOrEqual(1);
  expect(review.measures.map(({ step }) => step).slice(0, 11)).toEqual(stepsBetween(0, 10));
});

test('15,000 notes fit in one take, and a list reads none of them', async () => {
  const rig = takesRig(at120(Array(50).fill(BUSY_MEASURE)), { loop: { from: 1, to: 50 } });
  const steps = Array(34).fill(stepsBetween(0, 49)).flat();
  const { strokes } = perform(rig.state().timeline, { tempo: 2, stopMs: 0, steps });
  rig.perform(strokes);
  rig.player.pause();
  const { take, events, review } = await rig.latest();
  expect([take.keys, events.length, review.notes.length]).toEqual([15_300, 30_600, 15_300]);
  rig.storage.reads.length = 0;
  await rig.takes();
  expect(rig.storage.reads).toEqual([`take/guest/${SCORE_ID}/`]);
});

test('a full disk is told once, and nothing is lost if there is room again', async () => {
  const rig = takesRig(TUNE);
  rig.storage.isFull = true;
  tryOnce(rig);
  expect(await rig.takes()).toEqual([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(rig.recorder.getState().notice).toBe('unsaved');
  rig.storage.isFull = false;
  rig.perform(SECOND);
  rig.runToEnd();
  expect(strokesOf((await rig.latest()).events).keys).toHaveLength(8);
});

test('signing in halfway gives the take to the account, where nobody else sees it, and it goes with the account', async () => {
  const rig = takesRig(TUNE);
  tryOnce(rig);
  await rig.store.setUser('ann');
  rig.perform(SECOND);
  rig.runToEnd();
  for (const other of [undefined, 'bob']) {
    await rig.store.setUser(other);
    expect(await rig.takes()).toEqual([]);
  }
  await rig.store.setUser('ann-restored', 'ann');
  expect(await rig.takes()).toMatchObject([{ keys: 8 }]);

  rig.player.dismissSummary();
  rig.perform(FIRST);
  await rig.store.erase('ann-restored');
  rig.leave();
  await rig.takes();
  expect([...rig.storage.rows.keys()]).toEqual([]);
});

test('a deleted score takes its takes with it, starred ones too, and leaves those of others', async () => {
  const rig = takesRig(TUNE);
  tryOnce(rig);
  await rig.store.update((await rig.takes())[0], { starred: true });
  await rig.store.eraseScore(SCORE_ID.slice(0, -1));
  expect(await rig.takes()).toHaveLength(1);
  await rig.store.eraseScore(SCORE_ID);
  expect([...rig.storage.rows.keys()]).toEqual([]);
});

describe('a MIDI file', () => {
  test('has the velocities, releases and pedal, also of a last chord that outlasts the try', async () => {
    const rig = takesRig(TUNE);
    const pedal = (isDown) => rig.player.pedal({ pedal: isDown, atMs: rig.output.now() });
    pedal(true);
    rig.perform(FIRST.map((key, at) => ({ ...key, velocity: 30 + at })));
    pedal(false);
    rig.perform([...keysAt([67, 69, 71], 200), { midi: 72, atMs: 1700, durMs: 6000, velocity: 127 }]);
    expect(rig.state().summary).toBeDefined();
    rig.leave();
    const file = await fileOf(rig.store, (await rig.latest()).take, 'Für Elise 月光', 'midi');
    const [track] = parseMidi(await bytesOf(file)).tracks;
    let atMs = -LEAD_IN_MS;
    const timed = track.map((event) => ({ ...event, atMs: (atMs += event.deltaTime) }));
    const of = (type, ...fields) =>
      timed.filter((event) => event.type === type).map((event) => fields.map((field) => event[field]));
    expect(of('noteOn', 'velocity').flat()).toEqual([30, 31, 32, 33, 70, 70, 70, 127]);
    expect(of('noteOff', 'atMs').flat()).toEqual([300, 800, 1300, 1800, 2300, 2800, 3300, 9500]);
    expect(of('controller', 'controllerType', 'value', 'atMs')).toEqual([
      [64, 127, 0],
      [64, 0, 1800],
    ]);
    expect(Buffer.from(track[0].text, 'latin1').toString()).toBe('Für Elise 月光');
  });

  test('is read back by the follow command with the same wrong notes', async () => {
    const rig = takesRig(starter('invention-no-1'));
    rig.perform(perform(rig.state().timeline, { ...AMATEUR, seed: 8 }).strokes);
    rig.runToEnd();
    const { take, review } = await rig.latest();
    const { wrong } = followNotes(
      rig.state().timeline,
      midiNotes(await bytesOf(await fileOf(rig.store, take, 'x', 'midi'))),
    );
    const judged = review.notes.filter(({ verdict }) => verdict === 'wrong').map(({ atMs, midi }) => [atMs, midi]);
    expect(wrong.length).toBeGreaterThan(5);
    expect(judged.sort(([a], [b]) => a - b)).toEqual(wrong);
  });

  test.each([
    ['../../etc/a:b?', 'etc a b'],
    ['gnp.\u202eexe', 'gnp.exe'],
    ['', 'Score'],
    ['𝄞'.repeat(200), '𝄞'.repeat(50)],
  ])('of %j is named in plain text', async (title, start) => {
    const take = { id: 'none', startedAt: new Date(2027, 0, 5, 9, 7).toISOString() };
    const { name } = await fileOf(storeOn(memoryStorage()), take, title, 'midi');
    expect(name).toBe(`${start} 2027-01-05 09.07.mid`);
  });
});

describe('a recording', () => {
  const RATE = 8000;
  const sampleAt = (frame) => 0.25 * Math.sin(frame / 7);

  function recordingRig() {
    const rig = takesRig(TUNE);
    let frames = 0;
    function hear(ms, chunkMs = 10) {
      for (let left = ms; left > 0; left -= chunkMs) {
        rig.run(chunkMs);
        const samples = Float32Array.from({ length: (RATE * chunkMs) / 1000 }, () => sampleAt(frames++));
        rig.recorder.hear({ samples, sampleRate: RATE });
      }
    }
    function play(keys) {
      for (const midi of keys) {
        rig.tap(midi);
        hear(500);
      }
    }
    return { ...rig, hear, play };
  }

  test('keeps no sound until it is asked for, nor after Stop', async () => {
    const rig = recordingRig();
    rig.play([60, 62, 64, 65]);
    rig.recorder.record();
    rig.hear(700);
    rig.recorder.stopRecording();
    rig.hear(3000);
    const takes = await rig.takes();
    expect(takes.map(({ sound }) => sound?.frames)).toEqual([0.7 * RATE, undefined]);
    expect([...rig.storage.rows.values()].filter((value) => typeof value !== 'string')).toHaveLength(1);
  });

  test('has its verdicts at the times of its sound, lets the last chord ring, and is a WAV file of every sample', async () => {
    const rig = recordingRig();
    rig.recorder.record();
    rig.hear(3000);
    rig.play([60, 62, 63, 65, 67, 69, 71, 72]);
    rig.hear(1500);
    expect([rig.state().summary?.ended, rig.recorder.getState().recording]).toEqual([true, { seconds: 8 }]);
    jest.advanceTimersByTime(RECORDING.tailMs);
    expect(rig.recorder.getState()).toMatchObject({ recording: undefined, notice: 'saved' });

    const { take, review } = await rig.latest();
    expect(take).toMatchObject({ starred: true, durationMs: 8500, counts: { right: 7, wrong: 1 } });
    expect(review.notes.find(({ verdict }) => verdict === 'wrong')).toMatchObject({ atMs: 4000, insteadOf: 64 });
    const wave = new WaveFile(await bytesOf(await fileOf(rig.store, take, 'x', 'sound')));
    const samples = [...wave.getSamples()];
    expect([wave.fmt.sampleRate, wave.fmt.numChannels, samples.length]).toEqual([RATE, 1, 8.5 * RATE]);
    expect(samples.filter((sample, frame) => Math.abs(sample / 32_767 - sampleAt(frame)) > 1e-4)).toEqual([]);
  });

  test('stays in time with the notes after the microphone has lost a second', async () => {
    const rig = recordingRig();
    rig.recorder.record();
    rig.hear(1000);
    rig.run(1000);
    rig.hear(4000);
    rig.play([60, 62, 64]);
    rig.recorder.stopRecording();
    expect(strokesOf((await rig.latest()).events).keys.map(({ atMs }) => atMs)).toEqual([5000, 5500, 6000]);
  });

  test('stops at its limit, and when the disk is full', async () => {
    const rig = recordingRig();
    rig.recorder.record();
    const minute = { samples: new Float32Array(61 * 100), sampleRate: 100 };
    for (let count = 0; count <= RECORDING.mostMinutes; count++) rig.recorder.hear(minute);
    expect(rig.recorder.getState()).toMatchObject({ recording: undefined, notice: 'full' });
    expect(await rig.takes()).toMatchObject([{ durationMs: RECORDING.mostMinutes * 60_000 }]);

    rig.storage.isFull = true;
    rig.recorder.record();
    rig.hear(2500);
    await jest.advanceTimersByTimeAsync(0);
    expect(rig.recorder.getState()).toMatchObject({ recording: undefined, notice: 'unsaved' });
  });
});
