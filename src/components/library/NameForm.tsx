import { StyleSheet, View } from 'react-native';
import { COLLECTIONS } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import type { NameDraft } from '../../hooks/library/useNameDraft';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface Props {
  draft: NameDraft;
  label: string;
  action: string;
  /** Whether the form is all that its sheet holds. */
  main?: boolean;
}

export function NameForm({ draft, label, action, main }: Props) {
  return (
    <View style={styles.form}>
      <TextField
        testID="collection-name"
        label={label}
        placeholder={COLLECTIONS.nameExample}
        value={draft.text}
        error={draft.fault && COLLECTIONS.faults[draft.fault]}
        onChangeText={draft.type}
        onSubmitEditing={draft.submit}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus={main}
      />
      <Button
        once
        testID="collection-save"
        mode={main ? 'contained' : 'outlined'}
        label={action}
        onPress={draft.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.m } });
