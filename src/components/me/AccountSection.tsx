import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT } from '../../constants/strings/account';
import { ME } from '../../constants/strings/me';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { useAccountState } from '../../hooks/me/useAccountState';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { SignInSheet } from './SignInSheet';

function Guest() {
  const wasSignedOut = useAccountState((state) => state.endedBy === 'refusal');
  const [signsIn, setSignsIn] = useState(false);
  return (
    <View style={styles.guest}>
      <Text variant="title">{wasSignedOut ? ME.signedOut : ME.guest}</Text>
      <Text tone="muted" style={styles.hint}>
        {wasSignedOut ? ME.signedOutHint : ME.guestHint}
      </Text>
      <Button mode="contained" label={ACCOUNT.signIn} onPress={() => setSignsIn(true)} testID="sign-in" />
      {signsIn && <SignInSheet onClose={() => setSignsIn(false)} />}
    </View>
  );
}

export function AccountSection() {
  const { user, signOut } = useAccount();
  if (!user) return <Guest />;
  return (
    <View style={styles.user}>
      <View accessible style={styles.address}>
        <Text variant="label" tone="muted">
          {ME.signedInAs}
        </Text>
        <Text variant="strong" testID="account-email">
          {user.email}
        </Text>
      </View>
      <Button label={ACCOUNT.signOut} onPress={signOut} testID="sign-out" />
    </View>
  );
}

const styles = StyleSheet.create({
  guest: { gap: SPACE.xs },
  hint: { marginBottom: SPACE.s },
  user: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  address: { flex: 1, gap: SPACE.xs },
});
