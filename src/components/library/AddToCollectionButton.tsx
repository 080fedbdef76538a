import { useState } from 'react';
import { View } from 'react-native';
import { COLLECTIONS, LIBRARY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useLibrary } from '../../context/LibraryProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useNameDraft } from '../../hooks/library/useNameDraft';
import { themedStyles } from '../../hooks/themedStyles';
import type { Collection } from '../../lib/library/collections';
import { nameKey } from '../../lib/library/names';
import type { ScoreSummary } from '../../lib/score/schema';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet, type ClosedBy } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { NameForm } from './NameForm';

export function AddToCollectionButton({ score }: { score: ScoreSummary }) {
  const styles = useStyles();
  const library = useLibrary();
  const collections = useLibraryView(({ collections }) => collections());
  const [open, setOpen] = useState(false);
  const draft = useNameDraft(addTo, { mayBeTaken: true });
  const holds = ({ items }: Collection) => items.some(({ scoreId }) => scoreId === score.id);
  const named = (name: string) => collections.find((collection) => nameKey(collection.name) === nameKey(name));
  const held = collections.some(holds);

  function addTo(name: string) {
    const found = named(name);
    if (!found || !holds(found)) library.setInCollection(found?.id ?? library.createCollection(name), score, true);
  }

  function close(by: ClosedBy) {
    // Whoever types a name and taps Done means the piece to go there. A name that is too long shows its error first.
    if (by === 'button' && draft.fault === 'tooLong') return;
    if (by === 'button') draft.submit();
    if (by !== 'outside') draft.forget();
    setOpen(false);
  }

  return (
    <>
      <ActionButton
        once
        testID="add-to-collection"
        icon={held ? 'playlist-check' : 'playlist-plus'}
        label={COLLECTIONS.button}
        aria-label={COLLECTIONS.add}
        active={held}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={COLLECTIONS.add} onClose={close}>
          {collections.length > 0 && (
            <View>
              {collections.map((collection) => {
                const on = holds(collection);
                return (
                  <Tappable
                    key={collection.id}
                    role="checkbox"
                    aria-label={collection.name}
                    aria-checked={on}
                    onPress={() => library.setInCollection(collection.id, score, !on)}
                    style={styles.row}
                  >
                    <Icon name={on ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={on ? 'accent' : 'muted'} />
                    <Text variant="strong" style={styles.name}>
                      {collection.name}
                    </Text>
                    <Text variant="small" tone="muted">
                      {LIBRARY.pieces(collection.items.length)}
                    </Text>
                  </Tappable>
                );
              })}
            </View>
          )}
          <NameForm
            draft={draft}
            label={COLLECTIONS.newName}
            action={named(draft.text) ? COLLECTIONS.add : COLLECTIONS.createButton}
          />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderBottomColor: colours.rule,
  },
  name: { flex: 1 },
}));
