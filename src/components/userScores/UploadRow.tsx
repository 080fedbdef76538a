import { COMMON } from '../../constants/strings/common';
import { UPLOADS } from '../../constants/strings/userScores';
import { useOnline } from '../../context/ConnectivityProvider';
import { useMembership, useUpgradeSheet } from '../../context/MembershipProvider';
import { useUploadsModel } from '../../context/UserScoresProvider';
import { useUploads } from '../../hooks/userScores/useUserScores';
import { oneLine } from '../../lib/text';
import { isAccountFull, type Upload } from '../../lib/userScores/upload';
import { Button } from '../common/Button';
import { PendingRow } from './PendingRow';

export function UploadRow({ upload: { id, owner, title, files, refusal } }: { upload: Upload }) {
  const uploads = useUploadsModel();
  const { sending, isDelayed } = useUploads();
  const online = useOnline();
  const { isVip } = useMembership();
  const upgrade = useUpgradeSheet();
  const name = title ?? (files.length > 1 ? UPLOADS.photos(files.length) : oneLine(files[0]?.name ?? ''));
  const row = { name, onRemove: () => uploads.remove(id) };

  if (refusal) {
    return (
      <PendingRow {...row} isRefused status={refusal.message}>
        {refusal.canRetry && (
          <>
            <Button
              once
              label={refusal.code === 'duplicate' ? UPLOADS.addAgain : COMMON.retry}
              onPress={() => uploads.tryAgain(id)}
            />
            {isAccountFull(refusal) && !isVip && <Button label={UPLOADS.upgrade} onPress={() => upgrade.open()} />}
          </>
        )}
      </PendingRow>
    );
  }
  if (sending?.id === id) {
    // Once the server has the files, stopping would not keep it from adding them.
    if (sending.progress === 1) return <PendingRow name={name} status={UPLOADS.preparing} progress={1} />;
    return <PendingRow {...row} status={UPLOADS.sending(sending.progress)} progress={sending.progress} />;
  }
  const waiting = isDelayed || !online ? UPLOADS.waitingForConnection : UPLOADS.waiting;
  return <PendingRow {...row} status={owner ? waiting : UPLOADS.waitingForSignIn} />;
}
