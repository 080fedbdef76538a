import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { EDGE_SHARE, FULL_SCREEN_HINT_MS } from '../../../constants/reading';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useDisplay } from '../../../hooks/player/useDisplay';
import { themedStyles } from '../../../hooks/themedStyles';
import { useTapOnly } from '../../../hooks/useTapOnly';
import type { Direction } from '../../../lib/reading/handTurns';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

interface Props {
  onTurn(by: Direction): void;
  /** Left out while the controls show, when only the edges answer. */
  onShowControls?(): void;
}

/** In full screen the edges turn and the middle brings the controls back. The first time, they say so for a moment. */
export function TapZones({ onTurn, onShowControls }: Props) {
  const styles = useStyles();
  const [{ knowsFullScreen }, changeDisplay] = useDisplay();
  const tapOnly = useTapOnly();
  const hints = !knowsFullScreen && onShowControls !== undefined;
  const endHint = useEffectEvent(() => changeDisplay({ knowsFullScreen: true }));
  useEffect(() => {
    if (!hints) return;
    const timer = setTimeout(() => endHint(), FULL_SCREEN_HINT_MS);
    return () => clearTimeout(timer);
  }, [hints]);

  const zones = [
    {
      testID: 'turn-back',
      label: PLAYER.previousPage,
      icon: 'chevron-left',
      share: EDGE_SHARE,
      onPress: () => onTurn(-1),
    },
    {
      testID: 'show-controls',
      label: PLAYER.showControls,
      icon: 'arrow-collapse',
      share: 1 - 2 * EDGE_SHARE,
      onPress: onShowControls,
    },
    { testID: 'turn-on', label: PLAYER.nextPage, icon: 'chevron-right', share: EDGE_SHARE, onPress: () => onTurn(1) },
  ] as const;
  return (
    <View style={[StyleSheet.absoluteFill, styles.zones]}>
      {zones
        .filter(({ onPress }) => onPress)
        .map(({ label, icon, share, onPress, testID }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            {...tapOnly(onPress)}
            testID={testID}
            style={[styles.zone, { width: `${share * 100}%` }]}
          >
            {hints && (
              <View style={styles.hint}>
                <Icon name={icon} tone="ground" />
                <Text variant="caption" tone="ground" style={styles.words}>
                  {label}
                </Text>
              </View>
            )}
          </Pressable>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  zones: { flexDirection: 'row', justifyContent: 'space-between' },
  zone: { alignItems: 'center', justifyContent: 'flex-end', padding: SPACE.xs, userSelect: 'none' },
  hint: { alignItems: 'center', padding: SPACE.s, borderRadius: RADIUS, backgroundColor: colours.ink },
  words: { textAlign: 'center' },
}));
