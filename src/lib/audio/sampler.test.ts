import { fakeGraph } from '../../../tests/support/fakeGraph';
import { MAX_VOICES } from '../../constants/piano';
import { Sampler } from './sampler';

const decodeAny = async (name) => ({ name, duration: 5 });
/** As on a connection so slow that the layers never arrive. */
const decodeQuick = (name) => (name.startsWith('quick') ? decodeAny(name) : new Promise(() => undefined));

/** The decoders here answer at once, so all is done by the next task. */
const backgroundLoads = () => new Promise((done) => setTimeout(done));

async function samplerWith(keys, decodeSound = decodeAny) {
  const graph = fakeGraph();
  const decode = jest.fn(decodeSound);
  const sampler = new Sampler(graph, decode);
  await sampler.load(keys);
  if (decodeSound === decodeAny) await backgroundLoads();
  return { graph, decode, sampler };
}
const played = (graph) => graph.sources.map(({ buffer, playbackRate }) => [buffer.name, playbackRate.value]);

test('play waits only for the quick recordings, and two others load at a time', async () => {
  const { decode, graph, sampler } = await samplerWith([59, 60, 64], decodeQuick);
  await sampler.load([60]);
  expect(decode.mock.calls.flat()).toEqual(['quick60', 'quick66', 'medium60', 'medium63']);
  expect([sampler.isLoaded([62]), sampler.isLoaded([72])]).toEqual([true, false]);
  sampler.note(60, 120, 0);
  expect(played(graph)).toEqual([['quick60', 0.5]]);
});

test("each recording is decoded once, and soft and loud ones only for the piece's keys", async () => {
  const { decode, sampler } = await samplerWith([60, 61]);
  await sampler.load([60]);
  await backgroundLoads();
  const names = decode.mock.calls.flat();
  expect(names.filter((name) => !name.startsWith('medium'))).toEqual(['quick60', 'soft60', 'loud60']);
  expect(names).toHaveLength(33);
});

test('velocity chooses the layer, and a key outside the piece has the medium one', async () => {
  const { graph, sampler } = await samplerWith([60]);
  for (const velocity of [30, 70, 115]) sampler.note(60, velocity, 0);
  sampler.note(96, 115, 0);
  expect(sampler.isLoaded([96])).toBe(true);
  expect(played(graph)).toEqual([
    ['soft60', 0.5],
    ['medium60', 0.5],
    ['loud60', 0.5],
    ['medium96', 1],
  ]);
});

test('a layer that fails to load leaves the music playing, and is tried again with the next piece', async () => {
  const { decode, graph, sampler } = await samplerWith([]);
  decode.mockImplementation((name) => (name === 'loud60' ? Promise.reject(new Error('offline')) : decodeAny(name)));
  for (let attempt = 0; attempt < 2; attempt++) {
    await sampler.load([60]);
    await backgroundLoads();
    sampler.note(60, 115, 0);
    decode.mockImplementation(decodeAny);
  }
  expect(played(graph).map(([name]) => name)).toEqual(['medium60', 'loud60']);
});

test('a key whose recording is not ready borrows the nearest, at its own pitch', async () => {
  const { graph, sampler } = await samplerWith([48, 60], decodeQuick);
  sampler.note(72, 80, 0);
  expect(played(graph)).toEqual([['quick60', 1]]);
});

test('a voice that has died away gives up its copy of the recording', async () => {
  const { graph, sampler } = await samplerWith([60]);
  sampler.note(60, 80, 0).release(100);
  sampler.note(62, 80, 0);
  graph.currentTime = 1;
  sampler.note(64, 80, 1000);
  expect(graph.sources.map(({ isFreed = false }) => isFreed)).toEqual([true, false, false]);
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
  expect(level).toBeLessThan(1);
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
  const { decode, sampler } = await samplerWith([60], decodeQuick);
  decode.mockRejectedValueOnce(new Error('offline'));
  await expect(sampler.load([33, 57])).rejects.toThrow('offline');
  const shares = [];
  await sampler.load([33, 57], (share) => shares.push(share));
  expect(shares).toEqual([0.5, 1]);
  expect(sampler.isLoaded([33, 57])).toBe(true);
});
