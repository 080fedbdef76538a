import type { Graph, Sound } from './webAudio';

const LENGTH_SEC = 0.05;
const DECAY_SEC = 0.008;

/** A metronome click: a short sine that dies away fast. */
export function makeClick(graph: Graph, hertz: number): Sound {
  const samples = Float32Array.from({ length: Math.round(LENGTH_SEC * graph.sampleRate) }, (_, index) => {
    const time = index / graph.sampleRate;
    return Math.sin(2 * Math.PI * hertz * time) * Math.exp(-time / DECAY_SEC);
  });
  const sound = graph.createBuffer(1, samples.length, graph.sampleRate);
  sound.copyToChannel(samples, 0);
  return sound;
}
