import { View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useHasRealPiano } from '../../../hooks/input/useInputStatus';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { themedStyles } from '../../../hooks/themedStyles';
import type { ModeName } from '../../../lib/playback/modes';
import { SessionsLeftBadge } from '../../upgrade/SessionsLeftBadge';
import { Toggle } from './Toggle';

/** Play along, which beside a real piano shares its place with Follow me. With neither on, the app plays. */
export function ModePicker() {
  const styles = useStyles();
  const { player } = useOpenScore();
  const mode = usePlayerState((state) => state.mode);
  const isLesson = usePlayerState((state) => state.passage !== undefined);
  const offersFollow = (useHasRealPiano() && !isLesson) || mode === 'follow';
  const switchFor = (name: ModeName) => ({
    on: mode === name,
    onPress: () => player.setMode(mode === name ? 'listen' : name),
  });
  return (
    <View style={[styles.modes, offersFollow && styles.shared]}>
      <Toggle
        icon="gesture-tap"
        label={PLAYER.playAlong}
        caption={offersFollow ? PLAYER.playAlongShort : undefined}
        testID="play-along"
        {...switchFor('playAlong')}
      >
        {!offersFollow && <SessionsLeftBadge />}
      </Toggle>
      {offersFollow && (
        <Toggle
          icon="book-open-page-variant-outline"
          label={PLAYER.follow}
          caption={PLAYER.followShort}
          testID="follow"
          {...switchFor('follow')}
        >
          <SessionsLeftBadge />
        </Toggle>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  modes: { flexDirection: 'row', flexShrink: 1 },
  shared: { flexShrink: 0, borderRadius: RADIUS, backgroundColor: colours.surface },
}));
