import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PATH } from '../../constants/strings/learn';
import { SPACE } from '../../constants/theme';
import { useNextPiece } from '../../hooks/learn/usePath';
import type { ScoreSummary } from '../../lib/score/schema';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { LessonSessionsLeft } from '../upgrade/LessonSessionsLeft';

/** In the Player, leads on to the next lesson of the beginner's path. For any other score it draws nothing. */
export function NextPieceButton({ score, mode }: { score: ScoreSummary; mode?: 'contained' }) {
  const navigation = useNavigation<RootNavigation>();
  const next = useNextPiece(score);
  if (!next) return null;
  return (
    <View style={styles.next}>
      <Button
        mode={mode}
        icon="arrow-right"
        label={PATH.next}
        onPress={() => navigation.replace('Player', { id: next.id, lesson: true })}
        testID="next-piece"
      />
      <Text variant="small" tone="muted" style={styles.words}>
        {[next.title, next.note].filter(Boolean).join('. ')}
      </Text>
      <LessonSessionsLeft scoreId={next.id} />
    </View>
  );
}

const styles = StyleSheet.create({ next: { gap: SPACE.xs }, words: { textAlign: 'center' } });
