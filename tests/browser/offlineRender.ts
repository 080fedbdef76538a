/** Runs in the page: the real Player and Sampler render into an OfflineAudioContext, and the samples are measured. */
import { Sampler } from '../../src/lib/audio/sampler';
import { Player } from '../../src/lib/playback/player';

const RATE = 48_000;
const UPDATE_SEC = 0.2;
let audio;

/** `script` holds `[second, method, ...arguments]` calls on the player. */
export async function render(score, seconds, script) {
  const context = new OfflineAudioContext(1, seconds * RATE, RATE);
  const piano = new Sampler(context, async (key) =>
    context.decodeAudioData(await (await fetch(`/key${key}.flac`)).arrayBuffer()),
  );
  await piano.load(score.events.map((event) => event.midi));
  const player = new Player(score, piano);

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
  audio = (await context.startRendering()).getChannelData(0);
}

const between = (fromMs, toMs) => audio.subarray((fromMs * RATE) / 1000, (toMs * RATE) / 1000);

export const peak = (fromMs = 0, toMs = Infinity) =>
  between(fromMs, toMs).reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

/** The times at which sound begins after at least 100 ms of quiet. */
export function onsets() {
  const times = [];
  let lastLoud = -Infinity;
  audio.forEach((sample, index) => {
    if (Math.abs(sample) < 0.002) return;
    if (index - lastLoud > RATE / 10) times.push((index * 1000) / RATE);
    lastLoud = index;
  });
  return times;
}

/** The lowest key whose pitch is strong in a stretch. A piano's overtones can be louder than its fundamental. */
export function soundingKey(fromMs, toMs) {
  const samples = between(fromMs, toMs);
  const energyAt = (midi) => {
    const step = (2 * Math.PI * 440 * 2 ** ((midi - 69) / 12)) / RATE;
    const along = (wave) => samples.reduce((sum, sample, index) => sum + sample * wave(step * index), 0);
    return Math.hypot(along(Math.cos), along(Math.sin));
  };
  const energies = Array.from({ length: 88 }, (_, index) => energyAt(21 + index));
  return 21 + energies.findIndex((energy) => energy > Math.max(...energies) / 4);
}
