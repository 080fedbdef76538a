import type { StackScreenProps } from '@react-navigation/stack';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import { PlayerProvider } from '../../context/PlayerProvider';
import { ScoreLoader } from '../common/ScoreLoader';
import { TextScaleLimit } from '../common/Text';
import type { RootRoutes } from '../navigation/routes';
import { PlayerLayout } from './PlayerLayout';

export function PlayerScreen({ route }: StackScreenProps<RootRoutes, 'Player'>) {
  return (
    <ScoreLoader id={route.params.id}>
      {(score) => (
        <PlayerProvider key={score.id} score={score}>
          <TextScaleLimit value={BAR_TEXT_SCALE}>
            <PlayerLayout />
          </TextScaleLimit>
        </PlayerProvider>
      )}
    </ScoreLoader>
  );
}
