import { useNavigation } from '@react-navigation/native';
import { LESSON } from '../../constants/strings/learn';
import { useLessonProgress } from '../../hooks/learn/useLessonProgress';
import type { Score } from '../../lib/score/parse';
import { Button } from '../common/Button';
import type { RootNavigation } from '../navigation/routes';

export function LearnButton({ score }: { score: Score }) {
  const navigation = useNavigation<RootNavigation>();
  const progress = useLessonProgress(score);
  if (!score.playable) return null;
  return (
    <Button
      icon="school-outline"
      label={progress?.step ? LESSON.resume : progress?.learnt ? LESSON.again : LESSON.start}
      onPress={() => navigation.navigate('Player', { id: score.id, lesson: true })}
      testID="learn-piece"
    />
  );
}
