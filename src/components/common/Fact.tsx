import { View } from 'react-native';
import { Text } from './Text';

/** A small label over its value. */
export function Fact({ label, value, large }: { label: string; value: string | number; large?: boolean }) {
  return (
    <View accessible>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'body'}>{value}</Text>
    </View>
  );
}
