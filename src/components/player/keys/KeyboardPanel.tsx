import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZOOM_FACTOR } from '../../../constants/keyboard';
import { KEYBOARD } from '../../../constants/strings/keyboard';
import { SPACE, TOUCH } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useStrip } from '../../../hooks/player/useStrip';
import { IconButton } from '../../common/IconButton';
import { KeyboardMap } from '../../keyboard/KeyboardMap';
import { HandPicker } from '../controls/HandPicker';
import { PlayerKeys, type KeysOptions } from './PlayerKeys';

/** The keys, under a bar with the choice of hands, `children`, the map of the keyboard and its zoom. */
export function KeyboardPanel({
  hasTools,
  children,
  ...options
}: PropsWithChildren<KeysOptions & { hasTools: boolean }>) {
  const { score } = useOpenScore();
  const { strip, zoom } = useStrip(options.width);
  return (
    <>
      <View style={[styles.tools, !hasTools && styles.hidden]}>
        {score.playable && <HandPicker />}
        {children}
        {!options.guide && (
          <>
            <KeyboardMap strip={strip} />
            <IconButton
              icon="magnify-minus-outline"
              label={KEYBOARD.zoomOut}
              onPress={() => zoom(1 / ZOOM_FACTOR)}
              testID="zoom-out"
            />
            <IconButton
              icon="magnify-plus-outline"
              label={KEYBOARD.zoomIn}
              onPress={() => zoom(ZOOM_FACTOR)}
              testID="zoom-in"
            />
          </>
        )}
      </View>
      <PlayerKeys strip={strip} {...options} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { height: TOUCH, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s },
  hidden: { display: 'none' },
});
