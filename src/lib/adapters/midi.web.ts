import type { Open } from '../input/instrument';
import type { MidiEvent } from '../input/midi';
import type { MidiPorts } from '../input/midiKeyboard';
import { failureOf } from './browserFailure';

/** A browser without Web MIDI, as on every iPhone, does not show the choice. */
export const OFFERS_MIDI = 'requestMIDIAccess' in navigator;

const open: Open<MidiEvent> = async ({ onEvent }) => {
  const access = await navigator.requestMIDIAccess().catch(failureOf);
  if (typeof access === 'string') return access;

  const connect = () => {
    const keyboards: string[] = [];
    access.inputs.forEach((input) => {
      if (input.state !== 'connected') return;
      // Setting the handler opens the port.
      input.onmidimessage = ({ data, timeStamp }) =>
        data && onEvent({ message: data, ageMs: performance.now() - timeStamp });
      // Linux always lists a port that only passes messages on.
      if (!input.name?.startsWith('Midi Through')) keyboards.push(input.name ?? 'MIDI');
    });
    onEvent({ keyboards });
  };
  access.onstatechange = connect;
  connect();
  return () => {
    access.onstatechange = null;
    access.inputs.forEach((input) => {
      input.onmidimessage = null;
      void input.close();
    });
  };
};

export const midiPorts = (): MidiPorts => ({ open });
