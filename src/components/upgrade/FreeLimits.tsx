import { useUpgradeSheet } from '../../context/MembershipProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { usePlayerEvent } from '../../hooks/player/usePlayerEvent';
import { usePlayAlongLimit } from '../../hooks/upgrade/usePlayAlongLimit';

/** Mounted in a player, it holds play-along to the day's free sessions and offers VIP at the end of a preview. */
export function FreeLimits() {
  const { score, player } = useOpenScore();
  const { open } = useUpgradeSheet();
  usePlayAlongLimit();
  // The passages of a lesson end too, and the lesson makes its own offer.
  usePlayerEvent('end', () => score.isPreview && !player.getState().passage && open('score'));
  return null;
}
