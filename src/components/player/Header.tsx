import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { PLAYER } from '../../constants/strings/player';
import { SPACE } from '../../constants/theme';
import { useSession } from '../../context/PlayerProvider';
import { usePlayerState } from '../../hooks/usePlayerState';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { OptionsSheet } from './controls/OptionsSheet';
import { LiveTally } from './LiveTally';

/** The composer, or what the player is doing when there is something to say. */
function Status() {
  const { score } = useSession();
  const status = usePlayerState(({ countingIn, playAlong, loop }) => {
    const labelOf = (number: number) => score.measures[number - 1]?.label ?? '';
    if (countingIn) return PLAY_ALONG.countIn;
    if (loop) return PLAYER.looping(labelOf(loop.from), labelOf(loop.to));
    return playAlong ? PLAY_ALONG.playLitKeys : undefined;
  });
  return (
    <Text variant="small" tone={status ? 'accent' : 'muted'} numberOfLines={1} aria-live="polite">
      {status ?? score.composer}
    </Text>
  );
}

export function Header({ children }: PropsWithChildren) {
  const { score } = useSession();
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.names}>
        <Text variant="strong" role="heading" numberOfLines={1}>
          {score.title}
        </Text>
        <Status />
      </View>
      <LiveTally />
      {children}
      {score.playable && (
        <IconButton
          icon="tune-variant"
          label={PLAYER.options}
          onPress={() => setShowsOptions(true)}
          testID="player-options"
        />
      )}
      {showsOptions && <OptionsSheet onClose={() => setShowsOptions(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  names: { flex: 1 },
});
