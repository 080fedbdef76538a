import { StyleSheet } from 'react-native';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { useSessionsLeftFor } from '../../hooks/upgrade/usePlayAlongLimit';
import { Text } from '../common/Text';

/** Stands under a button that starts a lesson, if that lesson would use one of the day's free sessions. */
export function LessonSessionsLeft({ scoreId }: { scoreId: string }) {
  const left = useSessionsLeftFor(scoreId);
  if (left === undefined) return null;
  return (
    <Text variant="small" tone="muted" style={styles.words} testID="lesson-sessions-left">
      {MEMBERSHIP.beforeLesson(left)}
    </Text>
  );
}

const styles = StyleSheet.create({ words: { textAlign: 'center' } });
