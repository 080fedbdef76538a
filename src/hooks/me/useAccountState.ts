import { useSyncExternalStore } from 'react';
import { useAccountModel } from '../../context/AccountProvider';
import type { AccountState } from '../../lib/account/account';

export function useAccountState<T>(select: (state: AccountState) => T): T {
  const { subscribe, getState } = useAccountModel();
  return useSyncExternalStore(subscribe, () => select(getState()));
}
