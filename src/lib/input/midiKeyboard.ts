import { Instrument } from './instrument';
import type { MidiEvent } from './midi';

/** Every MIDI keyboard that is plugged in, as one instrument that remembers their names. */
export class MidiKeyboard extends Instrument<MidiEvent> {
  protected override receive(event: MidiEvent): void {
    if ('keyboards' in event) this.publish({ ...this.state, names: event.keyboards });
    super.receive(event);
  }
}
