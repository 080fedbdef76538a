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
  return usePlayerState((state) => {
    const {
      countingIn,
      takesNotes,
      waitsForKeys,
      follows,
      playing,
      certainty,
      timeline,
      loop,
      passage,
      hands,
      handRests,
    } = state;
    if (soundProgress !== undefined) return PLAYER.loadingSound(Math.round(soundProgress * 100));
    if (countingIn) return PLAY_ALONG.countIn;
    if (certainty === 'lost') return PLAY_ALONG.lost;
    if (handRests && score.playable) return PLAY_ALONG.handRests(hands, loop !== undefined);
    if (loop) return PLAYER.looping(named(joinRuns(measuresOn(timeline))));
    // A lesson's passage says what is left before its first step with keys uses a session.
    if (sessionsLeft !== undefined && (takesNotes || passage)) return MEMBERSHIP.sessionsLeft(sessionsLeft);
    if (waitsForKeys) return PLAY_ALONG.playLitKeys;
    if (follows) return playing ? PLAY_ALONG.following : PLAY_ALONG.startAnywhere;
    return score.isPreview ? PLAYER.preview(score.measures.length) : undefined;
  });
}
