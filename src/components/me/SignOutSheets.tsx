import { SIGN_OUT, SIGN_OUT_EVERYWHERE } from '../../constants/strings/account';
import { useAccount } from '../../context/AccountProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { Text } from '../common/Text';
import { Note } from '../upgrade/Note';
import { ConfirmSheet } from './ConfirmSheet';

const useUnsentCount = () => useLibraryView((library) => library.waiting());

function UnsentNote({ count }: { count: number }) {
  return <Note icon="cloud-off-outline" title={SIGN_OUT.unsent(count)} hint={SIGN_OUT.unsentHint} />;
}

/** Opens only when there are unsent changes, which may still go while it is open. */
export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { signOut } = useAccount();
  const unsent = useUnsentCount();
  return (
    <ConfirmSheet words={SIGN_OUT} icon="logout" onConfirm={signOut} onClose={onClose} confirmTestID="confirm-sign-out">
      {unsent > 0 ? <UnsentNote count={unsent} /> : <Note icon="cloud-check-outline" hint={SIGN_OUT.allSent} />}
    </ConfirmSheet>
  );
}

export function SignOutEverywhereSheet({ onClose }: { onClose(): void }) {
  const { signOutEverywhere } = useAccount();
  const unsent = useUnsentCount();
  return (
    <ConfirmSheet
      words={SIGN_OUT_EVERYWHERE}
      icon="logout"
      onConfirm={signOutEverywhere}
      onClose={onClose}
      confirmTestID="confirm-sign-out-everywhere"
    >
      <Text>{SIGN_OUT_EVERYWHERE.what}</Text>
      {unsent > 0 && <UnsentNote count={unsent} />}
    </ConfirmSheet>
  );
}
