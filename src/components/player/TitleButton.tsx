import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../constants/strings/player';
import { BAR_TEXT_SCALE, SPACE, TYPE } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const ONE_LINE = TYPE.small.lineHeight * BAR_TEXT_SCALE + 2;
/** With less room, as on the smallest phone on its side in play-along, words are left to screen readers. */
const LEAST_WIDTH = 80;

interface Props {
  score: { title: string; composer: string };
  status: string | undefined;
  onFullScreen(): void;
}

/** The title over the composer or the status, which takes both lines if it needs them. A tap gives a full screen. */
export function TitleButton({ score, status, onFullScreen }: Props) {
  const [wraps, setWraps] = useState(false);
  const [isCramped, setIsCramped] = useState(false);
  const icon = <Icon name="arrow-expand" size={16} tone="muted" />;
  return (
    <View style={styles.names} onLayout={(event) => setIsCramped(event.nativeEvent.layout.width < LEAST_WIDTH)}>
      {isCramped && icon}
      <View style={[styles.title, (wraps || isCramped) && styles.hidden]}>
        <Text variant="strong" role="heading" numberOfLines={1} style={styles.shrinks}>
          {score.title}
        </Text>
        {icon}
      </View>
      <Text
        variant="small"
        tone={status ? 'accent' : 'muted'}
        numberOfLines={status ? 2 : 1}
        aria-live="polite"
        style={isCramped && styles.hidden}
        onLayout={(event) => setWraps(event.nativeEvent.layout.height > ONE_LINE)}
      >
        {status ?? score.composer}
      </Text>
      <Tappable
        aria-label={PLAYER.fullScreen}
        onPress={onFullScreen}
        style={StyleSheet.absoluteFill}
        testID="full-screen"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  hidden: { position: 'absolute', left: 0, right: 0, opacity: 0 },
  shrinks: { flexShrink: 1 },
});
