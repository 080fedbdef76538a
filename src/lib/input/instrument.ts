import { Observable } from '../observable';

export type InputFailure = 'refused' | 'unavailable' | 'unsupported';

export interface InstrumentState {
  status: 'off' | 'opening' | 'on' | InputFailure;
  /** Of the MIDI keyboards that are plugged in. */
  names?: readonly string[];
}

/** An open device, as the way to close it, or why there is none. */
export type Opened = (() => unknown) | InputFailure;

export interface Opener<Event> {
  /** Whether the system's permission prompt may show. */
  mayAsk: boolean;
  onEvent(event: Event): void;
  onLost(): void;
}

export type Open<Event> = (to: Opener<Event>) => Promise<Opened>;

export const isFailure = (status: InstrumentState['status']): status is InputFailure =>
  status !== 'off' && status !== 'opening' && status !== 'on';

/** An input device that is open exactly while somebody listens to it. */
export class Instrument<Event> extends Observable<InstrumentState> {
  protected state: InstrumentState = { status: 'off' };
  private readonly receivers = new Set<(event: Event) => void>();
  private close?: () => unknown;
  private mayAsk = false;
  /** Opening and closing take time, and must not overlap. */
  private queue = Promise.resolve();

  constructor(private readonly openDevice: Open<Event>) {
    super();
  }

  /** Returns the way to stop. */
  listen(receiver: (event: Event) => void): () => void {
    this.receivers.add(receiver);
    this.settle();
    return () => {
      this.receivers.delete(receiver);
      this.settle();
    };
  }

  /** The user has chosen this input, or wants another try, so the next opening may ask for permission. */
  readonly ask = (): void => {
    this.mayAsk = true;
    this.settle();
  };

  protected open(to: Opener<Event>): Promise<Opened> {
    return this.openDevice(to);
  }

  protected receive(event: Event): void {
    for (const receiver of this.receivers) receiver(event);
  }

  private settle(lost = false): void {
    this.queue = this.queue.then(async () => {
      const wanted = this.receivers.size > 0;
      if (wanted && !lost) return this.close ? undefined : this.start();
      const { close } = this;
      this.close = undefined;
      this.publish({ status: wanted ? 'unavailable' : 'off' });
      await Promise.resolve().then(close).catch(console.warn);
    });
  }

  private async start(): Promise<void> {
    const { mayAsk } = this;
    if (isFailure(this.state.status) && !mayAsk) return;
    this.mayAsk = false;
    this.publish({ status: 'opening' });
    const opened = await this.open({
      mayAsk,
      onEvent: (event) => this.receive(event),
      onLost: () => this.settle(true),
    }).catch((): Opened => 'unavailable');
    if (typeof opened === 'function') this.close = opened;
    this.publish({ ...this.state, status: typeof opened === 'function' ? 'on' : opened });
  }
}
