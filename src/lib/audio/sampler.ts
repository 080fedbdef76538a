import { HIGHEST_KEY, LOWEST_KEY, MAX_VOICES, type MetronomeSound } from '../../constants/piano';
import { gainOf } from './loudness';
import type { AudioOutput, Voice } from './output';
import { SampleBank, type Decode } from './sampleBank';
import { layerFor } from './samples';
import { SampleVoice, type Stroke } from './sampleVoice';
import { makeTick } from './ticks';
import type { Graph, Sound } from './webAudio';

/** Phones have no compressor node, so these gains leave headroom for the loudest chords. */
const PIANO_GAIN = 0.78;
const TICK_GAIN = { accent: 0.42, plain: 0.27 };
/** Keys share a panner with their neighbours, as natively each one costs a sine and a cosine a sample. */
const PAN_STEPS = 10;
/** How far the outer keys lie to the left and right, where 1 is one speaker alone. */
const STEREO_WIDTH = 0.5;

const SILENT: Voice = { release: () => undefined };

/** The sampled piano and the metronome's ticks, on a Web Audio graph. */
export class Sampler extends SampleBank implements AudioOutput {
  private readonly panners: object[];
  private readonly ticks = new Map<string, Sound>();
  private metronomeSound: MetronomeSound = 'click';
  private voices: SampleVoice[] = [];

  constructor(
    private readonly graph: Graph,
    decode: Decode,
  ) {
    super(decode);
    this.panners = Array.from({ length: PAN_STEPS + 1 }, (_, step) => {
      const panner = graph.createStereoPanner();
      panner.pan.value = STEREO_WIDTH * ((2 * step) / PAN_STEPS - 1);
      panner.connect(graph.destination);
      return panner;
    });
  }

  setMetronomeSound(sound: MetronomeSound): void {
    this.metronomeSound = sound;
  }

  now(): number {
    return this.graph.currentTime * 1000;
  }

  note(midi: number, velocity: number, atMs: number, volume = 1): Voice {
    const [recording, sound] = this.find(layerFor(velocity), midi) ?? [];
    if (!recording || !sound) return SILENT;
    this.makeRoom(midi, atMs);
    const step = Math.round(((midi - LOWEST_KEY) / (HIGHEST_KEY - LOWEST_KEY)) * PAN_STEPS);
    return this.start({
      midi,
      sound,
      atMs,
      level: PIANO_GAIN * gainOf(velocity) * volume,
      rate: recording.rate * 2 ** ((midi - recording.key) / 12),
      output: this.panners[step] ?? this.graph.destination,
    });
  }

  tick(accent: boolean, volume: number, atMs: number): Voice {
    const name = `${this.metronomeSound} ${accent}`;
    const sound = this.ticks.get(name) ?? makeTick(this.graph, this.metronomeSound, accent);
    this.ticks.set(name, sound);
    const level = TICK_GAIN[accent ? 'accent' : 'plain'] * volume;
    return this.start({ sound, level, rate: 1, atMs, output: this.graph.destination });
  }

  /** Cuts every sound at once, those that are dying away too. */
  silence(): void {
    for (const voice of this.voices) voice.cut(this.now());
  }

  /** A string struck again stops its old sound, and the oldest voice is stolen when all are in use. */
  private makeRoom(midi: number, atMs: number): void {
    for (const voice of this.voices) if (voice.midi === midi && voice.startMs <= atMs) voice.release(atMs);
    const sounding = this.voices.filter((voice) => voice.midi && voice.endMs > Math.max(atMs, voice.startMs));
    if (sounding.length >= MAX_VOICES) sounding[0]?.release(atMs);
  }

  private start(stroke: Stroke): SampleVoice {
    const now = this.now();
    for (const voice of this.voices) if (voice.isOver(now)) voice.dispose();
    const voice = new SampleVoice(this.graph, stroke);
    this.voices = [...this.voices.filter((other) => !other.isOver(now)), voice];
    return voice;
  }
}
