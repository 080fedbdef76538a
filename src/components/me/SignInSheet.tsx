import { useEffect } from 'react';
import { ACCOUNT } from '../../constants/strings/account';
import { COMMON } from '../../constants/strings/common';
import { useAccount } from '../../context/AccountProvider';
import { BottomSheet } from '../common/BottomSheet';
import { SignInForm } from './SignInForm';

export function SignInSheet({ onClose }: { onClose(): void }) {
  const { user } = useAccount();
  useEffect(() => {
    if (user) onClose();
  }, [user, onClose]);
  return (
    <BottomSheet title={ACCOUNT.signIn} closeLabel={COMMON.cancel} onClose={onClose} testID="sign-in-sheet">
      <SignInForm />
    </BottomSheet>
  );
}
