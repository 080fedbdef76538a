import { useNavigation } from '@react-navigation/native';
import { LESSON } from '../../constants/strings/learn';
import { useRecord } from '../../hooks/library/useRecord';
import { pieceId } from '../../lib/library/ids';
import type { Score } from '../../lib/score/parse';
import { Button } from '../common/Button';
import type { RootNavigation } from '../navigation/routes';

export function LearnButton({ score }: { score: Score }) {
  const navigation = useNavigation<RootNavigation>();
  const [progress] = useRecord('lesson', pieceId(score));
  const [ofPreview] = useRecord('lesson', pieceId({ id: score.id, isPreview: true }));
  if (!score.playable) return null;
  const isBegun = progress?.step || (!progress?.learnt && (ofPreview?.step || ofPreview?.learnt));
  return (
    <Button
      icon="school-outline"
      label={isBegun ? LESSON.resume : progress?.learnt ? LESSON.again : LESSON.start}
      onPress={() => navigation.navigate('Player', { id: score.id, lesson: true })}
      testID="learn-piece"
    />
  );
}
