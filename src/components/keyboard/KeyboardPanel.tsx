import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZOOM_FACTOR } from '../../constants/piano';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { SPACE } from '../../constants/theme';
import { useSession } from '../../context/PlayerProvider';
import { useStrip } from '../../hooks/useStrip';
import { BAR_HEIGHT } from '../../lib/playerLayout';
import { IconButton } from '../common/IconButton';
import { HandPicker } from '../player/controls/HandPicker';
import { KeyboardMap } from './KeyboardMap';
import { KeyboardStrip } from './KeyboardStrip';

/** The keys, under a bar with the choice of hands, `children`, the map of the keyboard and its zoom. */
export function KeyboardPanel({
  width,
  keysHeight,
  children,
}: PropsWithChildren<{ width: number; keysHeight: number }>) {
  const { score } = useSession();
  const strip = useStrip(width);
  return (
    <>
      <View style={styles.tools}>
        {score.playable && <HandPicker />}
        {children}
        <KeyboardMap strip={strip} />
        <IconButton
          icon="magnify-minus-outline"
          label={KEYBOARD.zoomOut}
          onPress={() => strip.zoom(1 / ZOOM_FACTOR)}
          testID="zoom-out"
        />
        <IconButton
          icon="magnify-plus-outline"
          label={KEYBOARD.zoomIn}
          onPress={() => strip.zoom(ZOOM_FACTOR)}
          testID="zoom-in"
        />
      </View>
      <KeyboardStrip strip={strip} width={width} height={keysHeight} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { height: BAR_HEIGHT.keyboardTools, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s },
});
