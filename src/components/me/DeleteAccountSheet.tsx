import { useState } from 'react';
import { DELETE_ACCOUNT } from '../../constants/strings/account';
import { COMMON } from '../../constants/strings/common';
import { useAccount } from '../../context/AccountProvider';
import { messageOf } from '../../hooks/me/useSignIn';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { ManageSubscription } from '../upgrade/ManageSubscription';
import { Note } from '../upgrade/Note';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { deleteAccount } = useAccount();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function confirm() {
    setBusy(true);
    const failure = await deleteAccount();
    setBusy(false);
    setError(failure && messageOf(failure));
  }

  return (
    <BottomSheet title={DELETE_ACCOUNT.title} closeLabel={COMMON.cancel} onClose={onClose}>
      <Text>{DELETE_ACCOUNT.what(email)}</Text>
      <Note icon="alert-outline" title={DELETE_ACCOUNT.subscriptionTitle} hint={DELETE_ACCOUNT.subscription} />
      <ManageSubscription />
      {error && (
        <Text tone="danger" role="alert">
          {error}
        </Text>
      )}
      <Button
        label={DELETE_ACCOUNT.confirm}
        icon="delete-outline"
        loading={busy}
        disabled={busy}
        onPress={confirm}
        testID="confirm-delete"
      />
      <Button mode="contained" label={DELETE_ACCOUNT.keep} onPress={onClose} />
    </BottomSheet>
  );
}
