/** Named events. `Events` maps each name to what it carries. */
export class Emitter<Events> {
  private readonly listeners: { [Name in keyof Events]?: Set<(event: Events[Name]) => void> } = {};

  /** Returns the way to stop listening. */
  readonly on = <Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void): (() => void) => {
    const listeners = (this.listeners[name] ??= new Set());
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  emit<Name extends keyof Events>(name: Name, event: Events[Name]): void {
    for (const listener of [...(this.listeners[name] ?? [])]) listener(event);
  }
}
