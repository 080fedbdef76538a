import { useNavigation } from '@react-navigation/native';
import { COMMON } from '../../constants/strings/common';
import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={COMMON.back} onPress={() => navigation.goBack()} />;
}
