import { useNavigation } from '@react-navigation/native';
import { COMMON } from '../../constants/strings';
import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={COMMON.back} onPress={() => navigation.goBack()} />;
}
