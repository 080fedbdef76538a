import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountProvider';
import { useUploadsModel, useUserScoresModel } from '../../context/UserScoresProvider';
import { userList, userScoreOf } from '../../lib/cache/state';
import type { UserScore } from '../../lib/userScores/schema';
import type { UserScoresState } from '../../lib/userScores/userScores';
import { useCachedList, useCachedScore } from '../catalogue/useSummaries';

const GUEST: UserScoresState = {};
const guest = { subscribe: () => () => undefined, getState: () => GUEST };

/** The user's own scores as they were last listed, newest first. */
export function useUserScores(): UserScore[] {
  const summaries = useCachedList(userList('own', useAccount().user?.id));
  return useMemo(() => summaries?.flatMap((summary) => userScoreOf({ summary }) ?? []) ?? [], [summaries]);
}

export const useUserScore = (id: string): UserScore | undefined => userScoreOf(useCachedScore(id));

export function useUserScoresState(): UserScoresState {
  const { subscribe, getState } = useUserScoresModel() ?? guest;
  return useSyncExternalStore(subscribe, getState);
}

export function useUploads() {
  const { subscribe, getState } = useUploadsModel();
  return useSyncExternalStore(subscribe, getState);
}

/** Asks what other devices have changed, whenever the screen comes into view. */
export function useFreshUserScores(enabled = true): void {
  const scores = useUserScoresModel();
  useFocusEffect(useCallback(() => void (enabled && scores?.refresh()), [scores, enabled]));
}
