import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import type { ScoreSummary } from '../../lib/score/schema';
import type { RootNavigation } from '../navigation/routes';
import { Tappable, type TappableProps } from './Tappable';

/** Opens a score's detail, and reads as one sentence to a screen reader. */
export function ScoreLink({ score, note, ...props }: TappableProps & { score: ScoreSummary; note?: string }) {
  const navigation = useNavigation<RootNavigation>();
  function open() {
    Keyboard.dismiss();
    navigation.navigate('Score', { id: score.id });
  }
  return (
    <Tappable
      aria-label={[`${score.title}, ${score.composer}`, COMMON.level(score.difficulty), score.isVip && COMMON.vip, note]
        .filter(Boolean)
        .join('. ')}
      onPress={open}
      {...props}
    />
  );
}
