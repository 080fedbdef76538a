import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPINNER_DELAY_MS } from '../../constants/catalogue';
import { FAILURES } from '../../constants/strings/common';
import { SEARCH } from '../../constants/strings/search';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { SPACE } from '../../constants/theme';
import type { useSearch } from '../../hooks/catalogue/useSearch';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScoreList, ScoreSummary } from '../../lib/score/schema';
import { Banner } from './Banner';
import { Button } from './Button';
import { FailureMessage, Message } from './Message';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { ScoreListItem } from './ScoreListItem';

interface Props {
  search: ReturnType<typeof useSearch>;
  /** The user's own scores that match. They come first, and need no connection. */
  own?: ScoreSummary[];
  /** Given while a filter is on. */
  onClearFilters?(): void;
  /** Scrolls away with the list. */
  header?: ReactNode;
}

export function ScoreResults({ search, own = [], onClearFilters, header }: Props) {
  const { scores, firstPage, failure, fetching, isOutdated, searchKey, loadMore, retry } = search;
  const compact = useIsShortScreen();
  const isSlow = useDebounced(isOutdated, SPINNER_DELAY_MS) && isOutdated;
  const list = useRef<FlatList<ScoreSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  // The catalogue's nearest guesses would only bury a true match.
  const found = (!isSlow && !(own.length > 0 && firstPage?.guess) && scores) || [];
  const countOf = ({ guess, total }: ScoreList) => (guess ? SEARCH.guess : SEARCH.found)(total);
  const counts = [own.length > 0 && OWN_SCORE.found(own.length), found.length > 0 && firstPage && countOf(firstPage)];

  if (found.length + own.length === 0) {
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
        data={[...own, ...found]}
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
              {fetching ? SEARCH.searching : counts.filter(Boolean).join(' · ')}
            </Text>
          </>
        }
        ListFooterComponent={fetching ? <Spinner /> : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
