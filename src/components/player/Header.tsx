import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { PLAYER } from '../../constants/strings/player';
import { SPACE } from '../../constants/theme';
import { useSession } from '../../context/PlayerProvider';
import { useSessionsLeft } from '../../hooks/upgrade/usePlayAlongLimit';
import { usePlayerState } from '../../hooks/usePlayerState';
import type { Reader } from '../../lib/reading/reader';
import { BackButton } from '../common/BackButton';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { LiveTally } from './LiveTally';
import { OptionsSheet } from './options/OptionsSheet';

interface Props extends PropsWithChildren {
  reader: Reader;
  /** From 0 to 1, while the user waits for the piano's sound. */
  soundProgress: number | undefined;
  onFullScreen(): void;
}

/** The composer, or what the player is doing when there is something to say. */
function Status({ soundProgress }: Pick<Props, 'soundProgress'>) {
  const { score } = useSession();
  const sessionsLeft = useSessionsLeft();
  const status = usePlayerState(({ countingIn, playAlong, loop, hands, handRests }) => {
    const labelOf = (number: number) => score.measures[number - 1]?.label ?? '';
    if (soundProgress !== undefined) return PLAYER.loadingSound(Math.round(soundProgress * 100));
    if (countingIn) return PLAY_ALONG.countIn;
    if (handRests && score.playable) return PLAY_ALONG.handRests(hands, loop !== undefined);
    if (loop) return PLAYER.looping(labelOf(loop.from), labelOf(loop.to));
    if (playAlong) return sessionsLeft === undefined ? PLAY_ALONG.playLitKeys : MEMBERSHIP.sessionsLeft(sessionsLeft);
    return score.isPreview ? PLAYER.preview(score.measures.length) : undefined;
  });
  return (
    <Text variant="small" tone={status ? 'accent' : 'muted'} numberOfLines={1} aria-live="polite">
      {status ?? score.composer}
    </Text>
  );
}

export function Header({ reader, soundProgress, onFullScreen, children }: Props) {
  const { score } = useSession();
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.names}>
        <View style={styles.title}>
          <Text variant="strong" role="heading" numberOfLines={1} style={styles.shrinks}>
            {score.title}
          </Text>
          <Icon name="arrow-expand" size={16} tone="muted" />
        </View>
        <Status soundProgress={soundProgress} />
        <Tappable
          aria-label={PLAYER.fullScreen}
          onPress={onFullScreen}
          style={StyleSheet.absoluteFill}
          testID="full-screen"
        />
      </View>
      <LiveTally />
      {children}
      <IconButton
        icon="tune-variant"
        label={PLAYER.options}
        onPress={() => setShowsOptions(true)}
        testID="player-options"
      />
      {showsOptions && <OptionsSheet reader={reader} onClose={() => setShowsOptions(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  names: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  shrinks: { flexShrink: 1 },
});
