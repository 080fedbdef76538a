import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT } from '../../constants/strings/account';
import { ME } from '../../constants/strings/me';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { useAccountState } from '../../hooks/me/useAccountState';
import { useSignOut } from '../../hooks/me/useSignOut';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { SignInSheet } from './SignInSheet';
import { SignOutSheet } from './SignOutSheets';

function Guest() {
  const { title, hint } = ME.guest[useAccountState((state) => state.endedBy) ?? 'choice'];
  const awaitedAt = useAccountState((state) => state.sentCode?.address);
  const [signsIn, setSignsIn] = useState(false);
  return (
    <View style={styles.guest}>
      <Text variant="title">{title}</Text>
      <Text tone="muted" style={styles.hint}>
        {awaitedAt ? ME.codeWaiting(awaitedAt) : hint}
      </Text>
      <Button mode="contained" label={ACCOUNT.signIn} onPress={() => setSignsIn(true)} testID="sign-in" />
      {signsIn && <SignInSheet onClose={() => setSignsIn(false)} />}
    </View>
  );
}

function SignedIn({ email }: { email: string }) {
  const { step, start, cancel } = useSignOut();
  return (
    <View style={styles.user}>
      <View accessible style={styles.address}>
        <Text variant="label" tone="muted">
          {ME.signedInAs}
        </Text>
        <Text variant="strong" testID="account-email">
          {email}
        </Text>
      </View>
      <Button
        label={ACCOUNT.signOut}
        loading={step === 'sending'}
        disabled={step === 'sending'}
        once
        onPress={start}
        testID="sign-out"
      />
      {step === 'asking' && <SignOutSheet onClose={cancel} />}
    </View>
  );
}

export function AccountSection() {
  const { user } = useAccount();
  return user ? <SignedIn email={user.email} /> : <Guest />;
}

const styles = StyleSheet.create({
  guest: { gap: SPACE.xs },
  hint: { marginBottom: SPACE.s },
  user: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  address: { flex: 1, gap: SPACE.xs },
});
