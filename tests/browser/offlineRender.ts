/** Runs in the page: the real Player and Sampler render into an OfflineAudioContext, and the samples are measured. */
import FFT from 'fft.js';
import { Sampler } from '../../src/lib/audio/sampler';
import { RECORDINGS, SAMPLE_RATE } from '../../src/lib/audio/samples';
import { Player } from '../../src/lib/playback/player';

const UPDATE_SEC = 0.2;
const decoded = new Map();
let channels;

function decode(name) {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  if (!decoded.has(name)) {
    decoded.set(
      name,
      fetch(`/${name}.flac`).then(async (reply) => context.decodeAudioData(await reply.arrayBuffer())),
    );
  }
  return decoded.get(name);
}

async function openPiano(seconds, keys) {
  const context = new OfflineAudioContext(2, seconds * SAMPLE_RATE, SAMPLE_RATE);
  const asked = [];
  const piano = new Sampler(context, (name) => asked[asked.push(decode(name)) - 1]);
  await piano.load(keys);
  // The layers load in the background, each recording after the one before.
  for (let count; count !== asked.length;) {
    count = asked.length;
    await Promise.all(asked);
    await new Promise((done) => setTimeout(done));
  }
  return { context, piano };
}

async function record(context) {
  const buffer = await context.startRendering();
  channels = [buffer.getChannelData(0), buffer.getChannelData(1)];
}

/** `script` holds `[second, method, ...arguments]` calls on the player. Returns the notes that it played. */
export async function render(score, seconds, script) {
  const { context, piano } = await openPiano(
    seconds,
    score.events.map((event) => event.midi),
  );
  const played = [];
  const note = (midi, velocity, atMs, volume) => {
    const voice = piano.note(midi, velocity, atMs, volume);
    played.push({ midi, voice });
    return voice;
  };
  const player = new Player(score, { now: () => piano.now(), tick: (...args) => piano.tick(...args), note });

  const update = (index) => {
    for (const [second, method, ...args] of script)
      if (Math.round(second / UPDATE_SEC) === index) player[method](...args);
    player.update();
  };
  for (let index = 1; index * UPDATE_SEC < seconds; index++) {
    context.suspend(index * UPDATE_SEC).then(() => {
      update(index);
      context.resume();
    });
  }
  update(0);
  await record(context);
  return played.map(({ midi, voice: { startMs, endMs } }) => ({ midi, startMs, endMs }));
}

/** One key, held down. */
export async function renderNote(midi, velocity, seconds) {
  const { context, piano } = await openPiano(seconds, [midi]);
  piano.note(midi, velocity, 0);
  await record(context);
}

export async function renderTick(sound) {
  const { context, piano } = await openPiano(0.2, []);
  piano.setMetronomeSound(sound);
  piano.tick(false, 1, 0);
  await record(context);
}

export async function decodedBytes() {
  const sounds = await Promise.all(
    Object.values(RECORDINGS)
      .flat()
      .map(({ name }) => decode(name)),
  );
  return sounds.reduce((sum, sound) => sum + sound.length * sound.numberOfChannels * Float32Array.BYTES_PER_ELEMENT, 0);
}

const between = (channel, fromMs, toMs) => channel.subarray((fromMs * SAMPLE_RATE) / 1000, (toMs * SAMPLE_RATE) / 1000);

export const peak = (fromMs = 0, toMs = Infinity) =>
  Math.max(
    ...channels.map((channel) =>
      between(channel, fromMs, toMs).reduce((most, sample) => Math.max(most, Math.abs(sample)), 0),
    ),
  );

/** The mean power over `[fromMs, toMs]` spans, in decibels of full scale. `sides` are the channels. */
export function levelDb(spans, sides = [0, 1]) {
  const parts = sides.flatMap((side) => spans.map((span) => between(channels[side], ...span)));
  const energy = parts.reduce((total, part) => total + part.reduce((sum, sample) => sum + sample * sample, 0), 0);
  return 10 * Math.log10(energy / parts.reduce((count, part) => count + part.length, 0));
}

/** The times at which sound begins after at least 100 ms of quiet. */
export function onsets() {
  const times = [];
  let lastLoud = -Infinity;
  channels[0].forEach((sample, index) => {
    if (Math.abs(sample) < 0.002) return;
    if (index - lastLoud > SAMPLE_RATE / 10) times.push((index * 1000) / SAMPLE_RATE);
    lastLoud = index;
  });
  return times;
}

/** The magnitudes of the first 341 ms from a time, and the hertz between them. */
function spectrum(fromMs) {
  const size = 2 ** 14;
  const samples = between(channels[0], fromMs, Infinity);
  const windowed = Array.from(
    { length: size },
    (_, index) => (samples[index] ?? 0) * Math.cos((Math.PI * index) / size / 2) ** 2,
  );
  const bins = [];
  new FFT(size).realTransform(bins, windowed);
  const magnitudes = Array.from({ length: size / 2 }, (_, bin) => Math.hypot(bins[2 * bin], bins[2 * bin + 1]));
  return { magnitudes, binHertz: SAMPLE_RATE / size };
}

/** The spectrum's centre of mass at the start, in hertz. */
export function centroid() {
  const { magnitudes, binHertz } = spectrum(0);
  const sumOf = (weight) => magnitudes.reduce((sum, magnitude, bin) => sum + magnitude * weight(bin), 0);
  return sumOf((bin) => bin * binHertz) / sumOf(() => 1);
}

const hertzOf = (midi) => 440 * 2 ** ((midi - 69) / 12);

/** The lowest key whose pitch is strong from a time on. A piano's overtones can be louder than its fundamental. */
export function soundingKey(fromMs) {
  const { magnitudes, binHertz } = spectrum(fromMs);
  const strengths = Array.from({ length: 88 }, (_, index) =>
    Math.max(
      ...magnitudes.slice(...[-0.3, 0.3].map((side) => Math.round(hertzOf(21 + index + side) / binHertz) + (side > 0))),
    ),
  );
  return 21 + strengths.findIndex((strength) => strength > Math.max(...strengths) / 4);
}
