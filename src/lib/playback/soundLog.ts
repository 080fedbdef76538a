import { SOUND_LOG_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';

/** A sound of the app's own. A tick has no `midi`, and ends as it starts. */
export interface OwnSound {
  midi?: number;
  startMs: number;
  /** Infinity until it is released. */
  endMs: number;
}

/** An output that remembers its latest sounds, so that a microphone can tell them from the user's. */
export class SoundLog implements AudioOutput {
  private sounds: OwnSound[] = [];

  constructor(private readonly output: AudioOutput) {}

  now(): number {
    return this.output.now();
  }

  note(midi: number, velocity: number, atMs: number, volume?: number): Voice {
    return this.logged(this.output.note(midi, velocity, atMs, volume), { midi, startMs: atMs, endMs: Infinity });
  }

  tick(accent: boolean, volume: number, atMs: number): Voice {
    return this.logged(this.output.tick(accent, volume, atMs), { startMs: atMs, endMs: atMs });
  }

  /** The sounds that fall at least partly in this span of the clock, scheduled ones included. */
  between(fromMs: number, toMs: number): readonly OwnSound[] {
    return this.sounds.filter(({ startMs, endMs }) => startMs <= Math.min(toMs, endMs) && endMs >= fromMs);
  }

  private logged(voice: Voice, sound: OwnSound): Voice {
    const oldestMs = this.now() - SOUND_LOG_MS;
    this.sounds = [...this.sounds.filter(({ endMs }) => endMs > oldestMs), sound];
    return {
      release(atMs) {
        sound.endMs = Math.min(sound.endMs, atMs);
        voice.release(atMs);
      },
    };
  }
}
