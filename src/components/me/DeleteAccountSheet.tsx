import { DELETE_ACCOUNT } from '../../constants/strings/account';
import { useAccount } from '../../context/AccountProvider';
import { useMembership } from '../../context/MembershipProvider';
import { Text } from '../common/Text';
import { ManageSubscription } from '../upgrade/ManageSubscription';
import { Note } from '../upgrade/Note';
import { ConfirmSheet } from './ConfirmSheet';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { deleteAccount } = useAccount();
  const { entitlement } = useMembership();
  const isMember = entitlement !== undefined && entitlement.status !== 'expired';
  return (
    <ConfirmSheet
      words={DELETE_ACCOUNT}
      icon="delete-outline"
      onConfirm={deleteAccount}
      onClose={onClose}
      confirmTestID="confirm-delete"
    >
      <Text>{DELETE_ACCOUNT.what(email)}</Text>
      {isMember && (
        <Note
          icon="alert-outline"
          title={DELETE_ACCOUNT.membershipTitle}
          hint={entitlement.source === 'gift' ? DELETE_ACCOUNT.gift : DELETE_ACCOUNT.purchase}
        />
      )}
      <Note icon="alert-outline" title={DELETE_ACCOUNT.subscriptionTitle} hint={DELETE_ACCOUNT.subscription} />
      <ManageSubscription />
    </ConfirmSheet>
  );
}
