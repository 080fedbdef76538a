import { AppState } from 'react-native';

/** Calls `listener` each time the app comes back to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
