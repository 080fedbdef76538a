import { useSyncExternalStore } from 'react';
import { useBilling } from '../../context/MembershipProvider';

export function usePurchases() {
  const { purchases } = useBilling();
  const { subscribe, getState, storeName, loadOffer, buy, restore, retryUnfinished, dismissNotice } = purchases;
  const state = useSyncExternalStore(subscribe, getState);
  return { ...state, storeName, loadOffer, buy, restore, retryUnfinished, dismissNotice };
}
