import { useState } from 'react';
import { OWN_SCORE, UPLOADS } from '../../constants/strings/userScores';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { UserScore } from '../../lib/userScores/schema';
import { Button } from '../common/Button';
import { ScoreListItem } from '../common/ScoreListItem';
import { DeleteScoreSheet } from './DeleteScoreSheet';
import { OriginalsSheet } from './OriginalsSheet';
import { PendingRow } from './PendingRow';

export function UserScoreRow({ score }: { score: UserScore }) {
  const short = useIsShortScreen();
  const [sheet, setSheet] = useState<'delete' | 'originals'>();
  const { title, status, failure, progress, isReadable, originals } = score;
  const preparing = progress ? UPLOADS.preparingPage(progress) : UPLOADS.preparing;
  if (isReadable) {
    return <ScoreListItem score={score} compact={short} note={status === 'working' ? preparing : failure?.message} />;
  }

  const close = () => setSheet(undefined);
  return (
    <>
      <PendingRow
        name={title}
        status={failure?.message ?? preparing}
        isRefused={!!failure}
        onRemove={() => setSheet('delete')}
      >
        {failure && (
          <Button compact label={OWN_SCORE.original(originals.length)} onPress={() => setSheet('originals')} />
        )}
      </PendingRow>
      {sheet === 'delete' && <DeleteScoreSheet score={score} onClose={close} />}
      {sheet === 'originals' && <OriginalsSheet score={score} onClose={close} />}
    </>
  );
}
