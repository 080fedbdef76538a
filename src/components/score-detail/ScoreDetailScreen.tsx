import type { StackScreenProps } from '@react-navigation/stack';
import { useFreshDownload } from '../../hooks/downloads/useDownloadActions';
import { ScoreLoader } from '../common/ScoreLoader';
import type { RootRoutes } from '../navigation/routes';
import { ScoreDetail } from './ScoreDetail';

export function ScoreDetailScreen({ route, navigation }: StackScreenProps<RootRoutes, 'Score'>) {
  const { id } = route.params;
  useFreshDownload(id);
  return (
    <ScoreLoader id={id} followsDownload>
      {(score) => <ScoreDetail score={score} onPlay={() => navigation.navigate('Player', { id })} />}
    </ScoreLoader>
  );
}
