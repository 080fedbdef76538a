import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';

const HOLE = 4;
const PITCH = 12;

/** A row of sprocket holes, the app's dividing line. */
export function Perforation({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const [holes, setHoles] = useState(0);
  return (
    <View
      aria-hidden
      style={[styles.row, style]}
      onLayout={(event) => setHoles(Math.floor(event.nativeEvent.layout.width / PITCH))}
    >
      {Array.from({ length: holes }, (_, index) => (
        <View key={index} style={styles.hole} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { height: HOLE, flexDirection: 'row', justifyContent: 'space-between', overflow: 'hidden' },
  hole: { width: HOLE, height: HOLE, borderRadius: HOLE / 2, backgroundColor: colours.rule },
}));
