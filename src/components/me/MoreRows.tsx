import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DELETE_ACCOUNT, SIGN_OUT_EVERYWHERE } from '../../constants/strings/account';
import { CREDITS } from '../../constants/strings/credits';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { CreditsSheet } from '../common/CreditsSheet';
import { Icon, type IconName } from '../common/Icon';
import { Tappable, type TappableProps } from '../common/Tappable';
import { Text } from '../common/Text';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutEverywhereSheet } from './SignOutSheets';

interface RowProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: 'ink' | 'danger';
}

function Row({ icon, label, tone = 'ink', ...props }: RowProps) {
  return (
    <Tappable aria-label={label} {...props} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

function AccountRows({ email }: { email: string }) {
  const [sheet, setSheet] = useState<'signOut' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Row
        icon="logout"
        label={SIGN_OUT_EVERYWHERE.title}
        onPress={() => setSheet('signOut')}
        once
        testID="sign-out-everywhere"
      />
      <Row
        icon="delete-outline"
        tone="danger"
        label={DELETE_ACCOUNT.title}
        onPress={() => setSheet('delete')}
        once
        testID="delete-account"
      />
      {sheet === 'signOut' && <SignOutEverywhereSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet email={email} onClose={close} />}
    </>
  );
}

export function MoreRows() {
  const { user } = useAccount();
  const [showsCredits, setShowsCredits] = useState(false);
  return (
    <View>
      <Row icon="information-outline" label={CREDITS.title} onPress={() => setShowsCredits(true)} />
      {user && <AccountRows email={user.email} />}
      {showsCredits && <CreditsSheet onClose={() => setShowsCredits(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  label: { flex: 1 },
});
