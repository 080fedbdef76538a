import { useLayoutEffect, useSyncExternalStore } from 'react';
import { Observable } from '../lib/observable';

class OpenSheets extends Observable<number> {
  protected state = 0;

  /** Returns the way to close it. */
  open(): () => void {
    this.publish(this.state + 1);
    return () => this.publish(this.state - 1);
  }
}

const sheets = new OpenSheets();

export function useIsSheetOpen(): boolean {
  return useSyncExternalStore(sheets.subscribe, () => sheets.getState() > 0);
}

/** Counts the caller as an open sheet. One that `waits` is not counted, and shows only while no other is open. */
export function useSheetTurn(waits: boolean): boolean {
  const isAnyOpen = useIsSheetOpen();
  useLayoutEffect(() => (waits ? undefined : sheets.open()), [waits]);
  return !waits || !isAnyOpen;
}
