import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTakeStore } from '../../context/TakesProvider';
import { shareFile } from '../../lib/adapters/shareFile';
import type { FileFormat, Take } from '../../lib/takes/take';

/** A piece's takes, newest first. Neither is set while they are first read. */
export function useTakes(scoreId: string): { takes?: Take[]; retry?: () => void } {
  const store = useTakeStore();
  const version = useSyncExternalStore(store.subscribe, store.getState);
  const [read, setRead] = useState<{ takes?: Take[]; failed?: true }>({});
  const [tries, setTries] = useState(0);
  useEffect(() => {
    // Reads take turns, so the last one asked for is the last to answer.
    store.list(scoreId).then(
      (takes) => setRead({ takes }),
      () => setRead({ failed: true }),
    );
  }, [store, scoreId, version, tries]);
  return { takes: read.takes, retry: read.failed && (() => setTries(tries + 1)) };
}

/** What can be done with a take, and which of those last failed. */
export function useTakeActions(title: string) {
  const store = useTakeStore();
  const [failure, setFailure] = useState<'unchanged' | 'unshared'>();
  const [isSharing, setIsSharing] = useState(false);

  function update(take: Take, changes: Pick<Take, 'starred' | 'deleted'>) {
    setFailure(undefined);
    store.update(take, changes).catch(() => setFailure('unchanged'));
  }
  function share(take: Take, format: FileFormat) {
    setFailure(undefined);
    setIsSharing(true);
    import('../../lib/takes/sharing')
      .then(({ fileOf }) => fileOf(store, take, title, format))
      .then(shareFile)
      .catch(() => setFailure('unshared'))
      .finally(() => setIsSharing(false));
  }
  return { update, share, isSharing, failure, dismiss: () => setFailure(undefined) };
}
