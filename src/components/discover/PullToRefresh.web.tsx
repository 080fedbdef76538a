import { useRef, useState } from 'react';
import { ScrollView, type GestureResponderEvent } from 'react-native';
import { Spinner } from '../common/Spinner';
import type { PullToRefreshProps } from './PullToRefresh';

const PULL_DISTANCE = 80;

const heightOf = (event: GestureResponderEvent) => event.nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl does nothing, so this reads the pull itself. */
export function PullToRefresh({ children, refreshing, onRefresh }: PullToRefreshProps) {
  const atTop = useRef(true);
  const startY = useRef(Infinity);
  const [pulled, setPulled] = useState(false);

  return (
    <ScrollView
      scrollEventThrottle={100}
      onScroll={(event) => (atTop.current = event.nativeEvent.contentOffset.y <= 0)}
      onTouchStart={(event) => (startY.current = atTop.current ? heightOf(event) : Infinity)}
      onTouchMove={(event) => setPulled(heightOf(event) - startY.current > PULL_DISTANCE)}
      onTouchEnd={() => {
        if (pulled) onRefresh();
        setPulled(false);
      }}
    >
      {(pulled || refreshing) && <Spinner />}
      {children}
    </ScrollView>
  );
}
