import { Observable } from '../observable';

export type InputFailure = 'refused' | 'unavailable' | 'unsupported';
export type InputStatus = 'off' | 'opening' | 'on' | InputFailure;

/** The function that closes an open device, or why it did not open. */
export type Opened = (() => unknown) | InputFailure;

export interface OpenOptions<Event> {
  /** Whether the system's permission prompt may show. */
  mayAsk: boolean;
  onEvent(event: Event): void;
  onLost(): void;
}

export type Open<Event> = (options: OpenOptions<Event>) => Promise<Opened>;

/** Failures that trying again later does not mend. */
export const isLasting = (status: InputStatus) => status === 'refused' || status === 'unsupported';
export const isFailure = (status: InputStatus): status is InputFailure => isLasting(status) || status === 'unavailable';

/** An input device that is open exactly while somebody listens to it. */
export class Instrument<Event> extends Observable<{ status: InputStatus }> {
  protected state: { status: InputStatus } = { status: 'off' };
  private readonly receivers = new Set<(event: Event) => void>();
  private close?: () => unknown;
  private mayAsk = false;
  /** Opening and closing take time, and must not overlap. */
  private queue = Promise.resolve();

  constructor(private readonly openDevice: Open<Event>) {
    super();
  }

  /** Returns the function that stops listening. */
  listen(receiver: (event: Event) => void): () => void {
    this.receivers.add(receiver);
    this.openOrClose();
    return () => {
      this.receivers.delete(receiver);
      this.openOrClose();
    };
  }

  /** The user has chosen this input, or wants another try, so the next opening may ask for permission. */
  readonly ask = (): void => {
    this.mayAsk = true;
    this.dismiss();
    this.openOrClose();
  };

  /** A lasting failure stays in the state, to be explained, until this is called. */
  readonly dismiss = (): void => {
    if (isLasting(this.state.status)) this.publish({ status: 'off' });
  };

  protected open(options: OpenOptions<Event>): Promise<Opened> {
    return this.openDevice(options);
  }

  private openOrClose(lost = false): void {
    this.queue = this.queue.then(async () => {
      const wanted = this.receivers.size > 0;
      if (wanted && !lost) return this.close ? undefined : this.start();
      const { close } = this;
      this.close = undefined;
      if (!isLasting(this.state.status)) this.publish({ status: wanted ? 'unavailable' : 'off' });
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
      onEvent: (event) => this.receivers.forEach((receiver) => receiver(event)),
      onLost: () => this.openOrClose(true),
    }).catch((): Opened => 'unavailable');
    if (typeof opened === 'function') this.close = opened;
    this.publish({ status: typeof opened === 'function' ? 'on' : opened });
  }
}
