import { COMMON } from '../../constants/strings/common';
import { PLAYER } from '../../constants/strings/player';
import type { PianoLoading } from '../../hooks/player/usePianoLoading';
import { NoticeBar } from '../common/NoticeBar';

export function SoundFailure({ failed, retry, dismiss }: PianoLoading) {
  if (failed === undefined) return null;
  return (
    <NoticeBar stays onDismiss={dismiss} action={{ label: COMMON.retry, onPress: retry }}>
      {PLAYER.soundFailed}
    </NoticeBar>
  );
}
