import { useState, type PropsWithChildren } from 'react';
import { COMMON } from '../../constants/strings/common';
import { messageOf } from '../../hooks/me/useSignIn';
import { useDebounced } from '../../hooks/useDebounced';
import type { ApiError } from '../../lib/api/client';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Text } from '../common/Text';

/** The confirming button may open under the finger, and the second half of a double tap must not press it. */
const ARMED_AFTER_MS = 500;

interface Props extends PropsWithChildren {
  words: { title: string; confirm: string; keep: string };
  icon: IconName;
  /** Resolves to the failure, if there is one. On success the sheet goes with what it was about. */
  onConfirm(): Promise<ApiError | undefined> | Promise<void>;
  onClose(): void;
  confirmTestID: string;
}

/** Asks before a step that cannot be undone. Staying is the main button. */
export function ConfirmSheet({ words, icon, onConfirm, onClose, confirmTestID, children }: Props) {
  const [busy, setBusy] = useState(false);
  const isArmed = useDebounced(true, ARMED_AFTER_MS, false);
  const [error, setError] = useState<string>();

  async function confirm() {
    setBusy(true);
    const failure = await onConfirm();
    setBusy(false);
    setError(failure ? messageOf(failure) : undefined);
  }

  return (
    <BottomSheet title={words.title} closeLabel={COMMON.cancel} onClose={onClose}>
      {children}
      {error && (
        <Text tone="danger" role="alert">
          {error}
        </Text>
      )}
      <Button
        label={words.confirm}
        icon={icon}
        loading={busy}
        disabled={busy || !isArmed}
        onPress={confirm}
        testID={confirmTestID}
      />
      <Button mode="contained" label={words.keep} onPress={onClose} />
    </BottomSheet>
  );
}
