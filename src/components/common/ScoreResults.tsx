import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPINNER_DELAY_MS } from '../../constants/catalogue';
import { FAILURES } from '../../constants/strings/common';
import { SEARCH } from '../../constants/strings/search';
import { SPACE } from '../../constants/theme';
import type { useSearch } from '../../hooks/catalogue/useSearch';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScoreSummary } from '../../lib/score/schema';
import { Banner } from './Banner';
import { Button } from './Button';
import { FailureMessage, Message } from './Message';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { ScoreListItem } from './ScoreListItem';

interface Props {
  search: ReturnType<typeof useSearch>;
  /** Given while a filter is on. */
  onClearFilters?(): void;
  /** Scrolls away with the list. */
  header?: ReactNode;
}

export function ScoreResults({ search, onClearFilters, header }: Props) {
  const { scores, firstPage, failure, fetching, isOutdated, searchKey, loadMore, retry } = search;
  const compact = useIsShortScreen();
  const isSlow = useDebounced(isOutdated, SPINNER_DELAY_MS) && isOutdated;
  const list = useRef<FlatList<ScoreSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  if (!scores?.length || !firstPage || isSlow) {
    if (fetching || isSlow) return <Spinner />;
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
        renderItem={({ item }) => <ScoreListItem score={item} compact={compact} />}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={
          <>
            {header}
            <Text variant="label" tone="muted" aria-live="polite" style={styles.count}>
              {fetching ? SEARCH.searching : (firstPage.guess ? SEARCH.guess : SEARCH.found)(firstPage.total)}
            </Text>
          </>
        }
        ListFooterComponent={fetching ? <Spinner /> : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
