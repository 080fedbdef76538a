import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FAILURES } from '../../constants/strings/common';
import { SEARCH } from '../../constants/strings/search';
import { SPACE } from '../../constants/theme';
import type { useSearch } from '../../hooks/useSearch';
import type { ScoreSummary } from '../../lib/score/schema';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FailureMessage, Message } from '../common/Message';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { ScoreListItem } from '../common/ScoreListItem';

interface Props {
  search: ReturnType<typeof useSearch>;
  /** Given while a filter is on. */
  onClearFilters?(): void;
}

export function Results({ search, onClearFilters }: Props) {
  const { scores, firstPage, failure, fetching, loadMore, retry } = search;
  const list = useRef<FlatList<ScoreSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [firstPage]);

  if (!scores?.length || !firstPage) {
    if (fetching) return <Spinner />;
    if (failure) return <FailureMessage failure={failure} onRetry={retry} />;
    return (
      <Message icon="magnify" title={SEARCH.none} hint={onClearFilters ? SEARCH.noneFilteredHint : SEARCH.noneHint}>
        {onClearFilters && <Button label={SEARCH.clearFilters} onPress={onClearFilters} />}
      </Message>
    );
  }

  return (
    <>
      {failure && <Banner {...FAILURES[failure]} onRetry={retry} />}
      <FlatList
        ref={list}
        data={scores}
        keyExtractor={(score) => score.id}
        renderItem={({ item }) => <ScoreListItem score={item} />}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={
          <Text variant="label" tone="muted" aria-live="polite" style={styles.count}>
            {fetching ? SEARCH.searching : SEARCH.found(firstPage.total)}
          </Text>
        }
        ListFooterComponent={fetching ? <Spinner /> : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
