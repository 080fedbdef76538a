import { DAMPING_MS, MAX_VOICES, RELEASE_MS, type MetronomeSound } from '../../constants/piano';
import type { AudioOutput, Voice } from './output';
import { sampleFor } from './samples';
import { makeTick } from './ticks';
import type { Graph, Sound } from './webAudio';

/** Phones have no compressor node, so these leave room for the loudest chords. */
const PIANO_GAIN = 0.29;
const CLICK_GAIN = { accent: 0.42, plain: 0.27 };
/** Gentle, so that soft playing still carries on a phone speaker. */
const VELOCITY_CURVE = 1.3;

interface LiveVoice extends Voice {
  midi?: number;
  startMs: number;
  /** When it is released or runs out. */
  endMs: number;
}

const SILENT: Voice = { release: () => undefined };

/** The sampled piano and the metronome's clicks, on a Web Audio graph. */
export class Sampler implements AudioOutput {
  private readonly sounds = new Map<number, Sound>();
  private readonly loading = new Map<number, Promise<void>>();
  private readonly ticks = new Map<string, Sound>();
  private metronomeSound: MetronomeSound = 'click';
  private notes: LiveVoice[] = [];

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

  note(midi: number, velocity: number, atMs: number): Voice {
    const nearest = this.nearestLoaded(midi);
    if (!nearest) return SILENT;
    this.makeRoom(midi, atMs);
    const [key, sound] = nearest;
    const voice = this.start(sound, PIANO_GAIN * (velocity / 127) ** VELOCITY_CURVE, 2 ** ((midi - key) / 12), atMs);
    voice.midi = midi;
    this.notes.push(voice);
    return voice;
  }

  tick(accent: boolean, volume: number, atMs: number): Voice {
    const name = `${this.metronomeSound} ${accent}`;
    const sound = this.ticks.get(name) ?? makeTick(this.graph, this.metronomeSound, accent);
    this.ticks.set(name, sound);
    return this.start(sound, CLICK_GAIN[accent ? 'accent' : 'plain'] * volume, 1, atMs);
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
    const now = this.now();
    this.notes = this.notes.filter((voice) => voice.endMs > now);
    for (const voice of this.notes) if (voice.midi === midi && voice.startMs <= atMs) voice.release(atMs);
    const sounding = this.notes.filter((voice) => voice.endMs > Math.max(atMs, voice.startMs));
    if (sounding.length >= MAX_VOICES) sounding[0]?.release(atMs);
  }

  private start(sound: Sound, level: number, rate: number, startMs: number): LiveVoice {
    const source = this.graph.createBufferSource();
    const amplifier = this.graph.createGain();
    source.buffer = sound;
    source.playbackRate.value = rate;
    amplifier.gain.value = level;
    source.connect(amplifier);
    amplifier.connect(this.graph.destination);
    source.start(startMs / 1000);

    const voice: LiveVoice = {
      startMs,
      endMs: startMs + (sound.duration * 1000) / rate,
      release: (atMs) => {
        if (atMs >= voice.endMs) return;
        voice.endMs = atMs;
        if (atMs < startMs) {
          // Natively a source that is stopped before its start still plays one block, so mute it too.
          amplifier.gain.value = 0;
          source.stop(atMs / 1000);
        } else {
          amplifier.gain.cancelScheduledValues(atMs / 1000);
          amplifier.gain.setTargetAtTime(0, atMs / 1000, DAMPING_MS / 1000);
          source.stop((atMs + RELEASE_MS) / 1000);
        }
      },
    };
    return voice;
  }
}
