import { OWN_SCORE } from '../../constants/strings/userScores';
import { useDetailsDraft } from '../../hooks/userScores/useDetailsDraft';
import { useServerAction } from '../../hooks/userScores/useServerAction';
import type { UserScore } from '../../lib/userScores/schema';
import { Button } from '../common/Button';
import { DetailsFields } from './DetailsFields';
import { EditSheet } from './EditSheet';
import { ErrorText } from './ErrorText';

export function DetailsSheet({ score, onClose }: { score: UserScore; onClose(): void }) {
  const draft = useDetailsDraft(score);
  const { run, busy, error } = useServerAction();
  function save() {
    const details = draft.submit();
    if (details) void run((scores) => scores.edit(score.id, details), onClose);
  }
  return (
    <EditSheet title={OWN_SCORE.details} isChanged={draft.isChanged} onClose={onClose} testID="details-sheet">
      <DetailsFields draft={draft} onSubmit={save} />
      <ErrorText>{error}</ErrorText>
      <Button once mode="contained" label={OWN_SCORE.save} loading={busy} onPress={save} testID="save-details" />
    </EditSheet>
  );
}
