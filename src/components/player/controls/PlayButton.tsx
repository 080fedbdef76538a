import { ActivityIndicator } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useTheme } from '../../../context/ThemeProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { Icon } from '../../common/Icon';
import { Tappable } from '../../common/Tappable';

interface Props {
  playing: boolean;
  loading: boolean;
  onPress(): void;
  testID: string;
}

export function RoundPlayButton({ playing, loading, ...props }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Tappable
      once
      aria-label={playing || loading ? PLAYER.pause : PLAYER.play}
      aria-busy={loading}
      style={styles.button}
      {...props}
    >
      {loading ? (
        <ActivityIndicator color={colours.onAccent} />
      ) : (
        <Icon name={playing ? 'pause' : 'play'} size={30} tone="onAccent" />
      )}
    </Tappable>
  );
}

export function PlayButton() {
  const playing = usePlayerState((state) => state.playing);
  const loading = usePlayerState((state) => state.starting);
  const { player } = useOpenScore();
  const toggle = () => (playing || loading ? player.pause() : player.play());
  return <RoundPlayButton playing={playing} loading={loading} onPress={toggle} testID="play-pause" />;
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: 52,
    flexShrink: 1,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
  },
}));
