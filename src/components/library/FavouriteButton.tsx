import { FAVOURITES } from '../../constants/strings/library';
import { useLibrary } from '../../context/LibraryProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import type { ScoreSummary } from '../../lib/score/schema';
import { ActionButton } from '../common/ActionButton';

export function FavouriteButton({ score }: { score: ScoreSummary }) {
  const library = useLibrary();
  const on = useLibraryView(() => library.get('favourite', score.id) !== undefined);
  return (
    <ActionButton
      testID="favourite"
      role="checkbox"
      aria-checked={on}
      icon={on ? 'heart' : 'heart-outline'}
      label={FAVOURITES.button}
      active={on}
      onPress={() => library.setFavourite(score, !on)}
    />
  );
}
