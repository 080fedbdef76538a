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
