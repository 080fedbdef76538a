import { useEffect, useEffectEvent } from 'react';
import type * as native from './useHardwareKeys';

export const useHardwareKeys: typeof native.useHardwareKeys = (isOn, handle) => {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isTaken = event.defaultPrevented || event.target instanceof HTMLInputElement;
    if (!isOn || isTaken || event.altKey || event.ctrlKey || event.metaKey) return;
    if (handle(event.key, event.repeat)) event.preventDefault();
  });
  useEffect(() => {
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);
};
