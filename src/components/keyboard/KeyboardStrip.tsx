import { useLayoutEffect, useRef, useSyncExternalStore, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { themedStyles } from '../../hooks/themedStyles';
import { useFingers } from '../../hooks/useFingers';
import { usePlayerState } from '../../hooks/usePlayerState';
import { KEYS, WHITE_KEYS } from '../../lib/keyboard/keys';
import type { Strip } from '../../lib/keyboard/strip';
import { KeyBed } from './KeyBed';
import { PianoKey } from './PianoKey';

const FELT = 4;

const keys = KEYS.map((key) => <PianoKey key={key.midi} shape={key} />);

export function KeyboardStrip({ strip, width, height }: { strip: Strip; width: number; height: number }) {
  const styles = useStyles();
  const fingers = useFingers();
  const playAlong = usePlayerState((state) => state.playAlong);
  const view = useSyncExternalStore(strip.subscribe, strip.getState);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const keyWidth = width / view.span;

  // The strip jumps rather than glides: a key that slides under a falling finger is a wrong note.
  const scrollToView = () => scroller.current?.scrollTo({ x: view.left * keyWidth, animated: false });
  useLayoutEffect(() => {
    if (!view.scrolledByUser) scrollToView();
  });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={KEYBOARD.keyboard}
      scrollEnabled={!playAlong}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={(event) =>
        strip.scrolledTo((event.nativeEvent.contentOffset.x / event.nativeEvent.contentSize.width) * WHITE_KEYS)
      }
      onContentSizeChange={scrollToView}
      style={[styles.strip, { height }]}
      testID="keyboard"
    >
      <KeyBed fingers={fingers} left={view.left} size={{ width: keyWidth * WHITE_KEYS, height: height - FELT }}>
        {keys}
      </KeyBed>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexGrow: 0, borderTopWidth: FELT, borderTopColor: colours.felt },
}));
