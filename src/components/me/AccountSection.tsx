import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT } from '../../constants/strings/account';
import { ME } from '../../constants/strings/me';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { SignInSheet } from './SignInSheet';

export function AccountSection() {
  const { user, wasSignedOut, signOut } = useAccount();
  const [signsIn, setSignsIn] = useState(false);
  return (
    <View style={styles.section}>
      {user ? (
        <View accessible>
          <Text variant="label" tone="muted">
            {ME.signedInAs}
          </Text>
          <Text variant="title" testID="account-email">
            {user.email}
          </Text>
        </View>
      ) : (
        <View style={styles.words}>
          <Text variant="title">{wasSignedOut ? ME.signedOut : ME.guest}</Text>
          <Text tone="muted">{wasSignedOut ? ME.signedOutHint : ME.guestHint}</Text>
        </View>
      )}
      {user ? (
        <Button label={ACCOUNT.signOut} onPress={signOut} style={styles.signOut} testID="sign-out" />
      ) : (
        <Button mode="contained" label={ACCOUNT.signIn} onPress={() => setSignsIn(true)} testID="sign-in" />
      )}
      {signsIn && <SignInSheet onClose={() => setSignsIn(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.m },
  words: { gap: SPACE.xs },
  signOut: { alignSelf: 'flex-start' },
});
