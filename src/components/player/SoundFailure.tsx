import { Snackbar } from 'react-native-paper';
import { COMMON } from '../../constants/strings/common';
import { PLAYER } from '../../constants/strings/player';
import type { PlayPause } from '../../hooks/player/usePlayPause';

export function SoundFailure({ status, toggle, dismissFailure }: PlayPause) {
  return (
    <Snackbar
      visible={status === 'failed'}
      onDismiss={dismissFailure}
      action={{ label: COMMON.retry, onPress: toggle }}
    >
      {PLAYER.soundFailed}
    </Snackbar>
  );
}
