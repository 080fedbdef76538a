import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DRILLS, type Drill } from '../../constants/learn';
import { DRILL, DRILL_NAMES, LEARN } from '../../constants/strings/learn';
import { COLUMN, SPACE } from '../../constants/theme';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { accuracy } from '../../lib/learn/accuracy';
import { SAMPLE_NOTES } from '../../lib/learn/notes';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { Paper } from './Paper';
import { PathCard } from './PathCard';
import { Staff } from './Staff';

export function LearnScreen() {
  const short = useIsShortScreen();
  return (
    <Screen aboveTabs>
      <ScrollView contentContainerStyle={[styles.content, short ? styles.sideways : styles.upright]}>
        {!short && (
          <Text variant="display" role="heading">
            {LEARN.title}
          </Text>
        )}
        <PathCard style={short && styles.grows} />
        <View style={short && styles.grows}>
          <Text variant="label" tone="muted" role="heading" style={styles.label}>
            {LEARN.drills}
          </Text>
          {DRILLS.map((drill) => (
            <DrillRow key={drill} drill={drill} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

function DrillRow({ drill }: { drill: Drill }) {
  const navigation = useNavigation<RootNavigation>();
  const last = useLibraryView(({ quizResults }) => quizResults().find((result) => result.drill === drill));
  const lastTime = last && LEARN.last(accuracy(last));
  return (
    <ListRow
      aria-label={[DRILL_NAMES[drill], lastTime].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Drill', { drill })}
      style={styles.row}
      testID={`drill-${drill}`}
    >
      <Paper aria-hidden style={styles.picture}>
        <Staff drill={drill} note={SAMPLE_NOTES[drill]} length={drill === 'keyFind' ? 11 : 7} />
      </Paper>
      <View style={styles.grows}>
        <Text variant="title">{DRILL_NAMES[drill]}</Text>
        <Text variant="small" tone="muted">
          {DRILL.hints[drill]}
        </Text>
        {lastTime && (
          <Text variant="label" tone="accent">
            {lastTime}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="muted" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.l, padding: SPACE.l },
  upright: COLUMN,
  sideways: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl },
  grows: { flex: 1 },
  label: { paddingBottom: SPACE.s },
  row: { marginHorizontal: 0 },
  picture: { width: 64, height: 64, paddingHorizontal: SPACE.xs },
});
