import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLLECTIONS } from '../../constants/strings/library';
import { COLUMN, SPACE } from '../../constants/theme';
import { useLibraryReady, useLibraryView } from '../../hooks/library/useLibraryView';
import { BackButton } from '../common/BackButton';
import { Message } from '../common/Message';
import { Screen } from '../common/Screen';
import { Spinner } from '../common/Spinner';
import type { RootRoutes } from '../navigation/routes';
import { CollectionActions } from './CollectionActions';
import { CollectionItems } from './CollectionItems';

export function CollectionScreen({ route, navigation }: StackScreenProps<RootRoutes, 'Collection'>) {
  const collection = useLibraryView(({ collections }) => collections().find(({ id }) => id === route.params.id));
  const ready = useLibraryReady();
  const title = collection?.name;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.bar}>
          <BackButton />
          {collection && <CollectionActions collection={collection} onDeleted={() => navigation.goBack()} />}
        </View>
        {collection && <CollectionItems collection={collection} />}
        {!collection && !ready && <Spinner />}
        {!collection && ready && (
          <Message icon="playlist-remove" title={COLLECTIONS.missing} hint={COLLECTIONS.missingHint} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACE.xs },
  column: { flex: 1, ...COLUMN },
});
