import { TOUCH_VELOCITY } from '../../constants/piano';
import { WRONG_FLASH_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import type { NoteInput } from '../keyboard/noteInput';

/** The keys under the user's fingers: their sound, and the red flash of a wrong one. */
export class TouchedKeys {
  private readonly voices = new Map<number, Voice | undefined>();
  private readonly flashUntil = new Map<number, number>();

  constructor(private readonly output: AudioOutput) {}

  get down(): number[] {
    return [...this.voices.keys()];
  }

  get flashing(): number[] {
    const now = this.output.now();
    return [...this.flashUntil].filter(([, untilMs]) => untilMs > now).map(([midi]) => midi);
  }

  press({ midi, velocity = TOUCH_VELOCITY }: NoteInput, sounds: boolean): void {
    this.lift(midi);
    this.voices.set(midi, sounds ? this.output.note(midi, velocity, this.output.now()) : undefined);
  }

  lift(midi: number): void {
    this.voices.get(midi)?.release(this.output.now());
    this.voices.delete(midi);
  }

  liftAll(): void {
    for (const midi of this.down) this.lift(midi);
  }

  flash(midi: number): void {
    this.flashUntil.set(midi, this.output.now() + WRONG_FLASH_MS);
  }
}
