import { useState } from 'react';
import { ACCOUNT } from '../../constants/strings/account';
import { useAccount } from '../../context/AccountProvider';
import { codeSchema, emailSchema, type Delivery } from '../../lib/account/schema';
import type { ApiError } from '../../lib/api/client';

interface SentCode {
  address: string;
  delivery: Delivery;
  replacesAnother: boolean;
}

/** The server's own words name the cause, and how long to wait. */
export const messageOf = ({ detail }: ApiError) => detail?.message ?? ACCOUNT.noAnswer;

/** The two steps of signing in. `sent` is set once the first is done. */
export function useSignIn() {
  const account = useAccount();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<SentCode>();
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
    void attempt(async () => {
      const result = await account.sendCode(address);
      if ('error' in result) return result;
      setCode('');
      setSent({ address, delivery: result.data.delivery, replacesAnother: !!sent });
    });
  }

  function signIn() {
    const digits = codeSchema.safeParse(code).data;
    if (!sent || !digits) return setError(ACCOUNT.badCode);
    void attempt(() => account.signIn(sent.address, digits));
  }

  function changeAddress() {
    setSent(undefined);
    setError(undefined);
  }

  return { email, setEmail, code, setCode, sent, error, busy, sendCode, signIn, changeAddress };
}
