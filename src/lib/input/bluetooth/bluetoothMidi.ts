import { BLUETOOTH_MS } from '../../../constants/input';
import { Observable } from '../../observable';
import type { Open } from '../instrument';
import type { MidiEvent } from '../midi';
import { keepConnected, type ConnectionStatus } from './connection';
import type { BluetoothKeyboard, Radio } from './radio';

export interface BluetoothState {
  /** `off` is Bluetooth itself. It is `idle` while closed, and with no keyboard chosen. */
  status: 'idle' | 'off' | ConnectionStatus;
  /** What the scan in progress has found. */
  found: readonly BluetoothKeyboard[];
}

/** MIDI from the chosen Bluetooth keyboard, and the scan to choose one from. */
export class BluetoothMidi extends Observable<BluetoothState> {
  protected state: BluetoothState = { status: 'idle', found: [] };
  private keyboard?: BluetoothKeyboard;
  private onEvent?: (event: MidiEvent) => void;
  private isPowered = false;
  private isOpen = false;
  private wantsScan = false;
  private closing?: ReturnType<typeof setTimeout>;
  private disconnect?: () => void;
  private stopScan?: () => void;

  constructor(
    private readonly radio: Radio,
    private readonly now = () => performance.now(),
  ) {
    super();
  }

  readonly open: Open<MidiEvent> = async ({ mayAsk, onEvent }) => {
    const failure = await this.radio.start(mayAsk, (isOn) => this.setPower(isOn));
    if (failure) return failure;
    clearTimeout(this.closing);
    this.onEvent = onEvent;
    const wasOpen = this.isOpen;
    this.isOpen = true;
    if (wasOpen) this.setStatus(this.state.status);
    else this.reconnect();
    return () => {
      this.onEvent = undefined;
      this.updateScan();
      this.closing = setTimeout(() => {
        this.isOpen = false;
        this.reconnect();
      }, BLUETOOTH_MS.keepAlive);
    };
  };

  choose(keyboard: BluetoothKeyboard | undefined): void {
    if (keyboard?.id === this.keyboard?.id) return;
    this.keyboard = keyboard;
    this.reconnect();
  }

  /** Looks for keyboards whenever none is connected. Returns the function that stops. */
  scan(): () => void {
    this.wantsScan = true;
    this.updateScan();
    return () => {
      this.wantsScan = false;
      this.updateScan();
    };
  }

  readonly reconnect = (): void => {
    this.disconnect?.();
    this.disconnect = undefined;
    if (!this.isOpen || !this.isPowered || !this.keyboard) {
      return this.setStatus(this.isOpen && !this.isPowered ? 'off' : 'idle');
    }
    this.disconnect = keepConnected(this.radio, this.keyboard.id, {
      now: this.now,
      onStatus: (status) => this.setStatus(status),
      onMessage: (message, ageMs) => this.onEvent?.({ message, ageMs }),
    });
  };

  private setPower(isOn: boolean): void {
    if (isOn === this.isPowered) return;
    this.isPowered = isOn;
    this.reconnect();
  }

  private setStatus(status: BluetoothState['status']): void {
    if (status !== this.state.status) this.publish({ ...this.state, status });
    this.onEvent?.({ keyboards: status === 'connected' && this.keyboard ? [this.keyboard.name] : [] });
    this.updateScan();
  }

  /** A scan takes the radio's time from a connection. Android also mutes an app that starts five in 30 seconds. */
  private updateScan(): void {
    const scans = this.wantsScan && this.onEvent !== undefined && this.isPowered && this.state.status !== 'connected';
    if (scans === (this.stopScan !== undefined)) return;
    this.stopScan?.();
    this.publish({ ...this.state, found: [] });
    this.stopScan = scans ? this.radio.scan((keyboard) => this.addFound(keyboard)) : undefined;
  }

  /** A device's name may come only with its second advertisement. */
  private addFound(keyboard: BluetoothKeyboard): void {
    const { found } = this.state;
    const known = found.find(({ id }) => id === keyboard.id);
    if (known && (known.name === keyboard.name || !keyboard.name)) return;
    const all = known ? found.map((each) => (each === known ? keyboard : each)) : [...found, keyboard];
    this.publish({ ...this.state, found: all });
  }
}
