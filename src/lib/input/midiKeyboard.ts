import { Observable } from '../observable';
import type { BluetoothMidi } from './bluetooth/bluetoothMidi';
import { Instrument, type Open, type Opened } from './instrument';
import { MidiDecoder, type MidiAction, type MidiEvent } from './midi';

/** `ageMs` is how long ago it was played. */
export type Played = MidiAction & { ageMs: number };

/** A platform's MIDI. A browser has its keyboards from the system; on a phone the user picks one over Bluetooth. */
export interface MidiPorts {
  open: Open<MidiEvent>;
  bluetooth?: BluetoothMidi;
}

export interface MidiState {
  /** Of the keyboards that are connected. */
  names: readonly string[];
  /** A keyboard was connected, and none is left. */
  isUnplugged: boolean;
  /** How far above the written pitch the keyboard is taken to send. */
  semitones: number;
}

/** Every connected MIDI keyboard as one. `input` gives its keys and pedal as played, at written pitch. */
export class MidiKeyboard extends Observable<MidiState> {
  protected state: MidiState = { names: [], isUnplugged: false, semitones: 0 };
  readonly input: Instrument<Played>;
  readonly bluetooth?: BluetoothMidi;
  private decoder = new MidiDecoder();
  private emit: (played: Played) => void = () => undefined;

  constructor(
    { open, bluetooth }: MidiPorts,
    private readonly now = Date.now,
  ) {
    super();
    this.bluetooth = bluetooth;
    this.input = new Instrument(async ({ onEvent, ...options }): Promise<Opened> => {
      this.emit = onEvent;
      this.restart({ names: [], isUnplugged: false });
      return open({ ...options, onEvent: (event) => this.receive(event) });
    });
  }

  /** It is not stored, as most keyboards forget their own transposition when switched off. */
  readonly transpose = (semitones: number): void => this.restart({ semitones });

  private receive(event: MidiEvent): void {
    if ('message' in event) {
      const { message, ageMs } = event;
      for (const action of this.decoder.read(message, this.now())) this.emit({ ...action, ageMs });
    } else if (event.keyboards.join() !== this.state.names.join()) {
      this.restart({ names: event.keyboards, isUnplugged: event.keyboards.length === 0 });
    }
  }

  /** Releases every key, since its own release will not come, or will come under another number. */
  private restart(changes: Partial<MidiState>): void {
    for (const action of this.decoder.releaseAll()) this.emit({ ...action, ageMs: 0 });
    this.publish({ ...this.state, ...changes });
    this.decoder = new MidiDecoder(this.state.semitones);
  }
}
