import { View } from 'react-native';
import type { Colours } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';

/** Progress as a row of slots, each empty or filled in its own colour. Words beside it must say the same. */
export function Slots({ tones }: { tones: readonly (keyof Colours | undefined)[] }) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {tones.map((tone, index) => (
        <View key={index} style={[styles.slot, tone && { backgroundColor: colours[tone] }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', gap: 2 },
  slot: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colours.rule },
}));
