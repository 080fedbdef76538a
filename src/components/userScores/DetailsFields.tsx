import { OWN_SCORE } from '../../constants/strings/userScores';
import type { DetailsDraft } from '../../hooks/userScores/useDetailsDraft';
import { TextField } from '../common/TextField';

export function DetailsFields({ draft, onSubmit }: { draft: DetailsDraft; onSubmit(): void }) {
  return (['title', 'composer'] as const).map((field) => (
    <TextField
      key={field}
      testID={`score-${field}`}
      label={OWN_SCORE[field]}
      value={draft.typed[field]}
      error={draft.errors[field]}
      onChangeText={(text) => draft.type({ [field]: text })}
      onSubmitEditing={onSubmit}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  ));
}
