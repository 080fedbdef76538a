import { useState } from 'react';
import { COMMON } from '../../constants/strings/common';
import { useInputStatus } from '../../hooks/input/useInputStatus';
import { NoticeBar } from '../common/NoticeBar';

/** Says, during practice, why the real piano is not heard. */
export function InputFailure() {
  const { failure, retry } = useInputStatus();
  const [dismissed, setDismissed] = useState(false);
  if (!failure && dismissed) setDismissed(false);
  if (!failure || dismissed) return null;
  return (
    <NoticeBar stays onDismiss={() => setDismissed(true)} action={{ label: COMMON.retry, onPress: retry }}>
      {failure.message}
    </NoticeBar>
  );
}
