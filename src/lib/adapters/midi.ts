import { BluetoothMidi } from '../input/bluetooth/bluetoothMidi';
import type { MidiPorts } from '../input/midiKeyboard';
import { openRadio } from './bluetooth';

export const OFFERS_MIDI: boolean = true;

/** A phone has MIDI over Bluetooth only. USB would need a native module of our own. */
export function midiPorts(): MidiPorts {
  const bluetooth = new BluetoothMidi(openRadio());
  return { open: bluetooth.open, bluetooth };
}
