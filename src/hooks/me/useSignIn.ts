import { useState } from 'react';
import { CODE_DIGITS, LONG_CODE_DIGITS } from '../../constants/account';
import { ACCOUNT } from '../../constants/strings/account';
import { useAccountModel } from '../../context/AccountProvider';
import { codeSchema, emailSchema } from '../../lib/account/schema';
import type { ApiError } from '../../lib/api/client';
import { useAccountState } from './useAccountState';

/** The server's own words name the cause, and how long to wait. */
export const messageOf = ({ detail }: ApiError) => detail?.message ?? ACCOUNT.noAnswer;

/** The two steps of signing in. `sent` is set once the first is done. */
export function useSignIn() {
  const account = useAccountModel();
  const sent = useAccountState((state) => state.sentCode);
  const digits = sent?.isLong ? LONG_CODE_DIGITS : CODE_DIGITS;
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
    if (!address) return setError(/\s/.test(email.trim()) ? ACCOUNT.spaceInEmail : ACCOUNT.badEmail);
    setCode('');
    void attempt(() => account.sendCode(address));
  }

  function signIn() {
    const entered = codeSchema.safeParse(code).data;
    if (!sent || !entered) return setError(ACCOUNT.badCode(digits));
    void attempt(() => account.signIn(sent.address, entered));
  }

  function changeAddress() {
    account.changeAddress();
    setError(undefined);
  }

  return { email, setEmail, code, setCode, sent, digits, error, busy, sendCode, signIn, changeAddress };
}
