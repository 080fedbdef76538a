import { StyleSheet, View } from 'react-native';
import { ACCOUNT } from '../../constants/strings/account';
import { FONTS, SPACE, TYPE } from '../../constants/theme';
import { useSignIn } from '../../hooks/me/useSignIn';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

/** The content of a sheet. Its owner takes it away once there is a user. */
export function SignInForm() {
  const { email, setEmail, code, setCode, sent, digits, error, busy, sendCode, signIn, changeAddress } = useSignIn();

  if (!sent) {
    return (
      <View key="address" style={styles.form}>
        <Text tone="muted">{ACCOUNT.intro}</Text>
        <TextField
          label={ACCOUNT.email}
          placeholder={ACCOUNT.emailExample}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={sendCode}
          error={error}
          inputMode="email"
          enterKeyHint="send"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          testID="sign-in-email"
        />
        <Button mode="contained" label={ACCOUNT.sendCode} loading={busy} onPress={sendCode} testID="send-code" />
      </View>
    );
  }

  return (
    <View key="code" style={styles.form}>
      <Text aria-live="polite">
        {(sent.isLong ? ACCOUNT.longCode : ACCOUNT.delivered[sent.delivery])(sent.address)}
        {sent.replacesAnother && !sent.isLong && ` ${ACCOUNT.replaced}`}
      </Text>
      <TextField
        label={ACCOUNT.code(digits)}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={signIn}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[styles.code, sent.isLong && styles.longCode]}
        testID="sign-in-code"
      />
      <Button mode="contained" label={ACCOUNT.signIn} loading={busy} onPress={signIn} testID="confirm-code" />
      <View style={styles.others}>
        <Button mode="text" label={ACCOUNT.newCode} disabled={busy} onPress={sendCode} />
        <Button mode="text" label={ACCOUNT.changeAddress} disabled={busy} onPress={changeAddress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.l },
  code: { fontFamily: FONTS.mono, fontSize: TYPE.heading.fontSize, letterSpacing: SPACE.s },
  longCode: { letterSpacing: 0 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginTop: -SPACE.s },
});
