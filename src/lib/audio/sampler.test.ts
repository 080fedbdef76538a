import { fakeGraph } from '../../../tests/support/fakeGraph';
import { MAX_VOICES } from '../../constants/piano';
import { Sampler } from './sampler';

async function samplerWith(keys) {
  const graph = fakeGraph();
  const decode = jest.fn(async (key) => ({ key, duration: 5 }));
  const sampler = new Sampler(graph, decode);
  await sampler.load(keys);
  return { graph, decode, sampler };
}

test('only the recordings that are needed are decoded, once each', async () => {
  const { decode, sampler } = await samplerWith([59, 60, 61, 64]);
  await sampler.load([60]);
  expect(decode.mock.calls.flat()).toEqual([60, 63]);
  expect([sampler.isLoaded([62]), sampler.isLoaded([65])]).toEqual([true, false]);
});

test('a key whose recording is not ready borrows the nearest, at its own pitch', async () => {
  const { graph, sampler } = await samplerWith([48, 60]);
  sampler.note(72, 80, 0);
  expect(graph.sources).toMatchObject([{ buffer: { key: 60 }, playbackRate: { value: 2 } }]);
});

test('the oldest voices give way to keep the number bounded', async () => {
  const { graph, sampler } = await samplerWith([60]);
  for (let index = 0; index < 50; index++) sampler.note(21 + index, 80, index);
  const ringing = graph.sources.filter((source) => source.stopsAt === undefined);
  expect(ringing).toEqual(graph.sources.slice(-MAX_VOICES));
});

test('a key struck again damps its own earlier sound', async () => {
  const { graph, sampler } = await samplerWith([60]);
  for (const [midi, atMs] of [
    [60, 0],
    [64, 0],
    [60, 500],
  ])
    sampler.note(midi, 80, atMs);
  expect(graph.sources.map((source) => source.stopsAt !== undefined)).toEqual([true, false, false]);
});

test('a later release does not bring back a voice that was cancelled', async () => {
  const { graph, sampler } = await samplerWith([60]);
  const voice = sampler.note(60, 80, 300);
  voice.release(100);
  voice.release(900);
  expect(graph.sources[0].stopsAt).toBe(0.1);
});

test('a note released in the audio tick of its start fades from its own level', async () => {
  const { graph, sampler } = await samplerWith([60]);
  const voice = sampler.note(60, 88, 0);
  const { gain } = graph.sources[0].output;
  const level = gain.value;
  voice.release(0);
  expect(level).toBeLessThan(0.5);
  expect(gain.fadesFrom).toBe(level);
});

test('volume scales a note', async () => {
  const { graph, sampler } = await samplerWith([60]);
  sampler.note(60, 80, 0);
  sampler.note(60, 80, 0, 0.25);
  const [full, quiet] = graph.sources.map(({ output }) => output.gain.value);
  expect(quiet).toBeCloseTo(full / 4);
});

test('loading reports its progress, and can be tried again after a failure', async () => {
  const { decode, sampler } = await samplerWith([]);
  decode.mockRejectedValueOnce(new Error('offline'));
  await expect(sampler.load([33, 57])).rejects.toThrow('offline');
  const shares = [];
  await sampler.load([33, 57], (share) => shares.push(share));
  expect(shares).toEqual([0.5, 1]);
  expect(sampler.isLoaded([33, 57])).toBe(true);
});
