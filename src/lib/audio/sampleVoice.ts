import { DAMPING_MS, RELEASE_MS, ROOM } from '../../constants/piano';
import type { Voice } from './output';
import type { Graph, Sound } from './webAudio';

export interface Stroke {
  sound: Sound;
  level: number;
  rate: number;
  atMs: number;
  output: object;
  /** Absent for a tick. */
  midi?: number;
}

/** One playing of a recording. */
export class SampleVoice implements Voice {
  readonly midi?: number;
  readonly startMs: number;
  /** When it is released or runs out. */
  endMs: number;

  private readonly level: number;
  private readonly source: ReturnType<Graph['createBufferSource']>;
  private readonly amplifier: ReturnType<Graph['createGain']>;

  constructor(graph: Graph, { sound, level, rate, atMs, output, midi }: Stroke) {
    this.midi = midi;
    this.level = level;
    this.startMs = atMs;
    this.endMs = atMs + (sound.duration * 1000) / rate;
    this.source = graph.createBufferSource();
    this.amplifier = graph.createGain();
    this.source.buffer = sound;
    this.source.playbackRate.value = rate;
    this.amplifier.gain.value = level;
    this.source.connect(this.amplifier);
    this.amplifier.connect(output);
    this.source.start(atMs / 1000);
  }

  release(atMs: number): void {
    if (atMs >= this.endMs) return;
    if (atMs < this.startMs) return this.cut(atMs);
    this.endMs = atMs;
    const { gain } = this.amplifier;
    gain.cancelScheduledValues(atMs / 1000);
    // Natively the level is itself a scheduled value, which the cancel erases if it was set in this audio tick.
    gain.setValueAtTime(this.level, atMs / 1000);
    gain.setTargetAtTime(0, atMs / 1000, DAMPING_MS / 1000);
    gain.setTargetAtTime(0, (atMs + ROOM.afterMs) / 1000, ROOM.decayMs / 1000);
    this.source.stop((atMs + RELEASE_MS) / 1000);
  }

  /** Ends it with no fade. Natively a source that is stopped before its start still plays one block, so mute it too. */
  cut(atMs: number): void {
    this.endMs = Math.min(this.endMs, atMs);
    this.amplifier.gain.cancelScheduledValues(0);
    this.amplifier.gain.value = 0;
    this.source.stop(atMs / 1000);
  }

  isOver(nowMs: number): boolean {
    return nowMs > this.endMs + RELEASE_MS;
  }

  /** Natively each source holds its own copy of the recording, which would otherwise wait for garbage collection. */
  dispose(): void {
    this.source.buffer = null;
  }
}
