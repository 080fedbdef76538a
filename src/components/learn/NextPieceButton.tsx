import { useNavigation } from '@react-navigation/native';
import { PATH } from '../../constants/strings/learn';
import { useNextPiece } from '../../hooks/learn/usePath';
import type { ScoreSummary } from '../../lib/score/schema';
import { Button } from '../common/Button';
import type { RootNavigation } from '../navigation/routes';

/** In the Player, leads on to the next lesson of the beginner's path. For any other score it draws nothing. */
export function NextPieceButton({ score, mode }: { score: ScoreSummary; mode?: 'contained' }) {
  const navigation = useNavigation<RootNavigation>();
  const next = useNextPiece(score);
  if (!next) return null;
  return (
    <Button
      mode={mode}
      icon="arrow-right"
      label={PATH.next(next.title)}
      onPress={() => navigation.replace('Player', { id: next.id, lesson: true })}
      testID="next-piece"
    />
  );
}
