import { StyleSheet, View } from 'react-native';
import { UPGRADE } from '../../constants/strings/membership';
import { SPACE } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const BENEFITS = [
  { icon: 'music-clef-treble', words: UPGRADE.benefits.score },
  { icon: 'gesture-tap', words: UPGRADE.benefits.playAlong },
  { icon: 'printer-outline', words: UPGRADE.benefits.print },
] as const;

export function Benefits() {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, words }) => (
        <View key={icon} role="listitem" style={styles.benefit}>
          <Icon name={icon} tone="accent" />
          <Text style={styles.words}>{words}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
