/** The piano's recordings. `scripts/pianoSamples.ts` makes them. */
import { HIGHEST_KEY, LOWEST_KEY, SAMPLE_INTERVAL } from '../../constants/piano';
import { clamp } from '../numbers';

/** Three strengths of touch, and a small, short set that gets the music going until they have loaded. */
export type Layer = 'soft' | 'medium' | 'loud' | 'quick';

export interface Recording {
  /** The name of its file. */
  name: string;
  layer: Layer;
  key: number;
  /** The playback rate at which it has its own pitch. */
  rate: number;
}

/** Files and audio contexts share it, so that no decoder resamples and memory is the same on every device. */
export const SAMPLE_RATE = 48_000;
/** Lower keys have next to nothing above 11 kHz. They are stored at double speed, which halves their memory. */
const LOWEST_FULL_RATE_KEY = 84;
const SOFT_BELOW = 50;
const LOUD_FROM = 96;

function recordingsOf(layer: Layer, interval: number): Recording[] {
  return Array.from({ length: Math.floor((HIGHEST_KEY - LOWEST_KEY) / interval) + 1 }, (_, index) => {
    const key = HIGHEST_KEY - index * interval;
    return { name: `${layer}${key}`, layer, key, rate: key < LOWEST_FULL_RATE_KEY ? 0.5 : 1 };
  });
}

/** Each layer's recordings, from the top key down. */
export const RECORDINGS: Record<Layer, Recording[]> = {
  quick: recordingsOf('quick', 2 * SAMPLE_INTERVAL),
  soft: recordingsOf('soft', SAMPLE_INTERVAL),
  medium: recordingsOf('medium', SAMPLE_INTERVAL),
  loud: recordingsOf('loud', SAMPLE_INTERVAL),
};

/** All recordings start at one level, which falls away in the top octaves as a piano's does. */
export const trebleDb = (key: number) => -0.3 * Math.max(0, key - 76);

export const layerFor = (velocity: number): Layer =>
  velocity < SOFT_BELOW ? 'soft' : velocity < LOUD_FROM ? 'medium' : 'loud';

/** The recording of a layer that a key is played from. */
export function recordingFor(layer: Layer, midi: number): Recording {
  const recordings = RECORDINGS[layer];
  const interval = layer === 'quick' ? 2 * SAMPLE_INTERVAL : SAMPLE_INTERVAL;
  return recordings[clamp(Math.round((HIGHEST_KEY - midi) / interval), 0, recordings.length - 1)] as Recording;
}
