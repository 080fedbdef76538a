import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { ORIGINAL_ZOOM } from '../../constants/pictures';
import { EDGE_SHARE } from '../../constants/reading';
import { PICTURES } from '../../constants/strings/pictures';
import { useTapOnly } from '../../hooks/useTapOnly';
import { clamp } from '../../lib/numbers';
import type { Size } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';
import type { SourcePage } from '../../lib/score/pictureSchema';
import { PageImage } from '../common/PageImage';
import { PageStatus } from '../common/PageStatus';
import { TapZones } from '../player/score/TapZones';

/** In points: a swipe this long turns the page, unless it is enlarged. */
const TURN_DISTANCE = 48;

interface Props {
  page: SourcePage;
  size: Size;
  onTurn(by: Direction): void;
}

/** A page as it is in the user's file, in its own colours. A pinch or a tap enlarges it, and a drag then moves it. */
export function OriginalPage({ page, size, onTurn }: Props) {
  const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0 });
  const tapOnly = useTapOnly();
  const fit = Math.min(size.width / page.width, size.height / page.height);
  const drawn = { width: page.width * fit, height: page.height * fit };

  function change(factor: number, dx = 0, dy = 0) {
    setView((old) => {
      const next = clamp(old.scale * factor, 1, ORIGINAL_ZOOM.max);
      const within = (shift: number, side: keyof Size) => {
        const most = Math.max(0, (drawn[side] * next - size[side]) / 2);
        return clamp((shift * next) / old.scale, -most, most);
      };
      return { scale: next, x: within(old.x + dx, 'width'), y: within(old.y + dy, 'height') };
    });
  }
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => change(1, changeX, changeY),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && scale === 1 && Math.abs(translationX) >= TURN_DISTANCE) onTurn(translationX < 0 ? 1 : -1);
    },
  });
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => change(scaleChange) });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View collapsable={false} style={styles.frame} testID="original-page">
        <PageImage
          path={page.url}
          tintColor={undefined}
          accessibilityLabel={PICTURES.originalPage(page.sourcePage)}
          style={[drawn, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        />
        {scale === 1 && <TapZones onTurn={onTurn} />}
        <Pressable
          role="button"
          aria-label={PICTURES.zoom}
          {...tapOnly(() => change(scale > 1 ? 0 : ORIGINAL_ZOOM.tap))}
          style={[StyleSheet.absoluteFill, scale === 1 && styles.middle]}
        />
        <PageStatus path={page.url} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  middle: { left: `${EDGE_SHARE * 100}%`, right: `${EDGE_SHARE * 100}%` },
});
