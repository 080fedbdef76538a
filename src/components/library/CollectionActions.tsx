import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { COLLECTIONS } from '../../constants/strings/library';
import { useLibrary } from '../../context/LibraryProvider';
import { useNameDraft } from '../../hooks/library/useNameDraft';
import type { Collection } from '../../lib/library/collections';
import { BottomSheet, type ClosedBy } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { NameForm } from './NameForm';

export function CollectionActions({ collection, onDeleted }: { collection: Collection; onDeleted(): void }) {
  const library = useLibrary();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const close = () => setSheet(undefined);
  const draft = useNameDraft(
    (name) => {
      library.renameCollection(collection.id, name);
      close();
    },
    { renaming: collection },
  );

  function cancelRenaming(by: ClosedBy) {
    if (by !== 'outside') draft.forget();
    close();
  }

  function remove() {
    onDeleted();
    library.remove('collection', collection.id);
  }

  return (
    <View style={styles.actions}>
      <IconButton once icon="pencil-outline" label={COLLECTIONS.renameTitle} onPress={() => setSheet('rename')} />
      <IconButton once icon="delete-outline" label={COLLECTIONS.delete} onPress={() => setSheet('delete')} />
      {sheet === 'rename' && (
        <BottomSheet title={COLLECTIONS.renameTitle} closeLabel={COMMON.cancel} onClose={cancelRenaming}>
          <NameForm main draft={draft} label={COLLECTIONS.name} action={COLLECTIONS.save} />
        </BottomSheet>
      )}
      {sheet === 'delete' && (
        <BottomSheet title={COLLECTIONS.delete} closeLabel={COMMON.cancel} onClose={close}>
          <Text>{COLLECTIONS.deleteHint(collection.name)}</Text>
          <Button once mode="contained" label={COLLECTIONS.deleteButton} onPress={remove} testID="collection-delete" />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
