import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';

/** A switch's look, as a punched slot. The row around it takes the touch and carries the name. */
export function SwitchKnob({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.slot, on && styles.slotOn]}>
      <View style={[styles.peg, on && styles.pegOn]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slot: { width: 46, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colours.muted },
  slotOn: { alignItems: 'flex-end', borderColor: colours.accent, backgroundColor: colours.accent },
  peg: { width: 18, height: 18, borderRadius: 9, backgroundColor: colours.muted },
  pegOn: { backgroundColor: colours.onAccent },
}));
