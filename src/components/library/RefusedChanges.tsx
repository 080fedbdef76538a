import { useState, useSyncExternalStore } from 'react';
import { OLDEST_HISTORY } from '../../constants/library';
import { COMMON } from '../../constants/strings/common';
import { REFUSED } from '../../constants/strings/library';
import { useLibrary, useSync } from '../../context/LibraryProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import type { Refusal } from '../../lib/library/sync';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const reasonOf = ({ reason }: Refusal) => reason || REFUSED.noReason;

/** Says why the server would not take some changes, and offers what can be done about it. */
export function RefusedChanges() {
  const sync = useSync();
  const { refused } = useSyncExternalStore(sync.subscribe, sync.getState);
  const [isOpen, setOpen] = useState(false);
  if (!refused[0]) return null;
  return (
    <>
      <Banner
        icon="cloud-alert-outline"
        title={REFUSED.title(refused.length)}
        hint={reasonOf(refused[0])}
        retryLabel={REFUSED.review}
        onRetry={() => setOpen(true)}
      />
      {isOpen && <RefusedSheet refused={refused} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A line for each kind of record and reason. */
function describe(refused: readonly Refusal[]): string[] {
  const groups = new Map<string, { first: Refusal; amount: number }>();
  for (const refusal of refused) {
    const key = REFUSED.line(refusal.change.kind, 1, reasonOf(refusal));
    groups.set(key, { first: refusal, amount: (groups.get(key)?.amount ?? 0) + 1 });
  }
  return [...groups.values()].map(({ first, amount }) => REFUSED.line(first.change.kind, amount, reasonOf(first)));
}

function RefusedSheet({ refused, onClose }: { refused: readonly Refusal[]; onClose(): void }) {
  const sync = useSync();
  const library = useLibrary();
  const oldest = useLibraryView((shown) => Math.min(OLDEST_HISTORY, Math.floor(shown.history().length / 2)));
  const canMakeRoom = oldest > 0 && refused.some(({ code }) => code === 'library_full');

  const action = (label: string, task: () => unknown, testID: string) => ({
    label,
    testID,
    once: true,
    onPress() {
      onClose();
      task();
    },
  });

  return (
    <BottomSheet title={REFUSED.title(refused.length)} closeLabel={COMMON.cancel} onClose={onClose}>
      {describe(refused).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Text tone="muted">{REFUSED.kept}</Text>
      <Button mode="contained" {...action(COMMON.retry, () => sync.tryAgain(), 'refused-retry')} />
      {canMakeRoom && (
        <Button {...action(REFUSED.makeRoom(oldest), () => library.makeRoom(oldest), 'refused-make-room')} />
      )}
      <Button
        mode="text"
        {...action(REFUSED.discard(refused.length), () => sync.discardRefused(), 'refused-discard')}
      />
    </BottomSheet>
  );
}
