import type { KeyAction, MidiAction } from './midi';

/** Applies the sustain pedal to keys: while it is down, their releases wait. */
export class Sustain {
  private readonly held = new Set<number>();
  private readonly sounding = new Set<number>();
  private pedal = false;

  apply(action: MidiAction): KeyAction[] {
    if ('pedal' in action) this.pedal = action.pedal;
    else if (!action.down) this.held.delete(action.midi);
    else {
      this.held.add(action.midi);
      this.sounding.add(action.midi);
      return [action];
    }
    return this.pedal ? [] : this.damp();
  }

  releaseAll(): KeyAction[] {
    this.held.clear();
    return this.damp();
  }

  private damp(): KeyAction[] {
    const released = [...this.sounding].filter((midi) => !this.held.has(midi));
    for (const midi of released) this.sounding.delete(midi);
    return released.map((midi) => ({ midi, down: false }));
  }
}
