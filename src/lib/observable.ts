/** A value that views can watch, in the shape that React's `useSyncExternalStore` takes. */
export abstract class Observable<T> {
  protected abstract state: T;
  private readonly listeners = new Set<() => void>();

  readonly getState = (): T => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected publish(state: T): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
