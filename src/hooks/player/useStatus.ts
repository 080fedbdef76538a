import { MEMBERSHIP } from '../../constants/strings/membership';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { PLAYER } from '../../constants/strings/player';
import { useOpenScore } from '../../context/PlayerProvider';
import { joinRuns } from '../../lib/timeline/passes';
import { measuresOn } from '../../lib/timeline/timeline';
import { useSessionsLeft } from '../upgrade/usePlayAlongLimit';
import { useMeasureNames } from './useMeasureNames';
import { usePlayerState } from './usePlayerState';

/** What the player is doing, when there is something to say. */
export function useStatus(soundProgress: number | undefined): string | undefined {
  const { score } = useOpenScore();
  const sessionsLeft = useSessionsLeft();
  const named = useMeasureNames();
  return usePlayerState(({ countingIn, isChordSpread, waitsForKeys, timeline, loop, hands, handRests }) => {
    if (soundProgress !== undefined) return PLAYER.loadingSound(Math.round(soundProgress * 100));
    if (isChordSpread) return PLAY_ALONG.playTogether;
    if (countingIn) return PLAY_ALONG.countIn;
    if (handRests && score.playable) return PLAY_ALONG.handRests(hands, loop !== undefined);
    if (loop) return PLAYER.looping(named(joinRuns(measuresOn(timeline))));
    if (waitsForKeys)
      return sessionsLeft === undefined ? PLAY_ALONG.playLitKeys : MEMBERSHIP.sessionsLeft(sessionsLeft);
    return score.isPreview ? PLAYER.preview(score.measures.length) : undefined;
  });
}
