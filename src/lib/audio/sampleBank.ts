import { RECORDINGS, recordingFor, type Layer, type Recording } from './samples';
import type { Sound } from './webAudio';

export type Decode = (name: string) => Promise<Sound>;

/** Few downloads at once, so that the score's pages still load on a slow connection. */
const BACKGROUND_LOADS = 2;

const recordingsFor = (layer: Layer, keys: readonly number[]) => [
  ...new Set(keys.map((midi) => recordingFor(layer, midi))),
];

/** The decoded recordings. The quick set comes first, and the layers follow it in the background. */
export class SampleBank {
  private readonly sounds = new Map<Recording, Sound>();
  private readonly loading = new Map<Recording, Promise<void>>();
  private queue: Recording[] = [];
  private workers: Promise<void>[] = [];

  constructor(private readonly decode: Decode) {}

  /** Resolves once these keys can sound. A recording that failed is tried again by the next call. */
  async load(keys: readonly number[], onProgress?: (share: number) => void): Promise<void> {
    const needed = recordingsFor(
      'quick',
      keys.filter((midi) => !this.has('medium', midi)),
    );
    let done = 0;
    await Promise.all(
      needed.map(async (recording) => {
        await this.fetch(recording);
        done++;
        onProgress?.(done / needed.length);
      }),
    );
    // The user may touch any other key, which sounds from the medium layer.
    const layers = (['medium', 'soft', 'loud'] as const).flatMap((layer) => recordingsFor(layer, keys));
    this.queue = [...layers, ...RECORDINGS.medium];
    this.workers = Array.from({ length: BACKGROUND_LOADS }, async (_, index) => {
      await this.workers[index];
      for (let next; (next = this.queue.shift());) await this.fetch(next).catch(() => undefined);
    });
  }

  isLoaded(keys: readonly number[]): boolean {
    return keys.every((midi) => this.has('quick', midi) || this.has('medium', midi));
  }

  /** A key whose own recording is not ready borrows the medium one, or else the nearest that there is. */
  find(layer: Layer, midi: number): [Recording, Sound] | undefined {
    for (const recording of [recordingFor(layer, midi), recordingFor('medium', midi)]) {
      const sound = this.sounds.get(recording);
      if (sound) return [recording, sound];
    }
    return [...this.sounds].sort(([a], [b]) => Math.abs(a.key - midi) - Math.abs(b.key - midi))[0];
  }

  private has(layer: Layer, midi: number): boolean {
    return this.sounds.has(recordingFor(layer, midi));
  }

  private fetch(recording: Recording): Promise<void> {
    const loaded =
      this.loading.get(recording) ??
      this.decode(recording.name).then(
        (sound) => void this.sounds.set(recording, sound),
        (error: unknown) => {
          this.loading.delete(recording);
          throw error;
        },
      );
    this.loading.set(recording, loaded);
    return loaded;
  }
}
