import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { OWN_SCORE } from '../../constants/strings/userScores';
import type { ScoreSummary } from '../../lib/score/schema';
import type { RootNavigation } from '../navigation/routes';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  score: ScoreSummary;
  note?: string;
  to?: 'Score' | 'Player';
}

/** Opens a score, and reads as one sentence to a screen reader. */
export function ScoreLink({ score, note, to = 'Score', ...props }: Props) {
  const navigation = useNavigation<RootNavigation>();
  function open() {
    Keyboard.dismiss();
    navigation.navigate(to, { id: score.id });
  }
  return (
    <Tappable
      aria-label={[
        [score.title, score.composer].filter(Boolean).join(', '),
        score.own ? OWN_SCORE.label : COMMON.level(score.difficulty),
        score.isVip && COMMON.vip,
        note,
      ]
        .filter(Boolean)
        .join('. ')}
      onPress={open}
      {...props}
    />
  );
}
