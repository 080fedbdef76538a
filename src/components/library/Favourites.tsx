import { FAVOURITES, LIBRARY } from '../../constants/strings/library';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useRemoval } from '../../hooks/library/useRemoval';
import { IconButton } from '../common/IconButton';
import { Empty } from './Empty';
import { ListLabel, LongList } from './LongList';
import { SavedScore } from './SavedScore';
import { UndoBar } from './UndoBar';

export function Favourites() {
  const favourites = useLibraryView(({ favourites }) => favourites());
  const removal = useRemoval('favourite');
  return (
    <>
      {favourites.length === 0 ? (
        <Empty list="favourites" />
      ) : (
        <LongList
          testID="favourites"
          data={favourites}
          ListHeaderComponent={<ListLabel>{LIBRARY.pieces(favourites.length)}</ListLabel>}
          renderItem={({ item }) => (
            <SavedScore scoreId={item.scoreId}>
              {(title) => (
                <IconButton
                  once
                  icon="heart"
                  label={FAVOURITES.remove(title)}
                  onPress={() => removal.remove(item, title)}
                />
              )}
            </SavedScore>
          )}
        />
      )}
      <UndoBar removal={removal} />
    </>
  );
}
