/** What a replay sounds: a take's notes on the sampled piano, or its recording. */
import { RECORDING, REPLAY_AHEAD_MS } from '../../constants/takes';
import type { AudioOutput, Voice } from '../audio/output';
import type { Graph } from '../audio/webAudio';
import { firstIndex } from '../numbers';
import { decodePcm, framesPerPart, partCount } from './pcm';
import { dampedAt, type Strokes } from './strokes';
import type { Recording } from './take';

/** Sound that runs from some time of a take. */
export interface Run {
  /** `zeroMs` is where the take's start falls on the audio clock, and is the same in every call. */
  schedule(zeroMs: number, reachedMs: number): void;
  stop(): void;
}

/** Resolves once the sound from that time on is ready. */
export type ReplaySound = (fromMs: number) => Promise<Run>;

interface Piano extends AudioOutput {
  load(keys: readonly number[]): Promise<void>;
}

export function notesSound(piano: Piano, { keys, pedals }: Strokes): ReplaySound {
  return async (fromMs) => {
    await piano.load([...new Set(keys.map(({ midi }) => midi))]);
    let next = firstIndex(keys, ({ atMs }) => atMs >= fromMs);
    let voices: { voice: Voice; endMs: number }[] = [];
    return {
      schedule(zeroMs, reachedMs) {
        voices = voices.filter(({ endMs }) => endMs > reachedMs);
        for (let key; (key = keys[next]) && key.atMs < reachedMs + REPLAY_AHEAD_MS.notes; next++) {
          const voice = piano.note(key.midi, key.velocity, zeroMs + key.atMs);
          const endMs = dampedAt(key, pedals);
          voice.release(zeroMs + endMs);
          voices.push({ voice, endMs });
        }
      },
      stop: () => voices.forEach(({ voice }) => voice.release(piano.now())),
    };
  };
}

/** Every usual sample rate has a whole number of frames in this time, so parts join on a frame. */
const GRID_MS = 20;
/** Phones round a start down to its frame, so one that is a hair early would overlap the part before. */
const FRAME_MARGIN = 1e-4;

export function recordedSound(
  graph: Graph,
  sound: Recording,
  readPart: (index: number) => Promise<Uint8Array>,
): ReplaySound {
  const partMs = RECORDING.partSec * 1000;
  let output: ReturnType<Graph['createGain']> | undefined;

  function amplifier() {
    if (output) return output;
    output = graph.createGain();
    output.gain.value = Math.min(RECORDING.mostGain, Math.max(1, RECORDING.peak / sound.peak));
    output.connect(graph.destination);
    return output;
  }

  return async (wantedMs) => {
    const fromMs = wantedMs - (wantedMs % GRID_MS);
    const first = Math.floor(fromMs / partMs);
    const firstBytes = first < partCount(sound) ? await readPart(first) : undefined;
    let next = first;
    let isStopped = false;
    let sources: { source: ReturnType<Graph['createBufferSource']>; endMs: number }[] = [];

    function start(index: number, bytes: Uint8Array, zeroMs: number) {
      const atMs = Math.max(fromMs, index * partMs);
      const samples = decodePcm(bytes, Math.round((atMs / partMs - index) * framesPerPart(sound)));
      if (isStopped || samples.length === 0) return;
      const buffer = graph.createBuffer(1, samples.length, sound.sampleRate);
      buffer.copyToChannel(samples, 0);
      const source = graph.createBufferSource();
      source.buffer = buffer;
      source.connect(amplifier());
      const frame = Math.round((zeroMs * graph.sampleRate) / 1000) + (atMs * graph.sampleRate) / 1000;
      source.start((frame + FRAME_MARGIN) / graph.sampleRate);
      sources.push({ source, endMs: (index + 1) * partMs });
    }

    return {
      schedule(zeroMs, reachedMs) {
        // Natively each source holds its own copy of the sound until its buffer is taken away.
        const isOver = ({ endMs }: { endMs: number }) => endMs + partMs < reachedMs;
        for (const { source } of sources.filter(isOver)) source.buffer = null;
        sources = sources.filter((each) => !isOver(each));
        for (; next < partCount(sound) && next * partMs < reachedMs + REPLAY_AHEAD_MS.sound; next++) {
          const index = next;
          if (firstBytes && index === first) start(index, firstBytes, zeroMs);
          // A part that cannot be read is a silence, and the rest still plays.
          else readPart(index).then((bytes) => start(index, bytes, zeroMs), console.warn);
        }
      },
      stop() {
        isStopped = true;
        for (const { source } of sources) source.stop(0);
        // Natively a source that is stopped before its start still plays one block.
        if (output) output.gain.value = 0;
        output = undefined;
      },
    };
  };
}
