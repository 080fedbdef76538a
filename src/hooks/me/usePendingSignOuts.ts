import { useEffect } from 'react';
import { useAccount, useAccountModel } from '../../context/AccountProvider';
import { useOnline } from '../../context/ConnectivityProvider';

/** Finishes sign-outs and deletions. Use it below every provider that erases a deleted account's data. */
export function usePendingSignOuts(): void {
  const { finishPending } = useAccountModel();
  const { token } = useAccount();
  const online = useOnline();
  useEffect(() => void finishPending(), [finishPending, token, online]);
}
