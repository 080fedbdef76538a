/** Every composer, and every set. */
import type { SerializedError } from '@reduxjs/toolkit';
import { FlatList, View } from 'react-native';
import { DISCOVER } from '../../constants/strings/discover';
import { SPACE } from '../../constants/theme';
import { catalogueQueries } from '../../context/catalogueQueries';
import { themedStyles } from '../../hooks/themedStyles';
import { useFailure } from '../../hooks/useFailure';
import type { ApiFailure } from '../../lib/api/client';
import { formatTitle } from '../../lib/format';
import { Cover } from '../common/Cover';
import { Icon } from '../common/Icon';
import { FailureMessage, Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { TitledScreen } from '../common/TitledScreen';
import { groupKey, GroupLink, groupSubtitle, type Group } from './GroupLink';

interface Props {
  data?: Group[];
  error?: ApiFailure | SerializedError;
  isFetching: boolean;
  refetch(): unknown;
}

function GroupList({ data, error, isFetching, refetch }: Props) {
  const styles = useStyles();
  const failure = useFailure(isFetching ? undefined : error);
  if (!data) return failure ? <FailureMessage failure={failure} onRetry={refetch} /> : <Spinner />;
  if (data.length === 0) return <Message icon="bookshelf" title={DISCOVER.nothingToBrowse} />;
  return (
    <FlatList
      data={data}
      keyExtractor={groupKey}
      renderItem={({ item }) => (
        <GroupLink group={item} style={styles.item}>
          <Cover url={item.coverUrl} size={48} />
          <View style={styles.words}>
            <Text variant="strong">{formatTitle(item.name)}</Text>
            <Text variant="small" tone="muted">
              {groupSubtitle(item)}
            </Text>
          </View>
          <Icon name="chevron-right" tone="muted" />
        </GroupLink>
      )}
    />
  );
}

export function ComposersScreen() {
  return (
    <TitledScreen title={DISCOVER.composers}>
      <GroupList {...catalogueQueries.useComposersQuery(undefined)} />
    </TitledScreen>
  );
}

export function SetsScreen() {
  return (
    <TitledScreen title={DISCOVER.sets}>
      <GroupList {...catalogueQueries.useSetsQuery({})} />
    </TitledScreen>
  );
}

const useStyles = themedStyles((colours) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  words: { flex: 1 },
}));
