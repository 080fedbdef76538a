/** The metronome's sounds, made from sines. */
import type { MetronomeSound } from '../../constants/piano';
import type { Graph, Sound } from './webAudio';

const LENGTH_SEC = 0.08;
const HERTZ: Record<MetronomeSound, number> = { click: 1175, wood: 830, beep: 880 };
/** An accent is a fifth higher. */
const ACCENT_RATIO = 1.5;
export const TICK_PITCHES = Object.values(HERTZ).flatMap((hertz) => [hertz, hertz * ACCENT_RATIO]);

const ring = (hertz: number, decaySec: number, time: number) =>
  Math.sin(2 * Math.PI * hertz * time) * Math.exp(-time / decaySec);

const WAVES: Record<MetronomeSound, (hertz: number, time: number) => number> = {
  click: (hertz, time) => ring(hertz, 0.008, time),
  // A block's overtones are out of tune with it, and die sooner.
  wood: (hertz, time) =>
    0.65 * ring(hertz, 0.014, time) + 0.35 * ring(2.43 * hertz, 0.006, time) + 0.2 * ring(4.1 * hertz, 0.003, time),
  beep: (hertz, time) => 0.6 * ring(hertz, Infinity, time) * Math.min(1, time / 0.001, (LENGTH_SEC - time) / 0.01),
};

export function tickSamples(kind: MetronomeSound, accent: boolean, sampleRate: number): Float32Array<ArrayBuffer> {
  const hertz = HERTZ[kind] * (accent ? ACCENT_RATIO : 1);
  return Float32Array.from({ length: Math.round(LENGTH_SEC * sampleRate) }, (_, index) =>
    WAVES[kind](hertz, index / sampleRate),
  );
}

export function makeTick(graph: Graph, kind: MetronomeSound, accent: boolean): Sound {
  const samples = tickSamples(kind, accent, graph.sampleRate);
  const sound = graph.createBuffer(1, samples.length, graph.sampleRate);
  sound.copyToChannel(samples, 0);
  return sound;
}
