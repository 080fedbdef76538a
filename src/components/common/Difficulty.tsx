import { View } from 'react-native';
import { DIFFICULTIES } from '../../constants/catalogue';
import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from './Text';

/** Five slots, filled up to the level, and the level's name. */
export function Difficulty({ level }: { level: number }) {
  const styles = useStyles();
  return (
    <View style={styles.difficulty}>
      <View role="img" aria-label={COMMON.level(level)} style={styles.slots}>
        {DIFFICULTIES.map((slot) => (
          <View key={slot} style={[styles.slot, slot <= level && styles.punched]} />
        ))}
      </View>
      <Text variant="label" tone="muted">
        {COMMON.levelName(level)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  difficulty: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  slots: { flexDirection: 'row', gap: 3 },
  slot: { width: 5, height: 12, borderRadius: 3, backgroundColor: colours.rule },
  punched: { backgroundColor: colours.accent },
}));
