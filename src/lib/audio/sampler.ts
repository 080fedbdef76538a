import { MAX_VOICES, type MetronomeSound } from '../../constants/piano';
import type { AudioOutput, Voice } from './output';
import { sampleFor } from './samples';
import { SampleVoice, type Stroke } from './sampleVoice';
import { makeTick } from './ticks';
import type { Graph, Sound } from './webAudio';

/** Phones have no compressor node, so these leave room for the loudest chords. */
const PIANO_GAIN = 0.29;
const CLICK_GAIN = { accent: 0.42, plain: 0.27 };
/** Gentle, so that soft playing still carries on a phone speaker. */
const VELOCITY_CURVE = 1.3;

const SILENT: Voice = { release: () => undefined };

/** The sampled piano and the metronome's clicks, on a Web Audio graph. */
export class Sampler implements AudioOutput {
  private readonly sounds = new Map<number, Sound>();
  private readonly loading = new Map<number, Promise<void>>();
  private readonly ticks = new Map<string, Sound>();
  private metronomeSound: MetronomeSound = 'click';
  private voices: SampleVoice[] = [];

  constructor(
    private readonly graph: Graph,
    private readonly decode: (sampledKey: number) => Promise<Sound>,
  ) {}

  setMetronomeSound(sound: MetronomeSound): void {
    this.metronomeSound = sound;
  }

  /** Decodes the recordings that these keys need. One that failed is tried again by the next call. */
  async load(keys: readonly number[], onProgress?: (share: number) => void): Promise<void> {
    const needed = [...new Set(keys.map(sampleFor))];
    let done = 0;
    await Promise.all(
      needed.map(async (key) => {
        await (this.loading.get(key) ?? this.loadSample(key));
        done++;
        onProgress?.(done / needed.length);
      }),
    );
  }

  isLoaded(keys: readonly number[]): boolean {
    return keys.every((midi) => this.sounds.has(sampleFor(midi)));
  }

  now(): number {
    return this.graph.currentTime * 1000;
  }

  note(midi: number, velocity: number, atMs: number, volume = 1): Voice {
    const nearest = this.nearestLoaded(midi);
    if (!nearest) return SILENT;
    this.makeRoom(midi, atMs);
    const [key, sound] = nearest;
    const level = volume * PIANO_GAIN * (velocity / 127) ** VELOCITY_CURVE;
    return this.start({ midi, sound, level, rate: 2 ** ((midi - key) / 12), atMs, output: this.graph.destination });
  }

  tick(accent: boolean, volume: number, atMs: number): Voice {
    const name = `${this.metronomeSound} ${accent}`;
    const sound = this.ticks.get(name) ?? makeTick(this.graph, this.metronomeSound, accent);
    this.ticks.set(name, sound);
    const level = CLICK_GAIN[accent ? 'accent' : 'plain'] * volume;
    return this.start({ sound, level, rate: 1, atMs, output: this.graph.destination });
  }

  /** Cuts every sound at once, those that are dying away too. */
  silence(): void {
    for (const voice of this.voices) voice.cut(this.now());
  }

  private loadSample(key: number): Promise<void> {
    const loaded = this.decode(key).then(
      (sound) => void this.sounds.set(key, sound),
      (error: unknown) => {
        this.loading.delete(key);
        throw error;
      },
    );
    this.loading.set(key, loaded);
    return loaded;
  }

  /** A key touched before its own recording is ready borrows a neighbour's. */
  private nearestLoaded(midi: number): [number, Sound] | undefined {
    const key = sampleFor(midi);
    const own = this.sounds.get(key);
    if (own) return [key, own];
    return [...this.sounds].sort(([a], [b]) => Math.abs(a - midi) - Math.abs(b - midi))[0];
  }

  /** A string struck again stops its old sound, and the oldest voice gives way when all are in use. */
  private makeRoom(midi: number, atMs: number): void {
    for (const voice of this.voices) if (voice.midi === midi && voice.startMs <= atMs) voice.release(atMs);
    const sounding = this.voices.filter((voice) => voice.midi && voice.endMs > Math.max(atMs, voice.startMs));
    if (sounding.length >= MAX_VOICES) sounding[0]?.release(atMs);
  }

  private start(stroke: Stroke): SampleVoice {
    const now = this.now();
    this.voices = this.voices.filter((voice) => !voice.retire(now));
    const voice = new SampleVoice(this.graph, stroke);
    this.voices.push(voice);
    return voice;
  }
}
