import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COMMON, FAILURES } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import type { Failure } from '../../hooks/useFailure';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
}

/** Fills a space that has nothing else to show, and says what to do next. */
export function Message({ icon, title, hint, children }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={40} tone="muted" />
      <Text variant="title" role="alert" style={styles.centred}>
        {title}
      </Text>
      {hint && (
        <Text tone="muted" style={[styles.centred, styles.hint]}>
          {hint}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

export function FailureMessage({ failure, onRetry }: { failure: Failure; onRetry(): void }) {
  return (
    <Message icon="cloud-off-outline" {...FAILURES[failure]}>
      <Button label={COMMON.retry} onPress={onRetry} />
    </Message>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.s, padding: SPACE.xl },
  centred: { textAlign: 'center' },
  hint: { marginBottom: SPACE.s },
});
