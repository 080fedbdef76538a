import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { COLLECTIONS, LIBRARY } from '../../constants/strings/library';
import { RADIUS, SPACE } from '../../constants/theme';
import { useLibrary } from '../../context/LibraryProvider';
import { useCachedScore } from '../../hooks/catalogue/useSummaries';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useNameDraft } from '../../hooks/library/useNameDraft';
import { themedStyles } from '../../hooks/themedStyles';
import type { Collection } from '../../lib/library/collections';
import { BottomSheet, type ClosedBy } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Cover } from '../common/Cover';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { Empty } from './Empty';
import { LongList } from './LongList';
import { NameForm } from './NameForm';

const COVER = 64;

export function Collections() {
  const styles = useStyles();
  const library = useLibrary();
  const collections = useLibraryView(({ collections }) => collections());
  const [naming, setNaming] = useState(false);
  const draft = useNameDraft((name) => {
    library.createCollection(name);
    setNaming(false);
  });
  const create = { once: true, testID: 'new-collection', icon: 'plus', label: COLLECTIONS.create } as const;

  function cancel(by: ClosedBy) {
    if (by !== 'outside') draft.forget();
    setNaming(false);
  }

  return (
    <>
      {collections.length === 0 ? (
        <Empty list="collections">
          <Button {...create} mode="contained" onPress={() => setNaming(true)} />
        </Empty>
      ) : (
        <LongList
          data={collections}
          ListHeaderComponent={<Button {...create} onPress={() => setNaming(true)} style={styles.create} />}
          renderItem={({ item }) => <CollectionRow collection={item} />}
        />
      )}
      {naming && (
        <BottomSheet title={COLLECTIONS.create} closeLabel={COMMON.cancel} onClose={cancel}>
          <NameForm main draft={draft} label={COLLECTIONS.name} action={COLLECTIONS.createButton} />
        </BottomSheet>
      )}
    </>
  );
}

function CollectionRow({ collection: { id, name, items } }: { collection: Collection }) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const coverUrl = useCachedScore(items[0]?.scoreId)?.summary?.coverUrl;
  return (
    <ListRow
      aria-label={`${name}, ${LIBRARY.pieces(items.length)}`}
      onPress={() => navigation.navigate('Collection', { id })}
    >
      <View style={styles.box}>
        {coverUrl ? <Cover url={coverUrl} size={COVER} /> : <Icon name="playlist-music-outline" tone="muted" />}
      </View>
      <View style={styles.words}>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {LIBRARY.pieces(items.length)}
        </Text>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </ListRow>
  );
}

const useStyles = themedStyles((colours) => ({
  create: { marginHorizontal: SPACE.l, marginVertical: SPACE.m },
  box: {
    width: COVER,
    height: COVER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  words: { flex: 1, gap: 2 },
}));
