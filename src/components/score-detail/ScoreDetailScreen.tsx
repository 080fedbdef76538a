import type { StackScreenProps } from '@react-navigation/stack';
import { useCachedScore } from '../../hooks/catalogue/useSummaries';
import { useFreshDownload } from '../../hooks/downloads/useDownloadActions';
import { useFreshUserScores } from '../../hooks/userScores/useUserScores';
import { ScoreLoader } from '../common/ScoreLoader';
import type { RootRoutes } from '../navigation/routes';
import { PictureDetail } from './PictureDetail';
import { ScoreDetail } from './ScoreDetail';

export function ScoreDetailScreen({ route, navigation }: StackScreenProps<RootRoutes, 'Score'>) {
  const { id } = route.params;
  useFreshDownload(id);
  useFreshUserScores(!!useCachedScore(id)?.summary?.own);
  const open = () => navigation.navigate('Player', { id });
  return (
    <ScoreLoader id={id} followsDownload pictures={(score) => <PictureDetail score={score} onOpen={open} />}>
      {(score) => <ScoreDetail score={score} onPlay={open} />}
    </ScoreLoader>
  );
}
