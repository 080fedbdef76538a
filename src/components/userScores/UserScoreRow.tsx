import { useState } from 'react';
import { OWN_SCORE, UPLOADS } from '../../constants/strings/userScores';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { isLost } from '../../lib/userScores/lost';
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
  const isDownloaded = useDownloads(({ ready, saved }) => !ready || saved.has(score.id));
  const problem = isLost(score) ? (isDownloaded ? OWN_SCORE.onlyHere : OWN_SCORE.lost) : failure?.message;
  if (isLost(score) ? isDownloaded : isReadable) {
    return <ScoreListItem score={score} compact={short} note={status === 'working' ? preparing : problem} />;
  }

  const close = () => setSheet(undefined);
  return (
    <>
      <PendingRow name={title} status={problem ?? preparing} isRefused={!!failure} onRemove={() => setSheet('delete')}>
        {failure && originals.length > 0 && (
          <Button compact label={OWN_SCORE.original(originals.length)} onPress={() => setSheet('originals')} />
        )}
      </PendingRow>
      {sheet === 'delete' && <DeleteScoreSheet score={score} onClose={close} />}
      {sheet === 'originals' && <OriginalsSheet score={score} onClose={close} />}
    </>
  );
}
