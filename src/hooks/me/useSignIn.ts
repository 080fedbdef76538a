import { useState, useSyncExternalStore } from 'react';
import { ACCOUNT } from '../../constants/strings/account';
import { useAccountModel } from '../../context/AccountProvider';
import { codeSchema, emailSchema } from '../../lib/account/schema';
import type { ApiError } from '../../lib/api/client';

/** The server's own words name the cause, and how long to wait. */
export const messageOf = ({ detail }: ApiError) => detail?.message ?? ACCOUNT.noAnswer;

/** The two steps of signing in. `sent` is set once the first is done. */
export function useSignIn() {
  const account = useAccountModel();
  const sent = useSyncExternalStore(account.subscribe, () => account.getState().sentCode);
  const [email, setEmail] = useState(sent?.address ?? '');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function attempt(call: () => Promise<ApiError | undefined>) {
    if (busy) return;
    setBusy(true);
    setError(undefined);
    const failure = await call();
    setError(failure && messageOf(failure));
    setBusy(false);
  }

  function sendCode() {
    const address = emailSchema.safeParse(email).data;
    if (!address) return setError(ACCOUNT.badEmail);
    setCode('');
    void attempt(() => account.sendCode(address));
  }

  function signIn() {
    const digits = codeSchema.safeParse(code).data;
    if (!sent || !digits) return setError(ACCOUNT.badCode);
    void attempt(() => account.signIn(sent.address, digits));
  }

  function changeAddress() {
    account.changeAddress();
    setError(undefined);
  }

  return { email, setEmail, code, setCode, sent, error, busy, sendCode, signIn, changeAddress };
}
