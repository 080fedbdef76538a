import { Snackbar } from 'react-native-paper';
import { COMMON } from '../../constants/strings/common';
import { PLAYER } from '../../constants/strings/player';
import type { PianoLoading } from '../../hooks/player/usePianoLoading';

export function SoundFailure({ failed, retry, dismiss }: PianoLoading) {
  return (
    <Snackbar
      visible={failed !== undefined}
      duration={Infinity}
      onDismiss={() => undefined}
      onIconPress={dismiss}
      iconAccessibilityLabel={PLAYER.dismiss}
      action={{ label: COMMON.retry, onPress: retry }}
    >
      {PLAYER.soundFailed}
    </Snackbar>
  );
}
