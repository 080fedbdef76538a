import { createContext, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { removeSharedFiles } from '../lib/adapters/shareFile';
import { takeStorage } from '../lib/adapters/takeStorage';
import { TakeStore } from '../lib/takes/takeStore';
import { useAccount } from './AccountProvider';
import { useRequired } from './required';
import { useUserScoresModel } from './UserScoresProvider';

const TakesContext = createContext<TakeStore | undefined>(undefined);

/** The takes of whoever is signed in, or the guest's. */
export function TakesProvider({ children }: PropsWithChildren) {
  const { user, formerUserId, onDeleted } = useAccount();
  const ownScores = useUserScoresModel();
  const userId = user?.id;
  const [store] = useState(() => new TakeStore({ storage: takeStorage, removeSharedFiles }));
  // A hand-over that fails is made at the next launch.
  useLayoutEffect(() => void store.setUser(userId, formerUserId).catch(console.warn), [store, userId, formerUserId]);
  useEffect(() => onDeleted((deletedId) => store.erase(deletedId)), [onDeleted, store]);
  useEffect(
    () => ownScores?.events.on('deleted', (scoreId) => void store.eraseScore(scoreId).catch(console.warn)),
    [ownScores, store],
  );
  return <TakesContext value={store}>{children}</TakesContext>;
}

export const useTakeStore = (): TakeStore => useRequired(TakesContext);
