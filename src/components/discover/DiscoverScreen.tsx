import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { APP_NAME, COMMON, FAILURES } from '../../constants/strings/common';
import { CREDITS } from '../../constants/strings/credits';
import { DISCOVER } from '../../constants/strings/discover';
import { SPACE } from '../../constants/theme';
import { useDiscover } from '../../hooks/useDiscover';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { CreditsSheet } from '../common/CreditsSheet';
import { PullToRefresh } from './PullToRefresh';
import { ScoreRow } from './ScoreRow';

export function DiscoverScreen() {
  const navigation = useNavigation<RootNavigation>();
  const { recent, rows, loading, failure, refreshing, refresh } = useDiscover();
  const [showsCredits, setShowsCredits] = useState(false);
  const hasSaved = rows.some(({ scores }) => scores?.length);

  return (
    <Screen aboveTabs>
      <PullToRefresh refreshing={refreshing} onRefresh={refresh}>
        <View style={styles.header}>
          <Text variant="label" tone="accent">
            {APP_NAME}
          </Text>
          <Text variant="display" role="heading">
            {DISCOVER.title}
          </Text>
        </View>
        {failure && (
          <Banner
            title={FAILURES[failure].title}
            hint={hasSaved ? DISCOVER.showingSaved : FAILURES[failure].hint}
            onRetry={refresh}
          />
        )}
        {recent.length > 0 && <ScoreRow title={DISCOVER.recent} scores={recent} />}
        {rows.map(({ category, scores }) => (
          <ScoreRow
            key={category}
            title={COMMON.categories[category]}
            scores={scores}
            loading={loading}
            onSeeAll={() => navigation.navigate('Tabs', { screen: 'Search', params: { category } })}
          />
        ))}
        <Button mode="text" label={CREDITS.title} onPress={() => setShowsCredits(true)} style={styles.credits} />
      </PullToRefresh>
      {showsCredits && <CreditsSheet onClose={() => setShowsCredits(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  credits: { alignSelf: 'center', marginBottom: SPACE.l },
});
