import { OWN_SCORE } from '../../constants/strings/userScores';
import { useDeleteScore } from '../../hooks/userScores/useOwnScoreActions';
import type { ScoreSummary } from '../../lib/score/schema';
import { Text } from '../common/Text';
import { ConfirmSheet } from '../me/ConfirmSheet';

interface Props {
  score: ScoreSummary;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteScoreSheet({ score, onDeleted, onClose }: Props) {
  const deleteScore = useDeleteScore(score.id);
  async function confirm() {
    const failure = await deleteScore();
    if (!failure) onDeleted?.();
    return failure;
  }
  return (
    <ConfirmSheet
      words={OWN_SCORE.deleteWords}
      icon="delete-outline"
      onConfirm={confirm}
      onClose={onClose}
      confirmTestID="confirm-delete-score"
    >
      <Text>{OWN_SCORE.deleteHint(score.title)}</Text>
    </ConfirmSheet>
  );
}
