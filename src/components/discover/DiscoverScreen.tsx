import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { APP_NAME, COMMON, FAILURES } from '../../constants/strings/common';
import { CREDITS } from '../../constants/strings/credits';
import { DISCOVER } from '../../constants/strings/discover';
import { SPACE } from '../../constants/theme';
import { useDiscover } from '../../hooks/catalogue/useDiscover';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScoreSummary } from '../../lib/score/schema';
import { GroupRow } from '../browse/GroupRow';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { CreditsSheet } from '../common/CreditsSheet';
import { PullToRefresh } from './PullToRefresh';
import { Row } from './Row';
import { ScoreCard } from './ScoreCard';

const idOf = ({ id }: ScoreSummary) => id;

export function DiscoverScreen() {
  const navigation = useNavigation<RootNavigation>();
  const { recent, rows, composers, sets, loading, failure, refreshing, refresh } = useDiscover();
  const [showsCredits, setShowsCredits] = useState(false);
  const short = useIsShortScreen();
  const hasSaved = rows.some(({ scores }) => scores?.length);

  return (
    <Screen aboveTabs>
      <PullToRefresh refreshing={refreshing} onRefresh={refresh}>
        <View style={[styles.header, short && styles.oneLine]}>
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
        {recent.length > 0 && (
          <Row title={DISCOVER.recent} items={recent} keyOf={idOf}>
            {(score) => <ScoreCard score={score} resumes />}
          </Row>
        )}
        {rows.map(({ category, scores }) => (
          <Row
            key={category}
            title={COMMON.categories[category]}
            items={scores}
            keyOf={idOf}
            loading={loading}
            onSeeAll={() => navigation.navigate('Tabs', { screen: 'Search', params: { category } })}
          >
            {(score) => <ScoreCard score={score} />}
          </Row>
        ))}
        <GroupRow title={DISCOVER.composers} groups={composers} onSeeAll={() => navigation.navigate('Composers')} />
        <GroupRow title={DISCOVER.sets} groups={sets} onSeeAll={() => navigation.navigate('Sets')} />
        <Button mode="text" label={CREDITS.title} onPress={() => setShowsCredits(true)} style={styles.credits} />
      </PullToRefresh>
      {showsCredits && <CreditsSheet onClose={() => setShowsCredits(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  oneLine: { flexDirection: 'row-reverse', justifyContent: 'space-between', alignItems: 'center', paddingTop: SPACE.s },
  credits: { alignSelf: 'center', marginBottom: SPACE.l },
});
