import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Instrument } from '../../lib/input/instrument';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export type Receiver<Event> = [receive: (event: Event) => void, end?: () => void];

/** Holds an instrument open while it is `wanted`, its screen shows and the app is in front. Each time calls `start`. */
export function useListening<Event>(
  instrument: Instrument<Event>,
  wanted: boolean,
  start: () => Receiver<Event>,
): void {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const listens = useIsFocused() && inFront && wanted;
  const begin = useEffectEvent(start);
  useEffect(() => {
    if (!listens) return;
    const [receive, end] = begin();
    const stop = instrument.listen(receive);
    return () => {
      stop();
      end?.();
    };
  }, [instrument, listens]);
}
