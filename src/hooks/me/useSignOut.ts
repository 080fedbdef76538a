import { useState } from 'react';
import { SIGN_OUT_WAIT_MS } from '../../constants/account';
import { useAccount } from '../../context/AccountProvider';
import { useLibrary, useSync } from '../../context/LibraryProvider';

/** Tries to send what is waiting, and signs out at once only if nothing is left. */
export function useSignOut() {
  const { signOut } = useAccount();
  const library = useLibrary();
  const sync = useSync();
  const [step, setStep] = useState<'sending' | 'asking'>();

  async function start() {
    if (library.waiting() > 0) {
      setStep('sending');
      await Promise.race([sync.now(), new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS))]);
    }
    if (library.waiting() > 0) setStep('asking');
    else await signOut();
  }

  return { step, start, cancel: () => setStep(undefined) };
}
