import type { InputFailure } from '../instrument';

export interface BluetoothKeyboard {
  id: string;
  name: string;
}

/** The keyboard wants pairing, which was declined or failed, or it has forgotten an earlier pairing. */
export class PairingError extends Error {}

/** The phone's Bluetooth. Any promise here may never settle. */
export interface Radio {
  /** Gets permission, and from then on reports whether Bluetooth is on. Gives the reason if it cannot be used. */
  start(mayAsk: boolean, onPower: (isOn: boolean) => void): Promise<InputFailure | undefined>;
  /** Reports MIDI devices, each any number of times. Returns the function that stops. */
  scan(onFound: (keyboard: BluetoothKeyboard) => void): () => void;
  connect(id: string): Promise<void>;
  /** Asks a connected keyboard for its packets, which may show the system's pairing dialog. */
  subscribe(id: string): Promise<void>;
  /** Returns the function that stops. */
  watch(id: string, onPacket: (packet: number[]) => void, onDrop: () => void): () => void;
  /** Also abandons a connection that is being made. */
  disconnect(id: string): void;
}
