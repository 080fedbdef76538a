import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Account } from '../lib/account/account';
import { secretStorage } from '../lib/adapters/secretStorage';
import { useApi } from './ApiProvider';
import { useRequired } from './required';

const AccountContext = createContext<Account | undefined>(undefined);

/** Shows its children once it is known who is signed in. */
export function AccountProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const [account] = useState(() => new Account(api, secretStorage));
  const isLoaded = useSyncExternalStore(account.subscribe, () => account.getState().isLoaded);
  useEffect(() => account.start(), [account]);
  return <AccountContext value={account}>{isLoaded && children}</AccountContext>;
}

export const useAccountModel = (): Account => useRequired(AccountContext);

/** A guest has no `user` and no `token`. */
export function useAccount() {
  const { subscribe, getState, signOut, signOutEverywhere, deleteAccount, onDeleted } = useAccountModel();
  const user = useSyncExternalStore(subscribe, () => getState().login?.user);
  const token = useSyncExternalStore(subscribe, () => getState().login?.token);
  const formerUserId = useSyncExternalStore(subscribe, () => getState().login?.formerUserId);
  return { user, token, formerUserId, signOut, signOutEverywhere, deleteAccount, onDeleted };
}
