import type * as native from './hardwareKeys';

/** `handle` gets a key's name and says whether it used it. */
export const onHardwareKey: typeof native.onHardwareKey = (handle) => {
  const listener = (event: KeyboardEvent) => {
    if (event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.target instanceof HTMLInputElement) return;
    if (handle(event.key)) event.preventDefault();
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
};
