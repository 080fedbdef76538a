import { MEMBERSHIP } from '../../constants/strings/membership';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { PLAYER } from '../../constants/strings/player';
import { useOpenScore } from '../../context/PlayerProvider';
import { useSessionsLeft } from '../upgrade/usePlayAlongLimit';
import { usePlayerState } from './usePlayerState';

/** What the player is doing, when there is something to say. */
export function useStatus(soundProgress: number | undefined): string | undefined {
  const { score } = useOpenScore();
  const sessionsLeft = useSessionsLeft();
  return usePlayerState(({ countingIn, playAlong, loop, hands, handRests }) => {
    const labelOf = (number: number) => score.measures[number - 1]?.label ?? '';
    if (soundProgress !== undefined) return PLAYER.loadingSound(Math.round(soundProgress * 100));
    if (countingIn) return PLAY_ALONG.countIn;
    if (handRests && score.playable) return PLAY_ALONG.handRests(hands, loop !== undefined);
    if (loop) return PLAYER.looping(labelOf(loop.from), labelOf(loop.to));
    if (playAlong) return sessionsLeft === undefined ? PLAY_ALONG.playLitKeys : MEMBERSHIP.sessionsLeft(sessionsLeft);
    return score.isPreview ? PLAYER.preview(score.measures.length) : undefined;
  });
}
