import { useKeyEventListener } from 'expo-key-event';

/**
 * `handle` gets a key's name and says whether it used it. The module hears keys only while its hidden view has the
 * focus, which a sheet or a text field takes. Switch it off for that time, and it takes the focus back afterwards.
 */
export function useHardwareKeys(isOn: boolean, handle: (key: string, isRepeat: boolean) => boolean): void {
  useKeyEventListener(
    ({ key, repeat = false, altKey, ctrlKey, metaKey }) => {
      if (isOn && !altKey && !ctrlKey && !metaKey) handle(key, repeat);
    },
    { listenOnMount: isOn, captureModifiers: true },
  );
}
