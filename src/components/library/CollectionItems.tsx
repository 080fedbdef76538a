import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { COLLECTIONS, LIBRARY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useLibrary } from '../../context/LibraryProvider';
import { useSummaries } from '../../hooks/catalogue/useSummaries';
import { useRemoval } from '../../hooks/library/useRemoval';
import { formatDuration } from '../../lib/format';
import type { Collection } from '../../lib/library/collections';
import { isPictureScore } from '../../lib/userScores/document';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import type { RootNavigation } from '../navigation/routes';
import { PerformButton } from '../perform/PerformButton';
import { Empty } from './Empty';
import { LongList } from './LongList';
import { SavedScore } from './SavedScore';
import { UndoBar } from './UndoBar';

export function CollectionItems({ collection: { id, name, items } }: { collection: Collection }) {
  const library = useLibrary();
  const navigation = useNavigation<RootNavigation>();
  const removal = useRemoval('item');
  const [reordering, setReordering] = useState(false);
  const ids = items.map(({ scoreId }) => scoreId);
  const scores = useSummaries(ids);
  const seconds = scores.reduce((sum, score) => sum + score.durationSec, 0);
  // Nothing says how long a PDF takes to play.
  const duration = scores.some(isPictureScore) ? '' : ` · ${formatDuration(seconds)}`;

  const heading = (
    <View style={styles.head}>
      <Text variant="label" tone="accent">
        {COLLECTIONS.label}
      </Text>
      <Text variant="display" role="heading">
        {name}
      </Text>
      {items.length > 0 && (
        <>
          <Text tone="muted">{LIBRARY.pieces(items.length) + duration}</Text>
          <PerformButton onPress={() => navigation.navigate('PerformCollection', { id })} style={styles.perform} />
          <View style={styles.buttons}>
            <DownloadAllButton ids={ids} />
            {items.length > 1 && (
              <Button
                once
                mode="text"
                icon={reordering ? 'check' : 'swap-vertical'}
                label={reordering ? COMMON.done : COLLECTIONS.reorder}
                onPress={() => setReordering(!reordering)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );

  return (
    <>
      <LongList
        data={items}
        extraData={reordering}
        contentContainerStyle={styles.list}
        ListHeaderComponent={heading}
        ListEmptyComponent={<Empty list="collection" />}
        renderItem={({ item, index }) => (
          <SavedScore scoreId={item.scoreId}>
            {(title) =>
              reordering && items.length > 1 ? (
                <>
                  <IconButton
                    once
                    icon="arrow-up"
                    label={COLLECTIONS.up(title)}
                    disabled={index === 0}
                    onPress={() => library.moveInCollection(id, item.scoreId, index - 1)}
                  />
                  <IconButton
                    once
                    icon="arrow-down"
                    label={COLLECTIONS.down(title)}
                    disabled={index === items.length - 1}
                    onPress={() => library.moveInCollection(id, item.scoreId, index + 1)}
                  />
                </>
              ) : (
                <IconButton
                  once
                  icon="close"
                  label={COLLECTIONS.remove(title)}
                  onPress={() => removal.remove(item, title)}
                />
              )
            }
          </SavedScore>
        )}
      />
      <UndoBar removal={removal} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  head: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  perform: { marginTop: SPACE.s },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.s,
    marginTop: SPACE.s,
  },
});
