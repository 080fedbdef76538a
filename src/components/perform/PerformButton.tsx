import type { StyleProp, ViewStyle } from 'react-native';
import { PERFORM } from '../../constants/strings/perform';
import { Button } from '../common/Button';

export function PerformButton(props: { onPress(): void; style: StyleProp<ViewStyle> }) {
  return <Button once mode="contained" icon="piano" label={PERFORM.perform} {...props} testID="perform" />;
}
