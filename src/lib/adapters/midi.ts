import type { Open } from '../input/instrument';
import type { MidiEvent } from '../input/midi';

/** MIDI on a phone would need a native module. */
export const OFFERS_MIDI: boolean = false;

export const openMidi: Open<MidiEvent> = async () => 'unsupported';
