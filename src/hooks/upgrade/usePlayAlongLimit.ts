import { useRoute } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountProvider';
import { useBilling, useMembership, useUpgradeSheet } from '../../context/MembershipProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { useOnline } from '../../context/ConnectivityProvider';
import { traitsOf } from '../../lib/playback/modes';
import { useStartRule } from '../player/useStartRule';

/** A session is one visit to one piece. Navigation gives each visit a key that ends in 21 random characters. */
const useSessionId = () => `${useRoute().key.slice(-21)}-${useOpenScore().score.id}`;

/** Undefined where there is nothing to count: for a member, and once this visit has its session. */
export function useSessionsLeft(): number | undefined {
  const { allowance } = useBilling();
  const { isVip } = useMembership();
  const id = useSessionId();
  return useSyncExternalStore(allowance.subscribe, () =>
    isVip || allowance.has(id) ? undefined : allowance.remaining(),
  );
}

/** Makes play-along use one of the day's free sessions, and opens the Upgrade sheet when there is none. */
export function usePlayAlongLimit(): void {
  const { allowance } = useBilling();
  const { token } = useAccount();
  const { isVip } = useMembership();
  const { open } = useUpgradeSheet();
  const online = useOnline();
  const id = useSessionId();

  useEffect(() => {
    if (!isVip) void allowance.refresh();
  }, [allowance, isVip, token, online]);

  useStartRule(({ mode }) => {
    if (!traitsOf(mode).takesNotes || isVip || allowance.has(id)) return true;
    return allowance.claim(id).then((granted) => {
      if (!granted) open('playAlong');
      return granted;
    });
  });
}
