import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import type { TappableProps } from '../common/Tappable';
import { Text } from '../common/Text';

interface Props extends TappableProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: 'ink' | 'danger';
}

export function ActionRow({ icon, title, hint, tone = 'ink', ...props }: Props) {
  return (
    <ListRow once aria-label={[title, hint].filter(Boolean).join('. ')} {...props} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: 0 }, words: { flex: 1 } });
