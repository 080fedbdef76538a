import { TOUCH_VELOCITY } from '../../constants/piano';
import { WRONG_FLASH_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import { Sustain } from '../input/sustain';
import type { NoteInput } from '../keyboard/noteInput';

/** The keys under the user's fingers: their sound, the pedal, and the red flash of a wrong one. */
export class TouchedKeys {
  private readonly voices = new Map<number, Voice | undefined>();
  private readonly flashUntil = new Map<number, number>();
  private readonly sustain = new Sustain();

  constructor(private readonly output: AudioOutput) {}

  get down(): number[] {
    return [...this.voices.keys()];
  }

  get flashing(): number[] {
    const now = this.output.now();
    return [...this.flashUntil].filter(([, untilMs]) => untilMs > now).map(([midi]) => midi);
  }

  press({ midi, velocity = TOUCH_VELOCITY }: NoteInput, sounds: boolean): void {
    this.sustain.apply({ midi, down: true });
    this.damp(midi);
    this.voices.set(midi, sounds ? this.output.note(midi, velocity, this.output.now()) : undefined);
  }

  lift(midi: number): void {
    for (const key of this.sustain.apply({ midi, down: false })) this.damp(key.midi);
  }

  pedal(pedal: boolean): void {
    for (const key of this.sustain.apply({ pedal })) this.damp(key.midi);
  }

  liftAll(): void {
    for (const key of this.sustain.releaseAll()) this.damp(key.midi);
  }

  flash(midi: number): void {
    this.flashUntil.set(midi, this.output.now() + WRONG_FLASH_MS);
  }

  private damp(midi: number): void {
    this.voices.get(midi)?.release(this.output.now());
    this.voices.delete(midi);
  }
}
