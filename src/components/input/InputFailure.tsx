import { useState } from 'react';
import { Snackbar } from 'react-native-paper';
import { COMMON } from '../../constants/strings/common';
import { INPUT } from '../../constants/strings/input';
import { useInputStatus } from '../../hooks/input/useInputStatus';

/** Says, during practice, why the real piano is not heard. */
export function InputFailure() {
  const { failure, retry } = useInputStatus();
  const [dismissed, setDismissed] = useState(false);
  if (!failure && dismissed) setDismissed(false);
  if (!failure || dismissed) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => undefined}
      onIconPress={() => setDismissed(true)}
      iconAccessibilityLabel={INPUT.dismiss}
      action={{ label: COMMON.retry, onPress: retry }}
    >
      {failure.message}
    </Snackbar>
  );
}
