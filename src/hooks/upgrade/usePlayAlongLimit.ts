import { useEffect, useSyncExternalStore } from 'react';
import { useBilling, useMembership, useUpgradeSheet } from '../../context/MembershipProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { traitsOf } from '../../lib/playback/modes';
import { useStartRule } from '../player/useStartRule';

/** Undefined where there is nothing to count: for a member, and for a piece that has today's session. */
export function useSessionsLeftFor(scoreId: string): number | undefined {
  const { allowance } = useBilling();
  const { isVip } = useMembership();
  return useSyncExternalStore(allowance.subscribe, () => (isVip ? undefined : allowance.remainingFor(scoreId)));
}

export const useSessionsLeft = () => useSessionsLeftFor(useOpenScore().score.id);

/**
 * Makes every mode that takes notes use one of the day's free sessions. If there is none it calls `onRefused`, or
 * else opens the Upgrade sheet.
 */
export function usePlayAlongLimit(onRefused?: () => void): void {
  const { allowance } = useBilling();
  const { isVip } = useMembership();
  const { open } = useUpgradeSheet();
  const { id } = useOpenScore().score;

  useEffect(() => {
    if (!isVip) void allowance.refresh();
  }, [allowance, isVip]);

  useStartRule(({ mode }) => {
    if (!traitsOf(mode).takesNotes || isVip || allowance.has(id)) return true;
    return allowance.claim(id).then((granted) => {
      if (!granted) (onRefused ?? (() => open('playAlong')))();
      return granted;
    });
  });
}
