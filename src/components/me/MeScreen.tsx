import { ScrollView, StyleSheet, View } from 'react-native';
import { ME } from '../../constants/strings/me';
import { COLUMN, SPACE } from '../../constants/theme';
import { Perforation } from '../common/Perforation';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { QuizHistory } from '../library/QuizHistory';
import { AccountSection } from './AccountSection';
import { MembershipCard } from './MembershipCard';
import { MoreRows } from './MoreRows';
import { SettingsSection } from './SettingsSection';

export function MeScreen() {
  return (
    <Screen aboveTabs>
      {/* The sheets are inside this view, so it must not take a tap on their buttons to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="display" role="heading">
          {ME.title}
        </Text>
        <AccountSection />
        <MembershipCard />
        <SettingsSection />
        <Perforation />
        <View style={styles.quizzes}>
          <Text variant="title" role="heading">
            {ME.quizHistory}
          </Text>
          <QuizHistory />
        </View>
        <Perforation />
        <MoreRows />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: SPACE.l, padding: SPACE.l },
  quizzes: { gap: SPACE.xs },
});
