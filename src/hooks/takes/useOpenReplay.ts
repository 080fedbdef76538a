import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useOpenScore } from '../../context/PlayerProvider';
import { useTakeRecorder } from './useTakeRecorder';

/** Opens a take's screen over the Player, which first stops and saves what is under way. */
export function useOpenReplay(): (takeId: string) => void {
  const { player, score } = useOpenScore();
  const recorder = useTakeRecorder();
  const navigation = useNavigation<NavigationProp<{ Take: { id: string; take: string } }>>();
  return (take) => {
    player.pause();
    recorder.stopRecording();
    recorder.dismissNotice();
    navigation.navigate('Take', { id: score.id, take });
  };
}
